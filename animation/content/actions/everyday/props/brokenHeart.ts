import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import { outlinePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';

const RED = createVerticalGradient('#FF6B8F', '#F5245C', '#CF1450');
const CRACK_PATH = 'L-5 24L6 10L-7 -5L4 -15Z';

/** The halves meet along a crack that ends in the tip, at y = 44. */
export const HEART_LEFT_HALF: Shape[] = [
  outlinePath(`M0 -24C-10 -48 -47 -44 -47 -12C-47 12 -20 30 0 44${CRACK_PATH}`, RED, '#CF1450', 1),
  { type: 'path', d: 'M-37 -14Q-36 -28 -24 -29', stroke: '#FFFFFF', strokeWidth: 6, opacity: 0.7 },
];

export const HEART_RIGHT_HALF: Shape[] = [
  outlinePath(`M0 -24C10 -48 47 -44 47 -12C47 12 20 30 0 44${CRACK_PATH}`, RED, '#CF1450', 1),
];

export const BANDAGE: Shape[] = [
  transformShapes({ rotate: -24 }, [
    { type: 'rect', x: -31, y: -10, width: 62, height: 20, rx: 9, fill: '#FFDDB0' },
    { type: 'rect', x: -10, y: -8, width: 20, height: 16, rx: 3, fill: '#FFF6E8' },
    {
      type: 'path',
      d: 'M-22 -3v0.1m4 6v0.1M22 3v0.1m-4 -6v0.1',
      stroke: '#D9A066',
      strokeWidth: 3,
    },
  ]),
];
