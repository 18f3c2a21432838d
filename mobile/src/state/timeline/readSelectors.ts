import { getPartnerId } from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectClearedUntil } from '../chatSettings/chatSettingsSelectors';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';
import { selectSentEvents } from './timelineSelectors';

function selectConversation(state: RootState, conversationId: string) {
  return state.conversations.entities[conversationId];
}

/** Returns the time up to which the user has read the conversation on any device. */
export function selectReadTime(state: RootState, conversationId: string): number {
  const conversation = selectConversation(state, conversationId);
  if (!conversation) return Infinity;
  const reportedTime = conversation.lastReadAt[selectUserId(state)] ?? 0;
  return Math.max(
    reportedTime,
    state.user.document?.privateReadMarks?.[conversationId]?.readAt ?? 0,
    state.readMarks[conversationId]?.createdAt ?? 0,
    selectClearedUntil(state, conversationId),
  );
}

/** Returns the partner's loaded events that the user has not read, newest first. */
export const selectUnreadEvents = createSelector(
  [selectSentEvents, selectReadTime, (state: RootState) => selectUserId(state)],
  (events, readTime, userId) =>
    events.filter(({ senderId, createdAt }) => senderId !== userId && createdAt > readTime),
);

/** Returns the `clientId` of the user's newest event that the partner has read. */
export function selectSeenEventId(state: RootState, conversationId: string): string | null {
  const conversation = selectConversation(state, conversationId);
  if (!conversation) return null;

  const userId = selectUserId(state);
  const seenUntil = conversation.lastReadAt[getPartnerId(conversation.memberIds, userId)] ?? 0;
  const seenEvent = selectSentEvents(state, conversationId).find(
    ({ senderId, createdAt }) => senderId === userId && createdAt <= seenUntil,
  );
  return seenEvent?.clientId ?? null;
}
