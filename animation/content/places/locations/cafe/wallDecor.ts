import type { AmbientSprite } from '../../../../engine/places/placeArt';
import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawWindows, traceArch } from '../../scenery/buildings';
import { showAtNight } from '../../scenery/lighting';
import {
  createSideLitGradient,
  drawGlow,
  fillCircle,
  LAMPLIGHT,
  WHITE,
} from '../../scenery/primitives';
import { groupShapes, repeatSegment } from '../../scenery/repetition';
import { DAY_CLOUD, drawClouds, drawCrescentMoon } from '../../scenery/sky';

const FRAME_COLOR = '#24504F';

export function drawStreetWindow(
  skyColors: ColorRamp,
  houseColor: string,
  isNight: boolean,
): Shape {
  const outline = `M10 176${traceArch(72, 132)}`;
  return groupShapes([
    fillPath(outline, skyColors),
    isNight
      ? drawCrescentMoon({ x: 30, y: 96, scale: 0.5 })
      : drawClouds(DAY_CLOUD, [{ x: 34, y: 102, scale: 0.5 }]),
    fillPath('M10 176V124L22 112L34 124V132H48V118H72V128H82V176Z', houseColor),
    drawWindows(
      {
        outline: traceArch(4, 7),
        x: 15,
        y: 143,
        columnCount: 6,
        rowCount: 3,
        stepX: 11,
        stepY: 13,
      },
      skyColors.top,
      isNight,
    ),
    fillPath('M10 150L82 84V104L10 170Z', WHITE, 0.12),
    strokePath('M46 80V176M10 80H82M10 128H82M46 80L22 54M46 80L70 54M46 80V44', FRAME_COLOR, 1.6),
    strokePath(`${outline}M6 177H86`, FRAME_COLOR, 4),
  ]);
}

export function drawMenuBoard(transform: Transform): Shape {
  return transformShapes(transform, [
    {
      type: 'rect',
      x: -27,
      width: 54,
      height: 66,
      rx: 3,
      fill: '#2B3840',
      stroke: '#D9A06B',
      strokeWidth: 3.4,
    },
    strokePath(
      'M-17 17V8l3.5 6l3.5 -6v9M-1 8h-5v9h5M-6 12.5h4M3 17V8l5.5 9V8M12.5 8v6a3 3 0 0 0 6 0V8',
      '#FFE9A8',
      1.3,
    ),
    strokePath('M-18 28h20M-18 37h15M-18 46h22M-18 55h13', WHITE, 1.4, 0.75),
    strokePath(repeatSegment('h6', { x: 12, y: 28, count: 4, stepY: 9 }), '#FFADC9', 1.4),
  ]);
}

export function drawCoffeeSign(transform: Transform, isNight: boolean): Shape {
  const tubeColor = isNight ? '#FFE3F2' : '#FFE9C4';
  return transformShapes(transform, [
    fillCircle({ x: 0, y: 0, r: 27 }, FRAME_COLOR),
    showAtNight(isNight, [drawGlow({ x: 0, y: 0, r: 56 }, '#FF5CB0', 0.75)]),
    { type: 'circle', r: 23.5, stroke: tubeColor, strokeWidth: 1.2 },
    strokePath(
      'M-12 -2H9V3Q9 11 1 11H-4Q-12 11 -12 3ZM9 0C17 -1 17 8 8 7M-11 15H9M-5 -6q-3 -3 0 -5t0 -5M2 -6q-3 -3 0 -5t0 -5',
      tubeColor,
      1.9,
    ),
  ]);
}

export function createPendantLampSprites(isNight: boolean): AmbientSprite[] {
  return [128, 262].map((x, index) => ({
    shapes: [
      transformShapes({ x }, [
        drawGlow({ x: 0, y: 46, r: 44 }, LAMPLIGHT, isNight ? 0.9 : 0.55),
        strokePath('M0 0V26', '#2F2A45', 1.2),
        fillCircle({ x: 0, y: 42, r: 5 }, '#FFF9DB'),
        fillPath(
          'M-17 41Q-16 28 -3 26V22H3V26Q16 28 17 41Z',
          createSideLitGradient('#FFD27A', '#C9852F'),
        ),
      ]),
    ],
    bounds: { x: x - 44, y: -1, width: 88, height: 91 },
    motion: { type: 'sway', pivot: { x, y: 0 }, degrees: 3, periodMs: 4200, phase: index / 3 },
  }));
}
