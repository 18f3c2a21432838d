import type { Clip } from '../../engine/clips/format/clip';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { createBouncing } from '../poses/moves';
import { POSES } from '../poses/poses';
import { BESIDE_HEAD, createTears } from './gestureEffects';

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

export const FACEPALM: Clip = {
  durationMs: 1800,
  keyMs: 560,
  sender: [
    { atMs: 240, expression: 'bored', headDegrees: -6, faceOffsetY: -5 },
    { atMs: 500, holdMs: 150, pose: POSES.facepalm },
    ...repeatKeyframes({ fromMs: 850, toMs: 1450, count: 2 }, { headTurn: 0 }, { headTurn: 1 }),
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
