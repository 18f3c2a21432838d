import rockImage from '@lobehub/fluent-emoji-3d/assets/1faa8.webp';
import scissorsImage from '@lobehub/fluent-emoji-3d/assets/2702-fe0f.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Effect, HapticKeyframe } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing, createJump } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { PAPER_SHEET } from './props/paper';

const COUNTING = { fromMs: 380, toMs: 1130, count: 3 };
const REVEAL_MS = 1400;
const LEAP_MS = 1800;
const SMASH_MS = 2100;

const CALLS = [
  { atMs: 460, art: rockImage },
  { atMs: 760, art: PAPER_SHEET },
  { atMs: 1060, art: scissorsImage },
];

function createCountAndReveal(handShape: 'fist' | 'peace'): ActorKeyframe[] {
  return [
    {
      atMs: 240,
      expression: 'determined',
      advance: -44,
      torsoDegrees: 6,
      rearArm: ARMS.onHips.rearArm,
      ...LEGS.apart,
    },
    ...repeatKeyframes(
      COUNTING,
      { squash: -0.03, leadArm: { shoulderDegrees: -66, elbowDegrees: -76, layer: 'front' } },
      { ease: 'accelerate', squash: 0.06, leadArm: { shoulderDegrees: -36, elbowDegrees: -36 } },
    ),
    {
      atMs: REVEAL_MS - 100,
      squash: -0.04,
      torsoDegrees: -9,
      leadArm: { shoulderDegrees: -76, elbowDegrees: -76 },
    },
    {
      atMs: REVEAL_MS,
      ease: 'accelerate',
      squash: 0,
      torsoDegrees: 4,
      headDegrees: -6,
      leadArm: { shoulderDegrees: -60, elbowDegrees: -26, handShape },
    },
  ];
}

export const ROCK_PAPER_SCISSORS: ActionArt = {
  icon: scissorsImage,
  durationMs: 3400,
  keyMs: LEAP_MS - 20,
  sender: [
    ...createCountAndReveal('fist'),
    { atMs: LEAP_MS, moveMs: 200, expression: 'laughing', torsoDegrees: -2 },
    { atMs: SMASH_MS, arc: 50, holdMs: 100, pose: POSES.lunge, advance: 30 },
    ...createJump(2640),
    { atMs: 3000, holdMs: 120, pose: POSES.proud, advance: 10 },
  ],
  receiver: [
    ...createCountAndReveal('peace'),
    {
      atMs: LEAP_MS,
      moveMs: 200,
      holdMs: SMASH_MS - LEAP_MS,
      expression: 'scared',
      torsoDegrees: -2,
      faceOffsetY: 4,
    },
    { atMs: SMASH_MS + 70, holdMs: 120, pose: POSES.recoil },
    {
      atMs: 2540,
      ease: 'accelerate',
      pose: POSES.sad,
      expression: 'crying',
      headDegrees: -10,
      ...LEGS.kneeling,
    },
    ...createBouncing({ fromMs: 2640, toMs: 3040, count: 2 }),
  ],
  props: [
    {
      art: scissorsImage,
      size: 92,
      keyframes: [
        {
          atMs: REVEAL_MS + 120,
          holdMs: SMASH_MS - REVEAL_MS - 120,
          at: targetReceiver('leadHand', { x: 22, y: -62 }),
          degrees: 140,
        },
        {
          atMs: 2500,
          ease: 'bounce',
          holdMs: 500,
          at: targetWorld(50, -20),
          degrees: 90,
          scaleX: 0.5,
        },
      ],
    },
    {
      art: rockImage,
      size: 88,
      keyframes: [
        { atMs: REVEAL_MS + 120, at: targetSender('leadHand', { x: 20, y: -58 }) },
        {
          atMs: SMASH_MS,
          moveMs: SMASH_MS - LEAP_MS,
          arc: 120,
          holdMs: 160,
          at: targetWorld(46, -210),
          degrees: 40,
        },
      ],
    },
  ],
  effects: [
    ...CALLS.map(({ atMs, art }): Effect => ({
      type: 'pop',
      particles: [art],
      atMs,
      at: targetWorld(0, -330),
      size: 96,
      lifetimeMs: 340,
    })),
    { ...EFFECTS.impact, atMs: SMASH_MS, at: targetWorld(50, -166) },
  ],
  haptics: [
    ...CALLS.map(({ atMs }): HapticKeyframe => ({ atMs, type: 'selection' })),
    { atMs: SMASH_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: SMASH_MS, strength: 5 }],
};
