import type { Shape } from '../../../../engine/shapes/shape';

export const SOAP_BUBBLE: Shape[] = [
  {
    type: 'circle',
    r: 48,
    fill: {
      type: 'radial',
      cx: 0.5,
      cy: 0.5,
      r: 0.5,
      stops: [
        { offset: 0.6, color: '#BFE6FF', opacity: 0.08 },
        { offset: 0.88, color: '#C9A6FF', opacity: 0.34 },
        { offset: 1, color: '#FFB3DE', opacity: 0.75 },
      ],
    },
    stroke: '#FFFFFF',
    strokeWidth: 1.2,
  },
  {
    type: 'path',
    d: 'M-38 -14Q-33 -30 -18 -37M36 20Q33 27 27 31',
    stroke: '#FFFFFF',
    strokeWidth: 3.6,
    opacity: 0.85,
  },
];
