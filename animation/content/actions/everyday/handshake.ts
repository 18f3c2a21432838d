import handshakeImage from '@lobehub/fluent-emoji-3d/assets/1f91d.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const GRIP_MS = 750;
const POLITE_SHAKING = { fromMs: 950, toMs: 1430, count: 2 };
const WILD_SHAKING = { fromMs: 1620, toMs: 2170, count: 3 };

/** The sender's near arm crosses its body, so that both avatars shake with the right hand. */
function positionGrip(y: number): ArmSpec {
  return { reach: targetWorld(-12, y), handShape: 'fist' };
}

export const HANDSHAKE: ActionArt = {
  icon: handshakeImage,
  durationMs: 3300,
  keyMs: 1260,
  sender: [
    {
      atMs: 420,
      holdMs: 220,
      expression: 'happy',
      lookAt: 'partner',
      advance: 44,
      torsoDegrees: 4,
      headDegrees: -8,
      leadArm: ARMS.behindBack.leadArm,
      rearArm: { ...positionGrip(-136), handShape: 'flat' },
    },
    { atMs: GRIP_MS, holdMs: 60, rearArm: positionGrip(-136) },
    ...repeatKeyframes(
      POLITE_SHAKING,
      { faceOffsetY: -2, rearArm: positionGrip(-150) },
      { faceOffsetY: 4, rearArm: positionGrip(-126) },
    ),
    ...repeatKeyframes(
      WILD_SHAKING,
      { expression: 'laughing', squash: -0.03, rearArm: positionGrip(-180), ...LEGS.apart },
      { squash: 0.05, rearArm: positionGrip(-116) },
    ),
    {
      atMs: 2440,
      holdMs: 160,
      pose: POSES.proud,
      expression: 'surprised',
      lookAt: targetPartner('leadHand'),
      advance: 0,
    },
    { atMs: 2800, holdMs: 200, pose: POSES.shrug, expression: 'laughing' },
  ],
  receiver: [
    { atMs: 440, moveMs: 200, lookAt: targetPartner('rearHand'), faceOffsetY: 6, headDegrees: 4 },
    {
      atMs: GRIP_MS,
      pose: POSES.offer,
      lookAt: 'partner',
      advance: 26,
      leadArm: { reach: targetPartner('rearHand', { x: 5, y: 4 }), handShape: 'grip' },
      rearArm: ARMS.behindBack.rearArm,
    },
    ...repeatKeyframes(POLITE_SHAKING, { faceOffsetY: -2 }, { faceOffsetY: 4 }),
    ...repeatKeyframes(
      WILD_SHAKING,
      {
        expression: 'surprised',
        lift: 40,
        squash: -0.06,
        headDegrees: -14,
        rearArm: ARMS.out.rearArm,
        ...LEGS.jumping,
      },
      { lift: 0, squash: 0.09, headDegrees: -6, rearArm: ARMS.wide.rearArm, ...LEGS.bent },
    ),
    ...repeatKeyframes(
      { fromMs: 2340, toMs: 2940, count: 3 },
      { pose: POSES.dizzy, advance: 0, leadArm: positionHand(84, -6) },
      { squash: 0.04, leadArm: positionHand(78, 36) },
    ),
  ],
  effects: [{ ...EFFECTS.flash, atMs: GRIP_MS, at: targetWorld(-6, -136), size: 84 }],
  camera: [
    { atMs: GRIP_MS, moveMs: 500, holdMs: 680, zoom: 1.3, at: targetWorld(0, -176) },
    { atMs: 1700, holdMs: 1100, zoom: 1.14, at: targetWorld(0, -200) },
  ],
  shakes: [{ atMs: WILD_SHAKING.toMs, strength: 4 }],
  haptics: [
    { atMs: GRIP_MS, type: 'light' },
    { atMs: WILD_SHAKING.fromMs + 110, type: 'light' },
    { atMs: WILD_SHAKING.toMs, type: 'heavy' },
  ],
  sounds: [
    { atMs: GRIP_MS, name: 'clap' },
    { atMs: WILD_SHAKING.fromMs, name: 'boing' },
  ],
};
