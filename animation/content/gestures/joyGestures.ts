import type { Clip } from '../../engine/clips/format/clip';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { EFFECTS } from '../effects/effects';
import { positionHand } from '../poses/hands';
import { ARMS, LEGS } from '../poses/limbs';
import { createBouncing, createJump } from '../poses/moves';
import { POSES } from '../poses/poses';
import { createTears } from './gestureEffects';

export const LAUGH: Clip = {
  durationMs: 1800,
  keyMs: 620,
  sender: [
    { atMs: 240, ease: 'overshoot', pose: POSES.laugh },
    ...createBouncing({ fromMs: 360, toMs: 900, count: 3 }),
    { atMs: 1120, torsoDegrees: 7, headDegrees: 6, faceOffsetY: 4, ...LEGS.knockKneed },
    ...createBouncing({ fromMs: 1220, toMs: 1520, count: 2 }),
  ],
  effects: [createTears('rearEye', -70)],
};

export const BLUSH: Clip = {
  durationMs: 1900,
  keyMs: 700,
  sender: [
    { atMs: 340, pose: POSES.shy, ...ARMS.clasped },
    { atMs: 800, torsoDegrees: -3, headDegrees: -6, headTurn: -0.4 },
    { atMs: 1200, holdMs: 400, pose: POSES.adore },
  ],
  effects: [
    { ...EFFECTS.risingHearts, atMs: 200, at: targetSender('rearEar', { x: -34 }), spread: 40 },
  ],
};

export const KISS: Clip = {
  durationMs: 1500,
  keyMs: 800,
  sender: [
    { atMs: 240, expression: 'content', torsoDegrees: -4, ...ARMS.behindBack },
    {
      atMs: 560,
      holdMs: 600,
      expression: 'kissing',
      torsoDegrees: 9,
      headDegrees: -5,
      headTurn: 1.2,
      ...LEGS.heelUp,
    },
  ],
  effects: [{ ...EFFECTS.heart, atMs: 540, at: targetSender('mouth', { x: 84 }), size: 52 }],
};

export const CHEER: Clip = {
  durationMs: 1600,
  keyMs: 1100,
  sender: [...createJump(440), ...createJump(1100)],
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
  keyMs: 400,
  sender: [
    { atMs: 300, ease: 'overshoot', holdMs: 200, pose: POSES.pleased },
    { atMs: 850, holdMs: 250, expression: 'content', torsoDegrees: 3, headDegrees: 7 },
  ],
};

export const WINK: Clip = {
  durationMs: 1300,
  keyMs: 600,
  sender: [
    { atMs: 200, expression: 'smug', torsoDegrees: -4 },
    { atMs: 440, ease: 'overshoot', holdMs: 560, pose: POSES.point, expression: 'winking' },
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
  durationMs: 1500,
  keyMs: 480,
  sender: [
    { atMs: 260, expression: 'teasing', torsoDegrees: 6, ...ARMS.onHips },
    ...repeatKeyframes(
      { fromMs: 480, toMs: 1180, count: 2 },
      { headDegrees: -13 },
      { headDegrees: 5 },
    ),
  ],
};

export const DANCE: Clip = {
  durationMs: 1900,
  keyMs: 400,
  sender: repeatKeyframes(
    { fromMs: 400, toMs: 1540, count: 2 },
    { pose: POSES.danceBack, expression: 'laughing', arc: 8 },
    { pose: POSES.danceForward, arc: 8 },
  ),
  effects: [
    { ...EFFECTS.risingNotes, at: targetSender('ground', { x: -120, y: -210 }), spread: 40 },
  ],
};

export const FLEX: Clip = {
  durationMs: 1500,
  keyMs: 700,
  sender: [
    { atMs: 240, expression: 'determined', squash: -0.03, ...ARMS.wide },
    { atMs: 480, ease: 'overshoot', pose: POSES.flex },
    ...createBouncing({ fromMs: 660, toMs: 1180, count: 2 }),
  ],
};

export const RUB_BELLY: Clip = {
  durationMs: 1600,
  keyMs: 460,
  sender: [
    { atMs: 260, expression: 'chewing', torsoDegrees: -4, headDegrees: -5, ...ARMS.onHips },
    ...repeatKeyframes(
      { fromMs: 460, toMs: 1300, count: 3 },
      { faceOffsetY: 2, rearArm: positionHand(6, 24, 'open') },
      { faceOffsetY: -2, rearArm: positionHand(-14, 34, 'open') },
    ),
  ],
};
