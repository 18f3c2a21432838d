import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';

const STONE = createVerticalGradient('#FFF6E6', '#E3C9AE');
const CLIMBING_ROSE: Shape[] = [
  { type: 'path', d: 'M-10 3Q-6 -5 0 0Q6 -5 10 3Q0 7 -10 3Z', fill: '#35A862' },
  { type: 'circle', r: 4, fill: '#F5396B' },
  { type: 'circle', r: 1.6, fill: '#FFB3C7' },
];

/** The rail is at y = -19, the floor at y = 18 and the base at y = 50. */
export const BALCONY: Shape[] = [
  {
    type: 'path',
    d: 'M-42 22H42Q38 36 24 38V50H-24V38Q-38 36 -42 22Z',
    fill: createVerticalGradient('#C9A98C', '#EAD5BC'),
  },
  ...[-38, -19, 0, 19, 38].map((x): Shape => ({
    type: 'path',
    d: `M${x - 2} -14h4q-1 8 2.5 18q1 7 -2.5 14h-4q-3.5 -7 -2.5 -14q3.5 -10 2.5 -18Z`,
    fill: STONE,
  })),
  { type: 'rect', x: -46, y: -19, width: 92, height: 7, rx: 3, fill: STONE },
  { type: 'rect', x: -47, y: 16, width: 94, height: 8, rx: 2, fill: STONE },
  ...[
    { x: -38, y: -18 },
    { x: 38, y: -18 },
    { x: -26, y: 22 },
    { x: 0, y: 26 },
    { x: 26, y: 22 },
  ].map(position => transformShapes(position, CLIMBING_ROSE)),
];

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
