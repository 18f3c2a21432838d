import * as v from 'valibot';
import type { Unsubscribe } from '../../services/deviceServices';
import { PUSH_REGISTRATION_KEY } from '../session/deviceStorageKeys';
import type { SessionEnvironment } from '../session/sessionEnvironment';
import type { SessionServices } from '../store';

const registrationSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ userId: v.string(), token: v.string() }),
);

/**
 * Stops the pushes of an account whose session has ended: on the device at once, and on the server
 * when there is a connection. It runs outside any session, until the server has confirmed.
 */
export function startPushTokenRelease(
  { deviceStorage, errorReporter, firebaseClient, pushService }: SessionServices,
  { observeConnectivity, observeForeground }: SessionEnvironment,
): Unsubscribe {
  /** Undefined until Auth has answered. */
  let userId: string | null | undefined;
  const reportError = (error: unknown) => errorReporter.reportError('releasePushToken', error);

  function storeRegistration(token: string) {
    if (!userId) return;
    deviceStorage
      .setItem(PUSH_REGISTRATION_KEY, JSON.stringify({ userId, token }))
      .catch(reportError);
  }

  async function releaseStoredRegistration() {
    const json = await deviceStorage.getItem(PUSH_REGISTRATION_KEY);
    if (json === null || userId !== null) return;
    await pushService.unregister();
    await firebaseClient.callEndpoint('releasePushToken', v.parse(registrationSchema, json));
    // A user who signed in meanwhile has replaced the value.
    if (userId === null) await deviceStorage.removeItem(PUSH_REGISTRATION_KEY);
  }

  function releaseIfSignedOut() {
    if (userId === null) releaseStoredRegistration().catch(reportError);
  }

  const subscriptions = [
    pushService.onToken(({ token }) => storeRegistration(token)),
    observeConnectivity(releaseIfSignedOut),
    observeForeground(releaseIfSignedOut),
    firebaseClient.auth.observeUser(user => {
      userId = user?.userId ?? null;
      releaseIfSignedOut();
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
