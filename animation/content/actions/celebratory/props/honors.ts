import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage } from '../../../../engine/shapes/transforms';

const GOLD = createVerticalGradient('#FFE884', '#FFC83D', '#E8921A');
const VELVET = createVerticalGradient('#F0436A', '#9E1440');

/** The top surface is at y = 0 and the base is at y = 36. */
export const PODIUM: Shape[] = [
  {
    type: 'rect',
    x: -44,
    width: 88,
    height: 36,
    rx: 3,
    fill: createVerticalGradient('#8F87FF', '#5147D6'),
  },
  { type: 'rect', x: -48, y: -2, width: 96, height: 8, rx: 3, fill: GOLD },
  { type: 'path', d: 'M-5 16L1 12V29M-5 29H7', stroke: '#FFFFFF', strokeWidth: 4 },
];

export const THRONE: Shape[] = [
  { type: 'path', d: 'M-30 36V-28Q-28 -42 -10 -43L0 -49L10 -43Q28 -42 30 -28V36Z', fill: GOLD },
  { type: 'path', d: 'M-25 34V-27Q-23 -38 0 -39Q23 -38 25 -27V34Z', fill: VELVET },
  ...addMirrorImage([
    { type: 'circle', cx: 30, cy: -33, r: 4, fill: GOLD },
    { type: 'rect', x: 24, y: 18, width: 8, height: 32, rx: 3, fill: GOLD },
    { type: 'circle', cx: 28, cy: 18, r: 5.5, fill: GOLD },
  ]),
  { type: 'rect', x: -26, y: 36, width: 52, height: 6, fill: GOLD },
  { type: 'rect', x: -25, y: 29, width: 50, height: 9, rx: 4, fill: VELVET },
];

export const SCEPTER: Shape[] = [
  { type: 'rect', x: -3.5, y: -28, width: 7, height: 76, rx: 3.5, fill: GOLD },
  { type: 'circle', cy: -35, r: 13, fill: GOLD },
  { type: 'circle', cy: -35, r: 8, fill: VELVET },
  { type: 'rect', x: -9, y: -24, width: 18, height: 5, rx: 2.5, fill: GOLD },
];

/** The loop of the medal's ribbon, with its ends at y = 48. */
export const RIBBON_LOOP: Shape[] = [
  { type: 'path', d: 'M-14 48C-76 -66 76 -66 14 48', stroke: '#4D8DF5', strokeWidth: 6 },
];
