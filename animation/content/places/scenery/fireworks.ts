import type { AmbientSprite } from '../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Point, Shape } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { drawGlow, fillCircle, getCircleBounds, WHITE } from './primitives';
import { repeatRadially } from './repetition';

const BURST_RADIUS = 32;

interface Firework extends Point {
  color: string;
  scale: number;
}

function drawBurst({ color, ...transform }: Firework): Shape {
  const outerRay = [
    fillPath('M0 -9L-1 -25H1Z', color),
    fillCircle({ x: 0, y: -28, r: 1.1 }, WHITE),
  ];
  const innerRay = [
    strokePath('M0 -6V-15', WHITE, 0.7, 0.8),
    fillCircle({ x: 0, y: -20, r: 1 }, color),
  ];
  return transformShapes(transform, [
    drawGlow({ x: 0, y: 0, r: BURST_RADIUS }, color, 0.55),
    repeatRadially(14, [...outerRay, transformShapes({ rotate: 13 }, innerRay)]),
  ]);
}

/** Returns bursts that light up in turn. Each `scale` is at most 1. */
export function createFireworkSprites(fireworks: Firework[]): AmbientSprite[] {
  return fireworks.map((firework, index) => ({
    shapes: [drawBurst(firework)],
    bounds: getCircleBounds({ ...firework, r: BURST_RADIUS }),
    motion: { type: 'twinkle', minOpacity: 0, periodMs: 3000, phase: index / fireworks.length },
  }));
}
