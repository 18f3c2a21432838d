import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

export function drawPillow(color: string): Shape[] {
  return [
    {
      type: 'path',
      d: 'M-47 -34Q-40 -35 -34 -31Q0 -40 34 -31Q40 -35 47 -34Q47 -27 43 -22Q49 0 43 22Q47 27 47 34Q40 35 34 31Q0 40 -34 31Q-40 35 -47 34Q-47 27 -43 22Q-49 0 -43 -22Q-47 -27 -47 -34Z',
      fill: createVerticalGradient('#FFFFFF', '#F7F4FF', '#D5CDEE'),
    },
    {
      type: 'path',
      d: 'M-24 -29Q-30 0 -24 29M0 -31V31M24 -29Q30 0 24 29',
      stroke: color,
      strokeWidth: 9,
    },
  ];
}

export const DOWN_FEATHER: Shape[] = [
  {
    type: 'path',
    d: 'M-30 30C-38 -6 -4 -38 42 -40C40 -22 34 -10 26 0L14 2L20 8C8 22 -10 32 -30 30Z',
    fill: '#FFFFFF',
  },
  { type: 'path', d: 'M-40 42Q-14 4 22 -22', stroke: '#C5BCE3', strokeWidth: 4 },
];
