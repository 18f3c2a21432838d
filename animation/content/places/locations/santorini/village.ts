import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Point, Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { traceArch } from '../../scenery/buildings';
import { applyLight } from '../../scenery/lighting';
import { drawBlossom } from '../../scenery/meadow';
import {
  createSideLitGradient,
  drawGroundShadow,
  LAMPLIGHT,
  WHITE,
} from '../../scenery/primitives';
import {
  copyShapes,
  cycleColor,
  groupShapes,
  repeatSegment,
  scatterShapes,
} from '../../scenery/repetition';
import { drawFoliage } from '../../scenery/trees';

const WHITEWASH = createSideLitGradient(WHITE, '#CFDDF5');
const AEGEAN_BLUE = createSideLitGradient('#3D8CFA', '#1440B5');

function getOpeningColor(isNight: boolean): string {
  return isNight ? LAMPLIGHT : '#2563D4';
}

export function drawDomedChurch(transform: Transform, light: string, isNight: boolean): Shape {
  return transformShapes(transform, [
    applyLight(light, [
      strokePath('M0 -104V-121M-5 -115H5', WHITE, 2.4),
      fillPath('M-30 -76A30 30 0 0 1 30 -76Z', AEGEAN_BLUE),
      strokePath('M-22 -84Q-19 -96 -8 -100', '#A8D0FF', 2.4, 0.7),
      fillPath('M-31 -48V-73H-33V-77H33V-73H31V-48Z', WHITEWASH),
      fillPath('M-40 0V-49H40V0Z', WHITEWASH),
      strokePath('M-31 -49H31M-30 -72H30', '#A9BCE3', 1.2),
    ]),
    fillPath(
      `${repeatSegment(traceArch(6, 13), { x: -21, y: -54, count: 3, stepX: 18 })}M-8 0${traceArch(16, 36)}M-28 -22${traceArch(8, 14)}M20 -22${traceArch(8, 14)}`,
      getOpeningColor(isNight),
    ),
  ]);
}

export function drawBellTower(transform: Transform): Shape {
  const openings = `M-17 -26${traceArch(13, 22)}M4 -26${traceArch(13, 22)}M-6.5 -56${traceArch(13, 20)}`;
  const bell = [
    strokePath('M0 -14V1', '#7A5230', 1),
    fillPath('M-4.5 0Q-3 -2 -3 -6Q0 -11 3 -6Q3 -2 4.5 0Z', { top: '#F5C35C', bottom: '#B9822E' }),
  ];
  return transformShapes(transform, [
    copyShapes(bell, [{ x: -10.5, y: -34 }, { x: 10.5, y: -34 }, { y: -62 }]),
    {
      type: 'path',
      d: `M-23 0V-52Q-13 -52 -13 -62V-72A13 13 0 0 1 13 -72V-62Q13 -52 23 -52V0Z${openings}`,
      fill: WHITEWASH,
      fillRule: 'evenodd',
    },
    strokePath('M0 -85V-97M-4 -93H4', WHITE, 2),
    strokePath('M-23 -22H23', '#2563D4', 2),
  ]);
}

export function drawCliffHouses(corners: Point[], light: string, isNight: boolean): Shape {
  return groupShapes(
    corners.map((corner, index) =>
      transformShapes(corner, [
        applyLight(light, [
          fillPath(
            index % 2 === 0 ? 'M0 30V4Q12 -10 24 4V30Z' : 'M0 30V0H24V30Z',
            cycleColor([WHITE, '#FFE3C2', WHITE, WHITE, '#FFCFCB'], index),
          ),
          fillPath('M24 30V2L31 5V30Z', '#BCCCEC'),
        ]),
        fillPath(`M4 19${traceArch(6, 12)}M14 7h6v6h-6z`, getOpeningColor(isNight)),
      ]),
    ),
  );
}

export function drawBougainvillea(transforms: Transform[]): Shape {
  return copyShapes(
    [
      drawFoliage({ top: '#4FB06B', bottom: '#267A55' }, [{ x: -3, y: 5 }]),
      drawFoliage({ top: '#FF6FB8', bottom: '#D62A8A' }, [{ scale: 0.92 }]),
      scatterShapes({ x: -25, y: -14, width: 50, height: 34, count: 11 }, ({ x, y, index }) =>
        drawBlossom({ x, y, scale: 0.9 }, cycleColor(['#FF9ED2', '#F0479F'], index), '#FFF0D6'),
      ),
    ],
    transforms,
  );
}

export function drawAmphora(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 3, y: 0, r: 15 }),
    ...addMirrorImage([strokePath('M7 -28Q17 -29 12 -19', '#B9603A', 2)]),
    fillPath(
      'M-6 0Q-20 -18 -6 -27L-9 -32H9L6 -27Q20 -18 6 0Z',
      createSideLitGradient('#F0A06B', '#B9603A'),
    ),
    strokePath('M-11 -16l3.7 -3l3.7 3l3.6 -3l3.6 3l3.7 -3l3.7 3', '#FFF0D6', 1.1),
  ]);
}
