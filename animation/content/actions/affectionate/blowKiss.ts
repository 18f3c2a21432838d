import kissingFaceImage from '@lobehub/fluent-emoji-3d/assets/1f618.webp';
import heartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { createHeartsAbove } from '../../effects/headEffects';
import { ARM_HOLDING_OUT, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createSwaying } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const BLOW_MS = 850;
const CATCH_MS = 1750;
const KEEP_MS = 2250;

export const BLOW_KISS: ActionArt = {
  icon: kissingFaceImage,
  durationMs: 3100,
  keyMs: BLOW_MS + 330,
  sender: [
    {
      atMs: 360,
      pose: POSES.stand,
      expression: 'kissing',
      advance: -36,
      leadArm: { ...positionHandAtMouth(20, 16), handShape: 'open' },
    },
    { atMs: BLOW_MS - 180, torsoDegrees: -9, headDegrees: -5, squash: -0.04 },
    {
      atMs: BLOW_MS,
      ease: 'overshoot',
      holdMs: 520,
      torsoDegrees: 9,
      headDegrees: -8,
      headTurn: 1.2,
      squash: 0,
      leadArm: positionHand(96, -20, 'open'),
      rearArm: ARMS.out.rearArm,
      ...LEGS.heelUp,
    },
    {
      atMs: CATCH_MS - 100,
      holdMs: 360,
      pose: POSES.pleased,
      expression: 'winking',
      ...ARMS.behindBack,
    },
    { atMs: KEEP_MS + 60, holdMs: 420, pose: POSES.giggle },
  ],
  receiver: [
    { atMs: 420, holdMs: 430, expression: 'happy', advance: -20, headDegrees: -6 },
    { atMs: 1050, ease: 'overshoot', holdMs: 220, pose: POSES.gasp, expression: 'loving' },
    { atMs: CATCH_MS - 220, pose: POSES.crouch, expression: 'happy', faceOffsetY: -6 },
    {
      atMs: CATCH_MS,
      ease: 'decelerate',
      holdMs: 60,
      pose: POSES.cheer,
      headDegrees: -12,
      leadArm: positionHand(100, -70, 'open'),
    },
    { atMs: 2020, ease: 'accelerate', pose: POSES.land, leadArm: ARM_HOLDING_OUT },
    { atMs: KEEP_MS, pose: POSES.adore, ...ARMS.onBelly },
    ...createSwaying({ fromMs: 2480, toMs: 2780, count: 1 }),
  ],
  props: [
    {
      art: heartImage,
      size: 88,
      keyframes: [
        { atMs: BLOW_MS, scale: 0.5, at: targetSender('leadHand', { x: 10, y: -30 }) },
        { atMs: 1180, ease: 'linear', scale: 1, degrees: 14, at: targetWorld(10, -236) },
        { atMs: 1480, ease: 'decelerate', degrees: -14, at: targetWorld(-6, -380) },
        {
          atMs: CATCH_MS,
          holdMs: 270,
          degrees: 0,
          at: targetReceiver('leadHand', { x: 8, y: -24 }),
          contact: targetReceiver('leadHand'),
        },
        { atMs: KEEP_MS, at: targetReceiver('chest', { y: 8 }) },
        ...repeatKeyframes({ fromMs: 2380, toMs: 2760, count: 2 }, { scale: 1.15 }, { scale: 0.9 }),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.heartStream,
      atMs: BLOW_MS,
      durationMs: 360,
      at: targetSender('mouth', { x: 30 }),
      to: targetWorld(6, -240),
      size: 26,
      distance: -26,
      lifetimeMs: 480,
    },
    createHeartsAbove(targetReceiver, KEEP_MS - 200),
  ],
  haptics: [
    { atMs: BLOW_MS, type: 'selection' },
    { atMs: CATCH_MS, type: 'light' },
  ],
};
