import { VOICE_MIME_TYPE } from '@poppet/core';
import type { ServiceContext } from '../context';
import { consumeQuota } from '../quotas';
import { requireCaller } from '../users/users';
import { createMediaId } from './mediaIds';
import { validatePhoto } from './photoValidation';
import { validateVoice } from './voiceValidation';

/** Below the Firestore document limit of 1 MiB. */
const CHUNK_BYTES = 900_000;

/** `declaredType` only selects the validation. The stored type is the one that `bytes` have. */
export async function uploadMedia(
  context: ServiceContext,
  ownerId: string,
  bytes: Buffer,
  declaredType?: string,
): Promise<{ mediaId: string }> {
  const { database } = context;
  const isVoice = declaredType === VOICE_MIME_TYPE;
  const mimeType = isVoice ? await validateVoice(bytes) : validatePhoto(bytes);
  requireCaller(await database.users.doc(ownerId).get());
  const quotaName = isVoice ? 'voiceUploads' : 'photoUploads';
  await consumeQuota(context, { userId: ownerId, quotaName });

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
