import glowingStarImage from '@lobehub/fluent-emoji-3d/assets/1f31f.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSelf, targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { LEGS } from '../poses/limbs';
import { drawRays } from '../props/rays';
import type { MoodArt } from './moodArt';

const DURATION_MS = 4000;

/** The rays look the same after this rotation, so the loop has no seam. */
const RAY_SPACING_DEGREES = 30;

const SWOONING: PoseSpec = {
  expression: 'starstruck',
  torsoDegrees: -3,
  headDegrees: -6,
  faceOffsetY: -3,
  leadArm: { reach: targetSelf('cheek', { x: 2, y: 24 }), handShape: 'fist' },
  rearArm: { reach: targetSelf('rearCheek', { x: -2, y: 24 }), handShape: 'fist' },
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
    {
      art: drawRays('#FFD84D'),
      size: 290,
      keyframes: [
        { atMs: 0, layer: 'behind', at: targetSender('ground', { x: -10, y: -240 }) },
        { atMs: DURATION_MS, ease: 'linear', degrees: RAY_SPACING_DEGREES },
      ],
    },
  ],
  effects: [
    {
      type: 'twinkle',
      particles: [glowingStarImage],
      at: targetSender('head', { x: -8, y: -6 }),
      size: 62,
      layer: 'behind',
      distance: 116,
      lifetimeMs: 1900,
      spinDegrees: 50,
    },
  ],
};
