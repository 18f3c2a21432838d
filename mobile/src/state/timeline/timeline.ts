import type { EventDocument } from '@poppet/core';
import type { Page } from '../../api/firebaseClient';
import { shareStructure } from '../sync/shareStructure';

const MAX_STORED_EVENT_COUNT = 50;

export interface Timeline {
  conversationId: string;
  /** Sent events, newest first. No event is missing between the oldest one and `syncedUntilId`. */
  events: EventDocument[];
  /** The newest event of the last page from the listener. Newer events come from receipts. */
  syncedUntilId: string | null;
  hasOlder: boolean;
}

export function createTimeline(conversationId: string): Timeline {
  return { conversationId, events: [], syncedUntilId: null, hasOlder: false };
}

/** The order of the server's query, so that both members see the same order. */
export function compareNewestFirst(first: EventDocument, second: EventDocument): number {
  if (first.createdAt !== second.createdAt) return second.createdAt - first.createdAt;
  return first.clientId < second.clientId ? 1 : -1;
}

function mergeEvents(events: EventDocument[], updates: EventDocument[]): EventDocument[] {
  const eventsById = new Map(events.map(event => [event.clientId, event]));
  for (const update of updates) {
    eventsById.set(update.clientId, shareStructure(eventsById.get(update.clientId), update));
  }
  return [...eventsById.values()].sort(compareNewestFirst);
}

export function hasEvent(events: EventDocument[], clientId: string | null): boolean {
  return events.some(event => event.clientId === clientId);
}

export function applyLatestPage(timeline: Timeline, page: Page<EventDocument>): Timeline {
  // Uncommitted writes fill the whole page.
  if (page.hasOlder && page.documents.length === 0) return timeline;

  const events = mergeEvents(timeline.events, page.documents);
  const merged = { ...timeline, events, syncedUntilId: page.documents[0]?.clientId ?? null };
  if (!page.hasOlder) return { ...merged, hasOlder: false };

  const oldestId = page.documents.at(-1)?.clientId;
  const pageEndIndex = events.findIndex(({ clientId }) => clientId === oldestId) + 1;
  const canHaveGap = !hasEvent(page.documents, timeline.syncedUntilId);
  // The listener does not report the `night` of a place event that has left its page.
  const hasStaleEvent = events.slice(pageEndIndex).some(({ night }) => night === null);
  if (!canHaveGap && !hasStaleEvent) return merged;
  return { ...merged, events: events.slice(0, pageEndIndex), hasOlder: true };
}

/** Ignores a page whose cursor is no longer the oldest event, because it would leave a gap. */
export function applyOlderPage(
  timeline: Timeline,
  page: Page<EventDocument>,
  cursorId: string,
): Timeline {
  if (timeline.events.at(-1)?.clientId !== cursorId) return timeline;
  const events = mergeEvents(timeline.events, page.documents);
  return { ...timeline, events, hasOlder: page.hasOlder };
}

export function applyDeletions(timeline: Timeline, deletedEvents: EventDocument[]): Timeline {
  const updates = deletedEvents.filter(({ clientId }) => hasEvent(timeline.events, clientId));
  if (updates.length === 0) return timeline;
  return { ...timeline, events: mergeEvents(timeline.events, updates) };
}

/** Adds an own event, unless the listener has reported it or it belongs to an unloaded page. */
export function applyReceipt(timeline: Timeline, event: EventDocument): Timeline {
  const oldestTime = timeline.events.at(-1)?.createdAt ?? 0;
  if (timeline.hasOlder && event.createdAt < oldestTime) return timeline;
  if (hasEvent(timeline.events, event.clientId)) return timeline;
  return { ...timeline, events: mergeEvents(timeline.events, [event]) };
}

export function trimTimeline(timeline: Timeline): Timeline {
  if (timeline.events.length <= MAX_STORED_EVENT_COUNT) return timeline;
  return { ...timeline, events: timeline.events.slice(0, MAX_STORED_EVENT_COUNT), hasOlder: true };
}
