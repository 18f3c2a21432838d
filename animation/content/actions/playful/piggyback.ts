import pigImage from '@lobehub/fluent-emoji-3d/assets/1f437.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Effect, HapticKeyframe } from '../../../engine/clips/format/clip';
import { targetPartner, targetSender } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const MOUNT_MS = 1050;
const DISMOUNT_MS = 2550;

/** The sum of both advances while the receiver rides. */
const MOUNTED_ADVANCE = 196;
const RIDER_LIFT = 52;
const GALLOP_STRIDES = [
  { atMs: 1540, advance: 170 },
  { atMs: 1800, advance: 110 },
  { atMs: 2060, advance: 50 },
  { atMs: 2320, advance: -10 },
];

const CARRY: PoseSpec = {
  expression: 'happy',
  torsoDegrees: 24,
  headDegrees: -6,
  leadArm: { shoulderDegrees: -56, elbowDegrees: -66 },
  rearArm: { reach: targetPartner('knee', { x: -14, y: 10 }) },
  ...LEGS.lunging,
};
const RIDE: PoseSpec = {
  expression: 'laughing',
  lift: RIDER_LIFT,
  torsoDegrees: -2,
  headDegrees: -13,
  leadArm: { reach: targetPartner('rearShoulder'), handShape: 'open', layer: 'behind' },
  rearArm: { ...ARMS.raised.rearArm, handShape: 'fist' },
  leadLeg: { hipDegrees: -62, kneeDegrees: 50 },
  rearLeg: { hipDegrees: -56, kneeDegrees: 56 },
};

export const PIGGYBACK: ActionArt = {
  icon: pigImage,
  durationMs: 3500,
  keyMs: 1930,
  sender: [
    { atMs: 520, expression: 'happy', advance: 190 },
    {
      atMs: 760,
      holdMs: 200,
      pose: POSES.crouch,
      expression: 'winking',
      facing: 'away',
      advance: 220,
      torsoDegrees: 14,
      headTurn: -1,
    },
    { atMs: MOUNT_MS + 60, pose: CARRY, expression: 'hurt', squash: 0.14, ...LEGS.bent },
    { atMs: 1280, pose: CARRY },
    ...GALLOP_STRIDES.map((stride, index) => ({
      ...stride,
      arc: 22,
      ...(index % 2 === 0 ? LEGS.kneeUp : LEGS.heelUp),
    })),
    { atMs: DISMOUNT_MS, pose: POSES.crouch, torsoDegrees: 16 },
    {
      atMs: 2760,
      ease: 'accelerate',
      holdMs: 380,
      pose: POSES.sit,
      expression: 'dizzy',
      facing: 'partner',
    },
  ],
  receiver: [
    { atMs: 480, pose: POSES.adore, expression: 'starstruck', advance: -110 },
    { atMs: 780, pose: POSES.crouch, expression: 'happy', advance: -96 },
    { atMs: MOUNT_MS + 60, arc: 50, pose: RIDE, lift: 40, advance: MOUNTED_ADVANCE - 220 },
    { atMs: 1280, lift: RIDER_LIFT },
    ...GALLOP_STRIDES.map(({ atMs, advance }) => ({
      atMs,
      arc: 28,
      advance: MOUNTED_ADVANCE - advance,
    })),
    { atMs: DISMOUNT_MS + 120, arc: 40, pose: POSES.land, advance: 70 },
    { atMs: 2920, ease: 'decelerate', pose: POSES.cheer, advance: 36 },
    { atMs: 3140, ease: 'accelerate', pose: POSES.land, advance: 0 },
  ],
  inFront: [{ atMs: 780, role: 'receiver' }],
  effects: [
    ...GALLOP_STRIDES.map(({ atMs }): Effect => ({
      ...EFFECTS.dust,
      atMs,
      at: targetSender('ground', { x: -70, y: -20 }),
      count: 3,
      distance: 34,
      layer: 'behind',
    })),
    {
      ...EFFECTS.splash,
      atMs: 2760,
      at: targetSender('headTop'),
      count: 5,
      distance: 140,
      layer: 'behind',
    },
  ],
  haptics: [
    { atMs: MOUNT_MS, type: 'heavy' },
    ...GALLOP_STRIDES.map(({ atMs }): HapticKeyframe => ({ atMs, type: 'selection' })),
  ],
};
