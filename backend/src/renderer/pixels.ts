const MIN_VISIBLE_ALPHA = 128;

/** Views RGBA bytes as one little-endian number for each pixel. */
export function packPixels({ buffer, byteOffset, length }: Uint8ClampedArray): Int32Array {
  return new Int32Array(buffer, byteOffset, length / Int32Array.BYTES_PER_ELEMENT);
}

export const getRed = (pixel: number) => pixel & 0xff;
export const getGreen = (pixel: number) => (pixel >> 8) & 0xff;
export const getBlue = (pixel: number) => (pixel >> 16) & 0xff;

/** A pixel of a GIF is either opaque or fully transparent. */
export const isVisible = (pixel: number) => pixel >>> 24 >= MIN_VISIBLE_ALPHA;
