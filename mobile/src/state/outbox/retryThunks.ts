import { getMediaUrls } from '@poppet/core';
import type { AppThunk } from '../store';
import { changeQueued } from './eventChangesSlice';
import { canStillArrive, isCancelable } from './outboxEntry';
import { selectFailedEventIds, selectOutboxEntry } from './outboxSelectors';
import { eventCanceled, eventsRetried } from './outboxSlice';

export function retryEvent(clientId: string) {
  return eventsRetried([clientId]);
}

/** Queues every failed event of the conversation again, in the original order. */
export function retryAllEvents(conversationId: string): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(eventsRetried(selectFailedEventIds(getState(), conversationId)));
  };
}

/** Removes an unsent event. Has no effect on an item that may have reached the server. */
export function cancelEvent(clientId: string): AppThunk<void> {
  return (dispatch, getState, { saveOutbox, mediaStore, errorReporter }) => {
    const entry = selectOutboxEntry(getState(), clientId);
    if (!entry || !isCancelable(entry)) return;

    dispatch(eventCanceled(clientId));
    void saveOutbox();
    if (canStillArrive(entry)) {
      const { conversationId, senderId: userId } = entry.event;
      dispatch(
        changeQueued({ type: 'cancel', conversationId, clientId, userId, queuedAt: Date.now() }),
      );
    }
    for (const url of getMediaUrls(entry.event)) {
      mediaStore.remove(url).catch(error => errorReporter.reportError('removeMedia', error));
    }
  };
}
