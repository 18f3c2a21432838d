import {
  AppError,
  getPairId,
  type EndpointRequest,
  type EndpointResponse,
  type GiftHistory,
} from '@poppet/core';
import type { Database } from '../../database/database';
import type { ServiceContext } from '../context';
import { getBlockRef } from '../users/blockStatus';
import { requireTargetUser } from '../users/users';
import { getFriendshipRef } from './friendshipDocuments';

const MAX_LATEST_GIFT_COUNT = 20;

async function getGiftHistory(
  database: Database,
  senderId: string,
  recipientId: string,
): Promise<GiftHistory> {
  const gifts = database
    .getEvents(getPairId(senderId, recipientId))
    .where('senderId', '==', senderId)
    .where('giftTo', '==', recipientId)
    .orderBy('createdAt', 'desc');
  const { docs } = await gifts.limit(MAX_LATEST_GIFT_COUNT).get();
  const isComplete = docs.length < MAX_LATEST_GIFT_COUNT;
  return {
    totalCount: isComplete ? docs.length : (await gifts.count().get()).data().count,
    latestItemIds: docs.flatMap(snapshot => snapshot.data().itemId ?? []),
  };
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

  const { lastActiveAt, privacySettings } = requireTargetUser(friendSnapshot, callerId);
  // A blocked caller sees no activity later than the block.
  const visibleActiveAt = blockSnapshot.data()?.blockerLastActiveAt ?? lastActiveAt;
  const [sentGifts, receivedGifts] = await Promise.all([
    getGiftHistory(database, callerId, friendId),
    getGiftHistory(database, friendId, callerId),
  ]);
  return {
    lastActiveAt: privacySettings?.sharesLastActive === false ? null : visibleActiveAt.toMillis(),
    friendsSince: friendship.respondedAt.toMillis(),
    sentGifts,
    receivedGifts,
  };
}
