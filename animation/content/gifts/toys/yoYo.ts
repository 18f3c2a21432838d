import yoYoImage from '@lobehub/fluent-emoji-3d/assets/1fa80.webp';
import type { PropKeyframe } from '../../../engine/clips/format/clip';
import { targetSender, type Target } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { drawString } from '../../props/handhelds';
import type { GiftArt } from '../giftArt';

const STRING_LENGTH = 124;
const YO_YO_SIZE = 72;
const DROPS = { fromMs: 560, toMs: 1440, count: 2 };
const LOOP_START_MS = 1680;
const LOOP_END_MS = 2560;
const CATCH_MS = 2740;
const LOOP_STEP_COUNT = 16;

function locateYoYo(degrees: number): Target {
  const radians = (degrees * Math.PI) / 180;
  return targetSender('leadHand', {
    x: STRING_LENGTH * Math.sin(radians),
    y: STRING_LENGTH * Math.cos(radians),
  });
}

const LOOP = Array.from({ length: LOOP_STEP_COUNT }, (_, index): PropKeyframe => {
  const fraction = (index + 1) / LOOP_STEP_COUNT;
  return {
    atMs: LOOP_START_MS + fraction * (LOOP_END_MS - LOOP_START_MS),
    ease: 'linear',
    degrees: 540 + fraction * 1440,
    at: locateYoYo(fraction * 360),
  };
});

export const YO_YO: GiftArt = {
  image: yoYoImage,
  use: {
    durationMs: 3400,
    keyMs: 1150,
    sender: [
      {
        atMs: 300,
        expression: 'happy',
        advance: -40,
        leadArm: positionHand(104, -36),
        rearArm: ARMS.onHips.rearArm,
      },
      ...repeatKeyframes(
        DROPS,
        { headDegrees: 7, faceOffsetY: 6, leadArm: positionHand(104, -16) },
        { headDegrees: 0, faceOffsetY: 0, leadArm: positionHand(104, -40) },
      ),
      { atMs: LOOP_START_MS, expression: 'determined', leadArm: positionHand(112, -20) },
      {
        atMs: 2150,
        holdMs: 300,
        expression: 'surprised',
        torsoDegrees: -12,
        headDegrees: -10,
        faceOffsetY: -5,
        leadArm: positionHand(122, 0),
        ...LEGS.apart,
      },
      {
        atMs: CATCH_MS,
        holdMs: 320,
        pose: POSES.proud,
        expression: 'winking',
        leadArm: positionHand(104, -24),
      },
    ],
    props: [
      {
        art: drawString(3.2),
        size: STRING_LENGTH,
        pivot: { x: 0, y: -0.5 },
        keyframes: [
          { atMs: 300, scaleY: 0, at: LEAD_HAND },
          ...repeatKeyframes(DROPS, { scaleY: 1 }, { scaleY: 0 }),
          { atMs: LOOP_START_MS, scaleY: 1 },
          { atMs: LOOP_END_MS, ease: 'linear', degrees: -360 },
          { atMs: CATCH_MS, scaleY: 0 },
        ],
      },
      {
        art: yoYoImage,
        size: YO_YO_SIZE,
        pivot: { x: 0, y: 0.14 },
        keyframes: [
          { atMs: 300, layer: 'front', at: LEAD_HAND },
          ...repeatKeyframes(
            DROPS,
            { degrees: 360, at: locateYoYo(0) },
            { degrees: 0, at: LEAD_HAND },
          ),
          { atMs: LOOP_START_MS, degrees: 540, at: locateYoYo(0) },
          ...LOOP,
          { atMs: CATCH_MS, holdMs: 320, degrees: 2160, at: LEAD_HAND },
        ],
      },
    ],
    effects: [{ ...EFFECTS.starBurst, atMs: CATCH_MS, at: LEAD_HAND, distance: 70 }],
    haptics: [{ atMs: CATCH_MS, type: 'light' }],
  },
};
