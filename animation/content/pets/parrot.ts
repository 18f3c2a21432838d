import { createVerticalGradient } from '../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../engine/shapes/namedShapes';
import { BIRD_BEHAVIORS } from './behaviors';
import { INK, createCoat, drawBirdFeet, drawClosedEyes, drawEyes } from './features';
import type { Pet } from './pet';

const COAT = createCoat('#FF5C6C', '#DB1F48');
const FACE = '#FFF6E6';
const EYES = { x: 12, y: -21, spacing: 9, radius: 4.3 };

export const PARROT: Pet = {
  size: 132,
  canFly: true,
  body: [
    fillPath('M-10 -8C-22 10 -20 36 2 37C24 36 26 8 18 -8Z', COAT),
    { type: 'ellipse', cx: 10, cy: 18, rx: 10, ry: 15, fill: '#FF9A6B' },
  ],
  head: {
    joint: { x: 5, y: -4 },
    isInFront: true,
    art: [
      strokePath('M4 -36Q1 -44 -5 -45M9 -37Q9 -43 6 -47M0 -34Q-5 -39 -11 -38', '#FFC83D', 4.5),
      { type: 'ellipse', cx: 7, cy: -19, rx: 22, ry: 20, fill: COAT },
      { type: 'ellipse', cx: 3, cy: -20, rx: 8.5, ry: 9.5, fill: FACE },
      { type: 'ellipse', cx: 21, cy: -20, rx: 7, ry: 9, fill: FACE },
      ...drawEyes(EYES),
      fillPath('M9 -10Q11 -2 18 -5L19 -11Z', INK),
      fillPath(
        'M8 -13C11 -22 28 -18 23 -1Q19 -10 8 -10Z',
        createVerticalGradient('#FFDD55', '#FF9A1F'),
      ),
    ],
  },
  smile: drawClosedEyes(EYES, FACE),
  tail: {
    joint: { x: -10, y: 27 },
    art: [
      strokePath('M-10 27Q-26 38 -42 38', '#2F8FF0', 7),
      strokePath('M-10 24Q-26 32 -43 29', COAT, 7),
    ],
  },
  foreLimbs: {
    joint: { x: -4, y: 2 },
    isInFront: true,
    art: [
      fillPath(
        'M-4 -3C10 0 5 24 -10 31L-12 28L-19 34L-19 29L-26 32C-22 18 -18 -3 -4 -3Z',
        '#2F8FF0',
      ),
      fillPath(
        'M-4 -3C7 -1 6 13 0 21Q-5 24 -7 19Q-12 24 -14 18Q-19 22 -21 17C-18 7 -14 -3 -4 -3Z',
        '#FFC83D',
      ),
      fillPath('M-4 -3C4 -2 6 6 3 11Q-2 14 -5 10Q-11 14 -17 7C-14 1 -10 -3 -4 -3Z', '#C81742'),
    ],
  },
  hindLimbs: { joint: { x: 2, y: 34 }, art: drawBirdFeet('#F59A23') },
  behaviors: BIRD_BEHAVIORS,
};
