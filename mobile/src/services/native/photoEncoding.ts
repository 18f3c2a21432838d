import { MAX_PHOTO_SIDE_PIXELS } from '@poppet/core';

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
