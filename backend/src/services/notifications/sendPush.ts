import { getPushDevices, type PushContent, type PushDevice } from '@poppet/core';
import type { ServiceContext } from '../context';
import type { User } from '../users/users';
import { getBadgeCount } from './badgeCount';
import { unregisterPushToken } from './pushTokens';

/** Sends to every phone of `recipient`. Never rejects: the announced change is already stored. */
export async function sendPush(
  context: ServiceContext,
  recipient: User,
  content: PushContent,
  announcedUnreadCount = 0,
): Promise<void> {
  const recipientId = recipient.id;
  let unreadCount: Promise<number> | undefined;

  async function sendToDevice(device: PushDevice) {
    const badgeCount =
      device.platform === 'ios'
        ? await (unreadCount ??= getBadgeCount(context.database, recipient, announcedUnreadCount))
        : null;
    const push = { ...content, recipientId, badgeCount };
    if ((await context.pushSender.sendPush(device, push)) === 'sent') return;

    await unregisterPushToken(context, recipientId, device);
    context.logInfo(`removed an invalid ${device.platform} push token of user ${recipientId}`);
  }

  await Promise.all(
    getPushDevices(recipient).map(device =>
      sendToDevice(device).catch((error: unknown) =>
        context.logError(`push to user ${recipientId} failed`, error),
      ),
    ),
  );
}
