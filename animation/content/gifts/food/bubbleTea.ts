import bubbleTeaImage from '@lobehub/fluent-emoji-3d/assets/1f9cb.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { drawDot } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createSippedGift } from '../uses/sip';

export const BUBBLE_TEA = createSippedGift({
  cup: { art: bubbleTeaImage, size: 100, pivot: { x: 0, y: -0.44 } },
  particle: drawDot('#5A2E2E'),
  reaction: {
    durationMs: 1400,
    sender: [
      ...repeatKeyframes(
        { fromMs: 160, toMs: 700, count: 2 },
        { headDegrees: -9, torsoDegrees: -4, squash: 0.04, rearArm: ARMS.onCheeks.rearArm },
        { headDegrees: 2, torsoDegrees: 2, squash: 0 },
      ),
      {
        atMs: 900,
        ease: 'overshoot',
        holdMs: 200,
        expression: 'loving',
        headDegrees: -8,
        ...LEGS.heelUp,
      },
    ],
    effects: [
      {
        ...EFFECTS.risingHearts,
        at: targetSender('leadHand', { x: 14, y: -96 }),
        spread: 40,
        lifetimeMs: 700,
      },
    ],
  },
});
