import { MATCH_RETENTION_DAYS } from '@poppet/core';
import type { StoredConversation, StoredEvent } from '../../database/documents';
import { getHashedId } from '../../database/hashedId';
import { addDaysToTime } from '../calendarDays';
import type { ServiceContext } from '../context';
import { holdEventMedia } from './mediaHolds';

/**
 * Keeps a copy of an event in a match chat, and its files, for a later report. Call it before the
 * content of the event changes or its files are deleted. It is safe to repeat.
 */
export async function retainEventContent(
  { database, getTime }: ServiceContext,
  { isMatch }: Pick<StoredConversation, 'isMatch'>,
  event: StoredEvent,
): Promise<void> {
  if (!isMatch || event.deletedAt) return;

  const retainedRef = database.retainedEvents.doc(getHashedId(JSON.stringify(event)));
  await retainedRef.set({
    conversationId: event.conversationId,
    senderId: event.senderId,
    event,
    expiresAt: addDaysToTime(getTime(), MATCH_RETENTION_DAYS),
  });
  await holdEventMedia(database, retainedRef, [event]);
}
