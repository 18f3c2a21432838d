import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { traceArch } from '../../scenery/buildings';
import {
  createSideLitGradient,
  drawGroundShadow,
  fillCircle,
  fillEllipse,
} from '../../scenery/primitives';
import { repeatSegment } from '../../scenery/repetition';
import { drawWheels } from '../../scenery/wheels';

export function drawTaxi(transform: Transform): Shape {
  const checkers = repeatSegment('h2.5v5h2.5v-2.5h-5z', { x: -20, y: -22, count: 9, stepX: 5 });
  return transformShapes(transform, [
    drawGroundShadow({ x: 0, y: 0, r: 52 }),
    fillPath('M-5 -45l2 -6h13l2 6z', '#FFF7D6'),
    fillPath(
      'M-48 -8V-19Q-47 -26 -27 -28L-17 -43Q-15 -46 -10 -46H18Q23 -46 25 -42L33 -28Q48 -27 48 -19V-8Z',
      { top: '#FFE259', bottom: '#FFAE1F' },
    ),
    fillPath('M-21 -29L-13 -41H1V-29ZM5 -29V-41H19L26 -29Z', { top: '#44628F', bottom: '#9CCBEB' }),
    fillPath(checkers, '#26233A'),
    strokePath('M-49 -9H49', '#D5D9E8', 3.4),
    fillEllipse({ x: -45, y: -19, rx: 2.6, ry: 3.2 }, '#FFFDF0'),
    drawWheels([
      { x: -29, y: -8 },
      { x: 29, y: -8 },
    ]),
  ]);
}

export function drawHydrant(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 2, y: 0, r: 13 }),
    strokePath('M-9 -16H9M0 -32V-28', '#C22F3E', 4.6),
    fillPath(`M-6.5 0${traceArch(13, 31)}`, createSideLitGradient('#FF6B66', '#CF3342')),
    strokePath('M-8 -23H8M-8 -1H8', '#B02838', 2.4),
    fillCircle({ x: 0, y: -15, r: 3 }, '#FFB3A8'),
  ]);
}
