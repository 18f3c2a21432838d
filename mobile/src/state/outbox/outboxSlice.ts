import type { NewEvent, ErrorCode, EventDocument } from '@poppet/core';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { connectivityChanged } from '../session/sessionSlice';
import { isTransientError } from '../sync/failures';
import { ownershipSlice } from '../sync/ownershipSlice';
import { latestEventsReceived, olderEventsReceived } from '../sync/timelineActions';
import { attemptStarted } from './attemptsSlice';
import { isGiftEvent, isRefused, type OutboxEntry } from './outboxEntry';

const MAX_FAILURE_COUNT = 3;

interface OutboxState {
  /** In the order of sending. */
  entries: OutboxEntry[];
  /** Sent gift events that the ownership listener may not have reported yet. */
  sentGifts: NewEvent[];
  /** The entries that were waiting at the last reconnect. */
  offlineClientIds: string[];
}

const initialState: OutboxState = { entries: [], sentGifts: [], offlineClientIds: [] };

function findEntry(state: OutboxState, clientId: string) {
  return state.entries.find(({ event }) => event.clientId === clientId);
}

function removeEntry(state: OutboxState, clientId: string) {
  const index = state.entries.findIndex(({ event }) => event.clientId === clientId);
  return index === -1 ? undefined : state.entries.splice(index, 1)[0];
}

function requeueFailedEntries(entries: OutboxEntry[]) {
  for (const entry of entries) {
    if (entry.delivery.status === 'failed') entry.delivery = { status: 'queued', failureCount: 0 };
  }
}

/** An event that the server confirms is sent, also if its entry has failed. */
function confirmEntry(state: OutboxState, clientId: string) {
  const entry = removeEntry(state, clientId);
  if (entry && isGiftEvent(entry.event)) state.sentGifts.push(entry.event);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    eventQueued(state, { payload: entry }: PayloadAction<OutboxEntry>) {
      state.entries.push(entry);
    },
    fileUploaded(state, { payload: event }: PayloadAction<NewEvent>) {
      const entry = findEntry(state, event.clientId);
      if (entry) entry.event = event;
    },
    eventSent(state, { payload: event }: PayloadAction<EventDocument>) {
      confirmEntry(state, event.clientId);
    },
    attemptFailed(state, { payload }: PayloadAction<{ clientId: string; errorCode: ErrorCode }>) {
      const entry = findEntry(state, payload.clientId);
      if (!entry) return;

      const { errorCode } = payload;
      const isTransient = isTransientError(errorCode);
      const failureCount =
        entry.delivery.status === 'queued' ? entry.delivery.failureCount + 1 : MAX_FAILURE_COUNT;
      entry.delivery =
        isTransient && failureCount < MAX_FAILURE_COUNT
          ? { status: 'queued', failureCount }
          : { status: 'failed', errorCode, isRefused: !isTransient };
    },
    eventsRetried(state, { payload: clientIds }: PayloadAction<string[]>) {
      requeueFailedEntries(state.entries.filter(({ event }) => clientIds.includes(event.clientId)));
    },
    eventCanceled(state, { payload: clientId }: PayloadAction<string>) {
      removeEntry(state, clientId);
    },
  },
  // The early returns leave the state unchanged. It is then not saved, so a stored value of a later
  // format version is not overwritten.
  extraReducers: builder =>
    builder
      .addCase(attemptStarted, (state, { payload: { clientId } }) => {
        delete findEntry(state, clientId)?.isUnattempted;
      })
      .addCase(connectivityChanged, (state, { payload: isOnline }) => {
        if (state.entries.length === 0) return;
        if (isOnline) requeueFailedEntries(state.entries.filter(entry => !isRefused(entry)));
        state.offlineClientIds = state.entries.map(({ event }) => event.clientId);
      })
      .addCase(ownershipSlice.updateReceived, (state, { payload: { kind, documents } }) => {
        if (state.sentGifts.length === 0) return;
        const appliedIds = documents.flatMap(({ appliedClientIds }) => appliedClientIds);
        // `appliedClientIds` is bounded, so it can have dropped the id of a stored gift.
        state.sentGifts = state.sentGifts.filter(
          ({ clientId }) => kind !== 'initial' && !appliedIds.includes(clientId),
        );
      })
      .addMatcher(isAnyOf(latestEventsReceived, olderEventsReceived), (state, { payload }) => {
        for (const { clientId } of payload.page.documents) confirmEntry(state, clientId);
      }),
});

export const { attemptFailed, eventCanceled, eventQueued, eventSent, eventsRetried, fileUploaded } =
  outboxSlice.actions;
