import { findItem } from '@poppet/core';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { isFirstOfDay } from './eventRuns';

const MIN_FOLDED_COUNT = 3;

export interface FoldedTimeline {
  /** One event for each row, newest first. A folded run is represented by its newest event. */
  rowEvents: TimelineEvent[];
  /** The events of each folded run, newest first, by the `clientId` of its row. */
  foldedRuns: Map<string, TimelineEvent[]>;
}

interface FoldOptions {
  /** A run with one of these events stays unfolded. */
  unfoldedIds: ReadonlySet<string>;
  /** No run continues past this event into older ones. */
  firstUnreadId: string | undefined;
}

/** An action with a failure, a quote, a reaction or a pending change keeps its own row. */
function isFoldable({ itemId, delivery, replyToId, reactions, changes }: TimelineEvent) {
  if (delivery.status === 'failed' || !findItem(itemId)) return false;
  return !replyToId && !changes && Object.keys(reactions ?? {}).length === 0;
}

export function foldActions(
  events: readonly TimelineEvent[],
  { unfoldedIds, firstUnreadId }: FoldOptions,
): FoldedTimeline {
  const timeline: FoldedTimeline = { rowEvents: [], foldedRuns: new Map() };
  let run: TimelineEvent[] = [];

  function endRun() {
    const newestEvent = run[0];
    if (!newestEvent) return;
    if (run.length < MIN_FOLDED_COUNT || run.some(({ clientId }) => unfoldedIds.has(clientId))) {
      timeline.rowEvents.push(...run);
    } else {
      timeline.rowEvents.push(newestEvent);
      timeline.foldedRuns.set(newestEvent.clientId, run);
    }
    run = [];
  }

  events.forEach((event, index) => {
    if (event.type !== 'action' || !isFoldable(event)) {
      endRun();
      timeline.rowEvents.push(event);
      return;
    }
    run.push(event);
    if (event.clientId === firstUnreadId || isFirstOfDay(event, events[index + 1])) endRun();
  });
  endRun();
  return timeline;
}

/** Returns the index of the row that shows the event `eventId`, alone or in a folded run, or -1. */
export function findRowIndex({ rowEvents, foldedRuns }: FoldedTimeline, eventId?: string): number {
  if (eventId === undefined) return -1;
  const isEvent = ({ clientId }: TimelineEvent) => clientId === eventId;
  return rowEvents.findIndex(
    event => isEvent(event) || foldedRuns.get(event.clientId)?.some(isEvent),
  );
}
