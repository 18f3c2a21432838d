import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { traceArch } from '../../scenery/buildings';
import { drawPalm } from '../../scenery/palm';
import {
  createSideLitGradient,
  drawGroundShadow,
  fillCircle,
  fillEllipse,
  SHADOW,
  WHITE,
} from '../../scenery/primitives';

function drawParasol(transform: Transform): Shape {
  return transformShapes(transform, [
    strokePath('M0 0V-86', '#FFF8EE', 3),
    fillPath(
      'M-42 -56C-36 -92 36 -92 42 -56Q30 -63 21 -56Q10 -63 0 -56Q-10 -63 -21 -56Q-30 -63 -42 -56Z',
      { top: '#FF8A80', bottom: '#F5535E' },
    ),
    fillPath(
      'M0 -83Q-18 -78 -21 -56Q-10 -63 0 -56ZM0 -83Q34 -82 42 -56Q30 -63 21 -56Q18 -78 0 -83Z',
      { top: WHITE, bottom: '#FFE9E4' },
    ),
  ]);
}

function drawSandcastle(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 3, y: 0, r: 24 }),
    strokePath('M0 -28V-40', '#8F5A3A', 1),
    fillPath('M0 -41l10 3l-10 4z', '#6C63FF'),
    fillPath(
      'M-20 0L-18 -19h3v3h3v-3h3V-11H-7L-6 -29h3v3h1.5v-3h3v3h1.5v-3h3L7 -11H9V-19h3v3h3v-3h3L20 0Z',
      createSideLitGradient('#F7CE8A', '#D9A05C'),
    ),
    fillPath(`M-3.5 0${traceArch(7, 9)}M-1.5 -16${traceArch(3, 5)}`, '#A9703E'),
  ]);
}

function drawSurfboard(transform: Transform): Shape {
  return transformShapes(transform, [
    fillPath(
      'M-7 0C-15 -30 -11 -62 0 -76C11 -62 15 -30 7 0Z',
      createSideLitGradient('#FFE36B', '#FFB03D'),
    ),
    fillPath('M-11.2 -38L10.6 -46L11.3 -36L-11.2 -28Z', '#FF6B6B'),
    strokePath('M0 -72V-2', WHITE, 1.2, 0.8),
  ]);
}

function drawCrab(transform: Transform): Shape {
  const side = [
    strokePath('M6 -3l5 1l1 3M4 -1l3 3M6 -6l5 -4M2.6 -8v-4', '#E8503F', 1.4),
    fillPath('M11 -9Q6 -14 10 -17L11.5 -13L14 -16.5Q17 -11 11 -9Z', '#FF6B52'),
    fillCircle({ x: 2.6, y: -12, r: 2 }, WHITE),
    fillCircle({ x: 2.4, y: -12, r: 1 }, SHADOW),
  ];
  return transformShapes(transform, [
    drawGroundShadow({ x: 0, y: 2, r: 14 }),
    ...addMirrorImage(side),
    fillEllipse({ x: 0, y: -4.5, rx: 8, ry: 5 }, { top: '#FF8566', bottom: '#E8503F' }),
    strokePath('M-2 -5q2 2 4 0', SHADOW, 0.8),
  ]);
}

export function drawBeachProps(): Shape[] {
  const towel = [
    fillPath('M326 238H384L394 254H316Z', '#4CB8F0'),
    strokePath('M338 239L333 253M355 239V253M372 239L377 253', WHITE, 3, 0.85),
  ];

  return [
    ...towel,
    drawCrab({ x: 42, y: 266 }),
    drawPalm({ x: 14, y: 238, scale: 1.05 }),
    drawSurfboard({ x: 40, y: 241, rotate: -7 }),
    drawParasol({ x: 368, y: 240, rotate: -10 }),
    drawSandcastle({ x: 195, y: 234, scale: 0.8 }),
  ];
}
