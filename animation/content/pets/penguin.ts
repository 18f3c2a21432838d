import { createVerticalGradient } from '../../engine/shapes/gradients';
import { fillPath, fillRoundedPath, strokePath } from '../../engine/shapes/namedShapes';
import { WALKING_BIRD_BEHAVIORS } from './behaviors';
import { createCoat, drawCheeks, drawClosedEyes, drawEyes } from './features';
import type { Pet } from './pet';

const COAT = createCoat('#4D5C99', '#2B3263');
const WHITE = '#FFFFFF';
const ORANGE = createVerticalGradient('#FFB53D', '#FF8A1F');
const EYES = { x: 7, y: -19, spacing: 9, radius: 4.3, iris: '#4DA8FF' };

export const PENGUIN: Pet = {
  size: 150,
  body: [
    fillPath('M-17 -8C-34 16 -28 42 0 42C28 42 34 16 19 -8Z', COAT),
    {
      type: 'ellipse',
      cx: 6,
      cy: 19,
      rx: 18,
      ry: 21,
      fill: createVerticalGradient(WHITE, '#DFE6FA'),
    },
    strokePath('M-17 -1Q2 9 20 -1M13 4L15 15', '#F0384F', 6.5),
  ],
  head: {
    joint: { x: 1, y: -3 },
    isInFront: true,
    art: [
      strokePath('M0 -39Q-1 -44 -5 -45M3 -39Q4 -44 7 -46', COAT, 2.6),
      { type: 'ellipse', cx: 2, cy: -19, rx: 24, ry: 21, fill: COAT },
      fillPath('M7 -26C0 -38 -13 -29 -12 -15C-11 5 25 4 24.5 -16C24 -30 14 -37 7 -26Z', WHITE),
      ...drawCheeks(EYES),
      ...drawEyes(EYES),
      fillRoundedPath('M4 -13Q9 -16 15 -12.5Q10 -7 4 -13Z', ORANGE),
    ],
  },
  smile: drawClosedEyes(EYES, WHITE),
  tail: { joint: { x: -20, y: 33 }, art: [fillRoundedPath('M-20 26L-35 37L-16 39Z', COAT)] },
  foreLimbs: {
    joint: { x: -17, y: 5 },
    isInFront: true,
    art: [fillPath('M-16 1C-6 6 -14 26 -25 32C-31 24 -28 2 -16 1Z', '#232952')],
  },
  hindLimbs: {
    joint: { x: 2, y: 30 },
    art: [
      { type: 'ellipse', cx: -7, cy: 42, rx: 10, ry: 4.2, fill: ORANGE },
      { type: 'ellipse', cx: 15, cy: 41.5, rx: 10, ry: 4.2, fill: ORANGE },
    ],
  },
  behaviors: WALKING_BIRD_BEHAVIORS,
};
