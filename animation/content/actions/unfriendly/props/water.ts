import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

export const FILLED_BALLOON: Shape[] = [
  { type: 'path', d: 'M0 -32L-10 -47Q0 -51 10 -47Z', fill: '#E23C8B' },
  {
    type: 'path',
    d: 'M0 -38C14 -28 42 -16 42 12C42 36 22 46 0 46C-22 46 -42 36 -42 12C-42 -16 -14 -28 0 -38Z',
    fill: createVerticalGradient('#FF8FC4', '#E23C8B'),
  },
  {
    type: 'path',
    d: 'M-36 8Q-18 -4 0 7T36 6C38 32 18 40 0 40C-18 40 -38 32 -36 8Z',
    fill: createVerticalGradient('#8FD6FF', '#3D8BF5'),
  },
  { type: 'path', d: 'M-26 -6Q-20 -16 -9 -22', stroke: '#FFFFFF', strokeWidth: 6, opacity: 0.7 },
];
