import { AppError, MAX_PHOTO_BYTES, type PhotoMimeType } from '@poppet/core';
import { requireCaller } from '../accounts/users';
import type { ServiceContext } from '../context';
import { consumeQuota } from '../quotas';
import { createMediaId } from './mediaIds';

/** Below the Firestore document limit of 1 MiB. */
const CHUNK_BYTES = 900_000;

const FILE_SIGNATURES: { mimeType: PhotoMimeType; prefix: Buffer }[] = [
  { mimeType: 'image/jpeg', prefix: Buffer.from('ffd8ff', 'hex') },
  { mimeType: 'image/png', prefix: Buffer.from('89504e470d0a1a0a', 'hex') },
];

function detectMimeType(bytes: Buffer): PhotoMimeType {
  const match = FILE_SIGNATURES.find(({ prefix }) =>
    prefix.equals(bytes.subarray(0, prefix.length)),
  );
  if (!match) throw new AppError('photo_unsupported_format', 'the body is not a JPEG or PNG file');
  return match.mimeType;
}

export async function uploadPhoto(
  context: ServiceContext,
  ownerId: string,
  bytes: Buffer,
): Promise<{ mediaId: string }> {
  const { database } = context;
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new AppError('photo_too_large', `size ${bytes.length} exceeds ${MAX_PHOTO_BYTES} bytes`);
  }
  const mimeType = detectMimeType(bytes);
  requireCaller(await database.users.doc(ownerId).get());
  await consumeQuota(context, { userId: ownerId, quotaName: 'photoUploads' });

  const mediaId = createMediaId();
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);
  // The metadata goes first, so that account deletion finds the chunks of an interrupted upload.
  await database.mediaFiles
    .doc(mediaId)
    .create({ ownerId, mimeType, chunkCount, isSent: false, createdAt: context.getTime() });
  for (let index = 0; index < chunkCount; index++) {
    const chunk = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    await database.getMediaChunks(mediaId).doc(String(index)).create({ bytes: chunk });
  }
  return { mediaId };
}
