import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { chatClosed, chatOpened, latestEventsReceived } from '../sync/timelineActions';
import { eventsArrived } from './arrivalsSlice';

export type PageStatus = 'idle' | 'loading' | 'error';
export type PageDirection = 'older' | 'newer';

interface OpenChatState {
  conversationId: string | null;
  /** True once the listener has reported the newest page. */
  isSynced: boolean;
  isPartnerTyping: boolean;
  pageStatus: Record<PageDirection, PageStatus>;
  /** The ids of quoted events that the server does not have. */
  missingEventIds: string[];
}

const initialState: OpenChatState = {
  conversationId: null,
  isSynced: false,
  isPartnerTyping: false,
  pageStatus: { older: 'idle', newer: 'idle' },
  missingEventIds: [],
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
    pageStatusChanged(
      state,
      {
        payload,
      }: PayloadAction<{ conversationId: string; direction: PageDirection; status: PageStatus }>,
    ) {
      if (state.conversationId === payload.conversationId)
        state.pageStatus[payload.direction] = payload.status;
    },
    quotedEventNotFound(state, { payload: clientId }: PayloadAction<string>) {
      state.missingEventIds.push(clientId);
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

export const { pageStatusChanged, partnerTyped, partnerTypingExpired, quotedEventNotFound } =
  openChatSlice.actions;

export const { selectIsPartnerTyping, selectIsTimelineSynced, selectOpenConversationId } =
  openChatSlice.selectors;
