import kittenImage from '@lobehub/fluent-emoji-3d/assets/1f408.webp';
import { targetSender } from '../clips/targets';
import { repeatKeyframes } from '../clips/timing';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { POSES } from '../poses/poses';
import type { GiftArt } from './giftArt';

const ROCKING = { fromMs: 1500, toMs: 2400, count: 2 };

export const KITTEN: GiftArt = {
  image: kittenImage,
  use: {
    durationMs: 3200,
    keyMs: 2100,
    sender: [
      { atMs: 260, expression: 'surprised', headDegrees: 8, faceOffsetY: 5 },
      {
        atMs: 600,
        holdMs: 280,
        expression: 'happy',
        torsoDegrees: 10,
        ...ARMS.forward,
        ...LEGS.squatting,
      },
      { atMs: 1200, ease: 'overshoot', pose: POSES.hold, expression: 'laughing', torsoDegrees: -7 },
      ...repeatKeyframes(
        ROCKING,
        { expression: 'content', torsoDegrees: 5, headDegrees: 12 },
        { torsoDegrees: -5, headDegrees: 4 },
      ),
      { atMs: 2650, holdMs: 200, expression: 'loving', torsoDegrees: 0 },
    ],
    props: [
      {
        art: kittenImage,
        size: 104,
        keyframes: [
          { atMs: 200, at: targetSender('ground', { x: 160, y: -46 }) },
          { atMs: 560, moveMs: 260, arc: 22, at: targetSender('ground', { x: 124, y: -46 }) },
          { atMs: 780, scaleY: 0.8, at: targetSender('ground', { x: 128, y: -37 }) },
          {
            atMs: 1120,
            arc: 60,
            scaleY: 1,
            degrees: 12,
            at: targetSender('chest', { x: 24, y: 10 }),
          },
          ...repeatKeyframes(ROCKING, { degrees: 20 }, { degrees: 4 }),
          { atMs: 2850 },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingHearts,
        atMs: 1300,
        at: targetSender('ear', { x: 44, y: -10 }),
        spread: 50,
      },
    ],
    haptics: [{ atMs: 1120, type: 'light' }],
  },
};
