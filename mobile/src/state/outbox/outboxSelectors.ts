import type { RootState } from '../store';
import { createListSelector } from '../sync/createListSelector';
import { isCancelable, isGiftEvent, isRefused } from './outboxEntry';

export function selectOutboxEntries(state: RootState) {
  return state.outbox.entries;
}

export function selectOutboxEntry(state: RootState, clientId: string) {
  return state.outbox.entries.find(({ event }) => event.clientId === clientId);
}

/** Counts the unsent events and changes of every conversation, which a sign-out deletes. */
export function selectUnsentCount(state: RootState): number {
  return state.outbox.entries.length + state.eventChanges.length;
}

export function selectCanCancelEvent(state: RootState, clientId: string): boolean {
  const entry = selectOutboxEntry(state, clientId);
  return entry !== undefined && isCancelable(entry);
}

export const selectQueuedEvents = createListSelector([selectOutboxEntries], entries =>
  entries.filter(({ delivery }) => delivery.status === 'queued').map(({ event }) => event),
);

export const selectFailedEvents = createListSelector([selectOutboxEntries], entries =>
  entries.filter(({ delivery }) => delivery.status === 'failed').map(({ event }) => event),
);

export function selectFailedEventIds(state: RootState, conversationId: string): string[] {
  return selectFailedEvents(state)
    .filter(event => event.conversationId === conversationId)
    .map(({ clientId }) => clientId);
}

/** Returns the gift events that may have to be subtracted from the ownership documents. */
export const selectPendingGiftEvents = createListSelector(
  [selectOutboxEntries, (state: RootState) => state.outbox.sentGifts],
  (entries, sentGifts) => [
    ...sentGifts,
    ...entries
      .filter(entry => !isRefused(entry))
      .map(({ event }) => event)
      .filter(isGiftEvent),
  ],
);
