import { createVerticalGradient } from '../../engine/shapes/gradients';
import type { Shape } from '../../engine/shapes/shape';

/** A vertical line through the full height of the sprite. */
export function drawString(strokeWidth: number): Shape[] {
  return [
    { type: 'path', d: 'M0 -49V49', stroke: '#6B6480', strokeWidth },
    { type: 'path', d: 'M0 -49V49', stroke: '#FFFFFF', strokeWidth: strokeWidth / 2 },
  ];
}

export const BUBBLE_WAND: Shape[] = [
  { type: 'path', d: 'M0 46V-6', stroke: '#F0388F', strokeWidth: 8 },
  { type: 'ellipse', cy: -26, rx: 15, ry: 20, fill: '#D8F6FF', opacity: 0.6 },
  { type: 'ellipse', cy: -26, rx: 15, ry: 20, stroke: '#F0388F', strokeWidth: 7 },
];

/** The bulb is at the left edge. */
export const THERMOMETER: Shape[] = [
  {
    type: 'rect',
    x: -48,
    y: -8,
    width: 96,
    height: 16,
    rx: 8,
    fill: createVerticalGradient('#FFFFFF', '#BFE3F7'),
  },
  { type: 'path', d: 'M-42 0H28', stroke: '#F23D55', strokeWidth: 6 },
  {
    type: 'path',
    d: 'M-16 -6V-2M-2 -6V-2M12 -6V-2M26 -6V-2M38 -6V-2',
    stroke: '#4A4663',
    strokeWidth: 2,
  },
];
