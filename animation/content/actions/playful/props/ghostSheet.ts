import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const SHEET_FILL = createVerticalGradient('#E3FFF4', '#B5F5DD', '#6FD6BE');

/** Hangs from the right side of the sheet, at x = 24. */
export const GHOST_SLEEVE: Shape[] = [
  { type: 'path', d: 'M22 -12C32 -14 38 -24 43 -21C48 -16 38 4 22 10Z', fill: '#B5F5DD' },
];

export const GHOST_SHEET: Shape[] = [
  {
    type: 'path',
    d: 'M0 -49C20 -49 29 -35 29 -16C29 4 31 24 33 36Q27 42 20 36Q13 43 7 36Q0 43 -7 36Q-13 43 -20 36Q-27 42 -33 36C-31 24 -29 4 -29 -16C-29 -35 -20 -49 0 -49Z',
    fill: SHEET_FILL,
  },
  {
    type: 'path',
    d: 'M-18 14L-20 32M-6 20L-7 32M19 14L20 32',
    stroke: '#4FBFA6',
    strokeWidth: 1.2,
  },
  {
    type: 'path',
    d: 'M-24 8h0M-10 10h0M-13 28h0M-27 29h0M2 20h0M13 30h0M17 9h0M26 23h0',
    stroke: '#FFFFFF',
    strokeWidth: 5,
  },
  { type: 'path', d: 'M-16 -12H-12M19 -12H22', stroke: '#FFB3CB', strokeWidth: 5 },
  { type: 'ellipse', cx: -6, cy: -22, rx: 4.4, ry: 6.4, fill: '#2E2A4D' },
  { type: 'ellipse', cx: 13, cy: -22, rx: 4.4, ry: 6.4, fill: '#2E2A4D' },
  { type: 'ellipse', cx: 4, cy: -5, rx: 6.4, ry: 7.4, fill: '#2E2A4D' },
  { type: 'ellipse', cx: 4, cy: -1, rx: 4.2, ry: 3, fill: '#FF5C7A' },
];

export const BUNCHED_SHEET: Shape[] = [
  {
    type: 'path',
    d: 'M-46 4Q-44 -20 -22 -18Q-10 -34 8 -22Q32 -30 40 -8Q52 8 42 34Q34 16 22 20Q12 34 0 20Q-14 28 -24 16Q-34 24 -44 38Q-40 18 -46 4Z',
    fill: SHEET_FILL,
  },
  {
    type: 'path',
    d: 'M-24 -8Q-28 4 -24 14M2 -14Q-4 2 0 16M26 -10Q20 4 24 16',
    stroke: '#4FBFA6',
    strokeWidth: 2.5,
  },
];
