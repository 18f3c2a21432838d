import { createVerticalGradient } from '../../engine/shapes/gradients';
import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
} from '../../engine/shapes/namedShapes';
import { MAMMAL_BEHAVIORS } from './behaviors';
import { INK, createCoat, drawClosedEyes, drawEyes, drawLegs, drawOpenMouth } from './features';
import type { Pet } from './pet';

const COAT = createCoat('#D9955C', '#A85F35');
const MANE = createVerticalGradient('#7A4636', '#4A2A28');
const HOOF = '#54352B';
const EYES = { x: 27, y: -24, spacing: 7, radius: 3.3 };
const LEGS = { topY: 20, near: COAT, far: '#8C4C2A', paw: HOOF };

/** The seat of the saddle, in the units of `Prop.pivot`. */
export const PONY_SADDLE = { x: -0.13, y: 0.04 };

export const PONY: Pet = {
  size: 280,
  body: [
    fillPath('M2 8Q10 -4 12 -20L29 -12Q22 2 21 18Z', COAT),
    { type: 'rect', x: -35, y: 3, width: 56, height: 28, rx: 14, fill: COAT },
    outlinePath('M-24 3H-2V14Q-2 20 -8 20H-18Q-24 20 -24 14Z', '#6C63FF', '#FFC83D', 1.2),
    fillRoundedPath('M-22 0Q-13 6 -4 0Q-4 11 -13 11Q-22 11 -22 0Z', '#F0384F', 1),
  ],
  head: {
    joint: { x: 18, y: -12 },
    isInFront: true,
    art: [
      fillPath(
        'M20 -39C4 -40 2 -26 5 -21C-2 -15 1 -8 3 -6C-2 0 2 5 7 4C14 -2 14 -14 18 -22Z',
        MANE,
      ),
      fillRoundedPath(
        'M12 -33Q10 -42 13 -46Q19 -43 20 -37ZM29 -38Q32 -44 36 -45Q38 -39 36 -33Z',
        COAT,
        1,
      ),
      fillPath('M14 -36Q13 -40 14 -43Q17 -41 17.5 -37Z', '#FF9DB0'),
      { type: 'ellipse', cx: 24, cy: -23, rx: 16, ry: 16, fill: COAT },
      { type: 'ellipse', cx: 33, cy: -11, rx: 13, ry: 9, fill: '#FFE3CC' },
      fillPath('M14 -35C18 -45 34 -43 35 -32Q30 -34 28 -29Q25 -34 21 -30Q19 -35 14 -35Z', MANE),
      ...drawEyes(EYES),
      { type: 'ellipse', cx: 15.5, cy: -17, rx: 3, ry: 1.8, fill: '#FF7F9F', opacity: 0.55 },
      strokePath('M33 -15v1M40 -15.5v1', '#B5714A', 1.9),
      strokePath('M27 -9Q33 -4.5 39 -8', INK, 0.9),
    ],
  },
  smile: [...drawClosedEyes(EYES, COAT), drawOpenMouth({ x: 33, y: -7.5 }, 0.75)],
  tail: {
    joint: { x: -32, y: 9 },
    art: [fillPath('M-31 8C-44 -4 -50 12 -46 22Q-45 29 -49 33C-36 35 -36 20 -36 15Z', MANE)],
  },
  foreLimbs: { joint: { x: 9, y: 24 }, art: drawLegs({ ...LEGS, x: 5 }) },
  hindLimbs: { joint: { x: -23, y: 24 }, art: drawLegs({ ...LEGS, x: -28 }) },
  behaviors: MAMMAL_BEHAVIORS,
};
