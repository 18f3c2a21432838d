import pizzaImage from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createEatenGift } from '../uses/eat';

export const PIZZA = createEatenGift({
  food: { art: pizzaImage, size: 98, pivot: { x: -0.08, y: -0.28 } },
  uprightDegrees: -148,
  crumbColor: '#FFC83D',
  reaction: {
    durationMs: 1450,
    sender: [
      {
        atMs: 260,
        holdMs: 240,
        pose: POSES.stand,
        expression: 'kissing',
        headDegrees: -6,
        leadArm: positionHandAtMouth(30, 12),
        rearArm: ARMS.onHips.rearArm,
      },
      {
        atMs: 700,
        ease: 'overshoot',
        holdMs: 450,
        pose: POSES.present,
        expression: 'winking',
        leadArm: positionHand(96, -58, 'open'),
        ...LEGS.heelUp,
      },
    ],
    effects: [
      { ...EFFECTS.sparkleBurst, atMs: 640, at: LEAD_HAND, distance: 64 },
      { ...EFFECTS.heart, atMs: 640, at: targetSender('leadHand', { x: 16, y: -48 }), size: 50 },
    ],
  },
});
