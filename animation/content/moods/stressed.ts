import pageImage from '@lobehub/fluent-emoji-3d/assets/1f4c4.webp';
import alarmClockImage from '@lobehub/fluent-emoji-3d/assets/23f0.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import type { Shape } from '../../engine/shapes/shape';
import { positionHand } from '../poses/hands';
import { LEGS } from '../poses/limbs';
import { createHeadShaking } from '../poses/moves';
import type { MoodArt } from './moodArt';
import { PAPERWORK_ART } from './props/handhelds';

const OVERLOADED: PoseSpec = {
  expression: 'shouting',
  squash: 0.03,
  torsoDegrees: -5,
  leadArm: positionHand(62, 56, 'curled'),
  rearArm: positionHand(4, 56, 'flat'),
  ...LEGS.knockKneed,
};
const TANGLE_PATH =
  'M-44 14C-20 -40 40 -30 22 4S-46 20 -30 -12S44 -22 38 8S-14 30 -14 0S30 -34 14 -4S-40 -6 -16 -22S20 30 45 -14';
const TANGLE_ART: Shape[] = [
  { type: 'path', d: TANGLE_PATH, stroke: '#FFFFFF', strokeWidth: 8 },
  { type: 'path', d: TANGLE_PATH, stroke: '#4A3F8F', strokeWidth: 4 },
];

export const STRESSED: MoodArt = {
  icon: alarmClockImage,
  isLoop: true,
  durationMs: 5200,
  keyMs: 0,
  sender: [
    { atMs: 0, pose: OVERLOADED },
    ...createHeadShaking({ fromMs: 400, toMs: 1900, count: 2 }),
    {
      atMs: 2600,
      holdMs: 700,
      expression: 'scared',
      lookAt: { prop: 'clock' },
      squash: -0.02,
      headDegrees: 4,
      headTurn: -1,
      faceOffsetY: 5,
    },
    {
      atMs: 4100,
      holdMs: 500,
      expression: 'hurt',
      lookAt: 'natural',
      squash: 0.06,
      torsoDegrees: 3,
      headTurn: 1,
      faceOffsetY: 3,
    },
  ],
  props: [
    {
      art: PAPERWORK_ART,
      size: 92,
      pivot: { x: 0, y: 0.46 },
      rotatesWithBone: true,
      keyframes: [
        { atMs: 0, at: targetSender('chest', { x: 32, y: 60 }), degrees: 8 },
        ...repeatKeyframes({ fromMs: 1300, toMs: 5200, count: 2 }, { degrees: 0 }, { degrees: 8 }),
      ],
    },
    {
      name: 'clock',
      art: alarmClockImage,
      size: 84,
      hasText: true,
      keyframes: [
        { atMs: 0, at: targetSender('ground', { x: -112, y: -40 }), degrees: -16 },
        ...repeatKeyframes({ fromMs: 100, toMs: 1200, count: 6 }, { degrees: 6 }, { degrees: -16 }),
      ],
    },
    {
      art: TANGLE_ART,
      size: 100,
      keyframes: [
        { atMs: 0, layer: 'behind', at: targetSender('ground', { x: -96, y: -372 }) },
        ...repeatKeyframes(
          { fromMs: 650, toMs: 5200, count: 4 },
          { degrees: 14, scaleX: 0.85 },
          { degrees: 0, scaleX: 1 },
        ),
      ],
    },
  ],
  effects: [
    {
      type: 'fall',
      particles: [pageImage],
      at: targetSender('ground', { x: 92, y: -160 }),
      count: 1,
      size: 48,
      spread: 16,
      lifetimeMs: 1800,
      spinDegrees: 100,
      layer: 'behind',
    },
  ],
};
