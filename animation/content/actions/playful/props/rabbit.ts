import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const FUR = createVerticalGradient('#FFFFFF', '#E4DEF5');
const OUTLINE = { stroke: '#B9AEDB', strokeWidth: 1 };

/** The rabbit faces left, and its feet are at y = 46. */
export const RABBIT_BODY: Shape[] = [
  { type: 'ellipse', cx: 8, cy: 24, rx: 27, ry: 21, fill: FUR, ...OUTLINE },
  { type: 'rect', x: -16, y: 28, width: 10, height: 18, rx: 5, fill: FUR, ...OUTLINE },
];

export const RABBIT_TAIL: Shape[] = [
  { type: 'circle', cx: 38, cy: 24, r: 8, fill: '#FFFFFF', ...OUTLINE },
];

export const RABBIT_HIND_LEG: Shape[] = [
  {
    type: 'path',
    d: 'M8 36C2 20 28 14 30 32Q31 46 18 46H2C-4 46 -4 37 8 36Z',
    fill: FUR,
    ...OUTLINE,
  },
];

export const RABBIT_HEAD: Shape[] = [
  { type: 'ellipse', cx: -14, cy: 2, rx: 21, ry: 18, fill: FUR, ...OUTLINE },
  { type: 'path', d: 'M-26 -2v2M-10 -2v2', stroke: '#2E2A4D', strokeWidth: 5 },
  {
    type: 'path',
    d: 'M-31 -7L-24 -5M-5 -7L-12 -5M-24 11Q-19 13 -19 7Q-19 13 -13 11',
    stroke: '#6B6480',
    strokeWidth: 1.2,
  },
  {
    type: 'path',
    d: 'M-21.5 5H-16.5L-19 7.5Z',
    fill: '#FF7FA6',
    stroke: '#FF7FA6',
    strokeWidth: 1.5,
  },
  { type: 'ellipse', cx: -3, cy: 7, rx: 4, ry: 2.5, fill: '#FFC2D4' },
];

/** The root of the ear is at `x` and y = -12. */
export function drawRabbitEar(x: number): Shape[] {
  return [
    { type: 'ellipse', cx: x, cy: -30, rx: 6.5, ry: 19, fill: FUR, ...OUTLINE },
    { type: 'ellipse', cx: x, cy: -29, rx: 3, ry: 13, fill: '#FF9DBB' },
  ];
}
