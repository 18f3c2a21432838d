import { AppError } from '@poppet/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import { getBlockRef } from '../users/blockStatus';
import { getPairHistoryRef } from '../users/pairHistories';
import { requireCaller, requireTargetUser } from '../users/users';
import { getFriendshipRef, isPendingFrom } from './friendshipDocuments';

interface PairIds {
  callerId: string;
  partnerId: string;
}

export async function readPairDocuments(
  database: Database,
  transaction: Transaction,
  { callerId, partnerId }: PairIds,
) {
  const [caller, partner, friendship, callerBlock, partnerBlock, history] = await Promise.all([
    transaction.get(database.users.doc(callerId)),
    transaction.get(database.users.doc(partnerId)),
    transaction.get(getFriendshipRef(database, callerId, partnerId)),
    transaction.get(getBlockRef(database, callerId, partnerId)),
    transaction.get(getBlockRef(database, partnerId, callerId)),
    transaction.get(getPairHistoryRef(database, callerId, partnerId)),
  ]);
  return { caller, partner, friendship, callerBlock, partnerBlock, history };
}

/**
 * Throws if either user is inactive or the caller blocked the partner, but not for the reverse
 * block.
 */
export async function readRelationship(
  database: Database,
  transaction: Transaction,
  userIds: PairIds,
) {
  const { callerId, partnerId } = userIds;
  const { caller, partner, friendship, callerBlock, partnerBlock, history } =
    await readPairDocuments(database, transaction, userIds);
  if (callerBlock.exists)
    throw new AppError('user_blocked', `the caller blocked user ${partnerId}`);
  return {
    caller: requireCaller(caller),
    partner: requireTargetUser(partner, callerId),
    friendship: friendship.data(),
    partnerBlock: partnerBlock.data(),
    history: history.data(),
    hasPartnerRequested: isPendingFrom(friendship.data(), partnerId) && !partnerBlock.exists,
  };
}
