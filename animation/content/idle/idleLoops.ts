import phoneImage from '@lobehub/fluent-emoji-3d/assets/1f4f1.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import type { ImageAsset, Loop } from '../../engine/clips/format/clip';
import { targetSelf, targetSender } from '../../engine/clips/format/targets';
import { findMoodArt } from '../clipLibrary';
import { POSES } from '../poses/poses';

const NEUTRAL_LOOP: Loop = {
  isLoop: true,
  durationMs: 9000,
  keyMs: 0,
  sender: [
    { atMs: 0, holdMs: 800 },
    {
      atMs: 2600,
      holdMs: 1200,
      torsoDegrees: -1.5,
      headDegrees: -3,
      leadArm: { shoulderDegrees: -30 },
    },
    { atMs: 4600, holdMs: 1400, headDegrees: 1, headTurn: 0 },
    {
      atMs: 7200,
      pose: POSES.stand,
      torsoDegrees: 1.5,
      headDegrees: 2,
      rearArm: { shoulderDegrees: 30 },
    },
  ],
};

function positionThumbs(leadY: number, rearY: number): PoseSpec {
  return {
    leadArm: { reach: targetSelf('belly', { x: 32, y: leadY }), bend: 'backward' },
    rearArm: { reach: targetSelf('belly', { x: -8, y: rearY }) },
  };
}

export const TYPING_LOOP: Loop = {
  isLoop: true,
  durationMs: 380,
  keyMs: 0,
  sender: [
    { atMs: 0, torsoDegrees: 2, headDegrees: 6, faceOffsetY: 7, ...positionThumbs(-10, -4) },
    { atMs: 190, ...positionThumbs(-4, -10) },
  ],
  props: [
    {
      art: phoneImage,
      size: 62,
      keyframes: [{ atMs: 0, degrees: 6, at: targetSender('chest', { x: 12, y: 8 }) }],
    },
  ],
};

export function getMoodLoop(moodId: string | null): Loop {
  return findMoodArt(moodId) ?? NEUTRAL_LOOP;
}

export function createHoldingLoop(image: ImageAsset): Loop {
  return {
    isLoop: true,
    durationMs: 3200,
    keyMs: 0,
    sender: [
      {
        atMs: 0,
        expression: 'happy',
        torsoDegrees: -2,
        headDegrees: -6,
        leadArm: { shoulderDegrees: -62, elbowDegrees: -48, handShape: 'open', layer: 'front' },
      },
      { atMs: 1600, torsoDegrees: -4, headDegrees: -3, leadArm: { shoulderDegrees: -68 } },
    ],
    props: [
      {
        art: image,
        size: 88,
        hasText: true,
        keyframes: [
          { atMs: 0, degrees: 12, at: targetSender('leadHand', { x: 22, y: -38 }) },
          { atMs: 1600, degrees: 4 },
        ],
      },
    ],
  };
}
