import type { Bounds, Point } from '../shapes/shape';

/**
 * `drift` (to the right), `fall` and `rise` scroll a sprite through its bounds and wrap around.
 * `spin` turns it around the center of its bounds. `phase` is a fraction of the period.
 */
export type AmbientMotion = { periodMs: number; phase?: number } & (
  | { type: 'drift' | 'fall' | 'rise' | 'spin' }
  | { type: 'sway'; pivot: Point; degrees: number }
  | { type: 'bob'; distance: number }
  | { type: 'twinkle'; minOpacity: number }
);

interface AmbientFrame extends Point {
  rotate: number;
  opacity: number;
}

/** Returns the distance that a sprite scrolls in one period, in canvas units. */
export function getScrollVector(motion: AmbientMotion, bounds: Bounds): Point {
  'worklet';
  switch (motion.type) {
    case 'drift':
      return { x: bounds.width, y: 0 };
    case 'fall':
      return { x: 0, y: bounds.height };
    case 'rise':
      return { x: 0, y: -bounds.height };
    default:
      return { x: 0, y: 0 };
  }
}

export function sampleAmbientMotion(
  motion: AmbientMotion,
  bounds: Bounds,
  elapsedMs: number,
): AmbientFrame {
  'worklet';
  const progress = (elapsedMs / motion.periodMs + (motion.phase ?? 0)) % 1;
  const angle = progress * 2 * Math.PI;
  const restFrame = { x: 0, y: 0, rotate: 0, opacity: 1 };
  switch (motion.type) {
    case 'drift':
    case 'fall':
    case 'rise': {
      const scrollVector = getScrollVector(motion, bounds);
      return { ...restFrame, x: scrollVector.x * progress, y: scrollVector.y * progress };
    }
    case 'spin':
      return { ...restFrame, rotate: 360 * progress };
    case 'sway':
      return { ...restFrame, rotate: motion.degrees * Math.sin(angle) };
    case 'bob':
      return { ...restFrame, y: motion.distance * Math.sin(angle) };
    case 'twinkle':
      return { ...restFrame, opacity: 1 - ((1 - motion.minOpacity) * (1 - Math.cos(angle))) / 2 };
  }
}
