import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

/** The handle is on the left and the base is at y = 36. */
export function drawMug(color: string): Shape[] {
  return [
    { type: 'path', d: 'M-22 -16C-52 -20 -52 22 -22 16', stroke: '#EDE8F7', strokeWidth: 10 },
    {
      type: 'path',
      d: 'M-26 -30H42V18Q42 36 24 36H-8Q-26 36 -26 18Z',
      fill: createVerticalGradient('#FFFFFF', '#DDD6EE'),
    },
    { type: 'rect', x: -26, y: -6, width: 68, height: 18, fill: color },
    {
      type: 'ellipse',
      cx: 8,
      cy: -30,
      rx: 32,
      ry: 8,
      fill: '#6B3A1C',
      stroke: '#FFFFFF',
      strokeWidth: 4,
    },
  ];
}

/** The bowl is at the right end. */
export const SOUP_SPOON: Shape[] = [
  { type: 'path', d: 'M-45 0H16', stroke: '#E4E0F2', strokeWidth: 8 },
  { type: 'ellipse', cx: 29, cy: 2, rx: 20, ry: 13, fill: '#E4E0F2' },
  { type: 'ellipse', cx: 29, cy: 0, rx: 14, ry: 6, fill: '#BDB6D6' },
];

export const SPOONFUL: Shape[] = [
  { type: 'ellipse', cx: 29, cy: -1, rx: 15, ry: 7, fill: '#FF8A3D' },
];

/** The base is at y = 28. */
export const SOUP_BOWL: Shape[] = [
  {
    type: 'path',
    d: 'M-46 -14H46Q44 20 18 24V28H-18V24Q-44 20 -46 -14Z',
    fill: createVerticalGradient('#FFFFFF', '#DDD6EE'),
  },
  { type: 'path', d: 'M-40 4Q0 16 40 4', stroke: '#4DA8FF', strokeWidth: 5 },
  { type: 'ellipse', cy: -14, rx: 44, ry: 10, fill: '#FF8A3D', stroke: '#FFFFFF', strokeWidth: 4 },
  { type: 'path', d: 'M-18 -15h5M6 -11h5M16 -17h4', stroke: '#35A862', strokeWidth: 4 },
];
