import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { applyLight, showAtNight } from '../../scenery/lighting';
import {
  createSideLitGradient,
  drawGlow,
  fillEllipse,
  LAMPLIGHT,
  WHITE,
} from '../../scenery/primitives';
import { copyShapes } from '../../scenery/repetition';

const COPPER = createSideLitGradient('#9BE8CE', '#3FA592');
const COPPER_SHADE = '#2B8479';

function drawPedestal(): Shape[] {
  return [
    fillPath(
      'M-36 0V-10H-23V-17H-17L-14 -42H-17V-47H17V-42H14L17 -17H23V-10H36V0Z',
      createSideLitGradient('#F0DDC4', '#B39C92'),
    ),
    strokePath('M-7 -36v9M0 -36v9M7 -36v9', '#7E6A70', 2.6),
    strokePath('M-17 -17H17M-23 -10H23M-14 -42H14', '#7E6A70', 0.8, 0.6),
  ];
}

export function drawStatueOfLiberty(transform: Transform, isNight: boolean): Shape {
  const crownRays = [-78, -52, -26, 0, 26, 52, 78].map(rotate => ({ x: 1, y: -114, rotate }));
  return transformShapes(transform, [
    showAtNight(isNight, [drawGlow({ x: 0, y: -80, r: 46, ry: 76 }, '#8FFFE0', 0.35)]),
    applyLight(isNight ? '#B9A8C8' : WHITE, drawPedestal()),
    fillPath('M-10 -94L-16 -112L-18 -133H-13L-10 -114L-3 -103Z', COPPER),
    fillPath(
      'M-14 -47Q-10 -72 -11 -99Q-6 -105 -2 -105V-109H4V-105Q12 -103 13 -94Q11 -70 15 -47Z',
      COPPER,
    ),
    strokePath(
      'M9 -101Q2 -88 -10 -84M10 -90Q2 -76 -10 -72M-6 -68L-8 -49M1 -72V-49M7 -76L9 -49',
      COPPER_SHADE,
      1,
      0.6,
    ),
    fillPath('M13 -101L22 -98L17 -80L8 -83Z', '#7AD3BA'),
    strokePath('M11 -97L12 -84L16 -83', COPPER_SHADE, 3.2),
    copyShapes([fillPath('M-1.6 -5L0 -16L1.6 -5Z', '#6BC9B0')], crownRays),
    fillEllipse({ x: 1, y: -112, rx: 5.4, ry: 6.4 }, COPPER),
    strokePath('M-4.5 -115Q1 -120 6.5 -115', COPPER_SHADE, 1.8),
    fillPath('M-20.5 -138H-10.5L-13.5 -132H-17.5Z', COPPER_SHADE),
    drawGlow({ x: -15.5, y: -143, r: isNight ? 22 : 11 }, LAMPLIGHT, 0.9),
    fillPath('M-18 -138Q-22 -144 -14 -151Q-14 -146 -12 -144Q-11 -140 -13 -138Z', {
      top: '#FFF08A',
      bottom: '#FFA52E',
    }),
  ]);
}
