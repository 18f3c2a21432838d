import letterImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { createReadGift } from '../uses/read';

export const LOVE_LETTER = createReadGift({
  text: { art: letterImage, size: 104 },
  expression: 'shy',
  reaction: {
    durationMs: 1600,
    sender: repeatKeyframes(
      { fromMs: 240, toMs: 1260, count: 2 },
      {
        expression: 'loving',
        squash: 0,
        torsoDegrees: -7,
        headDegrees: -8,
        faceOffsetY: -2,
        leadArm: positionHand(32, 26, 'open'),
        rearArm: positionHand(-34, 26, 'open'),
        ...LEGS.heelUp,
      },
      { torsoDegrees: 5, headDegrees: 7 },
    ),
    gift: repeatKeyframes({ fromMs: 160, toMs: 1260, count: 4 }, { scale: 1.16 }, { scale: 1 }),
    effects: [
      {
        ...EFFECTS.risingHearts,
        at: targetSender('head'),
        count: 7,
        size: 48,
        distance: 190,
        spread: 290,
        lifetimeMs: 800,
        layer: 'behind',
      },
    ],
    haptics: [{ atMs: 160, type: 'light' }],
  },
});
