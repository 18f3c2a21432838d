import { NOTIFICATION_TEMPLATES } from '@poppet/core';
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
 * Adds an entry to the recipient's list and sends a push. Does nothing if the recipient blocked the
 * actor, or if the deletion of either account has started.
 */
export async function notifyUser(
  context: ServiceContext,
  { type, recipient, actor }: UserNotification,
): Promise<void> {
  const { database } = context;
  const key = { type, recipientId: recipient.id };
  const notification = buildNotification(context, { ...key, actor });

  const isStored = await database.firestore.runTransaction(async transaction => {
    const [block, ...users] = await Promise.all([
      transaction.get(getBlockRef(database, recipient.id, actor.id)),
      transaction.get(database.users.doc(recipient.id)),
      transaction.get(database.users.doc(actor.id)),
    ]);
    if (block.exists || !users.every(findActiveUser)) return false;
    transaction.set(getNotificationRef(database, { ...key, actorId: actor.id }), notification);
    return true;
  });

  const { setting, body } = NOTIFICATION_TEMPLATES[type];
  if (!isStored || !recipient.notificationSettings[setting]) return;
  await sendPush(context, recipient, {
    kind: 'show',
    eventTime: notification.createdAt.toMillis(),
    title: actor.displayName,
    body,
    target: notification.target,
  });
}
