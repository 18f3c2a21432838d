import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { eventQueued } from '../outbox/outboxSlice';

const MAX_RECENT_COUNT = 40;

/** Both lists start with the most recently used value. */
const initialState: { itemIds: string[]; emojis: string[] } = { itemIds: [], emojis: [] };

function moveToFront(values: string[], value: string): string[] {
  return [...new Set([value, ...values])].slice(0, MAX_RECENT_COUNT);
}

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    emojiUsed(state, { payload: emoji }: PayloadAction<string>) {
      state.emojis = moveToFront(state.emojis, emoji);
    },
  },
  extraReducers: builder =>
    builder.addCase(eventQueued, (state, { payload: { event } }) => {
      if (event.itemId !== null) state.itemIds = moveToFront(state.itemIds, event.itemId);
    }),
  selectors: {
    selectRecentItemIds: state => state.itemIds,
    selectRecentEmojis: state => state.emojis,
  },
});

export const { emojiUsed } = recentsSlice.actions;
export const { selectRecentEmojis, selectRecentItemIds } = recentsSlice.selectors;
