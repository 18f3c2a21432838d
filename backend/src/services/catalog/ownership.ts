import {
  AppError,
  findItem,
  findItemOfKind,
  type CatalogItem,
  type ItemKind,
  type ItemOfKind,
} from '@poppet/core';
import type { DocumentSnapshot, Transaction, WriteBatch } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { StoredOwnership } from '../../database/documents';
import { withUpdateTime } from '../../database/updateTime';
import { upsertIfUnchanged } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';

type OwnershipKey = Pick<StoredOwnership, 'userId' | 'itemId'>;

const MAX_APPLIED_CLIENT_ID_COUNT = 50;

function getOwnershipRef(database: Database, { userId, itemId }: OwnershipKey) {
  return database.ownership.doc(`${userId}_${itemId}`);
}

export function requireItem(itemId: string): CatalogItem {
  const item = findItem(itemId);
  if (!item) throw new AppError('item_not_found', `the catalog has no item ${itemId}`);
  return item;
}

export function requireItemOfKind<Kind extends ItemKind>(
  kind: Kind,
  itemId: string,
): ItemOfKind<Kind> {
  const item = findItemOfKind(kind, itemId);
  if (!item) throw new AppError('item_not_found', `the catalog has no ${kind} ${itemId}`);
  return item;
}

export async function assertItemsOwned(
  database: Database,
  userId: string,
  items: CatalogItem[],
): Promise<void> {
  const paidItems = items.filter(item => item.price > 0);
  await Promise.all(
    paidItems.map(async ({ id: itemId }) => {
      const { exists } = await getOwnershipRef(database, { userId, itemId }).get();
      if (!exists) throw new AppError('item_not_owned', `user ${userId} does not own ${itemId}`);
    }),
  );
}

/** The record has zero quantities if the user has never owned the item. */
export async function readOwnership(
  { database, getTime }: ServiceContext,
  reader: Transaction,
  key: OwnershipKey,
): Promise<{ snapshot: DocumentSnapshot; ownership: StoredOwnership }> {
  const snapshot = await reader.get(getOwnershipRef(database, key));
  const emptyOwnership = { ...key, quantity: 0, readyQuantity: 0, appliedClientIds: [] };
  return { snapshot, ownership: snapshot.data() ?? { ...emptyOwnership, acquiredAt: getTime() } };
}

/** The commit of `batch` fails if the document has changed since `snapshot`. */
export function writeOwnership(
  batch: WriteBatch,
  snapshot: DocumentSnapshot,
  ownership: StoredOwnership,
): void {
  upsertIfUnchanged(batch, snapshot, withUpdateTime(ownership));
}

export function addAppliedClientId(ownership: StoredOwnership, clientId: string): StoredOwnership {
  const appliedClientIds = [...ownership.appliedClientIds, clientId];
  return { ...ownership, appliedClientIds: appliedClientIds.slice(-MAX_APPLIED_CLIENT_ID_COUNT) };
}
