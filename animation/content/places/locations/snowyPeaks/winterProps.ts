import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { traceArch } from '../../scenery/buildings';
import { applyLight, showAtNight } from '../../scenery/lighting';
import {
  createSideLitGradient,
  drawGlow,
  drawGroundShadow,
  fillCircle,
  LAMPLIGHT,
  WHITE,
} from '../../scenery/primitives';
import { repeatSegment } from '../../scenery/repetition';

const SNOW = { top: WHITE, bottom: '#D3E3FA' };

export function drawCabin(transform: Transform, light: string, isNight: boolean): Shape {
  return transformShapes(transform, [
    applyLight(light, [
      strokePath('M22 -82q-6 -8 0 -14t-2 -16', WHITE, 5, 0.55),
      fillPath('M16 -50V-76H28V-40Z', '#8F7F8F'),
      strokePath('M16 -76H28', WHITE, 4),
      fillPath('M-34 0V-38L0 -68L34 -38V0Z', createSideLitGradient('#C27F4F', '#8F5538')),
      strokePath(
        `${repeatSegment('h68', { x: -34, y: -35, count: 5, stepY: 7 })}M-28 -42H28M-20 -49H20`,
        '#5C3528',
        1,
        0.45,
      ),
      fillPath(`M7 0${traceArch(17, 30)}`, '#C9363F'),
      strokePath('M-40 -32L0 -66L40 -32', '#5C3528', 5),
      fillPath(
        'M0 -78Q26 -60 45 -38Q46 -30 38 -34Q32 -34 29 -42Q20 -44 16 -53Q6 -58 0 -66Q-8 -56 -15 -54Q-20 -44 -28 -43Q-32 -34 -38 -34Q-46 -30 -45 -38Q-26 -60 0 -78Z',
        SNOW,
      ),
      fillPath('M-44 4Q-34 -8 -18 -3Q0 -5 8 0Q34 -6 44 4Z', '#EDF4FF'),
    ]),
    showAtNight(isNight, [
      drawGlow({ x: -14, y: -21, r: 36 }, LAMPLIGHT, 0.75),
      drawGlow({ x: -14, y: 12, r: 50, ry: 13 }, LAMPLIGHT, 0.6),
    ]),
    fillPath(`M-24 -30H-5V-13H-24ZM-4.5 -42${traceArch(9, 11)}`, {
      top: '#FFF2BF',
      bottom: '#FFC45E',
    }),
    strokePath('M-24 -30H-5V-13H-24ZM-14.5 -30V-13M-24 -21.5H-5', '#5C3528', 1.5),
  ]);
}

export function drawSnowman(transform: Transform): Shape {
  const snowball = createSideLitGradient(WHITE, '#BFD3F2');
  return transformShapes(transform, [
    drawGroundShadow({ x: 4, y: -1, r: 24 }),
    strokePath('M-12 -40L-27 -50M-23 -47l-6 1M12 -40L26 -52M22 -48l6 1', '#6B3F2E', 1.6),
    fillCircle({ x: 0, y: -16, r: 18 }, snowball),
    fillCircle({ x: 0, y: -38, r: 13.5 }, snowball),
    fillCircle({ x: 0, y: -57, r: 10.5 }, snowball),
    strokePath('M-9 -48Q0 -44 9 -48M-6 -46L-8 -34', '#F0454F', 4.4),
    fillPath('M-12 -63v-3h4.5v-12h15v12h4.5v3z', '#33304F'),
    fillPath('M-7.5 -69h15v3h-15z', '#F0454F'),
    strokePath('M-3 -59v.1M5 -59v.1M2 -38v.1M2 -31v.1M2 -19v.1', '#33304F', 2.6),
    strokePath('M-3 -52.5q3 2 6 .5', '#33304F', 0.8),
    fillPath('M1 -57.5l12 2.5l-12 1.5z', '#FF8A2E'),
  ]);
}
