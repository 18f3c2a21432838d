import { PLACE_BOUNDS } from '../../../engine/places/placeArt';
import type { ColorRamp } from '../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { showAtNight } from './lighting';
import {
  createFadeGradient,
  drawGlow,
  drawGroundShadow,
  fillBand,
  LAMPLIGHT,
  SHADOW,
} from './primitives';
import { drawSeries, groupShapes, repeatSegment } from './repetition';

/** Draws a floor from `topY` down, with joints that converge on the center of the canvas. */
export function drawPaving(topY: number, colors: ColorRamp, jointColor: string): Shape {
  const depth = PLACE_BOUNDS.height - topY;
  return groupShapes([
    fillBand(topY, PLACE_BOUNDS.height, colors),
    groupShapes(
      [
        drawSeries(15, index =>
          strokePath(`M${index * 30 - 15} ${topY}L${index * 58 - 211} 280`, jointColor, 0.8),
        ),
        ...[0.14, 0.36, 0.68].map(share =>
          strokePath(`M0 ${Math.round(topY + depth * share)}H390`, jointColor, 0.8),
        ),
      ],
      0.3,
    ),
    fillBand(topY, topY + 10, createFadeGradient(SHADOW, 0.18, 0)),
  ]);
}

/** Draws an iron railing across the canvas that stands on `baseY`. */
export function drawRailing(baseY: number, color: string): Shape {
  const bars = repeatSegment('v-20m1.5 3.5a3 3 0 0 0 7 0', {
    x: 0,
    y: baseY,
    count: 40,
    stepX: 10,
  });
  return groupShapes([
    strokePath(bars, color, 1.1),
    strokePath(`M0 ${baseY - 20}H390M0 ${baseY - 1}H390`, color, 2.4),
  ]);
}

export function drawStreetLamp(transform: Transform, ironColor: string, isNight: boolean): Shape {
  return transformShapes(transform, [
    showAtNight(isNight, [
      drawGlow({ x: 0, y: -112, r: 46 }, LAMPLIGHT, 0.8),
      drawGlow({ x: 0, y: 2, r: 62, ry: 17 }, LAMPLIGHT, 0.5),
    ]),
    drawGroundShadow({ x: 2, y: 0, r: 13 }),
    fillPath(
      'M-8 0V-4H-6L-3.5 -20H-2.4L-1.6 -102H1.6L2.4 -20H3.5L6 -4H8V0ZM-12 -121Q-4 -124 -1 -131V-135H1V-131Q4 -124 12 -121Z',
      ironColor,
    ),
    fillPath(
      'M-9 -121H9L5 -103H-5Z',
      isNight ? { top: '#FFFBE6', bottom: LAMPLIGHT } : { top: '#F4FAFF', bottom: '#FFEFC4' },
    ),
    strokePath(
      'M-9 -121H9L5 -103H-5ZM-4 -21H4M-3 -62H3M0 -90C-10 -90 -10 -99 -5 -98M0 -90C10 -90 10 -99 5 -98',
      ironColor,
      1.5,
    ),
  ]);
}
