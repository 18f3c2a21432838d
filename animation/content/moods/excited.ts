import lightningImage from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { LEGS } from '../poses/limbs';
import { createJump } from '../poses/moves';
import type { MoodArt } from './moodArt';

const FISTS_UP: PoseSpec = {
  expression: 'happy',
  leadArm: { shoulderDegrees: -40, elbowDegrees: -112, handShape: 'fist', layer: 'front' },
  rearArm: { shoulderDegrees: 40, elbowDegrees: 112, handShape: 'fist', layer: 'front' },
};
const FISTS_PUMPED: PoseSpec = {
  squash: 0.04,
  leadArm: { shoulderDegrees: -22, elbowDegrees: -112, handShape: 'fist', layer: 'front' },
  rearArm: { shoulderDegrees: 22, elbowDegrees: 112, handShape: 'fist', layer: 'front' },
  ...LEGS.apart,
};

export const EXCITED: MoodArt = {
  icon: lightningImage,
  isLoop: true,
  durationMs: 3800,
  keyMs: 2900,
  sender: [
    ...repeatKeyframes(
      { fromMs: 0, toMs: 2100, count: 4 },
      { pose: FISTS_UP },
      { pose: FISTS_PUMPED },
    ),
    { atMs: 2400, pose: FISTS_UP },
    ...createJump(2900),
    { atMs: 3450, ease: 'overshoot', pose: FISTS_UP },
  ],
  effects: [
    {
      type: 'twinkle',
      particles: [lightningImage],
      at: targetSender('head', { x: -10, y: -20 }),
      count: 4,
      size: 76,
      layer: 'behind',
      distance: 114,
      lifetimeMs: 1300,
    },
  ],
};
