import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage } from '../../../../engine/shapes/transforms';

const CREAM = createVerticalGradient('#FFFFFF', '#FFD9E4', '#FF9DBB');

export const PIE_FILLING: Shape[] = [
  {
    type: 'path',
    d: 'M-42 6C-48 -8 -34 -16 -26 -13C-26 -26 -10 -28 0 -26C10 -28 26 -26 26 -13C34 -16 48 -8 42 6Z',
    fill: CREAM,
  },
  { type: 'circle', cy: -30, r: 8, fill: createVerticalGradient('#FF5C7A', '#D11F45') },
];

export const PIE_TIN: Shape[] = [
  {
    type: 'path',
    d: 'M-43 8H43L35 25Q34 28 30 28H-30Q-34 28 -35 25Z',
    fill: createVerticalGradient('#C9D0DE', '#8891A6'),
  },
  {
    type: 'path',
    d: 'M-24 14L-21 24M-8 14L-7 24M8 14L7 24M24 14L21 24',
    stroke: '#E9EDF5',
    strokeWidth: 2,
  },
  {
    type: 'rect',
    x: -48,
    y: 1,
    width: 96,
    height: 11,
    rx: 5.5,
    fill: createVerticalGradient('#F7BE6A', '#D98A35'),
  },
];

export const FACE_CREAM: Shape[] = [
  {
    type: 'path',
    d: 'M-36 -8C-52 -14 -46 -30 -30 -26C-36 -46 -16 -46 -12 -34C-4 -50 16 -46 16 -34C30 -46 46 -34 34 -22C52 -20 50 -2 38 0C44 10 38 14 36 16V26C36 34 25 34 25 26V18Q18 10 12 17Q0 22 -12 15Q-20 12 -22 20V38C-22 47 -34 47 -34 38V12C-46 10 -46 -2 -36 -8Z',
    fill: createVerticalGradient('#FFD9E4', '#FF9DBB'),
  },
  {
    type: 'path',
    d: 'M-30 -20Q-24 -30 -14 -26M20 -28Q28 -30 30 -24M-8 8Q0 0 9 7M-28 24V36',
    stroke: '#FFFFFF',
    strokeWidth: 4.5,
  },
  { type: 'circle', cx: 4, cy: -36, r: 7, fill: createVerticalGradient('#FF5C7A', '#D11F45') },
];

export const EYES_IN_CREAM: Shape[] = addMirrorImage([
  {
    type: 'ellipse',
    cx: 17,
    cy: -11,
    rx: 9,
    ry: 10,
    fill: '#FFFFFF',
    stroke: '#E0698F',
    strokeWidth: 1.5,
  },
  { type: 'circle', cx: 17, cy: -10, r: 4.6, fill: '#2B1B22' },
]);
