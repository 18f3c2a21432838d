import type { EventDocument } from '@poppet/core';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import type { Page, PageCursor } from '../../api/firebaseClient';
import { applyChange, type EventChange } from '../outbox/eventChange';
import { mergeEventVersions } from './mergeEventVersions';

const MAX_STORED_EVENT_COUNT = 50;
const MAX_CANCELLATION_COUNT = 20;

export interface EventRange {
  /** Sent events, newest first. */
  events: EventDocument[];
  hasOlder: boolean;
}

/** No event is missing between the oldest one and `syncedUntilId`. */
export interface Timeline extends EventRange {
  conversationId: string;
  /** The newest event of the last page from the listener. Newer events come from receipts. */
  syncedUntilId: string | null;
  /** The server time up to which `events` and `quotedEvents` include every change. */
  changesSyncedUntil?: number;
  /** The originals of replies, if they are older than `events`. */
  quotedEvents?: EventDocument[];
  /**
   * The newest confirmed cancellations. A canceled event whose write arrives later keeps its content
   * on the server until its trigger runs.
   */
  cancellations?: EventChange[];
}

export function createTimeline(conversationId: string): Timeline {
  return { conversationId, events: [], syncedUntilId: null, hasOlder: false };
}

export function toPageCursor({ clientId, createdAt }: EventDocument): PageCursor {
  return { id: clientId, createdAt };
}

/** The order of the server's query, so that both members see the same order. */
export function compareNewestFirst(first: EventDocument, second: EventDocument): number {
  if (first.createdAt !== second.createdAt) return second.createdAt - first.createdAt;
  return first.clientId < second.clientId ? 1 : -1;
}

export function mergeEvents(events: EventDocument[], updates: EventDocument[]): EventDocument[] {
  const eventsById = new Map(events.map(event => [event.clientId, event]));
  for (const update of updates) {
    const saved = eventsById.get(update.clientId);
    const event = saved ? mergeEventVersions(saved, update) : update;
    eventsById.set(update.clientId, copyWithStructuralSharing(saved, event));
  }
  return [...eventsById.values()].sort(compareNewestFirst);
}

export function hasEvent(events: EventDocument[], clientId: string | null): boolean {
  return events.some(event => event.clientId === clientId);
}

function getNewestTime(events: EventDocument[]): number {
  return Math.max(0, ...events.map(({ createdAt, updatedAt }) => updatedAt ?? createdAt));
}

export function applyLatestPage(timeline: Timeline, page: Page<EventDocument>): Timeline {
  // Every document of the page is a pending write, so the page has no committed event to merge.
  if (page.hasOlder && page.documents.length === 0) return timeline;

  const documents = (timeline.cancellations ?? []).reduce(applyConfirmedChange, page.documents);
  const events = mergeEvents(timeline.events, documents);
  const merged = {
    ...timeline,
    events,
    syncedUntilId: page.documents[0]?.clientId ?? null,
    changesSyncedUntil: timeline.changesSyncedUntil ?? getNewestTime(page.documents),
  };
  if (!page.hasOlder) return { ...merged, hasOlder: false };

  const oldestId = page.documents.at(-1)?.clientId;
  const pageEndIndex = events.findIndex(({ clientId }) => clientId === oldestId) + 1;
  const canHaveGap = !hasEvent(page.documents, timeline.syncedUntilId);
  const canMissChanges = timeline.changesSyncedUntil === undefined;
  if (!canHaveGap && !canMissChanges) return merged;
  return { ...merged, events: events.slice(0, pageEndIndex), hasOlder: true };
}

/** Ignores a page whose cursor is no longer the oldest event, because it would leave a gap. */
export function applyOlderPage<Range extends EventRange>(
  range: Range,
  page: Page<EventDocument>,
  cursorId: string,
): Range {
  if (range.events.at(-1)?.clientId !== cursorId) return range;
  return { ...range, events: mergeEvents(range.events, page.documents), hasOlder: page.hasOlder };
}

/** Replaces the events that are in `events` with their new versions, and ignores the others. */
export function replaceEvents(events: EventDocument[], versions: EventDocument[]): EventDocument[] {
  const updates = versions.filter(({ clientId }) => hasEvent(events, clientId));
  return updates.length === 0 ? events : mergeEvents(events, updates);
}

export function applyChangedEvents(timeline: Timeline, changedEvents: EventDocument[]): Timeline {
  return {
    ...timeline,
    events: replaceEvents(timeline.events, changedEvents),
    quotedEvents: timeline.quotedEvents && replaceEvents(timeline.quotedEvents, changedEvents),
    changesSyncedUntil: Math.max(timeline.changesSyncedUntil ?? 0, getNewestTime(changedEvents)),
  };
}

export function applyConfirmedChange(
  events: EventDocument[],
  change: EventChange,
): EventDocument[] {
  return events.map(event =>
    event.clientId === change.clientId ? applyChange(event, change) : event,
  );
}

export function recordConfirmedChange(timeline: Timeline, change: EventChange): Timeline {
  const { events, quotedEvents, cancellations = [] } = timeline;
  return {
    ...timeline,
    events: applyConfirmedChange(events, change),
    quotedEvents: quotedEvents && applyConfirmedChange(quotedEvents, change),
    ...(change.type === 'cancel' && {
      cancellations: [...cancellations, change].slice(-MAX_CANCELLATION_COUNT),
    }),
  };
}

/** Adds an own event, unless the listener has reported it or it belongs to an unloaded page. */
export function applyReceipt(timeline: Timeline, event: EventDocument): Timeline {
  const oldestTime = timeline.events.at(-1)?.createdAt ?? 0;
  if (timeline.hasOlder && event.createdAt < oldestTime) return timeline;
  if (hasEvent(timeline.events, event.clientId)) return timeline;
  return { ...timeline, events: mergeEvents(timeline.events, [event]) };
}

/** Keeps the newest events, and the originals that they quote. */
export function trimTimeline(timeline: Timeline): Timeline {
  const { events: allEvents, quotedEvents: allQuotedEvents = [] } = timeline;
  const isTooLong = allEvents.length > MAX_STORED_EVENT_COUNT;
  if (!isTooLong && allQuotedEvents.length <= MAX_STORED_EVENT_COUNT) return timeline;

  const events = allEvents.slice(0, MAX_STORED_EVENT_COUNT);
  const quotedIds = new Set(events.map(({ replyToId }) => replyToId));
  const quotedEvents = mergeEvents(allQuotedEvents, allEvents.slice(MAX_STORED_EVENT_COUNT)).filter(
    ({ clientId }) => quotedIds.has(clientId),
  );
  return { ...timeline, events, quotedEvents, hasOlder: timeline.hasOlder || isTooLong };
}
