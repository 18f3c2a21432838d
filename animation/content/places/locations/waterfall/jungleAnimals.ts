import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { fillCircle, fillEllipse, SHADOW, WHITE } from '../../scenery/primitives';

export function drawToucan(transform: Transform): Shape {
  return transformShapes(transform, [
    strokePath('M-24 3Q10 -2 48 8', '#6B452F', 5),
    fillPath('M4 -4L14 16L19 13L11 -10C14 -24 8 -36 -1 -35C-12 -34 -12 -6 4 -1Z', {
      top: '#3F3D5F',
      bottom: '#1A1830',
    }),
    fillPath('M-6 -32Q3 -34 2 -24Q1 -15 -7 -14Q-10 -24 -6 -32Z', { top: WHITE, bottom: '#FFE36B' }),
    fillPath('M-6 -33Q-26 -38 -30 -22Q-18 -27 -7 -24Z', { top: '#FFD23D', bottom: '#FF7A2E' }),
    fillPath('M-24 -31.5Q-29 -28 -30 -22L-23 -24.3Z', '#D9363F'),
    fillCircle({ x: -2, y: -28.5, r: 2.4 }, '#4FC3F7'),
    fillCircle({ x: -2, y: -28.5, r: 1.3 }, SHADOW),
    strokePath('M-1 -3v4M4 -2v3', '#FFA53D', 1.8),
  ]);
}

export function drawHangingMonkey(transform: Transform): Shape {
  const furColor = '#9A5F3A';
  const faceColor = '#FFD6A8';
  return transformShapes(transform, [
    strokePath(
      'M-5 28Q-15 16 -8 0M5 29Q14 32 17 24M-3 42L-7 52l-3 1M4 42L9 50l3 -1',
      furColor,
      3.6,
    ),
    strokePath('M-5 41C-22 46 -26 30 -18 30Q-14 31 -16 35', furColor, 2.2),
    fillEllipse({ x: 0, y: 35, rx: 7.5, ry: 10 }, furColor),
    fillEllipse({ x: 0.5, y: 36, rx: 4.4, ry: 6.5 }, faceColor),
    strokePath('M-8 18v.1M12 18v.1', '#E0A578', 6),
    fillCircle({ x: 2, y: 18, r: 9.5 }, furColor),
    fillPath('M2 14C-5 8 -7 18 -4 20C-6 28 10 28 8 20C11 18 9 8 2 14Z', faceColor),
    strokePath('M-1 17v.5M5 17v.5', SHADOW, 1.9),
    strokePath('M-1 22q3 3 6 0', '#6B3A2A', 0.9),
  ]);
}

export function drawFrog(transform: Transform): Shape {
  return transformShapes(transform, [
    fillEllipse({ x: 0, y: 0, rx: 15, ry: 3.6 }, '#1F8F5F'),
    fillEllipse({ x: 0, y: -5, rx: 7, ry: 5.4 }, { top: '#A8EB4F', bottom: '#5CC23D' }),
    ...addMirrorImage([
      strokePath('M6 -4l3 2l-3 1.5', '#5CC23D', 2.4),
      fillCircle({ x: 3.8, y: -10, r: 2.8 }, '#A8EB4F'),
      fillCircle({ x: 3.8, y: -10, r: 1.3 }, SHADOW),
    ]),
    strokePath('M-3 -6q3 2.5 6 0', '#1F6B3F', 0.8),
  ]);
}
