import bearImage from '@lobehub/fluent-emoji-3d/assets/1f43b.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReeling } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';

const GRAB_MS = 950;
const HOIST_MS = 1300;
const DROP_MS = 2400;
const SQUEEZING = { fromMs: 1480, toMs: 2150, count: 3 };

const GRIP: PoseSpec = {
  headDegrees: -18,
  headTurn: 0,
  leadArm: { reach: targetPartner('back', { y: 16 }), handShape: 'open', layer: 'behind' },
  rearArm: { reach: targetPartner('belly', { x: 14 }), handShape: 'open' },
};
const DANGLING: PoseSpec = {
  expression: 'surprised',
  lift: 62,
  torsoDegrees: -10,
  headDegrees: -12,
  headTurn: 0,
  leadArm: { ...ARMS.raised.leadArm, layer: 'behind' },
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
      expression: 'starstruck',
      advance: -20,
      ...LEGS.bent,
    },
    { atMs: GRAB_MS - 130, pose: POSES.welcome, expression: 'laughing', advance: 96 },
    { atMs: GRAB_MS, holdMs: 100, pose: GRIP, advance: 130, squash: 0.08, ...LEGS.bent },
    {
      atMs: HOIST_MS,
      ease: 'overshoot',
      advance: 100,
      squash: -0.02,
      torsoDegrees: -6,
      ...LEGS.apart,
    },
    ...repeatKeyframes(
      SQUEEZING,
      { squash: 0.04, torsoDegrees: -9 },
      { squash: -0.02, torsoDegrees: -3 },
    ),
    { atMs: DROP_MS + 120, pose: POSES.pleased, advance: 30 },
    { atMs: 2760, holdMs: 280, pose: POSES.proud, expression: 'laughing' },
  ],
  receiver: [
    { atMs: 420, moveMs: 180, holdMs: 300, pose: POSES.leanBack, expression: 'surprised' },
    { atMs: GRAB_MS, holdMs: 100, pose: DANGLING, lift: 0, advance: 40, travel: 'slide' },
    { atMs: HOIST_MS, ease: 'overshoot', pose: DANGLING, advance: 84, ...LEGS.jumping },
    ...repeatKeyframes(
      SQUEEZING,
      {
        expression: 'laughing',
        squash: -0.09,
        leadLeg: { hipDegrees: 6, kneeDegrees: 14 },
        rearLeg: { hipDegrees: 36, kneeDegrees: 70 },
      },
      {
        squash: 0,
        leadLeg: { hipDegrees: 26, kneeDegrees: 70 },
        rearLeg: { hipDegrees: 12, kneeDegrees: 10 },
      },
    ),
    { atMs: DROP_MS, ease: 'accelerate', pose: POSES.dizzy, advance: 10, squash: 0.12 },
    ...createReeling({ fromMs: 2560, toMs: 2760, count: 1 }),
    { atMs: 2940, holdMs: 180, pose: POSES.adore },
  ],
  effects: [
    {
      ...EFFECTS.heartBurst,
      atMs: SQUEEZING.fromMs - 140,
      at: targetWorld(10, -250),
      count: 8,
      size: 52,
      distance: 240,
      lifetimeMs: 850,
      layer: 'behind',
    },
    { ...EFFECTS.dust, atMs: DROP_MS, at: targetReceiver('ground') },
  ],
  haptics: [
    { atMs: GRAB_MS, type: 'heavy' },
    { atMs: SQUEEZING.fromMs, type: 'light' },
    { atMs: DROP_MS, type: 'light' },
  ],
  shakes: [{ atMs: GRAB_MS, strength: 4 }],
};
