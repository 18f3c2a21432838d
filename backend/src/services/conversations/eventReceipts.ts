import { AppError, type EndpointRequest, type EndpointResponse } from '@poppet/core';
import type { Database } from '../../database/database';
import type { ServiceContext } from '../context';
import { assertCanSend, requireMembership } from './membership';

type EventKey = EndpointRequest<'resolveDeniedEvent'>;
export type EventReceipt = EndpointResponse<'resolveDeniedEvent'>;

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

/** Explains a `permission-denied` write. A duplicate and a blocked event both count as sent. */
export async function resolveDeniedEvent(
  { database, getTime }: ServiceContext,
  userId: string,
  eventKey: EventKey,
): Promise<EventReceipt> {
  const membership = await requireMembership(database, userId, eventKey.conversationId);
  const receipt = await findEventReceipt(database, userId, eventKey);
  if (receipt) return receipt;

  assertCanSend(membership);
  if (membership.blockStatus === 'blocked_by_partner') return { createdAt: getTime().toMillis() };
  throw new AppError(
    'event_refused',
    `the rules refused the content of event ${eventKey.clientId}`,
  );
}
