import { strokePath } from '../../engine/shapes/namedShapes';
import { MAMMAL_BEHAVIORS } from './behaviors';
import { INK, createCoat, drawCheeks, drawClosedEyes, drawEyes, drawOpenMouth } from './features';
import type { Pet } from './pet';

const COAT = createCoat('#7BE38F', '#2FB872');
const SHADE = '#1F9A5C';
const EYES = { x: 12, y: -17, spacing: 14, radius: 5.6, iris: '#FFC83D' };

export const FROG: Pet = {
  size: 140,
  body: [
    { type: 'ellipse', cx: -2, cy: 24, rx: 25, ry: 19, fill: COAT },
    { type: 'ellipse', cx: 9, cy: 27, rx: 12, ry: 14, fill: '#FFF1B8' },
  ],
  head: {
    joint: { x: 6, y: 12 },
    isInFront: true,
    art: [
      strokePath('M-3 -17h0.1M26 -17h0.1', COAT, 22),
      { type: 'ellipse', cx: 10, cy: -1, rx: 31, ry: 18, fill: COAT },
      strokePath('M-2.5 -17h0.1M26 -17h0.1', '#FFFFFF', 16),
      ...drawEyes(EYES),
      ...drawCheeks({ ...EYES, y: -10, spacing: 17 }),
      strokePath('M-1 1Q13 10 27 1', INK, 1.5),
    ],
  },
  smile: [...drawClosedEyes(EYES, '#FFFFFF'), drawOpenMouth({ x: 13, y: 4 }, 1.4)],
  foreLimbs: {
    joint: { x: 10, y: 26 },
    isInFront: true,
    art: [strokePath('M2 27L3 43H9M20 27L20 43H26', SHADE, 5.5)],
  },
  hindLimbs: {
    joint: { x: -14, y: 30 },
    isInFront: true,
    art: [strokePath('M-14 30L-30 24L-24 41', SHADE, 11), strokePath('M-24 43H-9', SHADE, 6)],
  },
  behaviors: MAMMAL_BEHAVIORS,
};
