import yellowHeartImage from '@lobehub/fluent-emoji-3d/assets/1f49b.webp';
import foldedHandsImage from '@lobehub/fluent-emoji-3d/assets/1f64f.webp';
import type { PoseSpec } from '../clips/actorKeyframe';
import { targetSender } from '../clips/targets';
import { repeatKeyframes } from '../clips/timing';
import { placeHand } from '../gifts/hands';
import { drawGlow } from '../gifts/propArt';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';

const HOLDING_HEART: PoseSpec = {
  expression: 'content',
  torsoDegrees: -2,
  headDegrees: -8,
  leadArm: { ...placeHand(30, 28, 'open'), bend: 'backward' },
  rearArm: placeHand(-32, 28, 'open'),
};

export const GRATEFUL: MoodArt = {
  icon: foldedHandsImage,
  isLoop: true,
  durationMs: 5200,
  keyMs: 400,
  sender: [
    { atMs: 0, holdMs: 800, pose: HOLDING_HEART },
    { atMs: 1900, holdMs: 500, squash: 0.06, torsoDegrees: 6, headDegrees: 9, faceOffsetY: 7 },
    {
      atMs: 3400,
      holdMs: 700,
      pose: HOLDING_HEART,
      expression: 'happy',
      squash: -0.02,
      headDegrees: 2,
    },
  ],
  props: [
    attachProp({
      art: drawGlow('#FFE27A'),
      size: 330,
      layer: 'behind',
      at: targetSender('chest', { y: -50 }),
    }),
    {
      art: yellowHeartImage,
      size: 80,
      rotatesWithBone: true,
      keyframes: [
        { atMs: 0, at: targetSender('chest', { y: 14 }) },
        ...repeatKeyframes({ fromMs: 650, toMs: 5200, count: 4 }, { scale: 1.1 }, { scale: 1 }),
      ],
    },
  ],
  effects: [
    {
      type: 'twinkle',
      particles: [yellowHeartImage],
      at: targetSender('head', { x: -8, y: -10 }),
      count: 2,
      size: 42,
      distance: 112,
      lifetimeMs: 2400,
    },
  ],
};
