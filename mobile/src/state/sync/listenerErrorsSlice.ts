import type { ErrorCode } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { chatOpened } from './timelineActions';

/** The sources that have a slice of the same name with an `isLoaded` field. */
export type LoadableSource =
  'user' | 'ownership' | 'friendships' | 'blocks' | 'conversations' | 'notifications';

export type ListenerName =
  | LoadableSource
  | 'removedFriendships'
  | 'matchQueue'
  | 'dailyActivity'
  | 'latestEvents'
  | 'changedEvents'
  | 'typing';

const initialState: Partial<Record<ListenerName, ErrorCode>> = {};

export const listenerErrorsSlice = createSlice({
  name: 'listenerErrors',
  initialState,
  reducers: {
    listenerFailed(state, action: PayloadAction<{ name: ListenerName; errorCode: ErrorCode }>) {
      state[action.payload.name] = action.payload.errorCode;
    },
    /** Restarts every listener that failed. */
    loadingRetried: () => initialState,
  },
  extraReducers: builder => builder.addCase(chatOpened, () => initialState),
});

export const { listenerFailed, loadingRetried } = listenerErrorsSlice.actions;
