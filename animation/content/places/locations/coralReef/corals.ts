import type { ColorRamp, Fill } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import {
  drawGlow,
  drawGroundShadow,
  fillCircle,
  fillEllipse,
  SHADOW,
  WHITE,
} from '../../scenery/primitives';
import { copyShapes } from '../../scenery/repetition';

export function drawBranchCorals(color: string, transforms: Transform[]): Shape {
  const branches =
    'M0 0V-26Q0 -36 4 -50M0 -12Q-16 -16 -18 -38M-15 -25Q-24 -25 -27 -31M0 -18Q16 -20 19 -42M15 -28Q24 -28 28 -34M1 -34Q-8 -38 -8 -48';
  return copyShapes(
    [
      strokePath(branches, color, 6),
      transformShapes({ x: -1, y: -1 }, [strokePath(branches, WHITE, 1.6, 0.3)]),
    ],
    transforms,
  );
}

export function drawTubeSponges(colors: ColorRamp, transform: Transform): Shape {
  const tube = [
    fillPath('M-3 0L-6 -32Q0 -38 6 -32L3 0Z', colors),
    fillEllipse({ x: 0, y: -32, rx: 4, ry: 1.7 }, SHADOW, 0.4),
  ];
  return transformShapes(transform, [
    copyShapes(tube, [{}, { x: -6, rotate: -18, scale: 0.8 }, { x: 6, rotate: 16, scale: 0.68 }]),
  ]);
}

export function drawBrainCorals(colors: ColorRamp, transforms: Transform[]): Shape {
  return copyShapes(
    [
      fillPath('M-20 0C-22 -26 22 -26 20 0Q0 5 -20 0Z', colors),
      strokePath(
        'M-15 -3q-1 -9 5 -6t3 -5t7 1t7 -1t4 6t4 5M-9 -2q2 -5 5 -2t4 -3t4 3t5 2',
        WHITE,
        1.3,
        0.4,
      ),
    ],
    transforms,
  );
}

export function drawKelp(fill: Fill, transforms: Transform[]): Shape {
  return copyShapes(
    [fillPath('M-2 0C-16 -22 6 -34 -6 -56S4 -86 0 -104C16 -84 -2 -74 6 -54S-4 -22 4 0Z', fill)],
    transforms,
  );
}

export function drawClam(transform: Transform): Shape {
  const rib = fillPath('M0 -3L-5.5 -22Q0 -30 5.5 -22Z', { top: '#FFC9E6', bottom: '#C96FC4' });
  return transformShapes(transform, [
    drawGroundShadow({ x: 0, y: 4, r: 24 }),
    copyShapes(
      [rib],
      [-56, 56, -28, 28, 0].map(rotate => ({ rotate, scaleX: 1.15 })),
    ),
    fillPath('M-21 -5Q0 -10 21 -5Q16 5 0 5Q-16 5 -21 -5Z', { top: '#FFD9EE', bottom: '#D67FC9' }),
    drawGlow({ x: 0, y: -9, r: 20 }, WHITE, 0.8),
    fillCircle({ x: 0, y: -9, r: 5.5 }, { top: WHITE, bottom: '#DDE3FF' }),
  ]);
}
