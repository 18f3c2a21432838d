import uniformImage from '@lobehub/fluent-emoji-3d/assets/1f94b.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld, targetReceiver, targetPartner } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const HIT_MS = 1100;
const TEETERING = { fromMs: 1560, toMs: 2160, count: 2 };
const BOW_MS = 2380;
const FALL_MS = 2560;

const CRANE_STANCE: PoseSpec = {
  expression: 'determined',
  squash: -0.03,
  leadArm: { shoulderDegrees: -104, elbowDegrees: -10, wristDegrees: 70, handShape: 'flat' },
  rearArm: { shoulderDegrees: 104, elbowDegrees: 10, wristDegrees: -70, handShape: 'flat' },
  ...LEGS.kneeUp,
};

const FLYING_KICK: PoseSpec = {
  expression: 'angry',
  lift: 48,
  rootDegrees: -26,
  torsoDegrees: 8,
  headDegrees: 12,
  leadArm: ARMS.guard.rearArm,
  rearArm: { shoulderDegrees: 96, elbowDegrees: -30, handShape: 'fist' },
  leadLeg: { reach: targetPartner('ribs', { x: 8, y: 4 }) },
  rearLeg: { hipDegrees: 4, kneeDegrees: 104 },
};

const STRUCK: PoseSpec = {
  expression: 'hurt',
  lift: 8,
  rootDegrees: -12,
  torsoDegrees: 10,
  headDegrees: -14,
  leadArm: ARMS.behindBack.leadArm,
  rearArm: ARMS.wide.rearArm,
  leadLeg: { hipDegrees: -24, kneeDegrees: 26 },
};

const ON_ONE_HEEL: PoseSpec = {
  expression: 'scared',
  rootDegrees: -16,
  leadLeg: { hipDegrees: -52, kneeDegrees: 20 },
  rearLeg: { hipDegrees: 8, kneeDegrees: 4 },
};

export const KICK: ActionArt = {
  icon: uniformImage,
  durationMs: 3400,
  keyMs: HIT_MS + 50,
  sender: [
    { atMs: 340, ease: 'overshoot', holdMs: 300, pose: CRANE_STANCE, lookAt: 'partner' },
    { atMs: 880, pose: POSES.crouch, advance: -12 },
    { atMs: HIT_MS, arc: 24, holdMs: 40, pose: FLYING_KICK, advance: 98 },
    {
      atMs: 1500,
      ease: 'accelerate',
      pose: POSES.land,
      expression: 'determined',
      advance: 56,
      travel: 'slide',
    },
    {
      atMs: 1800,
      holdMs: 260,
      pose: POSES.stand,
      expression: 'smug',
      advance: 30,
      ...ARMS.crossed,
    },
    { atMs: BOW_MS, holdMs: 380, pose: POSES.bow, torsoDegrees: 20 },
    { atMs: 3060, pose: POSES.stand, expression: 'smug' },
  ],
  receiver: [
    { atMs: 440, moveMs: 260, holdMs: 300, pose: POSES.think, lookAt: targetPartner('leadFoot') },
    { atMs: 960, holdMs: 100, expression: 'scared', pose: ARMS.shrugging },
    { atMs: HIT_MS, holdMs: 40, pose: STRUCK },
    { atMs: 1440, arc: 26, pose: ON_ONE_HEEL, advance: -50, lookAt: 'partner', ...ARMS.wide },
    ...repeatKeyframes(
      TEETERING,
      { rootDegrees: -20, leadArm: ARMS.raised.leadArm, rearArm: ARMS.out.rearArm },
      { rootDegrees: -8, leadArm: ARMS.out.leadArm, rearArm: ARMS.raised.rearArm },
    ),
    { atMs: BOW_MS, rootDegrees: -24, ...ARMS.wide },
    { atMs: FALL_MS, ease: 'accelerate', pose: POSES.sit, expression: 'hurt', squash: 0.14 },
    { atMs: 2740, holdMs: 240, expression: 'bored', squash: 0 },
  ],
  effects: [
    { ...EFFECTS.flash, atMs: HIT_MS - 60, at: targetWorld(84, -156), size: 160 },
    {
      ...EFFECTS.dust,
      atMs: FALL_MS,
      at: targetReceiver('ground', { y: -14 }),
      distance: 90,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: HIT_MS, toMs: HIT_MS + 120, x: 50, y: -196, zoom: 1.18 }),
  ...createAccentTracks([
    { atMs: 900, sound: 'whoosh' },
    { atMs: HIT_MS, sound: 'smack', impact: 'heavy' },
    { atMs: FALL_MS, sound: 'thud', impact: 'light' },
  ]),
};
