import type { EndpointRequest } from '@poppet/core';
import { requireConnection } from '../session/requireConnection';
import type { AppThunk } from '../store';

/** Deletes the user's data from the device, including unsent events. Works offline. */
export function signOut(): AppThunk {
  return (_dispatch, _getState, { endSession }) => endSession('sign_out');
}

export function deleteAccount(
  password: string,
  request: EndpointRequest<'deleteAccount'> = {},
): AppThunk {
  return async (_dispatch, getState, { firebaseClient, endSession }) => {
    requireConnection(getState());
    await firebaseClient.auth.reauthenticate(password);
    try {
      await firebaseClient.callEndpoint('deleteAccount', request);
    } catch (error) {
      // The server completes a deletion that has started, also if the request times out.
      if (!getState().user.document?.deletionStartedAt) throw error;
    }
    await endSession('account_deletion');
  };
}
