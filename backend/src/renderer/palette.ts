import { quantize, type Color } from 'gifenc';
import { isVisible, packPixels } from './pixels';

/** Prime, so that the sampled pixels do not form columns. */
const SAMPLE_STRIDE = 7;
const LEVEL_COUNT = 64;
const LEVEL_SIZE = 256 / LEVEL_COUNT;

/** Returns at most `colorCount` colors for the opaque pixels of `images`, which are RGBA bytes. */
export function selectColors(images: Uint8ClampedArray[], colorCount: number): Color[] {
  const samples: number[] = [];
  for (const pixels of images.map(packPixels)) {
    for (let index = 0; index < pixels.length; index += SAMPLE_STRIDE) {
      const pixel = pixels[index] ?? 0;
      if (isVisible(pixel)) samples.push(pixel);
    }
  }
  return quantize(new Uint8ClampedArray(new Int32Array(samples).buffer), colorCount);
}

function findNearestIndex(channels: Uint8Array, red: number, green: number, blue: number): number {
  let nearestOffset = 0;
  let minDistance = Infinity;
  for (let offset = 0; offset < channels.length; offset += 3) {
    const redError = (channels[offset] ?? 0) - red;
    const greenError = (channels[offset + 1] ?? 0) - green;
    const blueError = (channels[offset + 2] ?? 0) - blue;
    const distance = redError * redError + greenError * greenError + blueError * blueError;
    if (distance < minDistance) {
      minDistance = distance;
      nearestOffset = offset;
    }
  }
  return nearestOffset / 3;
}

function getLevel(value: number): number {
  return Math.min(LEVEL_COUNT - 1, Math.max(0, Math.floor(value / LEVEL_SIZE)));
}

function getLevelCenter(value: number): number {
  return getLevel(value) * LEVEL_SIZE + LEVEL_SIZE / 2;
}

/**
 * Returns a function that finds the index of the nearest color. It has 6 bits for each channel: the
 * 5 bits of gifenc's own lookup show as bands on skin.
 */
export function createColorLookup(palette: Color[]) {
  const channels = Uint8Array.from(palette.flat());
  const indexes = new Int16Array(LEVEL_COUNT ** 3).fill(-1);

  return (red: number, green: number, blue: number): number => {
    const key = (getLevel(red) * LEVEL_COUNT + getLevel(green)) * LEVEL_COUNT + getLevel(blue);
    if (indexes[key] === -1) {
      indexes[key] = findNearestIndex(
        channels,
        getLevelCenter(red),
        getLevelCenter(green),
        getLevelCenter(blue),
      );
    }
    return indexes[key] ?? 0;
  };
}
