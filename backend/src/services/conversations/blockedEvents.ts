import type { EventKey, EventReceipt } from '@poppet/core';
import { findUnrewardedStreak, rewardStreakIfDue } from '../coins/messageStreak';
import type { ServiceContext } from '../context';
import { requireCaller } from '../users/users';
import { markEventProcessed } from './processedEvents';

/**
 * Returns the receipt of a blocked sender's event, which is never stored and so runs no trigger.
 * The event counts toward the sender's streak, because an unchanged streak would reveal the block.
 */
export async function acknowledgeBlockedEvent(
  context: ServiceContext,
  senderId: string,
  eventKey: EventKey,
): Promise<EventReceipt> {
  const now = context.getTime();
  const sender = requireCaller(await context.database.users.doc(senderId).get());
  const streakKey = findUnrewardedStreak(sender, now);
  if (streakKey) {
    await markEventProcessed(context, eventKey, streakKey);
    await rewardStreakIfDue(context, streakKey);
  }
  return { createdAt: now.toMillis() };
}
