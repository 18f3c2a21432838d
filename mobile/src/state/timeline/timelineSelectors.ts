import type { EventDocument } from '@poppet/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectClearedUntil } from '../chatSettings/chatSettingsSelectors';
import type { EventChange } from '../outbox/eventChange';
import { selectOutboxEntries } from '../outbox/outboxSelectors';
import type { RootState } from '../store';
import { createListSelector } from '../sync/createListSelector';
import { selectLoadError, type LoadStatus } from '../sync/loadStatus';
import {
  selectIsTimelineSynced,
  selectOpenConversationId,
  type PageDirection,
  type PageStatus,
} from './openChatSlice';
import { hasEvent, type EventRange } from './timeline';
import { toSentEvent, toUnsentEvent, withChanges, type TimelineEvent } from './timelineEvent';
import { selectViewport } from './viewportSlice';

const NO_EVENTS: EventDocument[] = [];

/** Returns `range` without the events that "Delete for me" hides. */
const hideClearedEvents = weakMapMemoize(
  <Range extends EventRange & { quotedEvents?: EventDocument[] }>(
    range: Range,
    clearedUntil: number,
  ): Range => {
    if (clearedUntil === 0) return range;
    const isVisible = ({ createdAt }: EventDocument) => createdAt > clearedUntil;
    const events = range.events.filter(isVisible);
    return {
      ...range,
      events,
      hasOlder: range.hasOlder && events.length === range.events.length,
      quotedEvents: range.quotedEvents?.filter(isVisible),
    };
  },
);

export function selectTimeline(state: RootState, conversationId: string) {
  const timeline = state.timelines.find(each => each.conversationId === conversationId);
  return timeline && hideClearedEvents(timeline, selectClearedUntil(state, conversationId));
}

function selectHistoryWindow(state: RootState, conversationId: string) {
  const { historyWindow } = selectViewport(state, conversationId);
  return (
    historyWindow && hideClearedEvents(historyWindow, selectClearedUntil(state, conversationId))
  );
}

/** Newest first. */
export function selectSentEvents(state: RootState, conversationId: string): EventDocument[] {
  return selectTimeline(state, conversationId)?.events ?? NO_EVENTS;
}

function selectChanges(state: RootState) {
  return state.eventChanges;
}

function toTimelineEvents(events: EventDocument[], changes: EventChange[]): TimelineEvent[] {
  return events.map(event => withChanges(toSentEvent(event), changes));
}

/** Newest first, starting with the outbox. An unchanged event keeps its object identity. */
export const selectTimelineEvents = createListSelector(
  [
    selectSentEvents,
    selectOutboxEntries,
    selectChanges,
    (_state: RootState, conversationId: string) => conversationId,
  ],
  (sentEvents, entries, changes, conversationId) => [
    ...entries
      .filter(({ event }) => event.conversationId === conversationId)
      // Storage has an event in both slices if the process ended between the two writes.
      .filter(({ event }) => !hasEvent(sentEvents, event.clientId))
      .map(entry => withChanges(toUnsentEvent(entry), changes))
      .reverse(),
    ...toTimelineEvents(sentEvents, changes),
  ],
);

const selectWindowEvents = createSelector(
  [
    (state: RootState, conversationId: string) =>
      selectHistoryWindow(state, conversationId)?.events ?? NO_EVENTS,
    selectChanges,
  ],
  toTimelineEvents,
);

/** Returns the events that the list shows: those around an old event, or else the timeline. */
export function selectListedEvents(state: RootState, conversationId: string): TimelineEvent[] {
  const windowEvents = selectWindowEvents(state, conversationId);
  return windowEvents.length > 0 ? windowEvents : selectTimelineEvents(state, conversationId);
}

export function selectListedRange(
  state: RootState,
  conversationId: string,
): EventRange | undefined {
  return selectHistoryWindow(state, conversationId) ?? selectTimeline(state, conversationId);
}

/** Returns every loaded event of the conversation by its `clientId`. */
export const selectEventsById = createSelector(
  [
    (state: RootState, conversationId: string) =>
      selectTimeline(state, conversationId)?.quotedEvents ?? NO_EVENTS,
    selectWindowEvents,
    selectTimelineEvents,
    selectChanges,
  ],
  (quotedEvents, windowEvents, timelineEvents, changes): ReadonlyMap<string, TimelineEvent> => {
    const events = [...toTimelineEvents(quotedEvents, changes), ...windowEvents, ...timelineEvents];
    return new Map(events.map(event => [event.clientId, event]));
  },
);

export function selectTimelineStatus(state: RootState, conversationId: string): LoadStatus {
  const conversation = state.conversations.entities[conversationId];
  const isKnownEmpty =
    conversation &&
    (conversation.lastEvent === null ||
      conversation.lastEventAt <= selectClearedUntil(state, conversationId));
  const hasEvents = selectTimelineEvents(state, conversationId).length > 0;
  if (isKnownEmpty || hasEvents || selectIsTimelineSynced(state, conversationId)) return 'ready';
  return selectLoadError(state, 'latestEvents') ? 'error' : 'loading';
}

/** `complete` means that the list has no further page in `direction`. */
export function selectHistoryStatus(
  state: RootState,
  conversationId: string,
  direction: PageDirection = 'older',
): PageStatus | 'complete' {
  const hasMore =
    direction === 'older'
      ? selectListedRange(state, conversationId)?.hasOlder
      : selectViewport(state, conversationId).historyWindow !== null;
  if (!hasMore) return 'complete';
  return state.openChat.conversationId === conversationId
    ? state.openChat.pageStatus[direction]
    : 'idle';
}

/**
 * Returns the open conversation's id once its timeline has `changesSyncedUntil`, and otherwise
 * null.
 */
export function selectChangeSyncedConversationId(state: RootState): string | null {
  const conversationId = selectOpenConversationId(state);
  if (conversationId === null) return null;
  const timeline = selectTimeline(state, conversationId);
  return timeline?.changesSyncedUntil === undefined ? null : conversationId;
}
