import type { Shape } from './shape';

/** Returns `shapes` and all their descendants. */
export function flattenShapes(shapes: Shape[]): Shape[] {
  return shapes.flatMap(shape =>
    shape.type === 'group' ? [shape, ...flattenShapes(shape.children)] : shape,
  );
}
