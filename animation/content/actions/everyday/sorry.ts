import mendedHeartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f-200d-1fa79.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetReceiver,
  targetSelf,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { createHeartsAbove } from '../../effects/headEffects';
import { LEAD_HAND, positionHand, REAR_HAND } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { ARM_CLASPING, HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { BANDAGE, HEART_LEFT_HALF, HEART_RIGHT_HALF } from './props/brokenHeart';

const REVEAL_MS = 220;
const MEND_MS = 1100;
const PATCH_MS = 1340;
const TURN_MS = 1620;
const ACCEPT_MS = 1980;
const HELP_MS = 2560;
const RELEASE_MS = 2900;
const HEART = { prop: 'heart' };
const HEART_TIP = { x: 0, y: 0.44 };

const HOLDING_OUT_HEART: ArmSpec = { reach: targetWorld(-10, -108), handShape: 'grip' };

export const SORRY: ActionArt = {
  icon: mendedHeartImage,
  durationMs: 3500,
  keyMs: 1400,
  sender: [
    { atMs: REVEAL_MS, pose: POSES.sad, lookAt: 'partner', ...REACHING_BEHIND },
    {
      atMs: 560,
      holdMs: 280,
      pose: POSES.kneel,
      expression: 'crying',
      advance: 8,
      headDegrees: 2,
      leadArm: HOLDING_OUT_HEART,
    },
    { atMs: 900, expression: 'sad', lookAt: HEART, rearArm: ARMS.behindBack.rearArm },
    { atMs: MEND_MS, rearArm: positionHand(20, 20, 'grip') },
    {
      atMs: PATCH_MS,
      holdMs: 140,
      torsoDegrees: -2,
      rearArm: { reach: targetSelf('leadHand', { x: -30, y: -26 }), handShape: 'flat' },
    },
    {
      atMs: 1680,
      holdMs: ACCEPT_MS - 1680,
      expression: 'pleading',
      lookAt: 'partner',
      torsoDegrees: 0,
      headDegrees: -12,
      rearArm: HAND_ON_HEART,
    },
    {
      atMs: HELP_MS - 160,
      holdMs: 240,
      expression: 'happy',
      leadArm: { reach: targetWorld(-8, -128), handShape: 'fist' },
    },
    {
      atMs: 2900,
      ease: 'overshoot',
      holdMs: 260,
      expression: 'laughing',
      lookAt: HEART,
      advance: 22,
      headDegrees: -4,
      leadArm: { reach: targetWorld(-6, -146) },
      ...LEGS.straight,
    },
  ],
  receiver: [
    { atMs: 260, holdMs: 300, pose: POSES.sulk, expression: 'angry', facing: 'away', headTurn: 1 },
    { atMs: 820, holdMs: 260, expression: 'bored', lookAt: HEART, headTurn: -1, headDegrees: -2 },
    { atMs: 1260, holdMs: 160, expression: 'surprised', squash: -0.04 },
    {
      atMs: TURN_MS,
      holdMs: 100,
      pose: ARMS.clasped,
      expression: 'pleading',
      facing: 'partner',
      headDegrees: 6,
    },
    { atMs: ACCEPT_MS, expression: 'happy', advance: 24, leadArm: ARM_CLASPING },
    {
      atMs: 2260,
      expression: 'content',
      leadArm: positionHand(22, 30, 'grip'),
      rearArm: positionHand(-10, 26, 'flat'),
    },
    { atMs: HELP_MS, holdMs: 80, expression: 'happy', lookAt: 'partner', leadArm: ARM_CLASPING },
    {
      atMs: RELEASE_MS,
      holdMs: 260,
      lookAt: HEART,
      torsoDegrees: -6,
      headDegrees: -10,
      advance: 18,
      rearArm: ARMS.raised.rearArm,
    },
  ],
  props: [
    {
      name: HEART.prop,
      art: HEART_LEFT_HALF,
      size: 92,
      pivot: { x: 0, y: 0.38 },
      parts: [
        {
          art: HEART_RIGHT_HALF,
          joint: HEART_TIP,
          keyframes: [
            { atMs: 640, moveMs: 220, ease: 'bounce', holdMs: 300, degrees: 40 },
            { atMs: MEND_MS, degrees: 0 },
          ],
        },
        {
          art: BANDAGE,
          keyframes: [
            { atMs: 0, opacity: 0 },
            { atMs: PATCH_MS, moveMs: 10, opacity: 1 },
          ],
        },
      ],
      keyframes: [
        ...createRetrieval(REVEAL_MS, { at: LEAD_HAND, degrees: -14 }),
        { atMs: MEND_MS, moveMs: 160, holdMs: ACCEPT_MS - MEND_MS, degrees: 0 },
        { atMs: ACCEPT_MS + 40, at: targetReceiver('leadHand'), contact: targetSender('leadHand') },
        { atMs: 2260, scale: 0.8, at: targetReceiver('chest', { y: 32 }) },
        { atMs: RELEASE_MS, moveMs: 260, at: targetReceiver('rearHand') },
        { atMs: 3460, ease: 'linear', degrees: 24, at: targetWorld(250, -480) },
      ],
      exit: 'cut',
    },
    {
      art: BANDAGE,
      size: 92,
      exit: 'cut',
      keyframes: [
        ...createRetrieval(900, { at: REAR_HAND, degrees: -40 }),
        { atMs: PATCH_MS, degrees: 0, at: targetSender('leadHand', { y: -35 }) },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.anger, atMs: 260, at: targetReceiver('headTop', { x: 70, y: -10 }) },
    {
      ...EFFECTS.sparkleBurst,
      atMs: MEND_MS,
      at: targetSender('leadHand', { y: -40 }),
      layer: 'behind',
    },
    createHeartsAbove(targetReceiver, 2200),
  ],
  camera: createPushIn({ fromMs: 800, toMs: 2600, zoom: 1.24, x: 0, y: -180 }),
  haptics: [
    { atMs: MEND_MS, type: 'light' },
    { atMs: ACCEPT_MS, type: 'success' },
  ],
  sounds: [
    { atMs: 500, name: 'slideDown' },
    { atMs: MEND_MS, name: 'sparkle' },
    { atMs: ACCEPT_MS, name: 'chime' },
  ],
};
