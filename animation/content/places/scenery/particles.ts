import { PLACE_BOUNDS, type AmbientSprite } from '../../../engine/places/placeArt';
import type { Shape } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { drawGlow, fillCircle, WHITE } from './primitives';
import { getVariation, scatterShapes } from './repetition';
import { drawSparkle } from './sky';

// Keeps a particle clear of the seam between a scrolling sprite and its copy.
const SEAM_MARGIN = 10;

interface ParticleField {
  type: 'fall' | 'rise';
  /** The time that a near particle takes to cross the canvas. */
  periodMs: number;
  count: number;
  maxDegrees?: number;
}

/** Returns a far and a near sheet of `particle` that cross the whole canvas at different speeds. */
export function createParticleSprites(
  { type, periodMs, count, maxDegrees = 0 }: ParticleField,
  particle: Shape[],
): AmbientSprite[] {
  const area = { ...PLACE_BOUNDS, y: SEAM_MARGIN, height: PLACE_BOUNDS.height - 2 * SEAM_MARGIN };
  return [0.6, 1].map((nearness, seed) => ({
    shapes: [
      scatterShapes({ ...area, seed, count }, ({ x, y, index, variation }) =>
        transformShapes(
          {
            x,
            y,
            scale: nearness * (0.7 + variation * 0.5),
            rotate: getVariation(index) * maxDegrees,
          },
          particle,
        ),
      ),
    ],
    bounds: PLACE_BOUNDS,
    motion: { type, periodMs: periodMs / nearness },
  }));
}

export function createFireflySprites(color: string): AmbientSprite[] {
  return [0, 1].map(seed => ({
    shapes: [
      scatterShapes({ x: 8, y: 108, width: 374, height: 124, count: 13, seed }, ({ x, y }) => [
        drawGlow({ x, y, r: 7 }, color, 0.8),
        fillCircle({ x, y, r: 1.1 }, '#FFFFE8'),
      ]),
    ],
    bounds: { ...PLACE_BOUNDS, y: 100, height: 140 },
    motion: { type: 'twinkle', minOpacity: 0, periodMs: 3600, phase: seed / 2 },
  }));
}

export function createStarSprites(): AmbientSprite[] {
  return [1, 2].map(seed => ({
    shapes: [
      scatterShapes(
        { x: 8, y: 8, width: 374, height: 104, count: 8, seed },
        ({ x, y, variation }) => [
          drawGlow({ x, y, r: 7 }, WHITE, 0.4),
          drawSparkle({ x, y, scale: 0.5 + variation * 0.5 }),
        ],
      ),
    ],
    bounds: { ...PLACE_BOUNDS, height: 120 },
    motion: { type: 'twinkle', minOpacity: 0.1, periodMs: 3200, phase: seed / 2 },
  }));
}
