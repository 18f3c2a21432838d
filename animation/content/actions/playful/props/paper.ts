import type { Shape } from '../../../../engine/shapes/shape';

/** Points right. */
export const FOLDED_PLANE: Shape[] = [
  { type: 'path', d: 'M48 0L-34 2L-38 22Z', fill: '#9C93E8' },
  {
    type: 'path',
    d: 'M48 0L-48 -26L-32 4ZM48 0L-24 10L-22 30Z',
    fill: '#FFFFFF',
    stroke: '#8B82DE',
    strokeWidth: 2,
  },
];

export const PAPER_SHEET: Shape[] = [
  {
    type: 'rect',
    x: -36,
    y: -46,
    width: 72,
    height: 92,
    rx: 4,
    fill: '#FFFFFF',
    stroke: '#8B82DE',
    strokeWidth: 2,
  },
];

export const SMILEY_NOTE: Shape[] = [
  ...PAPER_SHEET,
  { type: 'path', d: 'M0 -45V45M0 -45L-35 -6M0 -45L35 -6', stroke: '#E1DDF7', strokeWidth: 2 },
  { type: 'circle', r: 25, fill: '#FFC83D' },
  { type: 'path', d: 'M-9 -9V-5M9 -9V-5M-13 6Q0 20 13 6', stroke: '#6B4423', strokeWidth: 4.5 },
];
