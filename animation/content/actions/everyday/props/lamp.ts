import { createGlowGradient, createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

/** The lamp hangs from y = -50, and its pull cord ends at x = -5 and y = 48. */
export const PENDANT_LAMP: Shape[] = [
  { type: 'path', d: 'M0 -50V-4', stroke: '#6B6480', strokeWidth: 1.2 },
  { type: 'path', d: 'M-5 10V46', stroke: '#B56A28', strokeWidth: 1 },
  { type: 'circle', cx: -5, cy: 47, r: 2.2, fill: '#FFB92E' },
  { type: 'circle', cy: 12, r: 4.5, fill: '#E4E0F2' },
  { type: 'path', d: 'M-7 -6H7L15 11H-15Z', fill: createVerticalGradient('#FF9E7A', '#F2604D') },
];

export const LAMP_LIGHT: Shape[] = [
  { type: 'circle', cy: 16, r: 24, fill: createGlowGradient('#FFE884', 0.9) },
  { type: 'path', d: 'M-4.4 11A4.5 4.5 0 1 0 4.4 11Z', fill: '#FFFBE0' },
];
