import { DELETED_EVENT_CONTENT, getErrorCode } from '@poppet/core';
import { requireConnection } from '../session/requireConnection';
import type { AppThunk } from '../store';
import { deletedEventsReceived, olderEventsReceived } from '../sync/timelineActions';
import { olderPageStatusChanged } from './openChatSlice';
import { selectHistoryStatus, selectSentEvents } from './timelineSelectors';

/** Never rejects: `selectHistoryStatus` reports a failure, and another call tries again. */
export function loadOlderEvents(conversationId: string): AppThunk {
  return async (dispatch, getState, { firebaseClient: { queries } }) => {
    const status = selectHistoryStatus(getState(), conversationId);
    const oldestEvent = selectSentEvents(getState(), conversationId).at(-1);
    if (!oldestEvent || status === 'loading' || status === 'complete') return;

    dispatch(olderPageStatusChanged({ conversationId, status: 'loading' }));
    try {
      requireConnection(getState());
      const cursor = { id: oldestEvent.clientId, createdAt: oldestEvent.createdAt };
      const page = await queries.getOlderEvents(conversationId, cursor);
      dispatch(olderEventsReceived({ conversationId, page, cursorId: cursor.id }));
      dispatch(olderPageStatusChanged({ conversationId, status: 'idle' }));
    } catch {
      dispatch(olderPageStatusChanged({ conversationId, status: 'error' }));
    }
  };
}

/** Removes the content of a sent text or photo for both members. */
export function unsendEvent(conversationId: string, clientId: string): AppThunk {
  return async (dispatch, getState, { firebaseClient }) => {
    requireConnection(getState());
    try {
      await firebaseClient.callEndpoint('deleteEvent', { conversationId, clientId });
    } catch (error) {
      // A blocked sender's event exists only on this device, and the block must not show.
      if (getErrorCode(error) !== 'event_not_found') throw error;
    }

    const events = selectSentEvents(getState(), conversationId)
      .filter(event => event.clientId === clientId && !event.deletedAt)
      .map(event => ({ ...event, ...DELETED_EVENT_CONTENT, deletedAt: Date.now() }));
    dispatch(deletedEventsReceived({ conversationId, events }));
  };
}
