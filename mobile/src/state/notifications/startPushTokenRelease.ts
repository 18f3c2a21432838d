import type { EndpointRequest } from '@poppet/core';
import type { Unsubscribe } from '../../services/deviceServices';
import type { SessionEnvironment } from '../session/sessionEnvironment';
import type { SessionServices } from '../store';
import { ignoreFailure } from '../sync/failures';

const STORAGE_KEY = 'poppet/pushRegistration';

type PushRegistration = EndpointRequest<'releasePushToken'>;

/**
 * Stops the pushes of an account whose session ended without unregistering the token: offline, or
 * because Auth revoked it. It runs outside any session, until the server has confirmed the release.
 */
export function startPushTokenRelease(
  { firebaseClient, pushService }: Pick<SessionServices, 'firebaseClient' | 'pushService'>,
  { storage, observeConnectivity, observeForeground }: SessionEnvironment,
): Unsubscribe {
  /** Undefined until Auth has answered. */
  let userId: string | null | undefined;

  function storeRegistration(token: string) {
    if (!userId) return;
    const registration: PushRegistration = { userId, token };
    storage.setItem(STORAGE_KEY, JSON.stringify(registration)).catch(ignoreFailure);
  }

  async function releaseStoredRegistration() {
    const json = await storage.getItem(STORAGE_KEY);
    if (json === null) return;
    await firebaseClient.callEndpoint('releasePushToken', JSON.parse(json) as PushRegistration);
    // A user who signed in meanwhile has replaced the value.
    if (userId === null) await storage.removeItem(STORAGE_KEY);
  }

  function releaseIfSignedOut() {
    if (userId === null) releaseStoredRegistration().catch(ignoreFailure);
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
