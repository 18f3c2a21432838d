import frogImage from '@lobehub/fluent-emoji-3d/assets/1f438.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const SENDER_VAULT_MS = 1100;
const RECEIVER_VAULT_MS = 2050;
const FLIGHT_MS = 240;
const HANG_MS = 100;

/** At scale 1 a vault over the partner's head exceeds the top of the scene. */
const VAULT_SCALE = 0.82;

const FROG_CROUCH: PoseSpec = {
  expression: 'happy',
  squash: 0.12,
  faceOffsetY: -4,
  leadArm: { shoulderDegrees: -6, elbowDegrees: 14, handShape: 'open' },
  rearArm: { shoulderDegrees: 6, elbowDegrees: -14, handShape: 'open' },
  ...LEGS.squatting,
};
const VAULT: PoseSpec = {
  expression: 'laughing',
  lift: 176,
  torsoDegrees: 8,
  leadArm: {
    reach: targetPartner('headTop', { x: 18, y: -40 }),
    bend: 'backward',
    handShape: 'open',
  },
  rearArm: { reach: targetPartner('headTop', { x: -10, y: -40 }), handShape: 'open' },
  leadLeg: { hipDegrees: -104, kneeDegrees: 6 },
  rearLeg: { hipDegrees: 104, kneeDegrees: -6 },
};

function createVault(
  vaultMs: number,
  advances: { above: number; landing: number },
): ActorKeyframe[] {
  return [
    { atMs: vaultMs - FLIGHT_MS, pose: POSES.crouch, expression: 'determined' },
    { atMs: vaultMs, arc: 46, holdMs: HANG_MS, pose: VAULT, advance: advances.above },
    { atMs: vaultMs + HANG_MS + FLIGHT_MS, arc: 46, pose: POSES.land, advance: advances.landing },
  ];
}

function createSupport(vaultMs: number): ActorKeyframe[] {
  return [
    { atMs: vaultMs - FLIGHT_MS, pose: FROG_CROUCH },
    { atMs: vaultMs, moveMs: 90, holdMs: HANG_MS + 120, expression: 'laughing', squash: 0.22 },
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
      advance: -104,
      scale: VAULT_SCALE,
    },
    ...createVault(SENDER_VAULT_MS, { above: 50, landing: 200 }),
    ...createSupport(RECEIVER_VAULT_MS),
    { atMs: 2620, ease: 'decelerate', pose: POSES.cheer, advance: 140 },
    { atMs: 2820, ease: 'accelerate', pose: FROG_CROUCH, advance: 100 },
    { atMs: 3200, arc: 60, pose: POSES.land, advance: 0, scale: 1 },
  ],
  receiver: [
    { atMs: 520, expression: 'happy', advance: 200, scale: VAULT_SCALE },
    { atMs: 680, pose: POSES.land, facing: 'away' },
    ...createSupport(SENDER_VAULT_MS),
    ...createVault(RECEIVER_VAULT_MS, { above: 50, landing: -100 }),
    { atMs: 2700, ease: 'decelerate', pose: POSES.cheer, facing: 'partner' },
    { atMs: 2900, ease: 'accelerate', pose: FROG_CROUCH, advance: -80 },
    { atMs: 3260, arc: 60, pose: POSES.land, advance: 0, scale: 1 },
  ],
  inFront: [
    { atMs: 0, role: 'receiver' },
    { atMs: 1600, role: 'sender' },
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
  haptics: [
    { atMs: SENDER_VAULT_MS, type: 'light' },
    { atMs: RECEIVER_VAULT_MS, type: 'light' },
  ],
};
