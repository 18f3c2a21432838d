import crownImage from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { HapticKeyframe, PropKeyframe } from '../../../engine/clips/format/clip';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { ActionArt } from '../actionArt';
import { SCEPTER, THRONE } from './props/honors';

const TAP_TIMES_MS = [650, 1000];
const CROWNING_MS = 1750;
const ENTHRONED_MS = 2200;
const END_MS = 3120;

const SCEPTER_RAISED: PoseSpec = { ...POSES.present, leadArm: positionHand(96, -30) };
const SCEPTER_ON_SHOULDER: PoseSpec = {
  expression: 'content',
  torsoDegrees: 4,
  leadArm: { reach: targetPartner('shoulder', { x: 100, y: -6 }) },
};

export const CORONATION: ActionArt = {
  icon: crownImage,
  durationMs: 3500,
  keyMs: 2650,
  sender: [
    ...TAP_TIMES_MS.flatMap((atMs): ActorKeyframe[] => [
      { atMs: atMs - 150, pose: SCEPTER_RAISED, advance: 10 },
      { atMs, ease: 'accelerate', holdMs: 60, ...SCEPTER_ON_SHOULDER },
    ]),
    {
      atMs: 1320,
      ease: 'overshoot',
      holdMs: 560,
      pose: SCEPTER_RAISED,
      expression: 'laughing',
      advance: 0,
      faceOffsetY: -6,
      rearArm: ARMS.raised.rearArm,
    },
    { atMs: ENTHRONED_MS, expression: 'starstruck', advance: -50 },
    {
      atMs: 2520,
      holdMs: END_MS - 2520,
      pose: POSES.bow,
      torsoDegrees: 12,
      headDegrees: 6,
      leadArm: positionHand(84, 10),
      ...LEGS.oneKnee,
    },
  ],
  receiver: [
    {
      atMs: 440,
      holdMs: 660,
      pose: POSES.kneel,
      expression: 'content',
      rearArm: positionHand(0, 0, 'open'),
    },
    {
      atMs: 1380,
      holdMs: CROWNING_MS - 1380,
      expression: 'starstruck',
      headDegrees: -4,
      faceOffsetY: -6,
      ...ARMS.clasped,
    },
    {
      atMs: CROWNING_MS + 120,
      ease: 'decelerate',
      expression: 'laughing',
      squash: 0.1,
      faceOffsetY: 2,
    },
    { atMs: ENTHRONED_MS, arc: 44, pose: POSES.proud, lift: 12, headTurn: 0, ...LEGS.seated },
    { atMs: 2420, leadArm: POSES.wave.leadArm },
    ...createWaving({ fromMs: 2580, toMs: END_MS, count: 2 }),
  ],
  props: [
    createRotatingRays({
      color: '#FFD84D',
      size: 380,
      at: targetReceiver('forehead'),
      fromMs: 1350,
      toMs: END_MS,
    }),
    {
      art: THRONE,
      size: 380,
      pivot: { x: 0, y: 0.5 },
      keyframes: [
        {
          atMs: ENTHRONED_MS - 120,
          holdMs: END_MS - ENTHRONED_MS + 120,
          layer: 'behind',
          at: targetWorld(128, 6),
        },
      ],
    },
    {
      art: crownImage,
      worn: { by: 'receiver', suitsReligiousHeadwear: true },
      size: 132,
      pivot: { x: 0, y: 0.4 },
      rotatesWithBone: true,
      keyframes: [
        { atMs: 1280, at: targetWorld(125, -370) },
        {
          atMs: CROWNING_MS,
          holdMs: END_MS - CROWNING_MS,
          at: targetReceiver('headTop', { y: 14 }),
          contact: targetReceiver('headTop'),
        },
      ],
    },
    {
      art: SCEPTER,
      size: 136,
      pivot: { x: 0, y: 0.3 },
      contactArea: { x: 0, y: -0.34, radius: 0.12 },
      keyframes: [
        { atMs: 260, degrees: 20, at: targetSender('leadHand') },
        ...TAP_TIMES_MS.flatMap((atMs): PropKeyframe[] => [
          { atMs: atMs - 150, degrees: 24 },
          {
            atMs,
            ease: 'accelerate',
            holdMs: 60,
            degrees: 90,
            contact: targetReceiver('shoulder'),
          },
        ]),
        { atMs: 1320, ease: 'overshoot', holdMs: 880, degrees: 16 },
        { atMs: 2520, holdMs: END_MS - 2520, degrees: 34 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      atMs: 650,
      durationMs: 420,
      at: targetReceiver('shoulder'),
      distance: 34,
      lifetimeMs: 300,
    },
    {
      ...EFFECTS.sparkleBurst,
      atMs: CROWNING_MS,
      at: targetReceiver('headTop'),
      count: 8,
      size: 44,
      distance: 160,
    },
  ],
  haptics: [
    ...TAP_TIMES_MS.map((atMs): HapticKeyframe => ({ atMs, type: 'selection' })),
    { atMs: CROWNING_MS, type: 'success' },
  ],
};
