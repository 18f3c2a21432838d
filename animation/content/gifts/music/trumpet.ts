import trumpetImage from '@lobehub/fluent-emoji-3d/assets/1f3ba.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { drawRing } from '../../effects/particleArt';
import { LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { createBlownGift } from '../uses/blow';

export const TRUMPET = createBlownGift({
  horn: { art: trumpetImage, size: 128, pivot: { x: -0.38, y: 0.35 } },
  orientation: { degrees: 46 },
  leadGrip: { x: 76, y: 30 },
  rearGrip: { x: 36, y: 34 },
  bell: { x: 136, y: -24 },
  reaction: {
    durationMs: 1650,
    sender: [
      { atMs: 240, torsoDegrees: 8, squash: 0.08, ...LEGS.bent },
      {
        atMs: 440,
        ease: 'overshoot',
        expression: 'hurt',
        torsoDegrees: -14,
        headDegrees: -14,
        squash: -0.06,
        ...LEGS.lunging,
      },
      ...createTrembling({ fromMs: 500, toMs: 980, count: 4 }),
      {
        atMs: 1200,
        holdMs: 130,
        expression: 'dizzy',
        torsoDegrees: 4,
        headDegrees: 6,
        squash: 0.05,
        ...LEGS.knockKneed,
      },
    ],
    gift: [
      { atMs: 440, moveMs: 160, holdMs: 540, scale: 1.25 },
      { atMs: 1200, holdMs: 100, scale: 1 },
    ],
    effects: [
      {
        type: 'stream',
        particles: [drawRing('#FFE27A')],
        atMs: 360,
        durationMs: 560,
        at: targetSender('mouth', { x: 160 }),
        to: targetSender('mouth', { x: 330 }),
        size: 110,
        distance: 0,
        spread: 0,
        lifetimeMs: 400,
      },
    ],
    haptics: [{ atMs: 380, type: 'heavy' }],
    shakes: [{ atMs: 380, strength: 6 }],
  },
});
