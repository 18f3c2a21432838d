import { getUtcDay, listDailyFreeItems } from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { getServerTime } from '../timeline/serverClock';
import { selectOwnedItemIds } from './ownershipSelectors';

export function selectFreeItemDay(state: RootState): number {
  return getUtcDay(getServerTime(state));
}

/** The items that are free today, without those that the user owns. */
export const selectFreeTodayItemIds = createSelector(
  [selectFreeItemDay, selectOwnedItemIds],
  (utcDay, ownedItemIds): readonly string[] =>
    listDailyFreeItems(utcDay)
      .map(({ id }) => id)
      .filter(id => !ownedItemIds.has(id)),
);

/** The owned items, and those that are free today. */
export const selectSendableItemIds = createSelector(
  [selectFreeTodayItemIds, selectOwnedItemIds],
  (freeItemIds, ownedItemIds): ReadonlySet<string> => new Set([...freeItemIds, ...ownedItemIds]),
);
