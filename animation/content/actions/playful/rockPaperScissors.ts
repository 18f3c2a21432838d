import scissorsImage from '@lobehub/fluent-emoji-3d/assets/2702-fe0f.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Prop, Effect } from '../../../engine/clips/format/clip';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { type Accent, createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { PAPER_SHEET } from './props/paper';
import { drawScissorBlade, BOULDER } from './props/rockAndScissors';

const COUNTING = { fromMs: 340, toMs: 1040, count: 3 };
const REVEAL_MS = 1280;
const TRANSFORM_MS = 1780;
const SMASH_MS = 2240;
const DROP_MS = 2900;

const CALLS = [
  { atMs: 280, art: BOULDER },
  { atMs: 560, art: PAPER_SHEET },
  { atMs: 840, art: scissorsImage },
];

function createCountAndReveal(handShape: 'fist' | 'peace'): ActorKeyframe[] {
  return [
    {
      atMs: 220,
      expression: 'determined',
      lookAt: 'partner',
      advance: -46,
      torsoDegrees: 6,
      rearArm: ARMS.onHips.rearArm,
      ...LEGS.apart,
    },
    ...repeatKeyframes(
      COUNTING,
      {
        squash: -0.03,
        leadArm: { shoulderDegrees: -66, elbowDegrees: -66, handShape: 'fist', layer: 'front' },
      },
      { ease: 'accelerate', squash: 0.06, leadArm: { shoulderDegrees: -36, elbowDegrees: -36 } },
    ),
    {
      atMs: REVEAL_MS - 100,
      squash: -0.04,
      torsoDegrees: -9,
      leadArm: { shoulderDegrees: -76, elbowDegrees: -66 },
    },
    {
      atMs: REVEAL_MS,
      ease: 'accelerate',
      holdMs: 300,
      lookAt: targetPartner('leadHand'),
      squash: 0,
      torsoDegrees: 4,
      headDegrees: -6,
      leadArm: { shoulderDegrees: -70, elbowDegrees: -22, handShape },
    },
  ];
}

/** The blade snips until the rock knocks it to the ground, where it bounces away toward `side`. */
function createBlade(side: 1 | -1): Prop {
  return {
    art: drawScissorBlade(side),
    size: 132,
    keyframes: [
      { atMs: TRANSFORM_MS, at: targetReceiver('leadHand', { x: 40 }) },
      ...repeatKeyframes(
        { fromMs: TRANSFORM_MS + 100, toMs: SMASH_MS, count: 2 },
        { degrees: 0 },
        { degrees: 18 * side },
      ),
      {
        atMs: 2620,
        arc: 30,
        at: targetWorld(side * 50, -14),
        degrees: 180 * side,
        layer: 'behind',
      },
      { atMs: 3200, arc: 50, at: targetWorld(side * 430, -14), degrees: 540 * side },
    ],
  };
}

export const ROCK_PAPER_SCISSORS: ActionArt = {
  icon: scissorsImage,
  durationMs: 3500,
  keyMs: SMASH_MS + 50,
  sender: [
    ...createCountAndReveal('fist'),
    { atMs: TRANSFORM_MS, expression: 'smug', leadArm: { handShape: 'grip' } },
    {
      atMs: SMASH_MS - 160,
      holdMs: 60,
      torsoDegrees: -12,
      leadArm: { shoulderDegrees: -112, elbowDegrees: -14 },
    },
    {
      atMs: SMASH_MS,
      ease: 'accelerate',
      holdMs: 40,
      pose: POSES.lunge,
      advance: -26,
      leadArm: { reach: targetWorld(-34, -212), handShape: 'grip' },
    },
    {
      atMs: 2620,
      holdMs: DROP_MS - 2620,
      pose: POSES.proud,
      expression: 'laughing',
      lookAt: 'partner',
      advance: -50,
      leadArm: { shoulderDegrees: -104, elbowDegrees: -16, handShape: 'grip', layer: 'front' },
    },
    { atMs: 3080, holdMs: 160, pose: POSES.flex, expression: 'smug', ...LEGS.apart },
  ],
  receiver: [
    ...createCountAndReveal('peace'),
    {
      atMs: TRANSFORM_MS,
      holdMs: SMASH_MS - TRANSFORM_MS - 40,
      expression: 'scared',
      torsoDegrees: -2,
      leadArm: { reach: targetWorld(70, -160), handShape: 'grip' },
    },
    {
      atMs: SMASH_MS,
      holdMs: 40,
      expression: 'hurt',
      headDegrees: -14,
      rearArm: ARMS.wide.rearArm,
    },
    {
      atMs: 2620,
      pose: POSES.sad,
      lookAt: targetSelf('leadHand'),
      leadArm: { shoulderDegrees: -50, elbowDegrees: -60, handShape: 'peace', layer: 'front' },
    },
    { atMs: 2980, holdMs: 260, leadArm: { elbowDegrees: -40, wristDegrees: 80 } },
  ],
  props: [
    createBlade(1),
    createBlade(-1),
    {
      art: BOULDER,
      size: 80,
      keyframes: [
        { atMs: TRANSFORM_MS, at: targetSender('leadHand', { x: 24, y: 10 }) },
        { atMs: SMASH_MS, holdMs: DROP_MS - SMASH_MS, degrees: 10 },
        { atMs: 3300, arc: 160, at: targetWorld(-420, -420), degrees: -200, layer: 'behind' },
      ],
    },
  ],
  effects: [
    ...CALLS.map(({ atMs, art }): Effect => ({
      type: 'pop',
      particles: [art],
      atMs,
      at: targetWorld(0, -320),
      size: 96,
      lifetimeMs: 340,
    })),
    {
      ...EFFECTS.dust,
      atMs: TRANSFORM_MS - 170,
      at: targetWorld(0, -170),
      count: 6,
      size: 70,
      distance: 70,
      lifetimeMs: 320,
    },
    { ...EFFECTS.flash, atMs: SMASH_MS - 60, at: targetWorld(-4, -180), size: 130 },
  ],
  camera: createPushIn({ fromMs: REVEAL_MS + 60, toMs: 2400, x: 0, zoom: 1.26 }),
  ...createAccentTracks([
    ...CALLS.map(({ atMs }): Accent => ({ atMs, sound: 'click', impact: 'tap' })),
    { atMs: TRANSFORM_MS, sound: 'pop' },
    { atMs: SMASH_MS, sound: 'crunch', impact: 'heavy' },
  ]),
};
