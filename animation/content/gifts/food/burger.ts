import burgerImage from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createEatenGift } from '../uses/eat';

export const BURGER = createEatenGift({
  food: { art: burgerImage, size: 100, pivot: { x: 0.3, y: 0.26 } },
  uprightDegrees: 44,
  crumbColor: '#6CBF4A',
  reaction: {
    durationMs: 1800,
    sender: [
      {
        atMs: 240,
        ease: 'elastic',
        holdMs: 160,
        expression: 'surprised',
        squash: 0.16,
        faceOffsetY: 6,
        ...ARMS.onBelly,
        ...LEGS.apart,
      },
      { atMs: 640, ease: 'accelerate', pose: POSES.sit, squash: 0.16, ...ARMS.wide },
      ...repeatKeyframes(
        { fromMs: 860, toMs: 1400, count: 2 },
        {
          expression: 'content',
          squash: 0.06,
          torsoDegrees: -12,
          rearArm: POSES.sit.rearArm,
          leadArm: positionHand(12, 32, 'open'),
        },
        { squash: 0.03, leadArm: positionHand(26, 18, 'open') },
      ),
    ],
    effects: [
      {
        ...EFFECTS.dust,
        atMs: 640,
        at: targetSender('ground', { y: -14 }),
        distance: 90,
        layer: 'behind',
      },
    ],
    haptics: [{ atMs: 640, type: 'heavy' }],
    shakes: [{ atMs: 640, strength: 7 }],
  },
});
