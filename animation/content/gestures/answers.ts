import thoughtBubbleImage from '@lobehub/fluent-emoji-3d/assets/1f4ad.webp';
import type { Clip } from '../../engine/clips/format/clip';
import { EFFECTS } from '../effects/effects';
import { LEAD_HAND } from '../poses/hands';
import { ARMS, LEGS } from '../poses/limbs';
import { createHeadShaking, createNodding } from '../poses/moves';
import { POSES } from '../poses/poses';
import { BESIDE_HEAD } from './gestureEffects';
import { LISTENING, THUMB_UP } from './responses';

export const NOD: Clip = {
  durationMs: 1500,
  keyMs: 340,
  sender: [
    { atMs: 180, expression: 'content', torsoDegrees: 3, faceOffsetY: -5, ...ARMS.onHips },
    ...createNodding({ fromMs: 340, toMs: 1100, count: 3 }),
  ],
  receiver: [
    { atMs: 300, holdMs: 300, pose: LISTENING },
    { atMs: 820, expression: 'content', headDegrees: 6, faceOffsetY: 6 },
    { atMs: 1080, holdMs: 140, expression: 'neutral', headDegrees: -4, faceOffsetY: -2 },
  ],
};

export const SHAKE_HEAD: Clip = {
  durationMs: 1700,
  keyMs: 1040,
  sender: [
    { atMs: 240, expression: 'bored', torsoDegrees: -3, headTurn: 1.2, ...ARMS.crossed },
    ...createHeadShaking({ fromMs: 400, toMs: 1200, count: 3 }),
    { atMs: 1400, lookAt: 'partner', headDegrees: -5 },
  ],
  receiver: [
    { atMs: 280, holdMs: 200, pose: LISTENING },
    { atMs: 680, holdMs: 140, expression: 'surprised', torsoDegrees: -5 },
    { atMs: 1100, ease: 'overshoot', holdMs: 300, pose: POSES.shrug },
  ],
};

/** Also plays for every question, so the partner's response is a thinking pose. */
export const SHRUG: Clip = {
  durationMs: 1700,
  keyMs: 700,
  sender: [
    { atMs: 140, squash: 0.04, lookAt: 'partner' },
    { atMs: 380, ease: 'overshoot', holdMs: 400, pose: POSES.shrug, squash: -0.03 },
    { atMs: 1050, holdMs: 350, squash: 0, torsoDegrees: 5, headDegrees: 3 },
  ],
  receiver: [
    { atMs: 260, holdMs: 120, pose: LISTENING },
    { atMs: 680, holdMs: 340, pose: POSES.think, lookAt: 'natural' },
    { atMs: 1240, holdMs: 160, lookAt: 'partner', headDegrees: 3, faceOffsetY: 0 },
  ],
  effects: [{ ...EFFECTS.question, atMs: 300, at: BESIDE_HEAD }],
};

export const APPROVE: Clip = {
  durationMs: 1600,
  keyMs: 1000,
  sender: [
    {
      atMs: 200,
      expression: 'content',
      squash: 0.04,
      torsoDegrees: -5,
      leadArm: ARMS.guard.leadArm,
    },
    { atMs: 440, ease: 'overshoot', holdMs: 860, pose: THUMB_UP, torsoDegrees: 4, ...LEGS.lunging },
  ],
  receiver: [
    { atMs: 400, holdMs: 160, pose: LISTENING },
    { atMs: 860, ease: 'overshoot', holdMs: 440, pose: THUMB_UP, torsoDegrees: -4 },
  ],
  effects: [
    { ...EFFECTS.sparkleBurst, atMs: 420, at: LEAD_HAND, count: 5, size: 26, distance: 48 },
  ],
};

export const THINK: Clip = {
  durationMs: 1800,
  keyMs: 900,
  sender: [
    { atMs: 360, holdMs: 550, pose: POSES.think, torsoDegrees: -3, ...LEGS.toeUp },
    { atMs: 1200, holdMs: 300, lookAt: 'partner', headDegrees: 5, ...LEGS.toeDown },
  ],
  receiver: [
    { atMs: 400, pose: LISTENING, ...ARMS.behindBack },
    { atMs: 900, holdMs: 550, torsoDegrees: 9, headDegrees: -10, ...LEGS.heelUp },
  ],
  effects: [
    { type: 'pop', particles: [thoughtBubbleImage], atMs: 350, at: BESIDE_HEAD, lifetimeMs: 1200 },
  ],
};
