import type { AuthApi } from '../../api/firebaseClient';
import type { Unsubscribe } from '../../services/deviceServices';
import type { KeyValueStorage } from '../session/sessionEnvironment';
import { ignoreFailure } from '../sync/failures';

const STORAGE_KEY = 'poppet/signedInUserId';

/**
 * Reports each change of the signed-in user's id, or null for no user. It starts with the saved
 * id, because Firebase Auth reloads the user over the network before its first report.
 */
export function observeSignedInUserId(
  { auth, storage }: { auth: AuthApi; storage: KeyValueStorage },
  listener: (userId: string | null) => void,
): Unsubscribe {
  let reportedUserId: string | null | undefined;
  let isSubscribed = true;

  function reportUserId(userId: string | null) {
    if (!isSubscribed || userId === reportedUserId) return;
    reportedUserId = userId;
    listener(userId);
  }

  storage.getItem(STORAGE_KEY).then(savedUserId => {
    if (savedUserId !== null && reportedUserId === undefined) reportUserId(savedUserId);
  }, ignoreFailure);

  const unsubscribe = auth.observeUser(user => {
    reportUserId(user?.userId ?? null);
    const write = user
      ? storage.setItem(STORAGE_KEY, user.userId)
      : storage.removeItem(STORAGE_KEY);
    write.catch(ignoreFailure);
  });

  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
