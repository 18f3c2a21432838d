import frogImage from '@lobehub/fluent-emoji-3d/assets/1f438.webp';
import type { PoseSpec, ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { createAccentTracks } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const SENDER_VAULT_MS = 1100;
const RECEIVER_VAULT_MS = 2050;
const HIGH_FIVE_MS = 2820;
const FLIGHT_MS = 240;
const HANG_MS = 100;

/** At scale 1 a vault over the partner's head exceeds the top of the scene. */
const VAULT_SCALE = 0.82;

const BENT_OVER: PoseSpec = {
  expression: 'happy',
  torsoDegrees: 70,
  headDegrees: -16,
  leadArm: {
    reach: targetSelf('knee', { x: 6 }),
    bend: 'backward',
    handShape: 'flat',
    layer: 'natural',
  },
  rearArm: { reach: targetSelf('knee', { x: -14 }), handShape: 'flat', layer: 'natural' },
  ...LEGS.bent,
};

const VAULT: PoseSpec = {
  expression: 'laughing',
  lift: 76,
  torsoDegrees: 16,
  headDegrees: -12,
  leadArm: {
    reach: targetPartner('back', { x: -8, y: -10 }),
    bend: 'backward',
    handShape: 'open',
  },
  rearArm: { reach: targetPartner('back', { x: -10, y: 10 }), handShape: 'open' },
  leadLeg: { hipDegrees: -104, kneeDegrees: 6 },
  rearLeg: { hipDegrees: 104, kneeDegrees: -6 },
};

function createVault(
  vaultMs: number,
  advances: { above: number; landing: number },
): ActorKeyframe[] {
  return [
    { atMs: vaultMs - FLIGHT_MS, pose: POSES.crouch, expression: 'determined' },
    { atMs: vaultMs, arc: 30, holdMs: HANG_MS, pose: VAULT, advance: advances.above },
    { atMs: vaultMs + HANG_MS + FLIGHT_MS, arc: 90, pose: POSES.land, advance: advances.landing },
  ];
}

function createBendingOver(vaultMs: number): ActorKeyframe[] {
  return [
    { atMs: vaultMs - FLIGHT_MS, pose: BENT_OVER },
    { atMs: vaultMs, moveMs: 90, holdMs: HANG_MS + 120, expression: 'laughing', squash: 0.08 },
  ];
}

function createHighFive(advance: number, handX: number): ActorKeyframe[] {
  return [
    { atMs: HIGH_FIVE_MS - 160, pose: POSES.wave, advance, facing: 'partner' },
    {
      atMs: HIGH_FIVE_MS,
      ease: 'accelerate',
      holdMs: 140,
      expression: 'laughing',
      leadArm: { reach: targetWorld(handX, -196), handShape: 'flat' },
    },
  ];
}

export const LEAPFROG: ActionArt = {
  icon: frogImage,
  durationMs: 3500,
  keyMs: SENDER_VAULT_MS + 50,
  sender: [
    {
      atMs: 440,
      holdMs: 160,
      pose: POSES.point,
      expression: 'happy',
      lookAt: 'partner',
      advance: -104,
      scale: VAULT_SCALE,
    },
    ...createVault(SENDER_VAULT_MS, { above: 36, landing: 200 }),
    ...createBendingOver(RECEIVER_VAULT_MS),
    ...createHighFive(170, 126),
  ],
  receiver: [
    { atMs: 520, expression: 'happy', lookAt: 'partner', advance: 200, scale: VAULT_SCALE },
    { atMs: 680, pose: POSES.land, facing: 'away' },
    ...createBendingOver(SENDER_VAULT_MS),
    ...createVault(RECEIVER_VAULT_MS, { above: 64, landing: -110 }),
    ...createHighFive(-100, 144),
  ],
  inFront: [
    { atMs: 0, role: 'sender' },
    { atMs: 1600, role: 'receiver' },
  ],
  effects: [
    {
      ...EFFECTS.dust,
      atMs: SENDER_VAULT_MS + HANG_MS + FLIGHT_MS,
      at: targetSender('ground'),
      distance: 90,
      layer: 'behind',
    },
    {
      ...EFFECTS.dust,
      atMs: RECEIVER_VAULT_MS + HANG_MS + FLIGHT_MS,
      at: targetReceiver('ground'),
      distance: 90,
      layer: 'behind',
    },
  ],
  camera: [
    { atMs: SENDER_VAULT_MS, moveMs: 700, holdMs: HANG_MS, zoom: 1.18, at: targetWorld(-60, -190) },
    { atMs: RECEIVER_VAULT_MS, holdMs: 900, zoom: 1.16, at: targetWorld(80, -196) },
  ],
  ...createAccentTracks([
    { atMs: SENDER_VAULT_MS, sound: 'boing', impact: 'tap' },
    { atMs: RECEIVER_VAULT_MS, sound: 'boing', impact: 'tap' },
    { atMs: HIGH_FIVE_MS, sound: 'clap', impact: 'light' },
  ]),
};
