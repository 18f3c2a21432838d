import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

export const RAY_COLOR = '#7CFF5B';

export const RAY_GUN: Shape[] = [
  { type: 'path', d: 'M-18 4L-24 32', stroke: '#4A3FB5', strokeWidth: 15 },
  { type: 'path', d: 'M-30 -14L-44 -36Q-20 -34 -8 -20Z', fill: '#FF5C7A' },
  { type: 'path', d: 'M8 -6H40', stroke: '#C9D0DE', strokeWidth: 7 },
  {
    type: 'ellipse',
    cx: -14,
    cy: -6,
    rx: 30,
    ry: 19,
    fill: createVerticalGradient('#B9A6FF', '#6C63FF', '#4A3FB5'),
  },
  { type: 'path', d: 'M20 -20V8M30 -16V4', stroke: '#FFC83D', strokeWidth: 6 },
  { type: 'circle', cx: 42, cy: -6, r: 7, fill: RAY_COLOR },
  { type: 'path', d: 'M-30 -4L-20 -12L-12 -1L0 -9', stroke: RAY_COLOR, strokeWidth: 4 },
];

/** Widens from the middle of the left edge. */
export const RAY_BEAM: Shape[] = [
  {
    type: 'path',
    d: 'M-50 0L50 -48V48Z',
    fill: {
      type: 'linear',
      x1: 0,
      y1: 0,
      x2: 1,
      y2: 0,
      stops: [
        { offset: 0, color: RAY_COLOR, opacity: 0.95 },
        { offset: 1, color: RAY_COLOR, opacity: 0 },
      ],
    },
  },
];
