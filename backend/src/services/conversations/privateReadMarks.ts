import type { PrivateReadMark } from '@poppet/core';
import { FieldPath, FieldValue, Timestamp } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/database';
import type { StoredConversation } from '../../database/documents';
import { retryOnConflict } from '../../database/writeConflicts';
import { findActiveUser } from '../users/users';
import { countUnreadEvents } from './summary';

/** Returns undefined if the conversation's own `lastReadAt` covers `readAt`. */
async function deriveMark(
  database: Database,
  conversation: StoredConversation & { id: string },
  userId: string,
  readAt: number,
): Promise<PrivateReadMark | undefined> {
  const { id, lastReadAt, lastEventAt, unread } = conversation;
  if (readAt <= (lastReadAt[userId]?.toMillis() ?? 0)) return undefined;
  if (readAt === lastEventAt.toMillis()) return { readAt, readCount: unread[userId] ?? 0 };

  // `readAt` is truncated to milliseconds, while `createdAt` has microseconds.
  const readUntil = Timestamp.fromMillis(readAt + 0.999);
  const readSummary = { ...conversation, lastEventAt: readUntil };
  return {
    readAt,
    readCount: await countUnreadEvents(database.getEvents(id), readSummary, userId),
  };
}

/**
 * Records in the user's own document that they have read up to `readAt`. The conversation does not
 * change: its `unread` count keeps rising, and the app subtracts the mark's `readCount`.
 */
export function advancePrivateReadMark(
  database: Database,
  userId: string,
  conversationId: string,
  readAt: number,
): Promise<void> {
  return retryOnConflict(async () => {
    const userSnapshot = await database.users.doc(userId).get();
    const previousMark = findActiveUser(userSnapshot)?.privateReadMarks?.[conversationId];
    const markedAt = Math.max(readAt, previousMark?.readAt ?? 0);
    if (markedAt === 0 || !userSnapshot.exists) return;

    const conversation = (await database.conversations.doc(conversationId).get()).data();
    if (!conversation) return;
    const mark = await deriveMark(
      database,
      { ...conversation, id: conversationId },
      userId,
      markedAt,
    );
    if (isDeepStrictEqual(mark, previousMark)) return;

    await userSnapshot.ref.update(
      new FieldPath('privateReadMarks', conversationId),
      mark ?? FieldValue.delete(),
      { lastUpdateTime: userSnapshot.updateTime },
    );
  });
}

/**
 * Recomputes an existing mark's `readCount`, or removes the mark once the conversation's
 * `lastReadAt` covers it.
 */
export function refreshPrivateReadMark(database: Database, userId: string, conversationId: string) {
  return advancePrivateReadMark(database, userId, conversationId, 0);
}
