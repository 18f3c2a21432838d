import pigImage from '@lobehub/fluent-emoji-3d/assets/1f437.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Effect } from '../../../engine/clips/format/clip';
import { targetWorld, targetSender, targetPartner } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { type Accent, createAccentTracks } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const MOUNT_MS = 1050;
const DISMOUNT_MS = 2550;

/** The sum of both avatars' `advance` while the sender carries the receiver. */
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
  leadArm: { reach: targetPartner('rearShoulder'), handShape: 'fist', layer: 'behind' },
  rearArm: { reach: targetPartner('rearShoulder', { x: 6, y: 10 }), handShape: 'flat' },
  leadLeg: { hipDegrees: -62, kneeDegrees: 50 },
  rearLeg: { hipDegrees: -56, kneeDegrees: 56 },
};

export const PIGGYBACK: ActionArt = {
  icon: pigImage,
  durationMs: 3500,
  keyMs: 1930,
  sender: [
    { atMs: 520, expression: 'happy', lookAt: 'partner', advance: 190 },
    {
      atMs: 760,
      holdMs: 200,
      pose: POSES.crouch,
      expression: 'happy',
      facing: 'away',
      advance: 220,
      torsoDegrees: 14,
      headTurn: -1,
    },
    { atMs: MOUNT_MS + 60, pose: CARRY, expression: 'hurt', squash: 0.14, ...LEGS.bent },
    { atMs: 1280, pose: CARRY, lookAt: 'natural' },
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
      expression: 'sleepy',
      lookAt: 'partner',
      facing: 'partner',
    },
  ],
  receiver: [
    { atMs: 480, pose: POSES.adore, expression: 'happy', lookAt: 'partner', advance: -110 },
    { atMs: 780, pose: POSES.crouch, expression: 'happy', advance: -96 },
    { atMs: MOUNT_MS + 60, arc: 50, pose: RIDE, lift: 40, advance: MOUNTED_ADVANCE - 220 },
    { atMs: 1280, lift: RIDER_LIFT },
    ...GALLOP_STRIDES.map(({ atMs, advance }) => ({
      atMs,
      arc: 28,
      advance: MOUNTED_ADVANCE - advance,
    })),
    { atMs: DISMOUNT_MS + 120, arc: 40, pose: POSES.land, advance: 70 },
    {
      atMs: 2880,
      pose: POSES.offer,
      torsoDegrees: 12,
      advance: 40,
      leadArm: { shoulderDegrees: -76, layer: 'front' },
    },
    ...repeatKeyframes(
      { fromMs: 2960, toMs: 3240, count: 2 },
      { leadArm: { wristDegrees: 40, elbowDegrees: -4 } },
      { leadArm: { wristDegrees: -40, elbowDegrees: -40 } },
    ),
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
  camera: [
    { atMs: 1540, moveMs: 500, zoom: 1.08, at: targetWorld(60, -216) },
    { atMs: 2320, zoom: 1.08, at: targetWorld(-60, -216) },
    { atMs: 2800, zoom: 1 },
  ],
  ...createAccentTracks([
    { atMs: MOUNT_MS + 60, sound: 'boing', impact: 'light' },
    ...GALLOP_STRIDES.map(({ atMs }): Accent => ({ atMs, sound: 'click', impact: 'tap' })),
    { atMs: 2760, sound: 'thud' },
  ]),
};
