import type { Shape, Transform } from '../../../../art/shape';
import { transformShapes } from '../../../../art/transforms';
import { traceArch } from '../../scenery/buildings';
import { drawPalm } from '../../scenery/palm';
import {
  createSideLitGradient,
  drawGroundShadow,
  fillPath,
  strokePath,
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

export function drawBeachProps(): Shape[] {
  const towel = [
    fillPath('M326 238H384L394 254H316Z', '#4CB8F0'),
    strokePath('M338 239L333 253M355 239V253M372 239L377 253', WHITE, 3, 0.85),
  ];
  const starfish = strokePath(
    'M44 264l1 -6M44 264l9 -2M44 264l6 5M44 264l-6 5M44 264l-9 -3',
    '#FF8A65',
    3.6,
  );
  return [
    ...towel,
    starfish,
    drawPalm({ x: 14, y: 238, scale: 1.05 }),
    drawParasol({ x: 368, y: 240, rotate: -10 }),
    drawSandcastle({ x: 195, y: 234, scale: 0.8 }),
  ];
}
