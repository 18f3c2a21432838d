import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';

const EAR: Shape[] = [
  { type: 'ellipse', cy: -44, rx: 15, ry: 44, fill: createVerticalGradient('#FFFFFF', '#E4DEF5') },
  { type: 'ellipse', cy: -40, rx: 7, ry: 31, fill: '#FF9DBB' },
];

/** The roots are at the bottom edge. */
export const RABBIT_EARS: Shape[] = [
  transformShapes({ x: -18, y: 46, rotate: -12 }, EAR),
  transformShapes({ x: 18, y: 46, rotate: 14 }, EAR),
];
