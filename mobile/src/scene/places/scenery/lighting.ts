import { colord } from 'colord';
import type { Paint, Shape } from '../../../art/shape';
import { WHITE } from './primitives';
import { groupShapes } from './repetition';

const MAX_CHANNEL_VALUE = 255;

function multiplyColors(surfaceColor: string, lightColor: string): string {
  const surface = colord(surfaceColor).toRgb();
  const light = colord(lightColor).toRgb();
  return colord({
    r: (surface.r * light.r) / MAX_CHANNEL_VALUE,
    g: (surface.g * light.g) / MAX_CHANNEL_VALUE,
    b: (surface.b * light.b) / MAX_CHANNEL_VALUE,
  }).toHex();
}

function lightPaint(paint: Paint | undefined, lightColor: string): Paint | undefined {
  if (paint === undefined) return undefined;
  if (typeof paint === 'string') return multiplyColors(paint, lightColor);
  return {
    ...paint,
    stops: paint.stops.map(stop => ({ ...stop, color: multiplyColors(stop.color, lightColor) })),
  };
}

function lightShape(shape: Shape, lightColor: string): Shape {
  if (shape.type === 'group') {
    return { ...shape, children: shape.children.map(child => lightShape(child, lightColor)) };
  }
  return {
    ...shape,
    fill: lightPaint(shape.fill, lightColor),
    stroke: lightPaint(shape.stroke, lightColor),
  };
}

/**
 * Recolors `shapes`, drawn in daylight colors, as they look under `lightColor`. A palette thus
 * names only its large surfaces. Shapes that emit light stay outside this group.
 */
export function applyLight(lightColor: string, shapes: Shape[]): Shape {
  return groupShapes(
    lightColor === WHITE ? shapes : shapes.map(shape => lightShape(shape, lightColor)),
  );
}

/** Returns `shapes` at night and nothing by day. */
export function showAtNight(isNight: boolean, shapes: Shape[]): Shape {
  return groupShapes(isNight ? shapes : []);
}
