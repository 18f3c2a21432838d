import { fillRoundedPath, outlinePath, strokePath } from '../../engine/shapes/namedShapes';
import type { Shape } from '../../engine/shapes/shape';
import { MAMMAL_BEHAVIORS } from './behaviors';
import { INK, createCoat, drawCheeks, drawClosedEyes, drawEyes } from './features';
import type { Pet } from './pet';

const COAT = createCoat('#FFFFFF', '#E2DAF6');
const OUTLINE = '#B3A6DA';
const FUR = { fill: COAT, stroke: OUTLINE, strokeWidth: 0.9 };
const EYES = { x: 18, y: 1, spacing: 8.5, radius: 4.3, iris: '#9B7BFF' };

function drawEar(x: number, rotate: number): Shape[] {
  const transform = { x, y: -10, rotate };
  return [
    { type: 'ellipse', cy: -18, rx: 7, ry: 20, ...FUR, fill: '#FDFCFF', transform },
    { type: 'ellipse', cy: -18, rx: 3.4, ry: 14, fill: '#FF9DBB', transform },
  ];
}

export const BUNNY: Pet = {
  size: 146,
  body: [{ type: 'ellipse', cx: -6, cy: 25, rx: 25, ry: 18, ...FUR }],
  head: {
    joint: { x: 9, y: 15 },
    isInFront: true,
    art: [
      outlinePath('M-7 6C-8 -23 36 -23 37 6C38 26 -8 26 -7 6Z', COAT, OUTLINE, 0.9),
      ...drawCheeks(EYES),
      ...drawEyes(EYES),
      outlinePath('M17 11.5H21V15.5H17Z', '#FFFFFF', OUTLINE, 0.6),
      strokePath('M19 7Q18 13 14 11M19 7Q20 13 24 11', INK, 1),
      fillRoundedPath('M17.5 6H20.5L19 7.5Z', '#FF6F91', 1),
    ],
  },
  smile: drawClosedEyes(EYES, COAT),
  ears: { joint: { x: 14, y: -10 }, swing: 0.6, art: [...drawEar(21, 10), ...drawEar(8, -12)] },
  tail: {
    joint: { x: -26, y: 27 },
    art: [{ type: 'circle', cx: -35, cy: 23, r: 8.5, ...FUR, fill: '#FFFFFF' }],
  },
  foreLimbs: {
    joint: { x: 10, y: 30 },
    art: [
      { type: 'rect', x: 11, y: 26, width: 9, height: 19, rx: 4.5, ...FUR },
      { type: 'rect', x: 4, y: 26, width: 10, height: 20, rx: 5, ...FUR },
    ],
  },
  hindLimbs: {
    joint: { x: -16, y: 29 },
    isInFront: true,
    art: [
      outlinePath(
        'M-8 37C-2 20 -28 16 -29 33Q-29 46 -17 46H-3C3 46 3 37 -8 37Z',
        COAT,
        OUTLINE,
        0.9,
      ),
    ],
  },
  behaviors: MAMMAL_BEHAVIORS,
};
