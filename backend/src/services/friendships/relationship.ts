import { AppError } from '@poppet/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import { getBlockRef } from '../users/blockStatus';
import { requireCaller, requireTargetUser } from '../users/users';
import { getFriendshipRef } from './friendshipDocuments';

/** Reads both users and their friendship. A block by the partner has no effect on the result. */
export async function readRelationship(
  database: Database,
  transaction: Transaction,
  { callerId, partnerId }: { callerId: string; partnerId: string },
) {
  const [caller, partner, friendship, block] = await Promise.all([
    transaction.get(database.users.doc(callerId)),
    transaction.get(database.users.doc(partnerId)),
    transaction.get(getFriendshipRef(database, callerId, partnerId)),
    transaction.get(getBlockRef(database, callerId, partnerId)),
  ]);
  if (block.exists) throw new AppError('user_blocked', `the caller blocked user ${partnerId}`);
  return {
    caller: requireCaller(caller),
    partner: requireTargetUser(partner, callerId),
    friendship: friendship.data(),
  };
}
