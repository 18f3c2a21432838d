import type { Group, Point, Shape, Transform } from './shape';

export function transformShapes(transform: Transform, children: Shape[]): Group {
  return { type: 'group', transform, children };
}

/** Returns `shapes` followed by their reflection across the vertical line at `axisX`. */
export function addMirrorImage(shapes: Shape[], axisX = 0): Shape[] {
  return [...shapes, transformShapes({ x: 2 * axisX, scaleX: -1 }, shapes)];
}

export function transformPoint(point: Point, transform: Transform): Point {
  const { x = 0, y = 0, rotate = 0, scale = 1, scaleX = 1, scaleY = 1 } = transform;
  const cosine = Math.cos((rotate * Math.PI) / 180);
  const sine = Math.sin((rotate * Math.PI) / 180);
  const scaledX = point.x * scale * scaleX;
  const scaledY = point.y * scale * scaleY;
  return { x: x + scaledX * cosine - scaledY * sine, y: y + scaledX * sine + scaledY * cosine };
}

/** The inverse of `transformPoint`. */
export function revertPoint(point: Point, transform: Transform): Point {
  const { x = 0, y = 0, rotate = 0, scale = 1, scaleX = 1, scaleY = 1 } = transform;
  const upright = transformPoint({ x: point.x - x, y: point.y - y }, { rotate: -rotate });
  return { x: upright.x / (scale * scaleX), y: upright.y / (scale * scaleY) };
}
