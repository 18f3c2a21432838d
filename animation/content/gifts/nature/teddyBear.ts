import teddyBearImage from '@lobehub/fluent-emoji-3d/assets/1f9f8.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { LEGS } from '../../poses/limbs';
import { createCuddledGift } from '../uses/cuddle';

export const TEDDY_BEAR = createCuddledGift({
  pet: { art: teddyBearImage, size: 112 },
  arrival: [
    { atMs: 200, holdMs: 400, at: targetWorld(-6, -52) },
    { atMs: 780, at: targetSender('leadHand', { y: 16 }) },
  ],
  reaction: {
    durationMs: 1500,
    sender: [
      { atMs: 280, expression: 'sleepy', headDegrees: -8, squash: -0.04 },
      { atMs: 640, expression: 'asleep', headDegrees: 12, squash: 0.03, ...LEGS.sitting },
      { atMs: 1160, headDegrees: 16, squash: 0 },
    ],
    effects: [
      {
        ...EFFECTS.snore,
        atMs: 420,
        at: targetSender('headTop', { x: 20, y: -40 }),
        size: 56,
        lifetimeMs: 700,
      },
    ],
  },
});
