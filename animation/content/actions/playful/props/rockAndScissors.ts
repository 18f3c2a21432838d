import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';

const STEEL = createVerticalGradient('#F4F6FB', '#AEB6CA');

/** One blade with its handle. It points left, and its pivot is the origin. */
export function drawScissorBlade(side: 1 | -1): Shape[] {
  return [
    transformShapes({ scaleY: side }, [
      {
        type: 'path',
        d: 'M-48 1Q-24 -12 4 -6L18 6L12 10L0 3Z',
        fill: STEEL,
        stroke: '#666D88',
        strokeWidth: 1.5,
      },
      { type: 'ellipse', cx: 29, cy: 13, rx: 15, ry: 10, stroke: '#F5394F', strokeWidth: 7 },
      { type: 'circle', r: 2.6, fill: '#474C63' },
    ]),
  ];
}

export const BOULDER: Shape[] = [
  {
    type: 'path',
    d: 'M-44 8L-32 -26L-4 -40L30 -30L45 0L36 30L4 40L-30 34Z',
    fill: createVerticalGradient('#9A93A8', '#5B5470'),
    stroke: '#47415A',
    strokeWidth: 3,
  },
  { type: 'path', d: 'M-30 -24L-4 -37L28 -28L8 -10L-20 -8Z', fill: '#B9B3C7' },
  { type: 'path', d: 'M8 -10L18 14L34 26M18 14L2 24', stroke: '#47415A', strokeWidth: 2.5 },
];
