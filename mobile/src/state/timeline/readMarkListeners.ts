import { getErrorCode } from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectCanSendRequests, selectIsForeground } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { isTransientError } from '../sync/failures';
import { selectOpenConversationId } from './openChatSlice';
import { readMarkAdvanced, readMarkReported } from './readMarksSlice';
import { selectUnreadEvents } from './readSelectors';

const RETRY_DELAY_MS = 5000;

function selectNewestVisibleUnreadEvent(state: RootState) {
  const conversationId = selectOpenConversationId(state);
  if (conversationId === null || !selectIsForeground(state)) return undefined;
  // An event that is read before its arrival is reported would never play.
  const arrivedUntil = state.arrivals.arrivedUntil[conversationId] ?? 0;
  return selectUnreadEvents(state, conversationId).find(
    ({ createdAt }) => createdAt <= arrivedUntil,
  );
}

const selectMarkToReport = createSelector(
  [(state: RootState) => state.readMarks, selectCanSendRequests],
  (marks, canSendRequests) =>
    canSendRequests ? Object.values(marks).find(({ isReported }) => !isReported) : undefined,
);

async function reportReadMarks({ getState, dispatch, pause, delay, extra }: EffectApi) {
  for (let mark = selectMarkToReport(getState()); mark; mark = selectMarkToReport(getState())) {
    const request = extra.firebaseClient.callEndpoint('markConversationRead', {
      conversationId: mark.conversationId,
      lastReadEventId: mark.clientId,
    });
    const errorCode = await pause(request.catch(getErrorCode));

    if (errorCode && isTransientError(errorCode)) await delay(RETRY_DELAY_MS);
    else dispatch(readMarkReported(mark));
  }
}

export function addReadMarkListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectNewestVisibleUnreadEvent(state) !== undefined,
    effect: (_action, { getState, dispatch }) => {
      const event = selectNewestVisibleUnreadEvent(getState());
      if (!event) return;
      const { conversationId, clientId, createdAt } = event;
      dispatch(readMarkAdvanced({ conversationId, clientId, createdAt }));
    },
  });

  // One request runs at a time, so a burst of events is reported by two requests.
  startListening({
    predicate: (_action, state) => selectMarkToReport(state) !== undefined,
    effect: async (_action, api) => {
      api.unsubscribe();
      await reportReadMarks(api);
      api.subscribe();
    },
  });
}
