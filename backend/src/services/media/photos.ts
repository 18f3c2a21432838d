import type { PhotoMimeType } from '@poppet/core';
import type { Database } from '../../database/database';

interface Photo {
  mimeType: PhotoMimeType;
  bytes: Buffer;
}

function getChunkRefs(database: Database, mediaId: string, chunkCount: number) {
  const chunks = database.getMediaChunks(mediaId);
  return Array.from({ length: chunkCount }, (_, index) => chunks.doc(String(index)));
}

export async function findPhoto(database: Database, mediaId: string): Promise<Photo | null> {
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

/** Does nothing unless `userId` uploaded the photo. */
export async function markPhotoSent(database: Database, userId: string, mediaId: string) {
  const fileRef = database.mediaFiles.doc(mediaId);
  if ((await fileRef.get()).data()?.ownerId === userId) await fileRef.update({ isSent: true });
}

/** Does nothing unless `userId` uploaded the photo. */
export async function deletePhoto(database: Database, userId: string, mediaId: string) {
  const fileRef = database.mediaFiles.doc(mediaId);
  const file = (await fileRef.get()).data();
  if (file?.ownerId !== userId) return;

  const batch = database.firestore.batch().delete(fileRef);
  for (const chunkRef of getChunkRefs(database, mediaId, file.chunkCount)) batch.delete(chunkRef);
  await batch.commit();
}

export async function deleteUnsentPhotos(database: Database, userId: string): Promise<void> {
  const query = database.mediaFiles.where('ownerId', '==', userId).where('isSent', '==', false);
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ id }) => deletePhoto(database, userId, id)));
}
