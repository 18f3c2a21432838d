import { createGlowGradient, createVerticalGradient } from '../../art/gradients';
import type { Shape } from '../../art/shape';

export function drawGlow(color: string): Shape[] {
  return [{ type: 'circle', r: 50, fill: createGlowGradient(color, 1) }];
}

export function drawScent(color: string): Shape[] {
  return [{ type: 'path', d: 'M0 42Q-24 21 0 0T0 -42', stroke: color, strokeWidth: 11 }];
}

/** A vertical line through the full height of the sprite. */
export function drawString(strokeWidth: number): Shape[] {
  return [
    { type: 'path', d: 'M0 -49V49', stroke: '#6B6480', strokeWidth },
    { type: 'path', d: 'M0 -49V49', stroke: '#FFFFFF', strokeWidth: strokeWidth / 2 },
  ];
}

export function drawPetal(color: string): Shape[] {
  return [{ type: 'path', d: 'M-34 34Q-46 -30 34 -36Q42 38 -34 34Z', fill: color }];
}

export const BUBBLE_ART: Shape[] = [
  { type: 'circle', r: 45, fill: createVerticalGradient('#A8F0FF', '#E59BFF'), opacity: 0.6 },
  { type: 'circle', r: 45, stroke: '#FFFFFF', strokeWidth: 3, opacity: 0.9 },
  { type: 'path', d: 'M-31 -9Q-27 -27 -9 -31', stroke: '#FFFFFF', strokeWidth: 7 },
];
