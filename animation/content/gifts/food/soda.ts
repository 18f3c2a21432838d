import sodaImage from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { BUBBLE_ART } from '../../effects/particleArt';
import { ARM_HOLDING_OUT } from '../../poses/hands';
import { POSES } from '../../poses/poses';
import { createSippedGift } from '../uses/sip';

const HICCUP_TIMES = [260, 760];

export const SODA = createSippedGift({
  cup: { art: sodaImage, size: 102, pivot: { x: 0.06, y: -0.42 } },
  particle: BUBBLE_ART,
  reaction: {
    durationMs: 1750,
    sender: [
      ...HICCUP_TIMES.flatMap((atMs): ActorKeyframe[] => [
        {
          atMs,
          moveMs: 110,
          ease: 'decelerate',
          pose: POSES.startled,
          lift: 40,
          leadArm: ARM_HOLDING_OUT,
        },
        {
          atMs: atMs + 220,
          ease: 'accelerate',
          pose: POSES.land,
          expression: 'confused',
          leadArm: ARM_HOLDING_OUT,
        },
      ]),
      {
        atMs: 1200,
        holdMs: 250,
        pose: POSES.giggle,
        expression: 'shy',
        headDegrees: -4,
        leadArm: ARM_HOLDING_OUT,
      },
    ],
    effects: HICCUP_TIMES.map(atMs => ({
      type: 'stream',
      particles: [BUBBLE_ART],
      atMs: atMs - 80,
      durationMs: 300,
      at: targetSender('mouth', { x: 16 }),
      to: targetWorld(30, -350),
      count: 5,
      size: 46,
      distance: -40,
      spread: 90,
      lifetimeMs: 700,
    })),
    haptics: HICCUP_TIMES.map(atMs => ({ atMs, type: 'light' })),
  },
});
