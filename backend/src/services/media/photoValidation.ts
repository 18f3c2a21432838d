import { AppError, MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PIXELS, type PhotoMimeType } from '@poppet/core';
import { imageSize } from 'image-size';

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

/** Reads only the header, and decodes no pixel. */
function readPixelSize(bytes: Buffer): { width: number; height: number } {
  try {
    return imageSize(bytes);
  } catch (error) {
    throw new AppError('photo_unreadable', `the image header is not valid: ${String(error)}`);
  }
}

/** Returns the type of `bytes`, or throws the reason why they are not an acceptable photo. */
export function validatePhoto(bytes: Buffer): PhotoMimeType {
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new AppError('photo_too_large', `size ${bytes.length} exceeds ${MAX_PHOTO_BYTES} bytes`);
  }
  // The signature comes first, so that the parsers for other formats never run.
  const mimeType = detectMimeType(bytes);
  const { width, height } = readPixelSize(bytes);
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
    throw new AppError(
      'photo_too_large',
      `a side of ${width}x${height} exceeds ${MAX_PHOTO_SIDE_PIXELS} pixels`,
    );
  }
  return mimeType;
}
