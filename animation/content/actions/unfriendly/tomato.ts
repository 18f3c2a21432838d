import tomatoImage from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import microphoneImage from '@lobehub/fluent-emoji-3d/assets/1f3a4.webp';
import type { ArmSpec, PoseSpec, ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetSender, targetReceiver, targetSelf } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { type Accent, createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createClapping } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createThrow } from '../../poses/slapstickMoves';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { RIPE_TOMATO, TOMATO_SPLAT } from './props/splat';

const FLIGHT_MS = 220;
const BOW_MS = 2780;
const STOW_MS = 3220;

const THROWS = [
  { releaseMs: 1080, target: targetReceiver('belly') },
  { releaseMs: 1800, target: targetReceiver('cheek', { x: -6, y: -14 }) },
].map(({ releaseMs, target }) => ({
  retrieveMs: releaseMs - 400,
  releaseMs,
  hitMs: releaseMs + FLIGHT_MS,
  target,
}));

const MICROPHONE_ARM: ArmSpec = {
  reach: targetSelf('chest', { x: 62, y: -6 }),
  bend: 'forward',
  handShape: 'grip',
};

const SINGING: PoseSpec = {
  expression: 'laughing',
  torsoDegrees: -6,
  headDegrees: -6,
  leadArm: MICROPHONE_ARM,
  rearArm: ARMS.raised.rearArm,
};

function createTomato({ retrieveMs, hitMs, target }: (typeof THROWS)[number]): Prop[] {
  return [
    {
      art: TOMATO_SPLAT,
      size: 78,
      rotatesWithBone: true,
      entrance: 'cut',
      exit: 'fade',
      keyframes: [
        { atMs: hitMs - 10, at: target, scale: 1.1 },
        { atMs: hitMs + 260, holdMs: BOW_MS - hitMs - 260, scale: 1 },
        {
          atMs: BOW_MS + 240,
          ease: 'accelerate',
          holdMs: 200,
          at: targetReceiver('ground', { x: 70, y: -4 }),
          scaleX: 1.3,
          scaleY: 0.35,
        },
      ],
    },
    {
      art: RIPE_TOMATO,
      size: 66,
      exit: 'cut',
      keyframes: [
        ...createRetrieval(retrieveMs, {
          at: targetSender('rearHand', { x: -6, y: -18 }),
          holdMs: 200,
        }),
        {
          atMs: hitMs,
          arc: 40,
          at: { ...target, x: target.x + 28 },
          contact: target,
          degrees: 20,
          scaleX: 0.8,
          layer: 'front',
        },
        { atMs: hitMs + 90, ease: 'decelerate', scaleX: 0.5, scaleY: 1.25 },
      ],
    },
  ];
}

export const TOMATO: ActionArt = {
  icon: tomatoImage,
  durationMs: 3500,
  keyMs: 2050,
  sender: [
    {
      atMs: 320,
      holdMs: 160,
      pose: ARMS.onCheeks,
      expression: 'hurt',
      lookAt: 'partner',
      advance: -30,
      torsoDegrees: -6,
    },
    ...THROWS.flatMap(({ retrieveMs, releaseMs }) => [
      createReachBehind(retrieveMs),
      ...createThrow(releaseMs),
    ]),
    { atMs: 2300, holdMs: 200, pose: POSES.sulk, headTurn: 1 },
    { atMs: 2680, expression: 'smug' },
    ...createClapping({ fromMs: 2760, toMs: 3200, count: 2 }),
  ],
  receiver: [
    createReachBehind(160),
    { atMs: 360, pose: SINGING, advance: -20, lookAt: 'partner' },
    ...repeatKeyframes(
      { fromMs: 560, toMs: 1180, count: 2 },
      { torsoDegrees: 4, expression: 'kissing' },
      { torsoDegrees: -7, expression: 'laughing' },
    ),
    ...THROWS.flatMap(({ hitMs }): ActorKeyframe[] => [
      {
        atMs: hitMs,
        moveMs: 40,
        holdMs: 160,
        pose: POSES.recoil,
        headTurn: 1,
        leadArm: { handShape: 'grip', layer: 'front' },
      },
      { atMs: hitMs + 400, pose: SINGING, expression: 'scared', ...LEGS.knockKneed },
    ]),
    {
      atMs: BOW_MS,
      holdMs: 220,
      pose: POSES.bow,
      expression: 'shy',
      torsoDegrees: 18,
      leadArm: MICROPHONE_ARM,
    },
    createReachBehind(STOW_MS),
  ],
  props: [
    {
      art: microphoneImage,
      size: 66,
      keyframes: [
        ...createRetrieval(160, { at: targetReceiver('leadHand', { x: -8, y: -14 }) }),
        ...createStowing(STOW_MS),
      ],
    },
    ...THROWS.flatMap(createTomato),
  ],
  effects: [
    {
      ...EFFECTS.risingNotes,
      atMs: 300,
      durationMs: 700,
      at: targetReceiver('ear', { x: 56 }),
      size: 48,
      count: 4,
      lifetimeMs: 700,
    },
  ],
  camera: createPushIn({ fromMs: 2020, toMs: 2400, x: 10, zoom: 1.18 }),
  ...createAccentTracks([
    { atMs: 360, sound: 'slideUp' },
    ...THROWS.map(({ hitMs }): Accent => ({ atMs: hitMs, sound: 'splat', impact: 'light' })),
    { atMs: 2900, sound: 'clap' },
  ]),
};
