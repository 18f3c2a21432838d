import type { Prop } from '../../engine/clips/format/clip';
import { targetWorld } from '../../engine/clips/format/targets';
import { VECTOR_SPRITE_BOUNDS } from '../../engine/clips/world';
import { createVerticalGradient } from '../../engine/shapes/gradients';
import type { Shape } from '../../engine/shapes/shape';

const FADE_MS = 260;
const NIGHT_TINT: Shape[] = [
  {
    type: 'rect',
    ...VECTOR_SPRITE_BOUNDS,
    fill: createVerticalGradient('#02021A', '#0C0C48', '#1428B8'),
  },
];

/** Darkens the place from `fromMs` to `toMs`. A small sprite is scaled up to keep its bitmap small. */
export function createDimming(fromMs: number, toMs: number, opacity: number): Prop {
  return {
    art: NIGHT_TINT,
    size: 100,
    isLighting: true,
    entrance: 'cut',
    exit: 'cut',
    keyframes: [
      { atMs: fromMs, at: targetWorld(0, -300), layer: 'behind', scale: 12, opacity: 0 },
      { atMs: fromMs + FADE_MS, opacity },
      { atMs: toMs, moveMs: FADE_MS, opacity: 0 },
    ],
  };
}
