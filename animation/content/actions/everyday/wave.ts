import wavingImage from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import { LEGS } from '../../poses/limbs';
import { createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

export const WAVE: ActionArt = {
  icon: wavingImage,
  durationMs: 2300,
  keyMs: 1140,
  sender: [
    { atMs: 160, expression: 'happy', squash: 0.06, ...LEGS.bent },
    { atMs: 440, ease: 'decelerate', arc: 16, pose: POSES.wave, ...LEGS.heelUp },
    ...createWaving({ fromMs: 600, toMs: 1480, count: 3 }),
    { atMs: 1800, holdMs: 200, pose: POSES.pleased, expression: 'laughing' },
  ],
  receiver: [
    { atMs: 260, holdMs: 160, headTurn: -0.4, headDegrees: 3 },
    {
      atMs: 620,
      ease: 'overshoot',
      holdMs: 140,
      expression: 'happy',
      headTurn: 1,
      headDegrees: -4,
      squash: -0.04,
    },
    { atMs: 1020, pose: POSES.wave },
    ...createWaving({ fromMs: 1170, toMs: 1950, count: 3 }),
  ],
  haptics: [{ atMs: 440, type: 'selection' }],
};
