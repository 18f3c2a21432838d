import type { ColorRamp, Fill } from '../../../engine/shapes/gradients';
import { fillPath } from '../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { createSideLitGradient, drawGroundShadow, fillEllipse, SHADOW, WHITE } from './primitives';
import { copyShapes, getVariation, scatterShapes } from './repetition';

export const GREEN_FOLIAGE: ColorRamp = { top: '#86DB6E', bottom: '#2E9C5E' };
export const BLOSSOM_FOLIAGE: ColorRamp = { top: '#FFD9E8', bottom: '#F78DB8' };

/** Draws leaf clusters, each about 60 units wide and centered on its transform. */
export function drawFoliage(colors: ColorRamp, transforms: Transform[]): Shape {
  const cluster = [
    fillPath(
      'M-24 12A10 10 0 0 1 -26 -6A12 12 0 0 1 -11 -17A14 14 0 0 1 13 -17A12 12 0 0 1 26 -5A10 10 0 0 1 23 13A14 14 0 0 1 1 16A16 16 0 0 1 -24 12Z',
      colors,
    ),
    scatterShapes({ x: -20, y: -16, width: 32, height: 17, count: 5 }, ({ x, y }) =>
      fillEllipse({ x, y, rx: 2.4, ry: 1.4 }, WHITE, 0.22),
    ),
  ];
  return copyShapes(cluster, transforms);
}

/** Draws a broadleaf tree about 135 units tall. */
export function drawTree(transform: Transform, colors: ColorRamp): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 4, y: 0, r: 36 }),
    drawFoliage({ top: colors.bottom, bottom: colors.bottom }, [{ y: -76, scale: 1.1 }]),
    fillPath(
      'M-12 1Q-4 -6 -5 -42Q-20 -58 -27 -82H-23Q-14 -62 -3 -55L-2 -88H2L4 -56Q15 -64 22 -84H26Q20 -58 6 -43Q5 -6 13 1Q0 4 -12 1Z',
      createSideLitGradient('#9A6647', '#67402F'),
    ),
    drawFoliage(colors, [
      { y: -112, scale: 1.05 },
      { x: 25, y: -88, scale: 0.9 },
      { x: -25, y: -86, scale: 0.9 },
      { y: -92, scale: 0.7 },
    ]),
  ]);
}

/** Draws conifers, each 100 units tall. */
export function drawPines(colors: ColorRamp, transforms: Transform[]): Shape {
  const tier = [
    fillPath(
      'M0 -44Q-12 -16 -29 -2Q-21 2 -15 -2Q-8 5 0 0Q8 5 15 -2Q21 2 29 -2Q12 -16 0 -44Z',
      colors,
    ),
    fillPath('M0 -44Q4 -18 0 0Q8 5 15 -2Q21 2 29 -2Q12 -16 0 -44Z', SHADOW, 0.14),
  ];
  const pine = [
    fillPath('M-4 0V-16H4V0Z', '#67402F'),
    copyShapes(tier, [
      { y: -12 },
      { y: -33, scale: 0.84 },
      { y: -54, scale: 0.66 },
      { y: -74, scaleX: 0.46, scaleY: 0.58 },
    ]),
  ];
  return copyShapes(pine, transforms);
}

/** Draws the silhouette of a distant conifer forest across the canvas. */
export function drawForestLine(baseY: number, maxHeight: number, fill: Fill): Shape {
  const treetops = Array.from({ length: 40 }, (_, index) => {
    const tierHeight = Math.round((maxHeight * (0.5 + getVariation(index + baseY) * 0.5)) / 2);
    return `l3 ${-tierHeight}h-1.5l3.5 ${-tierHeight}l3.5 ${tierHeight}h-1.5l3 ${tierHeight}`;
  });
  return fillPath(`M-5 ${baseY}v-5${treetops.join('')}v5z`, fill);
}
