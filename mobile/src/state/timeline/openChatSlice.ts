import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { chatClosed, chatOpened, latestEventsReceived } from '../sync/timelineActions';
import { eventsArrived } from './arrivalsSlice';

export type OlderPageStatus = 'idle' | 'loading' | 'error';

interface OpenChatState {
  conversationId: string | null;
  /** True once the listener has reported the newest page. */
  isSynced: boolean;
  isPartnerTyping: boolean;
  olderPageStatus: OlderPageStatus;
}

const initialState: OpenChatState = {
  conversationId: null,
  isSynced: false,
  isPartnerTyping: false,
  olderPageStatus: 'idle',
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
      .addCase(latestEventsReceived, state => {
        state.isSynced = true;
      })
      .addCase(eventsArrived, (state, { payload: { events } }) => {
        if (events.some(({ delivery }) => delivery.status === 'sent'))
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
