import discoBallImage from '@lobehub/fluent-emoji-3d/assets/1faa9.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { drawGlow, drawSparkle } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { GiftArt } from '../giftArt';

const BALL = targetWorld(-20, -408);
const LIGHT_COLORS = ['#FF5CC8', '#FFE14D', '#3DDC97', '#8A7DFF'];

export const DISCO_BALL: GiftArt = {
  image: discoBallImage,
  use: {
    durationMs: 3400,
    keyMs: 1300,
    sender: [
      { atMs: 320, holdMs: 160, expression: 'starstruck', headDegrees: -10, faceOffsetY: -6 },
      ...repeatKeyframes(
        { fromMs: 740, toMs: 1640, count: 2 },
        {
          pose: POSES.danceBack,
          ease: 'overshoot',
          expression: 'laughing',
          leadArm: positionHand(112, -84, 'point'),
          rearArm: ARMS.onHips.rearArm,
        },
        {
          pose: POSES.danceForward,
          ease: 'overshoot',
          expression: 'smug',
          leadArm: ARMS.onHips.leadArm,
        },
      ),
      { atMs: 1800, pose: POSES.crouch },
      { atMs: 2000, pose: POSES.jump, expression: 'laughing', facing: 'away' },
      { atMs: 2200, lift: 56, facing: 'partner' },
      {
        atMs: 2440,
        ease: 'accelerate',
        holdMs: 520,
        pose: POSES.welcome,
        expression: 'winking',
        ...ARMS.raised,
        leadLeg: { hipDegrees: -86, kneeDegrees: 0 },
        rearLeg: { hipDegrees: 86, kneeDegrees: 0 },
      },
    ],
    props: [
      createRotatingRays({ color: '#FF8AD8', size: 440, at: BALL, fromMs: 560, toMs: 3000 }),
      {
        art: discoBallImage,
        size: 124,
        keyframes: [
          { atMs: 180, at: targetWorld(BALL.x, -470) },
          { atMs: 480, ease: 'overshoot', at: BALL },
          ...repeatKeyframes(
            { fromMs: 740, toMs: 3040, count: 4 },
            { degrees: 8, scale: 1.06 },
            { degrees: -8, scale: 1 },
          ),
        ],
      },
    ],
    effects: [
      {
        type: 'orbit',
        particles: LIGHT_COLORS.map(drawGlow),
        atMs: 500,
        durationMs: 2600,
        at: targetWorld(-125, -24),
        count: 8,
        size: 84,
        distance: 150,
        lifetimeMs: 1800,
        layer: 'behind',
      },
      {
        type: 'twinkle',
        particles: LIGHT_COLORS.map(drawSparkle),
        atMs: 500,
        at: targetSender('chin'),
        count: 6,
        size: 46,
        distance: 150,
        lifetimeMs: 500,
      },
    ],
    haptics: [{ atMs: 2440, type: 'success' }],
  },
};
