import soupImage from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import { targetPartner, targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawScent } from '../../effects/particleArt';
import { LEAD_HAND, positionHand, REAR_HAND } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing, createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { SOUP_BOWL, SOUP_SPOON, SPOONFUL } from './props/cafe';

const REVEAL_MS = 230;
const FEED_MS = 1400;
const CURE_MS = 2200;
const RECOVERY_MS = 2480;
const STOW_MS = 3150;
const SPOON = { prop: 'spoon' };

const SOUP_HAND = positionHand(14, 44, 'grip');

export const GET_WELL: ActionArt = {
  icon: soupImage,
  durationMs: 3450,
  keyMs: FEED_MS + 60,
  sender: [
    {
      atMs: REVEAL_MS,
      holdMs: 60,
      pose: ARMS.behindBack,
      expression: 'sad',
      lookAt: 'partner',
      headDegrees: -7,
    },
    {
      atMs: 520,
      expression: 'neutral',
      lookAt: SPOON,
      headDegrees: 6,
      leadArm: positionHand(40, 6, 'grip'),
      rearArm: SOUP_HAND,
    },
    {
      atMs: 860,
      holdMs: 160,
      expression: 'kissing',
      advance: 16,
      headTurn: 1.3,
      leadArm: positionHand(62, -18, 'grip'),
    },
    {
      atMs: FEED_MS,
      holdMs: 240,
      expression: 'happy',
      lookAt: 'partner',
      advance: 58,
      torsoDegrees: 6,
      headDegrees: -8,
      headTurn: 1,
      leadArm: { reach: targetPartner('mouth', { x: 70, y: 2 }) },
    },
    {
      atMs: 1950,
      holdMs: CURE_MS - 1950,
      expression: 'neutral',
      advance: 16,
      torsoDegrees: 0,
      leadArm: positionHand(66, 16, 'grip'),
    },
    { atMs: RECOVERY_MS, expression: 'surprised', advance: -6, torsoDegrees: -7, headDegrees: -12 },
    { atMs: 2760, holdMs: 220, expression: 'laughing', torsoDegrees: 0, headDegrees: -4 },
    { atMs: STOW_MS, pose: ARMS.behindBack, expression: 'happy' },
  ],
  receiver: [
    {
      atMs: 300,
      pose: ARMS.crossed,
      expression: 'sick',
      lookAt: SPOON,
      squash: 0.05,
      torsoDegrees: 4,
      headDegrees: 6,
    },
    ...createTrembling({ fromMs: 480, toMs: 1200, count: 5 }),
    { atMs: FEED_MS - 60, holdMs: 160, expression: 'surprised', rootDegrees: 0, torsoDegrees: 2 },
    { atMs: 1640, expression: 'chewing', lookAt: 'partner' },
    ...createBouncing({ fromMs: 1740, toMs: 2060, count: 2 }),
    { atMs: CURE_MS, expression: 'surprised', squash: 0.1 },
    {
      atMs: RECOVERY_MS,
      ease: 'decelerate',
      holdMs: 80,
      pose: { ...ARMS.wide, ...LEGS.tucked },
      lift: 70,
      expression: 'laughing',
    },
    { atMs: 2800, ease: 'accelerate', pose: POSES.land, advance: 0 },
    {
      atMs: 3040,
      ease: 'overshoot',
      holdMs: 160,
      pose: ARMS.flexed,
      expression: 'happy',
      torsoDegrees: -6,
      ...LEGS.apart,
    },
  ],
  props: [
    {
      art: SOUP_BOWL,
      size: 76,
      entrance: 'cut',
      exit: 'cut',
      pivot: { x: -0.3, y: 0.06 },
      keyframes: [...createRetrieval(REVEAL_MS, { at: REAR_HAND }), ...createStowing(STOW_MS)],
    },
    {
      name: SPOON.prop,
      art: SOUP_SPOON,
      parts: [{ art: SPOONFUL, keyframes: [{ atMs: FEED_MS + 200, moveMs: 100, opacity: 0 }] }],
      size: 90,
      entrance: 'cut',
      exit: 'cut',
      pivot: { x: -0.36, y: 0 },
      contactArea: { x: 0.32, y: 0, radius: 0.16 },
      keyframes: [
        ...createRetrieval(REVEAL_MS, { at: LEAD_HAND, degrees: 10 }),
        { atMs: 860, moveMs: 240, degrees: 0 },
        { atMs: FEED_MS, holdMs: 240, contact: targetReceiver('mouth') },
        { atMs: 1900, degrees: -50 },
        ...createStowing(STOW_MS),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.steam,
      particles: [drawScent('#FFFFFF')],
      atMs: 600,
      durationMs: 1400,
      at: targetSender('rearHand', { x: 20, y: -44 }),
      count: 2,
      distance: 30,
    },
    {
      ...EFFECTS.sparkleBurst,
      atMs: RECOVERY_MS - 80,
      at: targetReceiver('chin'),
      count: 8,
      size: 46,
      distance: 180,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: 1000, toMs: 2050, x: 20, zoom: 1.24, y: -180 }),
  haptics: [
    { atMs: FEED_MS, type: 'selection' },
    { atMs: RECOVERY_MS, type: 'success' },
  ],
  sounds: [
    { atMs: 1700, name: 'gulp' },
    { atMs: CURE_MS, name: 'sparkle' },
  ],
};
