import trophyImage from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import crystalBallImage from '@lobehub/fluent-emoji-3d/assets/1f52e.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { drawGlow, drawSparkle } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { GiftArt } from '../giftArt';

const VISION_MS = 1900;
const BALL = targetWorld(-119, -112);
const VISION = targetWorld(-10, -370);

export const CRYSTAL_BALL: GiftArt = {
  image: crystalBallImage,
  use: {
    durationMs: 3300,
    keyMs: 1200,
    sender: [
      { atMs: 300, pose: POSES.hold, expression: 'determined', headTurn: 0, faceOffsetY: 7 },
      ...repeatKeyframes(
        { fromMs: 560, toMs: 1760, count: 3 },
        {
          expression: 'content',
          headDegrees: 5,
          leadArm: { ...positionHand(70, -6, 'open'), bend: 'backward' },
          rearArm: positionHand(-72, 40, 'open'),
          ...LEGS.apart,
        },
        {
          headDegrees: -5,
          leadArm: { ...positionHand(72, 40, 'open'), bend: 'backward' },
          rearArm: positionHand(-72, -6, 'open'),
        },
      ),
      {
        atMs: 2080,
        ease: 'decelerate',
        pose: POSES.hold,
        headDegrees: -9,
        expression: 'surprised',
        headTurn: 1.2,
        faceOffsetY: -6,
      },
      { atMs: 2500, holdMs: 460, expression: 'starstruck', torsoDegrees: -4, ...LEGS.heelUp },
    ],
    props: [
      {
        art: drawGlow('#F0A8FF'),
        size: 320,
        exit: 'fade',
        keyframes: [
          { atMs: 560, layer: 'behind', at: BALL },
          ...repeatKeyframes({ fromMs: 800, toMs: 2200, count: 3 }, { scale: 1.3 }, { scale: 0.9 }),
        ],
      },
      {
        art: crystalBallImage,
        size: 108,
        keyframes: [
          { atMs: 260, at: BALL },
          ...repeatKeyframes(
            { fromMs: 800, toMs: 2960, count: 3 },
            { at: targetWorld(BALL.x, BALL.y - 10) },
            { at: BALL },
          ),
        ],
      },
      createRotatingRays({ color: '#E2B3FF', size: 240, at: VISION, fromMs: 2380, toMs: 2960 }),
      {
        art: trophyImage,
        size: 100,
        entrance: 'fade',
        exit: 'fade',
        keyframes: [
          { atMs: VISION_MS, scale: 0.4, opacity: 0.9, at: BALL },
          { atMs: 2250, arc: -70, holdMs: 710, scale: 1, at: VISION },
        ],
      },
    ],
    effects: [
      {
        type: 'orbit',
        particles: ['#FFF1B8', '#F0A8FF'].map(drawSparkle),
        atMs: 560,
        durationMs: 1500,
        at: BALL,
        count: 5,
        distance: 100,
      },
    ],
    haptics: [{ atMs: VISION_MS, type: 'success' }],
  },
};
