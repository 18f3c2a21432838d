import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const SKIN = createVerticalGradient('#FFE766', '#F7B516');
const EDGE = { stroke: '#B9780C', strokeWidth: 1.6 };

export const BANANA_FRUIT: Shape[] = [
  {
    type: 'path',
    d: 'M-9 20C-12 -4 -6 -30 8 -38C18 -38 10 -10 11 20Q1 25 -9 20Z',
    fill: '#FFF6D1',
    stroke: '#E3C77A',
    strokeWidth: 1.6,
  },
];

export const DROPPED_PEEL: Shape[] = [
  { type: 'path', d: 'M1 -24L4 -34', stroke: '#6B4423', strokeWidth: 7 },
  { type: 'path', d: 'M-3 -20C-16 2 -12 22 4 32C14 18 14 0 5 -20', fill: SKIN, ...EDGE },
  { type: 'path', d: 'M-1 8V10M4 17V18', stroke: '#8A5A1E', strokeWidth: 2.6 },
];

/** The right flap of the peel, which hangs from y = -22. */
export const PEEL_FLAP: Shape[] = [
  {
    type: 'path',
    d: 'M-4 -24Q3 -29 8 -23C14 -2 26 14 48 10C40 28 14 24 1 6Z',
    fill: SKIN,
    ...EDGE,
  },
  { type: 'path', d: 'M25 15H27', stroke: '#8A5A1E', strokeWidth: 2.6 },
];
