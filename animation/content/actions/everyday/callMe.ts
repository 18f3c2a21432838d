import handsetImage from '@lobehub/fluent-emoji-3d/assets/1f4de.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetReceiver, targetSelf } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { positionHand, REAR_HAND } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { createRinging, createRingWaves } from './ringing';

const DIAL_MS = 220;
const RING_MS = 1000;
const PICK_UP_MS = 1320;
const ANSWER_MS = 1950;
const CHATTING = { fromMs: 2100, toMs: 2900, count: 3 };
const STOW_MS = 3220;

const ON_THE_PHONE: PoseSpec = {
  headDegrees: -6,
  rearArm: { reach: targetSelf('rearCheek', { x: -16, y: 6 }), handShape: 'grip' },
};
const HANDSET = { art: handsetImage, size: 84, pivot: { x: -0.14, y: 0.12 } };
const RECEIVER_HAND = targetReceiver('rearHand');

export const CALL_ME: ActionArt = {
  icon: handsetImage,
  durationMs: 3450,
  keyMs: 2420,
  sender: [
    { atMs: DIAL_MS, pose: ARMS.behindBack, expression: 'smug', lookAt: 'partner' },
    { atMs: 560, holdMs: 80, pose: ON_THE_PHONE, expression: 'happy' },
    ...repeatKeyframes(
      { fromMs: 780, toMs: 1300, count: 2 },
      { torsoDegrees: 5, leadArm: { aim: targetPartner('chest'), handShape: 'point' } },
      { torsoDegrees: 0, leadArm: positionHand(84, -8, 'point') },
    ),
    { atMs: 1560, holdMs: 340, expression: 'smug', leadArm: ARMS.onHips.leadArm, ...LEGS.toeUp },
    ...repeatKeyframes(
      CHATTING,
      { expression: 'talking', leadArm: ARMS.shrugging.leadArm, ...LEGS.anklesCrossed },
      { expression: 'happy', leadArm: ARMS.out.leadArm },
    ),
    { atMs: STOW_MS, pose: ARMS.behindBack, expression: 'laughing' },
  ],
  receiver: [
    {
      atMs: 560,
      holdMs: RING_MS - 560,
      expression: 'confused',
      lookAt: 'partner',
      headDegrees: -6,
    },
    {
      atMs: RING_MS + 120,
      ease: 'decelerate',
      pose: POSES.startled,
      headTurn: -1,
      lookAt: targetSelf('rearHip'),
      lift: 18,
    },
    { atMs: PICK_UP_MS, pose: ARMS.behindBack, headTurn: -1 },
    {
      atMs: 1540,
      holdMs: 180,
      lookAt: targetSelf('rearHand'),
      rearArm: positionHand(-92, 0, 'grip'),
    },
    {
      atMs: ANSWER_MS,
      pose: ON_THE_PHONE,
      expression: 'happy',
      lookAt: 'partner',
      leadArm: POSES.wave.leadArm,
    },
    ...repeatKeyframes(
      CHATTING,
      { expression: 'happy', squash: 0.04, leadArm: positionHand(10, 30, 'flat'), ...LEGS.heelUp },
      { expression: 'laughing', squash: -0.02 },
    ),
    { atMs: STOW_MS, pose: ARMS.behindBack },
  ],
  props: [
    {
      ...HANDSET,
      keyframes: [
        ...createRetrieval(DIAL_MS, { at: REAR_HAND, degrees: 14 }),
        ...createStowing(STOW_MS),
      ],
    },
    {
      ...HANDSET,
      keyframes: [
        ...createRetrieval(PICK_UP_MS, { at: RECEIVER_HAND, scaleX: -1 }),
        ...createRinging({ fromMs: 1560, toMs: 1800, count: 3 }),
        { atMs: ANSWER_MS, scale: 1, degrees: -14 },
        ...createStowing(STOW_MS),
      ],
    },
  ],
  effects: [
    createRingWaves(RING_MS, targetReceiver('belly')),
    createRingWaves(1500, RECEIVER_HAND),
  ],
  camera: createPushIn({ fromMs: 700, toMs: 2950, zoom: 1.18, x: 0, y: -180 }),
  haptics: [
    { atMs: RING_MS, type: 'light' },
    { atMs: 1500, type: 'light' },
  ],
  sounds: [
    { atMs: RING_MS, name: 'chime' },
    { atMs: 1500, name: 'chime' },
    { atMs: ANSWER_MS, name: 'click' },
  ],
};
