import { createFirebaseClient } from '@poppet/mobile/src/api/createFirebaseClient';
import type { FirebaseClient } from '@poppet/mobile/src/api/firebaseClient';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

const PROJECT_ID = 'demo-poppet';
const PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export const DEV_LINKS = {
  downloadUrl: 'https://poppet.test/download',
  supportEmail: 'support@poppet.test',
};

interface EmulatorClientOptions {
  host: string;
  authPersistence: Persistence;
  /** Must be unique if one process creates several clients. */
  appName?: string;
}

export function createEmulatorClient({
  host,
  authPersistence,
  appName,
}: EmulatorClientOptions): FirebaseClient {
  return createFirebaseClient({
    options: { projectId: PROJECT_ID, apiKey: 'demo-api-key' },
    authPersistence,
    appName,
    functionsUrl: `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`,
    configureSdk({ auth, firestore }) {
      connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
      connectFirestoreEmulator(firestore, host, PORTS.firestore);
    },
  });
}
