import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSelf } from '../../engine/clips/format/targets';
import { IDLE_POSE } from '../../engine/rig/pose';

/** Spread one of these into a pose or a keyframe to set both arms. */
export const ARMS = {
  relaxed: { leadArm: IDLE_POSE.leadArm, rearArm: IDLE_POSE.rearArm },
  limp: {
    leadArm: { shoulderDegrees: -7, elbowDegrees: 2, handShape: 'relaxed' },
    rearArm: { shoulderDegrees: 4, elbowDegrees: -6, handShape: 'relaxed' },
  },
  out: {
    leadArm: { shoulderDegrees: -40, elbowDegrees: -22, handShape: 'open' },
    rearArm: { shoulderDegrees: 40, elbowDegrees: 22, handShape: 'open' },
  },
  wide: {
    leadArm: { shoulderDegrees: -84, elbowDegrees: -20, handShape: 'open' },
    rearArm: { shoulderDegrees: 84, elbowDegrees: 20, handShape: 'open' },
  },
  raised: {
    leadArm: { shoulderDegrees: -112, elbowDegrees: -28, handShape: 'open' },
    rearArm: { shoulderDegrees: 112, elbowDegrees: 28, handShape: 'open' },
  },
  flexed: {
    leadArm: { shoulderDegrees: -80, elbowDegrees: -82, handShape: 'fist' },
    rearArm: { shoulderDegrees: 80, elbowDegrees: 82, handShape: 'fist' },
  },
  forward: {
    leadArm: { shoulderDegrees: -84, elbowDegrees: -8, handShape: 'open' },
    rearArm: { shoulderDegrees: -66, elbowDegrees: -18, handShape: 'open' },
  },
  swungBack: {
    leadArm: { shoulderDegrees: 30, elbowDegrees: -30, handShape: 'fist' },
    rearArm: { shoulderDegrees: 62, elbowDegrees: -30, handShape: 'fist' },
  },
  guard: {
    leadArm: { shoulderDegrees: -52, elbowDegrees: -84, handShape: 'fist' },
    rearArm: { shoulderDegrees: -8, elbowDegrees: -112, handShape: 'fist' },
  },
  shrugging: {
    leadArm: { shoulderDegrees: -38, elbowDegrees: -84, handShape: 'open' },
    rearArm: { shoulderDegrees: 38, elbowDegrees: 84, handShape: 'open' },
  },
  onHips: {
    leadArm: { reach: targetSelf('hip', { y: -10 }), handShape: 'fist' },
    rearArm: { reach: targetSelf('rearHip', { y: -10 }), handShape: 'fist' },
  },
  crossed: {
    leadArm: { shoulderDegrees: -20, elbowDegrees: 116, handShape: 'fist', layer: 'front' },
    rearArm: { shoulderDegrees: 4, elbowDegrees: -102, handShape: 'flat', layer: 'front' },
  },
  clasped: {
    leadArm: { reach: targetSelf('chest', { x: 10 }), handShape: 'fist' },
    rearArm: { reach: targetSelf('chest', { x: -6 }), handShape: 'fist' },
  },
  holding: {
    leadArm: { reach: targetSelf('belly', { x: 46, y: 2 }), bend: 'backward', handShape: 'fist' },
    rearArm: { reach: targetSelf('belly', { x: -26, y: 6 }), handShape: 'fist' },
  },
  onBelly: {
    leadArm: { reach: targetSelf('belly', { x: 20 }), handShape: 'open' },
    rearArm: { reach: targetSelf('belly', { x: -20 }), handShape: 'open' },
  },
  onCheeks: {
    leadArm: { reach: targetSelf('cheek', { y: 10 }), handShape: 'open' },
    rearArm: { reach: targetSelf('rearCheek', { y: 10 }), handShape: 'open' },
  },
  overEyes: {
    leadArm: { reach: targetSelf('eye', { y: 10 }), bend: 'forward', handShape: 'open' },
    rearArm: { reach: targetSelf('rearEye', { y: 10 }), bend: 'backward', handShape: 'open' },
  },
  behindBack: {
    leadArm: { shoulderDegrees: -26, elbowDegrees: 84, layer: 'behind' },
    rearArm: { shoulderDegrees: 26, elbowDegrees: -84, layer: 'behind' },
  },
} satisfies Record<string, PoseSpec>;

/** Spread one of these into a pose or a keyframe to set both legs. */
export const LEGS = {
  straight: {
    leadLeg: { hipDegrees: -3, kneeDegrees: 2 },
    rearLeg: { hipDegrees: 4, kneeDegrees: -3 },
  },
  apart: {
    leadLeg: { hipDegrees: -16, kneeDegrees: 12 },
    rearLeg: { hipDegrees: 16, kneeDegrees: -12 },
  },
  bent: {
    leadLeg: { hipDegrees: -36, kneeDegrees: 46 },
    rearLeg: { hipDegrees: -16, kneeDegrees: 42 },
  },
  squatting: {
    leadLeg: { hipDegrees: -78, kneeDegrees: 88 },
    rearLeg: { hipDegrees: -74, kneeDegrees: 92 },
  },
  lunging: {
    leadLeg: { hipDegrees: -32, kneeDegrees: 32 },
    rearLeg: { hipDegrees: 24, kneeDegrees: -6 },
  },
  knockKneed: {
    leadLeg: { hipDegrees: 12, kneeDegrees: -24 },
    rearLeg: { hipDegrees: -12, kneeDegrees: 24 },
  },
  heelUp: {
    leadLeg: { hipDegrees: -3, kneeDegrees: 2 },
    rearLeg: { hipDegrees: 10, kneeDegrees: 70 },
  },
  kneeUp: {
    leadLeg: { hipDegrees: -70, kneeDegrees: 80 },
    rearLeg: { hipDegrees: 4, kneeDegrees: -3 },
  },
  jumping: {
    leadLeg: { hipDegrees: -24, kneeDegrees: 50 },
    rearLeg: { hipDegrees: 14, kneeDegrees: 44 },
  },
  tucked: {
    leadLeg: { hipDegrees: -80, kneeDegrees: 110 },
    rearLeg: { hipDegrees: -60, kneeDegrees: 110 },
  },
  oneKnee: {
    leadLeg: { hipDegrees: -92, kneeDegrees: 96 },
    rearLeg: { hipDegrees: 4, kneeDegrees: 98 },
  },
  kneeling: {
    leadLeg: { hipDegrees: -18, kneeDegrees: 120 },
    rearLeg: { hipDegrees: -10, kneeDegrees: 112 },
  },
  sitting: {
    leadLeg: { hipDegrees: -128, kneeDegrees: 88 },
    rearLeg: { hipDegrees: -96, kneeDegrees: 12 },
  },
  seated: {
    leadLeg: { hipDegrees: -82, kneeDegrees: 78 },
    rearLeg: { hipDegrees: -72, kneeDegrees: 70 },
  },
  anklesCrossed: {
    leadLeg: { hipDegrees: -6, kneeDegrees: 44 },
    rearLeg: { hipDegrees: -6, kneeDegrees: 8 },
  },
  toeUp: {
    leadLeg: { hipDegrees: -14, kneeDegrees: -12 },
    rearLeg: { hipDegrees: 4, kneeDegrees: -3 },
  },
  toeDown: {
    leadLeg: { hipDegrees: -22, kneeDegrees: 20 },
    rearLeg: { hipDegrees: 4, kneeDegrees: -3 },
  },
} satisfies Record<string, PoseSpec>;
