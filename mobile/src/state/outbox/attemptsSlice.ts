import type { NewEvent } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Attempt {
  conversationId: string;
  clientId: string;
  uploadedFraction: number | null;
}

/** The running delivery attempts: at most one for each conversation. */
const initialState: Attempt[] = [];

export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState,
  reducers: {
    attemptStarted(attempts, { payload: { conversationId, clientId } }: PayloadAction<NewEvent>) {
      attempts.push({ conversationId, clientId, uploadedFraction: null });
    },
    uploadProgressed(attempts, { payload }: PayloadAction<{ clientId: string; fraction: number }>) {
      const attempt = attempts.find(({ clientId }) => clientId === payload.clientId);
      if (attempt) attempt.uploadedFraction = payload.fraction;
    },
    attemptEnded: (attempts, { payload: event }: PayloadAction<NewEvent>) =>
      attempts.filter(({ clientId }) => clientId !== event.clientId),
  },
  selectors: {
    /** Returns a fraction from 0 to 1, or null while the photo is not uploading. */
    selectUploadProgress: (attempts, clientId: string) =>
      attempts.find(attempt => attempt.clientId === clientId)?.uploadedFraction ?? null,
  },
});

export const { attemptEnded, attemptStarted, uploadProgressed } = attemptsSlice.actions;
export const { selectUploadProgress } = attemptsSlice.selectors;
