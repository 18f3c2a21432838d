import { useEffect, useState } from 'react';
import { observeSignedInUserId } from '../state/account/observeSignedInUserId';
import { resolveEndedSession, type SessionEndReason } from '../state/account/sessionEnd';
import { deviceEnvironment } from '../state/session/deviceEnvironment';
import { useServices } from './useServices';

interface SignInState {
  /** Null if no user is signed in, and undefined until that is known. */
  userId?: string | null;
  /** Set if the last session ended without a sign-out. */
  endReason?: SessionEndReason;
}

export function useSignInState(): SignInState {
  const services = useServices();
  const [state, setState] = useState<SignInState>({});

  useEffect(
    () =>
      observeSignedInUserId(services, {
        onUserId: userId => setState({ userId }),
        async onSessionEnded(userId) {
          const { storage } = deviceEnvironment;
          const endReason = await resolveEndedSession({ userId, services, storage });
          setState(current => (current.userId === null ? { userId: null, endReason } : current));
        },
      }),
    [services],
  );
  return state;
}
