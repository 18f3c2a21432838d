import lightBulbImage from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { ARMS } from '../poses/limbs';
import { POSES } from '../poses/poses';
import { drawRays } from '../props/rays';
import type { MoodArt } from './moodArt';

const DURATION_MS = 6000;
const IDEA_MS = 2000;
const BULB_POSITION = targetSender('ground', { x: 70, y: -362 });
const EUREKA: PoseSpec = {
  expression: 'talking',
  squash: -0.03,
  torsoDegrees: -5,
  headDegrees: -8,
  faceOffsetY: -4,
  leadArm: {
    shoulderDegrees: -88,
    elbowDegrees: -60,
    wristDegrees: -26,
    handShape: 'point',
    layer: 'front',
  },
  rearArm: ARMS.onHips.rearArm,
};

export const INSPIRED: MoodArt = {
  icon: lightBulbImage,
  isLoop: true,
  durationMs: DURATION_MS,
  keyMs: 2400,
  sender: [
    { atMs: 0, pose: POSES.think, expression: 'neutral' },
    { atMs: 1200, holdMs: 450, headDegrees: 4, headTurn: 0 },
    { atMs: IDEA_MS, ease: 'overshoot', holdMs: 700, pose: EUREKA, lookAt: { prop: 'bulb' } },
    ...repeatKeyframes(
      { fromMs: 3100, toMs: 5100, count: 3 },
      {
        expression: 'happy',
        lookAt: 'partner',
        headDegrees: -4,
        faceOffsetY: 2,
        leadArm: { wristDegrees: -8 },
      },
      { headDegrees: -8, faceOffsetY: -3, leadArm: { wristDegrees: -26 } },
    ),
  ],
  props: [
    {
      art: drawRays('#FFD84D'),
      size: 170,
      keyframes: [
        { atMs: 0, holdMs: IDEA_MS - 300, layer: 'behind', at: BULB_POSITION, scale: 0 },
        { atMs: IDEA_MS, ease: 'overshoot', scale: 1 },
        { atMs: 5300, ease: 'linear', degrees: 60 },
        { atMs: 5800, scale: 0, degrees: 68 },
      ],
    },
    {
      name: 'bulb',
      art: lightBulbImage,
      size: 84,
      keyframes: [
        {
          atMs: 0,
          holdMs: IDEA_MS - 300,
          at: BULB_POSITION,
          degrees: 14,
          scale: 0.7,
          opacity: 0.5,
        },
        { atMs: IDEA_MS, ease: 'overshoot', holdMs: 3300, scale: 1, opacity: 1 },
      ],
    },
  ],
};
