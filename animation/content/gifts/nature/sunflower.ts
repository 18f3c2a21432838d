import sunflowerImage from '@lobehub/fluent-emoji-3d/assets/1f33b.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { drawPetal } from '../../effects/particleArt';
import { POSES } from '../../poses/poses';
import { createWateredGift } from '../uses/water';

export const SUNFLOWER = createWateredGift({
  plant: { art: sunflowerImage, size: 230 },
  reaction: {
    durationMs: 1650,
    sender: [
      { atMs: 240, pose: POSES.leanIn, expression: 'content', advance: -40 },
      { atMs: 620, pose: POSES.leanBack, expression: 'sleepy', squash: -0.07, faceOffsetY: -6 },
      {
        atMs: 720,
        ease: 'accelerate',
        holdMs: 200,
        pose: POSES.crouch,
        expression: 'shouting',
        headDegrees: 10,
      },
      { atMs: 1120, holdMs: 200, pose: POSES.giggle, expression: 'shy' },
    ],
    gift: [
      { atMs: 800, moveMs: 100, degrees: 24 },
      { atMs: 1340, ease: 'elastic', degrees: 0 },
    ],
    effects: [
      {
        type: 'burst',
        particles: [drawPetal('#FFC12E')],
        atMs: 720,
        at: targetWorld(10, -170),
        count: 4,
        distance: 130,
        spinDegrees: 240,
        lifetimeMs: 750,
      },
    ],
    haptics: [{ atMs: 720, type: 'heavy' }],
    shakes: [{ atMs: 720, strength: 5 }],
  },
});
