import lightBulbImage from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import bookImage from '@lobehub/fluent-emoji-3d/assets/1f4d6.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { positionHand } from '../../poses/hands';
import { createNodding } from '../../poses/moves';
import { createRotatingRays } from '../../props/rays';
import { createReadGift } from '../uses/read';

const ABOVE_HEAD = targetSender('aboveHead', { y: -6 });

export const BOOK = createReadGift({
  text: { art: bookImage, size: 120, pivot: { x: 0, y: 0.06 } },
  expression: 'confused',
  reaction: {
    durationMs: 1400,
    sender: [
      {
        atMs: 240,
        ease: 'overshoot',
        holdMs: 360,
        expression: 'starstruck',
        squash: -0.05,
        headDegrees: -5,
        faceOffsetY: -5,
        leadArm: positionHand(100, -78, 'point'),
      },
      ...createNodding({ fromMs: 720, toMs: 1080, count: 2 }),
    ],
    props: [
      createRotatingRays({ color: '#FFE97A', size: 190, at: ABOVE_HEAD, fromMs: 220, toMs: 1080 }),
      { art: lightBulbImage, size: 88, keyframes: [{ atMs: 200, holdMs: 880, at: ABOVE_HEAD }] },
    ],
    haptics: [{ atMs: 120, type: 'success' }],
  },
});
