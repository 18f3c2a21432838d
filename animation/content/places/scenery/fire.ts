import type { AmbientSprite } from '../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Point, Shape, Transform } from '../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../engine/shapes/transforms';
import { showAtNight } from './lighting';
import {
  createSideLitGradient,
  drawGlow,
  fillCircle,
  getCircleBounds,
  LAMPLIGHT,
} from './primitives';

const FLAME_PATH =
  'M0 0C-18 0 -20 -16 -12 -27Q-11 -20 -7 -19C-10 -32 -2 -36 0 -46C10 -38 9 -30 8 -24Q12 -25 13 -30C21 -16 17 0 0 0Z';

export function drawTorch(transform: Transform, isLit: boolean): Shape {
  const flame = [fillPath(FLAME_PATH, { top: '#FF8A3D', bottom: '#FFF2A8' })];
  return transformShapes(transform, [
    showAtNight(isLit, [
      drawGlow({ x: 0, y: 0, r: 64, ry: 18 }, LAMPLIGHT, 0.55),
      drawGlow({ x: 0, y: -66, r: 40 }, '#FFB04D', 0.8),
      transformShapes({ y: -58, scale: 0.42 }, flame),
    ]),
    fillPath('M-1.6 0V-46L-6 -60H6L1.6 -46V0Z', createSideLitGradient('#B97F50', '#6B3F2E')),
    strokePath('M-6 -60H6M-4 -53H4', '#E8B877', 1.8),
  ]);
}

/** Returns flames that stand on `base` and sway against each other. */
export function createFlameSprites(base: Point, scale: number): AmbientSprite[] {
  const flames = [
    { colors: { top: '#FF4F3D', bottom: '#FF9A2E' }, transform: { scale }, periodMs: 1300 },
    {
      colors: { top: '#FFC83D', bottom: '#FFF6C2' },
      transform: { scale: scale * 0.62, scaleX: -1 },
      periodMs: 900,
    },
  ];
  return flames.map(({ colors, transform, periodMs }) => ({
    shapes: [transformShapes({ ...base, ...transform }, [fillPath(FLAME_PATH, colors)])],
    bounds: getCircleBounds({ x: base.x, y: base.y - 23 * scale, r: 25 * scale }),
    motion: { type: 'sway', pivot: base, degrees: 6, periodMs },
  }));
}

export function drawFirewood(transform: Transform): Shape {
  return transformShapes(
    transform,
    addMirrorImage([
      strokePath('M-16 3L14 -5', '#6B3F2E', 7),
      fillCircle({ x: -16, y: 3, r: 2.8 }, '#DDA56E'),
    ]),
  );
}
