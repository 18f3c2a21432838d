import burgerImage from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import thoughtBubbleImage from '@lobehub/fluent-emoji-3d/assets/1f4ad.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { LEAD_HAND, positionHand, REAR_HAND } from '../poses/hands';
import type { MoodArt } from './moodArt';
import { FORK_ART, SPOON_ART } from './props/handhelds';

const CUTLERY_UP: PoseSpec = {
  expression: 'pleading',
  headDegrees: 5,
  leadArm: positionHand(74, 8, 'grip'),
  rearArm: { ...positionHand(-82, 8, 'grip'), bend: 'backward' },
};
const CUTLERY_DOWN: PoseSpec = {
  squash: 0.03,
  headDegrees: 3,
  leadArm: positionHand(74, 30, 'grip'),
  rearArm: { ...positionHand(-82, 30, 'grip'), bend: 'backward' },
};
const THOUGHT_CENTER = targetSender('ground', { x: -100, y: -372 });

export const HUNGRY: MoodArt = {
  icon: burgerImage,
  isLoop: true,
  durationMs: 5400,
  keyMs: 0,
  sender: [
    ...repeatKeyframes(
      { fromMs: 0, toMs: 1400, count: 3 },
      { pose: CUTLERY_UP },
      { ease: 'accelerate', pose: CUTLERY_DOWN },
    ),
    {
      atMs: 1800,
      holdMs: 600,
      pose: CUTLERY_UP,
      lookAt: { prop: 'burger' },
      headTurn: -1,
      faceOffsetY: -5,
    },
    { atMs: 2900, expression: 'chewing', lookAt: 'natural', headDegrees: -4, faceOffsetY: -5 },
    ...repeatKeyframes(
      { fromMs: 3150, toMs: 4400, count: 3 },
      { faceOffsetY: 0 },
      { faceOffsetY: -5 },
    ),
  ],
  props: [
    {
      art: thoughtBubbleImage,
      size: 128,
      pivot: { x: 0, y: -0.08 },
      keyframes: [{ atMs: 0, at: THOUGHT_CENTER, scaleX: -1 }],
    },
    {
      name: 'burger',
      art: burgerImage,
      size: 60,
      keyframes: [
        { atMs: 0, layer: 'front', at: THOUGHT_CENTER, degrees: -6 },
        { atMs: 2900, holdMs: 1000, scale: 1.2, degrees: 6 },
      ],
    },
    {
      art: FORK_ART,
      size: 88,
      pivot: { x: 0, y: 0.26 },
      keyframes: [{ atMs: 0, at: LEAD_HAND, degrees: 10 }],
    },
    {
      art: SPOON_ART,
      size: 88,
      pivot: { x: 0, y: 0.26 },
      keyframes: [{ atMs: 0, at: REAR_HAND, degrees: -10 }],
    },
  ],
};
