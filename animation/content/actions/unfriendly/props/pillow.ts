import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const LINEN = createVerticalGradient('#FFFFFF', '#F7F4FF', '#D5CDEE');

/** The gathered end of the pillowcase, which the hand grips at x = -42. */
export const PILLOW_NECK: Shape[] = [
  { type: 'path', d: 'M-50 -12Q-42 -4 -30 -8V8Q-42 4 -50 12Q-47 0 -50 -12Z', fill: LINEN },
];

export function drawPillow(color: string): Shape[] {
  return [
    {
      type: 'path',
      d: 'M-38 -5C-24 -14 -16 -40 34 -31Q40 -35 47 -34Q47 -27 43 -22Q52 0 43 22Q47 27 47 34Q40 35 34 31C-16 40 -24 14 -38 5Z',
      fill: LINEN,
    },
    {
      type: 'path',
      d: 'M-14 -17Q-8 0 -14 17M6 -27Q14 0 6 27M27 -27Q35 0 27 27',
      stroke: color,
      strokeWidth: 8,
    },
  ];
}

/** Returns the pillow with its right end folded around a face. */
export function drawFoldedPillow(color: string): Shape[] {
  return [
    {
      type: 'path',
      d: 'M-38 -5C-26 -16 -20 -52 24 -49Q40 -49 50 -38C16 -26 16 26 50 38Q40 49 24 49C-20 52 -26 16 -38 5Z',
      fill: LINEN,
    },
    { type: 'path', d: 'M-4 -35Q-26 0 -4 35M26 -42Q-12 0 26 42', stroke: color, strokeWidth: 8 },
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
