import { AppError } from '@poppet/core';
import { requestApi } from '../requests/requestApi';
import {
  selectAuthUser,
  selectIsActive,
  selectIsForeground,
  selectIsOnline,
} from '../session/sessionSlice';
import type { RootState, StartListening } from '../store';
import { listenerFailed, loadingRetried } from '../sync/listenerErrorsSlice';
import { matchChangeToTrue } from '../sync/predicates';
import { selectIsActiveWithProfile, selectOwnEmail } from '../user/userSelectors';
import { selectHasProfile, selectUser, userReceived } from '../user/userSlice';

const RESUME_TRIGGERS = [
  { selectFlag: selectIsOnline, refetchQueries: requestApi.internalActions.onOnline },
  { selectFlag: selectIsForeground, refetchQueries: requestApi.internalActions.onFocus },
];

function selectSessionsRevokedAt(state: RootState) {
  return state.user.document?.sessionsRevokedAt;
}

export function addAccountListeners(startListening: StartListening): void {
  for (const { selectFlag, refetchQueries } of RESUME_TRIGGERS) {
    startListening({
      predicate: matchChangeToTrue(selectFlag),
      effect: async (_action, { dispatch, extra }) => {
        const reconnection = extra.firebaseClient
          .reconnect()
          .catch((error: unknown) => extra.errorReporter.reportError('reconnect', error));
        dispatch(loadingRetried());
        // Firestore fails a query that starts while it reconnects.
        await reconnection;
        dispatch(refetchQueries());
      },
    });
  }

  // The user opens a link from an e-mail in another app and then returns. If the password or the
  // address has changed, Auth ends the session.
  startListening({
    predicate: (action, state, previousState) =>
      // At the start Auth has just loaded the user, and a refresh would restart Firestore's listeners.
      selectAuthUser(previousState) !== null &&
      (matchChangeToTrue(selectIsActive)(action, state, previousState) ||
        (selectHasProfile(previousState) &&
          selectSessionsRevokedAt(state) !== selectSessionsRevokedAt(previousState))),
    effect: async (_action, { extra: { errorReporter, firebaseClient } }) => {
      await firebaseClient.auth
        .refreshUser()
        .catch((error: unknown) => errorReporter.reportError('refreshUser', error));
    },
  });

  // Auth does not notify the server of a password reset or a new address, so the app does.
  let syncedEmail: string | undefined;
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsActiveWithProfile(state) &&
      selectOwnEmail(state) !== syncedEmail &&
      (!selectIsActiveWithProfile(previousState) ||
        selectOwnEmail(state) !== selectOwnEmail(previousState)),
    effect: async (_action, { getState, extra: { errorReporter, firebaseClient } }) => {
      if (selectUser(getState()).deletionStartedAt) return;
      const email = selectOwnEmail(getState());
      try {
        await firebaseClient.callEndpoint('syncAccount', {});
        syncedEmail = email;
      } catch (error) {
        errorReporter.reportError('syncAccount', error);
      }
    },
  });

  // An interrupted deletion resumes without the password.
  startListening({
    predicate: matchChangeToTrue(selectIsActiveWithProfile),
    effect: async (_action, { getState, extra }) => {
      if (!selectUser(getState()).deletionStartedAt) return;
      await extra.firebaseClient
        .callEndpoint('deleteAccount', {})
        .catch((error: unknown) => extra.errorReporter.reportError('resumeAccountDeletion', error));
    },
  });

  startListening({
    actionCreator: listenerFailed,
    effect: ({ payload: { name, errorCode } }, { extra }) =>
      extra.errorReporter.reportError(
        `observe_${name}`,
        new AppError(errorCode, `listener ${name} failed`),
      ),
  });

  // The account was deleted, possibly from another device.
  startListening({
    actionCreator: userReceived,
    effect: async ({ payload: user }, { getState, extra }) => {
      if (user === null && selectHasProfile(getState())) await extra.endSession('account_deletion');
    },
  });
}
