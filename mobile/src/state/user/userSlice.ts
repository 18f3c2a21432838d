import { applyChatSettingsChange, type UserDocument } from '@poppet/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { chatSettingsSaved } from '../chatSettings/chatSettingsChangesSlice';
import { shareStructure } from '../sync/shareStructure';

interface UserState {
  isLoaded: boolean;
  /** Null until the user has chosen a display name. */
  document: UserDocument | null;
}

const initialState: UserState = { isLoaded: false, document: null };

export const userSlice = createSlice({
  name: 'user',
  initialState,
  reducers: {
    userReceived(state, { payload: user }: PayloadAction<UserDocument | null>) {
      state.isLoaded = true;
      // A deleted document stays, because mounted screens read it until the session has ended.
      if (user) state.document = shareStructure(original(state)?.document, user);
    },
  },
  // The reply can precede the listener's update, and the row must not jump back in between.
  extraReducers: builder =>
    builder.addCase(chatSettingsSaved, (state, { payload: { change, queuedAt } }) => {
      const user = original(state)?.document;
      if (user) state.document = { ...user, ...applyChatSettingsChange(user, change, queuedAt) };
    }),
  selectors: {
    selectHasProfile: state => state.document !== null,
    /** For screens that are mounted only while `selectUserStatus` returns `ready`. */
    selectUser(state): UserDocument {
      if (!state.document) throw new Error('selectUser needs a loaded user document');
      return state.document;
    },
  },
});

export const { userReceived } = userSlice.actions;
export const { selectHasProfile, selectUser } = userSlice.selectors;
