import { requireConnection } from '../session/requireConnection';
import { selectCanSendRequests, selectPushToken } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { ignoreFailure } from '../sync/failures';

/** Deletes the user's data from the device, unsent events included. Also works offline. */
export function signOut(): AppThunk {
  return async (_dispatch, getState, { firebaseClient, endSession }) => {
    const pushToken = selectPushToken(getState());
    if (pushToken && selectCanSendRequests(getState())) {
      await firebaseClient
        .callEndpoint('unregisterPushToken', { token: pushToken.token })
        .catch(ignoreFailure);
    }
    await endSession();
  };
}

export function deleteAccount(password: string): AppThunk {
  return async (_dispatch, getState, { firebaseClient, endSession }) => {
    requireConnection(getState());
    await firebaseClient.auth.reauthenticate(password);
    await firebaseClient.callEndpoint('deleteAccount', {});
    await endSession();
  };
}
