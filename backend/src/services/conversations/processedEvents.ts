import type { EventKey } from '@poppet/core';
import type { Timestamp } from 'firebase-admin/firestore';
import { commitUnlessDuplicate } from '../../database/writeConflicts';
import { addDaysToTime } from '../calendarDays';
import { incrementStreak, type StreakKey } from '../coins/messageStreak';
import type { ServiceContext } from '../context';

/** Longer than the 24 hours for which Cloud Functions retries a trigger. */
const MARKER_RETENTION_DAYS = 2;

function getMarkerExpiry({ getTime }: ServiceContext): Timestamp {
  return addDaysToTime(getTime(), MARKER_RETENTION_DAYS);
}

/** Writes the marker of an event that is not stored yet, so that its trigger deletes the event. */
export async function markEventCanceled(
  context: ServiceContext,
  { conversationId, clientId }: EventKey,
  canceledBy: string,
): Promise<void> {
  const marker = context.database.getProcessedEvents(conversationId).doc(clientId);
  await marker.set({ canceledBy, expiresAt: getMarkerExpiry(context) });
}

/** Counts the event toward the streak `streakKey` exactly once, and returns false for a repeat. */
export function markEventProcessed(
  context: ServiceContext,
  { conversationId, clientId }: EventKey,
  streakKey: StreakKey | null,
): Promise<boolean> {
  const { database } = context;
  const batch = database.firestore.batch();
  batch.create(database.getProcessedEvents(conversationId).doc(clientId), {
    expiresAt: getMarkerExpiry(context),
  });
  if (streakKey) incrementStreak(database, batch, streakKey);
  return commitUnlessDuplicate(batch);
}
