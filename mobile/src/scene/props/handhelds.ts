import type { Shape } from '../../art/shape';

/** A vertical line through the full height of the sprite. */
export function drawString(strokeWidth: number): Shape[] {
  return [
    { type: 'path', d: 'M0 -49V49', stroke: '#6B6480', strokeWidth },
    { type: 'path', d: 'M0 -49V49', stroke: '#FFFFFF', strokeWidth: strokeWidth / 2 },
  ];
}

/** The bulb is at the left end. */
export const THERMOMETER: Shape[] = [
  { type: 'path', d: 'M-40 0H40', stroke: '#FFFFFF', strokeWidth: 16 },
  { type: 'path', d: 'M-40 0H24', stroke: '#F5394F', strokeWidth: 7 },
];

export const BUBBLE_WAND: Shape[] = [
  { type: 'path', d: 'M0 46V-6', stroke: '#F0388F', strokeWidth: 8 },
  { type: 'ellipse', cy: -26, rx: 15, ry: 20, fill: '#D8F6FF', opacity: 0.6 },
  { type: 'ellipse', cy: -26, rx: 15, ry: 20, stroke: '#F0388F', strokeWidth: 7 },
];
