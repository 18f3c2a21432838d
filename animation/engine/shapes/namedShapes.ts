import { taperPath } from './curves';
import { resolveFill, type Fill } from './gradients';
import type { Paint, Primitive, Shape } from './shape';

export type PathShape = Extract<Primitive, { type: 'path' }>;

/** Shapes by name, drawn in the order of their keys. */
export type NamedShapes = Record<string, Shape>;

export function listShapes(...parts: (NamedShapes | undefined)[]): Shape[] {
  return parts.flatMap(part => Object.values(part ?? {}));
}

export function fillPath(d: string, fill: Fill, opacity?: number): PathShape {
  return { type: 'path', d, fill: resolveFill(fill), opacity };
}

export function strokePath(
  d: string,
  stroke: Paint,
  strokeWidth: number,
  opacity?: number,
): PathShape {
  return { type: 'path', d, stroke, strokeWidth, opacity };
}

export function outlinePath(d: string, fill: Paint, stroke: Paint, strokeWidth: number): PathShape {
  return { type: 'path', d, fill, stroke, strokeWidth };
}

/** Fills `d` and rounds its corners, which enlarges it by `radius`. */
export function fillRoundedPath(d: string, fill: Paint, radius = 1.5): PathShape {
  return outlinePath(d, fill, fill, 2 * radius);
}

/** Draws quadratic `curves` with pointed ends, for strands, folds and highlights. */
export function strokeTapered(
  curves: string,
  fill: Paint,
  width: number,
  opacity?: number,
): PathShape {
  return fillPath(taperPath(curves, width), fill, opacity);
}
