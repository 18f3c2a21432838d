import chocolateImage from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createEatenGift } from '../uses/eat';

export const CHOCOLATE = createEatenGift({
  food: { art: chocolateImage, size: 88, pivot: { x: 0.26, y: 0.26 } },
  uprightDegrees: 45,
  crumbColor: '#6B3A2A',
  reaction: {
    durationMs: 1700,
    sender: [
      { atMs: 240, ease: 'overshoot', holdMs: 140, pose: POSES.gasp, expression: 'loving' },
      { atMs: 660, torsoDegrees: 7, headDegrees: 8, squash: 0.04, ...LEGS.knockKneed },
      {
        atMs: 1000,
        torsoDegrees: -8,
        headDegrees: -10,
        squash: 0.08,
        ...ARMS.clasped,
        ...LEGS.kneeling,
      },
      { atMs: 1340, expression: 'content', torsoDegrees: 4, headDegrees: 8 },
    ],
    effects: [
      { ...EFFECTS.risingHearts, atMs: 120, at: targetSender('headTop'), count: 5, spread: 220 },
    ],
  },
});
