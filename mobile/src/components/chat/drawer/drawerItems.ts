import { ITEMS_BY_KIND, type ActionGroup, type ItemOfKind } from '@poppet/core';
import { matchesItemSearch } from '../../../text/matchesItemSearch';

export type DrawerKind = 'action' | 'gift' | 'mood' | 'place';
export type DrawerItem = ItemOfKind<DrawerKind>;

export interface DrawerFilter {
  kind: DrawerKind;
  group: ActionGroup | 'all';
  /** Null while the search field is closed. */
  searchText: string | null;
}

export function createFilter(kind: DrawerKind): DrawerFilter {
  return { kind, group: 'all', searchText: null };
}

/** Returns the items of `itemIds` that pass the filter, starting with those of `firstItemIds`. */
export function getDrawerItems(
  { kind, group, searchText }: DrawerFilter,
  itemIds: ReadonlySet<string>,
  firstItemIds: readonly string[],
): DrawerItem[] {
  const getRank = ({ id }: DrawerItem) =>
    firstItemIds.includes(id) ? firstItemIds.indexOf(id) : firstItemIds.length;
  const items: DrawerItem[] = ITEMS_BY_KIND[kind];

  return items
    .filter(item => itemIds.has(item.id))
    .filter(item => group === 'all' || (item.kind === 'action' && item.group === group))
    .filter(item => searchText === null || matchesItemSearch(item.name, searchText))
    .sort((first, second) => getRank(first) - getRank(second));
}
