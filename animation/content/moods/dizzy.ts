import dizzyImage from '@lobehub/fluent-emoji-3d/assets/1f4ab.webp';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { POSES } from '../poses/poses';
import { createSwayCycle } from './loopMoves';
import type { MoodArt } from './moodArt';

const DURATION_MS = 3400;

export const DIZZY: MoodArt = {
  icon: dizzyImage,
  isLoop: true,
  durationMs: DURATION_MS,
  keyMs: 0,
  sender: createSwayCycle(DURATION_MS, {
    back: {
      ...POSES.dizzy,
      rootDegrees: -5,
      headTurn: 0,
      leadArm: ARMS.wide.leadArm,
      leadLeg: { hipDegrees: -30, kneeDegrees: 16 },
    },
    dip: { squash: 0.04, faceOffsetY: 5, ...ARMS.out, ...LEGS.knockKneed },
    forward: {
      ...POSES.dizzy,
      torsoDegrees: 1,
      headDegrees: 12,
      headTurn: 1.2,
      rearArm: ARMS.wide.rearArm,
      rearLeg: { hipDegrees: 26, kneeDegrees: 10 },
    },
  }),
  effects: [
    {
      ...EFFECTS.dizzyStars,
      at: targetSender('headTop', { y: -20 }),
      count: 4,
      size: 40,
      lifetimeMs: 2600,
    },
  ],
};
