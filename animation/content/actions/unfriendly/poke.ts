import pointingImage from '@lobehub/fluent-emoji-3d/assets/1f449.webp';
import { targetPartner, targetReceiver } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const FINGER_DRAWN_BACK = { shoulderDegrees: -14, elbowDegrees: -92, handShape: 'point' } as const;
const FINGER_ON_RIBS = { reach: targetPartner('ribs'), handShape: 'point' } as const;

export const POKE: ActionArt = {
  icon: pointingImage,
  durationMs: 2500,
  keyMs: 1200,
  sender: [
    { atMs: 420, advance: 50, expression: 'smug', leadArm: FINGER_DRAWN_BACK },
    { atMs: 560, torsoDegrees: -7, headDegrees: 3 },
    {
      atMs: 680,
      ease: 'accelerate',
      holdMs: 80,
      pose: POSES.lunge,
      advance: 62,
      leadArm: FINGER_ON_RIBS,
    },
    {
      atMs: 1020,
      expression: 'teasing',
      torsoDegrees: -11,
      headDegrees: 2,
      leadArm: FINGER_DRAWN_BACK,
    },
    {
      atMs: 1130,
      ease: 'accelerate',
      holdMs: 130,
      pose: POSES.lunge,
      expression: 'laughing',
      advance: 70,
      leadArm: FINGER_ON_RIBS,
    },
    { atMs: 1580, pose: POSES.giggle, advance: 34 },
    ...createBouncing({ fromMs: 1680, toMs: 2040, count: 2 }),
  ],
  receiver: [
    { atMs: 350, holdMs: 330, expression: 'content', headTurn: -0.4, headDegrees: -5 },
    { atMs: 780, ease: 'decelerate', expression: 'confused', torsoDegrees: -5, squash: 0.05 },
    { atMs: 1000, holdMs: 130, pose: POSES.stand, faceOffsetY: 4, headDegrees: -3 },
    { atMs: 1290, ease: 'decelerate', pose: POSES.startled, lift: 26, advance: -8 },
    { atMs: 1480, ease: 'accelerate', pose: POSES.land, advance: -28 },
    { atMs: 1720, ease: 'overshoot', holdMs: 400, pose: POSES.angry },
  ],
  effects: [
    { ...EFFECTS.exclamation, atMs: 1130, at: targetReceiver('headTop', { x: -84, y: -30 }) },
  ],
  haptics: [
    { atMs: 680, type: 'selection' },
    { atMs: 1130, type: 'light' },
  ],
};
