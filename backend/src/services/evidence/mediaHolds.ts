import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { StoredEvent } from '../../database/documents';
import { retryOnConflict } from '../../database/writeConflicts';
import { deleteMediaFile } from '../media/mediaFiles';
import { getEventMediaIds } from '../media/mediaIds';

/** Keeps the files of `events` stored until `deleteEvidence` deletes `evidenceRef`. */
export async function holdEventMedia(
  database: Database,
  evidenceRef: DocumentReference,
  events: StoredEvent[],
): Promise<void> {
  const holdFile = (senderId: string, mediaId: string) =>
    retryOnConflict(async () => {
      const fileRef = database.mediaFiles.doc(mediaId);
      if ((await fileRef.get()).data()?.ownerId !== senderId) return;
      await fileRef.update({ holdPaths: FieldValue.arrayUnion(evidenceRef.path) });
    });
  await Promise.all(
    events.flatMap(event => getEventMediaIds(event).map(id => holdFile(event.senderId, id))),
  );
}

/** Deletes a report or a retained event, and the removed files that only it was holding. */
export async function deleteEvidence(database: Database, evidenceRef: DocumentReference) {
  const query = database.mediaFiles.where('holdPaths', 'array-contains', evidenceRef.path);
  for (const { id, ref } of (await query.get()).docs) {
    await ref.update({ holdPaths: FieldValue.arrayRemove(evidenceRef.path) });
    const file = (await ref.get()).data();
    if (file?.isRemoved) await deleteMediaFile(database, file.ownerId, id);
  }
  await evidenceRef.delete();
}
