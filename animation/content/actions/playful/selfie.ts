import cameraImage from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import type { Effect } from '../../../engine/clips/format/clip';
import { targetPartner, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawSparkle } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { PHOTO_FRAME, SELFIE_STICK } from './props/selfieStick';

const FIRST_FLASH_MS = 1250;
const SECOND_FLASH_MS = 2000;
const RELEASE_MS = 2700;

const HOLD_STICK = { shoulderDegrees: 62, elbowDegrees: 34, layer: 'front' } as const;
const PHONE = targetSender('rearHand', { x: -62, y: -140 });
const PEACE_SIGN = {
  shoulderDegrees: 78,
  elbowDegrees: 66,
  handShape: 'peace',
  layer: 'front',
} as const;

export const SELFIE: ActionArt = {
  icon: cameraImage,
  durationMs: 3300,
  keyMs: SECOND_FLASH_MS + 190,
  sender: [
    { atMs: 320, ease: 'overshoot', pose: POSES.wave, rearArm: HOLD_STICK },
    { atMs: 760, advance: 84 },
    {
      atMs: 1020,
      holdMs: 440,
      advance: 96,
      torsoDegrees: -2,
      headDegrees: -3,
      headTurn: -1,
      faceOffsetY: -3,
      leadArm: { reach: targetPartner('ribs'), layer: 'behind' },
    },
    {
      atMs: 1820,
      moveMs: 200,
      ease: 'overshoot',
      holdMs: RELEASE_MS - 1820,
      expression: 'teasing',
      headDegrees: -13,
      headTurn: 0,
      ...LEGS.heelUp,
    },
    { atMs: RELEASE_MS + 160, pose: POSES.laugh, advance: 76 },
  ],
  receiver: [
    { atMs: 400, moveMs: 180, holdMs: 100, pose: POSES.gasp },
    { atMs: 760, pose: POSES.salute, expression: 'content', headDegrees: -8 },
    {
      atMs: 1080,
      ease: 'overshoot',
      holdMs: 380,
      pose: POSES.pleased,
      advance: 4,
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
      expression: 'starstruck',
      squash: -0.03,
      headDegrees: -12,
      headTurn: 1,
      rearArm: { shoulderDegrees: 62, elbowDegrees: 70 },
      ...LEGS.heelUp,
    },
    { atMs: RELEASE_MS + 200, holdMs: 120, pose: POSES.laugh },
  ],
  props: [
    {
      art: SELFIE_STICK,
      size: 230,
      pivot: { x: 0, y: 0.4 },
      keyframes: [
        { atMs: 320, holdMs: RELEASE_MS - 320, at: targetSender('rearHand'), degrees: -24 },
      ],
    },
    {
      art: PHOTO_FRAME,
      size: 430,
      entrance: 'cut',
      keyframes: [
        { atMs: SECOND_FLASH_MS, at: targetWorld(46, -236), scale: 1.25, layer: 'front' },
        { atMs: SECOND_FLASH_MS + 200, ease: 'overshoot', holdMs: 500, scale: 1, degrees: -4 },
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
  haptics: [
    { atMs: FIRST_FLASH_MS, type: 'light' },
    { atMs: SECOND_FLASH_MS, type: 'light' },
  ],
};
