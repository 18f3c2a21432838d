import topHatImage from '@lobehub/fluent-emoji-3d/assets/1f3a9.webp';
import bunnyImage from '@lobehub/fluent-emoji-3d/assets/1f407.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import type { GiftArt } from '../giftArt';

const TOSS_MS = 520;
const CATCH_MS = 1080;
const REVEAL_MS = 1900;
const END_MS = 3000;
const HAT_ON_PALM = targetSender('leadHand', { x: 30, y: -46 });
const HAT_OPENING = targetSender('leadHand', { x: 36, y: -124 });

export const TOP_HAT: GiftArt = {
  image: topHatImage,
  use: {
    durationMs: 3300,
    keyMs: 2600,
    sender: [
      {
        atMs: 260,
        expression: 'smug',
        advance: -56,
        headTurn: 1.2,
        leadArm: positionHand(96, 16, 'open'),
      },
      { atMs: TOSS_MS, squash: 0.06, leadArm: positionHand(88, 38, 'open'), ...LEGS.bent },
      {
        atMs: 720,
        ease: 'decelerate',
        squash: 0,
        faceOffsetY: -6,
        leadArm: positionHand(104, -20, 'open'),
        ...LEGS.straight,
      },
      { atMs: CATCH_MS, holdMs: 120, faceOffsetY: 0, leadArm: positionHand(98, 30, 'open') },
      {
        atMs: 1400,
        holdMs: REVEAL_MS - 1400,
        expression: 'confused',
        headDegrees: 6,
        faceOffsetY: 6,
      },
      {
        atMs: REVEAL_MS + 140,
        ease: 'decelerate',
        holdMs: 200,
        expression: 'surprised',
        headDegrees: -12,
        faceOffsetY: -6,
      },
      {
        atMs: 2500,
        ease: 'overshoot',
        holdMs: END_MS - 2500,
        expression: 'laughing',
        headDegrees: -6,
        faceOffsetY: 0,
        rearArm: ARMS.raised.rearArm,
        ...LEGS.heelUp,
      },
    ],
    props: [
      {
        art: bunnyImage,
        size: 104,
        entrance: 'cut',
        keyframes: [
          { atMs: REVEAL_MS, scale: 0.4, at: HAT_ON_PALM },
          { atMs: 2400, arc: 130, holdMs: END_MS - 2400, scale: 1, at: HAT_OPENING },
        ],
      },
      {
        art: topHatImage,
        size: 124,
        keyframes: [
          { atMs: 260, holdMs: TOSS_MS - 260, at: HAT_ON_PALM },
          { atMs: CATCH_MS, arc: 170, degrees: 540, contact: targetSender('leadHand') },
          ...repeatKeyframes(
            { fromMs: 1340, toMs: 1780, count: 3 },
            { degrees: 549 },
            { degrees: 531 },
          ),
          { atMs: REVEAL_MS, holdMs: END_MS - REVEAL_MS, degrees: 540 },
        ],
      },
    ],
    effects: [{ ...EFFECTS.starBurst, atMs: REVEAL_MS, at: HAT_OPENING, distance: 110 }],
    haptics: [
      { atMs: CATCH_MS, type: 'light' },
      { atMs: REVEAL_MS, type: 'success' },
    ],
  },
};
