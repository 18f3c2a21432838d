import type { Shape } from '../shapes/shape';

/** The ground shadow of a standing avatar, centered on the origin. */
export const SHADOW_SHAPES: Shape[] = [
  { type: 'ellipse', rx: 60, ry: 9, fill: '#1B1035', opacity: 0.2 },
];
