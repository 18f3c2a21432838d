import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const PUFFS = [
  { cx: -40, cy: 0, r: 9 },
  { cx: -27, cy: 1, r: 11 },
  { cx: -11, cy: -1, r: 12 },
  { cx: 6, cy: 1, r: 11 },
  { cx: 23, cy: 0, r: 13 },
  { cx: 39, cy: 1, r: 11 },
];

/** A row of storm clouds that spans the square, with its underside at y = 13. */
export const CLOUD_BANK: Shape[] = [
  { type: 'rect', x: -49, y: -14, width: 98, height: 14, fill: '#7C86A8' },
  ...PUFFS.map((puff): Shape => ({ type: 'circle', ...puff, fill: '#66708F' })),
  ...PUFFS.map((puff): Shape => ({
    type: 'circle',
    ...puff,
    cy: puff.cy - 3,
    fill: createVerticalGradient('#7C86A8', '#9AA4C2'),
  })),
];
