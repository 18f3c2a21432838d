import { useEffect, useState } from 'react';
import { observeSignedInUserId } from '../state/account/observeSignedInUserId';
import { deviceEnvironment } from '../state/session/deviceEnvironment';
import { useServices } from './useServices';

/** Returns null if no user is signed in, and undefined until that is known. */
export function useSignedInUserId(): string | null | undefined {
  const { auth } = useServices().firebaseClient;
  const [userId, setUserId] = useState<string | null>();
  useEffect(
    () => observeSignedInUserId({ auth, storage: deviceEnvironment.storage }, setUserId),
    [auth],
  );
  return userId;
}
