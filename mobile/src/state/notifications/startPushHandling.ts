import { getNotificationTag, type Push } from '@poppet/core';
import * as v from 'valibot';
import { PUSH_EVENT_TIMES_KEY, SIGNED_IN_USER_ID_KEY } from '../session/deviceStorageKeys';
import type { SessionEnvironment } from '../session/sessionEnvironment';
import type { SessionServices } from '../store';

const MAX_EVENT_TIME_COUNT = 100;

/** The tag and `eventTime` of the last push of each target, newest first. */
const eventTimesSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.array(v.tuple([v.string(), v.number()]))),
  [],
);

/**
 * Applies the pushes that the system does not display by itself. It runs without a session, also
 * when a push starts the app in the background.
 */
export function startPushHandling(
  { deviceStorage, errorReporter, notificationPresenter, pushService }: SessionServices,
  { observeForeground }: SessionEnvironment,
): void {
  let isForeground = false;
  let lastPush = Promise.resolve();

  /** Returns the `eventTime` of the previous push of the same target. */
  async function recordEventTime({ target, eventTime }: Push): Promise<number> {
    const tag = getNotificationTag(target);
    const entries = v.parse(eventTimesSchema, await deviceStorage.getItem(PUSH_EVENT_TIMES_KEY));
    const previousTime = new Map(entries).get(tag) ?? 0;
    const newEntries = [
      [tag, Math.max(eventTime, previousTime)],
      ...entries.filter(([otherTag]) => otherTag !== tag),
    ].slice(0, MAX_EVENT_TIME_COUNT);
    await deviceStorage.setItem(PUSH_EVENT_TIMES_KEY, JSON.stringify(newEntries));
    return previousTime;
  }

  async function applyPush(push: Push): Promise<void> {
    // After an offline sign-out, the server still has this phone's token.
    if (push.recipientId !== (await deviceStorage.getItem(SIGNED_IN_USER_ID_KEY))) return;

    // Pushes arrive in any order. An outdated one would display an unsent or read message again.
    const previousTime = await recordEventTime(push);
    if (push.eventTime < previousTime) return;

    if (push.kind === 'clear') {
      await notificationPresenter.dismissNotifications([push.target]);
    } else if (push.eventTime > previousTime && !isForeground) {
      // In the foreground the app shows its own banner.
      await notificationPresenter.showBanner(push);
    } else if (push.kind === 'replace') {
      await notificationPresenter.replaceNotification(push);
    }
  }

  observeForeground(value => (isForeground = value));
  pushService.setPushHandler(push => {
    lastPush = lastPush
      .then(() => applyPush(push))
      .catch((error: unknown) => errorReporter.reportError('applyPush', error));
    return lastPush;
  });
}
