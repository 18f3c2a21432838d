import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import {
  createSideLitGradient,
  drawGlow,
  drawGroundShadow,
  fillCircle,
  fillEllipse,
  WHITE,
} from '../../scenery/primitives';
import { copyShapes } from '../../scenery/repetition';

export function drawCypresses(transforms: Transform[]): Shape {
  return copyShapes(
    [
      drawGroundShadow({ x: 3, y: 0, r: 13 }),
      fillPath(
        'M0 -66C9 -50 16 -10 5 0H-5C-16 -10 -9 -50 0 -66Z',
        createSideLitGradient('#4FA86B', '#1F6B55'),
      ),
      strokePath('M-4 -40l1 -5M-6 -22l1 -5M1 -30v-5M-1 -11v-5', '#A5E08F', 1.2, 0.5),
    ],
    transforms,
  );
}

export function drawLotuses(transforms: Transform[]): Shape {
  const petal = fillPath('M0 0Q-6 -6 0 -13Q6 -6 0 0Z', { top: '#FF7FB0', bottom: '#FFEAF2' });
  return copyShapes(
    [
      fillEllipse({ x: 0, y: 0, rx: 14, ry: 3.6 }, '#3FA873'),
      copyShapes(
        [petal],
        [-68, 68, -34, 34, 0].map(rotate => ({ rotate })),
      ),
    ],
    transforms,
  );
}

export function drawPeacock(transform: Transform): Shape {
  const feather = [
    fillPath('M0 0L-6 -30Q-6 -40 0 -41Q6 -40 6 -30Z', { top: '#35C28F', bottom: '#0F6E6B' }),
    fillEllipse({ x: 0, y: -33, rx: 3.4, ry: 4.2 }, '#FFD257'),
    fillCircle({ x: 0, y: -32.5, r: 2.1 }, '#2452C9'),
  ];
  const fan = copyShapes(
    feather,
    Array.from({ length: 11 }, (_, index) => ({ rotate: index * 18 - 90 })),
  );
  return transformShapes(transform, [
    drawGroundShadow({ x: 0, y: 0, r: 28 }),
    copyShapes([fan], [{ y: -12 }, { y: -12, scale: 0.64 }]),
    strokePath('M-2 -6V0h-2M2 -6V0h2', '#C98F2E', 1),
    fillPath('M0 -5C-11 -6 -7 -17 -2 -22V-29A3.6 3.6 0 1 1 3 -28V-22C8 -17 10 -6 0 -5Z', {
      top: '#3F9BFF',
      bottom: '#2238B0',
    }),
    fillPath('M4 -32.5l4 1.5l-4 1.2z', '#FFD257'),
    fillCircle({ x: 1.8, y: -31.8, r: 0.8 }, WHITE),
  ]);
}

export function drawOilLamps(transforms: Transform[]): Shape {
  return copyShapes(
    [
      drawGlow({ x: 0, y: -6, r: 16 }, '#FFB84D', 0.85),
      fillPath('M-6 -3H6Q5 2 0 2Q-5 2 -6 -3Z', '#C9683F'),
      fillPath('M0 -3Q-4 -6 0 -12Q4 -6 0 -3Z', '#FFF2BF'),
    ],
    transforms,
  );
}
