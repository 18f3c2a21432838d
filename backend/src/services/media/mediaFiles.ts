import type { MediaMimeType } from '@poppet/core';
import type { Database } from '../../database/database';
import { retryOnConflict } from '../../database/writeConflicts';

interface MediaFile {
  mimeType: MediaMimeType;
  bytes: Buffer;
}

function getChunkRefs(database: Database, mediaId: string, chunkCount: number) {
  const chunks = database.getMediaChunks(mediaId);
  return Array.from({ length: chunkCount }, (_, index) => chunks.doc(String(index)));
}

export async function findMediaFile(
  database: Database,
  mediaId: string,
  { includeRemoved = false } = {},
): Promise<MediaFile | null> {
  const file = (await database.mediaFiles.doc(mediaId).get()).data();
  if (!file || (file.isRemoved && !includeRemoved)) return null;

  const chunks = await Promise.all(
    getChunkRefs(database, mediaId, file.chunkCount).map(
      async ref => (await ref.get()).data()?.bytes,
    ),
  );
  const isComplete = chunks.every(chunk => chunk !== undefined);
  return isComplete ? { mimeType: file.mimeType, bytes: Buffer.concat(chunks) } : null;
}

/** Does nothing unless `userId` uploaded the file. */
export async function markMediaFileSent(database: Database, userId: string, mediaId: string) {
  const fileRef = database.mediaFiles.doc(mediaId);
  if ((await fileRef.get()).data()?.ownerId === userId) await fileRef.update({ isSent: true });
}

/**
 * Does nothing unless `userId` uploaded the file. A file that is held as evidence is only hidden.
 */
export function deleteMediaFile(database: Database, userId: string, mediaId: string) {
  return retryOnConflict(async () => {
    const snapshot = await database.mediaFiles.doc(mediaId).get();
    const file = snapshot.data();
    if (file?.ownerId !== userId) return;

    const precondition = { lastUpdateTime: snapshot.updateTime };
    if (file.holdPaths?.length) {
      await snapshot.ref.update({ isRemoved: true }, precondition);
      return;
    }
    const batch = database.firestore.batch().delete(snapshot.ref, precondition);
    for (const chunkRef of getChunkRefs(database, mediaId, file.chunkCount)) batch.delete(chunkRef);
    await batch.commit();
  });
}

export async function deleteUnsentMediaFiles(database: Database, userId: string): Promise<void> {
  const query = database.mediaFiles.where('ownerId', '==', userId).where('isSent', '==', false);
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ id }) => deleteMediaFile(database, userId, id)));
}
