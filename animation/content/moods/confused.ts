import questionImage from '@lobehub/fluent-emoji-3d/assets/2753.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../engine/clips/format/clip';
import { targetSelf, targetSender, type Target } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { ARMS } from '../poses/limbs';
import { POSES } from '../poses/poses';
import type { MoodArt } from './moodArt';

const SCRATCHING_HEAD: PoseSpec = {
  expression: 'confused',
  torsoDegrees: -2,
  headDegrees: -11,
  leadArm: ARMS.shrugging.leadArm,
  rearArm: { reach: targetSelf('rearEar', { x: -8, y: -14 }), handShape: 'point' },
};

function createQuestionMark(size: number, at: Target, degrees: number): Prop {
  return {
    art: questionImage,
    size,
    hasText: true,
    pivot: { x: 0, y: 0.4 },
    keyframes: [
      { atMs: 0, at, degrees },
      ...repeatKeyframes(
        { fromMs: 1400, toMs: 5600, count: 2 },
        { degrees: -degrees / 3, scale: 0.8 },
        { degrees, scale: 1 },
      ),
    ],
  };
}

export const CONFUSED: MoodArt = {
  icon: questionImage,
  isLoop: true,
  durationMs: 5600,
  keyMs: 0,
  sender: [
    { atMs: 0, pose: SCRATCHING_HEAD },
    ...repeatKeyframes(
      { fromMs: 260, toMs: 2080, count: 4 },
      { rearArm: { reach: targetSelf('rearEar', { x: -12, y: -2 }), wristDegrees: 24 } },
      { pose: SCRATCHING_HEAD },
    ),
    {
      atMs: 2900,
      holdMs: 500,
      pose: POSES.shrug,
      lookAt: 'partner',
      headDegrees: 9,
      headTurn: 1.2,
    },
    { atMs: 4100, holdMs: 700, lookAt: 'natural', headDegrees: -5, headTurn: -1 },
  ],
  props: [
    createQuestionMark(70, targetSender('ground', { x: 66, y: -322 }), 18),
    createQuestionMark(48, targetSender('ground', { x: -84, y: -334 }), -24),
  ],
};
