import bananaImage from '@lobehub/fluent-emoji-3d/assets/1f34c.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { PropPart } from '../../../engine/clips/format/clip';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { transformShapes } from '../../../engine/shapes/transforms';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { BANANA_FRUIT, DROPPED_PEEL, PEEL_FLAP } from './props/droppedPeel';

const RETRIEVE_MS = 140;
const BITE_MS = 600;
const TOSS_MS = 880;
const SLIP_MS = 1620;
const PEAK_MS = 1960;
const CRASH_MS = 2200;
const FLING_MS = 2960;

const SLIPPING: PoseSpec = {
  expression: 'scared',
  rootDegrees: -22,
  headDegrees: 6,
  ...ARMS.wide,
  leadLeg: { hipDegrees: -24, kneeDegrees: 0 },
  rearLeg: { hipDegrees: 22, kneeDegrees: 50 },
};

const AIRBORNE: PoseSpec = {
  lift: 90,
  rootDegrees: -68,
  headDegrees: 12,
  ...ARMS.raised,
  leadLeg: { hipDegrees: -60, kneeDegrees: 8 },
  rearLeg: { hipDegrees: -10, kneeDegrees: 30 },
};

/** `side` is 1 for the right flap and -1 for the left one. */
function createFlap(side: 1 | -1): PropPart {
  return {
    art: [transformShapes({ scaleX: side }, PEEL_FLAP)],
    joint: { x: 0, y: -0.22 },
    isBehind: true,
    keyframes: [
      { atMs: 0, degrees: 22 * side },
      { atMs: 1240, moveMs: 160, ease: 'overshoot', holdMs: SLIP_MS - 1240, degrees: -8 * side },
      ...repeatKeyframes(
        { fromMs: 1860, toMs: 2440, count: 2 },
        { degrees: -70 * side },
        { degrees: 24 * side },
      ),
      { atMs: 2620, ease: 'overshoot', degrees: -6 * side },
      { atMs: 3100, moveMs: 140, degrees: -70 * side },
    ],
  };
}

export const BANANA_PEEL: ActionArt = {
  icon: bananaImage,
  durationMs: 3500,
  keyMs: SLIP_MS + 120,
  sender: [
    { ...createReachBehind(RETRIEVE_MS), expression: 'happy', lookAt: { prop: 'peel' } },
    {
      atMs: 340,
      holdMs: 80,
      pose: POSES.brandish,
      expression: 'happy',
      advance: -40,
      leadArm: { handShape: 'grip' },
    },
    {
      atMs: BITE_MS,
      holdMs: 100,
      expression: 'chewing',
      leadArm: { reach: targetSelf('mouth', { x: 34, y: 50 }), bend: 'forward' },
    },
    { atMs: TOSS_MS, holdMs: 80, pose: POSES.offer, expression: 'chewing' },
    {
      atMs: 1300,
      holdMs: 500,
      pose: POSES.wave,
      expression: 'smug',
      lookAt: 'partner',
      advance: -88,
    },
    { atMs: CRASH_MS + 60, moveMs: 120, holdMs: 120, pose: POSES.cower, expression: 'hurt' },
    { atMs: 2600, holdMs: 340, pose: POSES.giggle },
    {
      atMs: FLING_MS + 160,
      moveMs: 120,
      holdMs: 80,
      pose: POSES.duck,
      expression: 'surprised',
      ...ARMS.out,
    },
  ],
  receiver: [
    {
      atMs: 600,
      holdMs: 340,
      expression: 'happy',
      lookAt: 'partner',
      advance: -70,
      ...ARMS.behindBack,
    },
    {
      atMs: SLIP_MS,
      ease: 'linear',
      pose: POSES.wave,
      expression: 'content',
      advance: 44,
      leadLeg: { hipDegrees: -20, kneeDegrees: 4 },
    },
    {
      atMs: SLIP_MS + 90,
      ease: 'decelerate',
      holdMs: 60,
      pose: SLIPPING,
      lookAt: { prop: 'peel' },
      advance: 60,
      travel: 'slide',
    },
    { atMs: PEAK_MS, ease: 'decelerate', holdMs: 80, pose: AIRBORNE, advance: 76 },
    { atMs: CRASH_MS, ease: 'accelerate', pose: POSES.lieOnBack, expression: 'hurt', squash: 0.1 },
    { atMs: 2480, arc: 18, holdMs: 160, expression: 'dizzy', squash: 0 },
    {
      atMs: FLING_MS - 90,
      pose: POSES.sit,
      expression: 'angry',
      lookAt: 'partner',
      leadArm: { reach: targetSelf('belly', { x: 30 }), handShape: 'grip' },
    },
    { atMs: FLING_MS, holdMs: 140, leadArm: ARMS.raised.leadArm },
  ],
  props: [
    {
      name: 'peel',
      art: DROPPED_PEEL,
      size: 110,
      parts: [
        createFlap(1),
        createFlap(-1),
        {
          art: BANANA_FRUIT,
          joint: { x: 0, y: 0.2 },
          keyframes: [
            { atMs: 0, y: -44 },
            { atMs: BITE_MS + 100, moveMs: 140, scaleY: 0 },
          ],
        },
      ],
      keyframes: [
        ...createRetrieval(RETRIEVE_MS, { at: targetSender('leadHand', { y: -4 }), scale: 0.8 }),
        { atMs: BITE_MS, holdMs: 100, degrees: -34 },
        { atMs: TOSS_MS, degrees: 0 },
        {
          atMs: 1180,
          arc: 70,
          holdMs: SLIP_MS - 1180,
          at: targetWorld(20, -14),
          degrees: 360,
          scale: 1,
          scaleY: 0.7,
          layer: 'behind',
        },
        {
          atMs: SLIP_MS + 90,
          ease: 'decelerate',
          holdMs: 60,
          at: targetReceiver('leadFoot', { x: 12, y: 16 }),
          contact: targetReceiver('leadFoot'),
          degrees: 372,
          scaleX: 1.25,
          scaleY: 0.3,
        },
        {
          atMs: PEAK_MS + 100,
          ease: 'linear',
          at: targetWorld(-70, -300),
          degrees: 500,
          scaleX: 1,
          scaleY: 1,
          layer: 'held',
        },
        {
          atMs: 2560,
          arc: 160,
          at: targetReceiver('belly', { x: 40 }),
          contact: targetReceiver('belly'),
          degrees: 740,
        },
        { atMs: 2660, ease: 'decelerate', holdMs: FLING_MS - 2660, scaleX: 1.2, scaleY: 0.5 },
        { atMs: 3380, arc: 110, scaleX: 1, scaleY: 1, at: targetWorld(-420, -330), degrees: 400 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.dust,
      atMs: CRASH_MS,
      at: targetWorld(90, -14),
      count: 5,
      distance: 130,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: SLIP_MS + 60, toMs: SLIP_MS + 140, x: -10, zoom: 1.14 }),
  ...createAccentTracks([
    { atMs: BITE_MS, sound: 'gulp' },
    { atMs: SLIP_MS, sound: 'slideUp', impact: 'tap' },
    { atMs: CRASH_MS, sound: 'thud', impact: 'heavy' },
  ]),
};
