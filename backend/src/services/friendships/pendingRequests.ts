import { AppError, type EndpointRequest } from '@poppet/core';
import { withUpdateTime } from '../../database/updateTime';
import type { ServiceContext } from '../context';
import { getNotificationRef } from '../notifications/notificationDocuments';
import { notifyUser } from '../notifications/notifyUser';
import {
  deleteFriendship,
  getFriendshipRef,
  isPendingFrom,
  writeAcceptedRequest,
} from './friendshipDocuments';
import { readRelationship } from './relationship';

export async function acceptFriendRequest(
  context: ServiceContext,
  callerId: string,
  { userId: partnerId }: EndpointRequest<'acceptFriendRequest'>,
): Promise<void> {
  const { database } = context;
  const newFriends = await database.firestore.runTransaction(async transaction => {
    const { caller, partner, friendship } = await readRelationship(database, transaction, {
      callerId,
      partnerId,
    });
    if (friendship?.status === 'accepted') return null;
    if (!isPendingFrom(friendship, partnerId)) {
      throw new AppError('friend_request_not_found', `no pending request from user ${partnerId}`);
    }
    await writeAcceptedRequest(context, transaction, { requester: partner, recipient: caller });
    return { recipient: partner, actor: caller };
  });
  if (newFriends) await notifyUser(context, { type: 'friend_accepted', ...newFriends });
}

export function declineFriendRequest(
  { database, getTime }: ServiceContext,
  callerId: string,
  { userId: partnerId }: EndpointRequest<'declineFriendRequest'>,
): Promise<void> {
  const friendshipRef = getFriendshipRef(database, callerId, partnerId);
  return database.firestore.runTransaction(async transaction => {
    if (!isPendingFrom((await transaction.get(friendshipRef)).data(), partnerId)) return;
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
    deleteFriendship(database, transaction, friendshipRef.id);
    transaction.delete(
      getNotificationRef(database, {
        type: 'friend_request',
        recipientId: partnerId,
        actorId: callerId,
      }),
    );
  });
}
