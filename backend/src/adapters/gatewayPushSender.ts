import type { NotificationMessage, PushPlatform } from '@poppet/core';
import { z } from 'zod';
import type { PushDevice, PushResult, PushSender } from '../services/context';

const GATEWAY_TIMEOUT_MS = 5000;
const INVALID_TOKEN_ERROR = /Unregistered|BadDeviceToken|Requested entity was not found/;

const PLATFORM_FIELDS: Record<PushPlatform, object> = {
  ios: { platform: 1, topic: 'app.poppet.messenger', sound: 'default' },
  // On Android, `topic` would broadcast to an FCM topic.
  android: { platform: 2, android: { notification: { channel_id: 'messages' } } },
};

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

  async sendPush(device: PushDevice, message: NotificationMessage): Promise<PushResult> {
    const notification = {
      ...PLATFORM_FIELDS[device.platform],
      tokens: [device.token],
      title: message.title,
      message: message.body,
      priority: 'high',
      // expo-notifications reads the data of a remote notification from the key `body`.
      data: { body: message.target },
    };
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
