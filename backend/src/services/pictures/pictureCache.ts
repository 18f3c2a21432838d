import { PICTURE_RETENTION_DAYS } from '@poppet/core';
import { splitIntoChunks } from '../../database/chunks';
import { getHashedId } from '../../database/hashedId';
import { addDaysToTime } from '../calendarDays';
import type { ServiceContext } from '../context';
import type { Picture, PictureFile } from '../picture';

export interface PictureEntry {
  picture: Picture;
  /** The users whom the picture shows. Deleting either account deletes the file. */
  userIds: string[];
}

/** A file that expires sooner is rendered again, because its download could otherwise fail. */
const MIN_REMAINING_DAYS = 0.01;

export function getPictureId({ picture, userIds }: PictureEntry): string {
  return getHashedId(JSON.stringify({ picture, userIds }));
}

/** Firestore can take a day to delete an expired document, so this checks `expiresAt` too. */
export async function findPictureFile(
  { database, getTime }: ServiceContext,
  pictureId: string,
): Promise<PictureFile | null> {
  const { docs } = await database.pictureChunks.where('pictureId', '==', pictureId).get();
  const first = docs[0]?.data();
  // An expired, larger version of the file can have left further chunks.
  const chunks = docs.slice(0, first?.chunkCount).map(snapshot => snapshot.data());
  if (!first || chunks.length !== first.chunkCount || first.expiresAt <= getTime()) return null;
  return { mimeType: first.mimeType, bytes: Buffer.concat(chunks.map(chunk => chunk.bytes)) };
}

export async function isPictureCached({ database, getTime }: ServiceContext, pictureId: string) {
  const firstChunkRef = database.pictureChunks.doc(`${pictureId}_0`);
  const [chunk] = await database.firestore.getAll(firstChunkRef, { fieldMask: ['expiresAt'] });
  return chunk?.get('expiresAt') > addDaysToTime(getTime(), MIN_REMAINING_DAYS);
}

export async function renderIntoCache(
  context: ServiceContext,
  entry: PictureEntry,
): Promise<PictureFile> {
  const { database } = context;
  const renderer = await context.loadRenderer();
  const file = await renderer.renderPicture(entry.picture);

  const pictureId = getPictureId(entry);
  const chunks = splitIntoChunks(file.bytes);
  const expiresAt = addDaysToTime(context.getTime(), PICTURE_RETENTION_DAYS);
  const batch = database.firestore.batch();
  for (const [index, bytes] of chunks.entries()) {
    batch.set(database.pictureChunks.doc(`${pictureId}_${index}`), {
      pictureId,
      userIds: entry.userIds,
      mimeType: file.mimeType,
      chunkCount: chunks.length,
      bytes,
      expiresAt,
    });
  }
  await batch.commit();
  return file;
}

export async function getPictureFile(
  context: ServiceContext,
  entry: PictureEntry,
): Promise<PictureFile> {
  return (await findPictureFile(context, getPictureId(entry))) ?? renderIntoCache(context, entry);
}
