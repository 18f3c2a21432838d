import { pushTokenReceived, selectPushToken } from '../session/sessionSlice';
import type { StartListening } from '../store';
import { ignoreFailure } from '../sync/failures';
import { selectIsActiveWithProfile } from '../user/userSelectors';

/**
 * Registers the device token when it changes and when the app becomes active. A change of
 * `User.pushToken` does not start it, or two open devices would overwrite each other forever.
 */
export function addPushTokenListener(startListening: StartListening): void {
  let registeredToken: string | null = null;

  startListening({
    predicate: (action, state, previousState) =>
      selectIsActiveWithProfile(state) &&
      (pushTokenReceived.match(action) || !selectIsActiveWithProfile(previousState)),
    effect: async (_action, { getState, extra: { firebaseClient, pushService } }) => {
      const pushToken = selectPushToken(getState());
      if (!pushToken) return pushService.register().catch(ignoreFailure);

      // The user document can come from storage, so it alone does not prove the registration.
      const { token } = pushToken;
      if (token === registeredToken && token === getState().user.document?.pushToken) return;

      await firebaseClient.callEndpoint('registerPushToken', pushToken).then(() => {
        registeredToken = token;
      }, ignoreFailure);
    },
  });
}
