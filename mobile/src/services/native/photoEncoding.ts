import { AppError, MAX_PHOTO_SIDE_PIXELS } from '@poppet/core';
import type { LocalPhoto, PickedPhotos } from '../deviceServices';

/** At this quality, a photo of the maximum dimensions stays well below MAX_PHOTO_BYTES. */
export const JPEG_QUALITY = 0.8;

interface PixelSize {
  width: number;
  height: number;
}

/** Fits a size within MAX_PHOTO_SIDE_PIXELS. It keeps the aspect ratio and never enlarges. */
export function getEncodedSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** JPEG turns transparent pixels black, so a photo of such a type is encoded as PNG if that fits. */
export function supportsTransparency(mimeType = ''): boolean {
  return ['image/png', 'image/webp', 'image/gif', 'image/avif'].includes(mimeType);
}

/** Rejects only if no file can be encoded. Some system pickers do not enforce `maxCount`. */
export async function encodePickedFiles<PickedFile>(
  files: PickedFile[],
  maxCount: number,
  encodePhoto: (file: PickedFile) => Promise<LocalPhoto>,
): Promise<PickedPhotos> {
  const photos: LocalPhoto[] = [];
  const errors: unknown[] = [];
  // One at a time, because a decoded photo holds tens of megabytes.
  for (const file of files.slice(0, maxCount)) {
    try {
      photos.push(await encodePhoto(file));
    } catch (error) {
      errors.push(error);
    }
  }
  if (photos.length === 0) {
    throw new AppError('photo_unreadable', `cannot encode any of the files: ${errors.join()}`);
  }
  const excessCount = Math.max(0, files.length - maxCount);
  return { photos, unreadableCount: errors.length, excessCount };
}
