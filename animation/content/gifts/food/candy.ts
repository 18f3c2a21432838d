import candyImage from '@lobehub/fluent-emoji-3d/assets/1f36c.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawSparkle } from '../../effects/particleArt';
import { POSES } from '../../poses/poses';
import { createEatenGift } from '../uses/eat';

export const CANDY = createEatenGift({
  food: { art: candyImage, size: 82, pivot: { x: 0.3, y: 0.3 } },
  uprightDegrees: 45,
  crumbColor: '#FF4F7B',
  reaction: {
    durationMs: 1600,
    sender: [
      { atMs: 160, pose: POSES.crouch, expression: 'starstruck' },
      { atMs: 360, ease: 'decelerate', pose: POSES.jump, rootDegrees: -10, advance: -20 },
      { atMs: 540, ease: 'accelerate', pose: POSES.land, advance: -36 },
      {
        atMs: 800,
        ease: 'decelerate',
        pose: POSES.cheer,
        expression: 'starstruck',
        lift: 76,
        rootDegrees: 8,
        advance: -16,
      },
      { atMs: 1040, ease: 'accelerate', pose: POSES.land, advance: 0 },
      { atMs: 1200, holdMs: 140, pose: POSES.pleased, expression: 'teasing' },
    ],
    effects: [
      {
        ...EFFECTS.sparkles,
        particles: ['#FF4F7B', '#FFC83D'].map(drawSparkle),
        atMs: 100,
        at: targetSender('head'),
        count: 6,
        size: 52,
        distance: 124,
        lifetimeMs: 450,
      },
    ],
    haptics: [{ atMs: 1040, type: 'light' }],
  },
});
