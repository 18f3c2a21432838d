import medalImage from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import { targetPartner, targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createApplauding } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval } from '../../poses/stowing';
import { createRotatingRays } from '../../props/rays';
import type { ActionArt } from '../actionArt';

const REVEAL_MS = 200;
const APPROACH_MS = 900;
const AWARD_MS = 1200;
const JUMP_MS = 1850;
const SHOW_MS = 2620;
const TOSS_MS = 2960;
const END_MS = 3000;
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
    { atMs: APPROACH_MS, advance: 70, leadArm: positionHand(80, -4, 'grip') },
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
      atMs: APPROACH_MS,
      pose: ARMS.behindBack,
      expression: 'content',
      torsoDegrees: -4,
      headDegrees: -6,
      squash: -0.03,
    },
    {
      atMs: AWARD_MS + 80,
      holdMs: 140,
      pose: ARMS.behindBack,
      expression: 'happy',
      headDegrees: -6,
      squash: -0.03,
    },
    { atMs: JUMP_MS - 220, pose: POSES.land, expression: 'happy', lookAt: 'partner' },
    {
      atMs: JUMP_MS,
      ease: 'decelerate',
      holdMs: 120,
      pose: { ...ARMS.raised, ...LEGS.jumping },
      expression: 'laughing',
      lift: 58,
    },
    { atMs: 2180, ease: 'accelerate', pose: ARMS.raised, expression: 'laughing', squash: 0.06 },
    {
      atMs: SHOW_MS - 220,
      squash: 0,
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
    { atMs: 3260, pose: POSES.proud },
  ],
  props: [
    createRotatingRays({
      color: '#FFD84D',
      size: 320,
      at: targetReceiver('chin'),
      fromMs: JUMP_MS + 150,
      toMs: 2400,
    }),
    {
      name: MEDAL_PROP.prop,
      art: medalImage,
      size: 84,
      pivot: { x: 0, y: -0.44 },
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        ...createRetrieval(REVEAL_MS, { at: LEAD_HAND, degrees: 26 }),
        { atMs: 680, degrees: -12 },
        { atMs: APPROACH_MS, degrees: 10 },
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
    { atMs: JUMP_MS, type: 'success' },
  ],
  sounds: [
    { atMs: AWARD_MS, name: 'sparkle' },
    { atMs: JUMP_MS, name: 'fanfare' },
    { atMs: TOSS_MS, name: 'whoosh' },
  ],
};
