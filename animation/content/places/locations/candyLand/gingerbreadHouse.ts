import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { traceArch } from '../../scenery/buildings';
import { drawGroundShadow, fillCircle, WHITE } from '../../scenery/primitives';
import { cycleColor, drawSeries, repeatSegment } from '../../scenery/repetition';
import { SPRINKLE_COLORS } from './sweets';

export function drawGingerbreadHouse(transform: Transform): Shape {
  const icing = [
    strokePath('M0 -88L39 -44', '#7A4535', 9),
    strokePath('M0 -92L41 -47', WHITE, 6),
    strokePath(repeatSegment('v4', { x: 5, y: -85, count: 6, stepX: 6.8, stepY: 7.5 }), WHITE, 5),
    drawSeries(4, index =>
      fillCircle(
        { x: 9 + index * 10, y: -87 + index * 11, r: 3.4 },
        cycleColor(SPRINKLE_COLORS, index),
      ),
    ),
    fillPath('M16 -34H28V-20H16Z', '#FFE98F'),
    strokePath('M16 -34H28V-20H16ZM22 -34V-20M16 -27H28M0 0H34', WHITE, 1.6),
  ];
  return transformShapes(transform, [
    drawGroundShadow({ x: 0, y: 1, r: 46 }),
    fillPath('M-34 0V-48L0 -86L34 -48V0Z', { top: '#B86F3F', bottom: '#DB9A5C' }),
    fillPath(`M-10 0${traceArch(20, 32)}`, { top: '#FF8FB8', bottom: '#F0558F' }),
    strokePath(`M-10 0${traceArch(20, 32)}M5 -14v.1`, WHITE, 2),
    fillPath('M0 -46C-15 -55 -6 -66 0 -59C6 -66 15 -55 0 -46Z', '#FF5C7F'),
    ...addMirrorImage(icing),
  ]);
}
