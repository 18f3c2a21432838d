import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

export const HORN_CAN: Shape[] = [
  {
    type: 'rect',
    x: -42,
    y: -10,
    width: 32,
    height: 58,
    rx: 9,
    fill: createVerticalGradient('#FFFFFF', '#BCC4D8'),
  },
  { type: 'rect', x: -42, y: 4, width: 32, height: 28, fill: '#6C63FF' },
  {
    type: 'path',
    d: 'M-36 -28C0 -26 22 -30 40 -47V7C22 -10 0 -14 -18 -13V-8H-36Z',
    fill: createVerticalGradient('#FF8A8A', '#F5394F', '#C81E45'),
  },
  {
    type: 'ellipse',
    cx: 40,
    cy: -20,
    rx: 7,
    ry: 27,
    fill: '#8E1230',
    stroke: '#FF7585',
    strokeWidth: 3,
  },
];
