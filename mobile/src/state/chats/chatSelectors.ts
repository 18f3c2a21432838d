import { getMutedUntil } from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectChatSettingsFields } from '../chatSettings/chatSettingsSelectors';
import { selectBlockedUserIds } from '../friends/blockSelectors';
import { isRefused } from '../outbox/outboxEntry';
import { selectFailedEvents, selectOutboxEntries } from '../outbox/outboxSelectors';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';
import { createListSelector } from '../sync/createListSelector';
import { selectOpenConversationId } from '../timeline/openChatSlice';
import {
  toSentEvent,
  toUnsentEvent,
  withChanges,
  type TimelineEvent,
} from '../timeline/timelineEvent';
import { toChat, type Chat } from './chat';
import { conversationsSlice } from './conversationsSlice';
import { compareInboxEntries, toInboxEntry } from './inboxEntry';

const selectNewestLocalEvents = createSelector(
  [
    (state: RootState) => state.timelines,
    selectOutboxEntries,
    (state: RootState) => state.eventChanges,
  ],
  (timelines, entries, changes) => {
    const eventsByConversationId = new Map<string, TimelineEvent>();
    for (const { conversationId, events } of timelines) {
      if (events[0])
        eventsByConversationId.set(conversationId, withChanges(toSentEvent(events[0]), changes));
    }
    // Refused entries are skipped, because they remain in the outbox and would hide newer events.
    for (const entry of entries.filter(each => !isRefused(each))) {
      eventsByConversationId.set(
        entry.event.conversationId,
        withChanges(toUnsentEvent(entry), changes),
      );
    }
    return eventsByConversationId;
  },
);

/** Pinned first, then newest first, without blocked users. An unchanged entry keeps its object identity. */
export const selectInboxEntries = createListSelector(
  [
    (state: RootState) => conversationsSlice.selectAll(state),
    selectNewestLocalEvents,
    selectFailedEvents,
    selectBlockedUserIds,
    (state: RootState) => state.readMarks,
    (state: RootState) => state.user.document?.privateReadMarks,
    selectChatSettingsFields,
    (state: RootState) => state.user.document?.avatar ?? null,
    selectUserId,
  ],
  (
    conversations,
    localEvents,
    failedEvents,
    blockedUserIds,
    readMarks,
    privateReadMarks,
    settingsFields,
    userAvatar,
    userId,
  ) =>
    conversations
      .map(conversation => {
        const { id } = conversation;
        const chat = toChat(conversation, { userId, userAvatar });
        const hasFailedEvent = failedEvents.some(({ conversationId }) => conversationId === id);
        const readUntil = readMarks[id]?.createdAt ?? 0;
        return toInboxEntry(
          chat,
          conversation,
          localEvents.get(id),
          hasFailedEvent,
          readUntil,
          privateReadMarks?.[id],
          settingsFields.chatSettings?.[id],
          getMutedUntil(settingsFields, id),
        );
      })
      .filter(({ chat }) => !blockedUserIds.has(chat.partnerId))
      .sort(compareInboxEntries),
);

/** In the order of the inbox. */
export const selectChats = createListSelector([selectInboxEntries], entries =>
  entries.map(({ chat }) => chat),
);

export function selectInboxEntry(state: RootState, conversationId: string) {
  return selectInboxEntries(state).find(({ chat }) => chat.id === conversationId);
}

const selectChatsById = createSelector(
  [selectChats],
  chats => new Map(chats.map(chat => [chat.id, chat])),
);

/** Returns undefined if the conversation is not loaded, or if its partner is blocked. */
export function selectChat(state: RootState, conversationId: string): Chat | undefined {
  return selectChatsById(state).get(conversationId);
}

/** The number of days on which both members wrote. */
export function selectDaysTogether(state: RootState, conversationId: string): number {
  return state.conversations.entities[conversationId]?.daysTogether?.count ?? 0;
}

export function selectIsChatBlocked(state: RootState, conversationId: string): boolean {
  const memberIds: string[] = state.conversations.entities[conversationId]?.memberIds ?? [];
  return memberIds.some(userId => selectBlockedUserIds(state).has(userId));
}

export function selectOpenChat(state: RootState): Chat | undefined {
  const conversationId = selectOpenConversationId(state);
  return conversationId === null ? undefined : selectChat(state, conversationId);
}

export const selectTotalUnreadCount = createSelector([selectInboxEntries], entries =>
  entries.reduce((total, { unreadCount }) => total + unreadCount, 0),
);
