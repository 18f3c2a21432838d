import {
  FUNCTIONS_REGION,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
} from '@poppet/core';
import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { createAuthApi } from './authApi';
import type { FirebaseClient } from './firebaseClient';
import { createListenerApi } from './listenerApi';
import { createQueryApi } from './queryApi';
import { runRequest } from './runRequest';
import { createWriteApi } from './writeApi';

interface FirebaseClientConfig {
  options: FirebaseOptions & { projectId: string };
  authPersistence: Persistence;
  /** Defaults to the project's address on cloudfunctions.net. */
  functionsUrl?: string;
  /** The address that precedes the name of a callable. Defaults to `functionsUrl`. */
  callablesUrl?: string;
  /** Must be unique if one process creates several clients. */
  appName?: string;
  /** Receives the SDK instances before their first use. */
  configureSdk?: (sdk: { app: FirebaseApp; auth: Auth; firestore: Firestore }) => void;
}

export function createFirebaseClient({
  options,
  authPersistence,
  functionsUrl = `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
  callablesUrl = functionsUrl,
  appName,
  configureSdk,
}: FirebaseClientConfig): FirebaseClient {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const firestore = getFirestore(app);
  configureSdk?.({ app, auth, firestore });
  const functions = getFunctions(app);

  function callEndpoint<Name extends EndpointName>(name: Name, request: EndpointRequest<Name>) {
    const callable = httpsCallableFromURL<EndpointRequest<Name>, EndpointResponse<Name>>(
      functions,
      `${callablesUrl}/${name}`,
    );
    return runRequest(async () => (await callable(request)).data);
  }

  return {
    functionsUrl,
    auth: createAuthApi(auth),
    listeners: createListenerApi(firestore),
    queries: createQueryApi(firestore),
    writes: createWriteApi(firestore),
    callEndpoint,
    reconnect: () =>
      runRequest(async () => {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      }),
  };
}
