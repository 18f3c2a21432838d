import heartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import type { Clip } from '../../engine/clips/format/clip';
import { targetReceiver, targetSelf, targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { EFFECTS } from '../effects/effects';
import { positionHand } from '../poses/hands';
import { ARMS, LEGS } from '../poses/limbs';
import { createBouncing, createJump, createNodding } from '../poses/moves';
import { createApplauding } from '../poses/partnerPoses';
import { POSES } from '../poses/poses';
import { createTears } from './gestureEffects';
import { LISTENING, TOUCHED } from './responses';

const BELLY_LAUGH: PoseSpec = {
  ...POSES.laugh,
  leadArm: { shoulderDegrees: -34, elbowDegrees: -40, handShape: 'open' },
  rearArm: { reach: targetSelf('belly', { x: -4, y: -6 }), handShape: 'flat' },
};

const FLEXING: PoseSpec = {
  expression: 'determined',
  torsoDegrees: -4,
  leadArm: { shoulderDegrees: -76, elbowDegrees: -74, handShape: 'fist', layer: 'front' },
  rearArm: { shoulderDegrees: 76, elbowDegrees: 74, handShape: 'fist', layer: 'front' },
  ...LEGS.apart,
};

export const LAUGH: Clip = {
  durationMs: 1900,
  keyMs: 620,
  sender: [
    { atMs: 240, ease: 'overshoot', pose: BELLY_LAUGH },
    ...createBouncing({ fromMs: 360, toMs: 900, count: 3 }),
    { atMs: 1120, torsoDegrees: 7, headDegrees: 6, faceOffsetY: 4, ...LEGS.knockKneed },
    ...createBouncing({ fromMs: 1220, toMs: 1520, count: 2 }),
  ],
  receiver: [
    { atMs: 260, pose: LISTENING, expression: 'happy' },
    { atMs: 560, pose: POSES.giggle },
    ...createBouncing({ fromMs: 680, toMs: 920, count: 1 }),
    { atMs: 1120, pose: BELLY_LAUGH },
    ...createBouncing({ fromMs: 1260, toMs: 1560, count: 2 }),
  ],
  effects: [createTears('rearEye', -70)],
};

export const BLUSH: Clip = {
  durationMs: 1900,
  keyMs: 1200,
  sender: [
    { atMs: 340, pose: POSES.shy, ...ARMS.clasped },
    { atMs: 800, torsoDegrees: -3, headDegrees: -6, lookAt: 'partner' },
    { atMs: 1200, holdMs: 400, pose: POSES.adore },
  ],
  receiver: [
    {
      atMs: 420,
      moveMs: 240,
      holdMs: 120,
      expression: 'surprised',
      squash: -0.04,
      torsoDegrees: -3,
    },
    { atMs: 860, pose: TOUCHED, expression: 'shy', lookAt: 'partner' },
    {
      atMs: 1300,
      holdMs: 300,
      expression: 'content',
      torsoDegrees: 4,
      headDegrees: 6,
      ...LEGS.anklesCrossed,
    },
  ],
  effects: [
    { ...EFFECTS.risingHearts, atMs: 200, at: targetSender('rearEar', { x: -34 }), spread: 40 },
  ],
};

export const KISS: Clip = {
  durationMs: 1900,
  keyMs: 800,
  sender: [
    {
      atMs: 280,
      holdMs: 140,
      expression: 'kissing',
      torsoDegrees: -5,
      rearArm: { reach: targetSelf('mouth', { x: -4, y: 14 }), handShape: 'flat' },
    },
    {
      atMs: 640,
      ease: 'overshoot',
      holdMs: 420,
      torsoDegrees: 8,
      headDegrees: -8,
      rearArm: positionHand(66, -18, 'flat'),
      ...LEGS.heelUp,
    },
    { atMs: 1400, holdMs: 200, pose: POSES.pleased, ...ARMS.behindBack },
  ],
  receiver: [
    { atMs: 300, holdMs: 200, pose: LISTENING },
    {
      atMs: 700,
      holdMs: 320,
      expression: 'surprised',
      lookAt: { prop: 'heart' },
      torsoDegrees: -4,
    },
    {
      atMs: 1200,
      ease: 'overshoot',
      holdMs: 400,
      expression: 'shy',
      lookAt: 'partner',
      torsoDegrees: -7,
      headDegrees: -10,
      rearArm: ARMS.onCheeks.rearArm,
      ...LEGS.knockKneed,
    },
  ],
  props: [
    {
      name: 'heart',
      art: heartImage,
      size: 46,
      keyframes: [
        { atMs: 560, at: targetSender('mouth', { x: 36 }), scale: 0.5, layer: 'front' },
        {
          atMs: 1040,
          arc: 26,
          at: targetReceiver('cheek'),
          contact: targetReceiver('cheek'),
          scale: 1,
          degrees: 16,
        },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.heartBurst,
      atMs: 1040,
      at: targetReceiver('head'),
      size: 28,
      distance: 110,
      layer: 'behind',
    },
  ],
};

export const CHEER: Clip = {
  durationMs: 1700,
  keyMs: 1100,
  sender: [...createJump(440), ...createJump(1100)],
  receiver: [
    { atMs: 300, pose: LISTENING, expression: 'surprised' },
    { atMs: 600, pose: ARMS.guard, expression: 'happy' },
    ...createJump(1100),
  ],
  effects: [
    {
      ...EFFECTS.confettiBurst,
      atMs: 440,
      at: targetSender('head'),
      distance: 160,
      layer: 'behind',
    },
  ],
};

export const SMILE: Clip = {
  durationMs: 1400,
  keyMs: 700,
  sender: [
    { atMs: 300, ease: 'overshoot', holdMs: 200, pose: POSES.pleased },
    { atMs: 850, holdMs: 250, expression: 'content', torsoDegrees: 3, headDegrees: 7 },
  ],
  receiver: [
    { atMs: 300, holdMs: 100, pose: LISTENING },
    {
      atMs: 700,
      ease: 'overshoot',
      holdMs: 400,
      expression: 'happy',
      squash: -0.02,
      headDegrees: -9,
      ...ARMS.behindBack,
    },
  ],
};

export const WINK: Clip = {
  durationMs: 1550,
  keyMs: 800,
  sender: [
    { atMs: 200, expression: 'smug', torsoDegrees: -4 },
    {
      atMs: 440,
      ease: 'overshoot',
      holdMs: 560,
      pose: POSES.point,
      expression: 'winking',
      leadArm: positionHand(76, 8, 'point'),
    },
  ],
  receiver: [
    { atMs: 300, holdMs: 200, pose: LISTENING },
    { atMs: 800, expression: 'smug', torsoDegrees: -5, ...ARMS.crossed },
    ...createNodding({ fromMs: 1020, toMs: 1260, count: 1 }),
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      type: 'pop',
      atMs: 400,
      at: targetSender('temple', { y: 24 }),
      size: 44,
    },
  ],
};

export const TEASE: Clip = {
  durationMs: 1750,
  keyMs: 710,
  sender: [
    { atMs: 260, ease: 'overshoot', pose: POSES.taunt },
    ...repeatKeyframes(
      { fromMs: 480, toMs: 1180, count: 2 },
      { headDegrees: -13 },
      { headDegrees: 5 },
    ),
  ],
  receiver: [
    { atMs: 380, moveMs: 200, expression: 'surprised', torsoDegrees: -7 },
    { atMs: 680, holdMs: 260, pose: ARMS.onHips, expression: 'bored', lookAt: 'partner' },
    { atMs: 1180, pose: POSES.giggle },
    ...createBouncing({ fromMs: 1320, toMs: 1480, count: 1 }),
  ],
};

export const DANCE: Clip = {
  durationMs: 1900,
  keyMs: 1160,
  sender: repeatKeyframes(
    { fromMs: 400, toMs: 1540, count: 2 },
    { pose: POSES.danceBack, expression: 'laughing', arc: 8 },
    { pose: POSES.danceForward, arc: 8 },
  ),
  receiver: [
    { atMs: 360, pose: LISTENING, expression: 'happy', ...LEGS.toeUp },
    { atMs: 780, pose: POSES.danceBack, arc: 8 },
    { atMs: 1160, pose: POSES.danceForward, expression: 'laughing', arc: 8 },
    { atMs: 1540, pose: POSES.danceBack, arc: 8 },
  ],
  effects: [
    { ...EFFECTS.risingNotes, at: targetSender('ground', { x: -120, y: -210 }), spread: 40 },
  ],
};

export const FLEX: Clip = {
  durationMs: 1700,
  keyMs: 700,
  sender: [
    { atMs: 240, expression: 'determined', squash: -0.03, ...ARMS.wide },
    { atMs: 480, ease: 'overshoot', pose: FLEXING },
    ...createBouncing({ fromMs: 660, toMs: 1180, count: 2 }),
  ],
  receiver: [
    { atMs: 300, holdMs: 120, pose: LISTENING },
    { atMs: 620, ease: 'overshoot', pose: POSES.leanBack, expression: 'surprised' },
    { atMs: 840, pose: POSES.pleased },
    ...createApplauding({ fromMs: 960, toMs: 1400, count: 2 }),
  ],
};

export const RUB_BELLY: Clip = {
  durationMs: 1600,
  keyMs: 960,
  sender: [
    { atMs: 260, expression: 'chewing', torsoDegrees: -4, headDegrees: -5, ...ARMS.onHips },
    ...repeatKeyframes(
      { fromMs: 460, toMs: 1300, count: 3 },
      { faceOffsetY: 2, rearArm: positionHand(6, 24, 'open') },
      { faceOffsetY: -2, rearArm: positionHand(-14, 34, 'open') },
    ),
  ],
  receiver: [
    {
      atMs: 420,
      holdMs: 240,
      pose: LISTENING,
      lookAt: targetSender('belly'),
      headDegrees: 6,
      faceOffsetY: 5,
    },
    { atMs: 900, pose: ARMS.clasped, expression: 'happy', lookAt: 'partner' },
    ...createNodding({ fromMs: 1080, toMs: 1320, count: 1 }),
  ],
};
