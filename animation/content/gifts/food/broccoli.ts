import broccoliImage from '@lobehub/fluent-emoji-3d/assets/1f966.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import { createEatenGift } from '../uses/eat';

export const BROCCOLI = createEatenGift({
  food: { art: broccoliImage, size: 84, pivot: { x: -0.28, y: 0.36 } },
  uprightDegrees: -32,
  crumbColor: '#1FA572',
  reaction: {
    durationMs: 1600,
    sender: [
      { atMs: 240, pose: POSES.crouch, expression: 'determined', ...ARMS.clasped },
      { atMs: 500, ease: 'overshoot', holdMs: 200, pose: POSES.flex, scale: 1.22 },
      { atMs: 860, headDegrees: -7, headTurn: -1, torsoDegrees: -5 },
      {
        atMs: 1100,
        holdMs: 200,
        expression: 'smug',
        headDegrees: 4,
        headTurn: 1.2,
        torsoDegrees: 0,
      },
    ],
    props: [
      createRotatingRays({
        color: '#7BE86B',
        size: 420,
        at: targetSender('chin'),
        fromMs: 480,
        toMs: 1300,
      }),
    ],
    haptics: [{ atMs: 420, type: 'heavy' }],
    shakes: [{ atMs: 420, strength: 5 }],
  },
});
