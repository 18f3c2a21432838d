import { REQUEST_TIMEOUT_MS } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addEntryRemovalListener } from '../outbox/addEntryRemovalListener';
import type { RootState, StartListening } from '../store';
import { selectSentEvents } from './timelineSelectors';

export const serverClockSlice = createSlice({
  name: 'serverClock',
  /** The server's time minus the device's, as of the last event that this device sent. */
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      state.offsetMs = offsetMs;
    },
  },
});

export function getServerTime(state: RootState): number {
  return Date.now() + state.serverClock.offsetMs;
}

/** Compares the two clocks when an event leaves the outbox with the server's time. */
export function addServerClockListener(startListening: StartListening): void {
  addEntryRemovalListener(startListening, (entries, { getState, dispatch }) => {
    const sentTimes = entries
      // The server can have stored an older entry long before this device learns of it.
      .filter(({ queuedAt }) => Date.now() - queuedAt <= REQUEST_TIMEOUT_MS)
      .flatMap(
        ({ event: { conversationId, clientId } }) =>
          selectSentEvents(getState(), conversationId).find(event => event.clientId === clientId)
            ?.createdAt ?? [],
      );
    if (sentTimes.length === 0) return;
    dispatch(serverClockSlice.actions.clockOffsetMeasured(Math.max(...sentTimes) - Date.now()));
  });
}
