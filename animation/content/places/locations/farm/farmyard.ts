import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { drawGroundShadow, fillCircle, fillEllipse, SHADOW, WHITE } from '../../scenery/primitives';
import { copyShapes, repeatRadially, repeatSegment } from '../../scenery/repetition';

export function drawCow(transform: Transform): Shape {
  const hide = { top: WHITE, bottom: '#E3DFEB' };
  const patchColor = '#3D3852';
  return transformShapes(transform, [
    drawGroundShadow({ x: 2, y: 0, r: 30 }),
    strokePath('M-12 -14V-3M-4 -14V-3M13 -14V-3M21 -14V-3', '#E3DFEB', 5.4),
    strokePath('M-13 -1.5h2M-5 -1.5h2M12 -1.5h2M20 -1.5h2M30 -18v3', patchColor, 3.6),
    strokePath('M24 -33Q31 -30 30 -18', '#E3DFEB', 1.6),
    fillPath('M-18 -24Q-18 -39 -4 -39H14Q26 -39 26 -24Q26 -11 14 -11H-6Q-18 -11 -18 -24Z', hide),
    fillPath(
      'M2 -39H15Q18 -30 10 -28Q1 -28 2 -39ZM26 -25Q16 -26 17 -18Q19 -13 23 -15Q26 -19 26 -25ZM-5 -21q7 -4 9 2t-5 6t-4 -8z',
      patchColor,
    ),
    transformShapes({ x: -18, y: -36, rotate: -6 }, [
      ...addMirrorImage([
        fillPath('M8 -7q8 -4 10 1q-5 5 -10 2z', patchColor),
        strokePath('M5 -10q3 -2 2 -6', '#F0C987', 2.4),
      ]),
      fillEllipse({ x: 0, y: 0, rx: 10.5, ry: 12 }, hide),
      fillEllipse({ x: 0, y: 7.5, rx: 10, ry: 6.4 }, '#FFB5BD'),
      strokePath('M-4.5 -3v.6M4.5 -3v.6', patchColor, 2.4),
      strokePath('M-3.5 7v.6M3.5 7v.6', '#D9738A', 2),
      fillPath('M-3 20q0 -6 3 -6t3 6z', '#F5B73D'),
    ]),
  ]);
}

export function drawHenWithChicks(transform: Transform): Shape {
  const chick = [
    strokePath('M0 -3.5v.1', '#FFE14D', 7),
    strokePath('M2 -8v.1', '#FFE14D', 5),
    fillPath('M4 -9l3 1l-3 1z', '#FF8A2E'),
    fillCircle({ x: 2.6, y: -8.6, r: 0.6 }, SHADOW),
  ];
  return transformShapes(transform, [
    strokePath('M-1 -5V0h2M3 -5V0h2', '#F59A2E', 1),
    strokePath('M6 -22v-1M9 -22v-1M10.5 -14v1', '#F0454F', 3),
    fillPath('M-11 -19Q-5 -12 2 -14Q2 -22 8 -22Q12 -21 11 -14Q12 -3 0 -3Q-11 -4 -11 -19Z', {
      top: WHITE,
      bottom: '#F5E3CF',
    }),
    strokePath('M-5 -10q4 5 9 0', '#DDBFA0', 1),
    fillPath('M11 -19l4 1.5l-4 1.5z', '#F59A2E'),
    fillCircle({ x: 8, y: -18.5, r: 0.8 }, SHADOW),
    copyShapes(chick, [
      { x: -18, scale: 0.85 },
      { x: -29, y: 1, scale: 0.85 },
    ]),
  ]);
}

export function drawSunflowers(transforms: Transform[]): Shape {
  return copyShapes(
    [
      strokePath('M0 0Q-2 24 0 56', '#3F8F45', 2),
      fillPath('M-1 26q-12 0 -13 -10q11 -1 13 10q10 -12 15 -6q-5 10 -15 8z', '#3F9E4F'),
      repeatRadially(12, [
        fillPath('M0 -3Q-4 -9 0 -13Q4 -9 0 -3Z', { top: '#FFE14D', bottom: '#FFAE1F' }),
      ]),
      fillCircle({ x: 0, y: 0, r: 5 }, { top: '#8F5A33', bottom: '#5C3528' }),
    ],
    transforms,
  );
}

export function drawFence(baseY: number): Shape[] {
  return [
    strokePath(`M0 ${baseY - 16}H390M0 ${baseY - 7}H390`, '#EBDDCB', 3),
    fillPath(
      repeatSegment('v-21l2.5 -3l2.5 3v21z', { x: 10, y: baseY, count: 15, stepX: 26 }),
      '#FFF9EE',
    ),
  ];
}

export function drawHayBales(transforms: Transform[]): Shape {
  return copyShapes(
    [
      drawGroundShadow({ x: 3, y: 0, r: 18 }),
      strokePath('M-4 -10H6', '#D9952F', 20),
      fillCircle({ x: -4, y: -10, r: 10 }, '#FFE699'),
      strokePath(
        'M-4 -10a1.5 1.5 0 0 1 3 0a3.6 3.6 0 0 1 -7.2 0a5.6 5.6 0 0 1 11.2 0',
        '#D9952F',
        1,
      ),
    ],
    transforms,
  );
}
