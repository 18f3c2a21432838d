import heartHandsImage from '@lobehub/fluent-emoji-3d/assets/1faf6.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { PropKeyframe } from '../../../engine/clips/format/clip';
import { targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createNodding } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { ActionArt } from '../actionArt';
import { HALF_HEART } from './props/hearts';

const THUMB_UP_MS = 760;
const JOIN_MS = 1800;
const RELEASE_MS = 2450;
const HEART_CENTER = targetWorld(0, -196);

/** `side` is -1 for the sender and 1 for the receiver. */
function holdHalfHeart(side: number): PoseSpec {
  return {
    torsoDegrees: -3,
    headDegrees: -9,
    leadArm: { reach: targetWorld(38 * side, -158), handShape: 'open' },
    rearArm: ARMS.onHips.rearArm,
  };
}

function createCelebration(side: number): ActorKeyframe[] {
  return [
    {
      atMs: JOIN_MS,
      ease: 'accelerate',
      pose: holdHalfHeart(side),
      expression: 'happy',
      advance: -14,
    },
    {
      atMs: JOIN_MS + 180,
      ease: 'overshoot',
      holdMs: 340,
      expression: 'loving',
      rearArm: ARMS.wide.rearArm,
      ...LEGS.heelUp,
    },
    { atMs: RELEASE_MS + 120, ease: 'decelerate', pose: POSES.cheer },
    { atMs: RELEASE_MS + 360, ease: 'accelerate', pose: POSES.land },
  ];
}

const BEAT_AND_RISE: PropKeyframe[] = [
  { atMs: JOIN_MS, ease: 'accelerate', degrees: 0, at: HEART_CENTER },
  ...repeatKeyframes(
    { fromMs: JOIN_MS + 120, toMs: RELEASE_MS - 100, count: 2 },
    { scale: 1.2 },
    { scale: 1 },
  ),
  { atMs: 2850, ease: 'decelerate', scale: 1.4, at: targetWorld(0, -376) },
];

export const HEART_HANDS: ActionArt = {
  icon: heartHandsImage,
  durationMs: 3200,
  keyMs: JOIN_MS + 400,
  sender: [
    {
      atMs: 360,
      ease: 'overshoot',
      holdMs: 460,
      pose: holdHalfHeart(-1),
      expression: 'laughing',
      advance: -14,
    },
    { atMs: 1000, holdMs: 140, expression: 'bored', headDegrees: 0, squash: 0.04 },
    ...createNodding({ fromMs: 1240, toMs: 1560, count: 2 }),
    ...createCelebration(-1),
  ],
  receiver: [
    { atMs: 460, pose: POSES.think, advance: -14 },
    { atMs: THUMB_UP_MS, ease: 'overshoot', holdMs: 440, pose: POSES.thumbUp },
    {
      atMs: 1400,
      ease: 'overshoot',
      holdMs: 200,
      pose: POSES.gasp,
      advance: -44,
      leadArm: positionHand(70, 10, 'open'),
    },
    ...createCelebration(1),
  ],
  props: [
    createRotatingRays({
      color: '#FF8FB8',
      size: 340,
      at: HEART_CENTER,
      fromMs: JOIN_MS + 150,
      toMs: RELEASE_MS,
    }),
    {
      art: HALF_HEART,
      size: 124,
      keyframes: [
        { atMs: 400, holdMs: 740, at: HEART_CENTER },
        ...repeatKeyframes({ fromMs: 1240, toMs: 1560, count: 2 }, { degrees: 8 }, { degrees: -8 }),
        ...BEAT_AND_RISE,
      ],
    },
    {
      art: HALF_HEART,
      size: 124,
      keyframes: [
        { atMs: 1560, scaleX: -1, at: targetReceiver('leadHand', { x: 38, y: -38 }) },
        ...BEAT_AND_RISE,
      ],
    },
  ],
  effects: [
    { ...EFFECTS.heartBurst, atMs: 2800, at: targetWorld(0, -376), count: 8, distance: 150 },
  ],
  haptics: [{ atMs: JOIN_MS, type: 'success' }],
};
