import {
  CATALOG_ITEMS,
  findItemOfKind,
  ITEMS_BY_KIND,
  listGrantedItems,
  type CatalogItem,
  type GiftItem,
  type OwnershipDocument,
} from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import type { NewEvent } from '../../api/firebaseClient';
import { selectUnsettledGifts } from '../outbox/outboxSelectors';
import type { RootState } from '../store';
import { ownershipSlice } from './ownershipSlice';

export type GiftCount = Pick<OwnershipDocument, 'quantity' | 'readyQuantity'>;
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

function applyGiftEvent({ quantity, readyQuantity }: GiftCount, event: NewEvent): GiftCount {
  if (event.type === 'gift_use' && readyQuantity > 0) {
    return { quantity, readyQuantity: readyQuantity - 1 };
  }
  if (quantity === 0) return { quantity, readyQuantity };

  const isGiftToSelf = event.type === 'gift' && event.giftTo === event.senderId;
  return { quantity: quantity - 1, readyQuantity: readyQuantity + (isGiftToSelf ? 1 : 0) };
}

/** Maps each gift's item id to the count that remains after the events in the outbox. */
export const selectGiftCounts = createSelector(
  [(state: RootState) => ownershipSlice.selectAll(state), selectUnsettledGifts],
  (documents, giftEvents) => {
    const counts: Record<string, GiftCount> = {};
    for (const { itemId, quantity, readyQuantity, appliedClientIds } of documents) {
      if (!findItemOfKind('gift', itemId)) continue;
      counts[itemId] = giftEvents
        .filter(event => event.itemId === itemId && !appliedClientIds.includes(event.clientId))
        .reduce(applyGiftEvent, { quantity, readyQuantity });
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

/** True if a purchase of `item` would add nothing. That is never so for a gift. */
export function selectIsFullyOwned(state: RootState, item: CatalogItem): boolean {
  return listGrantedItems(item, selectOwnedItemIds(state)).length === 0;
}

/** True if the user can send or wear `item`. */
export function selectHasItem(state: RootState, { id }: CatalogItem): boolean {
  return selectOwnedItemIds(state).has(id) || selectGiftCount(state, id).quantity > 0;
}

/** The gifts that the user has, starting with those that are ready to use. */
export const selectInventory = createSelector([selectGiftCounts], (counts): InventoryGift[] => {
  const gifts = ITEMS_BY_KIND.gift.map(gift => ({ ...gift, ...(counts[gift.id] ?? NO_GIFTS) }));
  return [
    ...gifts.filter(({ readyQuantity }) => readyQuantity > 0),
    ...gifts.filter(({ quantity, readyQuantity }) => readyQuantity === 0 && quantity > 0),
  ];
});
