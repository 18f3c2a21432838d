import type { Clip } from '../../engine/clips/format/clip';
import { targetSender } from '../../engine/clips/format/targets';
import type { Shape } from '../../engine/shapes/shape';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { createTrembling } from '../poses/moves';
import { POSES } from '../poses/poses';
import { BESIDE_HEAD } from './gestureEffects';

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
      headTurn: -0.4,
      ...ARMS.forward,
    },
    ...createTrembling({ fromMs: 680, toMs: 1160, count: 3 }),
  ],
};
