import type { LimitedProfile } from './user';

export type NotificationType =
  'friend_request' | 'friend_accepted' | 'gift' | 'match' | 'invite_joined' | 'invite_accepted';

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

/** An operation on the displayed notification of `target`. `replace` makes no sound. */
export type PushContent = {
  /** The creation time of the announced event. It orders the pushes of one target. */
  eventTime: number;
} & (
  | ({ kind: 'show' | 'replace' } & NotificationMessage)
  | { kind: 'clear'; target: NotificationTarget }
);

export type Push = PushContent & {
  recipientId: string;
  /** The recipient's unread events. Null on Android, where the launcher counts notifications. */
  badgeCount: number | null;
};

/** A notification replaces the displayed one that has the same tag. */
export function getNotificationTag(target: NotificationTarget): string {
  return target.screen === 'chat' ? target.conversationId : target.screen;
}
