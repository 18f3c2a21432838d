import hourglassImage from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSelf, targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { positionHand } from '../poses/hands';
import { ARMS, LEGS } from '../poses/limbs';
import type { MoodArt } from './moodArt';
import { createSnail } from './props/snail';

const DURATION_MS = 7200;

const CHEEK_ON_FIST: PoseSpec = {
  expression: 'bored',
  torsoDegrees: -3,
  headDegrees: -12,
  leadArm: positionHand(-22, 26),
  rearArm: { reach: targetSelf('rearCheek', { y: 20 }), handShape: 'fist' },
  ...LEGS.toeDown,
};
const SLOUCHING: PoseSpec = {
  squash: 0.06,
  torsoDegrees: 4,
  headDegrees: 6,
  faceOffsetY: 5,
  ...ARMS.limp,
};

export const BORED: MoodArt = {
  icon: hourglassImage,
  isLoop: true,
  durationMs: DURATION_MS,
  keyMs: 1400,
  sender: [
    { atMs: 0, pose: CHEEK_ON_FIST },
    ...repeatKeyframes({ fromMs: 350, toMs: 3500, count: 5 }, LEGS.toeUp, LEGS.toeDown),
    { atMs: 4400, lookAt: { prop: 'hourglass' }, squash: -0.04, headDegrees: -6, faceOffsetY: -5 },
    { atMs: 5200, holdMs: 1100, pose: SLOUCHING, lookAt: 'natural' },
  ],
  props: [
    {
      name: 'hourglass',
      art: hourglassImage,
      size: 72,
      keyframes: [
        { atMs: 0, holdMs: 4000, at: targetSender('ground', { x: 84, y: -340 }) },
        { atMs: 5600, degrees: 360 },
        { atMs: DURATION_MS },
      ],
    },
    createSnail(DURATION_MS, [
      { atMs: 0, layer: 'behind', at: targetSender('ground', { x: -126 }) },
      { atMs: 3300, at: targetSender('ground', { x: -84 }) },
      { atMs: 3600, scaleX: -1 },
      { atMs: 6900, at: targetSender('ground', { x: -126 }) },
    ]),
  ],
};
