import { COMPANION_LIFETIME_HOURS, isCompanionEvent, type CompanionRecord } from '@poppet/core';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { RootState } from '../store';
import { selectTimelineEvents } from './timelineSelectors';

/**
 * Prefers a local event that is newer than the conversation document. A companion therefore appears
 * at once, also offline and for a blocked sender, whose event is never stored.
 */
function selectCompanionRecord(
  state: RootState,
  conversationId: string,
  userId: string,
): CompanionRecord | undefined {
  const conversation = state.conversations.entities[conversationId];
  if (conversation?.status !== 'active') return undefined;

  const event = selectTimelineEvents(state, conversationId)
    .filter(isCompanionEvent)
    .find(({ senderId, delivery }) => senderId === userId && delivery.status !== 'failed');
  if (event?.delivery.status === 'queued') {
    return { itemId: event.itemId, usedAt: event.createdAt + state.serverClock.offsetMs };
  }
  if (event && event.createdAt > conversation.lastEventAt) {
    return { itemId: event.itemId, usedAt: event.createdAt };
  }
  return conversation.companions?.[userId];
}

/** Returns the gift that stands beside `userId` now, with the device time at which it expires. */
export function selectCompanion(state: RootState, conversationId: string, userId: string) {
  const record = selectCompanionRecord(state, conversationId, userId);
  if (!record) return null;

  const expiresAt =
    record.usedAt + hoursToMilliseconds(COMPANION_LIFETIME_HOURS) - state.serverClock.offsetMs;
  return expiresAt > Date.now() ? { itemId: record.itemId, expiresAt } : null;
}
