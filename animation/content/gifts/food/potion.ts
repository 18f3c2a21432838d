import potionImage from '@lobehub/fluent-emoji-3d/assets/1f9ea.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { drawPuff } from '../../effects/particleArt';
import { POSES } from '../../poses/poses';
import { createDrinkGift } from '../uses/drink';

export const POTION = createDrinkGift({
  cup: { art: potionImage, size: 84, pivot: { x: -0.22, y: 0.24 } },
  uprightDegrees: -42,
  tiltedDegrees: -112,
  openingPose: { expression: 'confused', torsoDegrees: -5, headDegrees: -6, headTurn: 1.2 },
  vaporColor: '#9BF05A',
  reaction: {
    durationMs: 1850,
    sender: [
      { atMs: 160, pose: POSES.gasp, squash: -0.12 },
      { atMs: 400, ease: 'overshoot', holdMs: 160, pose: POSES.shrug, scale: 0.42 },
      ...repeatKeyframes(
        { fromMs: 720, toMs: 1200, count: 2 },
        { pose: POSES.cheer, expression: 'shouting', lift: 90, ease: 'decelerate' },
        { pose: POSES.land, ease: 'accelerate' },
      ),
      { atMs: 1460, ease: 'overshoot', holdMs: 140, pose: POSES.dizzy, scale: 1 },
    ],
    effects: [220, 1260].map(atMs => ({
      ...EFFECTS.dust,
      particles: ['#9BF05A', '#C9A2FF'].map(drawPuff),
      atMs,
      at: targetWorld(-125, -130),
      count: 6,
      size: 72,
      distance: 120,
    })),
    haptics: [
      { atMs: 240, type: 'light' },
      { atMs: 1280, type: 'light' },
    ],
  },
});
