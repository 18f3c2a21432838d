import type { Prop } from '../clips/clip';
import type { Target } from '../clips/targets';
import { drawRays } from '../gifts/rays';

/** The rays look the same after this rotation, so the loop has no seam. */
const RAY_SPACING_DEGREES = 30;

interface LoopingRaysOptions {
  color: string;
  size: number;
  at: Target;
  durationMs: number;
}

export function createLoopingRays({ color, size, at, durationMs }: LoopingRaysOptions): Prop {
  return {
    art: drawRays(color),
    size,
    keyframes: [
      { atMs: 0, layer: 'behind', at },
      { atMs: durationMs, ease: 'linear', degrees: RAY_SPACING_DEGREES },
    ],
  };
}
