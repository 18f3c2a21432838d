import sunImage from '@lobehub/fluent-emoji-3d/assets/2600-fe0f.webp';
import { targetSender } from '../clips/targets';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { POSES } from '../poses/poses';
import type { MoodArt } from './moodArt';

const DIP = { squash: 0.03, ...ARMS.relaxed, ...LEGS.apart };

export const HAPPY: MoodArt = {
  icon: sunImage,
  isLoop: true,
  durationMs: 2000,
  keyMs: 0,
  sender: [
    { atMs: 0, pose: POSES.pleased, torsoDegrees: -4, headDegrees: -6 },
    { atMs: 500, ease: 'accelerate', pose: DIP },
    { atMs: 1000, ease: 'decelerate', pose: POSES.pleased, torsoDegrees: 4, headDegrees: 6 },
    { atMs: 1500, ease: 'accelerate', pose: DIP },
    { atMs: 2000, ease: 'decelerate', pose: POSES.pleased, torsoDegrees: -4, headDegrees: -6 },
  ],
  effects: [
    { ...EFFECTS.sparkles, at: targetSender('head', { y: -16 }), distance: 116, lifetimeMs: 1400 },
  ],
};
