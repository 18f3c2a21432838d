import { fillPath, fillRoundedPath, strokePath } from '../../engine/shapes/namedShapes';
import { MAMMAL_BEHAVIORS } from './behaviors';
import { INK, createCoat, drawClosedEyes, drawEyes, drawLegs, drawOpenMouth } from './features';
import type { Pet } from './pet';

const COAT = createCoat('#F2BE7C', '#CF8845');
const BROWN = '#8F5330';
const CREAM = '#FFF6E6';
const EYES = { x: 19, y: -17, spacing: 10.5, radius: 4.8 };
const LEGS = { topY: 19, near: COAT, far: '#AE6C34', paw: CREAM };

export const PUPPY: Pet = {
  size: 150,
  body: [
    { type: 'ellipse', cx: -6, cy: 18, rx: 26, ry: 16, fill: COAT },
    fillPath('M-24 6.5Q-14 0.5 -3 2.2Q-2 16 -13 16Q-23 16 -24 6.5Z', BROWN),
    { type: 'ellipse', cx: 11, cy: 19, rx: 9, ry: 11, fill: CREAM },
    strokePath('M-1 6Q10 15 22 8', '#F0384F', 4.5),
    { type: 'circle', cx: 13, cy: 15, r: 3.2, fill: '#FFC83D' },
  ],
  head: {
    joint: { x: 10, y: 3 },
    isInFront: true,
    art: [
      { type: 'ellipse', cx: 15, cy: -15, rx: 25, ry: 23, fill: COAT },
      fillPath('M16 -37.5H20Q22 -20 25 -11H14Q17 -22 16 -37.5Z', CREAM),
      { type: 'ellipse', cx: 22, cy: -3, rx: 13.5, ry: 9.5, fill: CREAM },
      ...drawEyes(EYES),
      strokePath('M5 -26Q8 -28 11 -26.5M27 -26.5Q30 -28 33 -26', BROWN, 1.5),
      strokePath('M23 -6Q22 2 15.5 -1M23 -6Q24 2 30 -1', INK, 1.2),
      fillRoundedPath('M19.5 -9Q23 -10.5 26.5 -9L23 -6Z', INK),
      { type: 'ellipse', cx: 24, cy: -9.6, rx: 1.6, ry: 0.8, fill: '#FFFFFF', opacity: 0.7 },
    ],
  },
  smile: [
    ...drawClosedEyes(EYES, COAT),
    drawOpenMouth({ x: 23, y: -0.5 }, 1.1),
    fillPath('M19.5 3H26.5V8Q23 14 19.5 8Z', '#FF7F9F'),
  ],
  ears: {
    joint: { x: 15, y: -32 },
    isInFront: true,
    swing: 0.3,
    art: [
      fillPath('M4 -36C-10 -40 -21 -20 -17 -8C-14 0 -5 -3 -3 -13C-2 -22 2 -28 4 -36Z', BROWN),
      fillPath('M28 -36C40 -39 49 -23 47 -13C45 -6 39 -8 38 -16C37 -24 32 -30 28 -36Z', BROWN),
    ],
  },
  tail: {
    joint: { x: -27, y: 13 },
    art: [
      fillPath('M-26 17C-42 15 -46 0 -41 -10C-36 -2 -34 6 -24 8Z', BROWN),
      fillPath('M-43 -1Q-43 -6 -41 -10Q-38 -6 -36.5 -1.5Z', CREAM),
    ],
  },
  foreLimbs: { joint: { x: 7, y: 24 }, art: drawLegs({ ...LEGS, x: 3 }) },
  hindLimbs: { joint: { x: -19, y: 24 }, art: drawLegs({ ...LEGS, x: -23 }) },
  behaviors: MAMMAL_BEHAVIORS,
};
