import twoHeartsImage from '@lobehub/fluent-emoji-3d/assets/1f495.webp';
import type { ActorKeyframe, ArmSpec, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetSelf, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { ARM_CLASPING, HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const OFFER_MS = 620;
const CLASP_MS = 1100;
const SWINGING = { fromMs: 1450, toMs: 2200, count: 2 };
const NESTLE_MS = 2560;

function positionClasp(y: number): ArmSpec {
  return { reach: targetWorld(-4, y), handShape: 'fist' };
}

const SWING_UP: PoseSpec = {
  expression: 'laughing',
  squash: -0.03,
  torsoDegrees: -4,
  headDegrees: -5,
  rearArm: ARMS.out.rearArm,
};
const SWING_DOWN: PoseSpec = {
  expression: 'happy',
  lookAt: 'partner',
  squash: 0.02,
  torsoDegrees: 0,
  headDegrees: 2,
  rearArm: ARMS.relaxed.rearArm,
};

/** The foreheads touch above the clasped hands. */
const NESTLING: ActorKeyframe = {
  atMs: NESTLE_MS,
  holdMs: 400,
  expression: 'content',
  advance: 46,
  squash: 0,
  torsoDegrees: 5,
  headDegrees: 6,
  rearArm: HAND_ON_HEART,
};

export const HOLD_HANDS: ActionArt = {
  icon: twoHeartsImage,
  durationMs: 3300,
  keyMs: 1700,
  sender: [
    { atMs: 340, pose: POSES.shy, lookAt: targetPartner('leadHand'), advance: 16 },
    {
      atMs: OFFER_MS,
      holdMs: CLASP_MS - OFFER_MS - 100,
      lookAt: 'partner',
      advance: 28,
      headDegrees: -5,
      faceOffsetY: 0,
      leadArm: { reach: targetWorld(-12, -132), handShape: 'open' },
      ...LEGS.straight,
    },
    {
      atMs: CLASP_MS + 60,
      holdMs: 120,
      expression: 'happy',
      lookAt: targetSelf('leadHand'),
      headDegrees: 6,
      leadArm: positionClasp(-126),
    },
    ...repeatKeyframes(
      SWINGING,
      { ...SWING_UP, leadArm: positionClasp(-160) },
      { ...SWING_DOWN, leadArm: positionClasp(-116) },
    ),
    { ...NESTLING, ...LEGS.heelUp },
  ],
  receiver: [
    { atMs: 300, lookAt: 'partner', headDegrees: -4 },
    {
      atMs: OFFER_MS + 40,
      moveMs: 200,
      holdMs: 120,
      expression: 'surprised',
      lookAt: targetPartner('leadHand'),
      headDegrees: 7,
      faceOffsetY: 5,
      rearArm: HAND_ON_HEART,
    },
    {
      atMs: CLASP_MS,
      holdMs: 180,
      expression: 'shy',
      advance: 28,
      faceOffsetY: 0,
      leadArm: ARM_CLASPING,
    },
    ...repeatKeyframes(SWINGING, SWING_UP, SWING_DOWN),
    NESTLING,
  ],
  effects: [
    {
      ...EFFECTS.sparkleBurst,
      atMs: CLASP_MS,
      at: targetWorld(0, -126),
      count: 4,
      distance: 56,
      layer: 'behind',
    },
    {
      ...EFFECTS.risingHearts,
      atMs: CLASP_MS + 200,
      at: targetWorld(0, -300),
      size: 40,
      distance: 70,
      spread: 50,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: CLASP_MS, toMs: 2900, zoom: 1.3, y: -176, x: 0 }),
  haptics: [{ atMs: CLASP_MS, type: 'light' }],
  sounds: [{ atMs: CLASP_MS, name: 'chime' }],
};
