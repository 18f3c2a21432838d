import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

export const IRON_ANVIL: Shape[] = [
  {
    type: 'path',
    d: 'M-49 -22H-22V-27H44V-12C26 -10 20 -4 20 4C20 12 30 16 36 18V28H16Q6 20 -4 28H-24V18C-18 16 -8 12 -8 4C-8 -4 -36 -2 -49 -22Z',
    fill: createVerticalGradient('#B4BCD4', '#7F87A1', '#666D88'),
    stroke: '#474C63',
    strokeWidth: 2,
  },
  { type: 'path', d: 'M-18 -23H40M-41 -19H-25', stroke: '#EDF0FA', strokeWidth: 2.6 },
];

/** The handle is at the bottom edge. */
export const PULL_CORD: Shape[] = [
  { type: 'path', d: 'M0 -50V42', stroke: '#A86B32', strokeWidth: 2 },
  { type: 'rect', x: -2.4, y: 36, width: 4.8, height: 13.5, rx: 2.4, fill: '#F5394F' },
];

/** Hangs through the full height of the sprite. */
export const HOIST_ROPE: Shape[] = [
  { type: 'path', d: 'M0 -50V50', stroke: '#A86B32', strokeWidth: 2 },
];

export const DROP_SHADOW: Shape[] = [
  { type: 'ellipse', rx: 48, ry: 8, fill: '#1B1633', opacity: 0.35 },
];
