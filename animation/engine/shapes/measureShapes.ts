import { getCachedValue } from '@poppet/core';
import { svgPathBbox } from 'svg-path-bbox';
import { createEllipsePath } from './paths';
import type { Bounds, Point, Primitive, Shape } from './shape';
import { transformPoint } from './transforms';

/** Leaves room for antialiased edges. */
const MARGIN = 1;

const cornersByShape = new WeakMap<Primitive, Point[]>();

export function convertToPath(shape: Primitive): string {
  switch (shape.type) {
    case 'path':
      return shape.d;
    case 'circle':
      return createEllipsePath(shape.cx ?? 0, shape.cy ?? 0, shape.r);
    case 'ellipse':
      return createEllipsePath(shape.cx ?? 0, shape.cy ?? 0, shape.rx, shape.ry);
    case 'rect': {
      const { x = 0, y = 0, width, height, rx = 0 } = shape;
      const [right, bottom] = [x + width, y + height];
      if (rx === 0) return `M${x} ${y}H${right}V${bottom}H${x}Z`;
      const radius = Math.min(rx, width / 2, height / 2);
      const corner = `A${radius} ${radius} 0 0 1 `;
      return `M${x + radius} ${y}H${right - radius}${corner}${right} ${y + radius}V${bottom - radius}${corner}${right - radius} ${bottom}H${x + radius}${corner}${x} ${bottom - radius}V${y + radius}${corner}${x + radius} ${y}Z`;
    }
  }
}

/** Returns the corners of the box around `shape` and its stroke, before its transform. */
function measurePrimitive(shape: Primitive): Point[] {
  const path = convertToPath(shape);
  if (path === '') return [];
  const [left, top, right, bottom] = svgPathBbox(path);
  const outset = (shape.strokeWidth ?? 0) / 2;
  return [
    { x: left - outset, y: top - outset },
    { x: right + outset, y: top - outset },
    { x: right + outset, y: bottom + outset },
    { x: left - outset, y: bottom + outset },
  ];
}

function listCorners(shape: Shape): Point[] {
  const corners =
    shape.type === 'group'
      ? shape.children.flatMap(listCorners)
      : getCachedValue(cornersByShape, shape, () => measurePrimitive(shape));
  const { transform } = shape;
  return transform ? corners.map(corner => transformPoint(corner, transform)) : corners;
}

/** Returns integer bounds that contain `shapes` and their strokes. */
export function measureShapes(shapes: Shape[]): Bounds {
  const corners = shapes.flatMap(listCorners);
  if (corners.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  const xs = corners.map(corner => corner.x);
  const ys = corners.map(corner => corner.y);
  const x = Math.floor(Math.min(...xs)) - MARGIN;
  const y = Math.floor(Math.min(...ys)) - MARGIN;
  const right = Math.ceil(Math.max(...xs)) + MARGIN;
  const bottom = Math.ceil(Math.max(...ys)) + MARGIN;
  return { x, y, width: right - x, height: bottom - y };
}
