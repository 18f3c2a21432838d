import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isDeletion } from '../outbox/eventChange';
import { changeQueued } from '../outbox/eventChangesSlice';
import { eventQueued } from '../outbox/outboxSlice';

export type ComposerMode =
  | { type: 'reply'; clientId: string }
  /** `text` is separate from the draft, so that the draft is restored when the edit ends. */
  | { type: 'edit'; clientId: string; text: string };

/** By conversation id. */
const initialState: Record<string, ComposerMode | null> = {};

export const composerModesSlice = createSlice({
  name: 'composerModes',
  initialState,
  reducers: {
    composerModeChanged(
      state,
      { payload }: PayloadAction<{ conversationId: string; mode: ComposerMode | null }>,
    ) {
      state[payload.conversationId] = payload.mode;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(eventQueued, (state, { payload: { event } }) => {
        if (event.replyToId) state[event.conversationId] = null;
      })
      .addCase(changeQueued, (state, { payload: change }) => {
        const { conversationId, clientId } = change;
        if (isDeletion(change) && state[conversationId]?.clientId === clientId)
          state[conversationId] = null;
      }),
  selectors: {
    selectComposerMode: (state, conversationId: string) => state[conversationId] ?? null,
  },
});

export const { composerModeChanged } = composerModesSlice.actions;
export const { selectComposerMode } = composerModesSlice.selectors;
