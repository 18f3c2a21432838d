import { getPairId } from '@poppet/core';
import { type Transaction, FieldValue } from 'firebase-admin/firestore';
import type { AtomicWriter } from '../../database/batches';
import type { Database } from '../../database/database';
import type { StoredFriendship } from '../../database/documents';
import { withUpdateTime } from '../../database/updateTime';
import type { ServiceContext } from '../context';
import { openConversation } from '../conversations/lifecycle';
import { getNotificationRef } from '../notifications/notificationDocuments';
import {
  getPairHistoryRef,
  getVisibleProfile,
  type ProfileRelations,
} from '../users/pairHistories';
import { getMemberFields, type User } from '../users/users';

interface RequestMembers {
  requester: User;
  recipient: User;
}

interface RequestIds {
  requesterId: string;
  recipientId: string;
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
  { requester, recipient, ...relations }: RequestMembers & ProfileRelations,
): void {
  const memberFields = getMemberFields(requester, recipient);
  memberFields.memberProfiles[recipient.id] = getVisibleProfile(recipient, relations);
  const isRecipientHidden = relations.history?.hiddenInvitee?.userId === recipient.id;
  const [userA, userB] = memberFields.memberIds;
  transaction.set(
    getFriendshipRef(database, userA, userB),
    withUpdateTime({
      ...memberFields,
      userA,
      userB,
      status: 'pending',
      requestedBy: requester.id,
      ...(isRecipientHidden && { hiddenMemberId: recipient.id }),
      createdAt: getTime(),
      respondedAt: null,
    } as const),
  );
}

function getRequestNotificationRefs(database: Database, requesterId: string, recipientId: string) {
  return (['friend_request', 'invite_joined'] as const).map(type =>
    getNotificationRef(database, { type, recipientId, actorId: requesterId }),
  );
}

/** Reads and then writes, so the call goes between the reads and the writes of `transaction`. */
export async function markRequestAnswered(
  { database, getTime }: ServiceContext,
  transaction: Transaction,
  { requesterId, recipientId }: RequestIds,
): Promise<void> {
  const refs = getRequestNotificationRefs(database, requesterId, recipientId);
  for (const notification of await transaction.getAll(...refs)) {
    if (notification.data()?.readAt === null)
      transaction.update(notification.ref, { readAt: getTime() });
  }
}

export function deletePendingRequest(
  database: Database,
  transaction: Transaction,
  { requesterId, recipientId }: RequestIds,
): void {
  deleteFriendship(database, transaction, getPairId(requesterId, recipientId));
  for (const ref of getRequestNotificationRefs(database, requesterId, recipientId))
    transaction.delete(ref);
}

/**
 * Reads and then writes, so the call goes between the reads and the writes of `transaction`.
 * `isImplicit` is for a request that has no document yet.
 */
export async function writeAcceptedRequest(
  context: ServiceContext,
  transaction: Transaction,
  { requester, recipient, isImplicit = false }: RequestMembers & { isImplicit?: boolean },
): Promise<void> {
  const { database } = context;
  const now = context.getTime();
  const pairId = getPairId(requester.id, recipient.id);
  const conversation = await transaction.get(database.conversations.doc(pairId));
  await markRequestAnswered(context, transaction, {
    requesterId: requester.id,
    recipientId: recipient.id,
  });

  if (isImplicit) writePendingRequest(context, transaction, { requester, recipient });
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
      hiddenMemberId: FieldValue.delete(),
    } as const),
  );
  transaction.delete(getPairHistoryRef(database, requester.id, recipient.id));
}

/**
 * Leaves a record for each member, because a query for changes cannot report a deleted document.
 */
export function deleteFriendship(database: Database, writer: AtomicWriter, pairId: string): void {
  writer.delete(database.friendships.doc(pairId));
  for (const userId of pairId.split('_')) {
    writer.set(database.getRemovedFriendships(userId).doc(pairId), withUpdateTime({}));
  }
}
