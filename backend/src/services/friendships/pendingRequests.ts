import { AppError, type EndpointRequest } from '@poppet/core';
import { withUpdateTime } from '../../database/updateTime';
import type { ServiceContext } from '../context';
import { notifyUser } from '../notifications/notifyUser';
import { updatePairHistory } from '../users/pairHistories';
import {
  getFriendshipRef,
  isPendingFrom,
  writeAcceptedRequest,
  deletePendingRequest,
  markRequestAnswered,
} from './friendshipDocuments';
import { readRelationship } from './relationship';

export async function acceptFriendRequest(
  context: ServiceContext,
  callerId: string,
  { userId: partnerId }: EndpointRequest<'acceptFriendRequest'>,
): Promise<void> {
  const { database } = context;
  const newFriends = await database.firestore.runTransaction(async transaction => {
    const { caller, partner, friendship, hasPartnerRequested } = await readRelationship(
      database,
      transaction,
      {
        callerId,
        partnerId,
      },
    );
    if (friendship?.status === 'accepted') return null;
    if (!hasPartnerRequested) {
      throw new AppError('friend_request_not_found', `no pending request from user ${partnerId}`);
    }
    await writeAcceptedRequest(context, transaction, { requester: partner, recipient: caller });
    return { recipient: partner, actor: caller };
  });
  if (newFriends) await notifyUser(context, { type: 'friend_accepted', ...newFriends });
}

export function declineFriendRequest(
  context: ServiceContext,
  callerId: string,
  { userId: partnerId }: EndpointRequest<'declineFriendRequest'>,
): Promise<void> {
  const { database, getTime } = context;
  const friendshipRef = getFriendshipRef(database, callerId, partnerId);
  return database.firestore.runTransaction(async transaction => {
    if (!isPendingFrom((await transaction.get(friendshipRef)).data(), partnerId)) return;
    await markRequestAnswered(context, transaction, {
      requesterId: partnerId,
      recipientId: callerId,
    });
    updatePairHistory(database, transaction, [callerId, partnerId], { wasRequestDeclined: true });
    transaction.update(
      friendshipRef,
      withUpdateTime({ status: 'declined', respondedAt: getTime() } as const),
    );
  });
}

export function cancelFriendRequest(
  { database }: ServiceContext,
  callerId: string,
  { userId: partnerId }: EndpointRequest<'cancelFriendRequest'>,
): Promise<void> {
  const friendshipRef = getFriendshipRef(database, callerId, partnerId);
  return database.firestore.runTransaction(async transaction => {
    if (!isPendingFrom((await transaction.get(friendshipRef)).data(), callerId)) return;
    deletePendingRequest(database, transaction, { requesterId: callerId, recipientId: partnerId });
  });
}
