import {
  AppError,
  getPartnerId,
  DELETED_EVENT_CONTENT,
  isMessageType,
  type EndpointRequest,
} from '@poppet/core';
import { FieldValue } from 'firebase-admin/firestore';
import type { StoredEvent } from '../../database/documents';
import { withUpdateTime } from '../../database/updateTime';
import type { ServiceContext } from '../context';
import { retainEventContent } from '../evidence/retainedEvents';
import { deleteMediaFile } from '../media/mediaFiles';
import { getEventMediaIds } from '../media/mediaIds';
import { replaceEventPush } from '../notifications/sendEventPush';
import { assertMissingEventIsExpected, requireMembership } from './membership';
import { refreshPrivateReadMark } from './privateReadMarks';
import { refreshSummary } from './summary';

/** Returns true for a message that is not unsent, and for a gift with a note. */
export function hasUserContent(event: StoredEvent): boolean {
  return isMessageType(event.type) ? !event.deletedAt : event.body !== null;
}

/** Deletes the files of `event` and clears what its sender wrote. */
export async function clearEventContent(
  { database, getTime }: ServiceContext,
  event: StoredEvent,
  reasonFields: Pick<StoredEvent, 'isModerated'> = {},
) {
  // The files are deleted first, because a retry finds them through the event's URLs.
  await Promise.all(
    getEventMediaIds(event).map(id => deleteMediaFile(database, event.senderId, id)),
  );

  // The document stays, so that a late resend cannot restore it. A gift loses only its note.
  const eventRef = database.getEvents(event.conversationId).doc(event.clientId);
  await eventRef.update(
    withUpdateTime({
      ...DELETED_EVENT_CONTENT,
      replyToId: FieldValue.delete(),
      reactions: FieldValue.delete(),
      search: FieldValue.delete(),
      ...(isMessageType(event.type) && {
        deletedAt: event.deletedAt ?? getTime(),
        ...reasonFields,
      }),
    }),
  );
}

/**
 * Updates the summary and the recipient's unread count. `event` is the newest one that was cleared.
 */
export async function refreshAfterRemoval(context: ServiceContext, event: StoredEvent) {
  const conversation = await refreshSummary(context, event, 'removal');
  if (!conversation) return undefined;
  const recipientId = getPartnerId(conversation.memberIds, event.senderId);
  await refreshPrivateReadMark(context.database, recipientId, event.conversationId);
  return conversation;
}

/** Unsends a message, or removes the note of a gift. */
export async function deleteEvent(
  context: ServiceContext,
  userId: string,
  { conversationId, clientId }: EndpointRequest<'deleteEvent'>,
): Promise<void> {
  const { database } = context;
  const membership = await requireMembership(database, userId, conversationId);
  const events = database.getEvents(conversationId);
  const event = (await events.doc(clientId).get()).data();
  if (!event) return assertMissingEventIsExpected(membership, clientId);
  const isDeletable = isMessageType(event.type) || event.type === 'gift';
  if (event.senderId !== userId || !isDeletable) {
    throw new AppError('event_not_deletable', `user ${userId} cannot delete event ${clientId}`);
  }

  await retainEventContent(context, membership.conversation, event);
  await clearEventContent(context, event);
  const conversation = await refreshAfterRemoval(context, event);
  if (conversation) await replaceEventPush(context, { conversation, event });
}
