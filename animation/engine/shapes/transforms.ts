import type { Group, Shape, Transform } from './shape';

export function transformShapes(transform: Transform, children: Shape[]): Group {
  return { type: 'group', transform, children };
}

/** Returns `shapes` followed by their reflection across the vertical line at `axisX`. */
export function addMirrorImage(shapes: Shape[], axisX = 0): Shape[] {
  return [...shapes, transformShapes({ x: 2 * axisX, scaleX: -1 }, shapes)];
}
