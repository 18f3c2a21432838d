import sunImage from '@lobehub/fluent-emoji-3d/assets/1f31e.webp';
import alarmClockImage from '@lobehub/fluent-emoji-3d/assets/23f0.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling, createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { ActionArt } from '../actionArt';
import { ON_RECEIVER_HEAD, WORN_NIGHTCAP } from './bedtime';
import { createRinging, createRingWaves } from './ringing';

const RING_MS = 950;
const WAKE_MS = 1350;
const STRETCH_MS = 2150;
const END_MS = 2950;

const ZENITH = targetWorld(4, -358);
const CLOCK_ON_PALM = targetSender('leadHand', { x: 18, y: -52 });

export const GOOD_MORNING: ActionArt = {
  icon: sunImage,
  durationMs: 3300,
  keyMs: STRETCH_MS,
  sender: [
    {
      atMs: 400,
      holdMs: 300,
      pose: POSES.offer,
      expression: 'smug',
      advance: -24,
      leadArm: positionHand(88, 30, 'open'),
    },
    {
      atMs: RING_MS,
      ease: 'anticipate',
      expression: 'laughing',
      advance: -6,
      torsoDegrees: -4,
      leadArm: positionHand(104, 20, 'open'),
    },
    ...createTrembling({ fromMs: RING_MS + 60, toMs: 1650, count: 5 }),
    {
      atMs: 1950,
      ease: 'overshoot',
      holdMs: 380,
      rootDegrees: 0,
      rearArm: ARMS.raised.rearArm,
      ...LEGS.heelUp,
    },
    { atMs: 2520, pose: POSES.wave },
    ...createWaving({ fromMs: 2640, toMs: 3000, count: 2 }),
  ],
  receiver: [
    {
      atMs: 300,
      pose: POSES.sad,
      expression: 'asleep',
      advance: -20,
      headDegrees: -12,
      torsoDegrees: 0,
    },
    { atMs: 720, squash: -0.03 },
    { atMs: WAKE_MS - 170, squash: 0.06 },
    {
      atMs: WAKE_MS,
      ease: 'decelerate',
      holdMs: 80,
      pose: POSES.jump,
      expression: 'surprised',
      lift: 56,
    },
    { atMs: 1640, ease: 'accelerate', holdMs: 100, pose: POSES.land, expression: 'sleepy' },
    {
      atMs: STRETCH_MS,
      holdMs: 200,
      pose: ARMS.flexed,
      squash: -0.07,
      torsoDegrees: -6,
      headDegrees: -8,
    },
    {
      atMs: 2600,
      ease: 'overshoot',
      holdMs: END_MS - 2600,
      pose: POSES.wave,
      expression: 'laughing',
    },
  ],
  props: [
    createRotatingRays({
      color: '#FFD84D',
      size: 230,
      at: ZENITH,
      fromMs: 1950,
      toMs: END_MS,
    }),
    {
      art: sunImage,
      size: 134,
      keyframes: [
        { atMs: WAKE_MS + 60, layer: 'behind', scale: 0.5, degrees: -40, at: targetWorld(4, -230) },
        {
          atMs: 1900,
          ease: 'overshoot',
          holdMs: END_MS - 1900,
          scale: 1,
          degrees: 0,
          at: ZENITH,
        },
      ],
    },
    {
      art: alarmClockImage,
      size: 100,
      keyframes: [
        { atMs: 380, holdMs: RING_MS - 430, at: CLOCK_ON_PALM },
        ...createRinging({ fromMs: RING_MS, toMs: 1650, count: 7 }),
        { atMs: 1750, holdMs: 560, degrees: 0, scale: 1 },
      ],
    },
    {
      ...WORN_NIGHTCAP,
      exit: 'fade',
      keyframes: [
        { atMs: 240, holdMs: WAKE_MS - 300, at: ON_RECEIVER_HEAD },
        { atMs: 1800, arc: 80, degrees: 140, scale: 0.6, at: targetWorld(320, -330) },
      ],
    },
  ],
  effects: [RING_MS, RING_MS + 260, RING_MS + 520].map(atMs =>
    createRingWaves(atMs, CLOCK_ON_PALM),
  ),
  timeOfDay: [
    { atMs: 280, value: 'night' },
    { atMs: WAKE_MS + 300, moveMs: 260, holdMs: 2700 - WAKE_MS, value: 'day' },
  ],
  haptics: [
    { atMs: RING_MS, type: 'heavy' },
    { atMs: WAKE_MS, type: 'light' },
  ],
};
