import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Maps the `clientId` of each running upload to its uploaded fraction. */
const initialState: Record<string, number> = {};

export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState,
  reducers: {
    uploadProgressed(state, { payload }: PayloadAction<{ clientId: string; fraction: number }>) {
      state[payload.clientId] = payload.fraction;
    },
    uploadEnded(state, { payload: clientId }: PayloadAction<string>) {
      const { [clientId]: _fraction, ...otherUploads } = state;
      return otherUploads;
    },
  },
  selectors: {
    /** Returns a fraction from 0 to 1, or null while the photo is not uploading. */
    selectUploadProgress: (state, clientId: string) => state[clientId] ?? null,
  },
});

export const { uploadEnded, uploadProgressed } = uploadProgressSlice.actions;
export const { selectUploadProgress } = uploadProgressSlice.selectors;
