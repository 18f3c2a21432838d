import { createSelector } from '@reduxjs/toolkit';
import { selectBlockedUserIds } from '../friends/blockSelectors';
import { selectOutboxEntries } from '../outbox/outboxSelectors';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';
import { createListSelector } from '../sync/createListSelector';
import { selectOpenConversationId } from '../timeline/openChatSlice';
import { toSentEvent, toUnsentEvent, type TimelineEvent } from '../timeline/timelineEvent';
import { toChat, type Chat } from './chat';
import { conversationsSlice } from './conversationsSlice';

const selectNewestLocalEvents = createSelector(
  [(state: RootState) => state.timelines, selectOutboxEntries],
  (timelines, entries) => {
    const eventsByConversationId = new Map<string, TimelineEvent>();
    for (const { conversationId, events } of timelines) {
      if (events[0]) eventsByConversationId.set(conversationId, toSentEvent(events[0]));
    }
    for (const entry of entries) {
      eventsByConversationId.set(entry.event.conversationId, toUnsentEvent(entry));
    }
    return eventsByConversationId;
  },
);

/** Newest first, without blocked users. An unchanged chat keeps its object identity. */
export const selectChats = createListSelector(
  [
    (state: RootState) => conversationsSlice.selectAll(state),
    selectNewestLocalEvents,
    selectBlockedUserIds,
    (state: RootState) => state.readMarks,
    (state: RootState) => state.user.document?.mutedConversationIds,
    selectUserId,
  ],
  (conversations, localEvents, blockedUserIds, readMarks, mutedIds, userId) =>
    conversations
      .map(conversation => {
        const { id } = conversation;
        const readUntil = readMarks[id]?.createdAt ?? 0;
        const isMuted = mutedIds?.includes(id) ?? false;
        return toChat(conversation, localEvents.get(id), userId, readUntil, isMuted);
      })
      .filter(({ partnerId }) => !blockedUserIds.has(partnerId))
      .sort((first, second) => second.lastEventAt - first.lastEventAt),
);

const selectChatsById = createSelector(
  [selectChats],
  chats => new Map(chats.map(chat => [chat.id, chat])),
);

/** Returns undefined if the conversation is not loaded, or if its partner is blocked. */
export function selectChat(state: RootState, conversationId: string): Chat | undefined {
  return selectChatsById(state).get(conversationId);
}

export function selectIsChatBlocked(state: RootState, conversationId: string): boolean {
  const memberIds: string[] = state.conversations.entities[conversationId]?.memberIds ?? [];
  return memberIds.some(userId => selectBlockedUserIds(state).has(userId));
}

export function selectOpenChat(state: RootState): Chat | undefined {
  const conversationId = selectOpenConversationId(state);
  return conversationId === null ? undefined : selectChat(state, conversationId);
}

export const selectTotalUnreadCount = createSelector([selectChats], chats =>
  chats.reduce((total, { unreadCount }) => total + unreadCount, 0),
);
