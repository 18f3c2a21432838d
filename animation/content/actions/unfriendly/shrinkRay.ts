import pinchingImage from '@lobehub/fluent-emoji-3d/assets/1f90f.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawRing } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createGloating } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';
import { RAY_BEAM, RAY_COLOR, RAY_GUN } from './props/rayGun';

const FIRE_MS = 650;
const SHRUNK_MS = 1400;
const KICK_MS = 2350;
const REGROW_MS = 3050;

const MUZZLE = targetSender('leadHand', { x: 80, y: -34 });
const AIM: PoseSpec = {
  expression: 'winking',
  headDegrees: -4,
  leadArm: { shoulderDegrees: -64, elbowDegrees: -20, layer: 'front' },
  rearArm: ARMS.onHips.rearArm,
  ...LEGS.apart,
};

export const SHRINK_RAY: ActionArt = {
  icon: pinchingImage,
  durationMs: 3500,
  keyMs: SHRUNK_MS - 40,
  sender: [
    { atMs: 360, holdMs: FIRE_MS - 360, pose: AIM, advance: -50 },
    ...createTrembling({ fromMs: FIRE_MS + 40, toMs: SHRUNK_MS, count: 5 }),
    ...createGloating(1680, KICK_MS),
    { atMs: KICK_MS + 100, expression: 'surprised', faceOffsetY: 7, squash: -0.06 },
    {
      atMs: 2620,
      ease: 'decelerate',
      pose: POSES.startled,
      expression: 'hurt',
      lift: 44,
      ...LEGS.kneeUp,
    },
    { atMs: 2800, ease: 'accelerate', lift: 0, squash: 0.08 },
    { atMs: REGROW_MS, holdMs: 140, pose: POSES.shy },
  ],
  receiver: [
    { atMs: 500, moveMs: 200, holdMs: 200, pose: ARMS.raised, expression: 'scared' },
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
    { atMs: KICK_MS - 100, pose: POSES.leanIn, advance: 208 },
    {
      atMs: KICK_MS,
      ease: 'accelerate',
      holdMs: 100,
      pose: POSES.kick,
      advance: 222,
      leadLeg: { reach: targetPartner('knee', { x: 12, y: 8 }) },
    },
    { atMs: KICK_MS + 180, pose: POSES.pleased, advance: 196 },
    { atMs: 2850, pose: POSES.proud, advance: 20 },
    { atMs: REGROW_MS + 60, ease: 'overshoot', holdMs: 140, scale: 1 },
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
        { atMs: 240, at: targetSender('leadHand'), degrees: -360 },
        { atMs: 540, ease: 'decelerate', degrees: 0 },
        { atMs: SHRUNK_MS + 60 },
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
    { ...EFFECTS.impact, atMs: KICK_MS, at: targetSender('knee'), size: 54 },
    {
      ...EFFECTS.sparkleBurst,
      atMs: REGROW_MS - 140,
      at: targetWorld(110, -170),
      size: 46,
      distance: 170,
    },
  ],
  haptics: [
    { atMs: FIRE_MS, type: 'heavy' },
    { atMs: KICK_MS, type: 'light' },
    { atMs: REGROW_MS, type: 'selection' },
  ],
};
