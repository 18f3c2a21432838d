import { createVerticalGradient } from '../../../../art/gradients';
import type { Shape } from '../../../../art/shape';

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

/** The grip is at y = 22. */
export const WIDE_UMBRELLA: Shape[] = [
  { type: 'path', d: 'M0 -41V26Q0 31 -3.5 31Q-7 31 -7 27', stroke: '#7A4A2E', strokeWidth: 1.8 },
  {
    type: 'path',
    d: 'M-48 -15C-38 -46 38 -46 48 -15Q39 -20 30 -15Q20 -20 10 -15Q0 -20 -10 -15Q-20 -20 -30 -15Q-39 -20 -48 -15Z',
    fill: createVerticalGradient('#FF7A8F', '#E8294F'),
  },
  {
    type: 'path',
    d: 'M0 -38.2Q-23 -35 -30 -15Q-20 -20 -10 -15Q-8 -31 0 -38.2Q8 -31 10 -15Q20 -20 30 -15Q23 -35 0 -38.2Z',
    fill: createVerticalGradient('#FFFFFF', '#FFE1D6'),
  },
];
