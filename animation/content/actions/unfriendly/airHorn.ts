import loudspeakerImage from '@lobehub/fluent-emoji-3d/assets/1f4e2.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawRing } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { HORN_CAN } from './props/hornCan';

const BLAST_MS = 1200;
const SILENCE_MS = 1900;
const BACKFIRE_MS = 2760;

const BELL = targetSender('leadHand', { x: 86, y: -48 });
const DOZE: PoseSpec = {
  expression: 'asleep',
  torsoDegrees: -3,
  headDegrees: -12,
  faceOffsetY: 5,
  ...ARMS.limp,
};
const BLOWN_AWAY: PoseSpec = {
  expression: 'scared',
  lift: 44,
  rootDegrees: -18,
  squash: -0.05,
  ...ARMS.raised,
  ...LEGS.jumping,
};

export const AIR_HORN: ActionArt = {
  icon: loudspeakerImage,
  durationMs: 3500,
  keyMs: BLAST_MS + 460,
  sender: [
    { ...createReachBehind(180), lookAt: 'partner' },
    {
      atMs: 400,
      holdMs: 260,
      pose: POSES.brandish,
      advance: -70,
      leadArm: { handShape: 'grip' },
      rearArm: { reach: targetSelf('mouth'), handShape: 'point' },
    },
    { atMs: 880, advance: -56, ...LEGS.kneeUp },
    {
      atMs: 1080,
      advance: -40,
      rearArm: { reach: targetSelf('rearEar', { y: 10 }), handShape: 'flat' },
      ...LEGS.lunging,
    },
    { atMs: BLAST_MS, moveMs: 60, expression: 'laughing', torsoDegrees: -7, squash: 0.05 },
    ...createTrembling({ fromMs: BLAST_MS + 60, toMs: SILENCE_MS, count: 6 }),
    {
      atMs: 2200,
      pose: POSES.brandish,
      expression: 'confused',
      lookAt: { prop: 'horn' },
      leadArm: { shoulderDegrees: -70, elbowDegrees: -20, handShape: 'grip' },
    },
    {
      atMs: 2500,
      holdMs: BACKFIRE_MS - 2500,
      leadArm: { reach: targetSelf('chest', { x: 130, y: -14 }) },
    },
    {
      atMs: BACKFIRE_MS + 110,
      ease: 'decelerate',
      holdMs: 80,
      pose: POSES.knockedBack,
      advance: -60,
    },
    { atMs: 3140, ease: 'accelerate', holdMs: 120, pose: POSES.dizzy },
  ],
  receiver: [
    { atMs: 420, pose: DOZE },
    { atMs: 820, squash: -0.03, headDegrees: -7 },
    { atMs: BLAST_MS - 40, squash: 0.04, headDegrees: -14 },
    { atMs: BLAST_MS, pose: POSES.startled },
    {
      atMs: BLAST_MS + 130,
      ease: 'decelerate',
      pose: BLOWN_AWAY,
      lookAt: { prop: 'horn' },
      advance: -52,
    },
    ...repeatKeyframes(
      { fromMs: 1420, toMs: SILENCE_MS, count: 3 },
      { rootDegrees: -22, ...ARMS.wide, ...LEGS.kneeUp },
      { rootDegrees: -17, ...ARMS.raised, ...LEGS.jumping },
    ),
    { atMs: 2080, ease: 'accelerate', pose: POSES.land },
    {
      atMs: 2260,
      holdMs: 520,
      pose: LEGS.knockKneed,
      expression: 'angry',
      leadArm: { reach: targetSelf('ear', { y: 10 }), bend: 'forward', handShape: 'flat' },
      rearArm: { reach: targetSelf('rearEar', { y: 10 }), handShape: 'flat' },
    },
    { atMs: 3000, holdMs: 240, pose: POSES.pointAndLaugh, lookAt: 'partner' },
  ],
  props: [
    {
      name: 'horn',
      art: HORN_CAN,
      size: 116,
      pivot: { x: -0.26, y: 0.22 },
      keyframes: [
        ...createRetrieval(180, { at: targetSender('leadHand') }),
        { atMs: BLAST_MS, moveMs: 60, scale: 1.25 },
        ...repeatKeyframes(
          { fromMs: BLAST_MS + 70, toMs: SILENCE_MS, count: 6 },
          { scale: 1.1 },
          { scale: 1.2 },
        ),
        { atMs: 2200, scale: 0.9 },
        { atMs: 2440, moveMs: 120, holdMs: BACKFIRE_MS - 2440, scaleX: -1 },
        { atMs: 3300, arc: 140, at: targetWorld(60, -560), degrees: 540 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.snore,
      atMs: 200,
      durationMs: 450,
      at: targetReceiver('headTop', { x: -80 }),
      size: 56,
      lifetimeMs: 700,
    },
    {
      type: 'stream',
      particles: ['#FFC83D', '#FFFFFF'].map(drawRing),
      atMs: BLAST_MS,
      durationMs: SILENCE_MS - BLAST_MS - 200,
      at: BELL,
      to: targetWorld(300, -230),
      count: 5,
      size: 170,
      distance: 0,
      spread: 0,
      lifetimeMs: 460,
      layer: 'behind',
    },
    { ...EFFECTS.flash, atMs: BACKFIRE_MS, at: targetWorld(-100, -230), size: 150 },
  ],
  camera: [
    { atMs: BLAST_MS - 60, moveMs: 600, zoom: 1.2, at: targetWorld(0, -188) },
    { atMs: BLAST_MS + 100, ease: 'decelerate', zoom: 1 },
  ],
  ...createAccentTracks([
    { atMs: BLAST_MS, sound: 'honk', impact: 'heavy' },
    { atMs: BLAST_MS + 400, sound: 'honk', impact: 'light' },
    { atMs: BACKFIRE_MS, sound: 'honk', impact: 'light' },
  ]),
};
