import sleepImage from '@lobehub/fluent-emoji-3d/assets/1f4a4.webp';
import teddyBearImage from '@lobehub/fluent-emoji-3d/assets/1f9f8.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { positionHand } from '../poses/hands';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';

const HOLDING_TEDDY: PoseSpec = {
  leadArm: positionHand(58, 44, 'curled'),
  rearArm: positionHand(16, 32, 'flat'),
};
const DOZING: PoseSpec = { ...HOLDING_TEDDY, expression: 'asleep', headDegrees: 5, faceOffsetY: 2 };
const YAWNING: PoseSpec = {
  ...HOLDING_TEDDY,
  expression: 'sleepy',
  squash: -0.04,
  torsoDegrees: 2,
  headDegrees: 6,
  faceOffsetY: -4,
  rearArm: { shoulderDegrees: 100, elbowDegrees: 40, handShape: 'fist', layer: 'front' },
};

export const SLEEPY: MoodArt = {
  icon: sleepImage,
  isLoop: true,
  durationMs: 7000,
  keyMs: 4900,
  sender: [
    { atMs: 0, pose: DOZING },
    { atMs: 1300, torsoDegrees: 2, headDegrees: 10, faceOffsetY: 5 },
    { atMs: 1900, headDegrees: 7, faceOffsetY: 3 },
    {
      atMs: 3200,
      ease: 'accelerate',
      squash: 0.04,
      torsoDegrees: 3,
      headDegrees: 14,
      faceOffsetY: 7,
    },
    { atMs: 3500, ease: 'overshoot', holdMs: 300, pose: HOLDING_TEDDY, expression: 'sleepy' },
    { atMs: 4700, holdMs: 800, pose: YAWNING },
  ],
  props: [
    attachProp({
      art: teddyBearImage,
      size: 84,
      degrees: 12,

      at: targetSender('chest', { x: 40, y: 16 }),
    }),
  ],
  effects: [
    {
      ...EFFECTS.snore,
      count: 3,
      at: targetSender('ground', { x: -100, y: -280 }),
      size: 46,
      distance: 110,
      lifetimeMs: 2800,
    },
  ],
};
