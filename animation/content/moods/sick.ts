import thermometerImage from '@lobehub/fluent-emoji-3d/assets/1f321-fe0f.webp';
import germImage from '@lobehub/fluent-emoji-3d/assets/1f9a0.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender, targetSelf } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { ARMS, LEGS } from '../poses/limbs';
import { THERMOMETER } from '../props/handhelds';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';

const QUEASY: PoseSpec = {
  expression: 'sick',
  torsoDegrees: 2,
  headDegrees: 5,
  faceOffsetY: 2,
  leadArm: ARMS.limp.leadArm,
  rearArm: { reach: targetSelf('belly', { y: -6 }), handShape: 'flat' },
  ...LEGS.knockKneed,
};

export const SICK: MoodArt = {
  icon: thermometerImage,
  isLoop: true,
  durationMs: 5600,
  keyMs: 0,
  sender: [
    { atMs: 0, pose: QUEASY },
    {
      atMs: 1600,
      torsoDegrees: -4,
      headDegrees: -7,
      rearArm: { reach: targetSelf('belly', { x: 12, y: 6 }) },
    },
    { atMs: 3200, pose: QUEASY },
    { atMs: 3700, squash: -0.03, headDegrees: -5, faceOffsetY: -4 },
    ...repeatKeyframes(
      { fromMs: 3860, toMs: 4460, count: 2 },
      { expression: 'hurt', squash: 0.06, headDegrees: 10, faceOffsetY: 6 },
      { squash: 0.01, headDegrees: 4, faceOffsetY: 2 },
    ),
    { atMs: 4800, pose: QUEASY },
  ],
  props: [
    attachProp({
      art: THERMOMETER,
      size: 78,
      pivot: { x: -0.46, y: 0 },
      degrees: 8,
      at: targetSender('mouth', { x: 4 }),
    }),
  ],
  effects: [
    {
      type: 'orbit',
      particles: [germImage],
      at: targetSender('headTop', { y: -56 }),
      size: 44,
      distance: 96,
      layer: 'behind',
      lifetimeMs: 5600,
      spinDegrees: 360,
    },
  ],
};
