import type { EventDocument } from '@poppet/core';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { changeConfirmed } from '../outbox/eventChangesSlice';
import { eventQueued } from '../outbox/outboxSlice';
import { foregroundChanged } from '../session/sessionSlice';
import {
  changedEventsReceived,
  historyWindowJoined,
  olderEventsReceived,
} from '../sync/timelineActions';
import { eventsArrived, timelineMounted } from './arrivalsSlice';
import {
  applyConfirmedChange,
  applyOlderPage,
  mergeEvents,
  replaceEvents,
  type EventRange,
} from './timeline';

/** This many events fit under the scene of the smallest phone. */
export const MAX_UNSCROLLED_EVENT_COUNT = 3;

export type EventPosition = Pick<EventDocument, 'clientId' | 'createdAt'>;

/** An event, or with a null `clientId` the first event after `createdAt`. */
export interface ScrollTarget {
  clientId: string | null;
  createdAt: number;
}

export interface VisibleRange {
  isAtNewest: boolean;
  /** The partner's newest event on the screen. */
  newestPartnerEvent: EventPosition | null;
}

/**
 * The visible part of a conversation. Unlike `openChat`, it is kept while another screen is on top.
 */
interface ViewportState {
  conversationId: string | null;
  /** The pages around an old event. The list shows them until they overlap the timeline. */
  historyWindow: EventRange | null;
  /** Changes when the list gets unrelated events, and must start from a new scroll position. */
  listKey: number;
  /** Set until the list has scrolled there. */
  target: ScrollTarget | null;
  /** The unread divider precedes the partner's first event after this time. */
  unreadSince: number | null;
  visibleRange: VisibleRange;
}

const AT_NEWEST: VisibleRange = { isAtNewest: true, newestPartnerEvent: null };
const NOTHING_VISIBLE: VisibleRange = { isAtNewest: false, newestPartnerEvent: null };

const initialState: ViewportState = {
  conversationId: null,
  historyWindow: null,
  listKey: 0,
  target: null,
  unreadSince: null,
  visibleRange: AT_NEWEST,
};

function replaceWindow(state: ViewportState, historyWindow: EventRange | null) {
  if (state.historyWindow === null && historyWindow === null) return;
  state.historyWindow = historyWindow;
  state.listKey += 1;
  // A new list starts at its newest event.
  if (historyWindow === null && state.target === null) state.visibleRange = AT_NEWEST;
}

function updateWindowEvents(
  state: ViewportState,
  update: (events: EventDocument[]) => EventDocument[],
) {
  if (state.historyWindow) state.historyWindow.events = update(current(state.historyWindow).events);
}

function setTarget(state: ViewportState, target: ScrollTarget) {
  state.target = target;
  state.visibleRange = NOTHING_VISIBLE;
}

export const viewportSlice = createSlice({
  name: 'viewport',
  initialState,
  reducers: {
    timelineUnmounted: (state, { payload: conversationId }: PayloadAction<string>) =>
      state.conversationId === conversationId ? initialState : state,
    targetSet: (state, { payload: target }: PayloadAction<ScrollTarget>) =>
      setTarget(state, target),
    /** The list has reached the target, or cannot. */
    targetCleared(state) {
      state.target = null;
    },
    historyWindowReplaced: (state, { payload }: PayloadAction<EventRange | null>) =>
      replaceWindow(state, payload),
    newerEventsReceived: (state, { payload: newerEvents }: PayloadAction<EventDocument[]>) =>
      updateWindowEvents(state, events => mergeEvents(events, newerEvents)),
    visibleRangeChanged(state, { payload }: PayloadAction<VisibleRange>) {
      if (state.target) return;
      state.visibleRange = { ...payload, isAtNewest: payload.isAtNewest && !state.historyWindow };
    },
    newestRequested(state) {
      state.target = null;
      replaceWindow(state, null);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(timelineMounted, (_state, { payload: conversationId }) => ({
        ...initialState,
        conversationId,
      }))
      .addCase(eventsArrived, (state, { payload: { conversationId, events, unreadSince } }) => {
        if (conversationId !== state.conversationId) return;
        if (unreadSince === null || !state.visibleRange.isAtNewest) return;
        state.unreadSince ??= unreadSince;
        if (events.length > MAX_UNSCROLLED_EVENT_COUNT) {
          setTarget(state, { clientId: null, createdAt: unreadSince });
        }
      })
      .addCase(foregroundChanged, (state, { payload: isForeground }) => {
        if (!isForeground && state.visibleRange.isAtNewest) state.unreadSince = null;
      })
      .addCase(eventQueued, (state, { payload: { event } }) => {
        if (event.conversationId !== state.conversationId) return;
        state.target = null;
        replaceWindow(state, null);
        state.unreadSince = null;
      })
      .addCase(olderEventsReceived, (state, { payload: { page, cursorId } }) => {
        if (!state.historyWindow) return;
        state.historyWindow = applyOlderPage(current(state.historyWindow), page, cursorId);
      })
      .addCase(historyWindowJoined, state => {
        state.historyWindow = null;
      })
      .addCase(changedEventsReceived, (state, { payload }) =>
        updateWindowEvents(state, events => replaceEvents(events, payload.events)),
      )
      .addCase(changeConfirmed, (state, { payload: change }) =>
        updateWindowEvents(state, events => applyConfirmedChange(events, change)),
      ),
  selectors: {
    /**
     * Returns the initial viewport, at the newest event, for a conversation that has no mounted
     * screen.
     */
    selectViewport: (state, conversationId: string) =>
      state.conversationId === conversationId ? state : initialState,
  },
});

export const {
  historyWindowReplaced,
  newerEventsReceived,
  newestRequested,
  targetCleared,
  targetSet,
  timelineUnmounted,
  visibleRangeChanged,
} = viewportSlice.actions;

export const { selectViewport } = viewportSlice.selectors;
