import type { EventDocument } from '@poppet/core';
import { selectOutboxEntries } from '../outbox/outboxSelectors';
import type { RootState } from '../store';
import { createListSelector } from '../sync/createListSelector';
import { selectLoadError, type LoadStatus } from '../sync/loadStatus';
import { selectIsTimelineSynced, type OlderPageStatus } from './openChatSlice';
import { hasEvent } from './timeline';
import { toSentEvent, toUnsentEvent } from './timelineEvent';

const NO_EVENTS: EventDocument[] = [];

function selectTimeline(state: RootState, conversationId: string) {
  return state.timelines.find(timeline => timeline.conversationId === conversationId);
}

/** Newest first. */
export function selectSentEvents(state: RootState, conversationId: string): EventDocument[] {
  return selectTimeline(state, conversationId)?.events ?? NO_EVENTS;
}

/** Newest first, starting with the outbox. An unchanged event keeps its object identity. */
export const selectTimelineEvents = createListSelector(
  [
    selectSentEvents,
    selectOutboxEntries,
    (_state: RootState, conversationId: string) => conversationId,
  ],
  (sentEvents, entries, conversationId) => [
    ...entries
      .filter(({ event }) => event.conversationId === conversationId)
      // Storage has an event in both slices if the process ended between the two writes.
      .filter(({ event }) => !hasEvent(sentEvents, event.clientId))
      .map(entry => toUnsentEvent(entry))
      .reverse(),
    ...sentEvents.map(event => toSentEvent(event)),
  ],
);

export function selectTimelineStatus(state: RootState, conversationId: string): LoadStatus {
  const isKnownEmpty = state.conversations.entities[conversationId]?.lastEvent === null;
  const hasEvents = selectTimelineEvents(state, conversationId).length > 0;
  if (isKnownEmpty || hasEvents || selectIsTimelineSynced(state, conversationId)) return 'ready';
  return selectLoadError(state, 'latestEvents') ? 'error' : 'loading';
}

/** `complete` means that the timeline reaches the first event of the conversation. */
export function selectHistoryStatus(
  state: RootState,
  conversationId: string,
): OlderPageStatus | 'complete' {
  if (!selectTimeline(state, conversationId)?.hasOlder) return 'complete';
  return state.openChat.conversationId === conversationId ? state.openChat.olderPageStatus : 'idle';
}
