import giftBoxImage from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import type { Clip, ImageAsset } from '../clips/clip';
import { targetReceiver, targetSender, targetStage } from '../clips/targets';
import { EFFECTS } from '../effects/effects';
import { LEGS } from '../poses/limbs';
import { POSES } from '../poses/poses';

const GIFT_SIZE = 100;
const BOX_SIZE = 88;
const ON_PALM = { x: 14, y: -34 };
const ON_DISPLAY = { x: 20, y: -48 };
const IN_ARMS = { x: 10, y: 16 };

/** The sender carries a wrapped box over, and it opens in the receiver's arms. */
export function createFriendHandOver(image: ImageAsset): Clip {
  const openMs = 1750;
  return {
    durationMs: 3200,
    keyMs: 2150,
    sender: [
      { atMs: 280, ease: 'overshoot', pose: POSES.hold, expression: 'happy' },
      { atMs: 760, advance: 40, headDegrees: -4, faceOffsetY: 0 },
      { atMs: 1040, holdMs: 220, pose: POSES.offer, leadArm: { reach: targetStage(10, -134) } },
      { atMs: 1650, holdMs: 200, pose: POSES.shy, advance: 0 },
      { atMs: 2100, ease: 'overshoot', holdMs: 700, pose: POSES.pleased },
    ],
    receiver: [
      { atMs: 560, moveMs: 240, ease: 'overshoot', holdMs: 240, pose: POSES.gasp },
      {
        atMs: 1140,
        holdMs: 120,
        pose: POSES.offer,
        advance: -6,
        leadArm: { reach: targetStage(38, -134) },
      },
      { atMs: 1560, pose: POSES.hold, expression: 'surprised' },
      { atMs: openMs, squash: 0.08, ...LEGS.bent },
      {
        atMs: 2050,
        ease: 'decelerate',
        pose: POSES.present,
        expression: 'starstruck',
        advance: -16,
        lift: 26,
        squash: -0.04,
        ...LEGS.jumping,
      },
      { atMs: 2280, ease: 'accelerate', lift: 0, squash: 0.07, ...LEGS.bent },
      { atMs: 2520, holdMs: 380, expression: 'loving', squash: 0, ...LEGS.heelUp },
    ],
    props: [
      {
        art: giftBoxImage,
        size: BOX_SIZE,
        exit: 'cut',
        keyframes: [
          { atMs: 280, holdMs: 480, at: targetSender('chest', IN_ARMS) },
          { atMs: 1040, holdMs: 220, at: targetSender('leadHand', ON_PALM) },
          { atMs: 1560, at: targetReceiver('chest', IN_ARMS) },
          { atMs: openMs, scaleX: 1.2, scaleY: 0.75 },
        ],
      },
      {
        art: image,
        size: GIFT_SIZE,
        entrance: 'cut',
        keyframes: [
          { atMs: openMs, scale: 0.5, at: targetReceiver('chest', IN_ARMS) },
          {
            atMs: 2050,
            ease: 'overshoot',
            holdMs: 850,
            scale: 1,
            at: targetReceiver('leadHand', ON_DISPLAY),
          },
        ],
      },
    ],
    effects: [{ ...EFFECTS.confettiBurst, atMs: openMs, at: targetReceiver('chest', { y: -30 }) }],
    haptics: [{ atMs: openMs, type: 'success' }],
  };
}

/** A wrapped box drops into the sender's arms and opens there. */
export function createSelfHandOver(image: ImageAsset): Clip {
  const catchMs = 760;
  const openMs = 1250;
  return {
    durationMs: 2600,
    keyMs: 1700,
    sender: [
      {
        atMs: 300,
        holdMs: 300,
        pose: POSES.welcome,
        expression: 'surprised',
        headDegrees: -12,
        faceOffsetY: -6,
      },
      { atMs: catchMs + 80, pose: POSES.hold, expression: 'laughing', squash: 0.12, ...LEGS.bent },
      { atMs: 1100, ease: 'overshoot', holdMs: 150, pose: POSES.hold, expression: 'happy' },
      {
        atMs: 1600,
        ease: 'overshoot',
        holdMs: 680,
        pose: POSES.present,
        expression: 'starstruck',
        ...LEGS.heelUp,
      },
    ],
    props: [
      {
        art: giftBoxImage,
        size: BOX_SIZE,
        exit: 'cut',
        keyframes: [
          { atMs: 250, holdMs: 130, degrees: 24, at: targetSender('ground', { x: 110, y: -400 }) },
          {
            atMs: catchMs,
            ease: 'accelerate',
            holdMs: 320,
            degrees: 0,
            at: targetSender('chest', IN_ARMS),
          },
          { atMs: openMs, scaleX: 1.2, scaleY: 0.75 },
        ],
      },
      {
        art: image,
        size: GIFT_SIZE,
        entrance: 'cut',
        keyframes: [
          { atMs: openMs, scale: 0.5, at: targetSender('chest', IN_ARMS) },
          { atMs: 1600, arc: 50, holdMs: 680, scale: 1, at: targetSender('leadHand', ON_DISPLAY) },
        ],
      },
    ],
    effects: [
      { ...EFFECTS.confettiBurst, atMs: openMs, at: targetSender('chest', { x: 30, y: -30 }) },
    ],
    haptics: [{ atMs: openMs, type: 'success' }],
  };
}
