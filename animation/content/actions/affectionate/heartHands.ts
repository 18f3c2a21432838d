import heartHandsImage from '@lobehub/fluent-emoji-3d/assets/1faf6.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { PropKeyframe } from '../../../engine/clips/format/clip';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createNodding } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { HALF_HEART } from './props/hearts';

const REVEAL_MS = 200;
const THUMB_UP_MS = 780;
const ANSWER_MS = 1440;
const JOIN_MS = 1850;
const RELEASE_MS = 2500;
const BURST_MS = 2950;
const HEART = { prop: 'heart' };
const HEART_CENTER = targetWorld(0, -186);
const FROM_HAND_TO_CENTER = { x: 40, y: -26 };

/** `side` is -1 for the sender and 1 for the receiver. */
function holdHalfHeart(side: number): PoseSpec {
  return {
    torsoDegrees: -2,
    headDegrees: -5,
    leadArm: { reach: targetWorld(40 * side, -160), handShape: 'grip' },
  };
}

function createHeartForming(side: number): ActorKeyframe[] {
  return [
    {
      atMs: JOIN_MS,
      ease: 'accelerate',
      pose: holdHalfHeart(side),
      expression: 'happy',
      lookAt: HEART,
      advance: -10,
    },
    {
      atMs: JOIN_MS + 180,
      ease: 'overshoot',
      holdMs: RELEASE_MS - JOIN_MS - 180,
      lookAt: 'partner',
      rearArm: ARMS.out.rearArm,
      ...LEGS.heelUp,
    },
    {
      atMs: RELEASE_MS + 160,
      ease: 'decelerate',
      holdMs: 160,
      pose: POSES.lookUp,
      expression: 'surprised',
      lookAt: HEART,
      leadArm: positionHand(92, -44, 'open'),
    },
    { atMs: BURST_MS + 80, holdMs: 180, expression: 'laughing', ...ARMS.shrugging },
  ];
}

const BEAT_AND_RISE: PropKeyframe[] = [
  { atMs: JOIN_MS, ease: 'accelerate', degrees: 0, at: HEART_CENTER },
  ...repeatKeyframes(
    { fromMs: JOIN_MS + 120, toMs: RELEASE_MS, count: 2 },
    { scale: 1.12 },
    { scale: 1 },
  ),
  { atMs: BURST_MS, ease: 'decelerate', scale: 1.15, at: targetWorld(0, -370) },
];

export const HEART_HANDS: ActionArt = {
  icon: heartHandsImage,
  durationMs: 3450,
  keyMs: JOIN_MS + 400,
  sender: [
    { atMs: REVEAL_MS, pose: POSES.shy, lookAt: 'partner' },
    {
      atMs: 460,
      ease: 'overshoot',
      holdMs: 400,
      pose: holdHalfHeart(-1),
      expression: 'happy',
      advance: -10,
    },
    {
      atMs: 1000,
      holdMs: 140,
      expression: 'bored',
      lookAt: targetPartner('leadHand'),
      headDegrees: 0,
      squash: 0.04,
      rearArm: ARMS.onHips.rearArm,
    },
    ...createNodding({ fromMs: 1240, toMs: 1600, count: 2 }),
    ...createHeartForming(-1),
  ],
  receiver: [
    { atMs: 500, pose: POSES.think, lookAt: HEART, advance: -34 },
    {
      atMs: THUMB_UP_MS,
      ease: 'overshoot',
      holdMs: 340,
      pose: POSES.thumbUp,
      expression: 'happy',
      lookAt: 'partner',
    },
    {
      atMs: ANSWER_MS - 100,
      holdMs: 100,
      pose: REACHING_BEHIND,
      expression: 'surprised',
      advance: -40,
      squash: -0.04,
    },
    { atMs: ANSWER_MS + 200, expression: 'shy', leadArm: positionHand(76, 6, 'grip') },
    ...createHeartForming(1),
  ],
  props: [
    {
      name: HEART.prop,
      art: HALF_HEART,
      size: 116,
      exit: 'cut',
      keyframes: [
        { atMs: REVEAL_MS, scale: 0.3, layer: 'behind', at: LEAD_HAND },
        {
          atMs: 460,
          holdMs: 700,
          scale: 1,
          layer: 'held',
          at: targetSender('leadHand', FROM_HAND_TO_CENTER),
        },
        ...repeatKeyframes({ fromMs: 1240, toMs: 1600, count: 2 }, { degrees: 7 }, { degrees: -7 }),
        ...BEAT_AND_RISE,
      ],
    },
    {
      art: HALF_HEART,
      size: 116,
      exit: 'cut',
      keyframes: [
        {
          atMs: ANSWER_MS,
          scale: 0.3,
          scaleX: -1,
          layer: 'behind',
          at: targetReceiver('leadHand'),
        },
        {
          atMs: ANSWER_MS + 200,
          scale: 1,
          layer: 'held',
          at: targetReceiver('leadHand', FROM_HAND_TO_CENTER),
        },
        ...BEAT_AND_RISE,
      ],
    },
  ],
  effects: [
    { ...EFFECTS.sparkleBurst, atMs: JOIN_MS, at: HEART_CENTER, distance: 100, layer: 'behind' },
    {
      ...EFFECTS.heartBurst,
      atMs: BURST_MS - 60,
      at: targetWorld(0, -370),
      count: 8,
      distance: 130,
      lifetimeMs: 520,
    },
  ],
  camera: createPushIn({ fromMs: JOIN_MS, toMs: RELEASE_MS - 100, zoom: 1.28, x: 0, y: -180 }),
  haptics: [{ atMs: JOIN_MS, type: 'success' }],
  sounds: [
    { atMs: JOIN_MS, name: 'chime' },
    { atMs: BURST_MS, name: 'pop' },
  ],
};
