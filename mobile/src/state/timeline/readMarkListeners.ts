import { getErrorCode } from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectCanSendRequests, selectIsForeground } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { addTaskRunner, type TaskOutcome } from '../sync/addTaskRunner';
import { isTransientError } from '../sync/failures';
import { selectOpenConversationId } from './openChatSlice';
import { readMarkAdvanced, readMarkReported, type ReadMark } from './readMarksSlice';
import { selectReadTime, selectUnreadEvents } from './readSelectors';
import { selectViewport } from './viewportSlice';

/** Returns the partner's newest event that is on the screen, unless it is already read. */
function selectNextMark(state: RootState) {
  const conversationId = selectOpenConversationId(state);
  if (conversationId === null || !selectIsForeground(state)) return undefined;

  const { isAtNewest, newestPartnerEvent } = selectViewport(state, conversationId).visibleRange;
  const event = isAtNewest ? selectUnreadEvents(state, conversationId)[0] : newestPartnerEvent;
  if (!event || event.createdAt <= selectReadTime(state, conversationId)) return undefined;
  // The mark waits for `eventsArrived`, because the scene plays only unread events.
  if (event.createdAt > (state.arrivals.arrivedUntil[conversationId] ?? 0)) return undefined;
  return { conversationId, clientId: event.clientId, createdAt: event.createdAt };
}

const selectMarkToReport = createSelector(
  [(state: RootState) => state.readMarks, selectCanSendRequests],
  (marks, canSendRequests) =>
    canSendRequests ? Object.values(marks).find(({ isReported }) => !isReported) : undefined,
);

async function reportReadMark(
  mark: ReadMark,
  { dispatch, pause, extra }: EffectApi,
): Promise<TaskOutcome> {
  const request = extra.firebaseClient.callEndpoint('markConversationRead', {
    conversationId: mark.conversationId,
    lastReadEventId: mark.clientId,
  });
  const errorCode = await pause(request.catch(getErrorCode));
  if (errorCode && isTransientError(errorCode)) return 'retry';
  dispatch(readMarkReported(mark));
  return 'done';
}

export function addReadMarkListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectNextMark(state) !== undefined,
    effect: (_action, { getState, dispatch }) => {
      const mark = selectNextMark(getState());
      if (mark) dispatch(readMarkAdvanced(mark));
    },
  });

  // One request runs at a time, so a burst of events is reported by two requests.
  addTaskRunner(startListening, { selectTask: selectMarkToReport, runTask: reportReadMark });
}
