import pinkyImage from '@lobehub/fluent-emoji-3d/assets/1f919.webp';
import type { ActorKeyframe, ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { ActionArt } from '../actionArt';
import { RIBBON_BOW } from './props/courtship';

const LINK_MS = 1150;
const SEAL_MS = 1950;
const SHAKING = { fromMs: 1350, toMs: 1800, count: 2 };

/** `side` is -1 for the sender and 1 for the receiver. The fingertips cross the center line. */
function createPledge(side: number): ActorKeyframe[] {
  const positionFinger = (y: number): ArmSpec => ({
    reach: targetWorld(-7 * side, y),
    handShape: 'pinky',
    wristDegrees: -20,
  });
  return [
    {
      atMs: LINK_MS,
      holdMs: 60,
      pose: LEGS.apart,
      expression: 'determined',
      leadArm: positionFinger(-170),
      rearArm: positionHand(0, 0, 'open'),
    },
    ...repeatKeyframes(
      SHAKING,
      { squash: -0.02, leadArm: positionFinger(-190) },
      { squash: 0.04, leadArm: positionFinger(-140) },
    ),
    {
      atMs: SEAL_MS,
      ease: 'overshoot',
      holdMs: 440,
      expression: 'laughing',
      squash: 0,
      headDegrees: -6,
      leadArm: positionFinger(-176),
    },
  ];
}

export const PINKY_PROMISE: ActionArt = {
  icon: pinkyImage,
  durationMs: 3100,
  keyMs: SEAL_MS + 260,
  sender: [
    { atMs: 240, holdMs: 100, expression: 'content', rearArm: positionHand(0, 0, 'open') },
    {
      atMs: 560,
      ease: 'overshoot',
      holdMs: 360,
      expression: 'happy',
      headDegrees: -7,
      leadArm: {
        shoulderDegrees: -84,
        elbowDegrees: -40,
        wristDegrees: -44,
        handShape: 'pinky',
        layer: 'front',
      },
    },
    ...createPledge(-1),
    { atMs: 2620, holdMs: 200, pose: POSES.thumbUp },
  ],
  receiver: [
    { atMs: 400, holdMs: 200, pose: POSES.think },
    { atMs: 800, holdMs: 120, expression: 'smug', torsoDegrees: 6, headTurn: 1.2 },
    ...createPledge(1),
    { atMs: 2620, holdMs: 200, pose: POSES.adore, expression: 'content' },
  ],
  props: [
    {
      art: RIBBON_BOW,
      size: 70,
      keyframes: [
        { atMs: SEAL_MS, holdMs: 440, at: targetWorld(0, -200) },
        { atMs: 2800, scale: 1.3, at: targetWorld(0, -370) },
      ],
    },
    createRotatingRays({
      color: '#FFD84D',
      size: 190,
      at: targetWorld(0, -180),
      fromMs: SEAL_MS,
      toMs: 2400,
    }),
  ],
  effects: [
    { ...EFFECTS.sparkleBurst, atMs: LINK_MS, at: targetWorld(0, -170), count: 4, distance: 54 },
  ],
  haptics: [
    { atMs: LINK_MS, type: 'selection' },
    { atMs: SEAL_MS, type: 'success' },
  ],
};
