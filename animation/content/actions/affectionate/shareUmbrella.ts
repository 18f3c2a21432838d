import umbrellaImage from '@lobehub/fluent-emoji-3d/assets/2614.webp';
import type { Effect } from '../../../engine/clips/format/clip';
import { targetPartner, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createDimming } from '../../props/dimming';
import { RAIN_STREAKS, WIDE_UMBRELLA } from '../../props/weather';
import type { ActionArt } from '../actionArt';

const OPEN_MS = 1000;
const HUDDLE_MS = 1750;
const END_MS = 3000;
const GRIP = targetWorld(0, -140);
const RAIN = {
  type: 'fall',
  particles: [RAIN_STREAKS],
  size: 84,
  lifetimeMs: 460,
} satisfies Partial<Effect>;
const NESTLING = { fromMs: 2100, toMs: END_MS, count: 2 };

export const SHARE_UMBRELLA: ActionArt = {
  icon: umbrellaImage,
  durationMs: 3400,
  keyMs: 2400,
  sender: [
    { atMs: 300, holdMs: 120, pose: POSES.lookUp, ...ARMS.shrugging },
    {
      atMs: OPEN_MS - 220,
      pose: POSES.crouch,
      expression: 'determined',
      advance: 10,
      leadArm: { reach: GRIP },
    },
    {
      atMs: OPEN_MS,
      ease: 'overshoot',
      holdMs: 300,
      pose: POSES.pleased,
      expression: 'winking',
      advance: 24,
      leadArm: { reach: GRIP, handShape: 'fist' },
    },
    {
      atMs: HUDDLE_MS,
      expression: 'happy',
      advance: 42,
      torsoDegrees: 0,
      rearArm: ARMS.behindBack.rearArm,
    },
    ...repeatKeyframes(
      NESTLING,
      { expression: 'content', headDegrees: 6, squash: 0.03 },
      { headDegrees: 2, squash: 0 },
    ),
  ],
  receiver: [
    { atMs: 300, pose: POSES.cower, expression: 'sad', advance: -50, ...ARMS.crossed },
    ...createTrembling({ fromMs: 380, toMs: OPEN_MS, count: 5 }),
    { atMs: 1200, holdMs: 120, pose: POSES.lookUp, expression: 'surprised' },
    {
      atMs: HUDDLE_MS,
      pose: POSES.stand,
      expression: 'shy',
      advance: 40,
      leadArm: { reach: targetPartner('leadHand', { y: -18 }) },
    },
    ...repeatKeyframes(
      NESTLING,
      {
        expression: 'loving',
        headDegrees: 5,
        squash: 0.03,
        rearArm: positionHand(0, 0, 'open'),
        ...LEGS.heelUp,
      },
      { headDegrees: 1, squash: 0 },
    ),
  ],
  props: [
    createDimming(20, 3350, 0.55),
    {
      art: WIDE_UMBRELLA,
      size: 500,
      pivot: { x: 0, y: 0.22 },
      keyframes: [
        { atMs: OPEN_MS - 240, scale: 0.7, scaleX: 0.14, at: GRIP },
        { atMs: OPEN_MS - 100, scale: 1 },
        { atMs: OPEN_MS + 100, ease: 'overshoot', scaleX: 1, degrees: 3 },
        { atMs: HUDDLE_MS, holdMs: END_MS - HUDDLE_MS - 60, degrees: 0 },
        { atMs: END_MS + 100, scaleX: 0.14 },
      ],
    },
  ],
  effects: [
    {
      ...RAIN,
      durationMs: OPEN_MS - 200,
      at: targetWorld(150, -470),
      count: 5,
      distance: 380,
      spread: 280,
    },
    ...[-270, 270].map(x => ({
      ...RAIN,
      atMs: OPEN_MS - 300,
      at: targetWorld(x, -420),
      count: 5,
      distance: 400,
      spread: 50,
    })),
    { ...EFFECTS.heart, atMs: NESTLING.fromMs, at: targetWorld(0, -296), size: 56, distance: 14 },
  ],
  haptics: [
    { atMs: OPEN_MS, type: 'light' },
    { atMs: HUDDLE_MS, type: 'selection' },
  ],
};
