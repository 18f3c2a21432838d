import { AppError, type EventDocument, type EventKey } from '@poppet/core';
import { requireConnection } from '../session/requireConnection';
import type { AppThunk } from '../store';
import { historyWindowJoined, olderEventsReceived } from '../sync/timelineActions';
import { pageStatusChanged, type PageDirection } from './openChatSlice';
import { mergeEvents, toPageCursor, type EventRange } from './timeline';
import {
  selectHistoryStatus,
  selectListedRange,
  selectSentEvents,
  selectTimeline,
} from './timelineSelectors';
import {
  historyWindowReplaced,
  newerEventsReceived,
  selectViewport,
  targetCleared,
  targetSet,
  type ScrollTarget,
} from './viewportSlice';

/** Returns the index of `target` in `range`, or -1 if it is not loaded. */
export function findTargetIndex({ events, hasOlder }: EventRange, target: ScrollTarget): number {
  if (target.clientId !== null)
    return events.findIndex(({ clientId }) => clientId === target.clientId);
  const index = events.findLastIndex(({ createdAt }) => createdAt > target.createdAt);
  return hasOlder && index === events.length - 1 ? -1 : index;
}

/** Never rejects: `selectHistoryStatus` reports a failure, and another call tries again. */
function loadPage(conversationId: string, direction: PageDirection, load: AppThunk): AppThunk {
  return async (dispatch, getState, { errorReporter }) => {
    const status = selectHistoryStatus(getState(), conversationId, direction);
    if (status === 'loading' || status === 'complete') return;

    dispatch(pageStatusChanged({ conversationId, direction, status: 'loading' }));
    try {
      requireConnection(getState());
      await dispatch(load);
      dispatch(pageStatusChanged({ conversationId, direction, status: 'idle' }));
    } catch (error) {
      errorReporter.reportError('loadPage', error);
      dispatch(pageStatusChanged({ conversationId, direction, status: 'error' }));
    }
  };
}

export function loadOlderEvents(conversationId: string): AppThunk {
  return loadPage(conversationId, 'older', async (dispatch, getState, { firebaseClient }) => {
    const oldestEvent = selectListedRange(getState(), conversationId)?.events.at(-1);
    if (!oldestEvent) return;
    const page = await firebaseClient.queries.getOlderEvents(
      conversationId,
      toPageCursor(oldestEvent),
    );
    dispatch(olderEventsReceived({ conversationId, page, cursorId: oldestEvent.clientId }));
  });
}

/** Makes the history window part of the timeline, if no event can be missing between the two. */
function joinHistoryWindow(conversationId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const { historyWindow } = selectViewport(getState(), conversationId);
    const newestWindowTime = historyWindow?.events[0]?.createdAt ?? 0;
    const oldestTimelineTime = selectSentEvents(getState(), conversationId).at(-1)?.createdAt ?? 0;
    if (historyWindow && newestWindowTime >= oldestTimelineTime) {
      dispatch(historyWindowJoined({ conversationId, ...historyWindow }));
    }
  };
}

export function loadNewerEvents(conversationId: string): AppThunk {
  return loadPage(conversationId, 'newer', async (dispatch, getState, { firebaseClient }) => {
    const getNewestEvent = () =>
      selectViewport(getState(), conversationId).historyWindow?.events[0];
    const newestEvent = getNewestEvent();
    if (!newestEvent) return;
    const events = await firebaseClient.queries.getNewerEvents(
      conversationId,
      toPageCursor(newestEvent),
    );
    if (getNewestEvent()?.clientId !== newestEvent.clientId) return;
    dispatch(newerEventsReceived(events));
    dispatch(joinHistoryWindow(conversationId));
  });
}

function loadHistoryWindow(conversationId: string, target: ScrollTarget): AppThunk {
  return async (dispatch, getState, { firebaseClient: { queries } }) => {
    requireConnection(getState());
    const { older, newer } = await queries.getEventsAround(conversationId, target.createdAt);
    if (selectViewport(getState(), conversationId).target !== target) return;

    const range = { events: mergeEvents(older.documents, newer), hasOlder: older.hasOlder };
    if (findTargetIndex(range, target) === -1) {
      throw new AppError('event_not_found', `no event ${target.clientId} at ${target.createdAt}`);
    }
    dispatch(historyWindowReplaced(range));
    dispatch(joinHistoryWindow(conversationId));
  };
}

/** Puts the scroll target into the list, without reading the events between it and the timeline. */
export function loadScrollTarget(conversationId: string, target: ScrollTarget): AppThunk {
  return async (dispatch, getState) => {
    const timeline = selectTimeline(getState(), conversationId);
    if (timeline && findTargetIndex(timeline, target) !== -1) {
      dispatch(historyWindowReplaced(null));
      return;
    }
    try {
      await dispatch(loadHistoryWindow(conversationId, target));
    } catch (error) {
      // The oldest saved event is the nearest to an unread divider that cannot be loaded.
      const oldestEvent = target.clientId === null ? timeline?.events.at(-1) : undefined;
      dispatch(
        oldestEvent
          ? targetSet({ clientId: null, createdAt: oldestEvent.createdAt })
          : targetCleared(),
      );
      if (!oldestEvent) throw error;
    }
  };
}

/** Reports each stored version of one event, and returns the function that unsubscribes. */
export function observeEvent(
  key: EventKey,
  onChange: (event: EventDocument) => void,
): AppThunk<() => void> {
  return (_dispatch, _getState, { firebaseClient, errorReporter }) =>
    firebaseClient.listeners.observeEvent(key, {
      onNext: event => event && onChange(event),
      onError: error => errorReporter.reportError('observeEvent', error),
    });
}
