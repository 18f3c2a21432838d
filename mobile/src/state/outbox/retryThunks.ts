import type { AppThunk } from '../store';
import { ignoreFailure } from '../sync/failures';
import { isRefused } from './outboxEntry';
import { selectFailedEventIds, selectOutboxEntry } from './outboxSelectors';
import { eventDiscarded, eventsRetried } from './outboxSlice';

export function retryEvent(clientId: string) {
  return eventsRetried([clientId]);
}

/** Queues every failed event of the conversation again, in the original order. */
export function retryAllEvents(conversationId: string): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(eventsRetried(selectFailedEventIds(getState(), conversationId)));
  };
}

/** Has no effect unless the server refused the event. */
export function discardEvent(clientId: string): AppThunk<void> {
  return (dispatch, getState, { mediaStore }) => {
    const entry = selectOutboxEntry(getState(), clientId);
    if (!entry || !isRefused(entry)) return;

    dispatch(eventDiscarded(clientId));
    if (entry.event.photoUrl !== null) mediaStore.remove(entry.event.photoUrl).catch(ignoreFailure);
  };
}
