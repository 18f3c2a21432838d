import smilingHeartsImage from '@lobehub/fluent-emoji-3d/assets/1f970.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Effect } from '../../../engine/clips/format/clip';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { AnchorName } from '../../../engine/rig/anchors';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { ARM_CLASPING } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { HANDKERCHIEF } from './props/tokens';

const PATTING = { fromMs: 760, toMs: 1360, count: 3 };
const REVEAL_MS = 1580;
const HAND_OVER_MS = 1900;
const BLOW_MS = 2320;
const RETURN_MS = 2760;
const STOW_MS = 3240;
const CLOTH = { prop: 'handkerchief' };

function positionHandOverShoulder(height: number): ArmSpec {
  return {
    reach: targetPartner('shoulder', { x: 4 + height, y: 24 - height / 2 }),
    handShape: 'flat',
    wristDegrees: -height * 2,
  };
}

function createTears(eye: AnchorName, x: number): Effect {
  return {
    ...EFFECTS.waterStream,
    atMs: 200,
    durationMs: 1200,
    at: targetReceiver(eye),
    to: targetReceiver('belly', { x }),
    count: 4,
    size: 18,
    distance: 40,
  };
}

export const THERE_THERE: ActionArt = {
  icon: smilingHeartsImage,
  durationMs: 3500,
  keyMs: 1240,
  sender: [
    { atMs: 300, pose: ARMS.clasped, expression: 'sad', lookAt: 'partner', headDegrees: -8 },
    ...repeatKeyframes(
      PATTING,
      {
        expression: 'sad',
        advance: 84,
        headDegrees: -4,
        leadArm: positionHandOverShoulder(12),
        rearArm: ARMS.relaxed.rearArm,
      },
      { leadArm: positionHandOverShoulder(0) },
    ),
    { atMs: REVEAL_MS, pose: REACHING_BEHIND, expression: 'neutral', advance: 60 },
    {
      atMs: 1800,
      holdMs: HAND_OVER_MS - 1760,
      pose: POSES.offer,
      advance: 40,
      leadArm: { reach: targetWorld(14, -150), handShape: 'grip' },
    },
    { atMs: 2160, holdMs: BLOW_MS - 2160, pose: ARMS.clasped, headDegrees: -6 },
    {
      atMs: BLOW_MS + 140,
      ease: 'decelerate',
      pose: POSES.leanBack,
      expression: 'surprised',
      advance: 14,
    },
    {
      atMs: RETURN_MS + 60,
      holdMs: 300,
      pose: POSES.stand,
      expression: 'laughing',
      lookAt: CLOTH,
      advance: -10,
      torsoDegrees: -9,
      leadArm: { ...positionHand(66, -6, 'open'), wristDegrees: -40 },
      rearArm: { ...positionHand(16, 0, 'open'), wristDegrees: -40 },
    },
  ],
  receiver: [
    {
      atMs: 220,
      pose: POSES.sad,
      expression: 'crying',
      headDegrees: -6,
      torsoDegrees: 0,
      leadArm: ARMS.behindBack.leadArm,
      rearArm: { ...ARMS.onCheeks.rearArm, handShape: 'fist' },
    },
    ...createBouncing({ fromMs: 340, toMs: 1360, count: 4 }),
    { atMs: 1600, pose: POSES.sad, expression: 'pleading', lookAt: CLOTH, headDegrees: 2 },
    { atMs: HAND_OVER_MS, holdMs: 40, advance: 10, leadArm: ARM_CLASPING },
    {
      atMs: BLOW_MS - 140,
      expression: 'content',
      torsoDegrees: -7,
      squash: -0.06,
      leadArm: positionHandAtMouth(22, -2),
    },
    {
      atMs: BLOW_MS,
      ease: 'accelerate',
      holdMs: 200,
      expression: 'hurt',
      torsoDegrees: 6,
      squash: 0.08,
    },
    {
      atMs: RETURN_MS,
      ease: 'overshoot',
      holdMs: 260,
      pose: POSES.offer,
      lookAt: 'partner',
      leadArm: positionHand(88, -8, 'grip'),
    },
    { atMs: STOW_MS, pose: POSES.shy },
  ],
  props: [
    {
      name: CLOTH.prop,
      art: HANDKERCHIEF,
      size: 80,
      pivot: { x: 0, y: -0.26 },
      keyframes: [
        ...createRetrieval(REVEAL_MS, { at: LEAD_HAND, degrees: 24 }),
        {
          atMs: HAND_OVER_MS,
          degrees: 0,
          at: targetReceiver('leadHand'),
          contact: targetSender('leadHand'),
        },
        { atMs: BLOW_MS - 140, moveMs: 200, at: targetReceiver('nose', { x: 10 }) },
        ...repeatKeyframes(
          { fromMs: BLOW_MS, toMs: BLOW_MS + 200, count: 2 },
          { degrees: 70, scaleY: 1.3 },
          { degrees: 40 },
        ),
        { atMs: RETURN_MS - 60, degrees: 0, scaleX: 0.7, at: targetReceiver('leadHand') },
        ...createStowing(STOW_MS),
      ],
    },
  ],
  effects: [
    createTears('eye', 60),
    createTears('rearEye', -120),
    {
      ...EFFECTS.rain,
      atMs: RETURN_MS - 60,
      durationMs: 300,
      at: targetReceiver('leadHand', { y: 64 }),
      count: 2,
      distance: 80,
      spread: 10,
      lifetimeMs: 320,
    },
  ],
  camera: createPushIn({ fromMs: 860, toMs: 2950, zoom: 1.26, x: 26, y: -180 }),
  shakes: [{ atMs: BLOW_MS, strength: 4 }],
  haptics: [
    { atMs: PATTING.fromMs + 120, type: 'selection' },
    { atMs: PATTING.toMs, type: 'selection' },
    { atMs: BLOW_MS, type: 'light' },
  ],
  sounds: [{ atMs: BLOW_MS, name: 'honk' }],
};
