import kissingFaceImage from '@lobehub/fluent-emoji-3d/assets/1f618.webp';
import heartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { createHeartsAbove } from '../../effects/headEffects';
import { positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createSwaying } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const BLOW_MS = 820;
const CATCH_MS = 1680;
const KEEP_MS = 2200;
const HEART = { prop: 'heart' };

export const BLOW_KISS: ActionArt = {
  icon: kissingFaceImage,
  durationMs: 3200,
  keyMs: BLOW_MS + 300,
  sender: [
    {
      atMs: 300,
      expression: 'kissing',
      advance: -24,
      leadArm: { ...positionHandAtMouth(22, 14), handShape: 'flat' },
    },
    { atMs: BLOW_MS - 180, torsoDegrees: -9, headDegrees: -5, squash: -0.04 },
    {
      atMs: BLOW_MS,
      ease: 'overshoot',
      holdMs: 420,
      torsoDegrees: 10,
      headDegrees: -10,
      headTurn: 1.4,
      squash: 0,
      leadArm: { ...positionHand(84, -24, 'flat'), wristDegrees: 30 },
      rearArm: ARMS.swungBack.rearArm,
      ...LEGS.heelUp,
    },
    {
      atMs: 1500,
      holdMs: 480,
      pose: ARMS.clasped,
      expression: 'happy',
      lookAt: HEART,
      headDegrees: -8,
    },
    { atMs: KEEP_MS + 100, pose: POSES.shy, lookAt: 'partner', headDegrees: 4 },
    ...createSwaying({ fromMs: 2560, toMs: 2900, count: 1 }),
  ],
  receiver: [
    { atMs: 420, holdMs: 400, expression: 'shy', lookAt: 'partner', advance: -24, headDegrees: -6 },
    {
      atMs: 1050,
      ease: 'overshoot',
      holdMs: 160,
      pose: POSES.leanBack,
      expression: 'surprised',
      lookAt: HEART,
    },
    {
      atMs: CATCH_MS - 220,
      pose: POSES.crouch,
      expression: 'happy',
      headDegrees: -14,
      faceOffsetY: -6,
    },
    {
      atMs: CATCH_MS,
      ease: 'decelerate',
      holdMs: 60,
      pose: POSES.jump,
      lift: 30,
      headDegrees: -14,
      leadArm: positionHand(104, -56, 'grip'),
      rearArm: ARMS.out.rearArm,
    },
    {
      atMs: 1960,
      ease: 'accelerate',
      pose: POSES.stand,
      squash: 0.06,
      headDegrees: 6,
      leadArm: positionHand(84, 20, 'grip'),
    },
    {
      atMs: KEEP_MS,
      holdMs: 140,
      pose: ARMS.onBelly,
      expression: 'content',
      headDegrees: 8,
      squash: 0.04,
    },
    {
      atMs: 2700,
      holdMs: 220,
      expression: 'loving',
      lookAt: 'partner',
      squash: -0.03,
      rootDegrees: -9,
      headDegrees: -8,
      ...ARMS.clasped,
      ...LEGS.toeUp,
    },
  ],
  props: [
    {
      name: HEART.prop,
      art: heartImage,
      size: 84,
      keyframes: [
        { atMs: BLOW_MS, scale: 0.4, at: targetSender('mouth', { x: 50 }) },
        { atMs: 1150, ease: 'linear', scale: 1, degrees: 14, at: targetWorld(20, -250) },
        { atMs: 1440, ease: 'decelerate', degrees: -14, at: targetWorld(10, -326) },
        {
          atMs: CATCH_MS,
          degrees: 0,
          at: targetReceiver('leadHand', { x: 8, y: -26 }),
          contact: targetReceiver('leadHand'),
        },
        { atMs: CATCH_MS + 80, scaleX: 0.8, scaleY: 1.15 },
        { atMs: 1960, scaleX: 1, scaleY: 1 },
        { atMs: KEEP_MS, at: targetReceiver('chest', { y: 8 }) },
        { atMs: KEEP_MS + 140, scale: 1.1 },
        { atMs: 2800, ease: 'accelerate', scale: 0.2 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.heartStream,
      atMs: BLOW_MS,
      durationMs: 360,
      at: targetSender('mouth', { x: 30 }),
      to: targetWorld(10, -246),
      size: 22,
      distance: -14,
      lifetimeMs: 420,
    },
    createHeartsAbove(targetReceiver, KEEP_MS),
  ],
  camera: createPushIn({ fromMs: BLOW_MS, toMs: 2700, zoom: 1.16, y: -196, x: 0 }),
  haptics: [
    { atMs: BLOW_MS, type: 'selection' },
    { atMs: CATCH_MS, type: 'light' },
  ],
  sounds: [
    { atMs: BLOW_MS - 120, name: 'kiss' },
    { atMs: CATCH_MS, name: 'pop' },
    { atMs: KEEP_MS, name: 'chime' },
  ],
};
