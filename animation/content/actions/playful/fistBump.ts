import fistImage from '@lobehub/fluent-emoji-3d/assets/1f91c.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld, targetSelf } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawSparkle } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const TOP_TAP_MS = 620;
const BOTTOM_TAP_MS = 980;
const BUMP_MS = 1450;
const RELEASE_MS = 1680;
const FINGER_WIGGLING = { fromMs: 2100, toMs: 2420, count: 2 };
const FIST_Y = -160;
const FIST_RADIUS = 17;

/** `side` is -1 for the fist that comes from above and 1 for the one from below. */
function createTap(atMs: number, side: 1 | -1): ActorKeyframe[] {
  return [
    {
      atMs: atMs - 110,
      moveMs: 320,
      expression: 'happy',
      lookAt: targetWorld(0, FIST_Y),
      advance: 16,
      headDegrees: -6,
      squash: 0,
      leadArm: { aim: targetWorld(0, FIST_Y + side * 56), handShape: 'fist', layer: 'front' },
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
      lookAt: 'partner',
      squash: 0,
      torsoDegrees: -12,
      leadArm: { shoulderDegrees: 10, elbowDegrees: -100, handShape: 'fist' },
      ...LEGS.apart,
    },
    {
      atMs: BUMP_MS,
      ease: 'accelerate',
      holdMs: RELEASE_MS - BUMP_MS,
      pose: POSES.lunge,
      expression: 'happy',
      advance: -12,
      leadArm: { reach: targetWorld(fistX, FIST_Y), handShape: 'fist' },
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
      leadArm: { shoulderDegrees: -84, elbowDegrees: -40, handShape: 'open', layer: 'front' },
    },
    ...repeatKeyframes(
      FINGER_WIGGLING,
      { expression: 'happy', leadArm: { wristDegrees: 30 } },
      { leadArm: { wristDegrees: -30 } },
    ),
    {
      atMs: 2640,
      holdMs: 200,
      pose: POSES.proud,
      expression: 'happy',
      advance: -36,
      leadArm: { shoulderDegrees: -70, elbowDegrees: -16, handShape: 'point' },
      rearArm: { reach: targetSelf('chest'), handShape: 'fist' },
    },
  ];
}

export const FIST_BUMP: ActionArt = {
  icon: fistImage,
  durationMs: 3100,
  keyMs: RELEASE_MS - 40,
  sender: [
    ...createTap(TOP_TAP_MS, -1),
    ...createTap(BOTTOM_TAP_MS, 1),
    ...createBump(-FIST_RADIUS),
  ],
  receiver: [
    ...createTap(TOP_TAP_MS, 1),
    ...createTap(BOTTOM_TAP_MS, -1),
    ...createBump(FIST_RADIUS),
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
  camera: createPushIn({ fromMs: BUMP_MS, toMs: RELEASE_MS, x: 0, zoom: 1.26 }),
  ...createAccentTracks([
    { atMs: TOP_TAP_MS, sound: 'pop', impact: 'tap' },
    { atMs: BOTTOM_TAP_MS, sound: 'pop', impact: 'tap' },
    { atMs: BUMP_MS, sound: 'thud', impact: 'heavy' },
    { atMs: RELEASE_MS, sound: 'sparkle' },
  ]),
};
