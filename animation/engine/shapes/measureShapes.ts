import { svgPathBbox } from 'svg-path-bbox';
import { createEllipsePath, transformPath } from './paths';
import type { Bounds, Primitive, Shape } from './shape';

/** Leaves room for antialiased edges. */
const MARGIN = 1;

function createBoxPath(left: number, top: number, right: number, bottom: number): string {
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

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
      if (rx === 0) return createBoxPath(x, y, x + width, y + height);
      const radius = Math.min(rx, width / 2, height / 2);
      const corner = `A${radius} ${radius} 0 0 1 `;
      const [right, bottom] = [x + width, y + height];
      return `M${x + radius} ${y}H${right - radius}${corner}${right} ${y + radius}V${bottom - radius}${corner}${right - radius} ${bottom}H${x + radius}${corner}${x} ${bottom - radius}V${y + radius}${corner}${x + radius} ${y}Z`;
    }
  }
}

function createStrokeBoxPath(shape: Primitive): string {
  const [left, top, right, bottom] = svgPathBbox(convertToPath(shape));
  const outset = (shape.strokeWidth ?? 0) / 2;
  return createBoxPath(left - outset, top - outset, right + outset, bottom + outset);
}

function createEnclosingPath(shape: Shape): string {
  const path =
    shape.type === 'group'
      ? shape.children.map(createEnclosingPath).join('')
      : createStrokeBoxPath(shape);
  return shape.transform ? transformPath(path, shape.transform) : path;
}

/** Returns integer bounds that contain `shapes` and their strokes. */
export function measureShapes(shapes: Shape[]): Bounds {
  const path = shapes.map(createEnclosingPath).join('');
  if (path === '') return { x: 0, y: 0, width: 0, height: 0 };
  const [left, top, right, bottom] = svgPathBbox(path);
  const x = Math.floor(left) - MARGIN;
  const y = Math.floor(top) - MARGIN;
  return { x, y, width: Math.ceil(right) + MARGIN - x, height: Math.ceil(bottom) + MARGIN - y };
}
