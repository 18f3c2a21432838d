import balloonImage from '@lobehub/fluent-emoji-3d/assets/1f388.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { drawPetal } from '../../effects/particleArt';
import { positionHand, REAR_HAND } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const POP_MS = 2050;
const ARM_ON_STRING = positionHand(-108, -56);
const BALLOON_CENTER = targetSender('rearHand', { x: -34, y: -104 });

export const BALLOON: GiftArt = {
  image: balloonImage,
  use: {
    durationMs: 3450,
    keyMs: 1350,
    sender: [
      {
        atMs: 300,
        holdMs: 120,
        expression: 'happy',
        headTurn: -1,
        faceOffsetY: -4,
        rearArm: positionHand(-98, -20),
      },
      {
        atMs: 760,
        expression: 'surprised',
        squash: -0.07,
        torsoDegrees: 4,
        rearArm: ARM_ON_STRING,
        ...LEGS.heelUp,
      },
      {
        atMs: 1350,
        expression: 'laughing',
        advance: 14,
        lift: 70,
        rootDegrees: 8,
        squash: -0.02,
        leadArm: ARMS.wide.leadArm,
        ...LEGS.jumping,
      },
      { atMs: 1700, lift: 86, rootDegrees: -2, ...LEGS.kneeUp },
      { atMs: POP_MS, expression: 'content', lift: 98, rootDegrees: 5, ...LEGS.jumping },
      { atMs: 2130, holdMs: 220, expression: 'scared', headTurn: 0, faceOffsetY: 6 },
      {
        atMs: 2560,
        ease: 'accelerate',
        pose: POSES.sit,
        expression: 'hurt',
        squash: 0.14,
        ...ARMS.raised,
      },
      { atMs: 2800, holdMs: 280, pose: POSES.sit, expression: 'laughing' },
    ],
    props: [
      {
        art: balloonImage,
        size: 180,
        pivot: { x: -0.2, y: 0.42 },
        exit: 'cut',
        keyframes: [
          { atMs: 260, scaleX: -1, at: REAR_HAND },
          ...repeatKeyframes(
            { fromMs: 760, toMs: 1900, count: 2 },
            { degrees: 14 },
            { degrees: 5 },
          ),
          { atMs: POP_MS, ease: 'accelerate', scale: 1.15 },
        ],
      },
    ],
    effects: [
      { ...EFFECTS.impact, atMs: POP_MS, at: BALLOON_CENTER, size: 110, lifetimeMs: 260 },
      {
        type: 'burst',
        particles: [drawPetal('#E8224F')],
        atMs: POP_MS,
        at: BALLOON_CENTER,
        size: 26,
        spinDegrees: 300,
      },
      {
        ...EFFECTS.dust,
        atMs: 2560,
        at: targetSender('ground', { y: -14 }),
        distance: 90,
        layer: 'behind',
      },
    ],
    haptics: [
      { atMs: POP_MS, type: 'light' },
      { atMs: 2560, type: 'heavy' },
    ],
    shakes: [{ atMs: 2560, strength: 6 }],
  },
};
