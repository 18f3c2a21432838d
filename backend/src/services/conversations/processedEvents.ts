import type { EventKey } from '@poppet/core';
import { milliseconds } from 'date-fns/milliseconds';
import { Timestamp } from 'firebase-admin/firestore';
import { commitUnlessDuplicate } from '../../database/writeConflicts';
import { incrementStreak, type StreakKey } from '../coins/messageStreak';
import type { ServiceContext } from '../context';

/** Longer than the 24 hours for which Cloud Functions retries a trigger. */
const PROCESSED_MARKER_TTL_MS = milliseconds({ days: 2 });

/** Counts the event toward the streak `streakKey` exactly once, and returns false for a repeat. */
export function markEventProcessed(
  { database, getTime }: ServiceContext,
  { conversationId, clientId }: EventKey,
  streakKey: StreakKey | null,
): Promise<boolean> {
  const batch = database.firestore.batch();
  batch.create(database.getProcessedEvents(conversationId).doc(clientId), {
    expiresAt: Timestamp.fromMillis(getTime().toMillis() + PROCESSED_MARKER_TTL_MS),
  });
  if (streakKey) incrementStreak(database, batch, streakKey);
  return commitUnlessDuplicate(batch);
}
