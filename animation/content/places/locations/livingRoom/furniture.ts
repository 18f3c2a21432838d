import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { drawPottedPlant } from '../../scenery/interior';
import { applyLight } from '../../scenery/lighting';
import {
  createSideLitGradient,
  drawGroundShadow,
  fillCircle,
  fillEllipse,
  SHADOW,
  WHITE,
} from '../../scenery/primitives';
import {
  cycleColor,
  drawSeries,
  getVariation,
  groupShapes,
  repeatSegment,
} from '../../scenery/repetition';
import { DAY_CLOUD, drawClouds, drawCrescentMoon } from '../../scenery/sky';

const BOOK_COLORS = ['#E5604E', '#F5C35C', '#4F94C9', '#FFF0DB', '#8A70C9', '#4FB08F', '#F08FA8'];

export function drawBookcase(transform: Transform): Shape {
  const shelves = drawSeries(4, row => [
    drawSeries(row === 1 ? 4 : 7, column => {
      const height = 17 + Math.round(getVariation(row * 7 + column) * 8);
      const start = `M${6 + column * 7.2} ${-102 + row * 32}`;
      return [
        fillPath(`${start}v${-height}h6.4v${height}z`, cycleColor(BOOK_COLORS, row * 3 + column)),
        strokePath(`${start}m1.6 ${4 - height}h3.2`, SHADOW, 1, 0.3),
      ];
    }),
    strokePath(`M3 ${-100 + row * 32}H59`, '#B97F50', 4),
  ]);
  return transformShapes(transform, [
    fillPath('M0 0V-136H62V0Z', '#B97F50'),
    fillPath('M4 -4V-131H58V-4Z', createSideLitGradient('#5C382B', '#7F5038')),
    shelves,
    fillCircle({ x: 46, y: -83, r: 8 }, { top: '#7FD0F5', bottom: '#3F8FD1' }),
    strokePath('M42 -86l4 -1l1 5l3 1', '#8FE08A', 2.6),
    strokePath('M46 -75v4h-4h8', '#F5C35C', 1.6),
    drawPottedPlant({ x: 36, y: -136, scale: 0.52 }),
  ]);
}

export function drawArmchair(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 0, y: 0, r: 44 }),
    fillPath('M-28 -20V-58Q-28 -74 -12 -74H12Q28 -74 28 -58V-20Z', {
      top: '#4FB59E',
      bottom: '#2A8075',
    }),
    strokePath('M-12 -60v.1M0 -60v.1M12 -60v.1M-6 -50v.1M6 -50v.1', '#226B63', 2.4),
    fillPath('M-30 -8V-22H30V-8Z', '#2A8075'),
    strokePath('M-20 -25H20', '#6BC9B0', 12),
    ...addMirrorImage([
      strokePath('M26 -8L29 0', '#6B3F2E', 3.6),
      fillPath('M25 -8V-38Q25 -46 33 -46Q43 -45 40 -34L37 -12Q36 -8 32 -8Z', {
        top: '#62C2AB',
        bottom: '#2F8A7D',
      }),
    ]),
  ]);
}

export function drawGardenWindow(skyColors: ColorRamp, light: string, isNight: boolean): Shape {
  const curtain = [
    fillPath('M-2 44H20Q20 92 6 112Q12 132 12 152H-2Z', { top: '#FFD27F', bottom: '#EBA84F' }),
    strokePath('M6 46Q7 84 2 110M13 46Q13 84 4 110', '#C9852F', 0.9, 0.6),
  ];
  return groupShapes([
    fillPath('M8 50H76V140H8Z', skyColors),
    isNight
      ? groupShapes([
          drawCrescentMoon({ x: 31, y: 74, scale: 0.55 }),
          strokePath('M54 62v.1M50 82v.1M24 104v.1M58 106v.1', WHITE, 1.5),
        ])
      : drawClouds(DAY_CLOUD, [{ x: 40, y: 82, scale: 0.5 }]),
    fillPath('M8 140V124Q28 112 46 124Q62 116 76 120V140Z', isNight ? '#1F2F63' : '#8FD68A'),
    applyLight(light, [
      strokePath('M8 50H76V140H8ZM42 50V140M8 95H76', '#FFF9EB', 3),
      ...addMirrorImage(curtain, 42),
      strokePath('M0 44H90', '#8F5238', 2.6),
    ]),
  ]);
}

export function drawRug(): Shape[] {
  return [
    fillEllipse({ x: 195, y: 256, rx: 146, ry: 26 }, { top: '#C9505C', bottom: '#E06F6B' }),
    { type: 'ellipse', cx: 195, cy: 256, rx: 134, ry: 21.5, stroke: '#FFE3BF', strokeWidth: 1.6 },
    fillEllipse({ x: 195, y: 256, rx: 112, ry: 16 }, '#F5B08F', 0.6),
    fillPath(
      repeatSegment('l10 -4l10 4l-10 4z', { x: 105, y: 256, count: 9, stepX: 20 }),
      '#FFF0DB',
      0.55,
    ),
  ];
}
