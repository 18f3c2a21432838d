import { getCachedValue } from '@poppet/core';
import { colord } from 'colord';
import type { ArmName, HandShape } from '../../../engine/rig/pose';
import { HAND_SCALE } from '../../../engine/rig/proportions';
import { fillPath, strokePath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { createEllipsePath, repeatPath, transformPath } from '../../../engine/shapes/paths';
import type { Material } from '../palette';
import { createLimbPath } from './limbs';

interface HandPaths {
  outline: string;
  creases: string;
}

const EDGE_DARKENING = 0.08;
const WRIST = transformPath(createLimbPath(7, 8, 6), { y: -10 });
const PALM = WRIST + createEllipsePath(0, 0, 11, 11.5);
const FINGER = createLimbPath(3.6, 3.3, 13);
const LONG_FINGER = createLimbPath(4, 3.5, 17);
const THUMB = createLimbPath(4.8, 4, 9);
const KNUCKLE = createLimbPath(3.5, 3.5, 5);
const FIST =
  PALM +
  repeatPath(KNUCKLE, [
    { x: -8, y: 3 },
    { x: -2.6, y: 5 },
    { x: 2.8, y: 4.6 },
    { x: 8, y: 2.4 },
  ]);
const KNUCKLE_CREASES = 'M-5.3 6V11M0.1 7V12.5M5.5 6V10.5';
const FOLDED_THUMB = transformPath(THUMB, { x: -8, y: -6, rotate: 22 });

/** The fingers point along +y and the thumb is on the -x side. */
const HANDS: Record<HandShape, HandPaths> = {
  relaxed: {
    outline:
      WRIST +
      createEllipsePath(0, 0, 9.6, 11) +
      transformPath(createLimbPath(4.2, 3.3, 10), { x: -6, y: -4, rotate: 30 }) +
      repeatPath(createLimbPath(3.4, 3, 9), [
        { x: -4, y: 5, rotate: 4 },
        { x: 1.4, y: 6, rotate: 6 },
        { x: 6.2, y: 3.5, rotate: 6 },
      ]),
    creases: 'M-6 0Q-6.6 3 -7.6 5M-1.6 9L-2 15M3.4 8.5L2.9 14',
  },
  fist: {
    outline: FIST + FOLDED_THUMB,
    creases: `${KNUCKLE_CREASES}M-6 -3Q-5.5 3 -10 5.5`,
  },
  open: {
    outline:
      PALM +
      transformPath(THUMB, { x: -8, y: -3, rotate: 64 }) +
      repeatPath(FINGER, [
        { x: -6, y: 6, rotate: 17 },
        { x: -1, y: 8, rotate: 1 },
        { x: 4, y: 7, rotate: -16 },
        { x: 7, y: 2, rotate: -38 },
      ]),
    creases: 'M-6 -4Q-1 -2 -2 4',
  },
  flat: {
    outline:
      PALM +
      transformPath(THUMB, { x: -8, y: -3, rotate: 34 }) +
      repeatPath(FINGER, [
        { x: -6.4, y: 6 },
        { x: -1.6, y: 8.5 },
        { x: 3.2, y: 7.5 },
        { x: 7.4, y: 3.5 },
      ]),
    creases: 'M-4 10V21M0.9 11V22.5M5.6 9.5V19',
  },
  // The fingers curl around a handle that runs along x.
  grip: {
    outline:
      PALM +
      repeatPath(createLimbPath(3.7, 3.7, 10), [
        { x: -8.6, y: 1 },
        { x: -2.8, y: 2.4 },
        { x: 3, y: 2 },
        { x: 8.6, y: 0 },
      ]) +
      transformPath(createLimbPath(4.8, 4, 12), { x: -8, y: -8, rotate: 30 }),
    creases: 'M-5.7 3V13.5M0.1 3V14.5M5.9 2V12.5M-7 -3Q-8 3 -12.5 6',
  },
  // Only the fingertips show, which reach back around whatever hides the arm.
  curled: {
    outline: repeatPath(createLimbPath(3.6, 3.2, 11), [
      { x: -8.4, y: 1, rotate: 172 },
      { x: -2.8, y: 1.5, rotate: 178 },
      { x: 2.8, y: 1.5, rotate: 182 },
      { x: 8.4, y: 2.5, rotate: 188 },
    ]),
    creases: 'M-5.8 -1L-6.4 -10M0 -1V-10M5.8 0L6.4 -9',
  },
  point: {
    outline: FIST + transformPath(LONG_FINGER, { x: -6.5, y: 5 }) + FOLDED_THUMB,
    creases: 'M-2.6 5V12M1.6 7V12.5M6 6V10.5M-6 -3Q-5.5 3 -10 5.5',
  },
  thumbUp: {
    outline: FIST + transformPath(createLimbPath(5.8, 4.6, 16), { x: -6, y: -3, rotate: 98 }),
    creases: 'M-5.3 2V11M0.1 2V12.5M5.5 2V10.5M-10 2.5Q0 -0.5 9 2',
  },
  peace: {
    outline:
      FIST +
      repeatPath(LONG_FINGER, [
        { x: -6, y: 6, rotate: 17 },
        { x: 0.5, y: 7, rotate: -13 },
      ]),
    creases: 'M-8 0Q-2 -1 2 3Q0 7 -5 5M6.5 3V9',
  },
  pinky: {
    outline:
      FIST +
      FOLDED_THUMB +
      transformPath(createLimbPath(3.7, 3.4, 14), { x: 8, y: 5, rotate: -12 }) +
      transformPath(createLimbPath(3.4, 3.2, 7), { x: 10.9, y: 18.7, rotate: 42 }) +
      transformPath(createLimbPath(3.2, 3, 6), { x: 6.2, y: 23.9, rotate: 104 }),
    creases: `${KNUCKLE_CREASES}M-6 -3Q-5.5 3 -10 5.5`,
  },
};

/** A thumb is on the side that the avatar faces, unless it turns to the body or to the head. */
const THUMB_BEHIND_SHAPES: Record<ArmName, HandShape[]> = {
  leadArm: ['relaxed'],
  rearArm: ['open', 'peace'],
};

const placedHands = new Map<string, HandPaths>();

export function drawHand(skin: Material, handShape: HandShape, arm: ArmName): NamedShapes {
  const { outline, creases } = getCachedValue(placedHands, `${arm} ${handShape}`, () => {
    const scaleX = THUMB_BEHIND_SHAPES[arm].includes(handShape) ? 1 : -1;
    const placePath = (path: string) => transformPath(path, { scale: HAND_SCALE, scaleX });
    return {
      outline: placePath(HANDS[handShape].outline),
      creases: placePath(HANDS[handShape].creases),
    };
  });
  return {
    // Separates the hand from a face behind it.
    edge: strokePath(outline, colord(skin.crease).darken(EDGE_DARKENING).toHex(), 2.4),
    hand: fillPath(outline, skin.limb),
    creases: strokePath(creases, skin.crease, 1.2),
  };
}
