import kissMarkImage from '@lobehub/fluent-emoji-3d/assets/1f48b.webp';
import heartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import { targetPartner, targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const KISS_MS = 1050;
const RELEASE_MS = 1500;

export const CHEEK_KISS: ActionArt = {
  icon: kissMarkImage,
  durationMs: 3200,
  keyMs: KISS_MS + 320,
  sender: [
    { atMs: 260, holdMs: 80, pose: POSES.shy, headTurn: -1 },
    { atMs: 700, pose: ARMS.behindBack, expression: 'smug', advance: 50, headTurn: 1.2 },
    { atMs: KISS_MS - 150, expression: 'kissing', torsoDegrees: -9, squash: 0.05 },
    {
      atMs: KISS_MS,
      ease: 'accelerate',
      holdMs: RELEASE_MS - KISS_MS,
      advance: 124,
      travel: 'slide',
      squash: -0.05,
      torsoDegrees: 14,
      headDegrees: -26,
      leadArm: { reach: targetPartner('shoulder', { y: 12 }), handShape: 'open' },
      rearArm: ARMS.out.rearArm,
      ...LEGS.heelUp,
    },
    { atMs: 1850, arc: 20, pose: POSES.giggle, advance: 14 },
    ...createBouncing({ fromMs: 1980, toMs: 2340, count: 2 }),
    { atMs: 2560, holdMs: 300, pose: POSES.shy },
  ],
  receiver: [
    {
      atMs: 360,
      holdMs: KISS_MS - 360,
      pose: ARMS.behindBack,
      expression: 'content',
      headTurn: -1,
    },
    {
      atMs: KISS_MS + 120,
      ease: 'overshoot',
      holdMs: 330,
      expression: 'surprised',
      squash: -0.04,
      headDegrees: -8,
      headTurn: -0.4,
      rearArm: ARMS.wide.rearArm,
    },
    {
      atMs: 1950,
      pose: POSES.adore,
      expression: 'content',
      lift: 56,
      rootDegrees: -5,
      leadArm: ARMS.out.leadArm,
      rearArm: ARMS.onCheeks.rearArm,
      ...LEGS.jumping,
    },
    { atMs: 2350, expression: 'loving', lift: 66, rootDegrees: 5 },
    { atMs: 2750, holdMs: 140, lift: 0, rootDegrees: 0, squash: 0.07, ...LEGS.knockKneed },
  ],
  props: [
    {
      art: kissMarkImage,
      size: 38,
      rotatesWithBone: true,
      exit: 'fade',
      keyframes: [
        { atMs: RELEASE_MS + 180, holdMs: 1280, at: targetReceiver('cheek', { x: -8, y: 6 }) },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.heart, atMs: KISS_MS, at: targetWorld(62, -356), size: 76 },
    {
      type: 'orbit',
      particles: [heartImage],
      atMs: 1750,
      durationMs: 1100,
      at: targetReceiver('headTop'),
      count: 4,
      distance: 104,
    },
  ],
  haptics: [{ atMs: KISS_MS, type: 'light' }],
};
