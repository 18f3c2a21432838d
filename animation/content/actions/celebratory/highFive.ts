import raisedHandsImage from '@lobehub/fluent-emoji-3d/assets/1f64c.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const SLAP_MS = 1080;
const SLAP_Y = -286;
const STINGING = { fromMs: 1720, toMs: 2160, count: 3 };

function createJumpAndSlap(handX: number): ActorKeyframe[] {
  return [
    {
      atMs: 860,
      pose: POSES.crouch,
      expression: 'determined',
      lookAt: targetPartner('leadHand'),
      advance: -10,
      torsoDegrees: -10,
      leadArm: POSES.wave.leadArm,
    },
    {
      atMs: SLAP_MS,
      ease: 'accelerate',
      holdMs: 110,
      pose: POSES.jump,
      expression: 'happy',
      lookAt: targetWorld(0, SLAP_Y),
      lift: 44,
      advance: 24,
      torsoDegrees: -5,
      headDegrees: -14,
      leadArm: { reach: targetWorld(handX, SLAP_Y), handShape: 'open', wristDegrees: -24 },
      rearArm: { shoulderDegrees: 46, elbowDegrees: -30, handShape: 'fist' },
    },
    {
      atMs: 1480,
      ease: 'accelerate',
      pose: POSES.stand,
      expression: 'laughing',
      lookAt: 'partner',
      advance: 4,
      squash: 0.08,
      ...LEGS.apart,
    },
  ];
}

export const HIGH_FIVE: ActionArt = {
  icon: raisedHandsImage,
  durationMs: 2700,
  keyMs: SLAP_MS + 60,
  sender: [
    { atMs: 300, ease: 'overshoot', holdMs: 320, pose: POSES.wave, lookAt: 'partner' },
    ...createJumpAndSlap(-7),
    {
      atMs: 1740,
      pose: POSES.stand,
      expression: 'happy',
      rearArm: { shoulderDegrees: 96, elbowDegrees: 60, handShape: 'fist' },
    },
    {
      atMs: 1960,
      ease: 'overshoot',
      holdMs: 400,
      expression: 'laughing',
      torsoDegrees: 6,
      rearArm: { shoulderDegrees: 30, elbowDegrees: -120, layer: 'front' },
      ...LEGS.kneeUp,
    },
  ],
  receiver: [
    {
      atMs: 320,
      moveMs: 160,
      expression: 'surprised',
      lookAt: targetPartner('leadHand'),
      headDegrees: -5,
    },
    { atMs: 640, pose: POSES.wave },
    ...createJumpAndSlap(7),
    ...repeatKeyframes(
      STINGING,
      {
        expression: 'hurt',
        squash: 0,
        torsoDegrees: -5,
        leadArm: { ...positionHand(78, 4, 'open'), wristDegrees: 60 },
      },
      { leadArm: { ...positionHand(84, -12, 'open'), wristDegrees: -30 } },
    ),
    { atMs: 2320, holdMs: 120, expression: 'laughing' },
  ],
  effects: [
    { ...EFFECTS.flash, atMs: SLAP_MS - 50, at: targetWorld(0, SLAP_Y - 10), size: 130 },
    {
      ...EFFECTS.sparkles,
      atMs: STINGING.fromMs,
      durationMs: 500,
      at: targetReceiver('leadHand'),
      size: 22,
      distance: 34,
      lifetimeMs: 260,
    },
  ],
  camera: createPushIn({ fromMs: SLAP_MS, toMs: 2200, zoom: 1.16, y: -206, x: 0 }),
  hitStops: [{ atMs: SLAP_MS, durationMs: 90 }],
  shakes: [{ atMs: SLAP_MS, strength: 5 }],
  haptics: [{ atMs: SLAP_MS, type: 'heavy' }],
  sounds: [{ atMs: SLAP_MS, name: 'clap' }],
};
