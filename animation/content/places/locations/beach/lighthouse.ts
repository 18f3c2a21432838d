import { fillPath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { showAtNight } from '../../scenery/lighting';
import {
  createFadeGradient,
  createSideLitGradient,
  drawGlow,
  LAMPLIGHT,
  WHITE,
} from '../../scenery/primitives';
import { copyShapes } from '../../scenery/repetition';

export function drawLighthouse(transform: Transform, isNight: boolean): Shape {
  const beam = fillPath('M-1.5 0H1.5L13 96H-13Z', createFadeGradient('#FFF2BF', 0.75, 0));
  return transformShapes(transform, [
    showAtNight(isNight, [
      copyShapes(
        [beam],
        [
          { y: -37, rotate: 92 },
          { y: -37, rotate: -88 },
        ],
      ),
      drawGlow({ x: 0, y: -37, r: 18 }, LAMPLIGHT, 0.9),
    ]),
    fillPath('M-7.5 2L-4.5 -32H4.5L7.5 2Q0 4 -7.5 2Z', createSideLitGradient(WHITE, '#CFD3EB')),
    fillPath('M-3.2 -33V-41H3.2V-33Z', '#FFF2BF'),
    fillPath(
      'M-6.9 -5L-6.3 -12H6.3L6.9 -5ZM-5.7 -19L-5.1 -26H5.1L5.7 -19ZM-6.5 -31V-34H6.5V-31ZM-5.5 -40.5L0 -47L5.5 -40.5Z',
      '#F5606B',
    ),
  ]);
}
