import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Point, Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawSparkle } from '../../../effects/particleArt';

function drawStars(positions: Point[]): Shape[] {
  return positions.map(position =>
    transformShapes({ ...position, scale: 0.1 }, drawSparkle('#FFE884')),
  );
}

/** The brim is at y = 26. */
export const NIGHTCAP: Shape[] = [
  {
    type: 'path',
    d: 'M-37 24C-34 -22 30 -34 44 12L36 14Q32 4 29 5Q34 14 35 24Z',
    fill: createVerticalGradient('#8FB4FF', '#5470E8'),
  },
  ...drawStars([
    { x: -16, y: 4 },
    { x: 4, y: -8 },
    { x: 15, y: 8 },
  ]),
  { type: 'path', d: 'M-37 27Q-1 15 35 27', stroke: '#FFFFFF', strokeWidth: 11 },
  { type: 'circle', cx: 42, cy: 16, r: 7.5, fill: '#FFE884' },
];
