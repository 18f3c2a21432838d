import { Timestamp } from 'firebase-admin/firestore';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeInBatches } from '../database/batches';
import { context } from './testContext';

function decodeValue(_key, value) {
  if (value?.$timestamp) return Timestamp.fromDate(new Date(value.$timestamp));
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

/**
 * What the services of release 1.0.0 stored, two days before START_TIME_MS and later. Ruby and Theo
 * are friends, with an event of each type. Ruby has a request from Søren, has invited
 * dan@example.com, and has reported her match Ian. Theo declined Bob Marley. Søren removed Bob
 * Marley and left Ian. The accounts `gone1` and `gone2` are deleted.
 */
export const RELEASED_DATA = JSON.parse(
  readFileSync(join(__dirname, 'releasedDataV1.json'), 'utf8'),
  decodeValue,
);

export async function loadReleasedData() {
  const { firestore } = context.database;
  await Promise.all(RELEASED_DATA.authUsers.map(user => context.auth.createUser(user)));
  await writeInBatches(firestore, Object.entries(RELEASED_DATA.documents), (batch, [path, data]) =>
    batch.set(firestore.doc(path), data),
  );
}
