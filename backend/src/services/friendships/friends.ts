import { AppError, getPairId, type EndpointRequest, type EndpointResponse } from '@poppet/core';
import type { ServiceContext } from '../context';
import { getClosedFields } from '../conversations/lifecycle';
import { getBlockRef } from '../users/blockStatus';
import { requireTargetUser } from '../users/users';
import { deleteFriendship, getFriendshipRef } from './friendshipDocuments';

export function removeFriend(
  { database }: ServiceContext,
  callerId: string,
  { userId: friendId }: EndpointRequest<'removeFriend'>,
): Promise<void> {
  const pairId = getPairId(callerId, friendId);
  return database.firestore.runTransaction(async transaction => {
    const friendship = await transaction.get(database.friendships.doc(pairId));
    if (friendship.data()?.status !== 'accepted') return;
    deleteFriendship(database, transaction, pairId);
    transaction.update(database.conversations.doc(pairId), getClosedFields('friend_removed'));
  });
}

export async function getFriendProfile(
  { database }: ServiceContext,
  callerId: string,
  { userId: friendId }: EndpointRequest<'getFriendProfile'>,
): Promise<EndpointResponse<'getFriendProfile'>> {
  const [friendshipSnapshot, friendSnapshot, blockSnapshot] = await Promise.all([
    getFriendshipRef(database, callerId, friendId).get(),
    database.users.doc(friendId).get(),
    getBlockRef(database, friendId, callerId).get(),
  ]);
  const friendship = friendshipSnapshot.data();
  if (friendship?.status !== 'accepted' || !friendship.respondedAt) {
    throw new AppError('not_friends', `user ${friendId} is not a friend of the caller`);
  }

  const { lastActiveAt } = requireTargetUser(friendSnapshot, callerId);
  // A blocked caller sees no activity later than the block.
  const blockedAtMs = blockSnapshot.data()?.createdAt.toMillis() ?? Infinity;
  return {
    lastActiveAt: Math.min(lastActiveAt.toMillis(), blockedAtMs),
    friendsSince: friendship.respondedAt.toMillis(),
  };
}
