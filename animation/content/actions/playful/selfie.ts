import cameraImage from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import type { Effect } from '../../../engine/clips/format/clip';
import { targetWorld, targetSender, targetPartner } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawSparkle } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { SELFIE_STICK, PHOTO_FRAME } from './props/selfieStick';

const FIRST_FLASH_MS = 1250;
const SECOND_FLASH_MS = 2000;
const RELEASE_MS = 2700;
const STOW_MS = 3240;

const HOLD_STICK = {
  shoulderDegrees: 62,
  elbowDegrees: 34,
  handShape: 'grip',
  layer: 'front',
} as const;
const PHONE = targetSender('rearHand', { x: -62, y: -140 });
const PEACE_SIGN = {
  shoulderDegrees: 78,
  elbowDegrees: 66,
  handShape: 'peace',
  layer: 'front',
} as const;

export const SELFIE: ActionArt = {
  icon: cameraImage,
  durationMs: 3500,
  keyMs: FIRST_FLASH_MS + 120,
  sender: [
    { ...createReachBehind(160), lookAt: 'partner' },
    { atMs: 360, ease: 'overshoot', pose: POSES.wave, rearArm: HOLD_STICK },
    { atMs: 760, advance: 84 },
    {
      atMs: 1020,
      holdMs: 440,
      advance: 116,
      lookAt: { prop: 'phone' },
      torsoDegrees: -2,
      headDegrees: -3,
      headTurn: -1,
      faceOffsetY: -3,
      leadArm: { reach: targetPartner('belly'), layer: 'behind' },
    },
    {
      atMs: 1820,
      moveMs: 200,
      ease: 'overshoot',
      holdMs: RELEASE_MS - 1820,
      expression: 'kissing',
      headDegrees: -8,
      ...LEGS.heelUp,
    },
    {
      atMs: RELEASE_MS + 200,
      holdMs: 100,
      pose: POSES.think,
      expression: 'happy',
      headTurn: -1,
      advance: 90,
      rearArm: HOLD_STICK,
    },
    { ...createReachBehind(STOW_MS), lookAt: 'partner', advance: 30 },
  ],
  receiver: [
    { atMs: 400, moveMs: 180, holdMs: 100, pose: POSES.gasp, lookAt: { prop: 'phone' } },
    { atMs: 760, pose: POSES.salute, expression: 'content', headDegrees: -8 },
    {
      atMs: 1080,
      ease: 'overshoot',
      holdMs: 380,
      pose: POSES.pleased,
      advance: 10,
      headTurn: 1.2,
      faceOffsetY: -3,
      leadArm: ARMS.behindBack.leadArm,
      rearArm: PEACE_SIGN,
    },
    { atMs: 1680, expression: 'smug', squash: 0.08, ...LEGS.bent },
    {
      atMs: 1900,
      ease: 'overshoot',
      holdMs: RELEASE_MS - 1900,
      expression: 'laughing',
      squash: -0.03,
      headDegrees: -12,
      headTurn: 1,
      rearArm: { shoulderDegrees: 62, elbowDegrees: 70 },
      ...LEGS.heelUp,
    },
    { atMs: RELEASE_MS + 200, holdMs: 260, pose: POSES.thumbUp, expression: 'happy', advance: -30 },
  ],
  props: [
    {
      name: 'phone',
      art: SELFIE_STICK,
      size: 230,
      pivot: { x: 0, y: 0.4 },
      keyframes: [
        ...createRetrieval(160, { at: targetSender('rearHand'), degrees: -20 }),
        ...createStowing(STOW_MS),
      ],
    },
    {
      art: PHOTO_FRAME,
      size: 440,
      entrance: 'cut',
      keyframes: [
        { atMs: SECOND_FLASH_MS, at: targetWorld(66, -220), scale: 1.25, layer: 'front' },
        { atMs: SECOND_FLASH_MS + 200, ease: 'overshoot', holdMs: 300, scale: 1, degrees: -4 },
        { atMs: RELEASE_MS + 100, at: PHONE, scale: 0.08, degrees: -20 },
      ],
    },
  ],
  effects: [FIRST_FLASH_MS, SECOND_FLASH_MS].flatMap((atMs): Effect[] => [
    {
      type: 'pop',
      particles: [drawSparkle('#FFF1B8')],
      atMs,
      at: PHONE,
      size: 230,
      distance: 0,
      lifetimeMs: 300,
      layer: 'behind',
    },
    { ...EFFECTS.sparkleBurst, atMs, at: PHONE, count: 5, distance: 130, layer: 'behind' },
  ]),
  camera: createPushIn({ fromMs: FIRST_FLASH_MS, toMs: RELEASE_MS, x: 10, y: -204, zoom: 1.14 }),
  ...createAccentTracks([
    { atMs: FIRST_FLASH_MS, sound: 'click', impact: 'tap' },
    { atMs: SECOND_FLASH_MS, sound: 'click', impact: 'tap' },
  ]),
};
