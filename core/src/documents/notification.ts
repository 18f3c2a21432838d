import type { LimitedProfile } from './user';

export type NotificationType =
  'friend_request' | 'friend_accepted' | 'gift' | 'match' | 'invite_joined';

/** The screen that a notification opens. Every value is a string, as push payloads require. */
export type NotificationTarget = { screen: 'chat'; conversationId: string } | { screen: 'friends' };

/** `users/{userId}/notifications/{id}` */
export interface NotificationDocument<Time = number> {
  type: NotificationType;
  actorId: string;
  actorProfile: LimitedProfile;
  itemId: string | null;
  target: NotificationTarget;
  readAt: Time | null;
  createdAt: Time;
}

/** The content of a push notification or a foreground banner. */
export interface NotificationMessage {
  title: string;
  body: string;
  target: NotificationTarget;
}
