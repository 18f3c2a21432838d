import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { eventQueued } from '../outbox/outboxSlice';
import { userReceived } from './userSlice';

/** The mood of a `setMood` request, until the user document has it. */
type PendingMood = { itemId: string | null } | null;

export const pendingMoodSlice = createSlice({
  name: 'pendingMood',
  initialState: null as PendingMood,
  reducers: {
    moodRequested: (_state, { payload: itemId }: PayloadAction<string | null>) => ({ itemId }),
    moodRequestEnded: (state, { payload: itemId }: PayloadAction<string | null>) =>
      state?.itemId === itemId ? null : state,
  },
  extraReducers: builder =>
    builder
      .addCase(userReceived, (state, { payload }) =>
        payload?.mood === state?.itemId ? null : state,
      )
      .addCase(eventQueued, (state, { payload }) => (payload.event.type === 'mood' ? null : state)),
});

export const { moodRequested, moodRequestEnded } = pendingMoodSlice.actions;
