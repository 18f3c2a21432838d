import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { StoredBlock, StoredUser } from '../../database/documents';
import type { User } from './users';

export type BlockStatus = 'none' | 'blocked_by_caller' | 'blocked_by_partner';

export function getBlockRef(database: Database, blockerId: string, blockedId: string) {
  return database.userBlocks.doc(`${blockerId}_${blockedId}`);
}

export async function hasBlocked(database: Database, blockerId: string, blockedId: string) {
  return (await getBlockRef(database, blockerId, blockedId).get()).exists;
}

export async function listBlockedUserIds(database: Database, user: User): Promise<string[]> {
  if (user.blockedUserIds) return user.blockedUserIds;
  const { docs } = await database.userBlocks.where('blockerId', '==', user.id).get();
  return docs.map(block => block.data().blockedId);
}

function updateBlockedUserIds(
  transaction: Transaction,
  blocker: DocumentSnapshot<StoredUser>,
  update: (userIds: string[]) => string[],
): void {
  const userIds = blocker.data()?.blockedUserIds;
  if (userIds) transaction.update(blocker.ref, { blockedUserIds: update(userIds) });
}

/** `transaction` must have read `blocker`. */
export function createBlock(
  database: Database,
  transaction: Transaction,
  blocker: DocumentSnapshot<StoredUser>,
  block: StoredBlock,
): void {
  transaction.create(getBlockRef(database, block.blockerId, block.blockedId), block);
  updateBlockedUserIds(transaction, blocker, userIds => [...userIds, block.blockedId]);
}

export function deleteBlock(database: Database, blockerId: string, blockedId: string) {
  return database.firestore.runTransaction(async transaction => {
    const blocker = await transaction.get(database.users.doc(blockerId));
    transaction.delete(getBlockRef(database, blockerId, blockedId));
    updateBlockedUserIds(transaction, blocker, userIds => userIds.filter(id => id !== blockedId));
  });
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
