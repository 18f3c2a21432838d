import bunnyImage from '@lobehub/fluent-emoji-3d/assets/1f407.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createCuddledGift } from '../uses/cuddle';

export const BUNNY = createCuddledGift({
  pet: { art: bunnyImage, size: 100 },
  arrival: [
    { atMs: 180, at: targetWorld(90, -44) },
    { atMs: 420, arc: 44, at: targetWorld(44, -44) },
    { atMs: 660, arc: 44, at: targetWorld(0, -44) },
    { atMs: 780, scaleY: 0.8, at: targetWorld(0, -36) },
  ],
  reaction: {
    durationMs: 1500,
    sender: [
      {
        atMs: 240,
        holdMs: 220,
        pose: POSES.shrug,
        expression: 'surprised',
        headDegrees: 0,
        faceOffsetY: -6,
      },
      { atMs: 560, squash: 0.1, ...LEGS.bent },
      { atMs: 860, holdMs: 320, pose: POSES.welcome, expression: 'laughing' },
    ],
    gift: [
      { atMs: 460, arc: 110, degrees: 0, at: targetSender('headTop', { y: -42 }) },
      { atMs: 860, moveMs: 260, arc: 26, holdMs: 320, degrees: -8 },
    ],
    haptics: [{ atMs: 460, type: 'light' }],
  },
});
