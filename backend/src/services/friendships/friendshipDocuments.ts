import { getPairId } from '@poppet/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { AtomicWriter } from '../../database/batches';
import type { Database } from '../../database/database';
import type { StoredFriendship } from '../../database/documents';
import { withUpdateTime } from '../../database/updateTime';
import type { ServiceContext } from '../context';
import { openConversation } from '../conversations/lifecycle';
import { getMemberFields, type User } from '../users/users';

interface RequestMembers {
  requester: User;
  recipient: User;
}

export function getFriendshipRef(database: Database, firstUserId: string, secondUserId: string) {
  return database.friendships.doc(getPairId(firstUserId, secondUserId));
}

export function isPendingFrom(friendship: StoredFriendship | undefined, userId: string): boolean {
  return friendship?.status === 'pending' && friendship.requestedBy === userId;
}

export function writePendingRequest(
  { database, getTime }: ServiceContext,
  transaction: Transaction,
  { requester, recipient }: RequestMembers,
): void {
  const memberFields = getMemberFields(requester, recipient);
  const [userA, userB] = memberFields.memberIds;
  transaction.set(
    getFriendshipRef(database, userA, userB),
    withUpdateTime({
      ...memberFields,
      userA,
      userB,
      status: 'pending',
      requestedBy: requester.id,
      createdAt: getTime(),
      respondedAt: null,
    } as const),
  );
}

/** Reads and then writes, so the call goes between the reads and the writes of `transaction`. */
export async function writeAcceptedRequest(
  { database, getTime }: ServiceContext,
  transaction: Transaction,
  { requester, recipient }: RequestMembers,
): Promise<void> {
  const now = getTime();
  const pairId = getPairId(requester.id, recipient.id);
  const conversation = await transaction.get(database.conversations.doc(pairId));
  openConversation(transaction, conversation, {
    members: [requester, recipient],
    isMatch: false,
    now,
  });
  transaction.update(
    database.friendships.doc(pairId),
    withUpdateTime({
      ...getMemberFields(requester, recipient),
      status: 'accepted',
      respondedAt: now,
    } as const),
  );
}

/** Leaves a record for each member, because a query for changes cannot report a deleted document. */
export function deleteFriendship(database: Database, writer: AtomicWriter, pairId: string): void {
  writer.delete(database.friendships.doc(pairId));
  for (const userId of pairId.split('_')) {
    writer.set(database.getRemovedFriendships(userId).doc(pairId), withUpdateTime({}));
  }
}
