import { colord } from 'colord';
import type { Paint, Shape } from '../../../engine/shapes/shape';
import { WHITE } from './primitives';
import { groupShapes } from './repetition';

const MAX_CHANNEL_VALUE = 255;
// Every surface reflects this fraction of the light, so that dim colors turn blue instead of gray.
const MIN_REFLECTANCE = { r: 0.08, g: 0.1, b: 0.27 };

function reflectLight(surfaceColor: string, lightColor: string): string {
  const surface = colord(surfaceColor).toRgb();
  const light = colord(lightColor).toRgb();
  function reflectChannel(channel: keyof typeof MIN_REFLECTANCE): number {
    const minimum = MIN_REFLECTANCE[channel];
    return light[channel] * (minimum + ((1 - minimum) * surface[channel]) / MAX_CHANNEL_VALUE);
  }
  return colord({ r: reflectChannel('r'), g: reflectChannel('g'), b: reflectChannel('b') }).toHex();
}

function lightPaint(paint: Paint | undefined, lightColor: string): Paint | undefined {
  if (paint === undefined) return undefined;
  if (typeof paint === 'string') return reflectLight(paint, lightColor);
  return {
    ...paint,
    stops: paint.stops.map(stop => ({ ...stop, color: reflectLight(stop.color, lightColor) })),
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
