import type { NotificationType } from './documents/notification';
import type { NotificationSettings } from './documents/user';
import { summarizeEvent, type DescribableEvent, type EventViewer } from './eventSummary';

interface NotificationTemplate {
  /** The toggle that turns the push and the banner off. */
  setting: 'friendRequests' | 'matches';
  /** Follows the actor's name, which is the title. */
  body: string;
}

/**
 * For pushes and foreground banners. A gift has no template, because its chat event sends the push.
 */
export const NOTIFICATION_TEMPLATES: Record<
  Exclude<NotificationType, 'gift'>,
  NotificationTemplate
> = {
  friend_request: { setting: 'friendRequests', body: 'sent you a friend request' },
  friend_accepted: { setting: 'friendRequests', body: 'accepted your friend request' },
  invite_joined: { setting: 'friendRequests', body: 'joined Poppet from your invite' },
  invite_accepted: { setting: 'friendRequests', body: 'accepted your invite. Say hi!' },
  match: { setting: 'matches', body: 'is your new match. Say hi!' },
};

/** The server is deployed before the apps update, so it can store a `type` of a later release. */
export function isKnownNotificationType(type: string): boolean {
  return type === 'gift' || type in NOTIFICATION_TEMPLATES;
}

/** Omits the text of a match chat, because profanity is masked only inside the app. */
export function getEventNotificationBody(
  event: DescribableEvent,
  viewer: EventViewer & { isMatch: boolean; settings: NotificationSettings },
): string {
  const isContentHidden =
    viewer.settings.previews === false || (viewer.isMatch && event.body !== null);
  if (isContentHidden && !event.deletedAt) return 'sent you a message';
  return summarizeEvent(event, viewer);
}
