import topHatImage from '@lobehub/fluent-emoji-3d/assets/1f3a9.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { BUNNY } from '../../pets/bunny';
import { LOOK_AT_PET, createPetProp } from '../../pets/pet';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { GRIPPING_OUT, TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const SET_DOWN_MS = 660;
const GRAB_MS = 1560;
const REVEAL_MS = 1780;
const LEAP_MS = 2400;
const STOW_MS = 3240;

const HAT_SPOT = targetWorld(-4, 2);
const HAT_CROWN = targetWorld(-30, -94);
const HAT_IN_HAND = targetSender('leadHand', { x: 26, y: 96 });

const STOOPING: PoseSpec = {
  torsoDegrees: 16,
  headDegrees: -4,
  faceOffsetY: 6,
  leadArm: { reach: HAT_CROWN, handShape: 'grip' },
  ...LEGS.lunging,
};

export const TOP_HAT: GiftArt = {
  image: topHatImage,
  use: {
    durationMs: 3500,
    keyMs: 2160,
    sender: [
      ...createTakingOut({ lookAt: { prop: 'hat' } }),
      { atMs: SET_DOWN_MS, pose: STOOPING },
      { atMs: 960, holdMs: 340, pose: POSES.leanBack, expression: 'surprised', faceOffsetY: 6 },
      { atMs: GRAB_MS, pose: STOOPING, expression: 'confused' },
      {
        atMs: REVEAL_MS,
        ease: 'decelerate',
        holdMs: 200,
        pose: POSES.leanBack,
        expression: 'surprised',
        lookAt: LOOK_AT_PET,
        faceOffsetY: 7,
        leadArm: positionHand(96, -70, 'grip'),
      },
      {
        atMs: 2160,
        holdMs: 300,
        expression: 'happy',
        torsoDegrees: -4,
        headDegrees: 6,
        rearArm: HAND_ON_HEART,
      },
      {
        atMs: 2760,
        holdMs: 240,
        expression: 'laughing',
        headDegrees: -6,
        faceOffsetY: 0,
        leadArm: GRIPPING_OUT,
      },
      createLeadReachBehind(STOW_MS),
    ],
    receiver: [
      {
        atMs: 560,
        moveMs: 280,
        pose: WATCHING_POSES.curious,
        lookAt: { prop: 'hat' },
        faceOffsetY: 6,
      },
      { atMs: 1000, holdMs: 700, pose: POSES.cower, advance: -24, faceOffsetY: 7 },
      {
        atMs: 2000,
        holdMs: LEAP_MS - 2000,
        pose: POSES.adore,
        expression: 'happy',
        lookAt: LOOK_AT_PET,
        faceOffsetY: 7,
      },
      {
        atMs: 2700,
        ease: 'decelerate',
        pose: POSES.jump,
        expression: 'surprised',
        lift: 76,
        ...LEGS.tucked,
      },
      { atMs: 2940, ease: 'accelerate', pose: POSES.land },
      { atMs: 3140, holdMs: 140, pose: POSES.pleased, headTurn: -1 },
    ],
    props: [
      createPetProp(BUNNY, {
        size: 130,
        acts: [
          { atMs: GRAB_MS, behavior: 'idle' },
          { atMs: 1900, behavior: 'lookUp' },
          { atMs: LEAP_MS, behavior: 'travel' },
        ],
        keyframes: [
          { atMs: GRAB_MS, scale: 0.6, at: HAT_SPOT },
          { atMs: REVEAL_MS + 60, ease: 'overshoot', holdMs: LEAP_MS - REVEAL_MS - 60, scale: 1 },
          { atMs: 2660, arc: 30, at: targetWorld(130, 0) },
          { atMs: 2920, arc: 30, at: targetWorld(270, 0) },
          { atMs: 3200, arc: 40, at: targetWorld(420, 0) },
        ],
      }),
      {
        name: 'hat',
        art: topHatImage,
        size: 124,
        pivot: { x: 0, y: 0.44 },
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: HAT_IN_HAND }),
          { atMs: SET_DOWN_MS, moveMs: 120, at: HAT_SPOT },
          ...repeatKeyframes(
            { fromMs: 860, toMs: 1400, count: 2 },
            { degrees: 10, arc: 22 },
            { degrees: -10, arc: 22 },
          ),
          { atMs: GRAB_MS, degrees: 0 },
          { atMs: GRAB_MS + 40, at: HAT_IN_HAND },
          ...createStowing(STOW_MS, LEAD_HAND),
        ],
      },
    ],
    effects: [
      { ...EFFECTS.sparkleBurst, atMs: REVEAL_MS - 60, at: targetWorld(0, -50), layer: 'behind' },
    ],
    camera: createPushIn({ x: 0, y: -176, fromMs: 860, toMs: 2350 }),
    ...createAccentTracks([
      { atMs: 860, sound: 'boing' },
      { atMs: REVEAL_MS - 60, sound: 'sparkle', impact: 'tap' },
    ]),
  },
};
