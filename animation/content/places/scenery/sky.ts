import { PLACE_BOUNDS, type AmbientSprite } from '../../../engine/places/placeArt';
import type { ColorRamp } from '../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Point, Shape, Transform } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { showAtNight } from './lighting';
import { drawGlow, fillBand, fillCircle, WHITE } from './primitives';
import { copyShapes, groupShapes, scatterShapes } from './repetition';

export const DAY_CLOUD: ColorRamp = { top: WHITE, bottom: '#D9ECFF' };
export const NIGHT_CLOUD: ColorRamp = { top: '#8479CF', bottom: '#544AA8' };

export function drawSparkle(transform: Transform, color = WHITE): Shape {
  return transformShapes(transform, [
    fillPath('M0 -5Q0.6 -0.6 5 0Q0.6 0.6 0 5Q-0.6 0.6 -5 0Q-0.6 -0.6 0 -5Z', color),
  ]);
}

/**
 * Fills the canvas down to `horizonY`. A night sky has stars, and a glow behind the avatars'
 * heads that keeps dark hair and skin visible.
 */
export function drawSky(colors: ColorRamp, horizonY: number, isNight: boolean): Shape {
  const starArea = { ...PLACE_BOUNDS, height: horizonY * 0.75, count: isNight ? 70 : 0 };
  return groupShapes([
    fillBand(0, horizonY, colors),
    showAtNight(isNight, [drawGlow({ x: 195, y: 130, r: 270, ry: 120 }, colors.bottom, 0.8)]),
    scatterShapes(starArea, ({ x, y, index, variation }) =>
      index % 11 === 0
        ? drawSparkle({ x, y, scale: 0.5 + variation * 0.3 })
        : fillCircle({ x, y, r: 0.4 + variation * 0.6 }, WHITE, 0.4 + variation * 0.5),
    ),
  ]);
}

export function drawSun({ x, y, r }: Point & { r: number }, color = '#FFF6C9'): Shape {
  return groupShapes([
    drawGlow({ x, y, r: r * 4.2 }, color, 0.85),
    fillCircle({ x, y, r: r * 1.3 }, color, 0.25),
    fillCircle({ x, y, r }, { top: '#FFFDEE', bottom: color }),
  ]);
}

export function drawFullMoon(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGlow({ x: 0, y: 0, r: 66 }, '#CFC8FF', 0.6),
    fillCircle({ x: 0, y: 0, r: 18 }, { top: '#FFFDF4', bottom: '#E4DEFF' }),
    copyShapes(
      [fillCircle({ x: 0, y: 0, r: 4 }, '#B9B0EA', 0.4)],
      [
        { x: -6, y: -5 },
        { x: 7, y: 4, scale: 0.8 },
        { x: -3, y: 10, scale: 0.55 },
        { x: 6, y: -9, scale: 0.45 },
      ],
    ),
  ]);
}

export function drawCrescentMoon(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGlow({ x: -3, y: 2, r: 46 }, '#FFF0C8', 0.3),
    fillPath('M-2 -16A16 16 0 1 0 15 6A13.5 13.5 0 0 1 -2 -16Z', {
      top: '#FFFBEA',
      bottom: '#FFE7AE',
    }),
  ]);
}

export function drawClouds(colors: ColorRamp, transforms: Transform[]): Shape {
  const cloud = [
    fillPath(
      'M-36 0A7 7 0 0 1 -33 -13A12 12 0 0 1 -16 -21A17 17 0 0 1 15 -23A12 12 0 0 1 31 -14A7.2 7.2 0 0 1 36 0Z',
      colors,
    ),
    fillPath('M-30 0Q-24 -10 -13 -6Q-4 -17 8 -8Q20 -13 27 0Z', colors.top, 0.5),
  ];
  return copyShapes(cloud, transforms);
}

/** The clouds must lie inside the canvas and above y = 130, or they are cropped. */
export function createCloudSprite(colors: ColorRamp, transforms: Transform[]): AmbientSprite {
  return {
    shapes: [drawClouds(colors, transforms)],
    bounds: { ...PLACE_BOUNDS, height: 130 },
    motion: { type: 'drift', periodMs: 110_000 },
  };
}

export function drawBirds(transform: Transform, color: string): Shape {
  const bird = fillPath('M-7 -2Q-3 -5 0 -0.6Q3 -5 7 -2Q3 -2.6 0 1.4Q-3 -2.6 -7 -2Z', color);
  return transformShapes(transform, [
    copyShapes(
      [bird],
      [{ rotate: -8 }, { x: 15, y: -8, scale: 0.75, rotate: 6 }, { x: 24, y: 3, scale: 0.6 }],
    ),
  ]);
}

/** Draws a half circle that stands on (`x`, `y`), with `colors` from the outside in. */
export function drawRainbow(
  { x, y, r }: Point & { r: number },
  colors: string[],
  opacity: number,
): Shape {
  const bandWidth = Math.round(r / 19);
  const bands = colors.map((color, index) => {
    const radius = r - index * bandWidth;
    return strokePath(
      `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0`,
      color,
      bandWidth + 0.4,
    );
  });
  return groupShapes(bands, opacity);
}
