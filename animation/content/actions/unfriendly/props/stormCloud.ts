import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

export const STORM_CLOUD: Shape[] = [
  {
    type: 'path',
    d: 'M-32 20C-54 20 -54 -8 -33 -8C-32 -22 -16 -26 -9 -19C0 -32 24 -28 25 -11C52 -16 58 20 32 20Z',
    fill: createVerticalGradient('#A2A8C6', '#6C7196', '#4A4D70'),
  },
  { type: 'path', d: 'M-15 -3L-6 1M15 -3L6 1M-5 13Q0 8 5 13', stroke: '#26283F', strokeWidth: 2.2 },
  { type: 'circle', cx: -10, cy: 4, r: 2.4, fill: '#26283F' },
  { type: 'circle', cx: 10, cy: 4, r: 2.4, fill: '#26283F' },
];

export const LIGHTNING_BOLT: Shape[] = [
  {
    type: 'path',
    d: 'M-4 -48H14L3 -16H15L0 12H9L-10 48L-5 20H-14L-4 -8H-15Z',
    fill: '#FFE14D',
    stroke: '#F29D1F',
    strokeWidth: 1.6,
  },
];
