import type { ColorRamp } from '../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../engine/shapes/shape';
import { addMirrorImage } from '../../../engine/shapes/transforms';
import { copyShapes, repeatSegment } from './repetition';

/** Draws split tropical leaves, each 60 units long and pointing up from its stalk. */
export function drawTropicalLeaves(colors: ColorRamp, transforms: Transform[]): Shape {
  const half = fillPath(
    'M-.3 -14Q12 -6 19 -17L8 -22L21 -22Q23 -27 21 -32L8 -32L20 -37Q19 -42 15 -46L6 -42L12 -50Q7 -56 -.3 -62Z',
    colors,
  );
  return copyShapes(
    [
      strokePath('M0 0V-16', colors.bottom, 1.8),
      ...addMirrorImage([half]),
      strokePath('M0 -15V-54', '#DBFFB0', 0.9, 0.45),
    ],
    transforms,
  );
}

/** Draws vines that hang 70 units down from their transforms. */
export function drawVines(color: string, transforms: Transform[]): Shape {
  const leaves = repeatSegment('q-9 -2 -9 7q8 1 9 -7m0 6q9 -2 9 7q-8 1 -9 -7', {
    x: 0,
    y: 6,
    count: 5,
    stepY: 13,
  });
  return copyShapes(
    [strokePath('M0 0q2 16 0 32t0 32', color, 1.1), fillPath(leaves, color)],
    transforms,
  );
}
