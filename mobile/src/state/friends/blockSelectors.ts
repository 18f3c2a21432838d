import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { blocksSlice } from './friendSlices';

/** Newest first. */
export const selectBlocks = createSelector(
  [(state: RootState) => blocksSlice.selectAll(state)],
  blocks => [...blocks].sort((first, second) => second.createdAt - first.createdAt),
);

export const selectBlockedUserIds = createSelector(
  [selectBlocks],
  (blocks): ReadonlySet<string> => new Set(blocks.map(({ blockedId }) => blockedId)),
);
