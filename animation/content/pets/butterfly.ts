import { createVerticalGradient } from '../../engine/shapes/gradients';
import { fillPath, outlinePath, strokePath } from '../../engine/shapes/namedShapes';
import { BUTTERFLY_BEHAVIORS } from './behaviors';
import { INK, createCoat, drawClosedEyes, drawEyes } from './features';
import type { Pet } from './pet';

const COAT = createCoat('#C9B5FF', '#A98BFF');
const EDGE = '#4B2F8F';
const EYES = { x: 27, y: 20, spacing: 5.5, radius: 3 };
const WING_ROOT = { x: 3, y: 27 };

export const BUTTERFLY: Pet = {
  size: 108,
  canFly: true,
  body: [
    strokePath('M0 36L-3 45M9 36L10 45', EDGE, 2),
    fillPath('M18 27C4 22 -18 28 -26 37C-14 41 12 40 20 33Z', EDGE),
  ],
  head: {
    joint: { x: 16, y: 29 },
    isInFront: true,
    art: [
      strokePath('M24 11Q24 0 31 -3M30 12Q35 3 42 3', EDGE, 1.6),
      strokePath('M31 -3h0.1M42 3h0.1', '#FF5C9A', 5),
      { type: 'circle', cx: 25, cy: 22, r: 13, fill: COAT },
      ...drawEyes(EYES),
      strokePath('M24 27Q27.5 30 31 27', INK, 1.1),
    ],
  },
  smile: drawClosedEyes(EYES, COAT),
  foreLimbs: {
    joint: WING_ROOT,
    folds: true,
    art: [
      outlinePath(
        'M3 28C-14 34 -50 28 -45 6C-41 -8 -14 2 3 28Z',
        createVerticalGradient('#FF8FC0', '#FF5C7A'),
        EDGE,
        2.6,
      ),
      outlinePath(
        'M4 28C-20 10 -42 -26 -24 -38C-2 -50 16 -10 4 28Z',
        createVerticalGradient('#FFD23D', '#FF7A3D'),
        EDGE,
        2.6,
      ),
      strokePath('M3 24Q-4 -4 -13 -18M1 26Q-14 18 -25 14', EDGE, 1.2),
      strokePath('M-18 -27h0.1M-34 12h0.1', '#FFFFFF', 9),
      strokePath('M-6 -24h0.1M-22 -15h0.1M-28 22h0.1', '#FFFFFF', 4),
    ],
  },
  hindLimbs: {
    joint: WING_ROOT,
    folds: true,
    art: [outlinePath('M4 28C-6 4 -8 -38 13 -42C34 -42 24 4 4 28Z', '#F0662E', EDGE, 2.6)],
  },
  behaviors: BUTTERFLY_BEHAVIORS,
};
