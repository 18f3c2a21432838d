import type { SKRSContext2D } from '@napi-rs/canvas';
import type { ComposedFrame } from '@poppet/animation/content/stills/createFrameComposer';
import type { Clip } from '@poppet/animation/engine/clips/format/clip';
import { getVisibleBounds } from '@poppet/animation/engine/clips/sampler/sampleCamera';
import type { Bounds } from '@poppet/animation/engine/shapes/shape';
import { MAX_GIF_BYTES } from '@poppet/core';
import { createView, drawLayers, getPixels, showBounds, type Backdrop } from './drawFrame';
import { createGifWriter, MAX_COLOR_COUNT } from './gifWriter';
import { selectColors } from './palette';
import { drawWordmark } from './wordmark';

const MIN_FRAME_DURATION_MS = 50;
const MAX_FRAME_COUNT = 80;
const GIF_TIME_UNIT_MS = 10;
const PALETTE_FRAME_INTERVAL = 8;
/** The avatars and props get the other colors, so that a colorful place causes no banding on faces. */
const BACKDROP_COLOR_COUNT = 95;
const WORDMARK_TO_WIDTH = 0.15;
/** The size of a file falls a little more slowly than its pixel count. */
const RETRY_WIDTH_MARGIN = 0.92;

interface Film {
  frames: ComposedFrame[];
  frameDurationMs: number;
}

interface GifOptions {
  width: number;
  /** What a frame shows before the camera zooms in. */
  bounds: Bounds;
  /** Without one, the GIF is transparent and has no wordmark. */
  backdrop?: Backdrop;
}

/** Starts at the key moment, because messengers show the first frame until the GIF plays. */
export function composeFilm(
  { durationMs, keyMs }: Clip,
  composeFrame: (timeMs: number) => ComposedFrame,
): Film {
  const unitCount = Math.ceil(durationMs / MAX_FRAME_COUNT / GIF_TIME_UNIT_MS);
  const frameDurationMs = Math.max(MIN_FRAME_DURATION_MS, unitCount * GIF_TIME_UNIT_MS);
  const length = Math.round(durationMs / frameDurationMs);
  const frames = Array.from({ length }, (_, index) =>
    composeFrame((keyMs + (index * durationMs) / length) % durationMs),
  );
  return { frames, frameDurationMs };
}

function clearView(context: SKRSContext2D, bounds: Bounds): void {
  context.reset();
  showBounds(context, bounds);
}

async function createPalette(frames: ComposedFrame[], { width, bounds, backdrop }: GifOptions) {
  const context = createView(bounds, width);
  const layerImages = [];
  const backdropImages = [];
  for (const frame of frames.filter((_, index) => index % PALETTE_FRAME_INTERVAL === 0)) {
    clearView(context, bounds);
    await drawLayers(context, frame.layers);
    layerImages.push(getPixels(context));
    if (!backdrop) continue;

    // The layers are drawn again, because a translucent one changes the colors of the place.
    backdrop(context, frame.daylight);
    await drawLayers(context, frame.layers);
    drawWordmark(context, width * WORDMARK_TO_WIDTH);
    backdropImages.push(getPixels(context));
  }
  const backdropColors = backdrop ? selectColors(backdropImages, BACKDROP_COLOR_COUNT) : [];
  return [...backdropColors, ...selectColors(layerImages, MAX_COLOR_COUNT - backdropColors.length)];
}

/** Returns a GIF of at most MAX_GIF_BYTES, which is narrower than `options.width` if it has to be. */
export async function renderGif(film: Film, options: GifOptions): Promise<Buffer> {
  const { bounds, backdrop } = options;
  const palette = await createPalette(film.frames, options);

  for (let width = options.width; ;) {
    const context = createView(bounds, width);
    const { height } = context.canvas;
    const writer = createGifWriter({
      width,
      height,
      palette,
      frameDurationMs: film.frameDurationMs,
      isOpaque: backdrop !== undefined,
    });
    for (const { camera, daylight, layers } of film.frames) {
      clearView(context, backdrop ? getVisibleBounds(camera, bounds) : bounds);
      backdrop?.(context, daylight);
      await drawLayers(context, layers);
      if (backdrop) drawWordmark(context, width * WORDMARK_TO_WIDTH);
      writer.addFrame(getPixels(context));
    }
    const bytes = writer.finish();
    if (bytes.length <= MAX_GIF_BYTES) return bytes;
    width = Math.floor(width * Math.sqrt(MAX_GIF_BYTES / bytes.length) * RETRY_WIDTH_MARGIN);
  }
}
