import { applyChatSettingsChange, type EndpointRequest } from '@poppet/core';
import type { ServiceContext } from '../context';
import { updateCaller } from '../users/updateCaller';
import { assertIsMember } from './membership';
import { advancePrivateReadMark } from './privateReadMarks';

/** Changes only the caller's own document, so the partner learns nothing. */
export async function updateChatSettings(
  { database, getTime }: ServiceContext,
  userId: string,
  request: EndpointRequest<'updateChatSettings'>,
): Promise<void> {
  const { conversationId } = request;
  const conversation = (await database.conversations.doc(conversationId).get()).data();
  assertIsMember(conversation, userId, conversationId);

  const nowMs = getTime().toMillis();
  // A later time would hide events that do not exist yet.
  const latestTime = Math.max(nowMs, conversation.lastEventAt.toMillis());
  const clearedUntil = Math.min(request.clearedUntil ?? 0, latestTime);

  await updateCaller(database, userId, user =>
    applyChatSettingsChange(user, { ...request, clearedUntil }, nowMs),
  );
  // A private mark clears the unread count without showing Seen to the partner.
  if (clearedUntil > 0)
    await advancePrivateReadMark(database, userId, conversationId, clearedUntil);
}
