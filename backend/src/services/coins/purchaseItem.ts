import {
  AppError,
  getPurchasePrice,
  listContainedItems,
  listGrantedItems,
  type EndpointRequest,
  type EndpointResponse,
} from '@poppet/core';
import { runOptimisticTransaction } from '../../database/writeConflicts';
import {
  addAppliedClientId,
  readOwnership,
  requireItem,
  writeOwnership,
} from '../catalog/ownership';
import type { ServiceContext } from '../context';
import { addUserPrecondition, requireCaller } from '../users/users';
import { addLedgerEntry } from './ledger';

export async function purchaseItem(
  context: ServiceContext,
  userId: string,
  { itemId, requestId }: EndpointRequest<'purchase'>,
): Promise<EndpointResponse<'purchase'>> {
  const { database } = context;
  const item = requireItem(itemId);
  const entryRef = database.coinLedger.doc(`${userId}_purchase_${requestId}`);

  return runOptimisticTransaction(database.firestore, async (reader, batch) => {
    const [userSnapshot, entrySnapshot, ...ownershipReads] = await Promise.all([
      reader.get(database.users.doc(userId)),
      reader.get(entryRef),
      ...listContainedItems(item).map(({ id }) =>
        readOwnership(context, reader, { userId, itemId: id }),
      ),
    ]);
    const { coins } = requireCaller(userSnapshot);
    const previousEntry = entrySnapshot.data();
    if (previousEntry?.refId === itemId) return { coins };
    if (previousEntry) {
      throw new AppError('invalid_request', `requestId ${requestId} belongs to another item`);
    }

    const ownerships = ownershipReads.map(({ ownership }) => ownership);
    const ownedIds = new Set(
      ownerships.filter(({ quantity }) => quantity > 0).map(({ itemId }) => itemId),
    );
    const grantedIds = listGrantedItems(item, ownedIds).map(({ id }) => id);
    const price = getPurchasePrice(item, ownedIds);
    if (grantedIds.length === 0) {
      throw new AppError('item_already_owned', `user ${userId} already owns ${itemId}`);
    }
    if (price > coins) {
      throw new AppError('insufficient_coins', `price ${price} exceeds balance ${coins}`);
    }

    addUserPrecondition(batch, userSnapshot);
    for (const { snapshot, ownership } of ownershipReads) {
      if (!grantedIds.includes(ownership.itemId)) continue;
      const grant = { ...ownership, quantity: ownership.quantity + 1 };
      writeOwnership(batch, snapshot, addAppliedClientId(grant, requestId));
    }
    addLedgerEntry(
      context,
      batch,
      { userId, delta: -price, reason: 'purchase', refId: itemId },
      entryRef,
    );
    return { coins: coins - price };
  });
}
