import { NOTIFICATION_TEMPLATES, getPairId } from '@poppet/core';
import type { ServiceContext } from '../context';
import { getBlockRef } from '../users/blockStatus';
import { findActiveUser, type User } from '../users/users';
import { buildNotification, getNotificationRef } from './notificationDocuments';
import { sendPush } from './sendPush';

export interface UserNotification {
  type: keyof typeof NOTIFICATION_TEMPLATES;
  recipient: User;
  actor: User;
}

/**
 * Adds an entry to the recipient's list and sends a push. Does nothing after a block, after the
 * start of a deletion of either account, or for a request that is already answered or canceled.
 */
export async function notifyUser(
  context: ServiceContext,
  { type, recipient, actor }: UserNotification,
): Promise<void> {
  const { database } = context;
  const key = { type, recipientId: recipient.id };
  const notification = buildNotification(context, { ...key, actor });

  const isStored = await database.firestore.runTransaction(async transaction => {
    const [friendship, block, reverseBlock, ...users] = await Promise.all([
      transaction.get(database.friendships.doc(getPairId(recipient.id, actor.id))),
      transaction.get(getBlockRef(database, recipient.id, actor.id)),
      transaction.get(getBlockRef(database, actor.id, recipient.id)),
      transaction.get(database.users.doc(recipient.id)),
      transaction.get(database.users.doc(actor.id)),
    ]);
    if (block.exists || reverseBlock.exists || !users.every(findActiveUser)) return false;
    if (type === 'friend_request' && friendship.data()?.status !== 'pending') return false;
    transaction.set(getNotificationRef(database, { ...key, actorId: actor.id }), notification);
    return true;
  });

  const { setting, body } = NOTIFICATION_TEMPLATES[type];
  if (!isStored || recipient.suspension || !recipient.notificationSettings[setting]) return;
  await sendPush(context, recipient, {
    kind: 'show',
    eventTime: notification.createdAt.toMillis(),
    title: actor.displayName,
    body,
    target: notification.target,
  });
}
