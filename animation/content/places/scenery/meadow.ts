import type { ColorRamp, Fill } from '../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { fillCircle, fillEllipse, SHADOW, WHITE } from './primitives';
import { copyShapes, cycleColor, groupShapes, scatterShapes, type ScatterArea } from './repetition';

/** Draws gently rolling grass from about `topY` to the bottom of the canvas. */
export function drawLawn(topY: number, colors: ColorRamp): Shape {
  const tuft = [fillPath('M-3 0L-5 -5L-1 -2L0 -7L1.5 -2L5 -5L3 0Z', SHADOW, 0.1)];
  return groupShapes([
    fillPath(`M0 ${topY}q100 -9 195 -2t195 -3V280H0Z`, colors),
    scatterShapes({ x: 0, y: topY + 8, width: 390, height: 272 - topY, count: 30 }, ({ x, y }) =>
      transformShapes({ x, y, scale: 0.45 + (y - topY) / 110 }, tuft),
    ),
  ]);
}

export function drawBlossom(
  transform: Transform,
  petalColor: string,
  centerColor = '#FFC83D',
): Shape {
  return transformShapes(transform, [
    strokePath('M0 -2.4v.1M2.3 -.7v.1M1.4 1.9v.1M-1.4 1.9v.1M-2.3 -.7v.1', petalColor, 3.1),
    fillCircle({ x: 0, y: 0, r: 1.3 }, centerColor),
  ]);
}

export function drawFlowers(area: ScatterArea, petalColors: string[]): Shape {
  return scatterShapes(area, ({ x, y, index, variation }) => [
    strokePath(`M${x} ${y}q1 4 0 8l3 -3`, '#2F8F52', 0.9),
    drawBlossom({ x, y, scale: 0.65 + variation * 0.4 }, cycleColor(petalColors, index)),
  ]);
}

/** Draws clumps of long blades, each about 30 units tall. */
export function drawTallGrass(fill: Fill, transforms: Transform[]): Shape {
  return copyShapes(
    [
      fillPath(
        'M-7 0Q-9 -12 -17 -19Q-8 -16 -4 -6Q-4 -20 -9 -28Q-1 -21 0 -8Q1 -22 6 -32Q5 -18 4 -6Q8 -17 17 -21Q9 -12 7 0Z',
        fill,
      ),
    ],
    transforms,
  );
}

export function drawRocks(colors: ColorRamp, transforms: Transform[]): Shape {
  return copyShapes(
    [
      fillPath('M-15 0Q-16 -8 -9 -13Q0 -18 8 -13Q16 -8 15 0Q0 4 -15 0Z', colors),
      fillPath('M-11 -8Q-4 -17 6 -12Q-3 -7 -11 -8Z', WHITE, 0.22),
    ],
    transforms,
  );
}

/** Draws a patch of bare earth under the avatars, with a ragged edge and pebbles. */
export function drawClearing(colors: ColorRamp): Shape {
  const edge =
    'M52 280Q38 268 66 262Q50 252 84 246Q88 236 126 235Q140 224 182 226Q226 220 250 231Q296 230 302 242Q338 246 326 258Q356 266 340 280Z';
  return groupShapes([
    transformShapes({ y: -1.5 }, [fillPath(edge, SHADOW, 0.12)]),
    fillPath(edge, colors),
    scatterShapes({ x: 92, y: 242, width: 210, height: 36, count: 22 }, ({ x, y, variation }) =>
      fillEllipse({ x, y, rx: 1 + variation * 2.4, ry: 0.6 + variation * 0.6 }, SHADOW, 0.11),
    ),
  ]);
}
