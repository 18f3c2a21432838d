import {
  CATALOG_ITEMS,
  ITEMS_BY_KIND,
  type AvatarSlot,
  type CatalogItem,
  type ItemKind,
} from '@poppet/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { matchesItemSearch } from '../../text/matchesItemSearch';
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
const SLOTS_FOR_SALE: AvatarSlot[] = [
  'headwear',
  'top',
  'hair',
  'glasses',
  'bottom',
  'shoes',
  'earwear',
  'makeup',
];

const CLOSET_ITEMS = SLOTS_FOR_SALE.flatMap(slot =>
  ITEMS_BY_KIND.closet.filter(item => item.slot === slot),
);

export const listItemsForSale = weakMapMemoize((kind: ItemKind): CatalogItem[] => {
  const items: CatalogItem[] = kind === 'closet' ? CLOSET_ITEMS : ITEMS_BY_KIND[kind];
  return items.filter(({ price }) => price > 0);
});

/** What people call the items of a slot, besides its label. */
const SLOT_KEYWORDS: Partial<Record<AvatarSlot, string>> = {
  headwear: 'hat',
  hair: 'hairstyle haircut',
  facialHair: 'beard',
  top: 'shirt clothes outfit',
  bottom: 'pants trousers clothes outfit',
  shoes: 'footwear',
  earwear: 'earring',
};

function getSearchableText(item: CatalogItem): string {
  const keywords = item.kind === 'closet' ? SLOT_KEYWORDS[item.slot] : undefined;
  return [item.name, getCategoryText(item), item.kind, keywords].join(' ');
}

/** Matches names and categories. Free items follow the others, so a search shows that they exist. */
export function searchItems(searchText: string): CatalogItem[] {
  const items = CATALOG_ITEMS.filter(item =>
    matchesItemSearch(getSearchableText(item), searchText),
  );
  return [...items.filter(({ price }) => price > 0), ...items.filter(({ price }) => price === 0)];
}
