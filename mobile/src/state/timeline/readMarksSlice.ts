import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The partner's newest event that the user has read on this device. */
export interface ReadMark {
  conversationId: string;
  clientId: string;
  createdAt: number;
}

const initialState: Record<string, ReadMark & { isReported: boolean }> = {};

export const readMarksSlice = createSlice({
  name: 'readMarks',
  initialState,
  reducers: {
    readMarkAdvanced(state, { payload: mark }: PayloadAction<ReadMark>) {
      state[mark.conversationId] = { ...mark, isReported: false };
    },
    readMarkReported(state, { payload: reportedMark }: PayloadAction<ReadMark>) {
      const mark = state[reportedMark.conversationId];
      if (mark?.clientId === reportedMark.clientId) mark.isReported = true;
    },
  },
});

export const { readMarkAdvanced, readMarkReported } = readMarksSlice.actions;
