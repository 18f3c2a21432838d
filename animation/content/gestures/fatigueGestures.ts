import type { Clip } from '../../engine/clips/format/clip';
import { targetSelf, targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { createBouncing } from '../poses/moves';
import { POSES } from '../poses/poses';
import { BESIDE_HEAD, createTears } from './gestureEffects';
import { CONCERNED, createComforting, LISTENING } from './responses';

export const CRY: Clip = {
  durationMs: 2400,
  keyMs: 1290,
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
    ...createBouncing({ fromMs: 480, toMs: 1560, count: 4 }),
    { atMs: 1900, holdMs: 200, pose: CONCERNED, expression: 'pleading' },
  ],
  receiver: [...createComforting(860, 1700)],
  effects: [{ ...createTears('rearEye', -70), durationMs: 1200 }],
};

export const SIGH: Clip = {
  durationMs: 2400,
  keyMs: 1330,
  sender: [
    { atMs: 420, expression: 'sad', squash: -0.04, headDegrees: -5, faceOffsetY: -3 },
    { atMs: 950, holdMs: 550, pose: POSES.sad, squash: 0.05, torsoDegrees: 0, headDegrees: 4 },
    { atMs: 1800, holdMs: 250, lookAt: 'partner', squash: 0.02, headDegrees: -4, faceOffsetY: 0 },
  ],
  receiver: [...createComforting(960, 1700)],
  effects: [
    {
      ...EFFECTS.steam,
      type: 'pop',
      atMs: 480,
      lifetimeMs: 420,
      at: targetSender('mouth', { x: 54, y: 14 }),
      size: 40,
      distance: -20,
    },
  ],
};

export const FACEPALM: Clip = {
  durationMs: 1800,
  keyMs: 640,
  sender: [
    { atMs: 240, expression: 'bored', headDegrees: -6, faceOffsetY: -5 },
    { atMs: 500, ease: 'accelerate', holdMs: 150, pose: POSES.facepalm, squash: 0.04 },
    ...repeatKeyframes(
      { fromMs: 850, toMs: 1450, count: 2 },
      { headTurn: 0.6, headDegrees: 5 },
      { headTurn: 1.2, headDegrees: 12 },
    ),
  ],
  receiver: [
    { atMs: 340, holdMs: 160, pose: LISTENING },
    {
      atMs: 640,
      ease: 'decelerate',
      holdMs: 200,
      expression: 'hurt',
      squash: 0.05,
      torsoDegrees: -6,
    },
    { atMs: 1150, holdMs: 350, pose: POSES.shrug, expression: 'pleading' },
  ],
};

export const YAWN: Clip = {
  durationMs: 2200,
  keyMs: 1000,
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
  receiver: [
    { atMs: 400, holdMs: 300, pose: LISTENING },
    {
      atMs: 1150,
      holdMs: 350,
      expression: 'sleepy',
      lookAt: 'natural',
      squash: -0.04,
      torsoDegrees: -5,
      headDegrees: -9,
      rearArm: { reach: targetSelf('mouth', { x: -10, y: 16 }), handShape: 'flat' },
    },
    { atMs: 1850, pose: POSES.stand, expression: 'content', squash: 0.03, headDegrees: 6 },
  ],
  effects: [{ ...EFFECTS.snore, type: 'pop', count: 1, atMs: 600, at: BESIDE_HEAD }],
};
