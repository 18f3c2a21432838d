import { PLACE_BOUNDS } from '../../../engine/places/placeArt';
import { createGlowGradient, resolveFill, type Fill } from '../../../engine/shapes/gradients';
import type { Bounds, Gradient, Point, Shape } from '../../../engine/shapes/shape';

export const WHITE = '#FFFFFF';
export const SHADOW = '#1B1035';
export const LAMPLIGHT = '#FFD479';

/** Runs from `litColor` on the left of a shape to `shadedColor` on its right. */
export function createSideLitGradient(litColor: string, shadedColor: string): Gradient {
  const stops = [
    { offset: 0.25, color: litColor },
    { offset: 1, color: shadedColor },
  ];
  return { type: 'linear', x1: 0, y1: 0, x2: 1, y2: 0, stops };
}

export function createFadeGradient(
  color: string,
  topOpacity: number,
  bottomOpacity: number,
): Gradient {
  const stops = [
    { offset: 0, color, opacity: topOpacity },
    { offset: 1, color, opacity: bottomOpacity },
  ];
  return { type: 'linear', x1: 0, y1: 0, x2: 0, y2: 1, stops };
}

export function fillCircle(
  { x, y, r }: Point & { r: number },
  fill: Fill,
  opacity?: number,
): Shape {
  return { type: 'circle', cx: x, cy: y, r, fill: resolveFill(fill), opacity };
}

export function fillEllipse(
  { x, y, rx, ry }: Point & { rx: number; ry: number },
  fill: Fill,
  opacity?: number,
): Shape {
  return { type: 'ellipse', cx: x, cy: y, rx, ry, fill: resolveFill(fill), opacity };
}

/** Fills the full width of the canvas between `topY` and `bottomY`. */
export function fillBand(topY: number, bottomY: number, fill: Fill): Shape {
  return {
    type: 'rect',
    y: topY,
    width: PLACE_BOUNDS.width,
    height: bottomY - topY,
    fill: resolveFill(fill),
  };
}

export function drawGlow(
  { x, y, r, ry = r }: Point & { r: number; ry?: number },
  color: string,
  opacity: number,
): Shape {
  return fillEllipse({ x, y, rx: r, ry }, createGlowGradient(color, opacity));
}

export function drawGroundShadow({ x, y, r }: Point & { r: number }): Shape {
  return fillEllipse({ x, y, rx: r, ry: r * 0.17 }, SHADOW, 0.16);
}

export function getCircleBounds({ x, y, r }: Point & { r: number }): Bounds {
  return { x: x - r, y: y - r, width: 2 * r, height: 2 * r };
}
