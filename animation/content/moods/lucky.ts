import cloverImage from '@lobehub/fluent-emoji-3d/assets/1f340.webp';
import coinImage from '@lobehub/fluent-emoji-3d/assets/1fa99.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { drawSparkle } from '../effects/particleArt';
import { positionHand, REAR_HAND } from '../poses/hands';
import { LEGS } from '../poses/limbs';
import type { MoodArt } from './moodArt';

const TOSS_MS = 1300;
const CATCH_MS = 2400;
const COIN_ON_THUMB = targetSender('leadHand', { y: -30 });
const READY_TO_TOSS: PoseSpec = {
  expression: 'happy',
  torsoDegrees: -3,
  headDegrees: -6,
  leadArm: positionHand(86, 18, 'thumbUp'),
  rearArm: { ...positionHand(-84, 16, 'grip'), bend: 'backward' },
  ...LEGS.toeUp,
};

export const LUCKY: MoodArt = {
  icon: cloverImage,
  isLoop: true,
  durationMs: 4800,
  keyMs: 3400,
  sender: [
    { atMs: 0, holdMs: 700, pose: READY_TO_TOSS, lookAt: { prop: 'coin' } },
    { atMs: TOSS_MS - 150, squash: 0.03, leadArm: positionHand(88, 34) },
    { atMs: TOSS_MS, ease: 'decelerate', squash: -0.02, leadArm: positionHand(90, 0, 'thumbUp') },
    { atMs: 1850, headDegrees: -11, headTurn: 1.2, faceOffsetY: -6 },
    { atMs: CATCH_MS, headDegrees: -4, faceOffsetY: 3 },
    { atMs: CATCH_MS + 180, ease: 'decelerate', squash: 0.03, leadArm: positionHand(88, 32) },
    { atMs: 3100, holdMs: 1000, pose: READY_TO_TOSS, expression: 'winking', lookAt: 'partner' },
  ],
  props: [
    {
      art: cloverImage,
      size: 100,
      pivot: { x: 0.1, y: 0.4 },
      keyframes: [
        { atMs: 0, at: REAR_HAND, degrees: -28 },
        { atMs: CATCH_MS, degrees: -16 },
      ],
    },
    {
      name: 'coin',
      art: coinImage,
      size: 46,
      keyframes: [
        { atMs: 0, holdMs: TOSS_MS, at: COIN_ON_THUMB },
        { atMs: CATCH_MS, arc: 190, degrees: 720 },
        { atMs: 4800 },
      ],
    },
  ],
  effects: [
    {
      type: 'twinkle',
      particles: ['#3DDC97', '#FFC83D'].map(drawSparkle),
      at: targetSender('head', { y: -10 }),
      count: 2,
      size: 42,
      layer: 'behind',
      distance: 116,
      lifetimeMs: 1600,
    },
  ],
};
