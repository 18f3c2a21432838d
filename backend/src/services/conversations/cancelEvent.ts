import { isMessageType, type EventKey } from '@poppet/core';
import type { StoredEvent } from '../../database/documents';
import type { ServiceContext } from '../context';
import { deleteEvent } from './deleteEvent';
import { findEventReceipt } from './eventReceipts';
import { requireMembership } from './membership';
import { markEventCanceled } from './processedEvents';

/** Deletes an event whose write can be committed, lost or still in flight. */
export async function cancelEvent(
  context: ServiceContext,
  userId: string,
  eventKey: EventKey,
): Promise<void> {
  const isStored = async () => Boolean(await findEventReceipt(context.database, userId, eventKey));
  await requireMembership(context.database, userId, eventKey.conversationId);
  if (!(await isStored())) await markEventCanceled(context, eventKey, userId);
  // The event and its trigger can both precede the marker, so the check is repeated after it.
  if (await isStored()) await deleteEvent(context, userId, eventKey);
}

/** Returns true if the sender canceled `event` before it arrived. */
export async function deleteIfCanceled(
  context: ServiceContext,
  { conversationId, clientId, senderId, type }: StoredEvent,
): Promise<boolean> {
  const marker = await context.database.getProcessedEvents(conversationId).doc(clientId).get();
  if (marker.data()?.canceledBy !== senderId || !isMessageType(type)) return false;
  await deleteEvent(context, senderId, { conversationId, clientId });
  return true;
}
