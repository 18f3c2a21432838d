import type { MediaMimeType } from '@poppet/core';
import type { Database } from '../../database/database';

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
): Promise<MediaFile | null> {
  const file = (await database.mediaFiles.doc(mediaId).get()).data();
  if (!file) return null;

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

/** Does nothing unless `userId` uploaded the file. */
export async function deleteMediaFile(database: Database, userId: string, mediaId: string) {
  const fileRef = database.mediaFiles.doc(mediaId);
  const file = (await fileRef.get()).data();
  if (file?.ownerId !== userId) return;

  const batch = database.firestore.batch().delete(fileRef);
  for (const chunkRef of getChunkRefs(database, mediaId, file.chunkCount)) batch.delete(chunkRef);
  await batch.commit();
}

export async function deleteUnsentMediaFiles(database: Database, userId: string): Promise<void> {
  const query = database.mediaFiles.where('ownerId', '==', userId).where('isSent', '==', false);
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ id }) => deleteMediaFile(database, userId, id)));
}
