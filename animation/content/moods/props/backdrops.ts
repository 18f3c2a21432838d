import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { drawConfetti } from '../../effects/particleArt';

const CONFETTI_COLORS = ['#FF5C7A', '#FFC83D', '#3DDC97', '#B07CFF', '#4DB8FF'];
const FEATHER_DEGREES = [-125, 125, -100, 100, -75, 75, -50, 50, -25, 25];

/** One sprite holds many pieces, because a mood has a budget of four sprites. */
export const CONFETTI_CLUSTER_ART: Shape[] = [...CONFETTI_COLORS, ...CONFETTI_COLORS].map(
  (color, index) => ({
    type: 'group',
    transform: { rotate: index * 36 },
    children: [
      {
        type: 'group',
        transform: { x: index % 2 === 0 ? 45 : 38, rotate: index * 70, scale: 0.1 },
        children: drawConfetti(color),
      },
    ],
  }),
);

export const FEATHER_FAN_ART: Shape[] = FEATHER_DEGREES.map(rotate => ({
  type: 'group',
  transform: { rotate },
  children: [
    {
      type: 'path',
      d: 'M0 0C-6 -16 -17 -42 0 -49C17 -42 6 -16 0 0Z',
      fill: createVerticalGradient('#FF9CD2', '#E84BB0', '#8E3DD9'),
      stroke: '#FFD6EE',
      strokeWidth: 0.7,
    },
    { type: 'ellipse', cy: -39, rx: 4.2, ry: 5.4, fill: '#FFE14D' },
    { type: 'ellipse', cy: -38, rx: 2.2, ry: 3, fill: '#22C3D6' },
  ],
}));

export const BARE_TREE_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-6 49Q0 20 -6 -8L-1 -10Q6 20 5 49Z',
    fill: createVerticalGradient('#A58A7B', '#6F5549'),
  },
  {
    type: 'path',
    d: 'M-3 -6Q-6 -26 -14 -42M-2 10Q-16 2 -24 -14M-4 -12Q6 -22 8 -38M-17 -3L-27 0M-9 -29L-20 -30M2 20Q10 14 14 4',
    stroke: '#A08576',
    strokeWidth: 3,
  },
  {
    type: 'path',
    d: 'M-22 49Q-18 42 -11 45Q-4 39 2 44Q10 41 17 49Z',
    fill: createVerticalGradient('#F2B544', '#C9552E'),
  },
  { type: 'path', d: 'M-24 -14Q-33 -11 -30 -3Q-22 -6 -24 -14Z', fill: '#E8843C' },
];
