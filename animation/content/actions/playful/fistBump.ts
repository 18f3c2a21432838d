import fistImage from '@lobehub/fluent-emoji-3d/assets/1f91c.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawSparkle } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const TOP_TAP_MS = 620;
const BOTTOM_TAP_MS = 980;
const BUMP_MS = 1450;
const RELEASE_MS = 1680;
const FIST_Y = -146;
const FIST_RADIUS = 14;

/** `side` is -1 for the fist that comes from above and 1 for the one from below. */
function createTap(atMs: number, side: 1 | -1): ActorKeyframe[] {
  return [
    {
      atMs: atMs - 110,
      moveMs: 320,
      expression: 'happy',
      advance: 16,
      headDegrees: -6,
      squash: 0,
      leadArm: { aim: targetWorld(0, FIST_Y + side * 56), layer: 'front' },
    },
    {
      atMs,
      ease: 'accelerate',
      holdMs: 60,
      squash: 0.04,
      leadArm: { reach: targetWorld(0, FIST_Y + side * FIST_RADIUS) },
    },
  ];
}

function createBump(fistX: number): ActorKeyframe[] {
  return [
    {
      atMs: BUMP_MS - 110,
      expression: 'determined',
      squash: 0,
      torsoDegrees: -12,
      leadArm: { shoulderDegrees: 10, elbowDegrees: -100 },
      ...LEGS.apart,
    },
    {
      atMs: BUMP_MS,
      ease: 'accelerate',
      holdMs: RELEASE_MS - BUMP_MS,
      pose: POSES.lunge,
      expression: 'happy',
      advance: -12,
      leadArm: { reach: targetWorld(fistX, FIST_Y) },
    },
    {
      atMs: RELEASE_MS + 80,
      expression: 'surprised',
      torsoDegrees: 0,
      leadArm: ARMS.shrugging.leadArm,
    },
    {
      atMs: 2020,
      arc: 30,
      pose: POSES.leanBack,
      expression: 'laughing',
      advance: -36,
      ...ARMS.wide,
    },
  ];
}

export const FIST_BUMP: ActionArt = {
  icon: fistImage,
  durationMs: 2850,
  keyMs: RELEASE_MS - 40,
  sender: [
    ...createTap(TOP_TAP_MS, -1),
    ...createTap(BOTTOM_TAP_MS, 1),
    ...createBump(-FIST_RADIUS),
    { atMs: 2240, ease: 'overshoot', holdMs: 300, pose: POSES.point, expression: 'winking' },
  ],
  receiver: [
    ...createTap(TOP_TAP_MS, 1),
    ...createTap(BOTTOM_TAP_MS, -1),
    ...createBump(FIST_RADIUS),
    { atMs: 2280, ease: 'overshoot', holdMs: 260, pose: POSES.proud, ...ARMS.crossed },
  ],
  effects: [
    {
      ...EFFECTS.impact,
      particles: [drawSparkle('#FFC83D')],
      atMs: BUMP_MS,
      at: targetWorld(0, FIST_Y),
      size: 150,
      lifetimeMs: 440,
      layer: 'behind',
    },
    { ...EFFECTS.sparkleBurst, atMs: RELEASE_MS, at: targetWorld(0, FIST_Y), count: 8, size: 42 },
  ],
  haptics: [
    { atMs: TOP_TAP_MS, type: 'selection' },
    { atMs: BOTTOM_TAP_MS, type: 'selection' },
    { atMs: BUMP_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: BUMP_MS, strength: 4 }],
};
