import type { EventDocument } from '@poppet/core';
import { isSameDay } from 'date-fns/isSameDay';

const MAX_RUN_GAP_MS = 5 * 60_000;

/** An announcement is a centered line that belongs to no run. */
export function isAnnouncement({ type }: EventDocument): boolean {
  return type === 'mood' || type === 'place';
}

export function isFirstOfDay(event: EventDocument, olderEvent: EventDocument | undefined): boolean {
  return !olderEvent || !isSameDay(event.createdAt, olderEvent.createdAt);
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
