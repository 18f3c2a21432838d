import controllerImage from '@lobehub/fluent-emoji-3d/assets/1f3ae.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const WIN_MS = 2150;
const ALIEN_COLORS = ['#12B886', '#FF3D7F', '#6C63FF'];

function drawAlien(color: string): Shape[] {
  return [
    {
      type: 'path',
      d: 'M-30 -40h12v12h36v-12h12v24h14v36h-14v20h-16v-16h-28v16h-16v-20h-14v-36h14Z',
      fill: color,
      stroke: '#FFFFFF',
      strokeWidth: 4,
    },
    { type: 'path', d: 'M-22 -10h14v16h-14ZM8 -10h14v16h-14Z', fill: '#FFFFFF' },
  ];
}

const ALIENS = ALIEN_COLORS.map((color, index) => ({
  color,
  x: -205 + index * 80,
  hitMs: 1050 + index * 500,
}));

export const VIDEO_GAME: GiftArt = {
  image: controllerImage,
  use: {
    durationMs: 3300,
    keyMs: 880,
    sender: [
      {
        atMs: 280,
        expression: 'happy',
        faceOffsetY: -6,
        leadArm: positionHand(38, 22, 'thumbUp'),
        rearArm: positionHand(-38, 22, 'thumbUp'),
        ...LEGS.apart,
      },
      ...repeatKeyframes(
        { fromMs: 520, toMs: 1400, count: 2 },
        {
          expression: 'determined',
          torsoDegrees: -11,
          headTurn: -0.4,
          leadArm: positionHand(38, 12),
          rearArm: positionHand(-38, 26),
        },
        {
          torsoDegrees: 10,
          headTurn: 1.2,
          leadArm: positionHand(38, 26),
          rearArm: positionHand(-38, 12),
        },
      ),
      ...repeatKeyframes(
        { fromMs: 1560, toMs: WIN_MS, count: 4 },
        {
          expression: 'angry',
          torsoDegrees: 3,
          squash: 0.07,
          leadArm: positionHand(38, 12),
          rearArm: positionHand(-38, 26),
          ...LEGS.bent,
        },
        { squash: 0.04, leadArm: positionHand(38, 26), rearArm: positionHand(-38, 12) },
      ),
      {
        atMs: 2400,
        ease: 'decelerate',
        pose: POSES.cheer,
        advance: -36,
        leadArm: positionHand(104, -56),
      },
      { atMs: 2620, ease: 'accelerate', lift: 0, squash: 0.08, ...LEGS.bent },
      { atMs: 2800, holdMs: 180, squash: 0, rearArm: ARMS.flexed.rearArm, ...LEGS.apart },
    ],
    props: [
      {
        art: controllerImage,
        size: 100,
        rotatesWithBone: true,
        keyframes: [
          { atMs: 260, holdMs: WIN_MS - 260, at: targetSender('chest', { y: 6 }) },
          {
            atMs: 2400,
            ease: 'decelerate',
            holdMs: 580,
            degrees: -20,
            at: targetSender('chest', { x: 124, y: -96 }),
          },
        ],
      },
      ...ALIENS.map(({ color, x, hitMs }): Prop => ({
        art: drawAlien(color),
        size: 60,
        exit: 'cut',
        keyframes: [
          { atMs: 300, at: targetWorld(x, -420) },
          ...repeatKeyframes(
            { fromMs: 500, toMs: hitMs, count: 2 },
            { at: targetWorld(x - 26, -414) },
            { at: targetWorld(x, -396) },
          ),
        ],
      })),
    ],
    effects: [
      ...ALIENS.map(({ x, hitMs }) => ({
        ...EFFECTS.impact,
        atMs: hitMs,
        at: targetWorld(x, -396),
      })),
      {
        ...EFFECTS.starBurst,
        atMs: 2300,
        at: targetSender('head'),
        count: 8,
        size: 48,
        distance: 180,
        lifetimeMs: 850,
        layer: 'behind',
      },
    ],
    haptics: ALIENS.map(({ hitMs }) => ({ atMs: hitMs, type: 'light' })),
  },
};
