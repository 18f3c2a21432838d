import { VOICE_MIME_TYPE } from '@poppet/core';
import { splitIntoChunks } from '../../database/chunks';
import type { ServiceContext } from '../context';
import { consumeQuota } from '../quotas';
import { requireCaller } from '../users/users';
import { createMediaId } from './mediaIds';
import { validatePhoto } from './photoValidation';
import { validateVoice } from './voiceValidation';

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
  const chunks = splitIntoChunks(bytes);
  // The metadata goes first, so that account deletion finds the chunks of an interrupted upload.
  await database.mediaFiles.doc(mediaId).create({
    ownerId,
    mimeType,
    chunkCount: chunks.length,
    isSent: false,
    createdAt: context.getTime(),
  });
  for (const [index, chunk] of chunks.entries()) {
    await database.getMediaChunks(mediaId).doc(String(index)).create({ bytes: chunk });
  }
  return { mediaId };
}
