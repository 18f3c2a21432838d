import seashellImage from '@lobehub/fluent-emoji-3d/assets/1f41a.webp';
import { targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawConfetti } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createHeadShaking } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const SPLASH_MS = 1900;

export const SEASHELL: GiftArt = {
  image: seashellImage,
  use: {
    durationMs: 3400,
    keyMs: 1200,
    sender: [
      { atMs: 280, holdMs: 120, expression: 'happy', headTurn: 1.2, leadArm: ARM_HOLDING_OUT },
      {
        atMs: 700,
        expression: 'content',
        headDegrees: 9,
        headTurn: 0,
        leadArm: { reach: targetSelf('ear', { x: 26, y: 30 }) },
        rearArm: positionHand(-4, 2, 'open'),
      },
      { atMs: 1060, torsoDegrees: -7 },
      { atMs: 1440, torsoDegrees: 2 },
      {
        atMs: 1680,
        holdMs: 240,
        pose: POSES.stand,
        expression: 'confused',
        headTurn: 1.2,
        leadArm: positionHand(108, -30),
      },
      {
        atMs: 2040,
        ease: 'decelerate',
        holdMs: 300,
        expression: 'hurt',
        headDegrees: -16,
        rearArm: ARMS.wide.rearArm,
        ...LEGS.kneeUp,
      },
      ...createHeadShaking({ fromMs: 2420, toMs: 2700, count: 2 }),
      { atMs: 2880, holdMs: 200, pose: POSES.laugh, leadArm: ARM_HOLDING_OUT },
    ],
    props: [
      {
        art: seashellImage,
        size: 88,
        pivot: { x: 0, y: 0.38 },
        keyframes: [{ atMs: 240, holdMs: 2840, scaleX: -1, at: LEAD_HAND }],
      },
    ],
    effects: [
      {
        type: 'rise',
        particles: ['#1F7FE0', '#FFFFFF'].map(drawConfetti),
        atMs: 650,
        durationMs: 600,
        at: targetSender('leadHand', { x: 6, y: -84 }),
        count: 4,
        size: 44,
        spread: 40,
        lifetimeMs: 700,
      },
      {
        ...EFFECTS.waterStream,
        atMs: SPLASH_MS - 100,
        durationMs: 420,
        at: targetSender('leadHand', { x: -26, y: -16 }),
        to: targetSender('nose'),
        size: 28,
        distance: 14,
        lifetimeMs: 200,
      },
      { ...EFFECTS.splash, atMs: 2400, at: targetSender('head'), distance: 150 },
    ],
    haptics: [{ atMs: SPLASH_MS, type: 'light' }],
  },
};
