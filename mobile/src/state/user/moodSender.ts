import { AppError, getErrorCode, type ErrorCode } from '@poppet/core';
import { addListener } from '@reduxjs/toolkit';
import { selectQueuedEvents } from '../outbox/outboxSelectors';
import { selectCanSendRequests } from '../session/sessionSlice';
import type { AppThunk, RootState, StartListening } from '../store';
import { addTaskRunner } from '../sync/addTaskRunner';
import { isTransientError } from '../sync/failures';
import { moodAttemptEnded, moodRequested } from './pendingMoodSlice';

/** A mood event in the outbox was chosen earlier, so it must reach the server first. */
function selectMoodToSend(state: RootState) {
  const { pendingMood } = state;
  if (!pendingMood || pendingMood.isSent || !selectCanSendRequests(state)) return undefined;
  return selectQueuedEvents(state).some(({ type }) => type === 'mood') ? undefined : pendingMood;
}

export function addMoodSender(startListening: StartListening): void {
  addTaskRunner(startListening, {
    selectTask: selectMoodToSend,
    isNewInput: moodRequested.match,
    async runTask({ itemId }, { getState, dispatch, pause, extra }) {
      const request = extra.firebaseClient.callEndpoint('setMood', { itemId });
      const errorCode = await pause(request.catch(getErrorCode));
      const isInUserDocument = getState().user.document?.mood === itemId;
      dispatch(moodAttemptEnded({ itemId, errorCode, isInUserDocument }));
      return errorCode && isTransientError(errorCode) ? 'retry' : 'done';
    },
  });
}

/**
 * Sets or clears the mood without an event in any conversation. Resolves once the mood is saved or
 * queued for a better connection, and rejects if the server refuses it.
 */
export function setOwnMood(itemId: string | null): AppThunk {
  return async (dispatch, getState) => {
    dispatch(moodRequested(itemId));
    if (!selectMoodToSend(getState())) return;

    const errorCode = await new Promise<ErrorCode | null>(resolve => {
      dispatch(
        addListener({
          actionCreator: moodAttemptEnded,
          effect: ({ payload }, { unsubscribe }) => {
            unsubscribe();
            resolve(payload.errorCode);
          },
        }),
      );
    });
    if (errorCode && !isTransientError(errorCode)) {
      throw new AppError(errorCode, `setMood refused itemId ${itemId}`);
    }
  };
}
