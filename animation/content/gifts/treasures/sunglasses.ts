import sunglassesImage from '@lobehub/fluent-emoji-3d/assets/1f576-fe0f.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawSparkle } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createNodding } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createWornGift } from '../uses/wear';

export const SUNGLASSES = createWornGift({
  accessory: { art: sunglassesImage, size: 146 },
  wornAt: targetSender('eyes', { y: 2 }),
  reaction: {
    durationMs: 1900,
    sender: [
      { atMs: 240, ease: 'overshoot', pose: POSES.proud, ...ARMS.crossed },
      ...createNodding({ fromMs: 380, toMs: 900, count: 2 }),
      {
        atMs: 1160,
        ease: 'overshoot',
        holdMs: 420,
        expression: 'happy',
        torsoDegrees: -10,
        leadArm: positionHand(112, 0, 'point'),
        rearArm: positionHand(36, 16, 'point'),
        ...LEGS.lunging,
      },
    ],
    effects: [
      {
        type: 'pop',
        particles: [drawSparkle('#FFFFFF')],
        atMs: 400,
        at: targetSender('eye', { x: 24, y: -14 }),
        distance: 0,
        spinDegrees: 140,
        lifetimeMs: 700,
      },
      {
        ...EFFECTS.sparkleBurst,
        atMs: 1060,
        at: targetSender('leadHand', { x: 36 }),
        distance: 54,
      },
    ],
  },
});
