import bicepsImage from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const BUMP_MS = 1350;
const LANDING_MS = 1850;
const FLASH_Y = -250;

const CHEST_OUT: PoseSpec = {
  expression: 'happy',
  lift: 46,
  rootDegrees: -4,
  torsoDegrees: -14,
  headDegrees: -14,
  leadArm: { shoulderDegrees: 30, elbowDegrees: 10, layer: 'behind' },
  rearArm: { shoulderDegrees: 70, elbowDegrees: 40, handShape: 'fist' },
  leadLeg: { hipDegrees: 16, kneeDegrees: 40 },
  rearLeg: { hipDegrees: 34, kneeDegrees: 56 },
};

const RUN_AND_BUMP: ActorKeyframe[] = [
  { atMs: 900, pose: POSES.leanIn, expression: 'determined', advance: -50 },
  { atMs: BUMP_MS - 230, pose: POSES.crouch, advance: 10 },
  { atMs: BUMP_MS, ease: 'linear', holdMs: 100, pose: CHEST_OUT, advance: 98 },
];

export const CHEST_BUMP: ActionArt = {
  icon: bicepsImage,
  durationMs: 3100,
  keyMs: BUMP_MS + 60,
  sender: [
    ...repeatKeyframes(
      { fromMs: 180, toMs: 640, count: 3 },
      {
        expression: 'determined',
        lookAt: 'partner',
        headDegrees: -7,
        leadArm: positionHand(16, 0),
        rearArm: positionHand(-56, 8),
        ...LEGS.apart,
      },
      { leadArm: { ...positionHand(52, 8), bend: 'backward' }, rearArm: positionHand(-14, 0) },
    ),
    ...RUN_AND_BUMP,
    { atMs: LANDING_MS, arc: 30, pose: POSES.land, advance: 0 },
    { atMs: 2080, ease: 'overshoot', pose: POSES.proud },
    ...repeatKeyframes(
      { fromMs: 2240, toMs: 2800, count: 2 },
      { rearArm: positionHand(16, -6, 'flat') },
      { rearArm: positionHand(34, 20, 'flat') },
    ),
  ],
  receiver: [
    { atMs: 280, expression: 'surprised', lookAt: 'partner', headDegrees: -5 },
    { atMs: 540, ease: 'overshoot', holdMs: 100, pose: POSES.flex, ...LEGS.apart },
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
      holdMs: 400,
      expression: 'laughing',
      headDegrees: -6,
      leadArm: positionHand(90, -30, 'thumbUp'),
    },
  ],
  effects: [
    {
      ...EFFECTS.flash,
      atMs: BUMP_MS - 50,
      at: targetWorld(0, FLASH_Y),
      size: 150,
      lifetimeMs: 260,
    },
    {
      ...EFFECTS.dust,
      atMs: LANDING_MS + 60,
      at: targetReceiver('ground', { y: -12 }),
      layer: 'behind',
    },
  ],
  camera: [
    { atMs: BUMP_MS, moveMs: 300, holdMs: 220, zoom: 1.2, at: targetWorld(0, -210) },
    { atMs: LANDING_MS + 60, zoom: 1 },
  ],
  hitStops: [{ atMs: BUMP_MS, durationMs: 100 }],
  shakes: [{ atMs: BUMP_MS, strength: 8 }],
  haptics: [
    { atMs: BUMP_MS, type: 'heavy' },
    { atMs: LANDING_MS, type: 'light' },
  ],
  sounds: [
    { atMs: BUMP_MS, name: 'boing' },
    { atMs: LANDING_MS + 60, name: 'thud' },
  ],
};
