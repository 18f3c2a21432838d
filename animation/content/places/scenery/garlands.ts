import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Point, Shape } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { showAtNight } from './lighting';
import { drawGlow, fillCircle, LAMPLIGHT } from './primitives';
import { cycleColor, drawSeries, groupShapes } from './repetition';

interface Garland {
  start: Point;
  end: Point;
  /** How far the middle hangs below the straight line between the ends. */
  sag: number;
  count: number;
}

/** Draws a hanging cord with `count` evenly spaced items, each drawn below its own origin. */
export function drawGarland(
  { start, end, sag, count }: Garland,
  drawItem: (index: number) => Shape[],
): Shape {
  const cord = `M${start.x} ${start.y}Q${(start.x + end.x) / 2} ${(start.y + end.y) / 2 + 2 * sag} ${end.x} ${end.y}`;
  return groupShapes([
    strokePath(cord, '#3B2F55', 0.8, 0.7),
    drawSeries(count, index => {
      const share = (index + 0.5) / count;
      const x = start.x + (end.x - start.x) * share;
      const y = start.y + (end.y - start.y) * share + 4 * sag * share * (1 - share);
      return transformShapes({ x, y }, drawItem(index));
    }),
  ]);
}

export function drawBulb({ x, y }: Point, isLit: boolean): Shape {
  return groupShapes([
    showAtNight(isLit, [drawGlow({ x, y, r: 8 }, LAMPLIGHT, 0.85)]),
    fillCircle({ x, y, r: 1.9 }, '#FFF4CC'),
  ]);
}

export function drawStringLights(garland: Garland, isLit: boolean): Shape {
  return drawGarland(garland, () => [drawBulb({ x: 0, y: 2 }, isLit)]);
}

export function drawBunting(garland: Garland, colors: string[]): Shape {
  return drawGarland(garland, index => [fillPath('M-5 0H5L0 11Z', cycleColor(colors, index))]);
}
