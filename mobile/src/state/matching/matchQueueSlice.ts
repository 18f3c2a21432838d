import type { MatchQueueDocument } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface MatchQueueState {
  /** The queue entry has a listener only during a search. */
  isSearching: boolean;
  isEntryLoaded: boolean;
  entry: MatchQueueDocument | null;
}

const initialState: MatchQueueState = { isSearching: false, isEntryLoaded: false, entry: null };

export const matchQueueSlice = createSlice({
  name: 'matchQueue',
  initialState,
  reducers: {
    matchSearchStarted(state) {
      state.isSearching = true;
    },
    matchSearchEnded: () => initialState,
    matchQueueEntryReceived(state, { payload }: PayloadAction<MatchQueueDocument | null>) {
      state.isEntryLoaded = true;
      state.entry = payload;
    },
  },
  selectors: {
    selectIsQueueEntryLoaded: ({ isEntryLoaded }) => isEntryLoaded,
    /** The entry of an earlier search stays in Firestore, so the caller names its `requestId`. */
    selectMatchedConversationId: ({ entry }, requestId: string) =>
      entry?.status === 'matched' && entry.requestId === requestId ? entry.conversationId : null,
  },
});

export const { matchSearchStarted, matchSearchEnded, matchQueueEntryReceived } =
  matchQueueSlice.actions;
export const { selectIsQueueEntryLoaded, selectMatchedConversationId } = matchQueueSlice.selectors;
