import {
  AppError,
  getPurchasePrice,
  listContainedItems,
  listGrantedItems,
  type CatalogItem,
  type EndpointRequest,
  type EndpointResponse,
} from '@poppet/core';
import type { StoredOwnership } from '../../database/documents';
import {
  addAppliedClientId,
  readOwnership,
  requireItem,
  writeOwnership,
} from '../catalog/ownership';
import type { ServiceContext } from '../context';
import { requireCaller } from '../users/users';
import { addLedgerEntry } from './ledger';

/** Returns the documents that a purchase of `item` changes, with their new quantities. */
function listGrants(
  item: CatalogItem,
  ownerships: StoredOwnership[],
  ownedIds: Set<string>,
): StoredOwnership[] {
  const grantedIds = listGrantedItems(item, ownedIds).map(({ id }) => id);
  return ownerships
    .filter(({ itemId }) => grantedIds.includes(itemId))
    .map(ownership => ({ ...ownership, quantity: ownership.quantity + 1 }));
}

export async function purchaseItem(
  context: ServiceContext,
  userId: string,
  { itemId, requestId }: EndpointRequest<'purchase'>,
): Promise<EndpointResponse<'purchase'>> {
  const { database } = context;
  const item = requireItem(itemId);
  const entryRef = database.coinLedger.doc(`${userId}_purchase_${requestId}`);

  return database.firestore.runTransaction(async transaction => {
    const [userSnapshot, entrySnapshot, ...ownerships] = await Promise.all([
      transaction.get(database.users.doc(userId)),
      transaction.get(entryRef),
      ...listContainedItems(item).map(({ id }) =>
        readOwnership(context, transaction, { userId, itemId: id }),
      ),
    ]);
    const { coins } = requireCaller(userSnapshot);
    const previousEntry = entrySnapshot.data();
    if (previousEntry?.refId === itemId) return { coins };
    if (previousEntry) {
      throw new AppError('invalid_request', `requestId ${requestId} belongs to another item`);
    }

    const ownedIds = new Set(
      ownerships.filter(({ quantity }) => quantity > 0).map(({ itemId }) => itemId),
    );
    const grants = listGrants(item, ownerships, ownedIds);
    const price = getPurchasePrice(item, ownedIds);
    if (grants.length === 0) {
      throw new AppError('item_already_owned', `user ${userId} already owns ${itemId}`);
    }
    if (price > coins) {
      throw new AppError('insufficient_coins', `price ${price} exceeds balance ${coins}`);
    }

    for (const ownership of grants) {
      writeOwnership(database, transaction, addAppliedClientId(ownership, requestId));
    }
    addLedgerEntry(
      context,
      transaction,
      { userId, delta: -price, reason: 'purchase', refId: itemId },
      entryRef,
    );
    return { coins: coins - price };
  });
}
