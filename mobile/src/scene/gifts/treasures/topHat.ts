import topHatImage from '@lobehub/fluent-emoji-3d/assets/1f3a9.webp';
import bunnyImage from '@lobehub/fluent-emoji-3d/assets/1f407.webp';
import { targetSender } from '../../clips/targets';
import { repeatKeyframes } from '../../clips/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { placeHand } from '../hands';
import { createWornGift } from './wear';

export const TOP_HAT = createWornGift({
  accessory: { art: topHatImage, size: 156, pivot: { x: 0, y: 0.4 } },
  wornAt: targetSender('headTop', { y: 28 }),
  reaction: {
    durationMs: 2100,
    sender: [
      { atMs: 200, holdMs: 100, pose: POSES.proud },
      { atMs: 460, holdMs: 240, pose: POSES.shrug, headDegrees: 0, faceOffsetY: -6 },
      { atMs: 900, holdMs: 260, expression: 'surprised', leadArm: placeHand(96, 0, 'open') },
      {
        atMs: 1400,
        ease: 'overshoot',
        holdMs: 380,
        expression: 'laughing',
        faceOffsetY: 0,
        rearArm: ARMS.raised.rearArm,
        ...LEGS.heelUp,
      },
    ],
    gift: [
      ...repeatKeyframes({ fromMs: 280, toMs: 680, count: 3 }, { degrees: 368 }, { degrees: 352 }),
      {
        atMs: 1140,
        arc: 90,
        holdMs: 640,
        scale: 0.75,
        degrees: 540,
        at: targetSender('chest', { x: 132, y: -12 }),
      },
    ],
    props: [
      {
        art: bunnyImage,
        size: 104,
        pivot: { x: 0, y: 0.42 },
        keyframes: [
          { atMs: 860, scaleX: -1, at: targetSender('headTop', { y: -2 }) },
          { atMs: 1440, moveMs: 260, arc: 28, holdMs: 340 },
        ],
      },
    ],
    effects: [{ ...EFFECTS.starBurst, atMs: 740, at: targetSender('aboveHead'), distance: 110 }],
    haptics: [{ atMs: 740, type: 'success' }],
  },
});
