import type { Point } from '../../shapes/shape';
import { applyEasing } from './easing';
import { getArcHeight } from './interpolation';
import type { Emitter } from './motion';

const FULL_TURN = 2 * Math.PI;
const GOLDEN_RATIO = 0.618034;
const ORBIT_FLATTENING = 0.25;
const SWAY_DISTANCE = 7;

/** Returns a value from -0.5 to 0.5. Consecutive seeds give values that are far apart. */
export function getScatter(seed: number): number {
  'worklet';
  const position = seed * GOLDEN_RATIO;
  return position - Math.round(position);
}

/** Returns the offset of a particle from the emitter. `span` leads to the end of a stream. */
export function getParticleOffset(
  emitter: Emitter,
  serialNumber: number,
  progress: number,
  span: Point,
): Point {
  'worklet';
  const { count, distance, spread } = emitter;
  const scatter = getScatter(serialNumber);
  const sway = Math.sin((progress + scatter) * FULL_TURN) * Math.min(SWAY_DISTANCE, spread / 8);
  switch (emitter.type) {
    case 'pop':
      return { x: 0, y: -distance * progress };
    case 'burst': {
      const angle = ((serialNumber + scatter / 2) / count - 0.25) * FULL_TURN;
      const radius = distance * (0.9 + scatter * 0.3) * applyEasing('decelerate', progress);
      return { x: Math.cos(angle) * radius, y: Math.sin(angle) * radius };
    }
    case 'rise':
      return { x: scatter * spread + sway, y: -distance * progress };
    case 'fall':
      return { x: scatter * spread, y: distance * progress * (0.6 + 0.4 * progress) };
    case 'orbit': {
      const angle = (serialNumber / count + progress) * FULL_TURN;
      return { x: Math.cos(angle) * distance, y: Math.sin(angle) * distance * ORBIT_FLATTENING };
    }
    case 'twinkle': {
      const angle = (scatter - 0.1) * FULL_TURN;
      return { x: Math.cos(angle) * distance, y: Math.sin(angle) * distance };
    }
    case 'stream':
      return {
        x: span.x * progress,
        y: (span.y + scatter * spread) * progress - distance * getArcHeight(progress),
      };
  }
}
