import type { Bounds } from '../../shapes/shape';
import type { HitStop } from '../format/camera';
import type { Direction } from '../world';
import type { CameraFrame } from './frame';
import { clampNumber, mixNumbers } from './interpolation';
import type { Daylight, Motion } from './motion';
import { seekTrack } from './seekTrack';

export const STILL_CAMERA: CameraFrame = { x: 0, y: 0, zoom: 1, shake: { x: 0, y: 0 } };

const SHAKE_MS = 320;
const SHAKE_CYCLE_COUNT = 3;
const VERTICAL_SHAKE_FRACTION = 0.5;
const CATCH_UP_FACTOR = 2;

/** Returns the time of the keyframes that show at `timeMs`. */
export function applyHitStops(hitStops: HitStop[], timeMs: number): number {
  'worklet';
  for (const { atMs, durationMs } of hitStops) {
    const endMs = atMs + durationMs * (1 + CATCH_UP_FACTOR);
    if (timeMs <= atMs || timeMs >= endMs) continue;
    const progress = (timeMs - atMs - durationMs) / (durationMs * CATCH_UP_FACTOR);
    return mixNumbers(atMs, endMs, Math.max(0, progress));
  }
  return timeMs;
}

export function sampleCamera(motion: Motion, timeMs: number, direction: Direction): CameraFrame {
  'worklet';
  const shake = { x: 0, y: 0 };
  for (const { atMs, strength } of motion.shakes) {
    const progress = (timeMs - atMs) / SHAKE_MS;
    if (progress <= 0 || progress >= 1) continue;
    const amplitude = strength * (1 - progress);
    const phase = progress * SHAKE_CYCLE_COUNT * 2 * Math.PI;
    shake.x += amplitude * Math.sin(phase) * direction;
    shake.y += amplitude * Math.sin(1.5 * phase) * VERTICAL_SHAKE_FRACTION;
  }
  const { from, to, weight } = seekTrack(motion.camera, timeMs);
  return {
    x: mixNumbers(from.x, to.x, weight) * direction,
    y: mixNumbers(from.y, to.y, weight),
    zoom: Math.max(1, mixNumbers(from.zoom, to.zoom, weight)),
    shake,
  };
}

/** Returns the part of `scene` that `camera` shows. It never leaves `scene`, even in a shake. */
export function getVisibleBounds({ x, y, zoom, shake }: CameraFrame, scene: Bounds): Bounds {
  'worklet';
  const marginX = Math.abs(shake.x);
  const marginY = Math.abs(shake.y);
  const fraction = Math.min(
    1 / zoom,
    1 - (2 * marginX) / scene.width,
    1 - (2 * marginY) / scene.height,
  );
  const width = scene.width * fraction;
  const height = scene.height * fraction;
  const maxX = scene.x + scene.width - width - marginX;
  const maxY = scene.y + scene.height - height - marginY;
  return {
    x: clampNumber(x - width / 2, scene.x + marginX, maxX) - shake.x,
    y: clampNumber(y - height / 2, scene.y + marginY, maxY) - shake.y,
    width,
    height,
  };
}

export function sampleDaylight(motion: Motion, timeMs: number): Daylight {
  'worklet';
  const { from, to, weight } = seekTrack(motion.daylight, timeMs);
  return {
    night: mixNumbers(from.night, to.night, weight),
    day: mixNumbers(from.day, to.day, weight),
  };
}
