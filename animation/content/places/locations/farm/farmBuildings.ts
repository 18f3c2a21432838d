import type { AmbientSprite } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { traceArch } from '../../scenery/buildings';
import { drawStringLights } from '../../scenery/garlands';
import { applyLight, showAtNight } from '../../scenery/lighting';
import {
  createSideLitGradient,
  drawGlow,
  drawGroundShadow,
  fillCircle,
  getCircleBounds,
  LAMPLIGHT,
  SHADOW,
} from '../../scenery/primitives';
import { repeatRadially, repeatSegment } from '../../scenery/repetition';

const TRIM_COLOR = '#FFF6E8';
const WINDMILL_HUB = { x: 195, y: 66 };

export function drawBarn(transform: Transform, light: string, isNight: boolean): Shape {
  const roofline = 'M-48 -56L-33 -90L0 -108L33 -90L48 -56';
  return transformShapes(transform, [
    applyLight(light, [
      drawGroundShadow({ x: 14, y: 0, r: 66 }),
      fillPath(`M40 0${traceArch(30, 112)}`, createSideLitGradient('#E6ECF5', '#9AA8C4')),
      strokePath(
        repeatSegment('q15 4 29 0', { x: 40.5, y: -96, count: 6, stepY: 16 }),
        '#7F8CAD',
        0.9,
      ),
      fillPath('M-44 0V-60L-31 -88L0 -105L31 -88L44 -60V0Z', { top: '#F05A50', bottom: '#C2333A' }),
      strokePath(
        `${repeatSegment('v-58', { x: -36, y: 0, count: 10, stepX: 8 })}${repeatSegment('v-28', { x: -28, y: -58, count: 8, stepX: 8 })}`,
        SHADOW,
        0.7,
        0.15,
      ),
      fillPath('M-24 0V-44H24V0Z', '#A82A35'),
      strokePath(
        'M-24 -1V-44H24V-1ZM0 -44V-1L-24 -44M0 -1L24 -44M-24 -1L0 -44L24 -1M-43 -54H43',
        TRIM_COLOR,
        2.4,
      ),
      transformShapes({ y: -3 }, [strokePath(roofline, '#5C4A63', 6)]),
      strokePath(roofline, TRIM_COLOR, 3),
    ]),
    showAtNight(isNight, [
      drawGlow({ x: 0, y: -72, r: 36 }, LAMPLIGHT, 0.75),
      drawStringLights(
        { start: { x: -44, y: -55 }, end: { x: 44, y: -55 }, sag: 6, count: 7 },
        true,
      ),
    ]),
    fillPath(`M-9 -63${traceArch(18, 23)}`, isNight ? LAMPLIGHT : '#5C2A33'),
    strokePath(`M-9 -63${traceArch(18, 23)}M0 -63V-86M-9 -74H9`, TRIM_COLOR, 1.8),
  ]);
}

export function drawWindmillTower(light: string, isNight: boolean): Shape {
  return transformShapes(WINDMILL_HUB, [
    applyLight(light, [
      fillPath('M-20 92L-11 6H11L20 92Q0 96 -20 92Z', createSideLitGradient(TRIM_COLOR, '#D6BFB0')),
      fillPath('M-14 8Q-13 -10 0 -14Q13 -10 14 8Z', createSideLitGradient('#E5604E', '#A83A3A')),
      fillPath(`M-6 94${traceArch(12, 19)}`, '#85523A'),
      strokePath(
        `M-22 66H22M-22 60H22${repeatSegment('v6', { x: -22, y: 60, count: 9, stepX: 5.5 })}`,
        '#85523A',
        1.2,
      ),
    ]),
    fillPath(
      `M-3.5 50${traceArch(7, 11)}M-3 30${traceArch(6, 9)}`,
      isNight ? LAMPLIGHT : '#5F7FA8',
    ),
  ]);
}

export function createWindmillSailsSprite(light: string): AmbientSprite {
  const sail = [
    fillPath('M0 -12H11L13 -50H0Z', TRIM_COLOR),
    strokePath(
      `M6 -12V-50M11 -12L13 -50${repeatSegment('h12', { x: 0, y: -50, count: 6, stepY: 7.6 })}`,
      '#B9824F',
      0.7,
    ),
    strokePath('M0 0V-52', '#85523A', 2.2),
  ];
  return {
    shapes: [
      transformShapes({ ...WINDMILL_HUB, rotate: 40 }, [
        applyLight(light, [repeatRadially(4, sail), fillCircle({ x: 0, y: 0, r: 3.6 }, '#5C3528')]),
      ]),
    ],
    bounds: getCircleBounds({ ...WINDMILL_HUB, r: 55 }),
    motion: { type: 'spin', periodMs: 16_000 },
  };
}
