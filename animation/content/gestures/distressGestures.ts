import type { Clip } from '../../engine/clips/format/clip';
import { targetSelf, targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import type { Shape } from '../../engine/shapes/shape';
import { EFFECTS } from '../effects/effects';
import { positionHand } from '../poses/hands';
import { ARMS, LEGS } from '../poses/limbs';
import { createTrembling } from '../poses/moves';
import { POSES } from '../poses/poses';
import { BESIDE_HEAD } from './gestureEffects';
import { LISTENING, PALMS_OUT } from './responses';

const SHOUT_LINES_ART: Shape[] = [
  { type: 'path', d: 'M-28 -20L12 -42M-20 0H32M-28 20L12 42', stroke: '#FFC83D', strokeWidth: 11 },
];

export const SHOUT: Clip = {
  durationMs: 1700,
  keyMs: 660,
  sender: [
    { atMs: 260, pose: POSES.leanBack, expression: 'surprised', torsoDegrees: -7, squash: -0.04 },
    {
      atMs: 420,
      ease: 'accelerate',
      pose: POSES.leanIn,
      expression: 'shouting',
      headDegrees: -6,
      leadArm: { shoulderDegrees: -52, elbowDegrees: 30 },
      ...LEGS.lunging,
    },
    ...createTrembling({ fromMs: 500, toMs: 1140, count: 4 }),
  ],
  receiver: [
    { atMs: 300, holdMs: 120, pose: LISTENING },
    {
      atMs: 580,
      ease: 'overshoot',
      holdMs: 500,
      pose: POSES.leanBack,
      expression: 'hurt',
      advance: -18,
      travel: 'slide',
      torsoDegrees: -15,
      rearArm: { reach: targetSelf('rearEar', { y: 8 }), handShape: 'flat' },
    },
    { atMs: 1340, holdMs: 80, pose: POSES.stand, expression: 'surprised', squash: -0.03 },
  ],
  effects: [
    {
      type: 'pop',
      particles: [SHOUT_LINES_ART],
      atMs: 400,
      at: targetSender('mouth', { x: 100 }),
      distance: 0,
      lifetimeMs: 850,
    },
  ],
  shakes: [{ atMs: 420, strength: 4 }],
};

export const GASP: Clip = {
  durationMs: 1600,
  keyMs: 700,
  sender: [
    { atMs: 200, ease: 'decelerate', pose: POSES.startled },
    { atMs: 480, holdMs: 700, pose: POSES.gasp, lookAt: 'partner', advance: -14 },
  ],
  receiver: [
    { atMs: 360, moveMs: 200, ease: 'decelerate', pose: POSES.leanBack, expression: 'surprised' },
    { atMs: 700, holdMs: 560, pose: LISTENING, torsoDegrees: 7, rearArm: POSES.giggle.rearArm },
  ],
  effects: [{ ...EFFECTS.exclamation, atMs: 160, at: BESIDE_HEAD, lifetimeMs: 1000 }],
};

export const STOMP: Clip = {
  durationMs: 1800,
  keyMs: 800,
  sender: [
    { atMs: 300, pose: POSES.angry, torsoDegrees: -5, ...LEGS.kneeUp },
    { atMs: 420, ease: 'accelerate', pose: POSES.angry, squash: 0.08 },
    { atMs: 600, squash: 0 },
    ...createTrembling({ fromMs: 700, toMs: 1100, count: 3 }),
    { atMs: 1420, holdMs: 80, rootDegrees: 0, headDegrees: -7, ...ARMS.crossed },
  ],
  receiver: [
    {
      atMs: 300,
      holdMs: 120,
      expression: 'confused',
      lookAt: targetSender('leadFoot'),
      faceOffsetY: 4,
    },
    { atMs: 560, ease: 'decelerate', pose: POSES.startled, lookAt: 'partner' },
    { atMs: 760, pose: PALMS_OUT, expression: 'pleading', advance: -14 },
    ...repeatKeyframes(
      { fromMs: 960, toMs: 1480, count: 2 },
      { squash: 0.03, leadArm: positionHand(78, 18) },
      { squash: 0, leadArm: PALMS_OUT.leadArm },
    ),
  ],
  effects: [
    { ...EFFECTS.anger, atMs: 420, at: BESIDE_HEAD },
    { ...EFFECTS.dust, atMs: 420, at: targetSender('leadFoot'), size: 32 },
  ],
};

export const RECOIL: Clip = {
  durationMs: 1700,
  keyMs: 860,
  sender: [
    { atMs: 160, expression: 'confused', torsoDegrees: 6 },
    {
      atMs: 420,
      ease: 'overshoot',
      holdMs: 240,
      pose: PALMS_OUT,
      expression: 'sick',
      advance: -22,
      torsoDegrees: -12,
      headDegrees: -8,
      ...LEGS.toeUp,
    },
    ...createTrembling({ fromMs: 760, toMs: 1300, count: 3 }),
  ],
  receiver: [
    { atMs: 400, holdMs: 80, pose: LISTENING, expression: 'confused' },
    {
      atMs: 780,
      holdMs: 560,
      pose: POSES.handToMouth,
      expression: 'hurt',
      squash: 0.04,
      torsoDegrees: -6,
      ...LEGS.knockKneed,
    },
  ],
};
