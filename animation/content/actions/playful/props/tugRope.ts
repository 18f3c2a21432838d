import type { Shape } from '../../../../engine/shapes/shape';

const ROPE_PATH = 'M-49 12Q-48 0 -40 0H40Q48 0 49 12';
const TWIST_PATH = Array.from({ length: 21 }, (_, index) => `M${index * 4 - 41} 1l2 -2`).join('');

export const TUG_ROPE: Shape[] = [
  { type: 'path', d: ROPE_PATH, stroke: '#8A5424', strokeWidth: 3 },
  { type: 'path', d: ROPE_PATH, stroke: '#E0A862', strokeWidth: 2 },
  { type: 'path', d: TWIST_PATH, stroke: '#8A5424', strokeWidth: 0.5 },
  { type: 'path', d: 'M-4 -1.5H4L0 11Z', fill: '#F5394F', stroke: '#F5394F', strokeWidth: 1 },
];
