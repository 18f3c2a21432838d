import coffeeImage from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import lightningImage from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createDrinkGift } from '../uses/drink';

export const COFFEE = createDrinkGift({
  cup: { art: coffeeImage, size: 80, pivot: { x: 0.32, y: 0.24 } },
  uprightDegrees: 0,
  tiltedDegrees: -20,
  openingPose: {
    expression: 'sleepy',
    squash: 0.06,
    torsoDegrees: -4,
    headDegrees: -14,
    faceOffsetY: 5,
    ...LEGS.knockKneed,
  },
  vaporColor: '#FFFFFF',
  reaction: {
    durationMs: 1600,
    sender: [
      {
        atMs: 200,
        moveMs: 120,
        ease: 'decelerate',
        holdMs: 180,
        pose: POSES.jump,
        expression: 'surprised',
        squash: -0.12,
        ...LEGS.apart,
      },
      { atMs: 520, ease: 'accelerate', pose: POSES.land },
      ...repeatKeyframes(
        { fromMs: 620, toMs: 1300, count: 4 },
        { expression: 'starstruck', lift: 10, squash: -0.02, ...ARMS.flexed, ...LEGS.kneeUp },
        { lift: 0, squash: 0.02, ...ARMS.shrugging, ...LEGS.heelUp },
      ),
    ],
    effects: [
      {
        type: 'twinkle',
        particles: [lightningImage],
        atMs: 100,
        at: targetSender('head'),
        count: 5,
        size: 64,
        distance: 130,
        lifetimeMs: 380,
      },
    ],
    haptics: [{ atMs: 140, type: 'heavy' }],
    shakes: [{ atMs: 140, strength: 4 }],
  },
});
