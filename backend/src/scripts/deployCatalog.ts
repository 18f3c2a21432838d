import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createDatabase } from '../database/database';
import { publishCatalog } from '../services/catalog/publishCatalog';

// The Firebase CLI sets this variable for its deploy hooks.
const projectId = process.env.GCLOUD_PROJECT;
if (!projectId) throw new Error('GCLOUD_PROJECT is not set');

const database = createDatabase(getFirestore(initializeApp({ projectId })));
void publishCatalog(database).then(({ itemCount }) =>
  console.log(`Published ${itemCount} catalog items to ${projectId}.`),
);
