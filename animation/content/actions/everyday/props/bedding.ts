import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Point, Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawSparkle } from '../../../effects/particleArt';
import { WOOD } from './cafe';

const LINEN = createVerticalGradient('#FFFFFF', '#DDD6EE');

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

/** The headboard is on the right. */
export const BED: Shape[] = [
  {
    type: 'rect',
    x: -8,
    y: -18,
    width: 18,
    height: 36,
    rx: 8,
    fill: LINEN,
    transform: { x: 30, y: 8, rotate: 14 },
  },
  { type: 'rect', x: -44, y: 24, width: 88, height: 14, rx: 4, fill: LINEN },
  { type: 'rect', x: -45, y: 36, width: 90, height: 8, fill: WOOD },
  { type: 'rect', x: -49, y: 8, width: 7, height: 42, rx: 2, fill: WOOD },
  { type: 'rect', x: 42, y: -22, width: 7, height: 72, rx: 2, fill: WOOD },
  { type: 'circle', cx: -45.5, cy: 6, r: 4.5, fill: WOOD },
  { type: 'circle', cx: 45.5, cy: -24, r: 4.5, fill: WOOD },
];

export function drawQuilt(lightColor: string, darkColor: string): Shape[] {
  return [
    {
      type: 'path',
      d: 'M-48 -8Q-44 -24 -26 -21Q-12 -17 -2 -24H36Q48 -22 48 -10V16Q36 22 24 17Q12 22 0 17Q-12 22 -24 17Q-36 22 -48 16Z',
      fill: createVerticalGradient(lightColor, darkColor),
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
}

export const ICE_PACK: Shape[] = [
  {
    type: 'path',
    d: 'M-10 -14C-52 -10 -60 32 -28 32Q0 22 28 32C60 32 52 -10 10 -14Z',
    fill: createVerticalGradient('#A5E6FF', '#2F8FE8'),
  },
  {
    type: 'path',
    d: 'M-8 -8L-22 10M0 -8V10M8 -8L22 10',
    stroke: '#FFFFFF',
    strokeWidth: 3,
    opacity: 0.6,
  },
  { type: 'rect', x: -15, y: -25, width: 30, height: 13, rx: 4, fill: '#F1EEFA' },
];
