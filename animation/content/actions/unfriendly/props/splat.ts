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

/** The stem and the seeds keep a red stain from looking like a wound. */
export const TOMATO_SPLAT: Shape[] = [
  ...drawSplat('#FF8A4F', '#F2482F'),
  { type: 'path', d: 'M-14 8L-16 13M0 12V17M13 6L16 10', stroke: '#FFE9A3', strokeWidth: 5 },
  {
    type: 'path',
    d: 'M0 -18L-24 -26L-7 -28L-10 -44L2 -32L16 -42L12 -26L27 -19L9 -16L3 -2Z',
    fill: '#5CC63C',
    stroke: '#5CC63C',
    strokeWidth: 4,
  },
];
