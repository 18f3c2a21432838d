import type { ArmName, HandShape } from '../../../engine/rig/pose';
import { fillPath, strokePath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { createEllipsePath, repeatPath, transformPath } from '../../../engine/shapes/paths';
import type { Material } from '../palette';
import { createLimbPath } from './limbs';

interface HandPaths {
  outline: string;
  creases: string;
}

const PALM = createEllipsePath(0, 0, 11.5);
const FIST = 'M-11.5 -1C-11.5 -15 11.5 -15 11.5 -1C13 9 8 12.5 0 12.5C-8 12.5 -13 9 -11.5 -1Z';
const FINGER = createLimbPath(3.7, 3.4, 12);
const LONG_FINGER = createLimbPath(4, 3.6, 17);
const THUMB = createLimbPath(4.8, 4.2, 8);

/** The fingers point along +y and the thumb is on the -x side. */
const HANDS: Record<HandShape, HandPaths> = {
  fist: {
    outline: FIST + transformPath(THUMB, { x: -7, y: -4, rotate: 32 }),
    creases: 'M-7 0Q-6.5 4 -9.5 6.5M-2 9V12M4 8.5V11.5',
  },
  open: {
    outline:
      PALM +
      transformPath(THUMB, { x: -8, y: -2, rotate: 66 }) +
      repeatPath(FINGER, [
        { x: -6, y: 5, rotate: 18 },
        { x: -1, y: 7, rotate: 1 },
        { x: 4, y: 6, rotate: -17 },
        { x: 7, y: 1, rotate: -40 },
      ]),
    creases: 'M-6 -3Q-1 -1 -2 4',
  },
  point: {
    outline:
      FIST +
      transformPath(LONG_FINGER, { x: -5.5, y: 6 }) +
      transformPath(THUMB, { x: -7, y: -4, rotate: 40 }),
    creases: 'M-1.5 6V11.5M3 7V11.5M7.5 6V9.5',
  },
  thumbUp: {
    outline: FIST + transformPath(createLimbPath(5.4, 4.4, 14), { x: -6, y: -2, rotate: 96 }),
    creases: 'M-5 4V11M0.5 4V12M6 4V10.5',
  },
  peace: {
    outline:
      FIST +
      repeatPath(LONG_FINGER, [
        { x: -5, y: 6, rotate: 17 },
        { x: 1.5, y: 7, rotate: -13 },
      ]),
    creases: 'M-8 0Q-2 -1 2 3Q0 7 -5 5M7 3V9',
  },
};

/** Turns the thumb to the body on a resting hand, to the head on a raised one, and otherwise up. */
const MIRRORED_HAND_SHAPES: Record<ArmName, HandShape[]> = {
  leadArm: ['open', 'peace', 'point', 'thumbUp'],
  rearArm: ['fist', 'point', 'thumbUp'],
};

export function drawHand(skin: Material, handShape: HandShape, arm: ArmName): NamedShapes {
  const transform = { scaleX: MIRRORED_HAND_SHAPES[arm].includes(handShape) ? -1 : 1 };
  const outline = transformPath(HANDS[handShape].outline, transform);
  return {
    // Separates the hand from a face behind it.
    edge: strokePath(outline, skin.crease, 1.8),
    hand: fillPath(outline, skin.limb),
    creases: strokePath(transformPath(HANDS[handShape].creases, transform), skin.shade, 1.2),
  };
}
