import {
  AppError,
  assertBodyLength,
  buildSearchIndex,
  createTextContent,
  EDIT_REVISION_KEY,
  EDIT_WINDOW_MINUTES,
  isEditWindowOpen,
  type EndpointRequest,
} from '@poppet/core';
import type { StoredEvent } from '../../database/documents';
import type { ServiceContext } from '../context';
import { retainEventContent } from '../evidence/retainedEvents';
import { replaceEventPush } from '../notifications/sendEventPush';
import { requireMembership } from './membership';
import { reviseEvent } from './reviseEvent';
import { refreshSummary } from './summary';

export async function editEvent(
  context: ServiceContext,
  userId: string,
  { body: typedBody, revision, ...eventKey }: EndpointRequest<'editEvent'>,
): Promise<void> {
  const { database } = context;
  const body = typedBody.trim();
  if (body === '') throw new AppError('invalid_request', 'body is empty');
  assertBodyLength(body);
  const membership = await requireMembership(database, userId, eventKey.conversationId);

  async function getChanges(event: StoredEvent) {
    if (event.senderId !== userId || (event.type !== 'text' && event.type !== 'emoji')) {
      throw new AppError('event_not_editable', `user ${userId} cannot edit ${event.clientId}`);
    }
    // A repeated request succeeds also after the edit window.
    if (event.body === body) return null;

    const editedAt = context.getTime();
    if (!isEditWindowOpen(event.createdAt.toMillis(), editedAt.toMillis())) {
      throw new AppError('edit_window_expired', `event is over ${EDIT_WINDOW_MINUTES} minutes old`);
    }
    await retainEventContent(context, membership.conversation, event);
    return { ...createTextContent(body), search: buildSearchIndex({ ...event, body }), editedAt };
  }

  const event = await reviseEvent(database, membership, {
    ...eventKey,
    revisionKey: EDIT_REVISION_KEY,
    revision,
    getChanges,
  });
  if (!event) return;

  const conversation = await refreshSummary(context, event, 'edit');
  if (conversation && event.body !== body) await replaceEventPush(context, { conversation, event });
}
