import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

const clients = new Map();
let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${process.env.JEST_WORKER_ID}`,
    firestore: { rules: readFileSync(join(__dirname, '../../firestore.rules'), 'utf8') },
  });
  for (const userId of ['owner', 'partner', 'stranger']) {
    clients.set(userId, environment.authenticatedContext(userId).firestore());
  }
  clients.set('signedOut', environment.unauthenticatedContext().firestore());
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

export function seedDocuments(documentsByPath) {
  return environment.withSecurityRulesDisabled(context => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(documentsByPath))
      batch.set(doc(firestore, path), data);
    return batch.commit();
  });
}

export async function isAllowed(clientName, operation) {
  try {
    await operation(clients.get(clientName), clientName);
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/**
 * Tries `operation` as the owner, the partner, a stranger and a signed-out client. The owner goes
 * last, so that a successful write cannot be the reason why another client is denied.
 */
export async function getAllowedClients(operation) {
  const allowedClients = [];
  for (const clientName of [...clients.keys()].reverse()) {
    if (await isAllowed(clientName, operation)) allowedClients.unshift(clientName);
  }
  return allowedClients;
}
