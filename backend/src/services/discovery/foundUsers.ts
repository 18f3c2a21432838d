import type { FoundUser } from '@poppet/core';
import type { Database } from '../../database/database';
import { hasBlocked } from '../users/blockStatus';
import { findActiveUser, getLimitedProfile } from '../users/users';

/** Returns null for the caller, for a user whom the caller blocked, and for a missing profile. */
export async function findVisibleUser(
  database: Database,
  callerId: string,
  userId: string,
): Promise<FoundUser | null> {
  if (userId === callerId) return null;
  const [snapshot, isBlocked] = await Promise.all([
    database.users.doc(userId).get(),
    hasBlocked(database, callerId, userId),
  ]);
  const user = findActiveUser(snapshot);
  return user && !isBlocked ? { userId, ...getLimitedProfile(user) } : null;
}
