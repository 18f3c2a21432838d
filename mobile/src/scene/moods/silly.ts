import zanyFaceImage from '@lobehub/fluent-emoji-3d/assets/1f92a.webp';
import duckImage from '@lobehub/fluent-emoji-3d/assets/1f986.webp';
import type { PoseSpec } from '../clips/actorKeyframe';
import { targetSelf, targetSender } from '../clips/targets';
import { LEGS } from '../poses/limbs';
import { createSway } from './loopMoves';
import type { MoodArt } from './moodArt';

const DURATION_MS = 2600;
const FLAPPING_BACK: PoseSpec = {
  expression: 'teasing',
  rootDegrees: -5,
  headDegrees: -9,
  leadArm: { reach: targetSelf('ear', { x: 14, y: 10 }), handShape: 'open', wristDegrees: 30 },
  rearArm: {
    reach: targetSelf('rearEar', { x: -14, y: 10 }),
    handShape: 'open',
    wristDegrees: -30,
  },
  leadLeg: { hipDegrees: -52, kneeDegrees: 60 },
};

export const SILLY: MoodArt = {
  icon: zanyFaceImage,
  isLoop: true,
  durationMs: DURATION_MS,
  keyMs: 0,
  sender: createSway(DURATION_MS, {
    back: FLAPPING_BACK,
    dip: {
      squash: 0.03,
      leadArm: { ...FLAPPING_BACK.leadArm, wristDegrees: -24 },
      rearArm: { ...FLAPPING_BACK.rearArm, wristDegrees: 24 },
      ...LEGS.bent,
    },
    forward: {
      ...FLAPPING_BACK,
      rootDegrees: 3,
      headDegrees: 9,
      ...LEGS.straight,
      rearLeg: { hipDegrees: 52, kneeDegrees: -60 },
    },
  }),
  props: [
    {
      art: duckImage,
      size: 86,
      pivot: { x: 0, y: 0.42 },
      keyframes: [
        { atMs: 0, at: targetSender('headTop', { y: -8 }), scaleX: -1, degrees: -14 },
        { atMs: DURATION_MS / 2, degrees: 14 },
      ],
    },
  ],
};
