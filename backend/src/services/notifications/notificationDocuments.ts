import { getPairId, type NotificationDocument, type NotificationType } from '@poppet/core';
import type { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { ServiceContext } from '../context';
import { getLimitedProfile, type User } from '../users/users';

interface NotificationKey {
  type: NotificationType;
  recipientId: string;
}

/** A repeated notification of one type from one actor replaces the earlier entry. */
export function getNotificationRef(
  database: Database,
  { type, recipientId, actorId }: NotificationKey & { actorId: string },
) {
  return database.getNotifications(recipientId).doc(`${type}_${actorId}`);
}

export function buildNotification(
  { getTime }: ServiceContext,
  { type, recipientId, actor }: NotificationKey & { actor: User },
): NotificationDocument<Timestamp> {
  const isRequest = type === 'friend_request' || type === 'invite_joined';
  return {
    type,
    actorId: actor.id,
    actorProfile: getLimitedProfile(actor),
    itemId: null,
    target: isRequest
      ? { screen: 'friends' }
      : { screen: 'chat', conversationId: getPairId(recipientId, actor.id) },
    readAt: null,
    createdAt: getTime(),
  };
}
