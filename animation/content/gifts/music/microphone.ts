import microphoneImage from '@lobehub/fluent-emoji-3d/assets/1f3a4.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const AT_MOUTH = positionHandAtMouth(64, 56);

export const MICROPHONE: GiftArt = {
  image: microphoneImage,
  use: {
    durationMs: 3500,
    keyMs: 1100,
    sender: [
      { atMs: 300, expression: 'happy', leadArm: AT_MOUTH },
      ...repeatKeyframes(
        { fromMs: 520, toMs: 1380, count: 2 },
        {
          expression: 'laughing',
          torsoDegrees: -6,
          headDegrees: -5,
          rearArm: ARMS.wide.rearArm,
          ...LEGS.heelUp,
        },
        {
          expression: 'talking',
          torsoDegrees: 5,
          headDegrees: 4,
          rearArm: positionHand(-10, 8, 'open'),
          ...LEGS.apart,
        },
      ),
      {
        atMs: 1640,
        expression: 'shouting',
        torsoDegrees: -12,
        headDegrees: -8,
        squash: -0.05,
        rearArm: ARMS.raised.rearArm,
        ...LEGS.lunging,
      },
      ...createTrembling({ fromMs: 1700, toMs: 2100, count: 3 }),
      { atMs: 2360, holdMs: 140, pose: POSES.proud, leadArm: positionHand(108, -14) },
      { atMs: 2580, holdMs: 600, headTurn: -0.4, leadArm: positionHand(108, -18, 'open') },
    ],
    props: [
      {
        art: microphoneImage,
        size: 84,
        pivot: { x: -0.24, y: 0.26 },
        keyframes: [
          { atMs: 280, holdMs: 1820, degrees: -94, at: LEAD_HAND },
          { atMs: 2360, holdMs: 180, degrees: 20 },
          { atMs: 2820, ease: 'accelerate', degrees: 44, at: targetWorld(-34, -16) },
          { atMs: 3020, arc: 20, holdMs: 180, degrees: 36, at: targetWorld(-24, -12) },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: 450,
        durationMs: 1500,
        at: targetWorld(-12, -230),
        count: 5,
        size: 48,
        distance: 180,
        spread: 70,
      },
      { ...EFFECTS.impact, atMs: 2820, at: targetWorld(10, -20), layer: 'behind' },
    ],
    haptics: [{ atMs: 2820, type: 'heavy' }],
    shakes: [{ atMs: 2820, strength: 5 }],
  },
};
