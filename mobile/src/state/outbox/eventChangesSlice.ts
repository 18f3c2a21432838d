import type { ErrorCode } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isDeletion, type EventChange } from './eventChange';
import { eventCanceled } from './outboxSlice';

/** At most one change of each type for an event. */
const initialState: EventChange[] = [];

function getRevision(change: EventChange): number | undefined {
  return 'revision' in change ? change.revision : undefined;
}

function isSameChange(first: EventChange, second: EventChange): boolean {
  return (
    first.clientId === second.clientId &&
    first.type === second.type &&
    getRevision(first) === getRevision(second)
  );
}

function removeChange(changes: EventChange[], { payload }: PayloadAction<EventChange>) {
  return changes.filter(change => !isSameChange(change, payload));
}

export const eventChangesSlice = createSlice({
  name: 'eventChanges',
  initialState,
  reducers: {
    /** Replaces the event's earlier change of the same type. A deletion replaces all of them. */
    changeQueued(changes, { payload: newChange }: PayloadAction<EventChange>) {
      const isReplaced = ({ clientId, type }: EventChange) =>
        clientId === newChange.clientId && (isDeletion(newChange) || type === newChange.type);
      return [...changes.filter(change => !isReplaced(change)), newChange];
    },
    changeConfirmed: removeChange,
    changeDiscarded: removeChange,
    changeRefused(changes, { payload }: PayloadAction<EventChange & { errorCode: ErrorCode }>) {
      return changes.map(change => (isSameChange(change, payload) ? payload : change));
    },
  },
  extraReducers: builder =>
    builder.addCase(eventCanceled, (changes, { payload: clientId }) =>
      changes.filter(change => change.clientId !== clientId),
    ),
});

export const { changeConfirmed, changeDiscarded, changeQueued, changeRefused } =
  eventChangesSlice.actions;
