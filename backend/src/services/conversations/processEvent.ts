import type { StoredEvent } from '../../database/documents';
import { findUnrewardedStreak, rewardStreakIfDue } from '../coins/messageStreak';
import type { ServiceContext } from '../context';
import { sendEventPush } from '../notifications/sendEventPush';
import { indexEvent } from '../search/indexEvent';
import { findActiveUser } from '../users/users';
import { deleteIfCanceled } from './cancelEvent';
import { applyEventEffect } from './eventEffects';
import { markEventProcessed } from './processedEvents';
import { isAboveSendRate } from './sendRate';
import { addEventToSummary } from './summary';

/** Runs at least once for each created event, in any order. */
export async function processEvent(context: ServiceContext, event: StoredEvent): Promise<void> {
  await applyEventEffect(context, event);
  const [conversation, senderSnapshot] = await Promise.all([
    addEventToSummary(context, event),
    context.database.users.doc(event.senderId).get(),
    indexEvent(context.database, event),
  ]);
  const sender = findActiveUser(senderSnapshot);
  if (!conversation || !sender) return;

  const streakKey = findUnrewardedStreak(sender, event.createdAt);
  const isFirstDelivery = await markEventProcessed(context, event, streakKey);
  if (!isFirstDelivery && (await deleteIfCanceled(context, event))) return;

  const events = context.database.getEvents(event.conversationId);
  // The push precedes the reward, because a redelivery after a failure retries only the reward.
  if (isFirstDelivery && !(await isAboveSendRate(events, conversation, event))) {
    await sendEventPush(context, { event, conversation });
  }
  if (streakKey) await rewardStreakIfDue(context, streakKey);
}
