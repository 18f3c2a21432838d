import yoYoImage from '@lobehub/fluent-emoji-3d/assets/1fa80.webp';
import type { PropPart } from '../../../engine/clips/format/clip';
import { targetPartner, targetSelf } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import { listShapes, outlinePath, strokePath } from '../../../engine/shapes/namedShapes';
import { createEllipsePath } from '../../../engine/shapes/paths';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import { drawString } from '../../props/handhelds';
import type { GiftArt } from '../giftArt';
import { TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES, createSmilingApplause } from '../uses/partnerResponses';

const STRING_LENGTH = 124;
const DROPS = { fromMs: 660, toMs: 1440, count: 2 };
const SWING_START_MS = 1680;
const SWING_END_MS = 2480;
const CATCH_MS = 2660;
const STOW_MS = 3240;

const FINGER_LOOP = [strokePath(createEllipsePath(0, 0, 4), '#FFFFFF', 2)];

/** The image includes a slack string, so the clip draws the disc alone. */
const DISC = listShapes({
  rim: outlinePath(
    createEllipsePath(0, 0, 22),
    createVerticalGradient('#A97BEA', '#7440C9'),
    '#4B2A8C',
    2,
  ),
  ring: strokePath(createEllipsePath(0, 0, 14), '#D9C2FF', 2.5),
  spokes: strokePath('M-8 0H8M0 -8V8', '#FFE14D', 4),
});

/** The string and the disc are parts, so that the whole prop swings around the hand. */
const PARTS: PropPart[] = [
  {
    art: drawString(3.2),
    joint: { x: 0, y: -0.5 },
    isBehind: true,
    keyframes: [
      { atMs: 0, y: STRING_LENGTH / 2, scaleY: 0 },
      ...repeatKeyframes(DROPS, { scaleY: 1, moveMs: 240 }, { scaleY: 0 }),
      { atMs: SWING_START_MS, holdMs: SWING_END_MS - SWING_START_MS, scaleY: 1 },
      { atMs: CATCH_MS, scaleY: 0 },
    ],
  },
  {
    art: DISC,
    keyframes: [
      { atMs: 0, y: 14 },
      ...repeatKeyframes(
        DROPS,
        { y: STRING_LENGTH, degrees: 360, moveMs: 240 },
        { y: 14, degrees: 0 },
      ),
      { atMs: SWING_START_MS, y: STRING_LENGTH, degrees: 360 },
      { atMs: SWING_END_MS, ease: 'linear', degrees: 1440 },
      { atMs: CATCH_MS, y: 14, degrees: 1620 },
    ],
  },
];

export const YO_YO: GiftArt = {
  image: yoYoImage,
  use: {
    durationMs: 3500,
    keyMs: 2000,
    sender: [
      ...createTakingOut({
        advance: -30,
        leadArm: positionHand(104, -36),
        rearArm: ARMS.onHips.rearArm,
      }),
      ...repeatKeyframes(
        DROPS,
        {
          lookAt: targetSelf('leadHand', { y: STRING_LENGTH }),
          headDegrees: 7,
          faceOffsetY: 6,
          leadArm: positionHand(104, -16),
        },
        { lookAt: LEAD_HAND, headDegrees: 0, faceOffsetY: 0, leadArm: positionHand(104, -40) },
      ),
      { atMs: SWING_START_MS, expression: 'determined', leadArm: positionHand(112, -20) },
      {
        atMs: 2080,
        holdMs: 300,
        lookAt: 'partner',
        torsoDegrees: 0,
        headDegrees: -6,
        leadArm: positionHand(104, -14),
        ...LEGS.apart,
      },
      {
        atMs: CATCH_MS,
        holdMs: 340,
        pose: POSES.proud,
        lookAt: 'partner',
        leadArm: positionHand(96, -24),
      },
      createLeadReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 480, moveMs: 240, pose: WATCHING_POSES.curious },
      ...repeatKeyframes(
        DROPS,
        {
          lookAt: targetPartner('leadHand', { y: STRING_LENGTH }),
          headDegrees: 10,
          faceOffsetY: 7,
        },
        { lookAt: LEAD_HAND, headDegrees: -3, faceOffsetY: -2 },
      ),
      {
        atMs: 1860,
        moveMs: 180,
        holdMs: 500,
        pose: POSES.startled,
        expression: 'scared',
        lift: 0,
        advance: -44,
        torsoDegrees: -12,
        ...ARMS.behindBack,
      },
      ...createSmilingApplause(CATCH_MS + 60, 3240),
    ],
    props: [
      {
        art: FINGER_LOOP,
        size: STRING_LENGTH,
        parts: PARTS,
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: LEAD_HAND }),
          {
            atMs: 1940,
            moveMs: 1940 - SWING_START_MS,
            ease: 'decelerate',
            holdMs: 200,
            degrees: -104,
          },
          { atMs: SWING_END_MS, degrees: 14 },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [{ ...EFFECTS.flash, atMs: CATCH_MS, at: LEAD_HAND, size: 90 }],
    camera: createPushIn({ x: 20, zoom: 1.16, fromMs: 700, toMs: 2900 }),
    ...createAccentTracks([
      { atMs: SWING_START_MS, sound: 'whoosh' },
      { atMs: CATCH_MS, sound: 'clap', impact: 'light' },
    ]),
  },
};
