import shoeImage from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const TAG_MS = 820;
const RELEASE_MS = 980;
const DIVE_MS = 1950;
const CRASH_MS = 2250;

const SPRINT: PoseSpec = {
  torsoDegrees: 10,
  headDegrees: -4,
  headTurn: 1.2,
  leadArm: { shoulderDegrees: -50, elbowDegrees: -70 },
  rearArm: { shoulderDegrees: 66, elbowDegrees: -70 },
};
const STRIDE: PoseSpec = {
  leadLeg: { hipDegrees: -52, kneeDegrees: 44 },
  rearLeg: { hipDegrees: 30, kneeDegrees: 56 },
};

export const TAG: ActionArt = {
  icon: shoeImage,
  durationMs: 3400,
  keyMs: RELEASE_MS - 20,
  sender: [
    { atMs: 280, pose: POSES.crouch, expression: 'smug', advance: -16 },
    { atMs: TAG_MS - 130, ease: 'accelerate', pose: SPRINT, advance: 110 },
    {
      atMs: TAG_MS,
      ease: 'decelerate',
      holdMs: RELEASE_MS - TAG_MS,
      expression: 'laughing',
      advance: 144,
      lift: 14,
      headDegrees: -14,
      leadArm: { reach: targetPartner('back', { y: -16 }), handShape: 'open' },
      ...STRIDE,
    },
    { atMs: 1100, pose: SPRINT, facing: 'away', advance: 126 },
    { atMs: 1560, advance: -70 },
    { atMs: 1740, holdMs: 160, pose: POSES.taunt, facing: 'partner' },
    {
      atMs: CRASH_MS - 60,
      ease: 'decelerate',
      pose: POSES.jump,
      lift: 84,
      advance: -88,
      ...LEGS.squatting,
    },
    { atMs: 2460, ease: 'accelerate', pose: POSES.land, advance: -84 },
    { atMs: 2660, ease: 'overshoot', holdMs: 340, pose: POSES.taunt, torsoDegrees: -2 },
  ],
  receiver: [
    { atMs: 320, moveMs: 160, pose: POSES.startled },
    { atMs: TAG_MS - 130, pose: SPRINT, expression: 'laughing', facing: 'away', advance: -52 },
    {
      atMs: TAG_MS,
      ease: 'decelerate',
      holdMs: RELEASE_MS - TAG_MS,
      expression: 'surprised',
      advance: -66,
      lift: 14,
      headTurn: -1,
      headDegrees: 2,
      ...STRIDE,
    },
    { atMs: 1220, pose: POSES.angry, facing: 'partner' },
    ...repeatKeyframes(
      { fromMs: 1400, toMs: 1780, count: 2 },
      { pose: SPRINT, expression: 'determined', ...LEGS.heelUp },
      { squash: 0.05, ...LEGS.lunging },
    ),
    { atMs: DIVE_MS, ease: 'accelerate', pose: SPRINT, advance: -26, ...ARMS.forward },
    {
      atMs: CRASH_MS,
      arc: 40,
      pose: POSES.lieOnFront,
      expression: 'hurt',
      advance: -6,
      squash: 0.08,
    },
    {
      atMs: 2500,
      ease: 'decelerate',
      holdMs: 260,
      expression: 'bored',
      advance: 16,
      squash: 0,
      travel: 'slide',
    },
    { atMs: 3060, pose: POSES.crouch, expression: 'laughing', advance: 30 },
  ],
  effects: [
    { ...EFFECTS.exclamation, atMs: TAG_MS - 60, at: targetWorld(130, -390) },
    {
      ...EFFECTS.dust,
      atMs: TAG_MS - 160,
      at: targetSender('ground', { x: -70, y: -24 }),
      distance: 36,
      layer: 'behind',
    },
    {
      ...EFFECTS.dust,
      atMs: CRASH_MS,
      at: targetWorld(0, -14),
      count: 5,
      distance: 110,
      layer: 'behind',
    },
  ],
  haptics: [
    { atMs: TAG_MS, type: 'light' },
    { atMs: CRASH_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: CRASH_MS, strength: 5 }],
};
