import { findItemOfKind, NOTIFICATION_TEMPLATES, type NotificationDocument } from '@poppet/core';

/** Returns the text that follows the actor's name. */
export function getNotificationBody({ type, itemId }: NotificationDocument): string {
  if (type !== 'gift') return NOTIFICATION_TEMPLATES[type].body;
  return `sent you ${findItemOfKind('gift', itemId)?.nounPhrase ?? 'a gift'}`;
}
