import type { Database } from '../../database/database';

export type BlockStatus = 'none' | 'blocked_by_caller' | 'blocked_by_partner';

export function getBlockRef(database: Database, blockerId: string, blockedId: string) {
  return database.userBlocks.doc(`${blockerId}_${blockedId}`);
}

export async function hasBlocked(database: Database, blockerId: string, blockedId: string) {
  return (await getBlockRef(database, blockerId, blockedId).get()).exists;
}

/** A mutual block is `blocked_by_caller`, which is all that the caller is allowed to know. */
export async function getBlockStatus(
  database: Database,
  callerId: string,
  partnerId: string,
): Promise<BlockStatus> {
  const [isBlockedByCaller, isBlockedByPartner] = await Promise.all([
    hasBlocked(database, callerId, partnerId),
    hasBlocked(database, partnerId, callerId),
  ]);
  if (isBlockedByCaller) return 'blocked_by_caller';
  return isBlockedByPartner ? 'blocked_by_partner' : 'none';
}
