import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';

export const BEANBAG_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-30 -42C-12 -44 -6 -14 14 -8C34 -6 46 4 45 20C44 36 24 40 -2 40C-30 40 -49 34 -49 10C-49 -10 -46 -40 -30 -42Z',
    fill: createVerticalGradient('#FF9CC2', '#F25C9A', '#C4307A'),
  },
  {
    type: 'path',
    d: 'M-31 -38C-38 -10 -34 18 -18 36M-26 8C-12 24 18 22 38 6',
    stroke: '#9E1F60',
    strokeWidth: 1.6,
    opacity: 0.45,
  },
  { type: 'path', d: 'M-38 -28Q-44 -14 -44 4', stroke: '#FFFFFF', strokeWidth: 3, opacity: 0.4 },
];

const PETAL_FILL = createVerticalGradient('#FFD6EA', '#FF8FC2', '#E8549B');

function drawLotusPetal(rotate: number): Shape {
  return {
    type: 'path',
    d: 'M0 0C-15 -10 -13 -32 0 -47C13 -32 15 -10 0 0Z',
    fill: PETAL_FILL,
    transform: { y: 20, rotate },
  };
}

export const LOTUS_SEAT_ART: Shape[] = [
  { type: 'ellipse', cy: 23, rx: 44, ry: 7, fill: createVerticalGradient('#5FD68B', '#1E9E63') },
  {
    type: 'group',
    transform: { y: 5, scaleY: 0.75 },
    children: [-78, 78, -52, 52, -26, 26, 0].map(drawLotusPetal),
  },
];

/** The seat is at y = -26, and the roots are at y = 20. */
export const STUMP_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-36 -26H36Q36 6 48 20H-48Q-36 6 -36 -26Z',
    fill: createVerticalGradient('#A9744A', '#74482A'),
  },
  {
    type: 'path',
    d: 'M-22 -14Q-22 4 -28 16M0 -12V12M20 -14Q20 2 26 16',
    stroke: '#5C371F',
    strokeWidth: 2,
  },
  { type: 'ellipse', cy: -26, rx: 36, ry: 8, fill: '#E3BC8A' },
];
