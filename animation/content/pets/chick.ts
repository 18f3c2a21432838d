import { fillPath, fillRoundedPath, strokePath } from '../../engine/shapes/namedShapes';
import { WALKING_BIRD_BEHAVIORS } from './behaviors';
import { createCoat, drawBirdFeet, drawCheeks, drawClosedEyes, drawEyes } from './features';
import type { Pet } from './pet';

const COAT = createCoat('#FFE45C', '#FFB81F');
const SHADE = '#F59E14';
const EYES = { x: 11, y: -11, spacing: 11, radius: 5 };

export const CHICK: Pet = {
  size: 100,
  body: [
    { type: 'ellipse', cx: 0, cy: 17, rx: 26, ry: 21, fill: COAT, stroke: SHADE, strokeWidth: 1 },
  ],
  head: {
    joint: { x: 3, y: 8 },
    isInFront: true,
    art: [
      strokePath('M4 -32Q2 -40 -4 -41M7 -32Q8 -40 13 -43', SHADE, 3.4),
      {
        type: 'ellipse',
        cx: 6,
        cy: -11,
        rx: 26,
        ry: 23,
        fill: COAT,
        stroke: SHADE,
        strokeWidth: 1,
      },
      ...drawCheeks(EYES),
      ...drawEyes(EYES),
      fillRoundedPath('M8 -4L13 -7L20 -3.5L13 1Z', '#FF7A1F'),
    ],
  },
  smile: drawClosedEyes(EYES, COAT),
  tail: {
    joint: { x: -22, y: 18 },
    art: [fillRoundedPath('M-20 24L-35 13L-29 13L-32 5L-18 12Z', SHADE)],
  },
  foreLimbs: {
    joint: { x: -6, y: 15 },
    isInFront: true,
    art: [fillPath('M-6 11C6 14 0 32 -20 30C-20 20 -16 10 -6 11Z', SHADE)],
  },
  hindLimbs: { joint: { x: 2, y: 33 }, art: drawBirdFeet('#FF7A1F') },
  behaviors: WALKING_BIRD_BEHAVIORS,
};
