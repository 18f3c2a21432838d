import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Paint, Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';

const LEFT_HALF_PATH = 'M0 -24C-10 -48 -47 -44 -47 -12C-47 12 -20 30 0 44';
const RIGHT_HALF_PATH = 'C20 30 47 12 47 -12C47 -44 10 -48 0 -24';
const RED = createVerticalGradient('#FF6B8F', '#F5245C', '#CF1450');
const PINK = createVerticalGradient('#FFC2DE', '#FF7AB8');
const VIOLET = createVerticalGradient('#C9A8FF', '#8A63F5');
const GOLD = '#FFB92E';
const GLOSS: Shape = {
  type: 'path',
  d: 'M-37 -14Q-36 -28 -24 -29',
  stroke: '#FFFFFF',
  strokeWidth: 6,
  opacity: 0.7,
};

function drawHeart(fill: Paint): Shape[] {
  return [{ type: 'path', d: `${LEFT_HALF_PATH}${RIGHT_HALF_PATH}Z`, fill }, GLOSS];
}

/** The left half, which overlaps the center line so that two halves show no seam. */
export const HALF_HEART: Shape[] = [
  { type: 'path', d: `${LEFT_HALF_PATH}h0.6V-24Z`, fill: RED },
  GLOSS,
];

/** The strings meet at the bottom center. */
export const HEART_BALLOONS: Shape[] = [
  {
    type: 'path',
    d: 'M0 49Q-6 16 -19 -3M0 49V-14M0 49Q6 16 19 -3',
    stroke: '#FFFFFF',
    strokeWidth: 1.1,
  },
  transformShapes({ x: -25, y: -19, rotate: -20, scale: 0.42 }, drawHeart(PINK)),
  transformShapes({ x: 25, y: -19, rotate: 20, scale: 0.42 }, drawHeart(VIOLET)),
  transformShapes({ y: -30, scale: 0.5 }, drawHeart(RED)),
];

export const HEART_ARROW: Shape[] = [
  { type: 'path', d: 'M-44 0H30', stroke: GOLD, strokeWidth: 4.5 },
  { type: 'path', d: 'M-26 0L-35 -10H-49L-41 0L-49 10H-35Z', fill: PINK },
  transformShapes({ x: 35, rotate: -90, scale: 0.33 }, drawHeart(RED)),
];

const BOW_PATH = 'M-6 -47C-14 -32 28 -30 20 0C28 30 -14 32 -6 47';

/** The grip is at x = 20. */
export const CUPID_BOW: Shape[] = [
  { type: 'path', d: 'M-8 -42V42', stroke: '#FFFFFF', strokeWidth: 1.8 },
  { type: 'path', d: BOW_PATH, stroke: '#C97A12', strokeWidth: 6.5 },
  { type: 'path', d: BOW_PATH, stroke: GOLD, strokeWidth: 4 },
];

export const CUPID_WINGS: Shape[] = addMirrorImage([
  {
    type: 'path',
    d: 'M4 6C12 -14 30 -14 47 -24Q51 -12 42 -6Q48 2 35 7Q38 16 25 16Q20 25 4 16Z',
    fill: createVerticalGradient('#FFFFFF', '#FFDCEB'),
    stroke: '#F2A9C8',
    strokeWidth: 0.8,
  },
  { type: 'path', d: 'M42 -6L30 -2M35 7H24M25 16L17 13', stroke: '#F2A9C8', strokeWidth: 1 },
]);
