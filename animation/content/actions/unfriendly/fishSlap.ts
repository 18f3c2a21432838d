import fishImage from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { TROUT_BODY, createTroutParts } from './props/trout';

const RETRIEVE_MS = 220;
const WIND_UP_MS = 1060;
const SLAP_MS = 1340;
const ESCAPE_MS = 2280;
const FLOP_MS = 2620;

const GRIPPING: ArmSpec = {
  shoulderDegrees: -62,
  elbowDegrees: -30,
  handShape: 'grip',
  layer: 'front',
};

export const FISH_SLAP: ActionArt = {
  icon: fishImage,
  durationMs: 3500,
  keyMs: SLAP_MS + 50,
  sender: [
    { ...createReachBehind(RETRIEVE_MS), lookAt: 'partner' },
    { atMs: 420, holdMs: 340, pose: POSES.brandish, advance: -50, leadArm: GRIPPING },
    {
      atMs: WIND_UP_MS,
      holdMs: 160,
      expression: 'determined',
      torsoDegrees: -20,
      headDegrees: 2,
      leadArm: { shoulderDegrees: -96, elbowDegrees: -10 },
      ...LEGS.kneeUp,
    },
    {
      atMs: SLAP_MS,
      ease: 'accelerate',
      holdMs: 40,
      pose: POSES.swing,
      expression: 'angry',
      advance: -16,
      travel: 'slide',
      leadArm: { reach: targetPartner('cheek', { x: 112, y: 26 }), handShape: 'grip' },
    },
    {
      atMs: 1680,
      ease: 'decelerate',
      torsoDegrees: 16,
      leadArm: { ...GRIPPING, elbowDegrees: -6 },
    },
    {
      atMs: 1960,
      holdMs: ESCAPE_MS - 1960,
      pose: POSES.brandish,
      expression: 'laughing',
      leadArm: GRIPPING,
    },
    {
      atMs: ESCAPE_MS + 140,
      ease: 'decelerate',
      holdMs: 300,
      pose: POSES.leanBack,
      expression: 'surprised',
      lookAt: { prop: 'fish' },
    },
    { atMs: 2980, holdMs: 260, pose: POSES.wave, expression: 'sad' },
  ],
  receiver: [
    {
      atMs: 480,
      moveMs: 200,
      holdMs: 400,
      expression: 'sick',
      lookAt: { prop: 'fish' },
      torsoDegrees: -6,
      rearArm: { reach: targetSelf('nose', { x: -4, y: 6 }), handShape: 'fist' },
    },
    { atMs: 1140, moveMs: 160, holdMs: 160, pose: ARMS.out, expression: 'scared' },
    { atMs: SLAP_MS, holdMs: 40, pose: POSES.recoil, headTurn: 0, leadArm: ARMS.limp.leadArm },
    { atMs: 1780, arc: 30, pose: POSES.dizzy, facing: 'away', advance: -50 },
    {
      atMs: 2080,
      holdMs: 420,
      pose: POSES.stand,
      expression: 'angry',
      facing: 'partner',
      rearArm: { reach: targetSelf('rearCheek', { y: 10 }), handShape: 'flat' },
    },
    {
      atMs: 2860,
      ease: 'decelerate',
      pose: POSES.jump,
      expression: 'surprised',
      lift: 60,
      ...LEGS.tucked,
    },
    { atMs: 3120, ease: 'accelerate', holdMs: 140, pose: ARMS.out, headTurn: -1 },
  ],
  props: [
    {
      name: 'fish',
      art: TROUT_BODY,
      size: 180,
      pivot: { x: -0.32, y: 0 },
      contactArea: { x: 0.32, y: 0, radius: 0.17 },
      entrance: 'cut',
      parts: createTroutParts([
        ...repeatKeyframes({ fromMs: 420, toMs: 860, count: 2 }, { degrees: 48 }, { degrees: -20 }),
        { atMs: WIND_UP_MS, degrees: 40 },
        { atMs: SLAP_MS - 50, degrees: -24 },
        { atMs: SLAP_MS, holdMs: 220, degrees: -62 },
        ...repeatKeyframes(
          { fromMs: 1720, toMs: 3260, count: 4 },
          { moveMs: 110, degrees: 56 },
          { moveMs: 110, degrees: -56 },
        ),
      ]),
      keyframes: [
        ...createRetrieval(RETRIEVE_MS, {
          at: targetSender('leadHand'),
          degrees: -56,
          holdMs: 400,
        }),
        { atMs: WIND_UP_MS, holdMs: 160, degrees: -84 },
        {
          atMs: SLAP_MS,
          ease: 'accelerate',
          holdMs: 40,
          degrees: 18,
          contact: targetReceiver('cheek'),
        },
        { atMs: 1680, ease: 'decelerate', degrees: 36 },
        { atMs: 1960, holdMs: ESCAPE_MS - 1960, degrees: -56 },
        { atMs: FLOP_MS, arc: 130, at: targetWorld(-30, -44), degrees: 0 },
        { atMs: 2940, arc: 24, at: targetWorld(190, -44) },
        { atMs: 3300, arc: 80, at: targetWorld(400, -24) },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.flash, atMs: SLAP_MS - 60, at: targetWorld(70, -236), size: 160 },
    {
      ...EFFECTS.splash,
      atMs: SLAP_MS - 40,
      at: targetReceiver('cheek'),
      count: 8,
      distance: 190,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: SLAP_MS, toMs: SLAP_MS + 160, x: 10 }),
  ...createAccentTracks([
    { atMs: SLAP_MS - 110, sound: 'whoosh' },
    { atMs: SLAP_MS, sound: 'smack', impact: 'heavy' },
    { atMs: FLOP_MS, sound: 'splat' },
  ]),
};
