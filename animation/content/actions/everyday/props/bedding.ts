import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Point, Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawSparkle } from '../../../effects/particleArt';

const LINEN = createVerticalGradient('#FFFFFF', '#DDD6EE');
const WOOD = createVerticalGradient('#D99A5B', '#9A5F2E');

function drawStars(positions: Point[]): Shape[] {
  return positions.map(position =>
    transformShapes({ ...position, scale: 0.1 }, drawSparkle('#FFE884')),
  );
}

/** The brim is at y = 26. */
export const NIGHTCAP: Shape[] = [
  {
    type: 'path',
    d: 'M-37 24C-34 -22 30 -34 44 12L36 14Q32 4 29 5Q34 14 35 24Z',
    fill: createVerticalGradient('#8FB4FF', '#5470E8'),
  },
  ...drawStars([
    { x: -16, y: 4 },
    { x: 4, y: -8 },
    { x: 15, y: 8 },
  ]),
  { type: 'path', d: 'M-37 27Q-1 15 35 27', stroke: '#FFFFFF', strokeWidth: 11 },
  { type: 'circle', cx: 42, cy: 16, r: 7.5, fill: '#FFE884' },
];

/** A bed on casters, with the headboard on the right. The ground is at y = 48. */
export const BED: Shape[] = [
  {
    type: 'rect',
    x: -9,
    y: -22,
    width: 18,
    height: 40,
    rx: 8,
    fill: LINEN,
    transform: { x: 33, y: 2, rotate: 14 },
  },
  { type: 'rect', x: -44, y: 18, width: 88, height: 14, rx: 4, fill: LINEN },
  { type: 'rect', x: -45, y: 30, width: 90, height: 8, fill: WOOD },
  { type: 'rect', x: -49, y: 8, width: 7, height: 34, rx: 2, fill: WOOD },
  { type: 'rect', x: 42, y: -22, width: 7, height: 64, rx: 2, fill: WOOD },
  { type: 'circle', cx: -45.5, cy: 6, r: 4.5, fill: WOOD },
  { type: 'circle', cx: 45.5, cy: -24, r: 4.5, fill: WOOD },
  ...[-45.5, 45.5].map((cx): Shape => ({
    type: 'circle',
    cx,
    cy: 45,
    r: 3,
    fill: '#D5D9E6',
    stroke: '#474C63',
    strokeWidth: 2.6,
  })),
];

export const QUILT: Shape[] = [
  {
    type: 'path',
    d: 'M-48 -8Q-44 -24 -26 -21Q-12 -17 -2 -24H36Q48 -22 48 -10V16Q36 22 24 17Q12 22 0 17Q-12 22 -24 17Q-36 22 -48 16Z',
    fill: createVerticalGradient('#9C8CFF', '#5A4FE0'),
  },
  ...drawStars([
    { x: -35, y: -8 },
    { x: -19, y: 7 },
    { x: -3, y: -6 },
    { x: 15, y: 7 },
    { x: 34, y: -3 },
  ]),
  { type: 'path', d: 'M-6 -22Q17 -18 40 -22', stroke: '#FFFFFF', strokeWidth: 7 },
];
