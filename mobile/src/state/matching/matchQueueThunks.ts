import { requireConnection } from '../session/requireConnection';
import type { AppThunk } from '../store';
import { matchSearchEnded } from './matchQueueSlice';

let previousRequest: Promise<unknown> = Promise.resolve();

/** A leave must not overtake its own join, nor delete the entry of the next search. */
async function sendInOrder(sendRequest: () => Promise<unknown>): Promise<void> {
  const request = previousRequest.then(sendRequest, sendRequest);
  previousRequest = request;
  await request;
}

export function joinMatchQueue(requestId: string): AppThunk {
  return async (_dispatch, getState, { firebaseClient }) => {
    requireConnection(getState());
    await sendInOrder(() => firebaseClient.callEndpoint('joinMatchQueue', { requestId }));
  };
}

/** Never rejects: the server ignores an entry after MATCH_TIMEOUT_MS. */
export function leaveMatchQueue(): AppThunk {
  return (dispatch, _getState, { errorReporter, firebaseClient }) => {
    dispatch(matchSearchEnded());
    return sendInOrder(() => firebaseClient.callEndpoint('leaveMatchQueue', {})).catch(
      (error: unknown) => errorReporter.reportError('leaveMatchQueue', error),
    );
  };
}
