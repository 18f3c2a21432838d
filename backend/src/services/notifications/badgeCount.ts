import { getPairId } from '@poppet/core';
import { AggregateField } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { User } from '../users/users';

/** The events that the user has read with Seen turned off, which `unread` still counts. */
function getPrivateReadCount(user: User, conversationId: string): number {
  return user.privateReadMarks?.[conversationId]?.readCount ?? 0;
}

async function countBlockedUnreadEvents(database: Database, user: User): Promise<number> {
  const blocks = await database.userBlocks.where('blockerId', '==', user.id).get();
  const counts = await Promise.all(
    blocks.docs.map(async block => {
      const conversationId = getPairId(user.id, block.data().blockedId);
      const conversation = (await database.conversations.doc(conversationId).get()).data();
      return (conversation?.unread[user.id] ?? 0) - getPrivateReadCount(user, conversationId);
    }),
  );
  return counts.reduce((total, count) => total + count, 0);
}

/**
 * Returns the number on the app's Chats tab, which leaves out blocked users. `visibleCount` events
 * are known not to be blocked, which saves the reads of the blocks if no other event is unread.
 */
export async function getBadgeCount(
  database: Database,
  user: User,
  visibleCount: number,
): Promise<number> {
  const fieldPath = `unread.${user.id}`;
  const aggregate = await database.conversations
    .where(fieldPath, '>', 0)
    .aggregate({ unreadCount: AggregateField.sum(fieldPath) })
    .get();
  const { unreadCount } = aggregate.data();
  const blockedCount =
    unreadCount > visibleCount ? await countBlockedUnreadEvents(database, user) : 0;
  const readCount = Object.keys(user.privateReadMarks ?? {}).reduce(
    (total, conversationId) => total + getPrivateReadCount(user, conversationId),
    0,
  );
  return Math.max(0, unreadCount - blockedCount - readCount);
}
