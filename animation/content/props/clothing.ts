import { createVerticalGradient } from '../../engine/shapes/gradients';
import type { Shape } from '../../engine/shapes/shape';

const WOOL = createVerticalGradient('#FF5A6E', '#D91F48');

/** The neck is at y = -24. */
export const WRAPPED_SCARF: Shape[] = [
  { type: 'path', d: 'M-26 -20L-30 36H-6L-4 -20Z', fill: WOOL },
  { type: 'path', d: 'M-28 10H-5V17H-28ZM-29 23H-5.5V28H-29Z', fill: '#FFF3E0' },
  { type: 'path', d: 'M-28 36v8M-21 36v8M-15 36v8M-8 36v8', stroke: '#D91F48', strokeWidth: 4 },
  {
    type: 'path',
    d: 'M-40 -37Q0 -24 40 -37Q52 -24 41 -12Q0 4 -41 -12Q-52 -24 -40 -37Z',
    fill: WOOL,
  },
  { type: 'path', d: 'M-24 -30V-10M0 -28V-7M24 -30V-10', stroke: '#FFF3E0', strokeWidth: 6 },
];

export const STRIPED_CONE: Shape[] = [
  {
    type: 'path',
    d: 'M0 -40L29 38Q0 52 -29 38Z',
    fill: createVerticalGradient('#9C8CFF', '#5A4FE0'),
  },
  { type: 'path', d: 'M-9 -16L6 -24L10 -13L-14 -2ZM-20 14L14 -2L18 9L-25 28Z', fill: '#FFD84D' },
];

export const PARTY_HAT: Shape[] = [
  ...STRIPED_CONE,
  { type: 'path', d: 'M-28 38Q0 50 28 38', stroke: '#FF5C9A', strokeWidth: 9 },
  { type: 'circle', cy: -40, r: 9, fill: '#FF5C9A' },
];
