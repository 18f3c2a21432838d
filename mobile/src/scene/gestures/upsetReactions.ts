import type { Shape } from '../../art/shape';
import type { Clip } from '../clips/clip';
import { targetSender } from '../clips/targets';
import { repeatKeyframes } from '../clips/timing';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { createBouncing, createTrembling } from '../poses/moves';
import { POSES } from '../poses/poses';
import { BESIDE_HEAD, createTears } from './gestureEffects';

const SHOUT_LINES_ART: Shape[] = [
  { type: 'path', d: 'M-28 -20L12 -42M-20 0H32M-28 20L12 42', stroke: '#FFC83D', strokeWidth: 11 },
];

export const SHOUT: Clip = {
  durationMs: 1500,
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
  durationMs: 1500,
  keyMs: 700,
  sender: [
    { atMs: 200, ease: 'decelerate', pose: POSES.startled },
    { atMs: 480, holdMs: 700, pose: POSES.gasp },
  ],
  effects: [{ ...EFFECTS.exclamation, atMs: 160, at: BESIDE_HEAD, lifetimeMs: 1000 }],
};

export const CRY: Clip = {
  durationMs: 1800,
  keyMs: 800,
  sender: [
    {
      atMs: 320,
      pose: POSES.sob,
      ...ARMS.limp,
      ...LEGS.knockKneed,
      torsoDegrees: -3,
      headDegrees: -6,
      faceOffsetY: -4,
    },
    ...createBouncing({ fromMs: 480, toMs: 1460, count: 4 }),
  ],
  effects: [createTears('eye', 70), createTears('rearEye', -70)],
};

export const SIGH: Clip = {
  durationMs: 1800,
  keyMs: 1100,
  sender: [
    { atMs: 420, expression: 'sad', squash: -0.04, headDegrees: -5, faceOffsetY: -3 },
    { atMs: 950, holdMs: 500, pose: POSES.sad, squash: 0.05 },
  ],
  effects: [
    {
      ...EFFECTS.steam,
      type: 'pop',
      atMs: 750,
      at: targetSender('mouth', { x: 54, y: 14 }),
      size: 40,
      distance: -20,
    },
  ],
};

export const STOMP: Clip = {
  durationMs: 1500,
  keyMs: 700,
  sender: [
    { atMs: 300, pose: POSES.angry, torsoDegrees: -5, ...LEGS.kneeUp },
    { atMs: 420, ease: 'accelerate', pose: POSES.angry, squash: 0.08 },
    { atMs: 600, squash: 0 },
    ...createTrembling({ fromMs: 700, toMs: 1180, count: 3 }),
  ],
  effects: [
    { ...EFFECTS.anger, atMs: 420, at: BESIDE_HEAD },
    { ...EFFECTS.dust, atMs: 420, at: targetSender('leadFoot'), size: 32 },
  ],
};

export const FACEPALM: Clip = {
  durationMs: 1800,
  keyMs: 560,
  sender: [
    { atMs: 240, expression: 'bored', headDegrees: -6, faceOffsetY: -5 },
    { atMs: 500, holdMs: 150, pose: POSES.facepalm },
    ...repeatKeyframes(
      { fromMs: 850, toMs: 1450, count: 2 },
      { faceOffsetX: 0 },
      { faceOffsetX: 9 },
    ),
  ],
};

export const RECOIL: Clip = {
  durationMs: 1500,
  keyMs: 500,
  sender: [
    {
      atMs: 280,
      ease: 'overshoot',
      holdMs: 300,
      pose: POSES.leanBack,
      expression: 'sick',
      faceOffsetX: -8,
      ...ARMS.forward,
    },
    ...createTrembling({ fromMs: 680, toMs: 1160, count: 3 }),
  ],
};

export const YAWN: Clip = {
  durationMs: 2200,
  keyMs: 800,
  sender: [
    {
      atMs: 600,
      holdMs: 400,
      expression: 'sleepy',
      squash: -0.04,
      headDegrees: -7,
      faceOffsetY: -4,
      ...ARMS.raised,
    },
    { atMs: 1500, holdMs: 350, pose: POSES.sad, expression: 'asleep' },
  ],
  effects: [{ ...EFFECTS.snore, type: 'pop', count: 1, atMs: 600, at: BESIDE_HEAD }],
};
