import balloonImage from '@lobehub/fluent-emoji-3d/assets/1f388.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import {
  targetPartner,
  targetReceiver,
  targetSelf,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand, REAR_HAND } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { ARM_CLASPING } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { HEART_BALLOONS } from './props/hearts';

const CATCH_MS = 480;
const GRAB_MS = 1200;
const AIRBORNE_MS = 1750;
const RELEASE_MS = 2550;
const LANDING_MS = 2850;
const DRIFTING = { fromMs: 2150, toMs: RELEASE_MS, count: 1 };
const BALLOONS = { prop: 'balloons' };

const WAVING_GOODBYE: ActorKeyframe = {
  atMs: LANDING_MS + 200,
  holdMs: 220,
  pose: POSES.wave,
  lookAt: BALLOONS,
  headDegrees: -15,
  faceOffsetY: -6,
};

export const BALLOON_RIDE: ActionArt = {
  icon: balloonImage,
  durationMs: 3500,
  keyMs: 2150,
  sender: [
    { atMs: 220, expression: 'surprised', lookAt: BALLOONS, headTurn: -1 },
    { atMs: CATCH_MS, holdMs: 60, expression: 'happy', rearArm: positionHand(-112, -34, 'grip') },
    {
      atMs: 860,
      expression: 'surprised',
      lookAt: 'partner',
      headTurn: 1,
      advance: 30,
      lift: 34,
      faceOffsetY: 6,
      ...LEGS.jumping,
    },
    {
      atMs: GRAB_MS,
      holdMs: 140,
      expression: 'happy',
      advance: 66,
      lift: 46,
      leadArm: positionHand(92, 26),
    },
    { atMs: AIRBORNE_MS, advance: 84, lift: 78, faceOffsetY: 2 },
    ...repeatKeyframes(
      DRIFTING,
      { advance: 62, lift: 76, rootDegrees: 4, ...LEGS.heelUp },
      { expression: 'laughing', advance: 36, lift: 72, rootDegrees: -3, ...LEGS.jumping },
    ),
    { atMs: LANDING_MS, ease: 'accelerate', pose: POSES.land, advance: -4 },
    WAVING_GOODBYE,
  ],
  receiver: [
    {
      atMs: 440,
      holdMs: 200,
      pose: ARMS.clasped,
      expression: 'happy',
      lookAt: BALLOONS,
      faceOffsetY: -6,
    },
    { atMs: 940, pose: POSES.leanBack, expression: 'surprised', lookAt: targetPartner('leadHand') },
    { atMs: GRAB_MS, holdMs: 140, pose: POSES.pleased, squash: -0.05, leadArm: ARM_CLASPING },
    {
      atMs: AIRBORNE_MS,
      expression: 'scared',
      lookAt: targetSelf('ground'),
      advance: -24,
      lift: 44,
      faceOffsetY: 7,
      ...LEGS.jumping,
    },
    ...repeatKeyframes(
      DRIFTING,
      {
        expression: 'happy',
        lookAt: 'partner',
        advance: -14,
        lift: 48,
        rootDegrees: 12,
        headDegrees: -16,
        faceOffsetY: -3,
        rearArm: ARMS.wide.rearArm,
      },
      { expression: 'laughing', advance: 16, lift: 48, rootDegrees: 6, ...LEGS.heelUp },
    ),
    { atMs: LANDING_MS - 40, ease: 'accelerate', pose: POSES.land, advance: -10 },
    WAVING_GOODBYE,
  ],
  props: [
    {
      name: BALLOONS.prop,
      art: HEART_BALLOONS,
      size: 220,
      pivot: { x: 0, y: 0.36 },
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: 20, layer: 'behind', degrees: 8, at: targetWorld(-460, -150) },
        { atMs: CATCH_MS, ease: 'decelerate', degrees: -6, at: REAR_HAND, contact: REAR_HAND },
        { atMs: GRAB_MS, degrees: -14 },
        { atMs: AIRBORNE_MS, degrees: -26 },
        { atMs: RELEASE_MS, degrees: -18 },
        { atMs: 3480, ease: 'accelerate', arc: 10, degrees: 14, at: targetWorld(0, -510) },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.dust,
      atMs: GRAB_MS + 200,
      at: targetReceiver('ground', { y: -10 }),
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: GRAB_MS, toMs: GRAB_MS + 140, zoom: 1.12, y: -214, x: 0 }),
  haptics: [
    { atMs: GRAB_MS, type: 'light' },
    { atMs: LANDING_MS, type: 'light' },
  ],
  sounds: [
    { atMs: CATCH_MS, name: 'squeak' },
    { atMs: GRAB_MS + 140, name: 'slideUp' },
    { atMs: LANDING_MS, name: 'thud' },
  ],
};
