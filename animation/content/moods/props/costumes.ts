import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';

const IMP_FILL = createVerticalGradient('#FF6B6B', '#D6203C');

function drawHorn(scaleX: number): Shape {
  return {
    type: 'group',
    transform: { scaleX },
    children: [
      { type: 'path', d: 'M17 6Q33 0 35 -20Q52 2 34 22Q21 19 17 6Z', fill: IMP_FILL },
      { type: 'path', d: 'M26 7Q34 2 37 -8', stroke: '#FFFFFF', strokeWidth: 2.4, opacity: 0.5 },
    ],
  };
}

export const HORNS_ART: Shape[] = [1, -1].map(drawHorn);

/** The tail starts at (44, 30). */
export const TAIL_ART: Shape[] = [
  {
    type: 'path',
    d: 'M44 30C10 52 -26 38 -18 12S-22 -12 -26 -20',
    stroke: IMP_FILL,
    strokeWidth: 8,
  },
  { type: 'path', d: 'M-36 -46Q-14 -38 -8 -22Q-24 -22 -38 -8Q-46 -24 -36 -46Z', fill: IMP_FILL },
];

const RUBBER_FILL = createVerticalGradient('#FFF08A', '#FFC21F');

export const RUBBER_DUCK_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-46 -6Q-26 6 -6 0H26C46 14 38 42 10 42H-14C-36 42 -48 20 -46 -6Z',
    fill: RUBBER_FILL,
  },
  { type: 'path', d: 'M-24 16Q-12 36 10 20', stroke: '#F2A30F', strokeWidth: 4 },
  { type: 'ellipse', cx: 36, cy: -14, rx: 13, ry: 7, fill: '#FF7A2E' },
  { type: 'circle', cx: 12, cy: -20, r: 23, fill: RUBBER_FILL },
  { type: 'circle', cx: 20, cy: -24, r: 4, fill: '#2B2547' },
];

export const MEDAL_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-32 -46L-18 -42L0 -14L18 -42L32 -46L7 0H-7Z',
    fill: createVerticalGradient('#FF6B7A', '#D92B4B'),
  },
  { type: 'circle', cy: 18, r: 28, fill: createVerticalGradient('#FFE680', '#F5A31A') },
  { type: 'circle', cy: 18, r: 21, fill: createVerticalGradient('#F5A31A', '#FFD04D') },
  { type: 'path', d: 'M0 3L4 13L15 14L7 21L9 31L0 26L-9 31L-7 21L-15 14L-4 13Z', fill: '#FFF8D6' },
];

/** The cape hangs from (18, -44). */
export const CAPE_ART: Shape[] = [
  {
    type: 'path',
    d: 'M2 -44H34Q46 -8 46 26Q30 36 12 29Q-6 36 -20 25Q-36 28 -49 12Q-16 -6 2 -44Z',
    fill: createVerticalGradient('#FF5C6C', '#C21F3F'),
  },
  { type: 'path', d: 'M4 -30Q-4 4 -20 23', stroke: '#9C1533', strokeWidth: 2, opacity: 0.5 },
];
