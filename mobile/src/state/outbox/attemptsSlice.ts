import type { NewEvent } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Attempt {
  conversationId: string;
  clientId: string;
  /** Whether the server has asked this attempt to wait for the send rate. */
  isThrottled?: true;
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
    attemptThrottled(attempts, { payload: clientId }: PayloadAction<string>) {
      const attempt = attempts.find(candidate => candidate.clientId === clientId);
      if (attempt) attempt.isThrottled = true;
    },
    attemptEnded: (attempts, { payload: event }: PayloadAction<NewEvent>) =>
      attempts.filter(({ clientId }) => clientId !== event.clientId),
  },
  selectors: {
    selectIsThrottled: (attempts, conversationId: string) =>
      attempts.some(attempt => attempt.conversationId === conversationId && attempt.isThrottled),
    /** Returns a fraction from 0 to 1, or null while the event's files are not uploading. */
    selectUploadProgress: (attempts, clientId: string) =>
      attempts.find(attempt => attempt.clientId === clientId)?.uploadedFraction ?? null,
  },
});

export const { attemptEnded, attemptStarted, attemptThrottled, uploadProgressed } =
  attemptsSlice.actions;
export const { selectIsThrottled, selectUploadProgress } = attemptsSlice.selectors;
