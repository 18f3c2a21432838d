import { findItem } from './catalog';
import type { CatalogItem } from './catalogItem';

/** Returns the contents of a pack, or any other `item` alone. */
export function listContainedItems(item: CatalogItem): CatalogItem[] {
  return item.kind === 'pack' ? item.packItemIds.flatMap(id => findItem(id) ?? []) : [item];
}

/** Returns what a purchase of `item` adds: every gift, and each paid item that is not owned. */
export function listGrantedItems(item: CatalogItem, ownedItemIds: ReadonlySet<string>) {
  return listContainedItems(item).filter(
    ({ id, kind, price }) => kind === 'gift' || (price > 0 && !ownedItemIds.has(id)),
  );
}

/** Returns the total price of the items that a purchase of `item` adds, if bought one by one. */
export function getSeparatePrice(item: CatalogItem, ownedItemIds: ReadonlySet<string>): number {
  return listGrantedItems(item, ownedItemIds).reduce((total, { price }) => total + price, 0);
}

/** A pack never costs more than the items that it would add. */
export function getPurchasePrice(item: CatalogItem, ownedItemIds: ReadonlySet<string>): number {
  return Math.min(item.price, getSeparatePrice(item, ownedItemIds));
}
