import pinchingImage from '@lobehub/fluent-emoji-3d/assets/1f90f.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawRing } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createGloating } from '../../poses/slapstickMoves';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { RAY_COLOR, RAY_GUN, RAY_BEAM } from './props/rayGun';

const FIRE_MS = 650;
const SHRUNK_MS = 1400;
const STOW_MS = 1700;
const KICK_MS = 2350;
const REGROW_MS = 3050;

const MUZZLE = targetSender('leadHand', { x: 80, y: -34 });
const AIM: PoseSpec = {
  expression: 'determined',
  headDegrees: -4,
  leadArm: { shoulderDegrees: -64, elbowDegrees: -20, handShape: 'grip', layer: 'front' },
  rearArm: ARMS.onHips.rearArm,
  ...LEGS.apart,
};

export const SHRINK_RAY: ActionArt = {
  icon: pinchingImage,
  durationMs: 3500,
  keyMs: SHRUNK_MS - 40,
  sender: [
    { ...createReachBehind(160), lookAt: 'partner' },
    { atMs: 360, holdMs: FIRE_MS - 360, pose: AIM, advance: -70 },
    ...createTrembling({ fromMs: FIRE_MS + 40, toMs: SHRUNK_MS, count: 5 }),
    { atMs: STOW_MS, pose: ARMS.behindBack, expression: 'smug' },
    ...createGloating(1880, KICK_MS),
    { atMs: KICK_MS + 160, expression: 'surprised', faceOffsetY: 7, squash: -0.06 },
    {
      atMs: 2660,
      ease: 'decelerate',
      pose: POSES.startled,
      expression: 'hurt',
      lift: 30,
      ...LEGS.kneeUp,
    },
    { atMs: 2800, ease: 'accelerate', lift: 0, squash: 0.08 },
    { atMs: REGROW_MS, holdMs: 140, pose: POSES.cower },
  ],
  receiver: [
    {
      atMs: 500,
      moveMs: 200,
      holdMs: 200,
      pose: ARMS.raised,
      expression: 'scared',
      lookAt: 'partner',
    },
    { atMs: 900, ease: 'anticipate', scale: 0.8, squash: 0.1 },
    { atMs: 1120, ease: 'anticipate', scale: 0.6, squash: -0.1 },
    {
      atMs: SHRUNK_MS - 60,
      ease: 'anticipate',
      holdMs: 140,
      scale: 0.46,
      squash: 0,
      expression: 'surprised',
    },
    { atMs: 1600, pose: POSES.flex, expression: 'angry' },
    { atMs: 1800, arc: 90 },
    { atMs: KICK_MS - 100, pose: POSES.leanIn, advance: 222 },
    {
      atMs: KICK_MS,
      ease: 'accelerate',
      holdMs: 160,
      pose: POSES.kick,
      advance: 242,
      leadLeg: { reach: targetPartner('knee', { x: 12, y: 8 }) },
    },
    { atMs: KICK_MS + 260, pose: POSES.pleased, advance: 216 },
    {
      atMs: 2820,
      pose: POSES.proud,
      expression: 'kissing',
      advance: 40,
      rearArm: { reach: targetSelf('mouth', { x: -6, y: 16 }), handShape: 'thumbUp' },
    },
    { atMs: REGROW_MS + 60, ease: 'overshoot', holdMs: 180, scale: 1 },
  ],
  inFront: [{ atMs: SHRUNK_MS, role: 'receiver' }],
  props: [
    {
      art: RAY_BEAM,
      size: 240,
      pivot: { x: -0.5, y: 0 },
      exit: 'fade',
      keyframes: [
        { atMs: FIRE_MS + 100, at: MUZZLE, degrees: -4, layer: 'behind' },
        { atMs: SHRUNK_MS, degrees: 28 },
      ],
    },
    {
      art: RAY_GUN,
      size: 124,
      pivot: { x: -0.22, y: 0.22 },
      keyframes: [
        ...createRetrieval(160, { at: targetSender('leadHand'), holdMs: FIRE_MS - 360 }),
        { atMs: SHRUNK_MS, degrees: 14 },
        ...createStowing(STOW_MS),
      ],
    },
  ],
  effects: [
    {
      type: 'stream',
      particles: [drawRing(RAY_COLOR), drawRing('#FFFFFF')],
      atMs: FIRE_MS,
      durationMs: SHRUNK_MS - FIRE_MS,
      at: MUZZLE,
      to: targetReceiver('chin'),
      size: 60,
      distance: 0,
      lifetimeMs: 260,
    },
    { ...EFFECTS.anger, atMs: 1560, at: targetReceiver('aboveHead', { x: -70 }), size: 40 },
    { ...EFFECTS.flash, atMs: KICK_MS, at: targetSender('knee'), size: 54 },
    {
      ...EFFECTS.sparkleBurst,
      atMs: REGROW_MS - 140,
      at: targetWorld(110, -170),
      size: 46,
      distance: 170,
    },
  ],
  camera: createPushIn({ fromMs: KICK_MS, toMs: KICK_MS + 100, x: -80, zoom: 1.22 }),
  ...createAccentTracks([
    { atMs: FIRE_MS, sound: 'zap', impact: 'light' },
    { atMs: 1000, sound: 'slideDown' },
    { atMs: KICK_MS, sound: 'bonk', impact: 'light' },
    { atMs: 2850, sound: 'slideUp' },
  ]),
};
