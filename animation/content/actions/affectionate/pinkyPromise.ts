import pinkyImage from '@lobehub/fluent-emoji-3d/assets/1f919.webp';
import type { ActorKeyframe, ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawGlow } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { FINGER_ON_LIPS, HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const LINK_MS = 1150;
const SEAL_MS = 1950;
const RELEASE_MS = 2400;
const SHAKING = { fromMs: 1380, toMs: 1800, count: 2 };

/** `side` is -1 for the sender and 1 for the receiver. The fingertips cross the center line. */
function createPinkyLink(side: number): ActorKeyframe[] {
  const positionFinger = (y: number): ArmSpec => ({
    reach: targetWorld(-5 * side, y),
    handShape: 'pinky',
    wristDegrees: -12,
  });
  return [
    {
      atMs: LINK_MS,
      holdMs: 90,
      pose: LEGS.apart,
      expression: 'happy',
      lookAt: targetWorld(0, -190),
      advance: 16,
      headDegrees: -2,
      leadArm: positionFinger(-190),
      rearArm: ARMS.behindBack.rearArm,
    },
    ...repeatKeyframes(
      SHAKING,
      { lookAt: 'partner', headDegrees: 0, squash: -0.02, leadArm: positionFinger(-204) },
      { squash: 0.03, leadArm: positionFinger(-170) },
    ),
    {
      atMs: SEAL_MS,
      ease: 'overshoot',
      holdMs: RELEASE_MS - SEAL_MS,
      squash: 0,
      headDegrees: -4,
      leadArm: positionFinger(-198),
    },
    {
      atMs: 2700,
      holdMs: 300,
      pose: POSES.stand,
      expression: 'smug',
      torsoDegrees: 7,
      headDegrees: -3,
      leadArm: ARMS.behindBack.leadArm,
      rearArm: FINGER_ON_LIPS,
    },
  ];
}

export const PINKY_PROMISE: ActionArt = {
  icon: pinkyImage,
  durationMs: 3300,
  keyMs: SEAL_MS + 200,
  sender: [
    { atMs: 240, holdMs: 100, expression: 'content', rearArm: HAND_ON_HEART },
    {
      atMs: 560,
      ease: 'overshoot',
      holdMs: 360,
      expression: 'happy',
      lookAt: 'partner',
      headDegrees: -7,
      leadArm: {
        shoulderDegrees: -76,
        elbowDegrees: -30,
        wristDegrees: -44,
        handShape: 'pinky',
        layer: 'front',
      },
    },
    ...createPinkyLink(-1),
  ],
  receiver: [
    { atMs: 440, holdMs: 200, pose: POSES.think, lookAt: targetPartner('leadHand') },
    { atMs: 820, holdMs: 100, expression: 'smug', lookAt: 'partner', torsoDegrees: 6 },
    ...createPinkyLink(1),
  ],
  effects: [
    {
      ...EFFECTS.sparkleBurst,
      atMs: LINK_MS,
      at: targetWorld(0, -190),
      count: 4,
      distance: 54,
      layer: 'behind',
    },
    {
      type: 'pop',
      particles: [drawGlow('#FFF1B8')],
      atMs: SEAL_MS - 100,
      at: targetWorld(0, -196),
      size: 130,
      distance: 0,
      lifetimeMs: 600,
      layer: 'behind',
    },
    { ...EFFECTS.heart, atMs: SEAL_MS, at: targetWorld(0, -250), size: 40, distance: 50 },
  ],
  camera: createPushIn({ fromMs: LINK_MS, toMs: 2800, zoom: 1.36, y: -178, x: 0 }),
  haptics: [
    { atMs: LINK_MS, type: 'selection' },
    { atMs: SEAL_MS, type: 'success' },
  ],
  sounds: [
    { atMs: LINK_MS, name: 'click' },
    { atMs: SEAL_MS, name: 'sparkle' },
  ],
};
