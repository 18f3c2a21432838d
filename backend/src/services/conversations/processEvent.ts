import { getPartnerId } from '@poppet/core';
import { milliseconds } from 'date-fns/milliseconds';
import { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { StoredEvent } from '../../database/documents';
import { commitUnlessDuplicate } from '../../database/writeConflicts';
import { findActiveUser } from '../accounts/users';
import {
  findUnrewardedStreak,
  incrementStreak,
  rewardStreakIfDue,
  type StreakKey,
} from '../coins/messageStreak';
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

/** Counts `event` toward the streak `streakKey` exactly once, and returns false for a redelivery. */
function markEventProcessed(
  context: ServiceContext,
  event: StoredEvent,
  streakKey: StreakKey | null,
) {
  const { database } = context;
  const batch = database.firestore.batch();
  batch.create(database.getProcessedEvents(event.conversationId).doc(event.clientId), {
    expiresAt: Timestamp.fromMillis(context.getTime().toMillis() + PROCESSED_MARKER_TTL_MS),
  });
  if (streakKey) incrementStreak(database, batch, streakKey);
  return commitUnlessDuplicate(batch);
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

  const streakKey = await findUnrewardedStreak(context.database, sender, event.createdAt);
  const isFirstDelivery = await markEventProcessed(context, event, streakKey);
  // A redelivery repeats the reward but not the push, so the push goes first.
  if (isFirstDelivery) await sendEventPush(context, { event, conversation, sender });
  if (streakKey) await rewardStreakIfDue(context, streakKey);
}
