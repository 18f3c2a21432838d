import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

export function drawSplat(lightColor: string, darkColor: string): Shape[] {
  return [
    {
      type: 'path',
      d: 'M-6 -26C-4 -44 12 -44 11 -26C14 -18 22 -26 30 -29C42 -30 40 -16 29 -11C24 -4 44 -6 44 5C42 14 28 8 25 15C26 24 28 38 19 38C10 38 14 24 6 25C0 28 4 48 -6 48C-16 48 -9 26 -17 22C-24 22 -32 32 -38 23C-41 14 -27 12 -29 4C-32 -2 -47 -2 -44 -13C-40 -21 -28 -12 -23 -18C-24 -34 -12 -20 -6 -26Z',
      fill: createVerticalGradient(lightColor, darkColor),
    },
    { type: 'circle', cx: -32, cy: -35, r: 5, fill: lightColor },
    { type: 'circle', cx: 41, cy: 26, r: 4, fill: darkColor },
    { type: 'path', d: 'M-16 -4Q-13 -14 -2 -14', stroke: '#FFFFFF', strokeWidth: 4, opacity: 0.55 },
  ];
}

const TOMATO_STEM: Shape = {
  type: 'path',
  d: 'M0 -26L-18 -30L-6 -34L-8 -44L2 -37L12 -43L10 -33L20 -27L7 -26L2 -18Z',
  fill: '#4CB034',
  stroke: '#4CB034',
  strokeWidth: 3,
};

export const RIPE_TOMATO: Shape[] = [
  { type: 'ellipse', cy: 4, rx: 45, ry: 39, fill: createVerticalGradient('#FF6A45', '#E02A1E') },
  { type: 'path', d: 'M-32 -2Q-29 -14 -19 -19', stroke: '#FFFFFF', strokeWidth: 6, opacity: 0.6 },
  TOMATO_STEM,
];

/** The seeds and the slice identify the red stain as a tomato, and not as blood. */
export const TOMATO_SPLAT: Shape[] = [
  ...drawSplat('#FF6A45', '#EE3A24'),
  { type: 'circle', r: 19, fill: '#FF9A6B' },
  { type: 'path', d: 'M0 -19V19M-16 -10L16 10M-16 10L16 -10', stroke: '#EE3A24', strokeWidth: 3 },
  {
    type: 'path',
    d: 'M-12 0h1M11 0h1M-6 -10v1M6 -10v1M-6 10v1M6 10v1',
    stroke: '#FFE9A3',
    strokeWidth: 4,
  },
];
