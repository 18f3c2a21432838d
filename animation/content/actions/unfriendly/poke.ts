import pointingImage from '@lobehub/fluent-emoji-3d/assets/1f449.webp';
import type { ArmSpec, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetWorld,
  targetReceiver,
  targetSelf,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const TAP_MS = 760;
const POKE_MS = 1600;
const RELEASE_MS = 1840;

const FINGER_DRAWN_BACK: ArmSpec = {
  shoulderDegrees: -22,
  elbowDegrees: -92,
  handShape: 'point',
  layer: 'front',
};
const FINGER_ON_RIBS: ArmSpec = {
  reach: targetPartner('ribs', { x: -3, y: 16 }),
  handShape: 'point',
};

const DAYDREAMING: PoseSpec = { expression: 'content', headTurn: -1, headDegrees: -5 };

/** The hips move away from the finger, and the shoulders keep their position. */
const FOLDED: PoseSpec = {
  expression: 'surprised',
  lookAt: targetSelf('ribs', { x: 40 }),
  lift: 10,
  rootDegrees: -10,
  torsoDegrees: 20,
  headDegrees: -12,
  leadArm: ARMS.behindBack.leadArm,
  rearArm: { shoulderDegrees: 84, elbowDegrees: 44, handShape: 'open' },
  leadLeg: { hipDegrees: -26, kneeDegrees: 40 },
  rearLeg: { hipDegrees: 2, kneeDegrees: 22 },
};

export const POKE: ActionArt = {
  icon: pointingImage,
  durationMs: 3000,
  keyMs: POKE_MS + 150,
  sender: [
    { atMs: 420, advance: 56, expression: 'smug', torsoDegrees: 6, leadArm: FINGER_DRAWN_BACK },
    { atMs: 600, holdMs: 40, lookAt: 'viewer', headTurn: 0, torsoDegrees: -5 },
    {
      atMs: TAP_MS,
      ease: 'accelerate',
      holdMs: 70,
      lookAt: targetPartner('ribs'),
      headTurn: 1,
      advance: 68,
      torsoDegrees: 6,
      leadArm: FINGER_ON_RIBS,
    },
    { atMs: 990, ease: 'decelerate', holdMs: 230, pose: POSES.whistle, lookAt: 'natural' },
    {
      atMs: 1480,
      pose: POSES.leanBack,
      expression: 'determined',
      leadArm: FINGER_DRAWN_BACK,
      rearArm: ARMS.swungBack.rearArm,
    },
    {
      atMs: POKE_MS,
      ease: 'accelerate',
      holdMs: RELEASE_MS - POKE_MS,
      pose: POSES.lunge,
      expression: 'happy',
      advance: 72,
      leadArm: FINGER_ON_RIBS,
    },
    { atMs: 2180, pose: POSES.giggle, advance: 30 },
    ...createBouncing({ fromMs: 2280, toMs: 2680, count: 2 }),
  ],
  receiver: [
    { atMs: 320, holdMs: TAP_MS - 320, pose: DAYDREAMING },
    {
      atMs: 880,
      ease: 'decelerate',
      expression: 'surprised',
      lookAt: targetSelf('ribs', { x: 40 }),
      headTurn: 1,
      headDegrees: 8,
      squash: 0.05,
    },
    { atMs: 1100, holdMs: 120, pose: POSES.think, lookAt: 'partner' },
    { atMs: 1440, holdMs: POKE_MS - 1440, pose: DAYDREAMING, lookAt: 'natural' },
    { atMs: POKE_MS + 110, ease: 'decelerate', holdMs: 80, pose: FOLDED, advance: -8 },
    {
      atMs: 1960,
      ease: 'decelerate',
      pose: POSES.startled,
      lookAt: 'natural',
      lift: 34,
      advance: -26,
    },
    { atMs: 2120, ease: 'accelerate', pose: POSES.land, advance: -36 },
    {
      atMs: 2340,
      ease: 'overshoot',
      holdMs: 360,
      pose: POSES.angry,
      torsoDegrees: 6,
      leadArm: { shoulderDegrees: -56, elbowDegrees: -84, handShape: 'point', layer: 'front' },
      ...LEGS.apart,
    },
  ],
  effects: [
    {
      ...EFFECTS.question,
      atMs: 900,
      lifetimeMs: 500,
      at: targetReceiver('temple', { x: 30, y: -50 }),
    },
    { ...EFFECTS.flash, atMs: POKE_MS, size: 76, at: targetReceiver('ribs', { x: 8, y: 12 }) },
    { ...EFFECTS.exclamation, atMs: POKE_MS, at: targetReceiver('headTop', { x: -84, y: -6 }) },
  ],
  camera: [
    { atMs: 1480, moveMs: 900, zoom: 1.12, at: targetWorld(36, -190) },
    { atMs: POKE_MS + 60, moveMs: 140, ease: 'decelerate', holdMs: 100, zoom: 1.22 },
    { atMs: 1960, zoom: 1.06, at: targetWorld(36, -214) },
    { atMs: 2400, zoom: 1 },
  ],
  shakes: [{ atMs: POKE_MS, strength: 3 }],
  haptics: [
    { atMs: TAP_MS, type: 'selection' },
    { atMs: POKE_MS, type: 'light' },
  ],
  sounds: [
    { atMs: TAP_MS, name: 'pop' },
    { atMs: POKE_MS, name: 'squeak' },
    { atMs: RELEASE_MS, name: 'boing' },
  ],
};
