import teddyBearImage from '@lobehub/fluent-emoji-3d/assets/1f9f8.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetSender } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { FINGER_ON_LIPS } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import {
  REACHING_BEHIND,
  createReachBehind,
  createRetrieval,
  createStowing,
} from '../../poses/stowing';
import type { GiftArt } from '../giftArt';

const HUG_MS = 950;
const WAKE_MS = 2850;
const STOW_MS = 3250;
const SQUEEZING: PoseSpec = {
  expression: 'content',
  headDegrees: 12,
  leadArm: positionHand(80, 36, 'curled'),
  rearArm: positionHand(34, 36, 'flat'),
};

export const TEDDY_BEAR: GiftArt = {
  image: teddyBearImage,
  use: {
    durationMs: 3500,
    keyMs: 1250,
    sender: [
      createReachBehind(140),
      {
        atMs: 460,
        holdMs: 200,
        pose: POSES.offer,
        lookAt: LEAD_HAND,
        leadArm: positionHand(92, 10, 'grip'),
      },
      { atMs: HUG_MS, pose: SQUEEZING, squash: 0.05 },
      { atMs: 1250, squash: 0, torsoDegrees: -6, ...LEGS.heelUp },
      { atMs: 1600, expression: 'sleepy', torsoDegrees: 0, headDegrees: -8, squash: -0.04 },
      { atMs: 1950, pose: SQUEEZING, expression: 'asleep', squash: 0.03, ...LEGS.sitting },
      { atMs: WAKE_MS - 120, headDegrees: 18, squash: 0 },
      {
        atMs: WAKE_MS,
        ease: 'decelerate',
        holdMs: 100,
        expression: 'surprised',
        lookAt: 'partner',
        headDegrees: -8,
      },
      { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'shy' },
    ],
    receiver: [
      { atMs: 600, expression: 'happy', lookAt: targetPartner('leadHand') },
      { atMs: 1200, holdMs: 400, pose: POSES.adore, expression: 'happy', lookAt: 'partner' },
      {
        atMs: 2200,
        holdMs: 550,
        pose: POSES.leanIn,
        expression: 'kissing',
        advance: 16,
        faceOffsetY: 5,
        rearArm: FINGER_ON_LIPS,
      },
      { atMs: 3050, holdMs: 200, pose: POSES.whistle, advance: 0 },
    ],
    props: [
      {
        art: teddyBearImage,
        size: 124,
        keyframes: [
          ...createRetrieval(140, { at: targetSender('leadHand', { x: 18, y: -24 }) }),
          { atMs: 660, degrees: 10 },
          {
            atMs: HUG_MS,
            degrees: -12,
            scaleX: 0.86,
            scaleY: 1.06,
            at: targetSender('chest', { x: 56, y: 14 }),
          },
          { atMs: 1400, holdMs: WAKE_MS - 1300, scaleX: 0.96, scaleY: 1 },
          ...createStowing(STOW_MS, LEAD_HAND),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.snore,
        atMs: 1800,
        durationMs: 500,
        at: targetSender('headTop', { x: 50, y: -20 }),
        size: 56,
        lifetimeMs: 700,
      },
    ],
    camera: createPushIn({ fromMs: 1100, toMs: 2700, x: -10 }),
    ...createAccentTracks([
      { atMs: HUG_MS, sound: 'squeak', impact: 'tap' },
      { atMs: WAKE_MS, sound: 'pop' },
    ]),
  },
};
