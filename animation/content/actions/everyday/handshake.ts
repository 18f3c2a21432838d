import handshakeImage from '@lobehub/fluent-emoji-3d/assets/1f91d.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const GRIP_MS = 750;
const POLITE_SHAKING = { fromMs: 950, toMs: 1370, count: 2 };
const WILD_SHAKING = { fromMs: 1560, toMs: 2110, count: 3 };

function positionGrip(y: number): ArmSpec {
  return { reach: targetWorld(-6, y), handShape: 'open' };
}

export const HANDSHAKE: ActionArt = {
  icon: handshakeImage,
  durationMs: 3200,
  keyMs: 1320,
  sender: [
    {
      atMs: 420,
      ease: 'overshoot',
      holdMs: GRIP_MS - 360,
      pose: POSES.offer,
      advance: 16,
      leadArm: positionGrip(-134),
      rearArm: ARMS.onHips.rearArm,
    },
    ...repeatKeyframes(
      POLITE_SHAKING,
      { leadArm: positionGrip(-150) },
      { leadArm: positionGrip(-122) },
    ),
    ...repeatKeyframes(
      WILD_SHAKING,
      { expression: 'laughing', squash: -0.03, leadArm: positionGrip(-186), ...LEGS.apart },
      { squash: 0.06, leadArm: positionGrip(-104) },
    ),
    { atMs: 2400, ease: 'overshoot', holdMs: 480, pose: POSES.thumbUp, advance: 0 },
  ],
  receiver: [
    { atMs: 440, moveMs: 200, faceOffsetY: 6, headDegrees: 4 },
    {
      atMs: GRIP_MS,
      pose: POSES.offer,
      advance: 16,
      leadArm: { reach: targetPartner('leadHand', { x: 14 }), handShape: 'fist' },
      rearArm: ARMS.behindBack.rearArm,
    },
    ...repeatKeyframes(POLITE_SHAKING, { squash: -0.01 }, { squash: 0.02 }),
    ...repeatKeyframes(
      WILD_SHAKING,
      {
        expression: 'surprised',
        lift: 48,
        squash: -0.06,
        headDegrees: -12,
        rearArm: ARMS.out.rearArm,
        ...LEGS.jumping,
      },
      { lift: 0, squash: 0.09, headDegrees: -2, rearArm: ARMS.raised.rearArm, ...LEGS.bent },
    ),
    { atMs: 2260, pose: POSES.dizzy, advance: 0 },
    ...createBouncing({ fromMs: 2320, toMs: 2620, count: 3 }),
    { atMs: 2780, holdMs: 140, pose: POSES.laugh },
  ],
  effects: [
    {
      ...EFFECTS.sparkleBurst,
      atMs: GRIP_MS,
      at: targetWorld(0, -134),
      distance: 60,
      lifetimeMs: 700,
    },
  ],
  haptics: [
    { atMs: GRIP_MS, type: 'light' },
    { atMs: WILD_SHAKING.fromMs + 110, type: 'light' },
    { atMs: WILD_SHAKING.toMs, type: 'heavy' },
  ],
};
