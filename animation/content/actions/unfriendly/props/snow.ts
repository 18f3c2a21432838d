import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const SNOW = createVerticalGradient('#FFFFFF', '#F2F8FF', '#B9D3F2');

export const SNOW_SPHERE: Shape[] = [
  {
    type: 'path',
    d: 'M0 -46Q16 -50 26 -38Q42 -34 43 -16Q52 -2 44 14Q44 32 27 37Q16 50 -2 45Q-20 49 -30 34Q-46 28 -44 10Q-52 -6 -41 -20Q-38 -38 -21 -40Q-12 -49 0 -46Z',
    fill: SNOW,
    stroke: '#A9C6EA',
    strokeWidth: 1.5,
  },
  {
    type: 'path',
    d: 'M10 -24Q20 -22 24 -13M-28 4Q-26 14 -17 18M8 22Q17 21 22 14',
    stroke: '#BFD7F3',
    strokeWidth: 3.5,
  },
];

export const SNOWMAN_BODY: Shape[] = [
  {
    type: 'path',
    d: 'M-22 -14L-46 -27M-38 -23L-40 -33M-38 -23L-48 -19M22 -14L46 -27M38 -23L40 -33M38 -23L48 -19',
    stroke: '#7A4B2B',
    strokeWidth: 2.6,
  },
  { type: 'ellipse', cy: 17, rx: 35, ry: 25, fill: SNOW },
  { type: 'ellipse', cy: -14, rx: 28, ry: 19, fill: SNOW },
  ...[-19, -8, 14].map((cy): Shape => ({ type: 'circle', cx: -2, cy, r: 2.8, fill: '#33334A' })),
];

/** Points left from the origin, toward the sender. */
export const CARROT_NOSE: Shape[] = [
  {
    type: 'path',
    d: 'M2 -9C12 -9 12 9 2 9L-46 5Q-49 3 -46 1Z',
    fill: createVerticalGradient('#FFA83D', '#F06A1D'),
  },
  { type: 'path', d: 'M-8 -6V-1M-20 6V2', stroke: '#CF5410', strokeWidth: 1.6 },
];
