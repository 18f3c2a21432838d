import headphonesImage from '@lobehub/fluent-emoji-3d/assets/1f3a7.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import { strokePath } from '../../../engine/shapes/namedShapes';
import type { Shape } from '../../../engine/shapes/shape';
import { addMirrorImage } from '../../../engine/shapes/transforms';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS } from '../../poses/limbs';
import { createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { TAKE_MS, createDiscard, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const WORN_MS = 820;
const TAP_MS = 2400;
const STARTLE_MS = 2560;

const EAR_CUP: Shape[] = [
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
];

/** The ear cups of the image touch each other, so the clip draws a pair that fits around a head. */
const OPEN_HEADPHONES: Shape[] = [
  strokePath('M-41 10C-46 -40 46 -40 41 10', '#B5B1C2', 7),
  strokePath('M-41 9C-46 -41 46 -41 41 9', '#F4F2F8', 4),
  ...addMirrorImage(EAR_CUP),
];

const HAND_ON_CUP: ArmSpec = { reach: targetSelf('rearEar', { x: -18, y: 24 }), handShape: 'flat' };

export const HEADPHONES: GiftArt = {
  image: headphonesImage,
  use: {
    durationMs: 3500,
    keyMs: 1400,
    sender: [
      ...createTakingOut(),
      { atMs: 640, lookAt: 'natural', faceOffsetY: -6, ...ARMS.raised },
      {
        atMs: WORN_MS,
        expression: 'content',
        faceOffsetY: 0,
        squash: 0.05,
        leadArm: { reach: targetSelf('ear', { x: 18, y: 24 }), handShape: 'flat' },
        rearArm: HAND_ON_CUP,
      },
      ...repeatKeyframes(
        { fromMs: 1040, toMs: 2200, count: 3 },
        {
          pose: POSES.danceForward,
          torsoDegrees: 8,
          leadArm: ARMS.guard.leadArm,
          rearArm: HAND_ON_CUP,
        },
        { pose: POSES.danceBack, leadArm: ARMS.shrugging.leadArm, rearArm: HAND_ON_CUP },
      ),
      { atMs: TAP_MS, holdMs: 40, pose: POSES.stand, rearArm: HAND_ON_CUP },
      {
        atMs: STARTLE_MS + 60,
        ease: 'decelerate',
        pose: POSES.startled,
        lookAt: 'partner',
        lift: 40,
        advance: -20,
      },
      { atMs: 2820, ease: 'accelerate', pose: POSES.land },
      { atMs: 3020, holdMs: 220, pose: POSES.shy },
    ],
    receiver: [
      { atMs: 560, moveMs: 280, holdMs: 300, pose: WATCHING_POSES.curious },
      { atMs: 1100, pose: POSES.wave, expression: 'talking', lookAt: 'partner' },
      ...createWaving({ fromMs: 1240, toMs: 1660, count: 2 }),
      { atMs: 1880, holdMs: 140, pose: POSES.angry },
      {
        atMs: TAP_MS,
        holdMs: 40,
        pose: POSES.stand,
        expression: 'bored',
        advance: 76,
        headDegrees: -8,
        leadArm: { reach: targetPartner('shoulder', { y: 14 }), handShape: 'point' },
      },
      { atMs: 2860, holdMs: 360, pose: POSES.laugh, advance: 30 },
    ],
    props: [
      {
        art: OPEN_HEADPHONES,
        worn: { by: 'sender', suitsReligiousHeadwear: true },
        size: 216,
        pivot: { x: 0, y: 0.1 },
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: targetSender('leadHand', { x: 40 }), scale: 0.6 }),
          { atMs: 640, moveMs: 200, scale: 1, scaleX: 1.2, at: targetSender('headTop', { y: 10 }) },
          { atMs: WORN_MS, ease: 'accelerate', scaleX: 1, at: targetSender('head', { y: -4 }) },
          ...repeatKeyframes(
            { fromMs: 1040, toMs: 2200, count: 3 },
            { degrees: 8 },
            { degrees: -12 },
          ),
          { atMs: TAP_MS, degrees: 0 },
          ...createDiscard(STARTLE_MS),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: WORN_MS,
        durationMs: 1300,
        at: targetSender('ear', { x: 50, y: -30 }),
        size: 42,
        distance: 110,
        spread: 30,
        layer: 'behind',
      },
      {
        ...EFFECTS.risingNotes,
        atMs: 950,
        durationMs: 1200,
        at: targetSender('rearEar', { x: -56, y: -20 }),
        size: 42,
        distance: 110,
        spread: 30,
      },
    ],
    camera: createPushIn({ x: -10, y: -196, fromMs: 1000, toMs: 2350 }),
    ...createAccentTracks([
      { atMs: WORN_MS, sound: 'click', impact: 'tap' },
      { atMs: STARTLE_MS - 80, sound: 'boing', impact: 'light' },
    ]),
  },
};
