import { createFirebaseClient } from '@poppet/mobile/src/api/createFirebaseClient';
import type { FirebaseClient } from '@poppet/mobile/src/api/firebaseClient';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { DEFAULT_PORTS, getCallablesUrl, getFunctionsUrl, PROJECT_ID } from './emulatorAddresses';

export const DEV_LINKS = { supportEmail: 'support@poppet.test' };

interface EmulatorClientOptions {
  host: string;
  ports?: typeof DEFAULT_PORTS;
  authPersistence: Persistence;
  /** Must be unique if one process creates several clients. */
  appName?: string;
}

export function createEmulatorClient({
  host,
  ports = DEFAULT_PORTS,
  authPersistence,
  appName,
}: EmulatorClientOptions): FirebaseClient {
  return createFirebaseClient({
    options: { projectId: PROJECT_ID, apiKey: 'demo-api-key' },
    authPersistence,
    appName,
    functionsUrl: getFunctionsUrl(host, ports.functions),
    callablesUrl: getCallablesUrl(host, ports.functions),
    configureSdk({ auth, firestore }) {
      connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
      connectFirestoreEmulator(firestore, host, ports.firestore);
    },
  });
}
