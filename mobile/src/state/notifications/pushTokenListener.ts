import { getPushDevices } from '@poppet/core';
import { pushTokenReceived, selectPushToken } from '../session/sessionSlice';
import type { RootState, StartListening } from '../store';
import { selectIsActiveWithProfile } from '../user/userSelectors';
import { selectUser, userReceived } from '../user/userSlice';

function selectIsTokenListed(state: RootState): boolean {
  const ownToken = selectPushToken(state)?.token;
  return getPushDevices(selectUser(state)).some(({ token }) => token === ownToken);
}

/**
 * Registers the device token when it changes, when the app becomes active, and when the server has
 * removed it, as it does for every phone after a password change.
 */
export function addPushTokenListener(startListening: StartListening): void {
  let registeredToken: string | null = null;

  startListening({
    predicate: (action, state, previousState) =>
      selectIsActiveWithProfile(state) &&
      (pushTokenReceived.match(action) ||
        !selectIsActiveWithProfile(previousState) ||
        (userReceived.match(action) &&
          selectPushToken(state) !== null &&
          !selectIsTokenListed(state))),
    effect: async (
      _action,
      { getState, extra: { errorReporter, firebaseClient, pushService } },
    ) => {
      const device = selectPushToken(getState());
      // The user document can come from storage, so it alone does not prove the registration.
      if (device?.token === registeredToken && selectIsTokenListed(getState())) return;

      try {
        if (!device) return await pushService.register();
        await firebaseClient.callEndpoint('registerPushToken', device);
        registeredToken = device.token;
      } catch (error) {
        errorReporter.reportError('registerPushToken', error);
      }
    },
  });
}
