import bicepsImage from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const BUMP_MS = 1400;
const LANDING_MS = 1850;

const CHEST_OUT: PoseSpec = {
  expression: 'laughing',
  lift: 70,
  rootDegrees: -6,
  torsoDegrees: -10,
  headDegrees: -12,
  leadArm: { shoulderDegrees: 30, elbowDegrees: 10, layer: 'behind' },
  rearArm: { shoulderDegrees: 70, elbowDegrees: 40 },
  leadLeg: { hipDegrees: 16, kneeDegrees: 40 },
  rearLeg: { hipDegrees: 34, kneeDegrees: 56 },
};

const RUN_AND_BUMP: ActorKeyframe[] = [
  { atMs: 950, pose: POSES.leanIn, expression: 'determined', advance: -50 },
  { atMs: BUMP_MS - 230, pose: POSES.crouch, advance: 10 },
  { atMs: BUMP_MS, ease: 'decelerate', holdMs: 140, pose: CHEST_OUT, advance: 96 },
];

export const CHEST_BUMP: ActionArt = {
  icon: bicepsImage,
  durationMs: 3000,
  keyMs: BUMP_MS + 110,
  sender: [
    ...repeatKeyframes(
      { fromMs: 180, toMs: 660, count: 3 },
      {
        expression: 'shouting',
        headDegrees: -7,
        leadArm: positionHand(16, 0),
        rearArm: positionHand(-56, 8),
        ...LEGS.apart,
      },
      { leadArm: { ...positionHand(52, 8), bend: 'backward' }, rearArm: positionHand(-14, 0) },
    ),
    ...RUN_AND_BUMP,
    { atMs: LANDING_MS, arc: 30, pose: POSES.land, advance: 0 },
    { atMs: 2100, ease: 'overshoot', pose: POSES.flex, expression: 'smug' },
    ...createBouncing({ fromMs: 2250, toMs: 2650, count: 2 }),
  ],
  receiver: [
    { atMs: 300, expression: 'surprised', headDegrees: -5 },
    { atMs: 560, ease: 'overshoot', holdMs: 100, pose: POSES.flex },
    ...RUN_AND_BUMP,
    {
      atMs: LANDING_MS + 60,
      arc: 40,
      pose: POSES.sit,
      expression: 'dizzy',
      advance: -50,
      squash: 0.12,
    },
    { atMs: 2100, squash: 0, headDegrees: 8 },
    {
      atMs: 2340,
      ease: 'overshoot',
      holdMs: 280,
      expression: 'laughing',
      headDegrees: -6,
      ...ARMS.raised,
    },
  ],
  effects: [
    { ...EFFECTS.impact, atMs: BUMP_MS, at: targetWorld(0, -180) },
    {
      ...EFFECTS.starBurst,
      atMs: BUMP_MS,
      at: targetWorld(0, -190),
      distance: 220,
      layer: 'behind',
    },
    { ...EFFECTS.dust, atMs: LANDING_MS + 60, at: targetReceiver('ground') },
  ],
  haptics: [
    { atMs: BUMP_MS, type: 'heavy' },
    { atMs: LANDING_MS, type: 'light' },
  ],
  shakes: [{ atMs: BUMP_MS, strength: 8 }],
};
