import raisedHandsImage from '@lobehub/fluent-emoji-3d/assets/1f64c.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const SLAP_MS = 1080;
const SLAP_Y = -256;

function createJumpAndSlap(handX: number): ActorKeyframe[] {
  return [
    {
      atMs: 840,
      pose: POSES.crouch,
      expression: 'determined',
      advance: -10,
      torsoDegrees: -13,
      leadArm: POSES.wave.leadArm,
    },
    {
      atMs: SLAP_MS,
      ease: 'decelerate',
      holdMs: 130,
      pose: POSES.jump,
      expression: 'laughing',
      advance: 26,
      torsoDegrees: -3,
      headDegrees: -13,
      leadArm: { reach: targetWorld(handX, SLAP_Y), handShape: 'open', wristDegrees: -24 },
      rearArm: { shoulderDegrees: 46, elbowDegrees: -30, handShape: 'fist' },
    },
    { atMs: 1440, ease: 'accelerate', pose: POSES.land, advance: 12 },
  ];
}

export const HIGH_FIVE: ActionArt = {
  icon: raisedHandsImage,
  durationMs: 2400,
  keyMs: 1200,
  sender: [
    { atMs: 360, holdMs: 240, pose: POSES.wave },
    ...createJumpAndSlap(-7),
    { atMs: 1700, ease: 'overshoot', holdMs: 340, pose: POSES.thumbUp },
  ],
  receiver: [
    { atMs: 300, moveMs: 160, expression: 'surprised', headDegrees: -5 },
    { atMs: 640, pose: POSES.wave },
    ...createJumpAndSlap(7),
    { atMs: 1740, ease: 'overshoot', holdMs: 300, pose: POSES.proud, expression: 'happy' },
  ],
  effects: [{ ...EFFECTS.sparkleBurst, atMs: SLAP_MS, at: targetWorld(0, SLAP_Y - 40), size: 44 }],
  haptics: [{ atMs: SLAP_MS, type: 'heavy' }],
  shakes: [{ atMs: SLAP_MS, strength: 4 }],
};
