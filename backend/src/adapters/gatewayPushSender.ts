import { getNotificationTag, type Push, type PushDevice } from '@poppet/core';
import { z } from 'zod';
import type { PushResult, PushSender } from '../services/context';

const GATEWAY_TIMEOUT_MS = 5000;
const INVALID_TOKEN_ERROR =
  /Unregistered|NotRegistered|BadDeviceToken|ExpiredToken|Requested entity was not found/i;
const IOS_BUNDLE_ID = 'app.poppet.messenger';

/**
 * A data message, which the app's background task displays. FCM does not collapse data messages,
 * and Android does not display one by itself for an account that has signed out. On Android,
 * `topic` would broadcast, and `title`, `message` or `sound` would make a notification message.
 */
function buildAndroidFields(push: Push) {
  // FCM lowers the priority of an app whose high-priority messages display nothing.
  const priority = push.kind === 'clear' ? 'normal' : 'high';
  return { platform: 2, android: { priority }, data: { push: JSON.stringify(push) } };
}

function buildIosFields(push: Push) {
  const fields = { platform: 1, topic: IOS_BUNDLE_ID, badge: push.badgeCount };
  if (push.kind === 'clear') {
    // Only the app can remove a notification. `content_available` starts its background task.
    const data = { push: JSON.stringify(push) };
    return { ...fields, priority: 'normal', push_type: 'alert', content_available: true, data };
  }

  const tag = getNotificationTag(push.target);
  return {
    ...fields,
    ...(push.kind === 'show' ? { sound: 'default' } : { interruption_level: 'passive' }),
    priority: 'high',
    title: push.title,
    message: push.body,
    collapse_id: tag,
    'thread-id': tag,
    // expo-notifications reads the data of a tapped notification from the key `body`.
    data: { body: push.target },
  };
}

const responseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ error: z.string() })).nullish(),
});

/** Sends through a gateway that implements the `POST /api/push` API of gorush. */
export class GatewayPushSender implements PushSender {
  private readonly url: URL;
  private readonly headers = new Headers({ 'Content-Type': 'application/json' });

  /** Credentials in `gatewayUrl` become HTTP Basic authentication, since `fetch` refuses them. */
  constructor(gatewayUrl: string) {
    this.url = new URL(gatewayUrl);
    if (this.url.username) {
      const credentials = decodeURIComponent(`${this.url.username}:${this.url.password}`);
      this.headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
      this.url.username = '';
      this.url.password = '';
    }
  }

  async sendPush(device: PushDevice, push: Push): Promise<PushResult> {
    const fields = device.platform === 'ios' ? buildIosFields(push) : buildAndroidFields(push);
    const notification = { ...fields, tokens: [device.token] };
    const response = await fetch(this.url, {
      method: 'POST',
      headers: this.headers,
      body: JSON.stringify({ notifications: [notification] }),
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`push gateway responded with status ${response.status}`);

    const { counts, logs } = responseSchema.parse(await response.json());
    const deliveryError = logs?.[0]?.error;
    if (deliveryError && INVALID_TOKEN_ERROR.test(deliveryError)) return 'invalid_token';
    if (deliveryError) throw new Error(`push gateway reported: ${deliveryError}`);
    if (counts === 0) throw new Error(`push gateway has platform ${device.platform} disabled`);
    return 'sent';
  }
}
