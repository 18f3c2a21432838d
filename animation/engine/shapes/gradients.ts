import type { Gradient, Paint } from './shape';

/** Spreads `colors` evenly from the top of a shape to its bottom. */
export function createVerticalGradient(...colors: [string, string, ...string[]]): Gradient {
  const stops = colors.map((color, index) => ({ offset: index / (colors.length - 1), color }));
  return { type: 'linear', x1: 0, y1: 0, x2: 0, y2: 1, stops };
}

/** Fades `color` from `centerOpacity` at the center of a shape to transparent at its edge. */
export function createGlowGradient(color: string, centerOpacity: number): Gradient {
  const stops = [
    { offset: 0, color, opacity: centerOpacity },
    { offset: 0.45, color, opacity: centerOpacity * 0.4 },
    { offset: 1, color, opacity: 0 },
  ];
  return { type: 'radial', cx: 0.5, cy: 0.5, r: 0.5, stops };
}

/** A vertical gradient in the form that a palette stores. */
export interface ColorRamp {
  top: string;
  middle?: string;
  bottom: string;
}

export type Fill = Paint | ColorRamp;

export function resolveFill(fill: Fill): Paint {
  if (typeof fill === 'string' || 'stops' in fill) return fill;
  const { top, middle, bottom } = fill;
  return middle ? createVerticalGradient(top, middle, bottom) : createVerticalGradient(top, bottom);
}
