import type { EndpointRequest } from '@poppet/core';
import type { ServiceContext } from '../context';
import { assertMissingEventIsExpected, requireMembership } from './membership';
import { deriveUnread, updateSummary } from './summary';

export async function markConversationRead(
  { database }: ServiceContext,
  userId: string,
  { conversationId, lastReadEventId }: EndpointRequest<'markConversationRead'>,
): Promise<void> {
  const events = database.getEvents(conversationId);
  const [membership, eventSnapshot] = await Promise.all([
    requireMembership(database, userId, conversationId),
    events.doc(lastReadEventId).get(),
  ]);
  // The blocked user can read the conversation, so the blocker's activity must not change it.
  if (membership.blockStatus === 'blocked_by_caller') return;
  if (!eventSnapshot.exists) assertMissingEventIsExpected(membership, lastReadEventId);
  const readAt = eventSnapshot.data()?.createdAt ?? membership.conversation.lastEventAt;

  await updateSummary(database, conversationId, async conversation => {
    const previousReadAt = conversation.lastReadAt[userId];
    if (previousReadAt && previousReadAt >= readAt) return {};
    const lastReadAt = { ...conversation.lastReadAt, [userId]: readAt };
    return { lastReadAt, ...(await deriveUnread(events, { ...conversation, lastReadAt }, userId)) };
  });
}
