import { requireConnection } from '../session/requireConnection';
import type { AppThunk } from '../store';
import { ignoreFailure } from '../sync/failures';

let previousRequest: Promise<unknown> = Promise.resolve();

/** A leave must not overtake its own join, nor delete the entry of the next search. */
async function sendInOrder(sendRequest: () => Promise<unknown>): Promise<void> {
  const request = previousRequest.then(sendRequest);
  previousRequest = request.catch(ignoreFailure);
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
  return (_dispatch, _getState, { firebaseClient }) =>
    sendInOrder(() => firebaseClient.callEndpoint('leaveMatchQueue', {})).catch(ignoreFailure);
}
