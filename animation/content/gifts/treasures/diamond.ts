import diamondImage from '@lobehub/fluent-emoji-3d/assets/1f48e.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { drawGlow, drawSparkle } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { GiftArt } from '../giftArt';

const SHINE_MS = 1600;
const ON_PALM = targetSender('leadHand', { x: 6, y: -46 });

export const DIAMOND: GiftArt = {
  image: diamondImage,
  use: {
    durationMs: 3200,
    keyMs: 2500,
    sender: [
      { atMs: 300, holdMs: 120, expression: 'confused', headTurn: 1.2, leadArm: ARM_HOLDING_OUT },
      {
        atMs: 620,
        holdMs: 160,
        expression: 'kissing',
        headDegrees: 6,
        faceOffsetY: 5,
        leadArm: positionHand(70, 22),
      },
      ...repeatKeyframes(
        { fromMs: 940, toMs: 1440, count: 3 },
        {
          expression: 'determined',
          leadArm: positionHand(54, 46),
          rearArm: positionHand(22, -4, 'open'),
        },
        { rearArm: positionHand(34, 18, 'open') },
      ),
      {
        atMs: 1720,
        holdMs: 300,
        pose: POSES.leanBack,
        expression: 'hurt',
        headTurn: -1,
        leadArm: positionHand(108, 4),
      },
      {
        atMs: 2300,
        holdMs: 580,
        pose: POSES.adore,
        expression: 'starstruck',
        headTurn: 1.2,
        leadArm: positionHand(106, -14),
        rearArm: ARMS.onCheeks.rearArm,
      },
    ],
    props: [
      createRotatingRays({
        color: '#E3FBFF',
        size: 380,
        at: ON_PALM,
        fromMs: SHINE_MS + 100,
        toMs: 2880,
      }),
      {
        art: diamondImage,
        size: 92,
        keyframes: [
          { atMs: 260, holdMs: 1240, at: ON_PALM },
          { atMs: 1800, ease: 'overshoot', holdMs: 1080, scale: 1.15 },
        ],
      },
    ],
    effects: [
      {
        type: 'pop',
        particles: [drawGlow('#FFFFFF')],
        atMs: SHINE_MS,
        at: ON_PALM,
        size: 360,
        lifetimeMs: 350,
      },
      {
        ...EFFECTS.sparkles,
        particles: ['#FFFFFF', '#FFF1B8'].map(drawSparkle),
        atMs: SHINE_MS,
        at: ON_PALM,
        count: 5,
        size: 44,
        distance: 62,
        lifetimeMs: 500,
      },
    ],
    haptics: [{ atMs: SHINE_MS, type: 'success' }],
  },
};
