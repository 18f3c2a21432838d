import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output/screenshots/clips');
const FRAME_COUNT = 8;

/** Two animation frames, which the views need to render after the clock is advanced. */
const RENDER_MS = 32;

/** Advances the paused clock of `page` through `durationMs`, and captures the area `clip`. */
export async function captureFrames(page, clip, durationMs) {
  const frames = [];
  while (frames.length < FRAME_COUNT) {
    await page.clock.fastForward(durationMs / FRAME_COUNT - RENDER_MS);
    await page.clock.runFor(RENDER_MS);
    frames.push(await page.screenshot({ clip, scale: 'css' }));
  }
  return frames;
}

/** Writes one row for each result of `captureFrames`. */
export async function saveFrameStrips(name, strips) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(strips.flat(), { join: { across: FRAME_COUNT, shim: 4 } }).toFile(
    path.join(OUTPUT_DIRECTORY, `${name}.png`),
  );
}
