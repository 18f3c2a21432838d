import cloverImage from '@lobehub/fluent-emoji-3d/assets/1f340.webp';
import { targetPartner, targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createStowing } from '../../poses/stowing';
import { RAINBOW } from '../../props/weather';
import type { ActionArt } from '../actionArt';

const GRIP_MS = 560;
const PLUCK_MS = 1050;
const HAND_OVER_MS = 1650;
const RAINBOW_MS = 2100;
const KISS_MS = 2560;
const STOW_MS = 3150;
const CLOVER = { prop: 'clover' };
const STEM = targetWorld(-26, -40);

export const GOOD_LUCK: ActionArt = {
  icon: cloverImage,
  durationMs: 3400,
  keyMs: HAND_OVER_MS + 60,
  sender: [
    { atMs: 280, pose: POSES.gasp, lookAt: CLOVER, headDegrees: 8, faceOffsetY: 7 },
    {
      atMs: GRIP_MS,
      pose: POSES.kneel,
      expression: 'determined',
      advance: 14,
      torsoDegrees: 14,
      headDegrees: -8,
      leadArm: { reach: STEM, handShape: 'grip' },
    },
    { atMs: PLUCK_MS - 160, expression: 'hurt', torsoDegrees: 2, rearArm: ARMS.wide.rearArm },
    {
      atMs: PLUCK_MS,
      ease: 'decelerate',
      holdMs: 160,
      pose: POSES.leanBack,
      expression: 'happy',
      advance: -14,
      leadArm: positionHand(102, -20, 'grip'),
    },
    {
      atMs: HAND_OVER_MS - 120,
      holdMs: 260,
      pose: POSES.offer,
      lookAt: 'partner',
      advance: 8,
      leadArm: { reach: targetWorld(-6, -136), handShape: 'grip' },
    },
    {
      atMs: RAINBOW_MS + 60,
      holdMs: 220,
      pose: POSES.lookUp,
      expression: 'surprised',
      lookAt: targetWorld(0, -440),
      advance: -20,
    },
    {
      atMs: 2620,
      ease: 'overshoot',
      holdMs: 460,
      pose: ARMS.clasped,
      expression: 'laughing',
      lookAt: 'partner',
      headDegrees: -8,
      ...LEGS.heelUp,
    },
  ],
  receiver: [
    { atMs: 420, holdMs: 480, pose: POSES.think, lookAt: CLOVER, faceOffsetY: 7, headDegrees: 7 },
    { atMs: PLUCK_MS + 80, ease: 'overshoot', holdMs: 220, pose: POSES.gasp },
    {
      atMs: HAND_OVER_MS,
      holdMs: 140,
      pose: POSES.offer,
      leadArm: { reach: targetPartner('leadHand', { x: 18, y: 10 }), handShape: 'grip' },
    },
    {
      atMs: RAINBOW_MS,
      ease: 'overshoot',
      holdMs: 180,
      pose: POSES.proud,
      expression: 'happy',
      advance: -14,
      headDegrees: -12,
      leadArm: positionHand(110, -30, 'grip'),
    },
    {
      atMs: KISS_MS,
      holdMs: 420,
      expression: 'kissing',
      headDegrees: 0,
      headTurn: 1.4,
      leadArm: { ...positionHandAtMouth(30, 42), handShape: 'grip' },
    },
    { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'happy', lookAt: 'partner' },
  ],
  props: [
    {
      art: RAINBOW,
      size: 620,
      entrance: 'fade',
      exit: 'fade',
      keyframes: [
        { atMs: RAINBOW_MS - 200, layer: 'behind', scaleY: 0.5, at: targetWorld(0, -160) },
        { atMs: RAINBOW_MS + 100, ease: 'overshoot', holdMs: 860, scaleY: 1 },
      ],
    },
    {
      name: CLOVER.prop,
      art: cloverImage,
      size: 84,
      pivot: { x: 0.06, y: 0.36 },
      keyframes: [
        { atMs: 200, holdMs: GRIP_MS - 200, at: targetWorld(STEM.x + 10, -14) },
        { atMs: PLUCK_MS - 160, scaleY: 1.3, degrees: -10 },
        {
          atMs: PLUCK_MS,
          ease: 'decelerate',
          holdMs: 160,
          scaleY: 1,
          degrees: 18,
          at: LEAD_HAND,
        },
        { atMs: HAND_OVER_MS, degrees: 0, contact: targetReceiver('leadHand') },
        { atMs: HAND_OVER_MS + 140, degrees: -6, at: targetReceiver('leadHand') },
        { atMs: KISS_MS, moveMs: 280, holdMs: 300, degrees: 8, contact: targetReceiver('mouth') },
        ...createStowing(STOW_MS),
      ],
    },
  ],
  effects: [
    { ...EFFECTS.dust, atMs: PLUCK_MS - 140, at: targetWorld(STEM.x, -8), layer: 'behind' },
    {
      ...EFFECTS.sparkles,
      atMs: HAND_OVER_MS,
      durationMs: 1100,
      at: targetReceiver('leadHand', { y: -50 }),
      count: 5,
      size: 26,
      distance: 60,
      lifetimeMs: 500,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: 700, toMs: HAND_OVER_MS + 120, y: -172, zoom: 1.24, x: 0 }),
  haptics: [
    { atMs: PLUCK_MS - 140, type: 'light' },
    { atMs: RAINBOW_MS, type: 'success' },
  ],
  sounds: [
    { atMs: PLUCK_MS - 140, name: 'pop' },
    { atMs: RAINBOW_MS - 200, name: 'sparkle' },
    { atMs: KISS_MS, name: 'kiss' },
  ],
};
