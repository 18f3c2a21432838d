import type { ColorRamp } from '../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { createSideLitGradient, drawGroundShadow, fillCircle, SHADOW } from './primitives';
import { copyShapes } from './repetition';

function drawFrond(colors: ColorRamp): Shape[] {
  return [
    fillPath(
      'M0 0C18 -28 60 -26 78 14L68 3L67 11L58 -2L56 8L47 -5L44 6L36 -6L32 5L25 -5L21 4Q10 -1 0 4Z',
      colors,
    ),
    strokePath('M3 0C22 -19 54 -20 73 6', '#C9F59A', 0.8, 0.5),
  ];
}

export function drawPalm(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 12, y: 0, r: 32 }),
    fillPath(
      'M-9 0C-8 -60 2 -120 24 -166L33 -162C16 -116 10 -60 11 0Q1 4 -9 0Z',
      createSideLitGradient('#C88E5C', '#8F5A3A'),
    ),
    strokePath(
      'M-7 -20q8 5 17 1M-6 -40q8 5 16 2M-3.5 -60q7 5 15 2M0 -80q6 5 14 2M4 -100q6 5 13 3M9 -120q5 5 12 3M15.5 -140q4 4 10 3',
      SHADOW,
      2,
      0.16,
    ),
    transformShapes({ x: 28, y: -165 }, [
      copyShapes(drawFrond({ top: '#23A86C', bottom: '#14805A' }), [
        { rotate: 40, scale: 0.8 },
        { rotate: -38, scaleX: -1 },
        { rotate: -70, scale: 0.85 },
        { rotate: 66, scaleX: -1, scale: 0.8 },
      ]),
      copyShapes(drawFrond({ top: '#7BE383', bottom: '#2FB56F' }), [
        { rotate: 2 },
        { scaleX: -1 },
        { rotate: -34 },
        { rotate: 36, scaleX: -1 },
      ]),
      copyShapes(
        [fillCircle({ x: 0, y: 0, r: 6 }, { top: '#966040', bottom: '#5E3828' })],
        [
          { x: -6, y: 6 },
          { x: 6, y: 7 },
          { y: 13, scale: 0.9 },
        ],
      ),
    ]),
  ]);
}
