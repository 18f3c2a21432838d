import { listGrantedItems, type PackItem } from '@poppet/core';

/** Compares `pack` with the prices of the items that it would add. The result can be negative. */
export function getPackSaving(pack: PackItem, ownedItemIds: ReadonlySet<string>): number {
  const items = listGrantedItems(pack, ownedItemIds);
  return items.reduce((total, { price }) => total + price, 0) - pack.price;
}
