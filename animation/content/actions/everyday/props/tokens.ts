import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const THANK_LETTERS =
  'M-38 -19h12m-6 0v15M-21 -19v15m10 -15v15m-10 -8h10M-6 -4l6 -15l6 15m-10 -4h8M11 -4v-15l10 15v-15M27 -19v15m10 -15l-9 7l9 8';
const YOU_LETTERS =
  'M-24 4l6 8l6 -8m-6 8v7M0 4c-9 0 -9 15 0 15s9 -15 0 -15M13 4v9c0 8 11 8 11 0v-9';

export const THANK_YOU_CARD: Shape[] = [
  {
    type: 'rect',
    x: -47,
    y: -29,
    width: 94,
    height: 58,
    rx: 8,
    fill: createVerticalGradient('#FFFFFF', '#FFEBD6'),
    stroke: '#FFB92E',
    strokeWidth: 3,
  },
  { type: 'path', d: THANK_LETTERS + YOU_LETTERS, stroke: '#E8295F', strokeWidth: 3.6 },
];

export const HANDKERCHIEF: Shape[] = [
  {
    type: 'path',
    d: 'M0 -34Q24 -22 40 12Q20 16 6 42Q-12 22 -40 18Q-26 -20 0 -34Z',
    fill: createVerticalGradient('#FFFFFF', '#E4E0F7'),
    stroke: '#8FC4FF',
    strokeWidth: 4,
  },
  { type: 'path', d: 'M-2 -22L-14 12M4 -22L12 14', stroke: '#CFC8E8', strokeWidth: 3 },
];

export const HALO: Shape[] = [
  { type: 'ellipse', rx: 44, ry: 11, stroke: '#FFD84D', strokeWidth: 9 },
];

export const RING_WAVES: Shape[] = [
  {
    type: 'path',
    d: 'M32 -14Q39 0 32 14M41 -22Q52 0 41 22M-32 -14Q-39 0 -32 14M-41 -22Q-52 0 -41 22',
    stroke: '#FFC83D',
    strokeWidth: 4,
  },
];
