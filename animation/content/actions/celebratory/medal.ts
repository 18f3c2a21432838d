import medalImage from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing, createClapping } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { ActionArt } from '../actionArt';
import { PODIUM } from './props/honors';

const AWARD_MS = 1050;
const PODIUM_MS = 1800;
const END_MS = 2850;
const PODIUM_HEIGHT = 58;
const PODIUM_RISE_MS = 240;

export const MEDAL: ActionArt = {
  icon: medalImage,
  durationMs: 3300,
  keyMs: 2250,
  sender: [
    {
      atMs: 340,
      ease: 'overshoot',
      holdMs: 200,
      pose: POSES.present,
      leadArm: positionHand(104, -40),
    },
    {
      atMs: AWARD_MS,
      holdMs: 200,
      pose: POSES.offer,
      expression: 'content',
      advance: 100,
      headDegrees: -16,
      leadArm: { reach: targetPartner('chest', { x: 22, y: -14 }) },
    },
    { atMs: 1620, pose: POSES.pleased, advance: 6 },
    {
      atMs: PODIUM_MS + 140,
      ease: 'overshoot',
      holdMs: 400,
      pose: POSES.present,
      expression: 'laughing',
      faceOffsetY: -5,
      ...LEGS.lunging,
    },
    ...createClapping({ fromMs: 2480, toMs: 3000, count: 3 }),
  ],
  receiver: [
    { atMs: 460, moveMs: 200, ease: 'overshoot', holdMs: 200, pose: POSES.gasp },
    {
      atMs: AWARD_MS - 80,
      holdMs: 200,
      pose: ARMS.behindBack,
      expression: 'content',
      headDegrees: -10,
      squash: -0.03,
    },
    {
      atMs: PODIUM_MS - PODIUM_RISE_MS,
      expression: 'starstruck',
      headDegrees: 6,
      faceOffsetY: 7,
      ...ARMS.out,
    },
    { atMs: PODIUM_MS, pose: POSES.land, expression: 'surprised', lift: PODIUM_HEIGHT },
    {
      atMs: 2050,
      ease: 'overshoot',
      pose: ARMS.raised,
      expression: 'starstruck',
      lift: PODIUM_HEIGHT,
      headTurn: 0,
      ...LEGS.apart,
    },
    ...createBouncing({ fromMs: 2200, toMs: END_MS, count: 3 }),
    { atMs: 3080, arc: 30, pose: POSES.land, expression: 'laughing' },
  ],
  props: [
    createRotatingRays({
      color: '#FFD84D',
      size: 320,
      at: targetReceiver('chin'),
      fromMs: PODIUM_MS + 150,
      toMs: END_MS,
    }),
    {
      art: PODIUM,
      size: 180,
      hasText: true,
      pivot: { x: 0, y: 0.36 },
      entrance: 'cut',
      keyframes: [
        { atMs: PODIUM_MS - PODIUM_RISE_MS, layer: 'behind', scaleY: 0, at: targetWorld(125, 6) },
        { atMs: PODIUM_MS, holdMs: END_MS - PODIUM_MS, scaleY: 1 },
      ],
    },
    {
      art: medalImage,
      size: 88,
      pivot: { x: 0, y: -0.46 },
      keyframes: [
        { atMs: 280, degrees: -20, at: targetSender('leadHand') },
        { atMs: 620, degrees: 14 },
        { atMs: AWARD_MS, degrees: -8 },
        {
          atMs: AWARD_MS + 180,
          degrees: 0,
          at: targetReceiver('chest', { x: -2, y: -26 }),
          contact: targetReceiver('chest'),
        },
        ...repeatKeyframes(
          { fromMs: PODIUM_MS, toMs: 3050, count: 3 },
          { degrees: 6 },
          { degrees: -6 },
        ),
      ],
    },
  ],
  effects: [
    { ...EFFECTS.sparkleBurst, atMs: AWARD_MS + 180, at: targetReceiver('belly') },
    {
      ...EFFECTS.sparkles,
      atMs: PODIUM_MS,
      at: targetReceiver('chin'),
      count: 4,
      size: 48,
      distance: 140,
      lifetimeMs: 360,
    },
  ],
  haptics: [
    { atMs: AWARD_MS, type: 'light' },
    { atMs: PODIUM_MS, type: 'success' },
  ],
};
