import butterflyImage from '@lobehub/fluent-emoji-3d/assets/1f98b.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { POSES } from '../../poses/poses';
import { createPerchingGift } from '../uses/perch';

export const BUTTERFLY = createPerchingGift({
  flier: { art: butterflyImage, size: 80, pivot: { x: 0, y: 0.36 } },
  wingBeat: { scaleX: 0.3 },
  reaction: {
    durationMs: 1800,
    sender: [
      {
        atMs: 420,
        holdMs: 300,
        pose: POSES.pleased,
        expression: 'surprised',
        headTurn: 0,
        faceOffsetY: -5,
        squash: -0.04,
      },
      { atMs: 900, holdMs: 160, pose: POSES.giggle },
      { atMs: 1320, holdMs: 180, pose: POSES.wave, faceOffsetY: -6 },
    ],
    gift: [
      { atMs: 380, arc: 60, at: targetSender('forehead', { y: 10 }) },
      ...repeatKeyframes({ fromMs: 500, toMs: 1060, count: 3 }, { scaleX: 0.35 }, { scaleX: 1 }),
      { atMs: 1280, ease: 'linear', scaleX: 0.3, degrees: 24, at: targetWorld(-50, -350) },
      { atMs: 1540, ease: 'linear', scaleX: 1, at: targetWorld(20, -400) },
    ],
    effects: [
      {
        ...EFFECTS.sparkles,
        atMs: 380,
        durationMs: 600,
        at: targetSender('forehead', { y: -30 }),
        distance: 70,
      },
    ],
  },
});
