import alarmClockImage from '@lobehub/fluent-emoji-3d/assets/23f0.webp';
import type { Shape } from '../../art/shape';
import type { PoseSpec } from '../clips/actorKeyframe';
import { targetSelf, targetSender } from '../clips/targets';
import { repeatKeyframes } from '../clips/timing';
import { LEGS } from '../poses/limbs';
import { createHeadShaking } from '../poses/moves';
import type { MoodArt } from './moodArt';
import { SWEAT_DROPS } from './sweatDrops';

const CLUTCHING_HEAD: PoseSpec = {
  expression: 'shouting',
  squash: 0.03,
  leadArm: { reach: targetSelf('ear', { x: 4 }), handShape: 'open' },
  rearArm: { reach: targetSelf('rearEar', { x: -4 }), handShape: 'open' },
  ...LEGS.knockKneed,
};
const TANGLE_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-44 14C-20 -40 40 -30 22 4S-46 20 -30 -12S44 -22 38 8S-14 30 -14 0S30 -34 14 -4S-40 -6 -16 -22S20 30 46 -14',
    stroke: '#8C7BD9',
    strokeWidth: 5,
  },
];

export const STRESSED: MoodArt = {
  icon: alarmClockImage,
  isLoop: true,
  durationMs: 5200,
  keyMs: 400,
  sender: [
    { atMs: 0, pose: CLUTCHING_HEAD },
    ...createHeadShaking({ fromMs: 400, toMs: 1900, count: 2 }),
    {
      atMs: 2600,
      holdMs: 700,
      expression: 'scared',
      squash: -0.02,
      headDegrees: 4,
      faceOffsetX: -11,
      faceOffsetY: -5,
    },
    {
      atMs: 4100,
      holdMs: 500,
      expression: 'hurt',
      squash: 0.06,
      headDegrees: 6,
      faceOffsetX: 5,
      faceOffsetY: 6,
    },
  ],
  props: [
    {
      art: alarmClockImage,
      size: 84,
      hasText: true,
      keyframes: [
        { atMs: 0, at: targetSender('ground', { x: -104, y: -336 }) },
        ...repeatKeyframes({ fromMs: 100, toMs: 1200, count: 6 }, { degrees: 6 }, { degrees: -16 }),
        { atMs: 1400, degrees: 0 },
      ],
    },
    {
      art: TANGLE_ART,
      size: 100,
      keyframes: [
        { atMs: 0, at: targetSender('ground', { x: 40, y: -368 }) },
        ...repeatKeyframes(
          { fromMs: 650, toMs: 5200, count: 4 },
          { degrees: 14, scaleX: 0.85 },
          { degrees: 0, scaleX: 1 },
        ),
      ],
    },
  ],
  effects: [SWEAT_DROPS],
};
