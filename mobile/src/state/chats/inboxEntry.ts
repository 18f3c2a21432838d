import type { ConversationDocument, LastEvent } from '@poppet/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TimelineEvent } from '../timeline/timelineEvent';
import type { Chat } from './chat';

/** A row of the Chats tab. */
export interface InboxEntry {
  chat: Chat;
  /** Can be an event in the outbox. */
  lastEvent: LastEvent | null;
  lastEventAt: number;
  /** `failed` while any event of the chat is failed, and otherwise the status of `lastEvent`. */
  deliveryStatus: TimelineEvent['delivery']['status'];
  /** Whether `lastEvent` waits for its attempt. Such a chat is first, whatever the device's time. */
  isSending: boolean;
  unreadCount: number;
}

/**
 * `localEvent` is the conversation's newest event on this device, and `readUntil` the time of the
 * newest event that was read on it. The parameters are separate because they are the cache key.
 */
export const toInboxEntry = weakMapMemoize(
  (
    chat: Chat,
    conversation: ConversationDocument,
    localEvent: TimelineEvent | undefined,
    hasFailedEvent: boolean,
    readUntil: number,
  ): InboxEntry => {
    const localStatus = localEvent?.delivery.status ?? 'sent';
    const isLocalEventNewer =
      localEvent !== undefined &&
      (localStatus !== 'sent' ||
        localEvent.createdAt > conversation.lastEventAt ||
        (localEvent.changes !== undefined &&
          localEvent.clientId === conversation.lastEvent?.clientId));
    const isRead = readUntil >= conversation.lastEventAt;

    return {
      chat,
      lastEvent: isLocalEventNewer ? localEvent : conversation.lastEvent,
      lastEventAt: Math.max(localEvent?.createdAt ?? 0, conversation.lastEventAt),
      deliveryStatus: hasFailedEvent ? 'failed' : localStatus,
      isSending: localStatus === 'queued',
      unreadCount: isRead ? 0 : (conversation.unread[chat.userId] ?? 0),
    };
  },
);

export function compareInboxEntries(first: InboxEntry, second: InboxEntry): number {
  return (
    Number(second.isSending) - Number(first.isSending) || second.lastEventAt - first.lastEventAt
  );
}
