import { AppError, getPartnerId, type EndpointRequest } from '@poppet/core';
import type { StoredConversation } from '../../database/documents';
import type { ServiceContext } from '../context';
import { listBlockedUserIds } from '../users/blockStatus';
import { findActiveUser } from '../users/users';
import { assertIsMember, assertMissingEventIsExpected, requireMembership } from './membership';
import { advancePrivateReadMark, refreshPrivateReadMark } from './privateReadMarks';
import { countUnreadEvents, updateSummary } from './summary';

/** Reading the newest event costs two document reads: the user and the conversation. */
export async function markConversationRead(
  { database }: ServiceContext,
  userId: string,
  { conversationId, lastReadEventId }: EndpointRequest<'markConversationRead'>,
): Promise<void> {
  const events = database.getEvents(conversationId);

  async function findReadTime({ lastEvent, lastEventAt }: StoredConversation) {
    if (lastEvent?.clientId === lastReadEventId) return lastEventAt;
    const event = (await events.doc(lastReadEventId).get()).data();
    if (event) return event.createdAt;
    const membership = await requireMembership(database, userId, conversationId);
    assertMissingEventIsExpected(membership, lastReadEventId);
    return lastEventAt;
  }

  const user = findActiveUser(await database.users.doc(userId).get());
  if (!user) throw new AppError('conversation_not_found', `user ${userId} has no active profile`);
  if (user.privacySettings?.sharesSeenAndTyping === false) {
    const conversation = (await database.conversations.doc(conversationId).get()).data();
    assertIsMember(conversation, userId, conversationId);
    const readAt = await findReadTime(conversation);
    return advancePrivateReadMark(database, userId, conversationId, readAt.toMillis());
  }

  const blockedIds = await listBlockedUserIds(database, user);
  const updatedConversation = await updateSummary(database, conversationId, async conversation => {
    assertIsMember(conversation, userId, conversationId);
    // The blocked user can read the conversation, so the blocker's activity must not change it.
    if (blockedIds.includes(getPartnerId(conversation.memberIds, userId))) return {};

    const readAt = await findReadTime(conversation);
    const previousReadAt = conversation.lastReadAt[userId];
    if (previousReadAt && previousReadAt >= readAt) return {};

    const lastReadAt = { ...conversation.lastReadAt, [userId]: readAt };
    const unreadCount = await countUnreadEvents(events, { ...conversation, lastReadAt }, userId);
    return { lastReadAt, unread: { ...conversation.unread, [userId]: unreadCount } };
  });
  assertIsMember(updatedConversation, userId, conversationId);
  if (user.privateReadMarks?.[conversationId])
    await refreshPrivateReadMark(database, userId, conversationId);
}
