import basketballImage from '@lobehub/fluent-emoji-3d/assets/1f3c0.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { drawSparkle } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createNodding } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';

const DRIBBLING = { fromMs: 560, toMs: 1460, count: 3 };
const SPIN_MS = 1900;
const FLICK_MS = 2750;
const UNDER_HAND = targetWorld(-40, -110);
const ON_FINGER = targetSender('leadHand', { x: 6, y: -62 });
const LOOK_AT_BALL = { prop: 'ball' };

export const BASKETBALL: GiftArt = {
  image: basketballImage,
  use: {
    durationMs: 3450,
    keyMs: 2300,
    sender: [
      createReachBehind(120),
      {
        atMs: 380,
        pose: LEGS.bent,
        expression: 'determined',
        lookAt: LOOK_AT_BALL,
        advance: -14,
        faceOffsetY: 4,
        leadArm: { reach: targetWorld(-50, -152), handShape: 'open' },
        rearArm: ARMS.out.rearArm,
      },
      ...repeatKeyframes(
        DRIBBLING,
        { squash: 0.05, leadArm: { reach: targetWorld(-50, -118), wristDegrees: 24 } },
        { squash: 0, leadArm: { reach: targetWorld(-50, -152), wristDegrees: 30 } },
      ),
      {
        atMs: SPIN_MS - 100,
        pose: POSES.proud,
        expression: 'happy',
        advance: -30,
        faceOffsetY: -5,
        leadArm: {
          shoulderDegrees: -84,
          elbowDegrees: -34,
          wristDegrees: -50,
          handShape: 'point',
          layer: 'front',
        },
      },
      {
        atMs: 2400,
        holdMs: FLICK_MS - 2400,
        expression: 'smug',
        lookAt: 'partner',
        faceOffsetY: 0,
        ...LEGS.anklesCrossed,
      },
      { atMs: 2900, holdMs: 280, pose: POSES.shrug, expression: 'smug' },
    ],
    receiver: [
      {
        atMs: 500,
        pose: ARMS.out,
        expression: 'determined',
        lookAt: LOOK_AT_BALL,
        advance: -20,
        ...LEGS.bent,
      },
      ...createNodding({ fromMs: 740, toMs: 1280, count: 2 }),
      {
        atMs: 1650,
        moveMs: 180,
        holdMs: 120,
        pose: POSES.lunge,
        advance: 6,
        leadArm: { aim: UNDER_HAND, handShape: 'open' },
      },
      { atMs: 2200, holdMs: 500, pose: POSES.gasp, advance: -16 },
      { atMs: 3000, holdMs: 200, pose: POSES.facepalm },
    ],
    props: [
      {
        name: LOOK_AT_BALL.prop,
        art: basketballImage,
        size: 84,
        exit: 'cut',
        keyframes: [
          ...createRetrieval(120, { at: targetSender('leadHand', { x: 10, y: 42 }) }),
          { atMs: 380, at: UNDER_HAND },
          ...repeatKeyframes(
            DRIBBLING,
            { ease: 'accelerate', scaleY: 0.84, at: targetWorld(-34, -30) },
            { ease: 'decelerate', scaleY: 1, at: UNDER_HAND },
          ),
          { atMs: SPIN_MS, arc: 130, degrees: 180, at: ON_FINGER },
          { atMs: FLICK_MS, ease: 'linear', degrees: 1400 },
          { atMs: 3350, arc: 200, degrees: 1700, layer: 'behind', at: targetWorld(-410, -220) },
        ],
      },
    ],
    effects: [
      {
        type: 'orbit',
        particles: [drawSparkle('#FFF1B8')],
        atMs: SPIN_MS,
        durationMs: FLICK_MS - SPIN_MS,
        at: ON_FINGER,
        size: 26,
        distance: 54,
        lifetimeMs: 400,
      },
    ],
    camera: createPushIn({ fromMs: 2100, toMs: FLICK_MS, x: 0, zoom: 1.18 }),
    ...createAccentTracks([
      ...repeatKeyframes({ fromMs: 560, toMs: 1280, count: 3 }, { sound: 'thud', impact: 'tap' }),
      { atMs: SPIN_MS, sound: 'sparkle' },
    ]),
  },
};
