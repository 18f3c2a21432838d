import { requestApi } from '../requests/requestApi';
import {
  selectAuthUser,
  selectIsActive,
  selectIsForeground,
  selectIsOnline,
} from '../session/sessionSlice';
import type { StartListening } from '../store';
import { ignoreFailure } from '../sync/failures';
import { loadingRetried } from '../sync/listenerErrorsSlice';
import { matchChangeToTrue } from '../sync/predicates';
import { selectIsActiveWithProfile } from '../user/userSelectors';
import { selectHasProfile, selectUser, userReceived } from '../user/userSlice';

const RESUME_TRIGGERS = [
  { selectFlag: selectIsOnline, refetchQueries: requestApi.internalActions.onOnline },
  { selectFlag: selectIsForeground, refetchQueries: requestApi.internalActions.onFocus },
];

export function addAccountListeners(startListening: StartListening): void {
  for (const { selectFlag, refetchQueries } of RESUME_TRIGGERS) {
    startListening({
      predicate: matchChangeToTrue(selectFlag),
      effect: async (_action, { dispatch, extra }) => {
        const reconnection = extra.firebaseClient.reconnect().catch(ignoreFailure);
        dispatch(loadingRetried());
        // Firestore fails a query that starts while it reconnects.
        await reconnection;
        dispatch(refetchQueries());
      },
    });
  }

  // The user opens the verification link in another app and then returns.
  startListening({
    predicate: matchChangeToTrue(selectIsActive),
    effect: async (_action, { getState, extra }) => {
      if (selectAuthUser(getState())?.isEmailVerified) return;
      await extra.firebaseClient.auth.refreshUser().catch(ignoreFailure);
    },
  });

  // An interrupted deletion resumes without the password.
  startListening({
    predicate: matchChangeToTrue(selectIsActiveWithProfile),
    effect: async (_action, { getState, extra }) => {
      if (!selectUser(getState()).deletionStartedAt) return;
      await extra.firebaseClient.callEndpoint('deleteAccount', {}).catch(ignoreFailure);
    },
  });

  // The account was deleted, possibly from another device.
  startListening({
    actionCreator: userReceived,
    effect: async ({ payload: user }, { getState, extra }) => {
      if (user === null && selectHasProfile(getState())) await extra.endSession();
    },
  });
}
