import cameraImage from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetSelf, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { drawRays } from '../../props/rays';
import type { GiftArt } from '../giftArt';

const SELFIE_ARM = positionHand(112, -44);
const AT_ARMS_LENGTH = targetSender('leadHand', { x: 16, y: -38 });
const FLASHES = [
  { atMs: 800, at: targetSender('eye', { y: 16 }) },
  { atMs: 1700, at: AT_ARMS_LENGTH },
  { atMs: 2400, at: AT_ARMS_LENGTH },
];
const PHOTO_ART: Shape[] = [
  { type: 'rect', x: -40, y: -47, width: 80, height: 94, rx: 4, fill: '#FFFFFF' },
  {
    type: 'rect',
    x: -33,
    y: -40,
    width: 66,
    height: 64,
    fill: createVerticalGradient('#4DB8FF', '#FFB3D9'),
  },
  { type: 'circle', cy: -6, r: 21, fill: '#FFC83D' },
  { type: 'path', d: 'M-7 -13v3M7 -13v3M-10 0Q0 10 10 0', stroke: '#5A2E2E', strokeWidth: 4 },
];

export const CAMERA: GiftArt = {
  image: cameraImage,
  use: {
    durationMs: 3400,
    keyMs: 1660,
    sender: [
      { atMs: 260, pose: POSES.hold, expression: 'happy' },
      {
        atMs: 580,
        holdMs: 440,
        headDegrees: -5,
        faceOffsetY: 0,
        leadArm: { reach: targetSelf('eye', { x: 42, y: 30 }) },
        rearArm: { reach: targetSelf('eye', { x: -40, y: 34 }) },
        ...LEGS.bent,
      },
      {
        atMs: 1400,
        holdMs: 480,
        pose: POSES.pleased,
        expression: 'winking',
        advance: -46,
        leadArm: SELFIE_ARM,
        rearArm: { reach: targetSelf('rearCheek', { x: -26, y: 4 }), handShape: 'peace' },
      },
      {
        atMs: 2160,
        holdMs: 400,
        expression: 'kissing',
        headDegrees: 8,
        rearArm: ARMS.onHips.rearArm,
        ...LEGS.heelUp,
      },
      { atMs: 2820, holdMs: 240, expression: 'laughing', headDegrees: -8, faceOffsetY: -5 },
    ],
    props: [
      ...FLASHES.map(({ atMs, at }, index): Prop => ({
        art: PHOTO_ART,
        size: 80,
        entrance: 'cut',
        keyframes: [
          { atMs: atMs + 100, scale: 0.4, at },
          {
            atMs: atMs + 500,
            ease: 'decelerate',
            scale: 1,
            degrees: -16 + index * 16,
            at: targetWorld(-220 + index * 88, -410),
          },
          { atMs: 3120 },
        ],
      })),
      {
        art: cameraImage,
        size: 96,
        keyframes: [
          { atMs: 260, at: targetSender('chest', { x: 10, y: 14 }) },
          { atMs: 580, holdMs: 440, degrees: -5, at: targetSender('eye', { y: 2 }) },
          { atMs: 1400, holdMs: 1660, degrees: -16, at: AT_ARMS_LENGTH },
        ],
      },
    ],
    effects: FLASHES.map(flash => ({
      ...flash,
      type: 'pop',
      particles: [drawRays('#FFFFFF')],
      size: 280,
      distance: 0,
      lifetimeMs: 240,
    })),
    haptics: FLASHES.map(({ atMs }) => ({ atMs, type: 'selection' })),
  },
};
