import type { MatchQueueDocument } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const matchQueueSlice = createSlice({
  name: 'matchQueue',
  initialState: null as MatchQueueDocument | null,
  reducers: {
    matchQueueEntryReceived: (_state, { payload }: PayloadAction<MatchQueueDocument | null>) =>
      payload,
  },
  selectors: {
    /** The entry of an earlier search stays in Firestore, so the caller names its `requestId`. */
    selectMatchedConversationId: (entry, requestId: string) =>
      entry?.status === 'matched' && entry.requestId === requestId ? entry.conversationId : null,
  },
});

export const { matchQueueEntryReceived } = matchQueueSlice.actions;
export const { selectMatchedConversationId } = matchQueueSlice.selectors;
