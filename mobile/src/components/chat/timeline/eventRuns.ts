import { getCachedValue, type EventDocument } from '@poppet/core';
import { startOfDay } from 'date-fns/startOfDay';

const MAX_RUN_GAP_MS = 5 * 60_000;

// Each new event makes the list compare the days of all mounted rows again.
const dayStartByEvent = new WeakMap<EventDocument, number>();

function getDayStart(event: EventDocument): number {
  return getCachedValue(dayStartByEvent, event, () => startOfDay(event.createdAt).getTime());
}

/** An announcement is a centered line that belongs to no run. */
export function isAnnouncement({ type }: EventDocument): boolean {
  return type === 'mood' || type === 'place';
}

export function isFirstOfDay(event: EventDocument, olderEvent: EventDocument | undefined): boolean {
  return !olderEvent || getDayStart(event) !== getDayStart(olderEvent);
}

/** A run is a group of adjacent events that one member sent within minutes of each other. */
export function isSameRun(
  newer: EventDocument | undefined,
  older: EventDocument | undefined,
): boolean {
  if (!newer || !older || isAnnouncement(newer) || isAnnouncement(older)) return false;
  return (
    newer.senderId === older.senderId &&
    Math.abs(newer.createdAt - older.createdAt) <= MAX_RUN_GAP_MS &&
    !isFirstOfDay(newer, older)
  );
}
