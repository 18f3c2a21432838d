import huggingImage from '@lobehub/fluent-emoji-3d/assets/1f917.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetSelf, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const EMBRACE_MS = 1080;
const ROCKING = { fromMs: 1400, toMs: 2240, count: 2 };

const ARMS_OPEN: PoseSpec = {
  expression: 'happy',
  torsoDegrees: -4,
  headDegrees: -5,
  leadArm: { shoulderDegrees: -100, elbowDegrees: -22, handShape: 'open' },
  rearArm: { shoulderDegrees: 74, elbowDegrees: 26, handShape: 'open' },
};

/** The near arm crosses the partner's side, and the far hand comes around the partner's back. */
const SQUEEZING: PoseSpec = {
  expression: 'content',
  torsoDegrees: 9,
  headDegrees: -30,
  leadArm: { reach: targetPartner('back', { x: -2, y: 28 }), handShape: 'curled', layer: 'wrap' },
  rearArm: {
    reach: targetPartner('belly', { x: -20, y: -20 }),
    handShape: 'flat',
    wristDegrees: -10,
  },
  ...LEGS.heelUp,
};

/** The near arm goes over the sender's, onto the shoulder. */
const SQUEEZED: PoseSpec = {
  expression: 'laughing',
  torsoDegrees: -4,
  headDegrees: -17,
  leadArm: { reach: targetPartner('back', { x: 12, y: -10 }), handShape: 'fist', layer: 'behind' },
  rearArm: { reach: targetPartner('chest', { x: -28, y: -12 }), handShape: 'flat' },
};

export const HUG: ActionArt = {
  icon: huggingImage,
  durationMs: 3300,
  keyMs: 1680,
  sender: [
    { atMs: 300, ease: 'overshoot', holdMs: 100, pose: ARMS_OPEN, advance: -8 },
    { atMs: 880, advance: 84, expression: 'laughing', torsoDegrees: 4 },
    { atMs: EMBRACE_MS, pose: SQUEEZING, advance: 124, travel: 'slide', squash: 0.05 },
    ...repeatKeyframes(
      ROCKING,
      { torsoDegrees: 13, squash: -0.02 },
      { torsoDegrees: 6, squash: 0.02 },
    ),
    {
      atMs: 2680,
      holdMs: 220,
      pose: POSES.stand,
      expression: 'happy',
      advance: 66,
      headDegrees: -6,
      leadArm: { reach: targetPartner('shoulder'), handShape: 'flat' },
    },
  ],
  receiver: [
    { atMs: 380, moveMs: 180, expression: 'surprised', squash: -0.04, headDegrees: -5 },
    { atMs: 880, pose: ARMS_OPEN, advance: 60 },
    { atMs: EMBRACE_MS + 80, pose: SQUEEZED, advance: 54, squash: 0.05 },
    ...repeatKeyframes(
      ROCKING,
      { torsoDegrees: -8, squash: -0.02 },
      { torsoDegrees: -1, squash: 0.02 },
    ),
    {
      atMs: 2680,
      holdMs: 220,
      pose: POSES.stand,
      expression: 'happy',
      advance: 36,
      headDegrees: 4,
      rearArm: { reach: targetSelf('chest'), handShape: 'flat' },
    },
  ],
  effects: [
    {
      ...EFFECTS.risingHearts,
      atMs: EMBRACE_MS,
      durationMs: 1100,
      at: targetWorld(34, -290),
      count: 5,
      spread: 300,
      layer: 'behind',
    },
  ],
  camera: [
    { atMs: 1400, moveMs: 700, holdMs: 850, zoom: 1.26, at: targetWorld(34, -178) },
    { atMs: 3000, zoom: 1 },
  ],
  haptics: [{ atMs: EMBRACE_MS, type: 'light' }],
  sounds: [
    { atMs: EMBRACE_MS, name: 'squeak' },
    { atMs: 1400, name: 'chime' },
  ],
};
