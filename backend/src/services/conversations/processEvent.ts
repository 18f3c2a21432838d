import { getPartnerId } from '@poppet/core';
import type { Database } from '../../database/database';
import type { StoredEvent } from '../../database/documents';
import { findUnrewardedStreak, rewardStreakIfDue } from '../coins/messageStreak';
import type { ServiceContext } from '../context';
import { sendEventPush } from '../notifications/sendEventPush';
import { findActiveUser } from '../users/users';
import { applyEventEffect } from './eventEffects';
import { markEventProcessed } from './processedEvents';
import { deriveLastEvent, derivePlace, deriveUnread, updateSummary } from './summary';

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
  if (isFirstDelivery) await sendEventPush(context, { event, conversation });
  if (streakKey) await rewardStreakIfDue(context, streakKey);
}
