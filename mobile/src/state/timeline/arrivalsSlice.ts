import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry } from '../outbox/outboxEntry';
import { eventQueued } from '../outbox/outboxSlice';
import { chatOpened } from '../sync/timelineActions';
import type { TimelineEvent } from './timelineEvent';

interface Arrival {
  conversationId: string;
  /** Oldest first. */
  events: TimelineEvent[];
  /** The user's read time, if the partner sent the events while the user was away. */
  unreadSince: number | null;
}

interface ArrivalsState {
  /** By conversation id: the time of the partner's newest event that has arrived. */
  arrivedUntil: Record<string, number>;
  /**
   * The user's newest event. One sent from the Inventory or the Store plays when its chat opens.
   */
  ownEntry: OutboxEntry | null;
}

const initialState: ArrivalsState = { arrivedUntil: {}, ownEntry: null };

export const arrivalsSlice = createSlice({
  name: 'arrivals',
  initialState,
  reducers: {
    /** Resets `arrivedUntil`, so that the new screen plays the unread events again. */
    timelineMounted(state, { payload: conversationId }: PayloadAction<string>) {
      state.arrivedUntil[conversationId] = 0;
    },
    /** Reports, once, the events that are new in the open chat. The scene plays them. */
    eventsArrived(state, { payload: { conversationId, events } }: PayloadAction<Arrival>) {
      state.ownEntry = null;
      const newestEvent = events.findLast(({ delivery }) => delivery.status === 'sent');
      if (newestEvent) state.arrivedUntil[conversationId] = newestEvent.createdAt;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(eventQueued, (state, { payload: entry }) => {
        state.ownEntry = entry;
      })
      .addCase(chatOpened, (state, { payload: conversationId }) => {
        if (state.ownEntry?.event.conversationId !== conversationId) state.ownEntry = null;
      }),
});

export const { eventsArrived, timelineMounted } = arrivalsSlice.actions;
