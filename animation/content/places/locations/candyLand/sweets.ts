import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import {
  createSideLitGradient,
  drawGroundShadow,
  fillCircle,
  WHITE,
} from '../../scenery/primitives';
import {
  cycleColor,
  drawSeries,
  groupShapes,
  repeatSegment,
  scatterShapes,
  type ScatterArea,
} from '../../scenery/repetition';

export const SPRINKLE_COLORS = ['#FF5C8A', '#FFD23D', '#4FD0F0', '#9A7FF5', WHITE];

export function drawSprinkles(area: ScatterArea): Shape {
  return scatterShapes(area, ({ x, y, index, variation }) =>
    transformShapes({ x, y, rotate: variation * 140 - 70 }, [
      strokePath('M-1.8 0H1.8', cycleColor(SPRINKLE_COLORS, index), 1.8),
    ]),
  );
}

export function drawLollipop(transform: Transform, colors: ColorRamp): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 2, y: 0, r: 12 }),
    strokePath('M0 0V-90', '#FFFAF2', 4.4),
    fillCircle({ x: 0, y: -110, r: 27 }, colors),
    strokePath(
      'M0 -110a3 3 0 0 1 6 0a7 7 0 0 1 -14 0a11.5 11.5 0 0 1 23 0a16 16 0 0 1 -32 0a20.5 20.5 0 0 1 41 0',
      WHITE,
      3.8,
      0.92,
    ),
  ]);
}

export function drawCandyCane(transform: Transform): Shape {
  return transformShapes(transform, [
    strokePath('M0 0V-60A12 12 0 0 1 24 -60', WHITE, 8),
    fillPath(
      `${repeatSegment('l8 -5v6l-8 5z', { x: -4, y: -54, count: 5, stepY: 12 })}M-1 -69L4 -74L8 -67L5 -64ZM14 -76L21 -73L16 -67L13 -68ZM27 -66L28 -60H20L19.5 -63Z`,
      '#F5455F',
    ),
  ]);
}

export function drawGumdrops(transforms: Transform[]): Shape {
  return groupShapes(
    transforms.map((transform, index) =>
      transformShapes(transform, [
        drawGroundShadow({ x: 1, y: 1, r: 13 }),
        fillPath(
          'M-11 0C-11 -24 11 -24 11 0Q0 4 -11 0Z',
          cycleColor(SPRINKLE_COLORS.slice(0, -1), index),
        ),
        strokePath('M-6 -9Q-5 -14 -1 -15M3 -9v.1M6 -4v.1M-2 -3v.1', WHITE, 1.5, 0.7),
      ]),
    ),
  );
}

export function drawIceCreamTower(transform: Transform): Shape {
  const scoop =
    'M-24 0C-30 -38 30 -38 24 0Q28 8 19 8Q14 14 8 8Q2 17 -4 8Q-12 13 -17 7Q-28 8 -24 0Z';
  return transformShapes(transform, [
    fillPath('M-23 -66H23L5 0H-5Z', createSideLitGradient('#FAD08A', '#DB9650')),
    ...addMirrorImage([
      strokePath('M-20 -58L12 -28M-6 -62L16 -42M-15 -40L8 -16M-10 -20L5 -4', '#B8733A', 1, 0.6),
    ]),
    transformShapes({ y: -70 }, [fillPath(scoop, { top: '#A8694A', bottom: '#7A4535' })]),
    transformShapes({ y: -97, scale: 0.95 }, [
      fillPath(scoop, { top: '#C9FAE3', bottom: '#6FDBB8' }),
    ]),
    transformShapes({ y: -123, scale: 0.88 }, [
      fillPath(scoop, { top: '#FFB0D1', bottom: '#F56FA8' }),
      drawSprinkles({ x: -16, y: -20, width: 32, height: 22, count: 10 }),
    ]),
    strokePath('M0 -156Q1 -165 7 -167', '#5C8F45', 1.3),
    fillCircle({ x: 0, y: -152, r: 6.5 }, { top: '#FF6B70', bottom: '#D11F45' }),
    strokePath('M-3 -154l1 -1', WHITE, 1.6, 0.8),
  ]);
}

export function drawDoughnut(transform: Transform): Shape {
  return transformShapes(transform, [
    { type: 'circle', cy: 1.5, r: 15, stroke: '#F0B56B', strokeWidth: 16 },
    { type: 'circle', r: 14.5, stroke: '#FFF07F', strokeWidth: 13 },
    drawSeries(11, index =>
      transformShapes({ rotate: index * 33 }, [
        strokePath(`M0 ${-12 - (index % 2) * 5}l2.6 -1`, cycleColor(SPRINKLE_COLORS, index), 1.8),
      ]),
    ),
  ]);
}
