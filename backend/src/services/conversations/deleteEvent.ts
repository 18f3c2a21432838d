import { AppError, DELETED_EVENT_CONTENT, type EndpointRequest, isMessageType } from '@poppet/core';
import { FieldValue } from 'firebase-admin/firestore';
import { withUpdateTime } from '../../database/updateTime';
import type { ServiceContext } from '../context';
import { deleteMediaFile } from '../media/mediaFiles';
import { getEventMediaIds } from '../media/mediaIds';
import { replaceEventPush } from '../notifications/sendEventPush';
import { assertMissingEventIsExpected, requireMembership } from './membership';
import { refreshSummary } from './summary';

/** Clears the content of an event. The document stays, so that a late resend cannot restore it. */
export async function deleteEvent(
  context: ServiceContext,
  userId: string,
  { conversationId, clientId }: EndpointRequest<'deleteEvent'>,
): Promise<void> {
  const { database, getTime } = context;
  const membership = await requireMembership(database, userId, conversationId);
  const events = database.getEvents(conversationId);
  const event = (await events.doc(clientId).get()).data();
  if (!event) return assertMissingEventIsExpected(membership, clientId);
  if (event.senderId !== userId || !isMessageType(event.type)) {
    throw new AppError('event_not_deletable', `user ${userId} cannot delete event ${clientId}`);
  }

  // The bytes go first, because a retry can find them only while the event has their URLs.
  await Promise.all(getEventMediaIds(event).map(id => deleteMediaFile(database, userId, id)));
  await events.doc(clientId).update(
    withUpdateTime({
      ...DELETED_EVENT_CONTENT,
      replyToId: FieldValue.delete(),
      reactions: FieldValue.delete(),
      search: FieldValue.delete(),
      deletedAt: event.deletedAt ?? getTime(),
    }),
  );
  const conversation = await refreshSummary(context, conversationId);
  if (conversation) await replaceEventPush(context, { conversation, event });
}
