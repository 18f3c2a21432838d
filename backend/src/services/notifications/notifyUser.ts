import type { NotificationSettings, NotificationType } from '@poppet/core';
import type { User } from '../accounts/users';
import type { ServiceContext } from '../context';
import { hasBlocked } from '../safety/blockStatus';
import { buildNotification, getNotificationRef } from './notificationDocuments';
import { sendPush } from './sendPush';

export interface UserNotification {
  /** The push for a gift is the push for its event. */
  type: Exclude<NotificationType, 'gift'>;
  recipient: User;
  actor: User;
}

interface PushTemplate {
  setting: keyof NotificationSettings;
  /** Follows the actor's name, which is the title. */
  body: string;
}

const PUSH_TEMPLATES: Record<UserNotification['type'], PushTemplate> = {
  friend_request: { setting: 'friendRequests', body: 'sent you a friend request' },
  friend_accepted: { setting: 'friendRequests', body: 'accepted your friend request' },
  invite_joined: { setting: 'friendRequests', body: 'joined Poppet from your invite' },
  match: { setting: 'matches', body: 'is your new match. Say hi!' },
};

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

  const { setting, body } = PUSH_TEMPLATES[type];
  if (!recipient.notificationSettings[setting]) return;
  await sendPush(context, recipient, {
    title: actor.displayName,
    body,
    target: notification.target,
  });
}
