import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { EMOTION_POSES } from './emotionPoses';
import { ARMS, LEGS } from './limbs';
import { MOVEMENT_POSES } from './movementPoses';

export const SLAPSTICK_POSES = {
  pointAndLaugh: {
    ...EMOTION_POSES.laugh,
    leadArm: { shoulderDegrees: -66, elbowDegrees: -12, handShape: 'point' },
  },
  whistle: {
    expression: 'kissing',
    torsoDegrees: -4,
    headDegrees: -9,
    headTurn: -1,
    faceOffsetY: -5,
    ...ARMS.behindBack,
  },
  taunt: {
    expression: 'teasing',
    torsoDegrees: 7,
    leadArm: { shoulderDegrees: -92, elbowDegrees: -52, handShape: 'open', layer: 'front' },
    rearArm: { shoulderDegrees: 92, elbowDegrees: 52, handShape: 'open', layer: 'front' },
    ...LEGS.apart,
  },
  brandish: {
    expression: 'smug',
    torsoDegrees: -4,
    leadArm: { shoulderDegrees: -52, elbowDegrees: -44, layer: 'front' },
    rearArm: ARMS.onHips.rearArm,
  },
  swing: {
    ...MOVEMENT_POSES.lunge,
    leadArm: { shoulderDegrees: -98, elbowDegrees: -8, layer: 'front' },
  },
  followThrough: {
    rootDegrees: 6,
    torsoDegrees: 8,
    headDegrees: -12,
    leadArm: { shoulderDegrees: -108, elbowDegrees: -6, handShape: 'open' },
    rearArm: { shoulderDegrees: 50, elbowDegrees: -24 },
    leadLeg: { hipDegrees: -16, kneeDegrees: 14 },
    rearLeg: { hipDegrees: 26, kneeDegrees: 50 },
  },
  lookUp: { expression: 'confused', torsoDegrees: -4, headDegrees: -12, faceOffsetY: -6 },
  recoil: {
    expression: 'hurt',
    squash: 0.04,
    torsoDegrees: -7,
    headDegrees: -13,
    headTurn: -1,
    leadArm: { shoulderDegrees: -28, elbowDegrees: -20, handShape: 'open' },
    rearArm: { shoulderDegrees: 72, elbowDegrees: 24, handShape: 'open' },
    leadLeg: { hipDegrees: -30, kneeDegrees: 24 },
  },
  drenched: {
    expression: 'bored',
    squash: 0.04,
    headTurn: 0,
    leadArm: { shoulderDegrees: -52, elbowDegrees: 40, handShape: 'open' },
    rearArm: { shoulderDegrees: 52, elbowDegrees: -40, handShape: 'open' },
    ...LEGS.apart,
  },
  flattened: { expression: 'hurt', headTurn: 0, ...ARMS.wide, ...LEGS.apart },
} satisfies Record<string, PoseSpec>;
