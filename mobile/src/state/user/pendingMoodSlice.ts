import type { ErrorCode } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { eventQueued } from '../outbox/outboxSlice';
import { isTransientError } from '../sync/failures';
import { userReceived } from './userSlice';

/** A mood that was chosen outside a chat, until the user document has it. */
type PendingMood = { itemId: string | null; isSent: boolean } | null;

interface MoodOutcome {
  itemId: string | null;
  errorCode: ErrorCode | null;
  isInUserDocument: boolean;
}

export const pendingMoodSlice = createSlice({
  name: 'pendingMood',
  initialState: null as PendingMood,
  reducers: {
    moodRequested: (_state, { payload: itemId }: PayloadAction<string | null>) => ({
      itemId,
      isSent: false,
    }),
    moodAttemptEnded(state, { payload }: PayloadAction<MoodOutcome>) {
      const { itemId, errorCode, isInUserDocument } = payload;
      if (state?.itemId !== itemId || (errorCode && isTransientError(errorCode))) return state;
      return errorCode || isInUserDocument ? null : { itemId, isSent: true };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(userReceived, state => (state?.isSent ? null : state))
      .addCase(eventQueued, (state, { payload }) => (payload.event.type === 'mood' ? null : state)),
});

export const { moodAttemptEnded, moodRequested } = pendingMoodSlice.actions;
