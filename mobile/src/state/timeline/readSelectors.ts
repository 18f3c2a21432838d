import { getPartnerId } from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';
import { selectSentEvents } from './timelineSelectors';

function selectConversation(state: RootState, conversationId: string) {
  return state.conversations.entities[conversationId];
}

/** Returns the partner's loaded events that the user has read on no device, newest first. */
export const selectUnreadEvents = createSelector(
  [
    selectSentEvents,
    selectConversation,
    (state: RootState, conversationId: string) => state.readMarks[conversationId],
    (state: RootState) => selectUserId(state),
  ],
  (events, conversation, readMark, userId) => {
    if (!conversation) return [];
    const readUntil = Math.max(conversation.lastReadAt[userId] ?? 0, readMark?.createdAt ?? 0);
    return events.filter(({ senderId, createdAt }) => senderId !== userId && createdAt > readUntil);
  },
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
