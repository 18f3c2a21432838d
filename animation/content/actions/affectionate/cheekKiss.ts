import kissMarkImage from '@lobehub/fluent-emoji-3d/assets/1f48b.webp';
import heartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import {
  targetPartner,
  targetReceiver,
  targetSelf,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const KISS_MS = 1050;
const RELEASE_MS = 1600;

export const CHEEK_KISS: ActionArt = {
  icon: kissMarkImage,
  durationMs: 3200,
  keyMs: KISS_MS + 300,
  sender: [
    { atMs: 260, holdMs: 80, pose: POSES.shy, lookAt: targetPartner('cheek') },
    { atMs: 700, pose: ARMS.behindBack, expression: 'smug', advance: 60, headTurn: 1.2 },
    { atMs: KISS_MS - 170, expression: 'kissing', torsoDegrees: -7, squash: 0.05 },
    {
      atMs: KISS_MS,
      ease: 'accelerate',
      holdMs: RELEASE_MS - KISS_MS,
      advance: 142,
      travel: 'slide',
      squash: -0.04,
      torsoDegrees: 16,
      headDegrees: -36,
      headTurn: 1.8,
      leadArm: { reach: targetPartner('ribs', { y: 6 }), handShape: 'flat' },
      rearArm: ARMS.swungBack.rearArm,
      ...LEGS.heelUp,
    },
    { atMs: 1920, arc: 16, pose: POSES.giggle, lookAt: 'partner', advance: 14 },
    ...createBouncing({ fromMs: 2040, toMs: 2340, count: 2 }),
    { atMs: 2560, holdMs: 340, pose: POSES.shy, headDegrees: 3 },
  ],
  receiver: [
    {
      atMs: 420,
      holdMs: 240,
      pose: ARMS.behindBack,
      expression: 'confused',
      lookAt: 'partner',
      headDegrees: -4,
    },
    { atMs: KISS_MS - 80, expression: 'shy', headTurn: 0.55, torsoDegrees: 3 },
    {
      atMs: KISS_MS + 120,
      ease: 'overshoot',
      holdMs: RELEASE_MS - KISS_MS - 120,
      expression: 'surprised',
      squash: -0.03,
      headDegrees: -8,
      rearArm: ARMS.out.rearArm,
    },
    {
      atMs: 2000,
      holdMs: 120,
      pose: POSES.stand,
      expression: 'shy',
      headTurn: 0.6,
      lift: 14,
      leadArm: { reach: targetSelf('cheek', { x: 22, y: 24 }), handShape: 'flat' },
    },
    { atMs: 2480, expression: 'loving', lift: 40, rootDegrees: -6, ...ARMS.out, ...LEGS.jumping },
    {
      atMs: 2860,
      holdMs: 100,
      expression: 'content',
      lift: 0,
      rootDegrees: 0,
      squash: 0.04,
      ...LEGS.knockKneed,
    },
  ],
  inFront: [{ atMs: KISS_MS - 170, role: 'receiver' }],
  props: [
    {
      art: kissMarkImage,
      size: 32,
      rotatesWithBone: true,
      entrance: 'fade',
      exit: 'fade',
      keyframes: [
        { atMs: RELEASE_MS + 300, holdMs: 1100, at: targetReceiver('cheek', { x: -12, y: 4 }) },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.heart,
      atMs: KISS_MS,
      at: targetWorld(-60, -320),
      size: 56,
      distance: 16,
      layer: 'behind',
    },
    {
      type: 'orbit',
      particles: [heartImage],
      atMs: 1900,
      durationMs: 1000,
      at: targetReceiver('headTop'),
      count: 4,
      distance: 96,
    },
  ],
  camera: createPushIn({ fromMs: KISS_MS, toMs: 1900, zoom: 1.28, x: 56, y: -180 }),
  haptics: [{ atMs: KISS_MS, type: 'light' }],
  sounds: [
    { atMs: KISS_MS, name: 'kiss' },
    { atMs: 2100, name: 'slideUp' },
  ],
};
