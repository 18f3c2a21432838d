import shoeImage from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import {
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
import type { ActionArt } from '../actionArt';

const TAG_MS = 820;
const RELEASE_MS = 980;
const TAG_BACK_MS = 2320;

const SPRINT: PoseSpec = {
  torsoDegrees: 10,
  headDegrees: -4,
  headTurn: 1.2,
  leadArm: { shoulderDegrees: -50, elbowDegrees: -70 },
  rearArm: { shoulderDegrees: 66, elbowDegrees: -70 },
};
const STRIDE: PoseSpec = {
  leadLeg: { hipDegrees: -52, kneeDegrees: 44 },
  rearLeg: { hipDegrees: 30, kneeDegrees: 56 },
};

export const TAG: ActionArt = {
  icon: shoeImage,
  durationMs: 3500,
  keyMs: RELEASE_MS - 20,
  sender: [
    { atMs: 280, pose: POSES.crouch, expression: 'smug', lookAt: 'partner', advance: -16 },
    { atMs: TAG_MS - 130, ease: 'accelerate', pose: SPRINT, advance: 110 },
    {
      atMs: TAG_MS,
      ease: 'decelerate',
      holdMs: RELEASE_MS - TAG_MS,
      expression: 'happy',
      advance: 146,
      lift: 14,
      headDegrees: -14,
      leadArm: { reach: targetPartner('back', { y: -16 }), handShape: 'open' },
      ...STRIDE,
    },
    { atMs: 1100, pose: SPRINT, facing: 'away', advance: 126 },
    { atMs: 1320, arc: 16, expression: 'laughing', advance: 30, headTurn: -1, ...STRIDE },
    { atMs: 1560, arc: 16, advance: -60, ...LEGS.kneeUp },
    { atMs: 1740, holdMs: 300, pose: POSES.taunt, expression: 'laughing', facing: 'partner' },
    {
      atMs: TAG_BACK_MS - 100,
      holdMs: 100,
      pose: POSES.leanBack,
      expression: 'scared',
      advance: -80,
      leadArm: ARMS.behindBack.leadArm,
    },
    {
      atMs: TAG_BACK_MS + 80,
      holdMs: 160,
      expression: 'surprised',
      lookAt: targetSelf('shoulder', { x: 40 }),
      squash: 0.05,
    },
    {
      atMs: 2860,
      holdMs: 200,
      pose: SPRINT,
      expression: 'determined',
      lookAt: 'partner',
      ...LEGS.lunging,
    },
  ],
  receiver: [
    { atMs: 320, moveMs: 160, pose: POSES.startled, lookAt: 'partner' },
    { atMs: TAG_MS - 130, pose: SPRINT, expression: 'laughing', facing: 'away', advance: -52 },
    {
      atMs: TAG_MS,
      ease: 'decelerate',
      holdMs: RELEASE_MS - TAG_MS,
      expression: 'surprised',
      advance: -66,
      lift: 14,
      headTurn: -1,
      headDegrees: 2,
      ...STRIDE,
    },
    { atMs: 1220, pose: POSES.angry, facing: 'partner' },
    ...repeatKeyframes(
      { fromMs: 1400, toMs: 1780, count: 2 },
      { pose: SPRINT, expression: 'determined', ...LEGS.heelUp },
      { squash: 0.05, ...LEGS.lunging },
    ),
    { atMs: 2080, arc: 16, pose: SPRINT, advance: 70, ...STRIDE },
    {
      atMs: TAG_BACK_MS,
      arc: 16,
      holdMs: 180,
      pose: POSES.lunge,
      expression: 'happy',
      advance: 166,
      leadArm: { reach: targetPartner('shoulder', { x: 6, y: 8 }), handShape: 'open' },
    },
    { atMs: 2820, arc: 30, holdMs: 300, pose: POSES.pointAndLaugh, advance: 20 },
  ],
  effects: [
    { ...EFFECTS.flash, atMs: TAG_MS, at: targetReceiver('back', { x: -10, y: -16 }) },
    {
      ...EFFECTS.dust,
      atMs: TAG_MS - 160,
      at: targetSender('ground', { x: -70, y: -24 }),
      distance: 36,
      layer: 'behind',
    },
    { ...EFFECTS.flash, atMs: TAG_BACK_MS, at: targetSender('shoulder') },
  ],
  camera: createPushIn({ fromMs: TAG_MS, toMs: RELEASE_MS, x: 90, zoom: 1.18 }),
  ...createAccentTracks([
    { atMs: TAG_MS - 260, sound: 'whoosh' },
    { atMs: TAG_MS, sound: 'clap', impact: 'light' },
    { atMs: TAG_BACK_MS, sound: 'clap', impact: 'light' },
  ]),
};
