import type { Fill } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawGlow, fillCircle, fillEllipse, SHADOW, WHITE } from '../../scenery/primitives';
import {
  copyShapes,
  repeatSegment,
  scatterShapes,
  type ScatterArea,
} from '../../scenery/repetition';

export function drawClownfish(transforms: Transform[]): Shape {
  return copyShapes(
    [
      fillPath('M-9 0L-18 -6Q-21 0 -18 6ZM-6 -5Q-2 -13 5 -7ZM-3 6Q0 12 4 7Z', '#F0602A'),
      fillEllipse({ x: 0, y: 0, rx: 13, ry: 8 }, { top: '#FFA83D', bottom: '#FF702E' }),
      strokePath('M4 -6.2Q1.5 0 4 6.2M-5 -6Q-3 0 -5 6', WHITE, 2.8),
      fillCircle({ x: 8.5, y: -1.5, r: 1.4 }, SHADOW),
    ],
    transforms,
  );
}

export function drawFishSchool(area: ScatterArea, fill: Fill): Shape {
  const fish = [
    fillPath('M7 0Q1 -7 -5 -1L-9 -4V4L-5 1Q1 7 7 0Z', fill),
    fillCircle({ x: 3.6, y: -0.6, r: 0.7 }, SHADOW, 0.7),
  ];
  return scatterShapes(area, ({ x, y, variation }) =>
    transformShapes({ x, y, scale: 0.65 + variation * 0.35 }, fish),
  );
}

export function drawSeaTurtle(transform: Transform): Shape {
  const skin = { top: '#B5EB9A', bottom: '#6FC47F' };
  return transformShapes(transform, [
    fillPath('M-16 2Q-30 2 -31 10Q-20 12 -11 5ZM16 -3Q22 -13 32 -9Q39 -4 32 1Q24 3 16 4Z', skin),
    fillEllipse({ x: 0, y: 2, rx: 21, ry: 6 }, '#F5E6A8'),
    fillPath('M-23 2C-18 -20 16 -20 21 1Q0 6 -23 2Z', { top: '#5FAE6B', bottom: '#2A7F62' }),
    strokePath(
      'M-6 -12L-9 -5L-4 -1H4L9 -6L5 -13M-9 -5L-18 -5M9 -6L16 -6M-4 -1L-6 3M4 -1L7 3',
      '#BFEB9F',
      1,
      0.7,
    ),
    fillPath('M14 3Q14 20 -5 23Q4 13 4 4Z', skin),
    fillCircle({ x: 29, y: -5.5, r: 1.3 }, SHADOW),
    strokePath('M29 -1.5q3 1 5 -1', '#2A7F62', 0.7),
  ]);
}

export function drawJellyfish(transform: Transform, color: string): Shape {
  return transformShapes(transform, [
    drawGlow({ x: 0, y: 0, r: 36 }, color, 0.6),
    strokePath(
      repeatSegment('q-4 8 0 14t0 14', { x: -9, y: 2, count: 4, stepX: 6 }),
      color,
      1.3,
      0.8,
    ),
    fillPath(
      'M-15 2C-16 -20 16 -20 15 2Q11 6 7.5 2Q4 6 0 2Q-4 6 -7.5 2Q-11 6 -15 2Z',
      { top: WHITE, bottom: color },
      0.92,
    ),
    strokePath('M-5 -4v.4M5 -4v.4M-1.5 -2q1.5 1.4 3 0', '#4A2F8F', 1.3),
  ]);
}
