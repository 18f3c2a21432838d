import puppyImage from '@lobehub/fluent-emoji-3d/assets/1f415.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createClapping } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const ON_GROUND = targetWorld(4, -56);

export const PUPPY: GiftArt = {
  image: puppyImage,
  use: {
    durationMs: 3400,
    keyMs: 2500,
    sender: [
      {
        atMs: 320,
        expression: 'happy',
        advance: -36,
        headDegrees: 7,
        faceOffsetY: 5,
        rearArm: ARMS.onHips.rearArm,
        leadArm: positionHand(100, 20, 'point'),
      },
      { atMs: 720, expression: 'determined', leadArm: positionHand(90, 46, 'point'), ...LEGS.bent },
      {
        atMs: 1000,
        holdMs: 250,
        expression: 'surprised',
        headDegrees: -8,
        faceOffsetY: -5,
        leadArm: positionHand(108, -70, 'point'),
        ...LEGS.straight,
      },
      { atMs: 1500, pose: POSES.pleased, expression: 'starstruck' },
      ...createClapping({ fromMs: 1600, toMs: 1900, count: 2 }),
      {
        atMs: 2180,
        pose: POSES.kneel,
        expression: 'laughing',
        advance: -6,
        leadArm: { reach: targetWorld(-26, -112), handShape: 'open' },
      },
      ...repeatKeyframes(
        { fromMs: 2340, toMs: 3000, count: 3 },
        { leadArm: { reach: targetWorld(-16, -96) } },
        { leadArm: { reach: targetWorld(-26, -112) } },
      ),
    ],
    props: [
      {
        art: puppyImage,
        size: 128,
        keyframes: [
          { atMs: 220, at: ON_GROUND },
          { atMs: 480, arc: 22 },
          { atMs: 800, scaleY: 0.8, at: targetWorld(4, -45) },
          { atMs: 1440, arc: 210, degrees: 360, scaleY: 1, at: ON_GROUND },
          { atMs: 1700, arc: 26 },
          { atMs: 1960, arc: 26 },
          ...repeatKeyframes(
            { fromMs: 2200, toMs: 3040, count: 4 },
            { degrees: 366 },
            { degrees: 356 },
          ),
        ],
      },
    ],
    effects: [
      { ...EFFECTS.starBurst, atMs: 1440, at: ON_GROUND },
      {
        ...EFFECTS.risingHearts,
        atMs: 2150,
        at: targetWorld(14, -140),
        spread: 40,
        lifetimeMs: 700,
      },
    ],
    haptics: [{ atMs: 1440, type: 'success' }],
  },
};
