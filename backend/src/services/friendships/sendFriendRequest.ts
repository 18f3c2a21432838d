import {
  AppError,
  DECLINED_REQUEST_COOLDOWN_DAYS,
  type EndpointRequest,
  type EndpointResponse,
} from '@poppet/core';
import type { Timestamp } from 'firebase-admin/firestore';
import type { StoredFriendship } from '../../database/documents';
import { isWithinDays } from '../calendarDays';
import type { ServiceContext } from '../context';
import { notifyUser, type UserNotification } from '../notifications/notifyUser';
import { consumeQuotaInTransaction } from '../quotas';
import { isPendingFrom, writeAcceptedRequest, writePendingRequest } from './friendshipDocuments';
import { readRelationship } from './relationship';

type Response = EndpointResponse<'sendFriendRequest'>;
type Outcome = Response & { notification?: UserNotification };

function assertCooldownElapsed(declined: StoredFriendship, callerId: string, now: Timestamp): void {
  const { requestedBy, respondedAt } = declined;
  if (requestedBy !== callerId || !respondedAt) return;
  if (isWithinDays(respondedAt, now, DECLINED_REQUEST_COOLDOWN_DAYS)) {
    throw new AppError(
      'friend_request_cooldown',
      `the previous request was declined within ${DECLINED_REQUEST_COOLDOWN_DAYS} days`,
    );
  }
}

/** Accepts the partner's request instead if one is pending. */
export async function sendFriendRequest(
  context: ServiceContext,
  callerId: string,
  { userId: partnerId }: EndpointRequest<'sendFriendRequest'>,
): Promise<Response> {
  const { database } = context;
  const { status, notification } = await database.firestore.runTransaction<Outcome>(
    async transaction => {
      const { caller, partner, friendship } = await readRelationship(database, transaction, {
        callerId,
        partnerId,
      });
      if (friendship?.status === 'accepted') return { status: 'accepted' };
      if (isPendingFrom(friendship, callerId)) return { status: 'pending' };

      const users = { recipient: partner, actor: caller };
      if (isPendingFrom(friendship, partnerId)) {
        await writeAcceptedRequest(context, transaction, { requester: partner, recipient: caller });
        return { status: 'accepted', notification: { type: 'friend_accepted', ...users } };
      }

      if (friendship) assertCooldownElapsed(friendship, callerId, context.getTime());
      await consumeQuotaInTransaction(context, transaction, {
        userId: callerId,
        quotaName: 'friendRequests',
      });
      writePendingRequest(context, transaction, { requester: caller, recipient: partner });
      return { status: 'pending', notification: { type: 'friend_request', ...users } };
    },
  );

  if (notification) await notifyUser(context, notification);
  return { status };
}
