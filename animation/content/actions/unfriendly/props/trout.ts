import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const FIN_COLOR = '#F2784B';

/** The tail is on the left. */
export const TROUT: Shape[] = [
  {
    type: 'path',
    d: 'M-28 0L-49 -17Q-42 0 -49 17Z',
    fill: FIN_COLOR,
    stroke: FIN_COLOR,
    strokeWidth: 2,
  },
  { type: 'path', d: 'M-8 -12Q-4 -28 16 -17ZM-8 12Q-6 24 8 16Z', fill: FIN_COLOR },
  {
    type: 'path',
    d: 'M-34 -3C-10 -20 34 -27 49 -3L41 2L48 6C32 25 -10 20 -34 3Z',
    fill: createVerticalGradient('#1F7A78', '#52C2A8', '#EDF7E6'),
  },
  {
    type: 'path',
    d: 'M23 -11Q16 0 23 12M-12 -6Q-15 -3 -12 0M-3 -10Q-6 -7 -3 -4M7 -12Q4 -9 7 -6',
    stroke: '#1B6765',
    strokeWidth: 1.5,
  },
  { type: 'path', d: 'M14 3Q2 -1 -1 9Q8 12 14 3Z', fill: FIN_COLOR },
  { type: 'circle', cx: 33, cy: -6, r: 6, fill: '#FFFFFF' },
  { type: 'circle', cx: 34, cy: -6, r: 2.6, fill: '#22223A' },
];
