import cloverImage from '@lobehub/fluent-emoji-3d/assets/1f340.webp';
import fortuneCookieImage from '@lobehub/fluent-emoji-3d/assets/1f960.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetSender, type Target } from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { drawDot } from '../../effects/particleArt';
import { LEAD_HAND, positionHand, REAR_HAND } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { createJump, createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const CRACK_MS = 1000;
const FORTUNE_ART: Shape[] = [
  {
    type: 'rect',
    x: -49,
    y: -15,
    width: 98,
    height: 30,
    rx: 3,
    fill: createVerticalGradient('#FFFFFF', '#EFE6F5'),
  },
  { type: 'path', d: 'M-30 -5H-8M-1 -5H30M-24 5H6M13 5H24', stroke: '#E8456B', strokeWidth: 3.5 },
];

function createCookieHalf(at: Target, scaleX: number): Prop {
  return {
    art: fortuneCookieImage,
    size: 54,
    pivot: { x: -0.25, y: 0.1 },
    entrance: 'cut',
    keyframes: [{ atMs: CRACK_MS, holdMs: 900, scaleX, at }],
  };
}

export const FORTUNE_COOKIE: GiftArt = {
  image: fortuneCookieImage,
  use: {
    durationMs: 3200,
    keyMs: 1500,
    sender: [
      {
        atMs: 300,
        holdMs: 200,
        expression: 'happy',
        faceOffsetY: 5,
        leadArm: positionHand(36, 22),
        rearArm: positionHand(-30, 22),
      },
      { atMs: 640, expression: 'determined', squash: 0.07, ...LEGS.bent },
      ...createTrembling({ fromMs: 700, toMs: CRACK_MS, count: 3 }),
      {
        atMs: 1140,
        ease: 'overshoot',
        pose: POSES.stand,
        expression: 'surprised',
        faceOffsetY: 7,
        leadArm: positionHand(62, 16),
        rearArm: positionHand(-62, 16),
      },
      { atMs: 1340, expression: 'confused', headTurn: -1, headDegrees: -4 },
      { atMs: 1850, headTurn: 1.2, headDegrees: 5 },
      ...createJump(2350, { ...POSES.cheer, expression: 'starstruck' }),
      { atMs: 2740, holdMs: 180, pose: POSES.thumbUp },
    ],
    props: [
      {
        art: fortuneCookieImage,
        size: 86,
        exit: 'cut',
        keyframes: [
          { atMs: 280, holdMs: 320, at: targetSender('chest', { y: 12 }) },
          { atMs: CRACK_MS, scaleX: 1.15, scaleY: 0.9 },
        ],
      },
      {
        art: FORTUNE_ART,
        size: 124,
        entrance: 'cut',
        keyframes: [
          { atMs: CRACK_MS, scaleX: 0.4, at: targetSender('chest', { y: 14 }) },
          { atMs: 1140, ease: 'overshoot', holdMs: 760, scaleX: 1 },
        ],
      },
      createCookieHalf(LEAD_HAND, 1),
      createCookieHalf(REAR_HAND, -1),
    ],
    effects: [
      {
        type: 'burst',
        particles: [drawDot('#F2A63B')],
        atMs: CRACK_MS,
        at: targetSender('chest'),
        size: 12,
      },
      {
        type: 'burst',
        particles: [cloverImage],
        atMs: 2150,
        at: targetSender('head', { y: -40 }),
        count: 7,
        size: 58,
        distance: 190,
        lifetimeMs: 1000,
        spinDegrees: 90,
        layer: 'behind',
      },
    ],
    haptics: [
      { atMs: CRACK_MS, type: 'light' },
      { atMs: 2200, type: 'success' },
    ],
  },
};
