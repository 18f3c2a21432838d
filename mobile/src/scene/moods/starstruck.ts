import glowingStarImage from '@lobehub/fluent-emoji-3d/assets/1f31f.webp';
import type { PoseSpec } from '../clips/actorKeyframe';
import { targetSender } from '../clips/targets';
import { repeatKeyframes } from '../clips/timing';
import { ARMS, LEGS } from '../poses/limbs';
import { createLoopingRays } from './loopingRays';
import type { MoodArt } from './moodArt';

const DURATION_MS = 4000;
const SWOONING: PoseSpec = {
  expression: 'starstruck',
  torsoDegrees: -3,
  headDegrees: -6,
  faceOffsetY: -3,
  ...ARMS.onCheeks,
  ...LEGS.heelUp,
};

export const STARSTRUCK: MoodArt = {
  icon: glowingStarImage,
  isLoop: true,
  durationMs: DURATION_MS,
  keyMs: 300,
  sender: [
    { atMs: 0, holdMs: 700, pose: SWOONING },
    { atMs: 1600, torsoDegrees: 4, headDegrees: 4, ...LEGS.knockKneed },
    ...repeatKeyframes(
      { fromMs: 1850, toMs: 2950, count: 3 },
      { ease: 'decelerate', lift: 10, squash: -0.02 },
      { ease: 'accelerate', lift: 0, squash: 0.03 },
    ),
  ],
  props: [
    createLoopingRays({
      color: '#FFD84D',
      size: 310,
      at: targetSender('head'),
      durationMs: DURATION_MS,
    }),
  ],
  effects: [
    {
      type: 'twinkle',
      particles: [glowingStarImage],
      at: targetSender('head', { x: -8, y: -6 }),
      size: 58,
      distance: 116,
      lifetimeMs: 1900,
      spinDegrees: 50,
    },
  ],
};
