import { NOTIFICATION_TEMPLATES } from '@poppet/core';
import type { User } from '../accounts/users';
import type { ServiceContext } from '../context';
import { hasBlocked } from '../safety/blockStatus';
import { buildNotification, getNotificationRef } from './notificationDocuments';
import { sendPush } from './sendPush';

export interface UserNotification {
  type: keyof typeof NOTIFICATION_TEMPLATES;
  recipient: User;
  actor: User;
}

/** Adds an entry to the recipient's list and sends a push, unless they blocked the actor. */
export async function notifyUser(
  context: ServiceContext,
  { type, recipient, actor }: UserNotification,
): Promise<void> {
  const { database } = context;
  if (await hasBlocked(database, recipient.id, actor.id)) return;

  const key = { type, recipientId: recipient.id };
  const notification = buildNotification(context, { ...key, actor });
  await getNotificationRef(database, { ...key, actorId: actor.id }).set(notification);

  const { setting, body } = NOTIFICATION_TEMPLATES[type];
  if (!recipient.notificationSettings[setting]) return;
  await sendPush(context, recipient, {
    title: actor.displayName,
    body,
    target: notification.target,
  });
}
