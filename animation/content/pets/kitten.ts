import { fillPath, fillRoundedPath, strokePath } from '../../engine/shapes/namedShapes';
import { MAMMAL_BEHAVIORS } from './behaviors';
import {
  INK,
  createCoat,
  drawCheeks,
  drawClosedEyes,
  drawEyes,
  drawLegs,
  drawOpenMouth,
} from './features';
import type { Pet } from './pet';

const COAT = createCoat('#FFB559', '#F5822B');
const STRIPE = '#D9631C';
const CREAM = '#FFF6E6';
const EYES = { x: 20, y: -12, spacing: 10.5, radius: 5.4, iris: '#4CC38A' };
const LEGS = { topY: 20, near: COAT, far: STRIPE, paw: CREAM };

export const KITTEN: Pet = {
  size: 132,
  body: [
    { type: 'ellipse', cx: -5, cy: 20, rx: 25, ry: 15.5, fill: COAT },
    { type: 'ellipse', cx: 11, cy: 20, rx: 9, ry: 11, fill: CREAM },
    strokePath('M-21 10Q-18 14 -19 19M-13 7Q-10 12 -11 18', STRIPE, 3.2),
  ],
  head: {
    joint: { x: 10, y: 6 },
    isInFront: true,
    art: [
      fillRoundedPath(
        'M-8 -20Q-11 -36 -6 -44Q4 -41 11 -31ZM23 -31Q31 -41 39 -43Q43 -33 40 -19Z',
        COAT,
      ),
      fillPath('M-5 -26Q-7 -34 -4 -39Q2 -36 5 -31ZM29 -31Q33 -36 37 -38Q39 -32 38 -25Z', '#FF9DB0'),
      fillPath('M-11 -10C-11 -42 43 -42 43 -10L47 -4L42 -2C36 14 -2 15 -9 0L-15 -3Z', COAT),
      strokePath('M12 -31L13 -25M19 -32V-24M26 -31L25 -25', STRIPE, 2.8),
      { type: 'ellipse', cx: 21, cy: 0, rx: 11, ry: 7.5, fill: CREAM },
      ...drawCheeks(EYES),
      ...drawEyes(EYES),
      strokePath('M21 -3Q20 3 15.5 1M21 -3Q22 3 26.5 1', INK, 1.1),
      fillRoundedPath('M19 -5H23L21 -3Z', '#FF6F91', 1),
      strokePath('M2 -2L-8 -4M2 1L-7 3M38 -2L48 -7M38 1L48 1', CREAM, 0.9),
    ],
  },
  smile: [...drawClosedEyes(EYES, COAT), drawOpenMouth({ x: 21, y: 1 }, 0.8)],
  tail: {
    joint: { x: -25, y: 16 },
    art: [
      strokePath('M-25 16C-44 12 -32 -4 -40 -14', COAT, 8.5),
      strokePath('M-38.5 -11.5L-40 -14', CREAM, 8.5),
    ],
  },
  foreLimbs: { joint: { x: 7, y: 25 }, art: drawLegs({ ...LEGS, x: 4 }) },
  hindLimbs: { joint: { x: -18, y: 25 }, art: drawLegs({ ...LEGS, x: -22 }) },
  behaviors: MAMMAL_BEHAVIORS,
};
