import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { showAtNight } from '../../scenery/lighting';
import {
  createSideLitGradient,
  drawGlow,
  drawGroundShadow,
  fillCircle,
  fillEllipse,
  LAMPLIGHT,
  WHITE,
} from '../../scenery/primitives';
import { copyShapes } from '../../scenery/repetition';

export function drawTent(transform: Transform, isNight: boolean): Shape {
  return transformShapes(transform, [
    showAtNight(isNight, [drawGlow({ x: 0, y: -24, r: 74 }, '#FFB04D', 0.55)]),
    drawGroundShadow({ x: -8, y: 0, r: 58 }),
    fillPath('M0 -72L-46 -66L-76 -6L-36 0Z', { top: '#F0683D', bottom: '#C9442F' }),
    fillPath('M0 -72Q16 -30 38 0H-36Q-14 -30 0 -72Z', { top: '#FFB54D', bottom: '#FF853D' }),
    fillPath(
      'M0 -56Q6 -22 19 0H-18Q-5 -22 0 -56Z',
      isNight ? { top: '#FFFBDB', bottom: LAMPLIGHT } : { top: '#5C2A33', bottom: '#8F4235' },
    ),
    ...addMirrorImage([fillPath('M0 -56Q5 -22 18 0L23 -16Q10 -30 0 -56Z', '#FFD98F')]),
    strokePath('M0 -72V-88M0 -70L52 2v4', '#F5E6CC', 1),
    fillPath('M.5 -88l13 4l-13 4z', '#2FC2B5'),
  ]);
}

export function drawGuitar(transform: Transform): Shape {
  return transformShapes(transform, [
    fillPath(
      'M0 0C-16 0 -14 -14 -8 -17C-12 -30 12 -30 8 -17C14 -14 16 0 0 0Z',
      createSideLitGradient('#F7BE6B', '#D1803A'),
    ),
    fillPath('M-1.6 -20V-44H-2.6V-52H2.6V-44H1.6V-20ZM-4 -8H4V-6H-4Z', '#5C3528'),
    fillCircle({ x: 0, y: -16, r: 3.6 }, '#4A2820'),
    strokePath('M-.6 -7V-48M.6 -7V-48', '#FFF0D6', 0.3),
  ]);
}

export function drawLogSeat(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 0, y: 0, r: 36 }),
    strokePath('M-22 -8H24', '#85523A', 16),
    strokePath('M-12 -12H10M0 -5H24', '#5C3528', 1),
    fillEllipse({ x: -25, y: -8, rx: 6, ry: 8 }, '#EBC08A'),
    strokePath('M-25 -12a3 4 0 1 0 .1 0', '#B9824F', 0.9),
  ]);
}

export function drawMushrooms(transforms: Transform[]): Shape {
  return copyShapes(
    [
      strokePath('M0 -2V-8', '#FFF0DB', 4),
      fillPath('M-8 -7C-8 -18 8 -18 8 -7Z', { top: '#FF6B5C', bottom: '#D9363A' }),
      strokePath('M-4 -10v.1M1 -13v.1M4 -9.5v.1', WHITE, 2),
    ],
    transforms,
  );
}
