import sunImage from '@lobehub/fluent-emoji-3d/assets/2600-fe0f.webp';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { POSES } from '../poses/poses';
import { createSwayCycle } from './loopMoves';
import type { MoodArt } from './moodArt';

const DURATION_MS = 2000;

export const HAPPY: MoodArt = {
  icon: sunImage,
  isLoop: true,
  durationMs: DURATION_MS,
  keyMs: 0,
  sender: createSwayCycle(DURATION_MS, {
    back: {
      ...POSES.pleased,
      torsoDegrees: -5,
      headDegrees: -7,
      leadArm: ARMS.shrugging.leadArm,
      ...LEGS.toeUp,
    },
    dip: { squash: 0.04, ...ARMS.relaxed, ...LEGS.apart },
    forward: {
      ...POSES.pleased,
      expression: 'laughing',
      torsoDegrees: 4,
      headDegrees: 6,
      rearArm: ARMS.shrugging.rearArm,
      ...LEGS.heelUp,
    },
  }),
  effects: [
    {
      ...EFFECTS.sparkles,
      at: targetSender('head', { y: -16 }),
      distance: 116,
      layer: 'behind',
      lifetimeMs: 1400,
    },
  ],
};
