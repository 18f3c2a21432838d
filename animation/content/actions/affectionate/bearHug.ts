import bearImage from '@lobehub/fluent-emoji-3d/assets/1f43b.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const GRAB_MS = 950;
const HOIST_MS = 1300;
const DROP_MS = 2400;
const SQUEEZING = { fromMs: 1480, toMs: 2150, count: 3 };

const GRIP: PoseSpec = {
  expression: 'content',
  headDegrees: -22,
  leadArm: { reach: targetPartner('back', { x: -2, y: 14 }), handShape: 'curled', layer: 'wrap' },
  rearArm: { reach: targetPartner('belly', { x: -10, y: 4 }), handShape: 'flat' },
};
const DANGLING: PoseSpec = {
  expression: 'surprised',
  lift: 58,
  torsoDegrees: -12,
  headDegrees: -10,
  leadArm: { shoulderDegrees: -40, elbowDegrees: -10, layer: 'behind' },
  rearArm: ARMS.wide.rearArm,
};

export const BEAR_HUG: ActionArt = {
  icon: bearImage,
  durationMs: 3400,
  keyMs: 1750,
  sender: [
    {
      atMs: 300,
      ease: 'overshoot',
      holdMs: 160,
      pose: ARMS.raised,
      expression: 'happy',
      lookAt: 'partner',
      advance: -20,
      ...LEGS.apart,
    },
    { atMs: GRAB_MS - 150, pose: ARMS.out, expression: 'laughing', advance: 90, torsoDegrees: 6 },
    {
      atMs: GRAB_MS,
      holdMs: 100,
      pose: GRIP,
      advance: 136,
      travel: 'slide',
      squash: 0.06,
      torsoDegrees: 6,
      ...LEGS.bent,
    },
    {
      atMs: HOIST_MS,
      ease: 'overshoot',
      advance: 104,
      squash: -0.02,
      torsoDegrees: -6,
      headDegrees: -12,
      ...LEGS.apart,
    },
    ...repeatKeyframes(
      SQUEEZING,
      { squash: 0.04, torsoDegrees: -9 },
      { squash: -0.02, torsoDegrees: -3 },
    ),
    { atMs: DROP_MS + 120, holdMs: 100, pose: POSES.pleased, advance: 30 },
    {
      atMs: 2860,
      holdMs: 240,
      pose: POSES.shy,
      advance: 60,
      headDegrees: -6,
      leadArm: { reach: targetPartner('ribs', { y: -10 }), handShape: 'flat' },
    },
  ],
  receiver: [
    {
      atMs: 420,
      moveMs: 180,
      holdMs: 300,
      pose: POSES.leanBack,
      expression: 'surprised',
      lookAt: 'partner',
    },
    { atMs: GRAB_MS, holdMs: 100, pose: DANGLING, lift: 0, advance: 44, travel: 'slide' },
    { atMs: HOIST_MS, ease: 'overshoot', pose: DANGLING, advance: 88, ...LEGS.jumping },
    ...repeatKeyframes(
      SQUEEZING,
      {
        expression: 'laughing',
        squash: -0.08,
        leadLeg: { hipDegrees: 6, kneeDegrees: 14 },
        rearLeg: { hipDegrees: 36, kneeDegrees: 70 },
      },
      {
        squash: 0,
        leadLeg: { hipDegrees: 26, kneeDegrees: 70 },
        rearLeg: { hipDegrees: 12, kneeDegrees: 10 },
      },
    ),
    { atMs: DROP_MS, ease: 'accelerate', pose: POSES.dizzy, advance: 20, squash: 0.1 },
    { atMs: 2620, squash: 0, rootDegrees: -6 },
    { atMs: 2860, holdMs: 240, expression: 'laughing', rootDegrees: 4, ...ARMS.limp },
  ],
  effects: [
    {
      ...EFFECTS.heartBurst,
      atMs: SQUEEZING.fromMs - 140,
      at: targetWorld(10, -250),
      count: 8,
      size: 48,
      distance: 220,
      lifetimeMs: 850,
      layer: 'behind',
    },
    { ...EFFECTS.dust, atMs: DROP_MS, at: targetReceiver('ground', { y: -10 }), layer: 'behind' },
  ],
  camera: createPushIn({ fromMs: HOIST_MS, toMs: 2300, zoom: 1.1, x: 20, y: -214 }),
  hitStops: [{ atMs: GRAB_MS, durationMs: 80 }],
  shakes: [{ atMs: GRAB_MS, strength: 4 }],
  haptics: [
    { atMs: GRAB_MS, type: 'heavy' },
    { atMs: SQUEEZING.fromMs, type: 'light' },
    { atMs: DROP_MS, type: 'light' },
  ],
  sounds: [
    { atMs: GRAB_MS, name: 'thud' },
    { atMs: SQUEEZING.fromMs, name: 'squeak' },
    { atMs: DROP_MS, name: 'boing' },
  ],
};
