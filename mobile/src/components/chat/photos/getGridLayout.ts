const SINGLE_LONG_SIDE = 208;
const MIN_ASPECT_RATIO = 0.6;
const MAX_ASPECT_RATIO = 1.9;
const GAP = 2;
const CELL_SIDE = 107;
export const GRID_SIDE = 2 * CELL_SIDE + GAP;
const PAIR_HEIGHT = 144;

interface Cell {
  left: number;
  top: number;
  width: number;
  height: number;
}

function getCell(column: number, row: number, height = CELL_SIDE): Cell {
  const stride = CELL_SIDE + GAP;
  return { left: column * stride, top: row * stride, width: CELL_SIDE, height };
}

/** Returns the size of an event's photos in the timeline, and the cells of up to four of them. */
export function getGridLayout(photoCount: number, firstAspectRatio: number | null) {
  if (photoCount === 1) {
    // A panorama or a tall screenshot is cropped.
    const ratio = Math.min(Math.max(firstAspectRatio ?? 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
    const width = Math.round(SINGLE_LONG_SIDE * Math.min(ratio, 1));
    const height = Math.round(SINGLE_LONG_SIDE / Math.max(ratio, 1));
    return { width, height, cells: [{ left: 0, top: 0, width, height }] };
  }
  if (photoCount === 2) {
    const cells = [getCell(0, 0, PAIR_HEIGHT), getCell(1, 0, PAIR_HEIGHT)];
    return { width: GRID_SIDE, height: PAIR_HEIGHT, cells };
  }
  const cells =
    photoCount === 3
      ? [getCell(0, 0, GRID_SIDE), getCell(1, 0), getCell(1, 1)]
      : [getCell(0, 0), getCell(1, 0), getCell(0, 1), getCell(1, 1)];
  return { width: GRID_SIDE, height: GRID_SIDE, cells };
}
