import { GIFEncoder, type Color } from 'gifenc';
import { createColorLookup } from './palette';
import { getBlue, getGreen, getRed, isVisible, packPixels } from './pixels';

/** A GIF has 256 palette entries, and the last one is transparent. */
export const MAX_COLOR_COUNT = 255;
const TRANSPARENT_INDEX = MAX_COLOR_COUNT;
const DISPOSAL_METHODS = { keep: 1, clear: 2 };

/** A pixel is encoded again when its channels have changed by more than this in total. */
const MAX_IGNORED_CHANGE = 12;

/**
 * Added to the channels of each 2 by 2 block, which hides the steps of a gradient. Unlike error
 * diffusion, a fixed pattern is the same in every frame, so it compresses and does not flicker.
 */
const DITHER_OFFSETS = [-3, 1, 3, -1];

/** Typical values. The scattered pixels of a change compress less well than a whole figure. */
const BYTES_PER_STORED_PIXEL = { changed: 1.05, whole: 0.7 };

interface GifOptions {
  width: number;
  height: number;
  frameDurationMs: number;
  palette: Color[];
  /** An opaque GIF stores only the pixels that differ from the previous frame. */
  isOpaque: boolean;
}

function isSimilar(first: number, second: number): boolean {
  if (first === second) return true;
  const change =
    Math.abs(getRed(first) - getRed(second)) +
    Math.abs(getGreen(first) - getGreen(second)) +
    Math.abs(getBlue(first) - getBlue(second));
  return change <= MAX_IGNORED_CHANGE;
}

/** Predicts the encoded size of a frame. A frame of a transparent GIF has no `previousBytes`. */
export function estimateFrameBytes(
  bytes: Uint8ClampedArray,
  previousBytes?: Uint8ClampedArray,
): number {
  const previousPixels = previousBytes && packPixels(previousBytes);
  const storedPixels = packPixels(bytes).filter(
    (pixel, index) =>
      isVisible(pixel) && !(previousPixels && isSimilar(pixel, previousPixels[index] ?? 0)),
  );
  return storedPixels.length * BYTES_PER_STORED_PIXEL[previousPixels ? 'changed' : 'whole'];
}

/** Encodes a looping GIF with one palette. A frame is RGBA bytes, row by row. */
export function createGifWriter({ width, height, frameDurationMs, palette, isOpaque }: GifOptions) {
  const encoder = GIFEncoder();
  const findColorIndex = createColorLookup(palette);
  const indexes = new Uint8Array(width * height);
  const shownPixels = new Int32Array(width * height);
  let isFirstFrame = true;

  function encodePixel(pixel: number, index: number): number {
    const isUnchanged = isOpaque && !isFirstFrame && isSimilar(pixel, shownPixels[index] ?? 0);
    if (isUnchanged || !isVisible(pixel)) return TRANSPARENT_INDEX;

    shownPixels[index] = pixel;
    const x = index % width;
    const y = (index - x) / width;
    const dither = DITHER_OFFSETS[(y % 2) * 2 + (x % 2)] ?? 0;
    return findColorIndex(
      getRed(pixel) + dither,
      getGreen(pixel) + dither,
      getBlue(pixel) + dither,
    );
  }

  return {
    addFrame(bytes: Uint8ClampedArray): void {
      const pixels = packPixels(bytes);
      for (let index = 0; index < pixels.length; index++)
        indexes[index] = encodePixel(pixels[index] ?? 0, index);
      encoder.writeFrame(indexes, width, height, {
        ...(isFirstFrame && {
          palette: Array.from(
            { length: MAX_COLOR_COUNT + 1 },
            (_, index) => palette[index] ?? [0, 0, 0],
          ),
        }),
        delay: frameDurationMs,
        transparent: !(isOpaque && isFirstFrame),
        transparentIndex: TRANSPARENT_INDEX,
        dispose: isOpaque ? DISPOSAL_METHODS.keep : DISPOSAL_METHODS.clear,
      });
      isFirstFrame = false;
    },

    finish(): Buffer {
      encoder.finish();
      return Buffer.from(encoder.bytes());
    },
  };
}
