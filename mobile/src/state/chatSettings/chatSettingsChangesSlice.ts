import type { ChatSettingsChange } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface QueuedChatSettingsChange {
  change: ChatSettingsChange;
  /**
   * The device time of the change. A timed mute's end is computed from it until the server replies.
   */
  queuedAt: number;
}

/** The changes that the server does not have yet, oldest first. */
const initialState: QueuedChatSettingsChange[] = [];

export const chatSettingsChangesSlice = createSlice({
  name: 'chatSettingsChanges',
  initialState,
  reducers: {
    chatSettingsChanged: {
      prepare: (change: ChatSettingsChange) => ({ payload: { change, queuedAt: Date.now() } }),
      reducer: (state, { payload }: PayloadAction<QueuedChatSettingsChange>) => [...state, payload],
    },
    /** The payload is the oldest change. */
    chatSettingsSaved: (state, _action: PayloadAction<QueuedChatSettingsChange>) => state.slice(1),
    chatSettingsRefused: state => state.slice(1),
  },
});

export const { chatSettingsChanged, chatSettingsRefused, chatSettingsSaved } =
  chatSettingsChangesSlice.actions;
