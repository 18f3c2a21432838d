import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A recording that has been stopped but not sent. */
interface VoiceDraft {
  /** Its name in the `FileStore`. */
  fileName: string;
  durationMs: number;
  loudness: string;
}

/** By conversation id. */
const initialState: Record<string, VoiceDraft> = {};

export const voiceDraftsSlice = createSlice({
  name: 'voiceDrafts',
  initialState,
  reducers: {
    voiceDraftSaved(drafts, action: PayloadAction<{ conversationId: string; draft: VoiceDraft }>) {
      drafts[action.payload.conversationId] = action.payload.draft;
    },
    voiceDraftRemoved(drafts, { payload: conversationId }: PayloadAction<string>) {
      const { [conversationId]: _removedDraft, ...otherDrafts } = drafts;
      return otherDrafts;
    },
  },
  selectors: {
    selectVoiceDraftCount: drafts => Object.keys(drafts).length,
    selectVoiceDraft: (drafts, conversationId: string) => drafts[conversationId],
  },
});

export const { voiceDraftRemoved, voiceDraftSaved } = voiceDraftsSlice.actions;
export const { selectVoiceDraft, selectVoiceDraftCount } = voiceDraftsSlice.selectors;
