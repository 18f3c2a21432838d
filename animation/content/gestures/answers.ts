import thoughtBubbleImage from '@lobehub/fluent-emoji-3d/assets/1f4ad.webp';
import type { Clip } from '../../engine/clips/format/clip';
import { EFFECTS } from '../effects/effects';
import { LEAD_HAND } from '../poses/hands';
import { ARMS } from '../poses/limbs';
import { createHeadShaking, createNodding } from '../poses/moves';
import { POSES } from '../poses/poses';
import { BESIDE_HEAD } from './gestureEffects';

export const NOD: Clip = {
  durationMs: 1400,
  keyMs: 340,
  sender: [
    { atMs: 180, expression: 'content', faceOffsetY: -5, ...ARMS.onHips },
    ...createNodding({ fromMs: 340, toMs: 1100, count: 3 }),
  ],
};

export const SHAKE_HEAD: Clip = {
  durationMs: 1500,
  keyMs: 400,
  sender: [
    { atMs: 240, expression: 'bored', torsoDegrees: -3, headTurn: 1.2, ...ARMS.crossed },
    ...createHeadShaking({ fromMs: 400, toMs: 1200, count: 3 }),
  ],
};

export const SHRUG: Clip = {
  durationMs: 1500,
  keyMs: 600,
  sender: [
    { atMs: 320, ease: 'overshoot', holdMs: 350, pose: POSES.shrug },
    { atMs: 950, holdMs: 250, squash: 0, headDegrees: 6 },
  ],
  effects: [{ ...EFFECTS.question, atMs: 260, at: BESIDE_HEAD }],
};

export const APPROVE: Clip = {
  durationMs: 1400,
  keyMs: 640,
  sender: [
    { atMs: 200, expression: 'happy', squash: 0.04, leadArm: ARMS.guard.leadArm },
    { atMs: 440, ease: 'overshoot', holdMs: 660, pose: POSES.thumbUp },
  ],
  effects: [
    { ...EFFECTS.sparkleBurst, atMs: 420, at: LEAD_HAND, count: 5, size: 26, distance: 48 },
  ],
};

export const THINK: Clip = {
  durationMs: 1800,
  keyMs: 500,
  sender: [
    { atMs: 360, holdMs: 350, pose: POSES.think, headTurn: 0 },
    { atMs: 1150, holdMs: 300, headDegrees: 6, headTurn: 1.2, faceOffsetY: -5 },
  ],
  effects: [
    { type: 'pop', particles: [thoughtBubbleImage], atMs: 350, at: BESIDE_HEAD, lifetimeMs: 1200 },
  ],
};
