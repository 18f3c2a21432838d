import { getPairId, type EndpointRequest } from '@poppet/core';
import type { ServiceContext } from '../context';
import { getClosedFields } from '../conversations/lifecycle';
import { updatePairHistory } from '../users/pairHistories';
import { deleteFriendship } from './friendshipDocuments';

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
    updatePairHistory(database, transaction, [callerId, friendId], { friendRemoverId: callerId });
    transaction.update(database.conversations.doc(pairId), getClosedFields('friend_removed'));
  });
}
