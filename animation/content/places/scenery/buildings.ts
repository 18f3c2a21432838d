import type { Fill } from '../../../engine/shapes/gradients';
import { fillPath } from '../../../engine/shapes/namedShapes';
import type { Point, Shape } from '../../../engine/shapes/shape';
import { LAMPLIGHT, WHITE } from './primitives';
import { getVariation, groupShapes } from './repetition';

const LIT_WINDOW_SHARE = 0.68;

interface WindowGrid extends Point {
  /** Relative path commands for one window. */
  outline: string;
  columnCount: number;
  rowCount: number;
  stepX: number;
  stepY: number;
}

/** Returns the relative path commands of a round-topped opening, from its bottom left corner. */
export function traceArch(width: number, height: number): string {
  const radius = width / 2;
  return `v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0v${height - radius}z`;
}

/** Draws windows of `glassColor`, most of which are lit at night. */
export function drawWindows(grid: WindowGrid, glassColor: string, isNight: boolean): Shape {
  const outlines = Array.from({ length: grid.columnCount * grid.rowCount }, (_, index) => {
    const x = grid.x + (index % grid.columnCount) * grid.stepX;
    const y = grid.y + Math.floor(index / grid.columnCount) * grid.stepY;
    return `M${x} ${y}${grid.outline}`;
  });
  const glass = fillPath(outlines.join(''), glassColor);
  if (!isNight) return glass;
  const litOutlines = outlines.filter(
    (_, index) => index === 0 || getVariation(index + grid.x + grid.y) < LIT_WINDOW_SHARE,
  );
  return groupShapes([
    glass,
    fillPath(litOutlines.join(''), { top: '#FFE9A8', bottom: LAMPLIGHT }),
  ]);
}

/** Draws a distant row of buildings across the canvas that stand on `baseY`. */
export function drawSkyline(
  { baseY, maxHeight }: { baseY: number; maxHeight: number },
  fill: Fill,
  isNight: boolean,
): Shape {
  const blocks = Array.from({ length: 20 }, (_, index) => ({
    x: index * 20 - 4,
    height: Math.round(maxHeight * (0.45 + getVariation(index + maxHeight) * 0.55)),
  }));
  const outlines = blocks.map(({ x, height }) => `M${x} ${baseY}v${-height}h5v-3h8v3h8v${height}z`);
  const windows = blocks.map(({ x, height }) => {
    const grid = { outline: 'h2v3h-2z', x: x + 4, y: baseY - height + 5, stepX: 5, stepY: 8 };
    return drawWindows(
      { ...grid, columnCount: 3, rowCount: Math.ceil(height / 14) },
      isNight ? '#4A4290' : WHITE,
      isNight,
    );
  });
  return groupShapes([fillPath(outlines.join(''), fill), groupShapes(windows, 0.45)]);
}
