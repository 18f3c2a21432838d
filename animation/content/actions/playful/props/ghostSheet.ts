import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const SHEET_COLOR = '#B5F5DD';

/** Hangs from the right side of the sheet, at x = 24. */
export const GHOST_SLEEVE: Shape[] = [
  { type: 'path', d: 'M22 -12C32 -14 38 -24 43 -21C48 -16 38 4 22 10Z', fill: SHEET_COLOR },
];

/** The upper half of the sheet. Its top is at y = -49. */
export const GHOST_HOOD: Shape[] = [
  {
    type: 'path',
    d: 'M0 -49C20 -49 29 -35 29 -16L29.5 2Q0 12 -29.5 2L-29 -16C-29 -35 -20 -49 0 -49Z',
    fill: createVerticalGradient('#E3FFF4', SHEET_COLOR, SHEET_COLOR),
  },
];

/** The lower half of the sheet, which hangs from y = 0. */
export const GHOST_SKIRT: Shape[] = [
  {
    type: 'path',
    d: 'M-29 -4Q0 -24 29 -4Q30 20 33 36Q27 42 20 36Q13 43 7 36Q0 43 -7 36Q-13 43 -20 36Q-27 42 -33 36Q-30 20 -29 -4Z',
    fill: createVerticalGradient(SHEET_COLOR, SHEET_COLOR, '#6FD6BE'),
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
];

/** The creases of the hood while it hangs from a hand. */
export const GHOST_FOLDS: Shape[] = [
  {
    type: 'path',
    d: 'M-3 -46Q-16 -24 -18 4M0 -46Q3 -20 -2 6M3 -46Q18 -24 18 4',
    stroke: '#4FBFA6',
    strokeWidth: 2.4,
  },
];

/** In the three-quarter view, with the eyes on the partner. */
export const GHOST_FACE: Shape[] = [
  { type: 'path', d: 'M-5 -11H-1', stroke: '#FFB3CB', strokeWidth: 5 },
  { type: 'ellipse', cx: 6, cy: -22, rx: 5.2, ry: 6.8, fill: '#2E2A4D' },
  { type: 'ellipse', cx: 21.5, cy: -22, rx: 3.6, ry: 6.4, fill: '#2E2A4D' },
  { type: 'path', d: 'M8.4 -22v0.6M23 -22v0.6', stroke: '#FFFFFF', strokeWidth: 3 },
  { type: 'ellipse', cx: 17, cy: -5, rx: 5.8, ry: 7.4, fill: '#2E2A4D' },
  { type: 'ellipse', cx: 16.6, cy: -1, rx: 3.8, ry: 3, fill: '#FF5C7A' },
];
