import medalImage from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import { targetPartner, targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { createApplauding, REACHING_BEHIND } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/slapstickMoves';
import { createRotatingRays } from '../../props/rays';
import type { ActionArt } from '../actionArt';
import { PODIUM, RIBBON_LOOP } from './props/honors';

const REVEAL_MS = 200;
const LIFT_MS = 900;
const AWARD_MS = 1200;
const PODIUM_MS = 1850;
const SHOW_MS = 2620;
const TOSS_MS = 2960;
const END_MS = 3000;
const PODIUM_HEIGHT = 58;
const PODIUM_RISE_MS = 260;
const MEDAL_PROP = { prop: 'medal' };
const NECK = targetReceiver('chest', { x: 0, y: -22 });

export const MEDAL: ActionArt = {
  icon: medalImage,
  durationMs: 3500,
  keyMs: AWARD_MS + 200,
  sender: [
    { atMs: REVEAL_MS, pose: REACHING_BEHIND, expression: 'smug', lookAt: 'partner' },
    {
      atMs: 460,
      ease: 'overshoot',
      holdMs: 120,
      pose: POSES.present,
      leadArm: positionHand(100, -44, 'grip'),
    },
    { atMs: LIFT_MS, advance: 70, leadArm: positionHand(96, -84, 'grip') },
    {
      atMs: AWARD_MS,
      holdMs: 200,
      pose: POSES.offer,
      lookAt: MEDAL_PROP,
      advance: 90,
      headDegrees: -10,
      leadArm: { reach: targetPartner('chest', { x: 30, y: -8 }), handShape: 'grip' },
    },
    {
      atMs: 1700,
      pose: POSES.pleased,
      lookAt: 'partner',
      advance: -14,
      headDegrees: -12,
      faceOffsetY: -5,
    },
    ...createApplauding({ fromMs: 1880, toMs: 2560, count: 3 }),
    { atMs: 2800, holdMs: 340, pose: POSES.giggle, headDegrees: -6 },
  ],
  receiver: [
    {
      atMs: 540,
      moveMs: 200,
      ease: 'overshoot',
      holdMs: 140,
      pose: POSES.gasp,
      lookAt: MEDAL_PROP,
    },
    {
      atMs: LIFT_MS,
      pose: ARMS.behindBack,
      expression: 'content',
      torsoDegrees: 8,
      headDegrees: 8,
      squash: 0.08,
    },
    {
      atMs: AWARD_MS + 80,
      holdMs: 140,
      pose: ARMS.behindBack,
      expression: 'happy',
      headDegrees: -6,
      squash: -0.03,
    },
    { atMs: PODIUM_MS - PODIUM_RISE_MS, headDegrees: 6, faceOffsetY: 7, ...ARMS.out },
    {
      atMs: PODIUM_MS,
      pose: ARMS.out,
      expression: 'surprised',
      lookAt: 'partner',
      lift: PODIUM_HEIGHT,
    },
    { atMs: 2050, ease: 'overshoot', holdMs: 180, expression: 'laughing', ...ARMS.raised },
    {
      atMs: SHOW_MS - 220,
      expression: 'happy',
      leadArm: ARMS.onHips.leadArm,
      rearArm: positionHand(0, -14, 'grip'),
    },
    { atMs: SHOW_MS, holdMs: 100, lookAt: MEDAL_PROP, rearArm: positionHand(-104, -44, 'grip') },
    { atMs: TOSS_MS - 120, rearArm: positionHand(-84, 10, 'grip') },
    {
      atMs: TOSS_MS,
      holdMs: END_MS - TOSS_MS,
      expression: 'laughing',
      rearArm: ARMS.raised.rearArm,
    },
    { atMs: END_MS + PODIUM_RISE_MS, pose: POSES.proud },
  ],
  props: [
    createRotatingRays({
      color: '#FFD84D',
      size: 320,
      at: targetReceiver('chin'),
      fromMs: PODIUM_MS + 150,
      toMs: 2400,
    }),
    {
      art: PODIUM,
      size: 180,
      hasText: true,
      pivot: { x: 0, y: 0.36 },
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: PODIUM_MS - PODIUM_RISE_MS, layer: 'behind', scaleY: 0, at: targetWorld(125, 6) },
        { atMs: PODIUM_MS, holdMs: END_MS - PODIUM_MS, scaleY: 1 },
        { atMs: END_MS + PODIUM_RISE_MS, scaleY: 0 },
      ],
    },
    {
      name: MEDAL_PROP.prop,
      art: medalImage,
      size: 84,
      pivot: { x: 0, y: -0.44 },
      exit: 'cut',
      parts: [
        {
          art: RIBBON_LOOP,
          joint: { x: 0, y: 0.48 },
          isBehind: true,
          keyframes: [
            { atMs: 0, y: -76, scaleY: 0 },
            { atMs: LIFT_MS, moveMs: 240, holdMs: 160, scaleX: 2.4, scaleY: 1.7 },
            { atMs: AWARD_MS + 140, scaleX: 1.2, scaleY: 0 },
          ],
        },
      ],
      keyframes: [
        ...createRetrieval(REVEAL_MS, { at: LEAD_HAND, degrees: 26 }),
        { atMs: 680, degrees: -12 },
        { atMs: LIFT_MS, degrees: 40 },
        { atMs: AWARD_MS + 100, degrees: 0, at: NECK, contact: targetReceiver('chest') },
        ...repeatKeyframes({ fromMs: 1500, toMs: 2230, count: 2 }, { degrees: 7 }, { degrees: -7 }),
        { atMs: SHOW_MS - 160, moveMs: 60, degrees: 0, at: targetReceiver('rearHand') },
        { atMs: TOSS_MS, degrees: -40 },
        { atMs: 3460, ease: 'linear', arc: 70, degrees: -300, at: targetWorld(430, -400) },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.sparkleBurst, atMs: AWARD_MS + 100, at: targetReceiver('belly'), layer: 'behind' },
  ],
  camera: createPushIn({ fromMs: AWARD_MS, toMs: 1450, zoom: 1.3, x: 40, y: -176 }),
  haptics: [
    { atMs: AWARD_MS, type: 'light' },
    { atMs: PODIUM_MS, type: 'success' },
  ],
  sounds: [
    { atMs: AWARD_MS, name: 'sparkle' },
    { atMs: PODIUM_MS, name: 'fanfare' },
    { atMs: TOSS_MS, name: 'whoosh' },
  ],
};
