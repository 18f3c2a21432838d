import {
  CATALOG_ITEMS,
  ITEMS_BY_KIND,
  matchesSearchText,
  type AvatarSlot,
  type CatalogItem,
  type ItemKind,
} from '@poppet/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { getCategoryText } from './itemText';

export const CATEGORY_TABS: { id: ItemKind; label: string }[] = [
  { id: 'action', label: 'Actions' },
  { id: 'gift', label: 'Gifts' },
  { id: 'mood', label: 'Moods' },
  { id: 'place', label: 'Places' },
  { id: 'closet', label: 'Closet' },
  { id: 'pack', label: 'Packs' },
];

/** The slots whose items differ most at the size of a tile come first. */
const SLOT_RANKS: Record<AvatarSlot, number> = {
  headwear: 0,
  top: 1,
  hair: 2,
  glasses: 3,
  bottom: 4,
  facialHair: 5,
  eyes: 6,
  mouth: 7,
  nose: 8,
  skin: 9,
};

const CLOSET_ITEMS = [...ITEMS_BY_KIND.closet].sort(
  (first, second) => SLOT_RANKS[first.slot] - SLOT_RANKS[second.slot],
);

export const listItemsForSale = weakMapMemoize((kind: ItemKind): CatalogItem[] => {
  const items: CatalogItem[] = kind === 'closet' ? CLOSET_ITEMS : ITEMS_BY_KIND[kind];
  return items.filter(({ price }) => price > 0);
});

/** Matches names and categories. Free items follow the others, so a search shows that they exist. */
export function searchItems(searchText: string): CatalogItem[] {
  const items = CATALOG_ITEMS.filter(item =>
    matchesSearchText(`${item.name} ${getCategoryText(item)}`, searchText),
  );
  return [...items.filter(({ price }) => price > 0), ...items.filter(({ price }) => price === 0)];
}
