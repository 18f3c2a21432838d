import { createGlowGradient, createVerticalGradient } from '../../engine/shapes/gradients';
import { createPolylinePath, createRange, getEllipsePoint } from '../../engine/shapes/paths';
import type { Shape } from '../../engine/shapes/shape';

export function drawDot(color: string): Shape[] {
  return [{ type: 'circle', r: 46, fill: color }];
}

export function drawRing(color: string): Shape[] {
  return [{ type: 'circle', r: 46, stroke: color, strokeWidth: 5 }];
}

export function drawSparkle(color: string): Shape[] {
  return [
    {
      type: 'path',
      d: 'M0 -48Q7 -7 40 0Q7 7 0 48Q-7 7 -40 0Q-7 -7 0 -48Z',
      fill: color,
      stroke: color,
      strokeWidth: 3,
    },
    { type: 'circle', r: 7, fill: '#FFFFFF', opacity: 0.85 },
  ];
}

export function drawDrop(color: string): Shape[] {
  return [
    {
      type: 'path',
      d: 'M0 -46C12 -22 29 -4 29 17A29 29 0 0 1 -29 17C-29 -4 -12 -22 0 -46Z',
      fill: color,
    },
    { type: 'ellipse', cx: -11, cy: 15, rx: 6, ry: 11, fill: '#FFFFFF', opacity: 0.6 },
  ];
}

export function drawConfetti(color: string): Shape[] {
  return [{ type: 'path', d: 'M-32 14Q-14 -22 0 0T32 -14', stroke: color, strokeWidth: 22 }];
}

export function drawPuff(color: string): Shape[] {
  return [
    { type: 'circle', cx: -22, cy: 10, r: 25, fill: color },
    { type: 'circle', cx: 22, cy: 12, r: 24, fill: color },
    { type: 'circle', cy: -8, r: 31, fill: color },
  ];
}

export function drawGlow(color: string): Shape[] {
  return [{ type: 'circle', r: 50, fill: createGlowGradient(color, 1) }];
}

export function drawScent(color: string): Shape[] {
  return [{ type: 'path', d: 'M0 42Q-24 21 0 0T0 -42', stroke: color, strokeWidth: 11 }];
}

export function drawPetal(color: string): Shape[] {
  return [{ type: 'path', d: 'M-34 34Q-46 -30 34 -36Q42 38 -34 34Z', fill: color }];
}

export const BUBBLE_ART: Shape[] = [
  { type: 'circle', r: 45, fill: createVerticalGradient('#A8F0FF', '#E59BFF'), opacity: 0.6 },
  { type: 'circle', r: 45, stroke: '#FFFFFF', strokeWidth: 3, opacity: 0.9 },
  { type: 'path', d: 'M-31 -9Q-27 -27 -9 -31', stroke: '#FFFFFF', strokeWidth: 7 },
];

/** The white outline keeps the note visible against both day and night skies. */
export function drawNote(color: string): Shape[] {
  const d = 'M-4 -44Q34 -40 34 -6Q22 -20 8 -20V24C8 50 -38 52 -38 28C-38 12 -18 4 -4 10Z';
  return [
    { type: 'path', d, stroke: '#FFFFFF', strokeWidth: 9 },
    { type: 'path', d, fill: color },
  ];
}

const LETTER_Z_PATH = 'M-26 -30H26L-26 30H26';

export const SNORE_ART: Shape[] = [
  { type: 'path', d: LETTER_Z_PATH, stroke: '#6C63FF', strokeWidth: 28 },
  { type: 'path', d: LETTER_Z_PATH, stroke: '#FFFFFF', strokeWidth: 14 },
];

const FLASH_PATH = `${createPolylinePath(
  createRange(0, 340, 18).map((degrees, index) =>
    getEllipsePoint(degrees, index % 2 === 0 ? 47 : 27),
  ),
)}Z`;

export const FLASH_ART: Shape[] = [
  { type: 'path', d: FLASH_PATH, fill: '#FFD23D', stroke: '#FF9A1F', strokeWidth: 2.5 },
  { type: 'path', d: FLASH_PATH, fill: '#FFFBE0', transform: { scale: 0.62 } },
];
