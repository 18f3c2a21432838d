import handsetImage from '@lobehub/fluent-emoji-3d/assets/1f4de.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetReceiver,
  targetSelf,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { COILED_CORD } from './props/tokens';
import { createRinging, createRingWaves } from './ringing';

const TOSS_MS = 480;
const CATCH_MS = 850;
const RING_MS = 1150;
const ANSWER_MS = 1900;
const CHATTING = { fromMs: 2100, toMs: 2950, count: 3 };
const RETREAT = -44;

const ON_THE_PHONE: PoseSpec = {
  leadArm: { reach: targetSelf('cheek', { x: 34, y: 4 }), bend: 'forward', handShape: 'fist' },
  rearArm: ARMS.onHips.rearArm,
};
const HANDSET = { art: handsetImage, size: 96, pivot: { x: -0.16, y: 0.14 } };

export const CALL_ME: ActionArt = {
  icon: handsetImage,
  durationMs: 3350,
  keyMs: 2440,
  sender: [
    {
      atMs: TOSS_MS - 160,
      pose: POSES.crouch,
      expression: 'happy',
      advance: RETREAT,
      leadArm: positionHand(66, 36),
    },
    { atMs: TOSS_MS, ease: 'decelerate', holdMs: 200, pose: POSES.present },
    { atMs: RING_MS - 120, holdMs: ANSWER_MS - RING_MS, pose: ON_THE_PHONE, expression: 'winking' },
    ...repeatKeyframes(
      CHATTING,
      { expression: 'talking', headDegrees: 3, rearArm: ARMS.shrugging.rearArm },
      { expression: 'happy', headDegrees: -2, rearArm: ARMS.out.rearArm },
    ),
  ],
  receiver: [
    {
      atMs: CATCH_MS - 160,
      holdMs: 160,
      pose: POSES.present,
      expression: 'surprised',
      advance: RETREAT,
      leadArm: positionHand(100, -10),
    },
    {
      atMs: CATCH_MS + 140,
      holdMs: RING_MS - CATCH_MS - 140,
      expression: 'confused',
      squash: 0.04,
      leadArm: positionHand(96, 20),
    },
    {
      atMs: RING_MS + 120,
      ease: 'decelerate',
      pose: POSES.startled,
      leadArm: positionHand(104, 6),
    },
    { atMs: 1560, lift: 0, rootDegrees: 0, ...LEGS.straight },
    { atMs: ANSWER_MS, pose: ON_THE_PHONE, expression: 'laughing', ...LEGS.heelUp },
    ...createBouncing(CHATTING),
  ],
  props: [
    {
      art: COILED_CORD,
      size: 236,
      entrance: 'fade',
      exit: 'fade',
      keyframes: [
        { atMs: ANSWER_MS + 100, at: targetWorld(0, -164) },
        ...repeatKeyframes(CHATTING, { scaleY: 1.15 }, { scaleY: 0.9 }),
      ],
    },
    {
      ...HANDSET,
      keyframes: [
        {
          atMs: 960,
          holdMs: CHATTING.toMs - 960,
          scaleX: -1,
          degrees: -22,
          at: targetSender('leadHand'),
        },
      ],
    },
    {
      ...HANDSET,
      keyframes: [
        { atMs: 240, holdMs: TOSS_MS - 240, degrees: -360, at: targetSender('leadHand') },
        {
          atMs: CATCH_MS,
          arc: 130,
          holdMs: 240,
          degrees: 0,
          at: targetReceiver('leadHand'),
          contact: targetReceiver('leadHand'),
        },
        ...createRinging({ fromMs: RING_MS, toMs: 1620, count: 5 }),
        { atMs: ANSWER_MS, holdMs: CHATTING.toMs - ANSWER_MS, scale: 1, degrees: 22 },
      ],
    },
  ],
  effects: [RING_MS, RING_MS + 260].map(atMs =>
    createRingWaves(atMs, targetReceiver('leadHand', { y: -14 })),
  ),
  haptics: [
    { atMs: RING_MS, type: 'light' },
    { atMs: RING_MS + 260, type: 'light' },
  ],
};
