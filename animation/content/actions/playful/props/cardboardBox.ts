import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

/** The bottom edge is at y = 30. */
export const CARDBOARD_BOX: Shape[] = [
  {
    type: 'path',
    d: 'M-37 -28L-49 -14L-37 -17ZM37 -28L49 -14L37 -17Z',
    fill: '#B87B3E',
    stroke: '#B87B3E',
    strokeWidth: 1.5,
  },
  {
    type: 'rect',
    x: -37,
    y: -29,
    width: 74,
    height: 59,
    rx: 2,
    fill: createVerticalGradient('#C98B48', '#E0A862', '#D2964F'),
  },
  {
    type: 'path',
    d: 'M-37 -29H37L41 -15H-41Z',
    fill: '#F0C283',
    stroke: '#F0C283',
    strokeWidth: 1.5,
  },
  {
    type: 'path',
    d: 'M-7 1C-7 -9 8 -9 8 0C8 6 0 5 0 12M0 20V20.2',
    stroke: '#8A5424',
    strokeWidth: 4.4,
  },
];
