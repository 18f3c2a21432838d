import trophyImage from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import type { GiftArt } from '../giftArt';

const HOISTING: PoseSpec = {
  expression: 'laughing',
  torsoDegrees: -5,
  headDegrees: -8,
  leadArm: positionHand(108, -66),
  rearArm: ARMS.flexed.rearArm,
};

export const TROPHY: GiftArt = {
  image: trophyImage,
  use: {
    durationMs: 3200,
    keyMs: 2120,
    sender: [
      {
        atMs: 300,
        holdMs: 200,
        expression: 'starstruck',
        headTurn: 1.2,
        leadArm: positionHand(96, 10),
        rearArm: ARMS.onCheeks.rearArm,
      },
      {
        atMs: 760,
        holdMs: 300,
        expression: 'kissing',
        headDegrees: 6,
        leadArm: positionHand(66, 8),
        rearArm: positionHand(36, 36),
      },
      { atMs: 1300, expression: 'determined', squash: 0.09, ...LEGS.bent },
      ...repeatKeyframes(
        { fromMs: 1580, toMs: 2390, count: 2 },
        { pose: HOISTING, ease: 'decelerate', advance: -36, lift: 56, ...LEGS.jumping },
        { pose: HOISTING, ease: 'accelerate', squash: 0.08, ...LEGS.bent },
      ),
      { atMs: 2600, holdMs: 280, pose: HOISTING, expression: 'winking', ...LEGS.apart },
    ],
    props: [
      {
        art: trophyImage,
        size: 124,
        pivot: { x: 0, y: 0.1 },
        keyframes: [
          { atMs: 260, holdMs: 1040, degrees: 6, at: LEAD_HAND },
          { atMs: 1580, holdMs: 1300, degrees: 22, scale: 1.15 },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.heart,
        atMs: 780,
        at: targetSender('ear', { x: 30, y: -40 }),
        size: 44,
        lifetimeMs: 550,
      },
      {
        ...EFFECTS.confettiFall,
        atMs: 1350,
        at: targetWorld(-100, -460),
        count: 14,
        spread: 420,
        lifetimeMs: 950,
      },
    ],
    haptics: [{ atMs: 1500, type: 'success' }],
  },
};
