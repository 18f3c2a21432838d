import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Maps a conversation id to its draft, which is never empty. */
const initialState: Record<string, string> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ conversationId: string; text: string }>) {
      const { conversationId, text } = payload;
      const { [conversationId]: _previousText, ...otherDrafts } = state;
      return text === '' ? otherDrafts : { ...otherDrafts, [conversationId]: text };
    },
  },
  selectors: {
    selectDraftCount: drafts => Object.values(drafts).filter(text => text.trim() !== '').length,
    selectDraft: (drafts, conversationId: string) => drafts[conversationId] ?? '',
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft, selectDraftCount } = draftsSlice.selectors;
