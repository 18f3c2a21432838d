import type { Bounds, Point, Shape, Transform } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';

interface Repetition {
  count: number;
  stepX?: number;
  stepY?: number;
}

export interface ScatterArea extends Bounds {
  count: number;
  /** Areas with different seeds get different points. */
  seed?: number;
}

interface ScatterPoint extends Point {
  index: number;
  /** From 0 to 1, for varying a size or an angle. */
  variation: number;
}

// Steps of a low-discrepancy sequence, which spreads points evenly and is deterministic.
const SCATTER_STEP_X = 0.754878;
const SCATTER_STEP_Y = 0.56984;
const SCATTER_JITTER = 0.12;

export function groupShapes(children: Shape[], opacity?: number): Shape {
  return { type: 'group', children, opacity };
}

/** Returns a pseudorandom number from 0 to 1 that depends on `index` alone. */
export function getVariation(index: number): number {
  return Math.abs(Math.sin(index * 12.9898 + 1) * 437.585) % 1;
}

/** Returns the color at `index`, starting over at the end of `colors`. */
export function cycleColor(colors: readonly string[], index: number): string {
  const color = colors[index % colors.length];
  if (color === undefined) throw new RangeError(`no color at index ${index} of ${colors.length}`);
  return color;
}

export function copyShapes(shapes: Shape[], transforms: Transform[]): Shape {
  return groupShapes(transforms.map(transform => transformShapes(transform, shapes)));
}

export function repeatShapes({ count, stepX = 0, stepY = 0 }: Repetition, shapes: Shape[]): Shape {
  return copyShapes(
    shapes,
    Array.from({ length: count }, (_, index) => ({ x: index * stepX, y: index * stepY })),
  );
}

/** Repeats `shapes` at `count` equal angles around the origin. */
export function repeatRadially(count: number, shapes: Shape[]): Shape {
  return copyShapes(
    shapes,
    Array.from({ length: count }, (_, index) => ({ rotate: (360 * index) / count })),
  );
}

/** Returns path data that repeats the relative commands of `segment`, starting at (`x`, `y`). */
export function repeatSegment(
  segment: string,
  { x, y, count, stepX = 0, stepY = 0 }: Point & Repetition,
): string {
  return Array.from(
    { length: count },
    (_, index) => `M${(x + index * stepX).toFixed(1)} ${(y + index * stepY).toFixed(1)}${segment}`,
  ).join('');
}

export function drawSeries(count: number, drawItem: (index: number) => Shape | Shape[]): Shape {
  return groupShapes(Array.from({ length: count }, (_, index) => drawItem(index)).flat());
}

export function scatterShapes(
  area: ScatterArea,
  drawItem: (point: ScatterPoint) => Shape | Shape[],
): Shape {
  return drawSeries(area.count, index => {
    const sequenceIndex = index + 1 + (area.seed ?? 0) * area.count;
    const fractionX =
      sequenceIndex * SCATTER_STEP_X + getVariation(sequenceIndex * 2) * SCATTER_JITTER;
    const fractionY =
      sequenceIndex * SCATTER_STEP_Y + getVariation(sequenceIndex * 3) * SCATTER_JITTER;
    return drawItem({
      index,
      x: Math.round(area.x + (fractionX % 1) * area.width),
      y: Math.round(area.y + (fractionY % 1) * area.height),
      variation: Math.round(getVariation(sequenceIndex) * 16) / 16,
    });
  });
}
