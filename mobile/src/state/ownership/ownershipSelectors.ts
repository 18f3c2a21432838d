import {
  CATALOG_ITEMS,
  findItemOfKind,
  getPurchasePrice,
  hasGift,
  ITEMS_BY_KIND,
  listGrantedItems,
  subtractGift,
  type CatalogItem,
  type GiftCount,
  type GiftItem,
} from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectPendingGiftEvents } from '../outbox/outboxSelectors';
import type { RootState } from '../store';
import { ownershipSlice } from '../sync/ownershipSlice';

export type InventoryGift = GiftItem & GiftCount;

const NO_GIFTS: GiftCount = { quantity: 0, readyQuantity: 0 };
const FREE_ITEM_IDS = CATALOG_ITEMS.filter(({ price }) => price === 0).map(({ id }) => id);

/** Free and purchased items. Gifts are counted instead: see `selectGiftCount`. */
export const selectOwnedItemIds = createSelector(
  [ownershipSlice.selectAll],
  (documents): ReadonlySet<string> => {
    const itemIds = documents.map(({ itemId }) => itemId);
    return new Set([...FREE_ITEM_IDS, ...itemIds.filter(id => !findItemOfKind('gift', id))]);
  },
);

/** Maps each gift's item id to the count that remains after the events in the outbox. */
export const selectGiftCounts = createSelector(
  [(state: RootState) => ownershipSlice.selectAll(state), selectPendingGiftEvents],
  (documents, giftEvents) => {
    const counts: Record<string, GiftCount> = {};
    for (const document of documents) {
      const { itemId, appliedClientIds, quantity, readyQuantity, receivedGiftIds, readyGiftIds } =
        document;
      const storedCount = { quantity, readyQuantity, receivedGiftIds, readyGiftIds };
      if (!findItemOfKind('gift', itemId)) continue;
      counts[itemId] = giftEvents
        .filter(event => event.itemId === itemId && !appliedClientIds.includes(event.clientId))
        .reduce<GiftCount>((count, event) => subtractGift(count, event) ?? count, storedCount);
    }
    return counts;
  },
);

export function selectGiftCount(state: RootState, itemId: string): GiftCount {
  return selectGiftCounts(state)[itemId] ?? NO_GIFTS;
}

/** Counts the gifts that can be sent together with those that are ready to use. */
export function selectUsableGiftCount(state: RootState, itemId: string): number {
  const { quantity, readyQuantity } = selectGiftCount(state, itemId);
  return quantity + readyQuantity;
}

/** True while the user has the gift of the event `giftId`. */
export function selectHasGift(state: RootState, itemId: string, giftId: string): boolean {
  return hasGift(selectGiftCount(state, itemId), giftId);
}

export function selectPurchasePrice(state: RootState, item: CatalogItem): number {
  return getPurchasePrice(item, selectOwnedItemIds(state));
}

/** True if a purchase of `item` would add nothing. That is never so for a gift. */
export function selectIsFullyOwned(state: RootState, item: CatalogItem): boolean {
  return listGrantedItems(item, selectOwnedItemIds(state)).length === 0;
}

/** True once an ownership document shows that the server charged the purchase `requestId`. */
export function selectIsPurchaseApplied(state: RootState, requestId: string): boolean {
  return ownershipSlice
    .selectAll(state)
    .some(({ appliedClientIds }) => appliedClientIds.includes(requestId));
}

/** True if the user can send or wear `item`. */
export function selectHasItem(state: RootState, { id }: CatalogItem): boolean {
  return selectOwnedItemIds(state).has(id) || selectGiftCount(state, id).quantity > 0;
}

/** The gifts that the user has, starting with those that are ready to use. */
export const selectInventory = createSelector([selectGiftCounts], (counts): InventoryGift[] => {
  const gifts = ITEMS_BY_KIND.gift.map(gift => ({ ...(counts[gift.id] ?? NO_GIFTS), ...gift }));
  return [
    ...gifts.filter(({ readyQuantity }) => readyQuantity > 0),
    ...gifts.filter(({ quantity, readyQuantity }) => readyQuantity === 0 && quantity > 0),
  ];
});
