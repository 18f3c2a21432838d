import type { SKRSContext2D } from '@napi-rs/canvas';
import type { ComposedFrame } from '@poppet/animation/content/stills/createFrameComposer';
import type { Clip } from '@poppet/animation/engine/clips/format/clip';
import type { Bounds } from '@poppet/animation/engine/shapes/shape';
import { MAX_GIF_BYTES } from '@poppet/core';
import type { Color } from 'gifenc';
import { createView, drawFrame, getPixels, type Backdrop } from './drawFrame';
import { createGifWriter, estimateFrameBytes, MAX_COLOR_COUNT } from './gifWriter';
import { selectColors } from './palette';
import { drawWordmark } from './wordmark';

const MIN_FRAME_DURATION_MS = 50;
const MAX_FRAME_DURATION_MS = 80;
const GIF_TIME_UNIT_MS = 10;
const SAMPLE_COUNT = 14;
const SAMPLE_SCALE = 0.5;
/**
 * The avatars and props get the other colors, so that a colorful place causes no banding on faces.
 */
const BACKDROP_COLOR_COUNT = 110;
const WORDMARK_TO_WIDTH = 0.15;
/** The size of a file grows with this power of its width. */
const SIZE_EXPONENT = 1.5;
/** Below MAX_GIF_BYTES by a margin for the error of the size estimate. */
const TARGET_BYTES = 0.8 * MAX_GIF_BYTES;

interface Animation {
  clip: Clip;
  composeFrame: (timeMs: number) => ComposedFrame;
}

interface GifOptions {
  maxWidth: number;
  /** What a frame shows before the camera zooms in. */
  bounds: Bounds;
  /** Without one, the GIF is transparent and has no wordmark. */
  backdrop?: Backdrop;
}

/** Starts at the key moment, because messengers show the first frame until the GIF plays. */
export function listFrameTimes({ durationMs, keyMs }: Clip, intervalMs: number): number[] {
  const length = Math.round(durationMs / intervalMs);
  return Array.from({ length }, (_, index) => (keyMs + (index * durationMs) / length) % durationMs);
}

async function renderFrame(
  context: SKRSContext2D,
  frame: ComposedFrame,
  { bounds, backdrop }: GifOptions,
) {
  await drawFrame(context, frame, bounds, backdrop);
  if (backdrop) drawWordmark(context, context.canvas.width * WORDMARK_TO_WIDTH);
  return getPixels(context);
}

/** Chooses the palette and predicts the size of a frame from a few small frames. */
async function analyzeAnimation({ clip, composeFrame }: Animation, options: GifOptions) {
  const { bounds, backdrop, maxWidth } = options;
  const context = createView(bounds, Math.round(maxWidth * SAMPLE_SCALE));
  const fullImages = [];
  const layerImages = [];
  let sampleBytes = 0;
  for (const timeMs of listFrameTimes(clip, clip.durationMs / SAMPLE_COUNT)) {
    const frame = composeFrame(timeMs);
    const layerImage = await renderFrame(context, frame, { ...options, backdrop: undefined });
    layerImages.push(layerImage);
    if (backdrop) {
      const image = await renderFrame(context, frame, options);
      fullImages.push(image);
      const nextFrame = composeFrame((timeMs + MIN_FRAME_DURATION_MS) % clip.durationMs);
      sampleBytes += estimateFrameBytes(image, await renderFrame(context, nextFrame, options));
    } else {
      sampleBytes += estimateFrameBytes(layerImage);
    }
  }

  const backdropColors = backdrop ? selectColors(fullImages, BACKDROP_COLOR_COUNT) : [];
  return {
    palette: [
      ...backdropColors,
      ...selectColors(layerImages, MAX_COLOR_COUNT - backdropColors.length),
    ],
    frameBytes: sampleBytes / SAMPLE_COUNT / SAMPLE_SCALE ** SIZE_EXPONENT,
  };
}

async function encodeFrames(
  { clip, composeFrame }: Animation,
  options: GifOptions & { width: number; frameDurationMs: number; palette: Color[] },
) {
  const { bounds, backdrop, width, frameDurationMs, palette } = options;
  const context = createView(bounds, width);
  const { height } = context.canvas;
  const writer = createGifWriter({
    width,
    height,
    palette,
    frameDurationMs,
    isOpaque: backdrop !== undefined,
  });
  for (const timeMs of listFrameTimes(clip, frameDurationMs)) {
    writer.addFrame(await renderFrame(context, composeFrame(timeMs), options));
  }
  return writer.finish();
}

function fitWidth(width: number, byteCount: number): number {
  return Math.floor(width * Math.min(1, (TARGET_BYTES / byteCount) ** (1 / SIZE_EXPONENT)));
}

/** Returns a GIF of at most MAX_GIF_BYTES. Lowers the frame rate and the width to fit. */
export async function renderGif(animation: Animation, options: GifOptions): Promise<Buffer> {
  const { palette, frameBytes } = await analyzeAnimation(animation, options);
  const estimateBytes = (intervalMs: number) =>
    (frameBytes * animation.clip.durationMs) / intervalMs;
  const excess = Math.max(1, estimateBytes(MIN_FRAME_DURATION_MS) / TARGET_BYTES);
  const unitCount = Math.ceil((MIN_FRAME_DURATION_MS * Math.sqrt(excess)) / GIF_TIME_UNIT_MS);
  const frameDurationMs = Math.min(MAX_FRAME_DURATION_MS, unitCount * GIF_TIME_UNIT_MS);

  let width = fitWidth(options.maxWidth, estimateBytes(frameDurationMs));
  for (;;) {
    const bytes = await encodeFrames(animation, { ...options, width, frameDurationMs, palette });
    if (bytes.length <= MAX_GIF_BYTES) return bytes;
    width = fitWidth(width, bytes.length);
  }
}
