import flowersImage from '@lobehub/fluent-emoji-3d/assets/1f490.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { drawPetal } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createSmelledGift } from '../uses/smell';

export const FLOWERS = createSmelledGift({
  source: { art: flowersImage, size: 116, pivot: { x: 0.2, y: 0.22 } },
  uprightDegrees: 45,
  scentColor: '#FFD1E8',
  reaction: {
    durationMs: 1700,
    sender: [
      {
        atMs: 420,
        expression: 'loving',
        lift: 44,
        squash: 0,
        rootDegrees: -5,
        leadArm: ARM_HOLDING_OUT,
        rearArm: ARMS.wide.rearArm,
        ...LEGS.jumping,
      },
      { atMs: 860, lift: 58, rootDegrees: 6, ...LEGS.heelUp },
      {
        atMs: 1320,
        expression: 'content',
        lift: 0,
        rootDegrees: 0,
        rearArm: positionHand(-4, 0, 'open'),
      },
    ],
    gift: [{ atMs: 420, holdMs: 940, degrees: 62 }],
    effects: [
      {
        type: 'fall',
        particles: ['#FF6FB5', '#FFC83D', '#FFD1E8'].map(drawPetal),
        at: targetWorld(-125, -440),
        count: 10,
        size: 28,
        distance: 320,
        spread: 330,
        lifetimeMs: 950,
        spinDegrees: 260,
      },
    ],
    haptics: [{ atMs: 200, type: 'light' }],
  },
});
