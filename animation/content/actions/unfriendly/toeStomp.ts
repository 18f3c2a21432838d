import bootImage from '@lobehub/fluent-emoji-3d/assets/1f97e.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetWorld,
  targetReceiver,
  targetSelf,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createGlowGradient } from '../../../engine/shapes/gradients';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const STOMP_MS = 1250;
const RELEASE_MS = 1450;
const HOPPING = { fromMs: 1880, toMs: 2700, count: 3 };

const POINT_AT_SKY: PoseSpec = {
  ...POSES.lookUp,
  expression: 'surprised',
  leadArm: { shoulderDegrees: -100, elbowDegrees: -34, handShape: 'point', layer: 'front' },
};
const FOOT_FORWARD: PoseSpec = { leadLeg: { hipDegrees: -24, kneeDegrees: 4 } };
const CLUTCH_LEG: PoseSpec = {
  expression: 'crying',
  torsoDegrees: 3,
  headDegrees: -10,
  leadArm: { reach: targetSelf('knee', { x: -4, y: -14 }), handShape: 'open' },
  rearArm: ARMS.raised.rearArm,
  leadLeg: { hipDegrees: -92, kneeDegrees: 36 },
};

export const TOE_STOMP: ActionArt = {
  icon: bootImage,
  durationMs: 3100,
  keyMs: RELEASE_MS - 20,
  sender: [
    { atMs: 300, ease: 'overshoot', holdMs: 220, pose: POINT_AT_SKY },
    {
      atMs: 860,
      expression: 'smug',
      lookAt: targetPartner('leadFoot'),
      advance: 66,
      faceOffsetY: 6,
      ...ARMS.behindBack,
    },
    {
      atMs: 1100,
      holdMs: 60,
      pose: LEGS.kneeUp,
      lift: 26,
      rootDegrees: -8,
      advance: 84,
      ...ARMS.flexed,
    },
    {
      atMs: STOMP_MS,
      ease: 'accelerate',
      holdMs: RELEASE_MS - STOMP_MS,
      pose: ARMS.swungBack,
      expression: 'angry',
      advance: 108,
      torsoDegrees: -12,
      headDegrees: -4,
      faceOffsetY: 5,
      squash: 0.05,
      leadLeg: { reach: targetPartner('leadFoot', { x: 18, y: -22 }) },
      rearLeg: LEGS.bent.rearLeg,
    },
    {
      atMs: RELEASE_MS + 110,
      ease: 'decelerate',
      pose: POSES.stand,
      expression: 'smug',
      advance: 90,
    },
    { atMs: 1900, holdMs: 260, pose: POSES.giggle, lookAt: 'partner', advance: 10 },
    {
      atMs: 2420,
      holdMs: 340,
      pose: POSES.shrug,
      expression: 'smug',
      leadArm: POINT_AT_SKY.leadArm,
    },
  ],
  receiver: [
    {
      atMs: 560,
      moveMs: 280,
      holdMs: STOMP_MS - 560,
      pose: POSES.lookUp,
      headTurn: -1,
      ...FOOT_FORWARD,
    },
    {
      atMs: STOMP_MS + 70,
      ease: 'decelerate',
      holdMs: 130,
      expression: 'shouting',
      squash: -0.1,
      torsoDegrees: -9,
      headDegrees: -5,
      headTurn: 1,
      lookAt: targetSelf('leadFoot'),
      leadArm: ARMS.behindBack.leadArm,
      rearArm: ARMS.raised.rearArm,
    },
    {
      atMs: 1660,
      ease: 'decelerate',
      pose: CLUTCH_LEG,
      expression: 'shouting',
      lift: 50,
      advance: -24,
    },
    ...repeatKeyframes(
      HOPPING,
      { ease: 'accelerate', expression: 'crying', lift: 0, squash: 0.08, rootDegrees: 3 },
      { ease: 'decelerate', lift: 28, squash: -0.04, rootDegrees: -5 },
    ),
  ],
  props: [
    {
      art: [{ type: 'circle', r: 48, fill: createGlowGradient('#FF2D46', 1) }],
      size: 100,
      keyframes: [
        { atMs: 1600, at: targetReceiver('leadFoot'), layer: 'behind' },
        ...repeatKeyframes(HOPPING, { scale: 1.3 }, { scale: 0.8 }),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.question,
      atMs: 480,
      at: targetReceiver('headTop', { x: -96, y: -30 }),
      lifetimeMs: 700,
    },
    { ...EFFECTS.flash, atMs: STOMP_MS - 40, at: targetWorld(66, -26), size: 150 },
    {
      ...EFFECTS.dizzyStars,
      atMs: RELEASE_MS,
      durationMs: 1300,
      at: targetReceiver('leadFoot', { y: -30 }),
      size: 24,
      distance: 42,
    },
  ],
  camera: createPushIn({ fromMs: STOMP_MS, toMs: STOMP_MS + 100, x: 50, y: -184, zoom: 1.16 }),
  ...createAccentTracks([
    { atMs: STOMP_MS, sound: 'crunch', impact: 'heavy' },
    { atMs: RELEASE_MS, sound: 'slideUp' },
    { atMs: HOPPING.fromMs, sound: 'boing' },
  ]),
};
