import lemonImage from '@lobehub/fluent-emoji-3d/assets/1f34b.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawDrop } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createHeadShaking, createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createEatenGift } from '../uses/eat';

export const LEMON = createEatenGift({
  food: { art: lemonImage, size: 84, pivot: { x: -0.18, y: -0.26 } },
  uprightDegrees: -145,
  crumbColor: '#FFE03D',
  reaction: {
    durationMs: 1750,
    sender: [
      { atMs: 100, holdMs: 160, expression: 'surprised', squash: -0.06, ...ARMS.out },
      {
        atMs: 400,
        ease: 'overshoot',
        expression: 'hurt',
        squash: 0.2,
        ...ARMS.clasped,
        ...LEGS.knockKneed,
      },
      ...createTrembling({ fromMs: 450, toMs: 850, count: 4 }),
      { atMs: 1000, ease: 'overshoot', pose: POSES.leanBack, expression: 'sick' },
      ...createHeadShaking({ fromMs: 1080, toMs: 1460, count: 2 }),
    ],
    effects: [
      {
        ...EFFECTS.splash,
        particles: [drawDrop('#FFE03D')],
        atMs: 360,
        at: targetSender('head'),
        count: 9,
        size: 36,
        distance: 170,
        lifetimeMs: 750,
        layer: 'behind',
      },
    ],
    haptics: [{ atMs: 400, type: 'light' }],
  },
});
