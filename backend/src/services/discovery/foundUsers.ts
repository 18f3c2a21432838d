import type { FoundUser } from '@poppet/core';
import type { Database } from '../../database/database';
import { getBlockRef, hasBlocked } from '../users/blockStatus';
import { getVisibleProfile } from '../users/pairHistories';
import { findUnsuspendedUser } from '../users/users';

/** Returns null for the caller, a user whom the caller blocked, and a missing or suspended one. */
export async function findVisibleUser(
  database: Database,
  callerId: string,
  userId: string,
): Promise<FoundUser | null> {
  if (userId === callerId) return null;
  const [snapshot, isBlockedByCaller, block] = await Promise.all([
    database.users.doc(userId).get(),
    hasBlocked(database, callerId, userId),
    getBlockRef(database, userId, callerId).get(),
  ]);
  const user = findUnsuspendedUser(snapshot);
  if (!user || isBlockedByCaller) return null;
  return { userId, ...getVisibleProfile(user, { block: block.data() }) };
}
