import { getPartnerId } from '@poppet/core';
import { milliseconds } from 'date-fns/milliseconds';
import { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { StoredEvent } from '../../database/documents';
import { commitUnlessDuplicate } from '../../database/writeConflicts';
import { findActiveUser, type User } from '../accounts/users';
import { getCalendarDay } from '../calendarDays';
import { incrementStreak, isStreakRewarded, rewardStreakIfDue } from '../coins/messageStreak';
import type { ServiceContext } from '../context';
import { sendEventPush } from '../notifications/sendEventPush';
import { applyEventEffect } from './eventEffects';
import { deriveLastEvent, derivePlace, deriveUnread, updateSummary } from './summary';

/** Longer than the 24 hours for which Cloud Functions retries a trigger. */
const PROCESSED_MARKER_TTL_MS = milliseconds({ days: 2 });

function addEventToSummary(database: Database, { conversationId, senderId, type }: StoredEvent) {
  const events = database.getEvents(conversationId);
  return updateSummary(database, conversationId, async conversation => {
    const [lastEvent, unread, place] = await Promise.all([
      deriveLastEvent(events),
      deriveUnread(events, conversation, getPartnerId(conversation.memberIds, senderId)),
      type === 'place' ? derivePlace(events) : {},
    ]);
    return { ...lastEvent, ...unread, ...place };
  });
}

/** Counts `event` toward the streak exactly once, and returns false for a redelivery. */
async function markEventProcessed(context: ServiceContext, event: StoredEvent, sender: User) {
  const { database } = context;
  const streakKey = { userId: sender.id, day: getCalendarDay(event.createdAt, sender.timeZone) };
  const isStreakOpen = !(await isStreakRewarded(database, streakKey));

  const batch = database.firestore.batch();
  batch.create(database.getProcessedEvents(event.conversationId).doc(event.clientId), {
    expiresAt: Timestamp.fromMillis(context.getTime().toMillis() + PROCESSED_MARKER_TTL_MS),
  });
  if (isStreakOpen) incrementStreak(database, batch, streakKey);
  const isFirstDelivery = await commitUnlessDuplicate(batch);

  if (isStreakOpen) await rewardStreakIfDue(context, streakKey);
  return isFirstDelivery;
}

/** Runs at least once for each created event, in any order. */
export async function processEvent(context: ServiceContext, event: StoredEvent): Promise<void> {
  await applyEventEffect(context, event);
  const [conversation, senderSnapshot] = await Promise.all([
    addEventToSummary(context.database, event),
    context.database.users.doc(event.senderId).get(),
  ]);
  const sender = findActiveUser(senderSnapshot);
  if (!conversation || !sender) return;

  const isFirstDelivery = await markEventProcessed(context, event, sender);
  if (isFirstDelivery) await sendEventPush(context, { event, conversation, sender });
}
