import { PLACE_BOUNDS } from '../../../engine/places/placeArt';
import type { ColorRamp } from '../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Bounds, Shape, Transform } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { fillBand, fillEllipse, WHITE } from './primitives';
import { drawSeries, getVariation, groupShapes, scatterShapes } from './repetition';

/** Fills the canvas between `topY` and `bottomY`, with ripples that grow toward the viewer. */
export function drawWater(topY: number, bottomY: number, colors: ColorRamp): Shape {
  const height = bottomY - topY;
  return groupShapes([
    fillBand(topY, bottomY, colors),
    scatterShapes(
      { ...PLACE_BOUNDS, y: topY + 3, height: height - 5, count: 34 },
      ({ x, y, variation }) => {
        const nearness = (y - topY) / height;
        return fillEllipse(
          { x, y, rx: 4 + nearness * 12, ry: 0.4 + nearness * 0.6 },
          WHITE,
          0.12 + variation * 0.25,
        );
      },
    ),
  ]);
}

/** Draws the broken reflection of a light, centered on `x` and running down from `y`. */
export function drawReflection({ x, y, width, height }: Bounds, color: string): Shape {
  const rowCount = Math.round(height / 3.6);
  return drawSeries(rowCount, row =>
    fillEllipse(
      {
        x: x + (getVariation(row + x) - 0.5) * width * 0.4,
        y: y + row * 3.6,
        rx: width * (0.2 + getVariation(row) * 0.3),
        ry: 0.9,
      },
      color,
      0.8 - (0.55 * row) / rowCount,
    ),
  );
}

export function drawSailboat(transform: Transform): Shape {
  return transformShapes(transform, [
    fillEllipse({ x: 0, y: 6, rx: 19, ry: 1.3 }, WHITE, 0.5),
    fillPath('M1 -2V-28Q12 -16 15 -2ZM-1 -2V-21Q-8 -12 -11 -2Z', { top: WHITE, bottom: '#E6EEFA' }),
    strokePath('M2 -11H11', '#FF6B6B', 2),
    fillPath('M-14 0H16L10 6H-9Z', '#FF6B6B'),
  ]);
}
