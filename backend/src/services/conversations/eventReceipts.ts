import { AppError, type EndpointRequest, type EventKey, type EventReceipt } from '@poppet/core';
import type { Database } from '../../database/database';
import type { ServiceContext } from '../context';
import { setMood, assertMoodQuotaLeft } from '../users/moods';
import { requireCaller } from '../users/users';
import { acknowledgeBlockedEvent } from './blockedEvents';
import { assertCanSend, requireMembership } from './membership';
import { assertSendWindowNotFull } from './sendRate';

/** Returns the receipt of an event that `senderId` has already stored. */
export async function findEventReceipt(
  database: Database,
  senderId: string,
  { conversationId, clientId }: EventKey,
): Promise<EventReceipt | undefined> {
  const event = (await database.getEvents(conversationId).doc(clientId).get()).data();
  if (event && event.senderId !== senderId) {
    throw new AppError('event_refused', `clientId ${clientId} belongs to another sender`);
  }
  return event && { createdAt: event.createdAt.toMillis() };
}

/**
 * Explains a `permission-denied` write. A duplicate and a blocked event both count as sent. A cause
 * that has ended since the write gives `event_refused`, after which the app writes once more.
 */
export async function resolveDeniedEvent(
  context: ServiceContext,
  userId: string,
  { moodItemId, ...eventKey }: EndpointRequest<'resolveDeniedEvent'>,
): Promise<EventReceipt> {
  const membership = await requireMembership(context.database, userId, eventKey.conversationId);
  const receipt = await findEventReceipt(context.database, userId, eventKey);
  if (receipt) return receipt;

  assertCanSend(membership);
  if (membership.blockStatus !== 'blocked_by_partner') {
    assertSendWindowNotFull(membership.conversation, userId, context.getTime().toMillis());
    if (moodItemId) assertMoodQuotaLeft(requireCaller(membership.caller), context.getTime());
    throw new AppError(
      'event_refused',
      `the rules refused the content of event ${eventKey.clientId}`,
    );
  }
  // No trigger runs for a blocked event, and an unchanged mood would reveal the block.
  if (moodItemId) await setMood(context, userId, { itemId: moodItemId });
  return acknowledgeBlockedEvent(context, userId, eventKey);
}
