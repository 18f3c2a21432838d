import crownImage from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import { fillPath, listShapes, strokePath } from '../../../engine/shapes/namedShapes';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import { createRotatingRays } from '../../props/rays';
import type { GiftArt } from '../giftArt';
import { FLICKING_UP, TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const TOSS_MS = 620;
const LANDING_MS = 1120;
const SLIP_MS = 2640;
const CATCH_MS = 2900;
const STOW_MS = 3280;

const CAPE = listShapes({
  cloth: fillPath(
    'M-18 -42H18Q38 -10 46 34H-46Q-38 -10 -18 -42Z',
    createVerticalGradient('#8E1238', '#E0284F'),
  ),
  trim: strokePath('M-44 34Q0 42 44 34', '#FFFFFF', 9),
});
const ON_PALM = targetSender('leadHand', { x: 12, y: -8 });

export const CROWN: GiftArt = {
  image: crownImage,
  use: {
    durationMs: 3500,
    keyMs: 2000,
    sender: [
      ...createTakingOut({ lookAt: { prop: 'crown' }, leadArm: positionHand(92, 20, 'flat') }),
      {
        atMs: TOSS_MS - 60,
        expression: 'determined',
        squash: 0.05,
        leadArm: positionHand(86, 40, 'flat'),
      },
      {
        atMs: 760,
        ease: 'decelerate',
        holdMs: LANDING_MS - 760,
        expression: 'surprised',
        squash: 0,
        faceOffsetY: -6,
        leadArm: FLICKING_UP,
      },
      {
        atMs: LANDING_MS + 90,
        ease: 'decelerate',
        pose: ARMS.out,
        expression: 'content',
        squash: 0.08,
      },
      { atMs: 1480, ease: 'overshoot', holdMs: 140, pose: POSES.proud, lookAt: 'partner' },
      { atMs: 1800, pose: POSES.wave, expression: 'smug', rearArm: ARMS.onHips.rearArm },
      ...createWaving({ fromMs: 1940, toMs: 2380, count: 2 }),
      { atMs: SLIP_MS, pose: POSES.bow, torsoDegrees: 12 },
      {
        atMs: CATCH_MS,
        holdMs: 160,
        pose: LEGS.lunging,
        expression: 'scared',
        lookAt: { prop: 'crown' },
        leadArm: positionHand(92, 34, 'flat'),
      },
      { ...createLeadReachBehind(STOW_MS), expression: 'shy' },
    ],
    receiver: [
      { atMs: 480, moveMs: 240, pose: WATCHING_POSES.curious, lookAt: { prop: 'crown' } },
      { atMs: 900, holdMs: 400, pose: POSES.gasp, headDegrees: -10, faceOffsetY: -6 },
      { atMs: 1800, holdMs: 700, pose: POSES.bow, advance: -20, torsoDegrees: 18, ...LEGS.oneKnee },
      { atMs: 2780, expression: 'surprised', torsoDegrees: -6, headDegrees: -8, faceOffsetY: -4 },
      { atMs: 3100, holdMs: 160, pose: POSES.giggle },
    ],
    props: [
      createRotatingRays({
        color: '#FFD84D',
        size: 400,
        at: targetSender('forehead'),
        fromMs: 1340,
        toMs: 2500,
      }),
      {
        art: CAPE,
        size: 190,
        pivot: { x: 0, y: -0.42 },
        keyframes: [
          {
            atMs: LANDING_MS + 100,
            layer: 'behind',
            scale: 0.3,
            at: targetSender('chest', { x: -4, y: -30 }),
          },
          ...repeatKeyframes(
            { fromMs: 1480, toMs: 2700, count: 2 },
            { scale: 1, degrees: 8 },
            { degrees: -2 },
          ),
          ...createStowing(STOW_MS),
        ],
      },
      {
        name: 'crown',
        art: crownImage,
        size: 140,
        pivot: { x: 0, y: 0.42 },
        worn: { by: 'sender', suitsReligiousHeadwear: true },
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: ON_PALM, scale: 0.8 }),
          { atMs: TOSS_MS },
          {
            atMs: LANDING_MS,
            arc: 110,
            scale: 1,
            degrees: 360,
            at: targetSender('headTop', { y: 16 }),
          },
          { atMs: 1480, holdMs: 900, degrees: 351 },
          { atMs: SLIP_MS, degrees: 386 },
          { atMs: CATCH_MS, arc: 40, scale: 0.8, degrees: 360, at: ON_PALM },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.sparkles,
        atMs: LANDING_MS,
        durationMs: 1200,
        at: targetSender('headTop', { y: -30 }),
        count: 4,
        distance: 84,
      },
    ],
    camera: createPushIn({ x: -10, y: -212, zoom: 1.1, fromMs: 1500, toMs: 2800 }),
    ...createAccentTracks([
      { atMs: LANDING_MS, sound: 'fanfare', impact: 'light' },
      { atMs: SLIP_MS, sound: 'slideDown' },
    ]),
  },
};
