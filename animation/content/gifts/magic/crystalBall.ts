import trophyImage from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import crystalBallImage from '@lobehub/fluent-emoji-3d/assets/1f52e.webp';
import type { PropPart } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { transformShapes } from '../../../engine/shapes/transforms';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawGlow, drawPuff, drawSparkle } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import {
  REACHING_BEHIND,
  createReachBehind,
  createRetrieval,
  createStowing,
} from '../../poses/stowing';
import { createRotatingRays } from '../../props/rays';
import type { GiftArt } from '../giftArt';

const VISION_MS = 1750;
const GRAB_MS = 2750;
const STOW_MS = 3250;
const BALL = targetSender('leadHand', { x: 10, y: -52 });
const VISION = targetWorld(10, -350);
const PALM_UP = positionHand(88, 44, 'flat');

const INNER_LIGHT: PropPart = {
  art: [transformShapes({ y: -7, scale: 0.84 }, drawGlow('#FFC9FF'))],
  keyframes: [
    { atMs: 0, opacity: 0 },
    { atMs: 1000, holdMs: GRAB_MS - 1000, opacity: 1 },
    { atMs: GRAB_MS + 150, opacity: 0 },
  ],
};

export const CRYSTAL_BALL: GiftArt = {
  image: crystalBallImage,
  use: {
    durationMs: 3500,
    keyMs: 2200,
    sender: [
      createReachBehind(140),
      {
        atMs: 440,
        pose: POSES.hold,
        expression: 'determined',
        lookAt: BALL,
        advance: -10,
        leadArm: PALM_UP,
      },
      ...repeatKeyframes(
        { fromMs: 660, toMs: VISION_MS, count: 3 },
        { headDegrees: 8, rearArm: positionHand(48, -16, 'open'), ...LEGS.apart },
        { headDegrees: 3, rearArm: positionHand(32, 18, 'open') },
      ),
      {
        atMs: 2080,
        ease: 'decelerate',
        holdMs: GRAB_MS - 2080,
        pose: POSES.lookUp,
        expression: 'surprised',
        lookAt: VISION,
        leadArm: PALM_UP,
      },
      { atMs: 2950, expression: 'bored', lookAt: 'partner', headDegrees: 0, faceOffsetY: 0 },
      { atMs: STOW_MS, pose: REACHING_BEHIND },
    ],
    receiver: [
      { atMs: 600, holdMs: 300, pose: ARMS.crossed, expression: 'smug', lookAt: BALL },
      { atMs: 1400, holdMs: 350, pose: POSES.leanIn, expression: 'surprised', advance: -10 },
      {
        atMs: 2100,
        holdMs: 200,
        pose: POSES.gasp,
        lookAt: VISION,
        headDegrees: -10,
        faceOffsetY: -6,
      },
      { atMs: 2520, pose: POSES.crouch, expression: 'determined' },
      {
        atMs: GRAB_MS,
        ease: 'decelerate',
        pose: POSES.jump,
        lift: 60,
        leadArm: { aim: VISION, handShape: 'open' },
      },
      {
        atMs: 3040,
        ease: 'accelerate',
        holdMs: 220,
        pose: POSES.shrug,
        expression: 'shy',
        lookAt: 'partner',
      },
    ],
    props: [
      {
        art: drawGlow('#F0A8FF'),
        size: 320,
        entrance: 'fade',
        exit: 'fade',
        keyframes: [
          { atMs: 660, layer: 'behind', at: BALL },
          ...repeatKeyframes(
            { fromMs: 900, toMs: GRAB_MS, count: 3 },
            { scale: 1.3 },
            { scale: 0.9 },
          ),
        ],
      },
      {
        art: crystalBallImage,
        size: 108,
        parts: [INNER_LIGHT],
        keyframes: [...createRetrieval(140, { at: BALL }), ...createStowing(STOW_MS)],
      },
      createRotatingRays({ color: '#E2B3FF', size: 240, at: VISION, fromMs: 2150, toMs: GRAB_MS }),
      {
        art: trophyImage,
        size: 110,
        entrance: 'fade',
        exit: 'cut',
        keyframes: [
          { atMs: VISION_MS, scale: 0.4, opacity: 0.9, at: BALL },
          { atMs: 2100, ease: 'decelerate', holdMs: GRAB_MS - 2100, scale: 1, at: VISION },
        ],
      },
    ],
    effects: [
      {
        type: 'orbit',
        particles: ['#FFF1B8', '#F0A8FF'].map(drawSparkle),
        atMs: 660,
        durationMs: 1200,
        at: BALL,
        count: 4,
        distance: 72,
      },
      {
        ...EFFECTS.dust,
        particles: [drawPuff('#E2B3FF')],
        atMs: GRAB_MS - 40,
        at: VISION,
        count: 5,
        size: 80,
      },
    ],
    timeOfDay: [{ atMs: 700, moveMs: 400, holdMs: GRAB_MS - 700, value: 'night' }],
    camera: createPushIn({ fromMs: 900, toMs: VISION_MS, x: 0 }),
    ...createAccentTracks([
      { atMs: VISION_MS, sound: 'sparkle', impact: 'tap' },
      { atMs: GRAB_MS, sound: 'pop', impact: 'tap' },
    ]),
  },
};
