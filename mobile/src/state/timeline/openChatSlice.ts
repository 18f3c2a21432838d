import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry } from '../outbox/outboxEntry';
import { eventQueued } from '../outbox/outboxSlice';
import { chatClosed, chatOpened, latestEventsReceived } from '../sync/timelineActions';
import { readMarkAdvanced } from './readMarksSlice';

export type OlderPageStatus = 'idle' | 'loading' | 'error';

interface OpenChatState {
  conversationId: string | null;
  /** True once the listener has reported the newest page. */
  isSynced: boolean;
  isPartnerTyping: boolean;
  olderPageStatus: OlderPageStatus;
  /** An event that the Inventory or the Store queued. It plays if its chat is the next to open. */
  unplayedEntry: OutboxEntry | null;
}

const initialState: OpenChatState = {
  conversationId: null,
  isSynced: false,
  isPartnerTyping: false,
  olderPageStatus: 'idle',
  unplayedEntry: null,
};

export const openChatSlice = createSlice({
  name: 'openChat',
  initialState,
  reducers: {
    partnerTyped(state) {
      state.isPartnerTyping = true;
    },
    partnerTypingExpired(state) {
      state.isPartnerTyping = false;
    },
    olderPageStatusChanged(
      state,
      { payload }: PayloadAction<{ conversationId: string; status: OlderPageStatus }>,
    ) {
      if (state.conversationId === payload.conversationId) state.olderPageStatus = payload.status;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(chatOpened, (state, { payload: conversationId }) =>
        state.conversationId === conversationId ? state : { ...initialState, conversationId },
      )
      .addCase(chatClosed, (state, { payload: conversationId }) =>
        state.conversationId === conversationId ? initialState : state,
      )
      .addCase(eventQueued, (state, { payload: entry }) => {
        if (entry.event.conversationId !== state.conversationId) state.unplayedEntry = entry;
      })
      .addCase(latestEventsReceived, state => {
        state.isSynced = true;
      })
      // The partner's event has arrived.
      .addCase(readMarkAdvanced, state => {
        state.isPartnerTyping = false;
      }),
  selectors: {
    selectOpenConversationId: state => state.conversationId,
    selectIsPartnerTyping: (state, conversationId: string) =>
      state.conversationId === conversationId && state.isPartnerTyping,
    selectIsTimelineSynced: (state, conversationId: string) =>
      state.conversationId === conversationId && state.isSynced,
  },
});

export const { olderPageStatusChanged, partnerTyped, partnerTypingExpired } = openChatSlice.actions;

export const { selectIsPartnerTyping, selectIsTimelineSynced, selectOpenConversationId } =
  openChatSlice.selectors;
