import type { Unsubscribe } from '../../services/deviceServices';
import { SIGNED_IN_USER_ID_KEY } from '../session/deviceStorageKeys';
import type { SessionServices } from '../store';

interface SignInObserver {
  /** Null for no user. */
  onUserId(userId: string | null): void;
  /** Follows `onUserId(null)` if the user did not sign out, also if the app was not running. */
  onSessionEnded(userId: string): void;
}

/**
 * Reports each change of the signed-in user's id. It starts with the saved id, because Firebase
 * Auth reloads the user over the network before its first report.
 */
export function observeSignedInUserId(
  { deviceStorage, errorReporter, firebaseClient }: SessionServices,
  { onUserId, onSessionEnded }: SignInObserver,
): Unsubscribe {
  let reportedUserId: string | null | undefined;
  let isSubscribed = true;
  let lastWrite = Promise.resolve();
  const reportError = (error: unknown) => errorReporter.reportError('storeSignedInUserId', error);

  function reportUserId(userId: string | null) {
    if (!isSubscribed || userId === reportedUserId) return;
    reportedUserId = userId;
    onUserId(userId);
  }

  async function storeUserId(userId: string | null) {
    if (userId !== null) return deviceStorage.setItem(SIGNED_IN_USER_ID_KEY, userId);

    // A sign-out removes the saved id before Auth reports null, so a remaining id means another
    // cause.
    const endedUserId = await deviceStorage.getItem(SIGNED_IN_USER_ID_KEY);
    if (endedUserId === null) return;
    await deviceStorage.removeItem(SIGNED_IN_USER_ID_KEY);
    onSessionEnded(endedUserId);
  }

  deviceStorage.getItem(SIGNED_IN_USER_ID_KEY).then(savedUserId => {
    if (savedUserId !== null && reportedUserId === undefined) reportUserId(savedUserId);
  }, reportError);

  const unsubscribe = firebaseClient.auth.observeUser(user => {
    const userId = user?.userId ?? null;
    reportUserId(userId);
    lastWrite = lastWrite.then(() => storeUserId(userId)).catch(reportError);
  });

  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
