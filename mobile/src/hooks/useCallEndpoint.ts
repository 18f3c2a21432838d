import { useCallback } from 'react';
import type { FirebaseClient } from '../api/firebaseClient';
import { useAppStore } from '../state/hooks';
import { requireConnection } from '../state/session/requireConnection';
import { useServices } from './useServices';

/** Returns `callEndpoint` for a signed-in screen. Without a connection it rejects at once. */
export function useCallEndpoint(): FirebaseClient['callEndpoint'] {
  const { firebaseClient } = useServices();
  const store = useAppStore();

  return useCallback(
    async (name, request) => {
      requireConnection(store.getState());
      return firebaseClient.callEndpoint(name, request);
    },
    [firebaseClient, store],
  );
}
