import type { ChatSettings, ConversationDocument, LastEvent, PrivateReadMark } from '@poppet/core';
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
  /**
   * True while `lastEvent` is queued. Such a chat sorts first, because the device clock can be
   * wrong.
   */
  isSending: boolean;
  unreadCount: number;
  isPinned: boolean;
  isArchived: boolean;
  /** True after "Delete for me", until the chat has a newer event. */
  isDeleted: boolean;
  /** 0 without a mute, and Infinity for a permanent one. */
  mutedUntil: number;
}

function countUnreadEvents(
  { unread, lastReadAt }: ConversationDocument,
  userId: string,
  privateMark: PrivateReadMark | undefined,
): number {
  const isMarkCurrent = privateMark && privateMark.readAt > (lastReadAt[userId] ?? 0);
  return Math.max(0, (unread[userId] ?? 0) - (isMarkCurrent ? privateMark.readCount : 0));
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
    privateMark: PrivateReadMark | undefined,
    settings: ChatSettings | undefined,
    mutedUntil: number,
  ): InboxEntry => {
    const localStatus = localEvent?.delivery.status ?? 'sent';
    const isLocalEventNewer =
      localEvent !== undefined &&
      (localStatus !== 'sent' ||
        localEvent.createdAt > conversation.lastEventAt ||
        (localEvent.changes !== undefined &&
          localEvent.clientId === conversation.lastEvent?.clientId));
    const { isPinned = false, isArchived = false, clearedUntil = 0 } = settings ?? {};
    const isRead = Math.max(readUntil, clearedUntil) >= conversation.lastEventAt;
    const lastEventAt = Math.max(localEvent?.createdAt ?? 0, conversation.lastEventAt);

    return {
      chat,
      lastEvent: isLocalEventNewer ? localEvent : conversation.lastEvent,
      lastEventAt,
      deliveryStatus: hasFailedEvent ? 'failed' : localStatus,
      isSending: localStatus === 'queued',
      unreadCount: isRead ? 0 : countUnreadEvents(conversation, chat.userId, privateMark),
      isPinned,
      isArchived,
      isDeleted: localStatus === 'sent' && !hasFailedEvent && lastEventAt <= clearedUntil,
      mutedUntil,
    };
  },
);

export function compareInboxEntries(first: InboxEntry, second: InboxEntry): number {
  return (
    Number(second.isPinned) - Number(first.isPinned) ||
    Number(second.isSending) - Number(first.isSending) ||
    second.lastEventAt - first.lastEventAt
  );
}
