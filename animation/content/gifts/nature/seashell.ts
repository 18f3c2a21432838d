import seashellImage from '@lobehub/fluent-emoji-3d/assets/1f41a.webp';
import {
  targetPartner,
  targetReceiver,
  targetSelf,
  targetSender,
} from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawConfetti } from '../../effects/particleArt';
import { createTurn } from '../../pets/pet';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createShakingOff } from '../../poses/slapstickMoves';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';

const SPLASH_MS = 2150;
const STOW_MS = 3200;

export const SEASHELL: GiftArt = {
  image: seashellImage,
  use: {
    durationMs: 3500,
    keyMs: 1100,
    sender: [
      createReachBehind(140),
      {
        atMs: 400,
        holdMs: 100,
        pose: POSES.offer,
        lookAt: LEAD_HAND,
        leadArm: positionHand(92, 6, 'grip'),
      },
      {
        atMs: 760,
        expression: 'content',
        headDegrees: 9,
        headTurn: 0,
        leadArm: { reach: targetSelf('ear', { x: 28, y: 34 }) },
        rearArm: HAND_ON_HEART,
      },
      { atMs: 1100, torsoDegrees: -7 },
      { atMs: 1450, torsoDegrees: 2 },
      {
        atMs: 1800,
        holdMs: 420,
        pose: POSES.offer,
        lookAt: 'partner',
        advance: -14,
        leadArm: positionHand(100, -14, 'grip'),
      },
      {
        atMs: 2400,
        holdMs: 440,
        expression: 'surprised',
        torsoDegrees: -6,
        rearArm: POSES.giggle.rearArm,
      },
      { atMs: STOW_MS, holdMs: 100, pose: POSES.whistle },
    ],
    receiver: [
      { atMs: 700, holdMs: 600, pose: POSES.think, lookAt: targetPartner('leadHand') },
      {
        atMs: 1900,
        holdMs: SPLASH_MS - 1900,
        pose: ARMS.behindBack,
        expression: 'content',
        advance: -14,
        torsoDegrees: 8,
      },
      { atMs: SPLASH_MS + 120, ease: 'decelerate', holdMs: 280, pose: POSES.recoil, headTurn: 1 },
      ...createShakingOff({ fromMs: 2640, toMs: 2920, count: 2 }),
      { atMs: 3100, holdMs: 200, pose: POSES.drenched, lookAt: 'partner', headTurn: 1 },
    ],
    props: [
      {
        art: seashellImage,
        size: 92,
        pivot: { x: 0, y: 0.36 },
        keyframes: [
          ...createRetrieval(140, { at: LEAD_HAND, scaleX: -1 }),
          createTurn(1620, 'right'),
          { atMs: 1800, degrees: -24 },
          { atMs: SPLASH_MS, moveMs: 100, scaleX: 0.84 },
          { atMs: 2500, ease: 'elastic', scaleX: 1 },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      {
        type: 'rise',
        particles: ['#1F7FE0', '#FFFFFF'].map(drawConfetti),
        atMs: 720,
        durationMs: 500,
        at: targetSender('leadHand', { x: 20, y: -84 }),
        count: 4,
        size: 44,
        spread: 40,
        lifetimeMs: 600,
      },
      {
        ...EFFECTS.waterStream,
        atMs: SPLASH_MS - 100,
        durationMs: 420,
        at: targetSender('leadHand', { x: 24, y: -30 }),
        to: targetReceiver('nose'),
        size: 30,
        distance: 14,
        lifetimeMs: 200,
      },
      { ...EFFECTS.splash, atMs: 2640, at: targetReceiver('head'), distance: 150 },
    ],
    camera: createPushIn({ fromMs: 900, toMs: 2500, x: 0 }),
    ...createAccentTracks([
      { atMs: 800, sound: 'whoosh' },
      { atMs: SPLASH_MS, sound: 'splash', impact: 'light' },
    ]),
  },
};
