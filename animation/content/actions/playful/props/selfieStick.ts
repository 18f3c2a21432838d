import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

/** The handle is at the bottom edge. */
export const SELFIE_STICK: Shape[] = [
  { type: 'path', d: 'M0 46V-16', stroke: '#C9D0DE', strokeWidth: 3 },
  { type: 'path', d: 'M0 47V30', stroke: '#474C63', strokeWidth: 6 },
  {
    type: 'rect',
    x: -13,
    y: -49,
    width: 26,
    height: 44,
    rx: 5,
    fill: createVerticalGradient('#FF9DBB', '#E23C8B'),
    stroke: '#FFD3E0',
    strokeWidth: 1.2,
  },
  {
    type: 'rect',
    x: -10.5,
    y: -45,
    width: 21,
    height: 36,
    rx: 3,
    fill: createVerticalGradient('#6C63FF', '#8FD6FF'),
  },
  { type: 'circle', cy: -41, r: 1.6, fill: '#22223A' },
  { type: 'circle', cy: -16, r: 3.6, fill: '#FFFFFF' },
];

/** The window is transparent, so that the avatars show through it. */
export const PHOTO_FRAME: Shape[] = [
  {
    type: 'path',
    fillRule: 'evenodd',
    d: 'M-49 -38H49V40H-49ZM-45.5 -34.5V28H45.5V-34.5Z',
    fill: '#FFFFFF',
  },
  {
    type: 'path',
    d: 'M-14 34.5Q-10 31 -7 34T0 34T7 34T14 34',
    stroke: '#6C63FF',
    strokeWidth: 0.9,
  },
];
