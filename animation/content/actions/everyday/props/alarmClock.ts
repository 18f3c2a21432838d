import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';

const BRASS = createVerticalGradient('#FFE884', '#F2A81F');

/** The carrying handle is at y = -46. */
export const ALARM_CLOCK: Shape[] = [
  {
    type: 'path',
    d: 'M-20 -24C-22 -53 22 -53 20 -24M-18 36L-25 47M18 36L25 47',
    stroke: '#6B6480',
    strokeWidth: 4.5,
  },
  { type: 'circle', cy: 12, r: 32, fill: createVerticalGradient('#FF6B7A', '#D91F48') },
  { type: 'circle', cy: 12, r: 25, fill: '#FFFDF7' },
  { type: 'path', d: 'M0 -10v3M22 12h-3M0 34v-3M-22 12h3', stroke: '#A9A3BD', strokeWidth: 2.5 },
  { type: 'path', d: 'M0 -4V12L-7 23', stroke: '#35276B', strokeWidth: 3.5 },
];

export const ALARM_BELLS: Shape[] = addMirrorImage([
  transformShapes({ x: 22, y: -16, rotate: 36 }, [
    { type: 'path', d: 'M-16 2C-16 -17 16 -17 16 2Z', fill: BRASS },
  ]),
]);
