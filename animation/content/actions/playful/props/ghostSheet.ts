import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

export const GHOST_SHEET: Shape[] = [
  {
    type: 'path',
    d: 'M0 -49C20 -49 29 -35 29 -16C33 -18 37 -24 41 -21C46 -16 38 0 30 6C30 18 32 28 33 36Q27 42 20 36Q13 43 7 36Q0 43 -7 36Q-13 43 -20 36Q-27 42 -33 36C-32 28 -30 18 -30 6C-38 0 -46 -16 -41 -21C-37 -24 -33 -18 -29 -16C-29 -35 -20 -49 0 -49Z',
    fill: createVerticalGradient('#E3FFF4', '#B5F5DD', '#6FD6BE'),
  },
  {
    type: 'path',
    d: 'M-18 14L-20 32M-6 20L-7 32M19 14L20 32',
    stroke: '#4FBFA6',
    strokeWidth: 1.2,
  },
  {
    type: 'path',
    d: 'M-24 8h0M-10 10h0M-13 28h0M-27 29h0M2 20h0M13 30h0M17 9h0M26 23h0M-36 -12h0M36 -12h0',
    stroke: '#FFFFFF',
    strokeWidth: 5,
  },
  { type: 'path', d: 'M-16 -12H-12M19 -12H22', stroke: '#FFB3CB', strokeWidth: 5 },
  { type: 'ellipse', cx: -6, cy: -22, rx: 4.4, ry: 6.4, fill: '#2E2A4D' },
  { type: 'ellipse', cx: 13, cy: -22, rx: 4.4, ry: 6.4, fill: '#2E2A4D' },
  { type: 'ellipse', cx: 4, cy: -5, rx: 6.4, ry: 7.4, fill: '#2E2A4D' },
  { type: 'ellipse', cx: 4, cy: -1, rx: 4.2, ry: 3, fill: '#FF5C7A' },
];
