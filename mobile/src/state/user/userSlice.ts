import { applyChatSettingsChange, type UserDocument } from '@poppet/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { chatSettingsSaved } from '../chatSettings/chatSettingsChangesSlice';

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
      if (user) state.document = copyWithStructuralSharing(original(state)?.document, user);
    },
  },
  // The response can precede the listener's update. Applying it here keeps the old settings from
  // showing in between.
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
