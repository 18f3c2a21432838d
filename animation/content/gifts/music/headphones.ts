import headphonesImage from '@lobehub/fluent-emoji-3d/assets/1f3a7.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

function drawEarCup(scaleX: number): Shape {
  return {
    type: 'group',
    transform: { scaleX },
    children: [
      {
        type: 'rect',
        x: 35,
        y: 7,
        width: 13,
        height: 27,
        rx: 6.5,
        fill: createVerticalGradient('#D5D3DC', '#8F8B9E'),
      },
      {
        type: 'rect',
        x: 29,
        y: 2,
        width: 12,
        height: 37,
        rx: 6,
        fill: createVerticalGradient('#FFFFFF', '#D9D0EC'),
      },
    ],
  };
}

/** The ear cups of the image touch each other, so the clip draws a pair that fits around a head. */
const OPEN_HEADPHONES_ART: Shape[] = [
  { type: 'path', d: 'M-41 10C-46 -40 46 -40 41 10', stroke: '#B5B1C2', strokeWidth: 7 },
  { type: 'path', d: 'M-41 9C-46 -41 46 -41 41 9', stroke: '#F4F2F8', strokeWidth: 4 },
  ...[1, -1].map(drawEarCup),
];
const HAND_ON_CUP: ArmSpec = { reach: targetSelf('ear', { x: 14, y: 22 }), handShape: 'open' };

export const HEADPHONES: GiftArt = {
  image: headphonesImage,
  use: {
    durationMs: 3300,
    keyMs: 1300,
    sender: [
      { atMs: 300, expression: 'happy', faceOffsetY: -6, ...ARMS.raised },
      {
        atMs: 640,
        expression: 'content',
        headTurn: 0,
        faceOffsetY: 0,
        squash: 0.06,
        leadArm: HAND_ON_CUP,
        rearArm: { reach: targetSelf('rearEar', { x: -14, y: 22 }), handShape: 'open' },
      },
      ...repeatKeyframes(
        { fromMs: 840, toMs: 1700, count: 3 },
        { headDegrees: -6, faceOffsetY: -3, squash: -0.02 },
        { headDegrees: 6, faceOffsetY: 6, squash: 0.04 },
      ),
      ...repeatKeyframes(
        { fromMs: 1980, toMs: 2900, count: 2 },
        { pose: POSES.danceForward, expression: 'laughing', leadArm: HAND_ON_CUP },
        { pose: POSES.danceBack, leadArm: HAND_ON_CUP },
      ),
    ],
    props: [
      {
        art: OPEN_HEADPHONES_ART,
        worn: { by: 'sender', suitsReligiousHeadwear: true },
        size: 216,
        rotatesWithBone: true,
        exit: 'fade',
        keyframes: [
          { atMs: 240, scale: 0.7, at: targetSender('aboveHead') },
          { atMs: 420, scale: 1, scaleX: 1.2, at: targetSender('headTop') },
          {
            atMs: 620,
            ease: 'accelerate',
            holdMs: 2360,
            scaleX: 1,
            at: targetSender('head', { y: -28 }),
          },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: 700,
        at: targetSender('ear', { x: 56, y: -20 }),
        size: 44,
        distance: 130,
        spread: 30,
      },
      {
        ...EFFECTS.risingNotes,
        atMs: 850,
        at: targetSender('rearEar', { x: -56, y: -20 }),
        size: 44,
        distance: 130,
        spread: 30,
      },
    ],
    haptics: [{ atMs: 620, type: 'light' }],
  },
};
