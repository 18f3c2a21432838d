import cloverImage from '@lobehub/fluent-emoji-3d/assets/1f340.webp';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARM_HOLDING_OUT, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { RAINBOW } from '../../props/weather';
import type { ActionArt } from '../actionArt';

const GRIP_MS = 560;
const PLUCK_MS = 1050;
const HAND_OVER_MS = 1650;
const RAINBOW_MS = 2050;
const END_MS = 2900;

const STEM = targetWorld(-34, -46);

export const GOOD_LUCK: ActionArt = {
  icon: cloverImage,
  durationMs: 3250,
  keyMs: 2400,
  sender: [
    { atMs: 280, pose: POSES.gasp, expression: 'starstruck', faceOffsetY: 7 },
    {
      atMs: GRIP_MS,
      pose: LEGS.squatting,
      expression: 'determined',
      torsoDegrees: 4,
      headDegrees: -10,
      leadArm: { reach: STEM },
    },
    { atMs: PLUCK_MS - 160, expression: 'hurt', torsoDegrees: -7, rearArm: ARMS.wide.rearArm },
    {
      atMs: PLUCK_MS,
      ease: 'decelerate',
      pose: POSES.cheer,
      lift: 20,
      advance: -16,
      leadArm: positionHand(106, -30),
    },
    { atMs: 1260, ease: 'accelerate', pose: POSES.land, leadArm: ARM_HOLDING_OUT },
    {
      atMs: HAND_OVER_MS - 120,
      holdMs: 160,
      pose: POSES.offer,
      advance: 6,
      leadArm: { reach: targetWorld(-12, -130) },
    },
    {
      atMs: RAINBOW_MS + 100,
      ease: 'overshoot',
      holdMs: END_MS - RAINBOW_MS - 100,
      pose: POSES.thumbUp,
      advance: -24,
    },
  ],
  receiver: [
    { atMs: 520, holdMs: 380, pose: POSES.think, faceOffsetY: 7, headDegrees: 5 },
    { atMs: PLUCK_MS + 80, ease: 'overshoot', holdMs: 220, pose: POSES.gasp },
    {
      atMs: HAND_OVER_MS,
      holdMs: 40,
      pose: POSES.offer,
      leadArm: { reach: targetPartner('leadHand', { x: 26 }), handShape: 'fist' },
    },
    {
      atMs: RAINBOW_MS,
      ease: 'overshoot',
      pose: POSES.proud,
      expression: 'starstruck',
      advance: -14,
      leadArm: positionHand(112, -16),
    },
    ...createBouncing({ fromMs: 2250, toMs: END_MS, count: 2 }),
  ],
  props: [
    {
      art: RAINBOW,
      size: 620,
      exit: 'fade',
      keyframes: [
        {
          atMs: RAINBOW_MS,
          holdMs: END_MS - RAINBOW_MS,
          layer: 'behind',
          at: targetWorld(0, -160),
        },
      ],
    },
    {
      art: cloverImage,
      size: 110,
      pivot: { x: 0.06, y: 0.34 },
      keyframes: [
        { atMs: 200, holdMs: GRIP_MS - 200, scale: 0.8, at: targetWorld(STEM.x + 10, -12) },
        { atMs: PLUCK_MS - 160, scaleY: 1.3, degrees: -10 },
        {
          atMs: PLUCK_MS,
          ease: 'decelerate',
          holdMs: HAND_OVER_MS - PLUCK_MS - 60,
          scale: 1,
          scaleY: 1,
          degrees: 14,
          at: targetSender('leadHand'),
        },
        {
          atMs: HAND_OVER_MS + 40,
          holdMs: END_MS - HAND_OVER_MS - 40,
          degrees: -6,
          at: targetReceiver('leadHand'),
          contact: targetSender('leadHand'),
        },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.dust, atMs: PLUCK_MS - 140, at: targetWorld(STEM.x, -8) },
    {
      ...EFFECTS.sparkles,
      atMs: HAND_OVER_MS,
      at: targetReceiver('leadHand', { y: -50 }),
      count: 5,
      distance: 66,
      lifetimeMs: 500,
    },
  ],
  haptics: [
    { atMs: PLUCK_MS - 140, type: 'light' },
    { atMs: RAINBOW_MS, type: 'success' },
  ],
};
