import { getPushDevices, type PushContent, type PushDevice } from '@poppet/core';
import { AggregateField } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { ServiceContext } from '../context';
import type { User } from '../users/users';
import { unregisterPushToken } from './pushTokens';

async function countUnreadEvents(database: Database, user: User): Promise<number> {
  const fieldPath = `unread.${user.id}`;
  const aggregate = await database.conversations
    .where(fieldPath, '>', 0)
    .aggregate({ unreadCount: AggregateField.sum(fieldPath) })
    .get();
  const marks = Object.values(user.privateReadMarks ?? {});
  const readCount = marks.reduce((total, mark) => total + mark.readCount, 0);
  return Math.max(0, aggregate.data().unreadCount - readCount);
}

/** Sends to every phone of `recipient`. Never rejects: the announced change is already stored. */
export async function sendPush(
  context: ServiceContext,
  recipient: User,
  content: PushContent,
): Promise<void> {
  const recipientId = recipient.id;
  let unreadCount: Promise<number> | undefined;

  async function sendToDevice(device: PushDevice) {
    const badgeCount =
      device.platform === 'ios'
        ? await (unreadCount ??= countUnreadEvents(context.database, recipient))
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
