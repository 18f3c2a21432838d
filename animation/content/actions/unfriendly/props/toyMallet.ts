import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const BELLOWS = createVerticalGradient('#FF8A8A', '#F5394F', '#C81E45');
const CAP = createVerticalGradient('#FFE884', '#FFC83D', '#F29D1F');

export const MALLET_HANDLE: Shape[] = [
  { type: 'rect', x: -3.5, y: -20, width: 7, height: 69, rx: 3.5, fill: CAP },
  { type: 'rect', x: -5, y: 28, width: 10, height: 22, rx: 5, fill: '#6C63FF' },
];

export const MALLET_BELLOWS: Shape[] = [
  ...[-24, -16, 8, 16].map((x): Shape => ({
    type: 'rect',
    x,
    y: -46,
    width: 8.5,
    height: 36,
    rx: 4,
    fill: BELLOWS,
  })),
  { type: 'rect', x: -8, y: -43, width: 16, height: 30, rx: 2, fill: CAP },
  { type: 'rect', x: -30, y: -47, width: 7, height: 38, rx: 3.5, fill: CAP },
  { type: 'rect', x: 23, y: -47, width: 7, height: 38, rx: 3.5, fill: CAP },
  { type: 'circle', cy: -28, r: 4.5, fill: '#6C63FF' },
];
