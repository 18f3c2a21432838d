import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const CREAM = createVerticalGradient('#FFFFFF', '#FFE9F0', '#FFBFD3');

export const CREAM_PIE: Shape[] = [
  {
    type: 'path',
    d: 'M-42 6C-48 -8 -34 -16 -26 -13C-26 -26 -10 -28 0 -26C10 -28 26 -26 26 -13C34 -16 48 -8 42 6Z',
    fill: CREAM,
  },
  { type: 'circle', cy: -30, r: 8, fill: createVerticalGradient('#FF5C7A', '#D11F45') },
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
