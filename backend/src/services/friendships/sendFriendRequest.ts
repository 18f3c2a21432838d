import {
  AppError,
  DECLINED_REQUEST_COOLDOWN_DAYS,
  type EndpointRequest,
  type EndpointResponse,
  REQUEST_NOTIFICATION_INTERVAL_DAYS,
} from '@poppet/core';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { StoredFriendship, PairHistoryDocument } from '../../database/documents';
import { isWithinDays } from '../calendarDays';
import type { ServiceContext } from '../context';
import { notifyUser, type UserNotification } from '../notifications/notifyUser';
import { consumeQuotaInTransaction } from '../quotas';
import { updatePairHistory } from '../users/pairHistories';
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

/** Returns false for a recently repeated request, and if the partner left the pair's match chat. */
function shouldNotify(
  history: PairHistoryDocument | undefined,
  { callerId, partnerId, now }: { callerId: string; partnerId: string; now: Timestamp },
): boolean {
  if (history?.matchLeaverIds?.includes(partnerId)) return false;
  const notifiedAt = history?.requestNotifiedAt?.[callerId];
  return !notifiedAt || !isWithinDays(notifiedAt, now, REQUEST_NOTIFICATION_INTERVAL_DAYS);
}

async function writeRequest(
  context: ServiceContext,
  transaction: Transaction,
  userIds: { callerId: string; partnerId: string },
): Promise<Outcome> {
  const { callerId, partnerId } = userIds;
  const { caller, partner, friendship, partnerBlock, history, hasPartnerRequested } =
    await readRelationship(context.database, transaction, userIds);
  if (friendship?.status === 'accepted') return { status: 'accepted' };
  if (isPendingFrom(friendship, callerId)) return { status: 'pending' };

  const users = { recipient: partner, actor: caller };
  if (hasPartnerRequested) {
    await writeAcceptedRequest(context, transaction, { requester: partner, recipient: caller });
    return { status: 'accepted', notification: { type: 'friend_accepted', ...users } };
  }

  const now = context.getTime();
  if (friendship) assertCooldownElapsed(friendship, callerId, now);
  await consumeQuotaInTransaction(context, transaction, {
    userId: callerId,
    quotaName: 'friendRequests',
  });
  writePendingRequest(context, transaction, {
    requester: caller,
    recipient: partner,
    block: partnerBlock,
    history,
  });
  if (!shouldNotify(history, { ...userIds, now })) return { status: 'pending' };

  updatePairHistory(context.database, transaction, [callerId, partnerId], {
    requestNotifiedAt: { [callerId]: now },
  });
  return { status: 'pending', notification: { type: 'friend_request', ...users } };
}

/** Accepts the partner's request instead if one is pending. */
export async function sendFriendRequest(
  context: ServiceContext,
  callerId: string,
  { userId: partnerId }: EndpointRequest<'sendFriendRequest'>,
): Promise<Response> {
  const { status, notification } = await context.database.firestore.runTransaction(transaction =>
    writeRequest(context, transaction, { callerId, partnerId }),
  );
  if (notification) await notifyUser(context, notification);
  return { status };
}
