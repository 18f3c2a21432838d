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
    back: { ...POSES.pleased, torsoDegrees: -4, headDegrees: -6 },
    dip: { squash: 0.03, ...ARMS.relaxed, ...LEGS.apart },
    forward: { ...POSES.pleased, torsoDegrees: 4, headDegrees: 6 },
  }),
  effects: [
    { ...EFFECTS.sparkles, at: targetSender('head', { y: -16 }), distance: 116, lifetimeMs: 1400 },
  ],
};
