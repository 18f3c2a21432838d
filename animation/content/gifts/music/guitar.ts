import guitarImage from '@lobehub/fluent-emoji-3d/assets/1f3b8.webp';
import lightningImage from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import type { GiftArt } from '../giftArt';

const CHORD_MS = 2250;

export const GUITAR: GiftArt = {
  image: guitarImage,
  use: {
    durationMs: 3300,
    keyMs: 1150,
    sender: [
      {
        atMs: 300,
        expression: 'smug',
        leadArm: positionHand(86, -6),
        rearArm: positionHand(-14, 16),
        ...LEGS.apart,
      },
      ...repeatKeyframes(
        { fromMs: 440, toMs: 1040, count: 3 },
        { expression: 'content', headDegrees: 8, squash: 0.04, rearArm: positionHand(-8, 48) },
        { headDegrees: -2, squash: 0, rearArm: positionHand(-14, 16) },
      ),
      ...repeatKeyframes(
        { fromMs: 1150, toMs: 1620, count: 3 },
        {
          expression: 'laughing',
          torsoDegrees: -8,
          headDegrees: 4,
          leadArm: positionHand(62, 4),
          rearArm: positionHand(-8, 48),
          ...LEGS.lunging,
        },
        { headDegrees: -6, leadArm: positionHand(76, -2), rearArm: positionHand(-14, 16) },
      ),
      { atMs: 1760, expression: 'determined', torsoDegrees: 4, squash: 0.08, ...LEGS.bent },
      {
        atMs: 2020,
        ease: 'decelerate',
        lift: 64,
        torsoDegrees: -6,
        squash: -0.04,
        rearArm: ARMS.raised.rearArm,
        ...LEGS.jumping,
      },
      {
        atMs: CHORD_MS,
        ease: 'accelerate',
        expression: 'shouting',
        lift: 0,
        squash: 0.06,
        torsoDegrees: -14,
        rearArm: positionHand(-8, 44),
        ...LEGS.kneeling,
      },
      {
        atMs: 2560,
        holdMs: 380,
        expression: 'teasing',
        squash: 0,
        rearArm: { ...ARMS.raised.rearArm, handShape: 'peace' },
      },
    ],
    props: [
      {
        art: guitarImage,
        size: 176,
        pivot: { x: -0.2, y: 0.2 },
        rotatesWithBone: true,
        keyframes: [
          { atMs: 260, holdMs: 2680, degrees: 23, at: targetSender('belly', { x: -10, y: 4 }) },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: 440,
        durationMs: 1300,
        at: targetWorld(-6, -220),
        count: 4,
        size: 46,
        distance: 150,
        spread: 60,
      },
      {
        type: 'burst',
        particles: [lightningImage],
        atMs: CHORD_MS,
        at: targetSender('chin'),
        count: 7,
        size: 66,
        distance: 190,
        lifetimeMs: 750,
        layer: 'behind',
      },
    ],
    haptics: [{ atMs: CHORD_MS, type: 'heavy' }],
    shakes: [{ atMs: CHORD_MS, strength: 7 }],
  },
};
