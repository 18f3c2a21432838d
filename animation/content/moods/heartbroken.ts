import brokenHeartImage from '@lobehub/fluent-emoji-3d/assets/1f494.webp';
import wiltedRoseImage from '@lobehub/fluent-emoji-3d/assets/1f940.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { LEAD_HAND, positionHand } from '../poses/hands';
import { LEGS } from '../poses/limbs';
import { createBouncing } from '../poses/moves';
import type { MoodArt } from './moodArt';

const GRIEVING: PoseSpec = {
  expression: 'crying',
  torsoDegrees: 2,
  headDegrees: 7,
  faceOffsetY: 4,
  leadArm: { shoulderDegrees: -14, elbowDegrees: -64, handShape: 'grip', layer: 'front' },
  rearArm: positionHand(-4, 4, 'flat'),
  ...LEGS.knockKneed,
};

export const HEARTBROKEN: MoodArt = {
  icon: brokenHeartImage,
  isLoop: true,
  durationMs: 5200,
  keyMs: 0,
  sender: [
    { atMs: 0, pose: GRIEVING },
    ...createBouncing({ fromMs: 300, toMs: 1700, count: 3 }),
    { atMs: 2600, holdMs: 900, squash: -0.03, torsoDegrees: -5, headDegrees: -10, faceOffsetY: -6 },
    { atMs: 4400, pose: GRIEVING, squash: 0.04 },
  ],
  props: [
    {
      art: brokenHeartImage,
      size: 84,
      keyframes: [
        { atMs: 0, at: targetSender('ground', { x: -66, y: -362 }), degrees: -14 },
        { atMs: 2600, at: targetSender('ground', { x: -60, y: -388 }), degrees: 4 },
      ],
    },
    {
      art: wiltedRoseImage,
      size: 76,
      pivot: { x: -0.22, y: 0.34 },
      keyframes: [
        { atMs: 0, at: LEAD_HAND, degrees: 10 },
        { atMs: 2600, degrees: 24 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.waterStream,
      at: targetSender('rearEye', { x: -18 }),
      to: targetSender('rearEye', { x: -100, y: 60 }),
      count: 2,
      distance: 40,
      lifetimeMs: 1000,
    },
  ],
};
