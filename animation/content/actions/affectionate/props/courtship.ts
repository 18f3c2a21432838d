import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

export const ACOUSTIC_GUITAR: Shape[] = [
  {
    type: 'path',
    d: 'M-48 0C-48 -24 -26 -22 -18 -13C-8 -19 4 -14 4 0C4 14 -8 19 -18 13C-26 22 -48 24 -48 0Z',
    fill: createVerticalGradient('#FFCF7D', '#E08E35'),
    stroke: '#9C5420',
    strokeWidth: 2,
  },
  { type: 'circle', cx: -16, r: 6.5, fill: '#4A2612' },
  { type: 'rect', x: -10, y: -3.5, width: 48, height: 7, fill: '#6B3A1C' },
  { type: 'rect', x: 36, y: -5.5, width: 13, height: 11, rx: 3, fill: '#B56A28' },
  { type: 'path', d: 'M-35 -6V6', stroke: '#4A2612', strokeWidth: 3.5 },
  { type: 'path', d: 'M-35 -1.6H44M-35 1.6H44', stroke: '#FFF3D6', strokeWidth: 0.7 },
];

export const SPOTLIGHT: Shape[] = [
  { type: 'path', d: 'M-8 -50H8L42 44A42 5 0 0 1 -42 44Z', fill: '#FFD9EE', opacity: 0.3 },
  { type: 'ellipse', cy: 44, rx: 42, ry: 5, fill: '#FFE9F5', opacity: 0.45 },
];
