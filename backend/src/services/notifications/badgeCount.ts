import { getPairId } from '@poppet/core';
import { AggregateField } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import { listBlockedUserIds } from '../users/blockStatus';
import type { User } from '../users/users';

/** The events that the user has read with Seen turned off, which `unread` still counts. */
function getPrivateReadCount(user: User, conversationId: string): number {
  return user.privateReadMarks?.[conversationId]?.readCount ?? 0;
}

async function countBlockedUnreadEvents(database: Database, user: User): Promise<number> {
  const blockedIds = await listBlockedUserIds(database, user);
  const counts = await Promise.all(
    blockedIds.map(async blockedId => {
      const conversationId = getPairId(user.id, blockedId);
      const conversation = (await database.conversations.doc(conversationId).get()).data();
      return (conversation?.unread[user.id] ?? 0) - getPrivateReadCount(user, conversationId);
    }),
  );
  return counts.reduce((total, count) => total + count, 0);
}

/**
 * Returns the number on the app's Chats tab, which leaves out blocked users. `visibleCount` events
 * are known not to be blocked, so the blocked chats are read only if more events are unread.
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
