import basketballImage from '@lobehub/fluent-emoji-3d/assets/1f3c0.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { drawSparkle } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const DRIBBLING = { fromMs: 480, toMs: 1560, count: 4 };
const UNDER_HAND = targetWorld(-30, -112);
const ON_FINGER = targetSender('leadHand', { x: 8, y: -58 });

export const BASKETBALL: GiftArt = {
  image: basketballImage,
  use: {
    durationMs: 3300,
    keyMs: 2400,
    sender: [
      {
        atMs: 300,
        expression: 'determined',
        faceOffsetY: 4,
        leadArm: { reach: targetWorld(-40, -152), handShape: 'open' },
        rearArm: ARMS.out.rearArm,
        ...LEGS.bent,
      },
      ...repeatKeyframes(
        DRIBBLING,
        { squash: 0.05, leadArm: { reach: targetWorld(-40, -116), wristDegrees: 24 } },
        { squash: 0, leadArm: { reach: targetWorld(-40, -152), wristDegrees: 30 } },
      ),
      {
        atMs: 1860,
        pose: POSES.proud,
        expression: 'surprised',
        faceOffsetY: -5,
        leadArm: {
          shoulderDegrees: -84,
          elbowDegrees: -34,
          wristDegrees: -50,
          handShape: 'point',
          layer: 'front',
        },
      },
      { atMs: 2400, expression: 'smug', headTurn: -0.4, faceOffsetY: 0 },
      { atMs: 2700, holdMs: 260, expression: 'winking', ...LEGS.heelUp },
    ],
    props: [
      {
        art: basketballImage,
        size: 80,
        keyframes: [
          { atMs: 300, at: UNDER_HAND },
          ...repeatKeyframes(
            DRIBBLING,
            { ease: 'accelerate', scaleY: 0.86, at: targetWorld(-26, -30) },
            { ease: 'decelerate', scaleY: 1, at: UNDER_HAND },
          ),
          { atMs: 1960, arc: 110, degrees: 180, at: ON_FINGER },
          { atMs: 2960, ease: 'linear', degrees: 1500 },
        ],
      },
    ],
    effects: [
      {
        type: 'orbit',
        particles: [drawSparkle('#FFF1B8')],
        atMs: 1960,
        durationMs: 1050,
        at: ON_FINGER,
        size: 26,
        distance: 52,
        lifetimeMs: 400,
      },
    ],
    haptics: repeatKeyframes({ fromMs: 480, toMs: 1406, count: 4 }, { type: 'selection' }),
  },
};
