import tomatoImage from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import microphoneImage from '@lobehub/fluent-emoji-3d/assets/1f3a4.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSelf } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createThrow, createThrowGrip } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';
import { TOMATO_SPLAT } from './props/splat';

const FLIGHT_MS = 240;
const CLEAN_UP_MS = 3150;

const THROWS = [
  { releaseMs: 1000, target: targetReceiver('chest', { y: 8 }) },
  { releaseMs: 1480, target: targetReceiver('knee', { y: -14 }) },
  { releaseMs: 1960, target: targetReceiver('nose') },
].map(({ releaseMs, target }) => ({ releaseMs, hitMs: releaseMs + FLIGHT_MS, target }));

const SING: PoseSpec = {
  expression: 'laughing',
  torsoDegrees: -6,
  headDegrees: -8,
  leadArm: { reach: targetSelf('chest', { x: 30 }), bend: 'backward' },
  rearArm: ARMS.raised.rearArm,
};

export const TOMATO: ActionArt = {
  icon: tomatoImage,
  durationMs: 3450,
  keyMs: 2070,
  sender: [
    {
      atMs: 480,
      moveMs: 300,
      holdMs: 140,
      pose: ARMS.onCheeks,
      expression: 'hurt',
      advance: -44,
      torsoDegrees: -6,
    },
    ...THROWS.flatMap(({ releaseMs }) => createThrow(releaseMs)),
    { atMs: 2400, holdMs: 260, pose: POSES.proud },
    { atMs: 2860, holdMs: 220, pose: POSES.sulk },
  ],
  receiver: [
    { atMs: 300, pose: SING, advance: -26 },
    ...repeatKeyframes(
      { fromMs: 520, toMs: 1180, count: 2 },
      { torsoDegrees: 4, expression: 'kissing' },
      { torsoDegrees: -7, expression: 'laughing' },
    ),
    ...THROWS.flatMap(({ hitMs }): ActorKeyframe[] => [
      { atMs: hitMs + 60, moveMs: 60, holdMs: 100, pose: POSES.recoil },
      { atMs: hitMs + 340, pose: SING, expression: 'scared', ...LEGS.knockKneed },
    ]),
    { atMs: 2860, holdMs: 240, pose: POSES.bow, torsoDegrees: 18 },
  ],
  props: [
    {
      art: microphoneImage,
      size: 62,
      keyframes: [{ atMs: 280, holdMs: 2300, at: targetReceiver('leadHand', { x: -8, y: -16 }) }],
    },
    ...THROWS.flatMap(({ releaseMs, hitMs, target }): Prop[] => [
      {
        art: tomatoImage,
        size: 78,
        exit: 'cut',
        keyframes: [
          ...createThrowGrip(releaseMs),
          { atMs: hitMs, arc: 50, at: target, contact: target, degrees: 90 },
        ],
      },
      {
        art: TOMATO_SPLAT,
        size: 80,
        rotatesWithBone: true,
        entrance: 'cut',
        exit: 'fade',
        keyframes: [
          { atMs: hitMs, at: target, scale: 1.5 },
          { atMs: hitMs + 200, scale: 1 },
          { atMs: CLEAN_UP_MS, scaleY: 1.15 },
        ],
      },
    ]),
  ],
  effects: [
    {
      ...EFFECTS.risingNotes,
      atMs: 200,
      durationMs: 800,
      at: targetReceiver('ear', { x: 56 }),
      size: 48,
      count: 4,
      lifetimeMs: 700,
    },
  ],
  haptics: THROWS.map(({ hitMs }) => ({ atMs: hitMs, type: 'light' })),
};
