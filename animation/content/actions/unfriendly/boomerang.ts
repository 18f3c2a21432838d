import boomerangImage from '@lobehub/fluent-emoji-3d/assets/1fa83.webp';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { createDizzyStars } from '../../effects/headEffects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReeling, createThrow, createThrowGrip } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';

const THROW_MS = 680;
const EXIT_MS = 1120;
const HIT_MS = 1950;
const RELEASE_MS = 2090;
const CATCH_MS = 2560;

export const BOOMERANG: ActionArt = {
  icon: boomerangImage,
  durationMs: 3450,
  keyMs: RELEASE_MS - 20,
  sender: [
    { atMs: 280, holdMs: 80, pose: POSES.brandish, advance: -40 },
    ...createThrow(THROW_MS),
    { atMs: 1150, holdMs: 250, pose: POSES.sulk, expression: 'smug', advance: -60 },
    { atMs: 1600, ease: 'overshoot', holdMs: 560, pose: POSES.point },
    { atMs: CATCH_MS - 80, pose: POSES.wave, expression: 'content', headTurn: -0.4 },
    {
      atMs: CATCH_MS + 140,
      ease: 'overshoot',
      holdMs: 380,
      pose: POSES.brandish,
      expression: 'winking',
    },
  ],
  receiver: [
    { atMs: 560, moveMs: 200, pose: POSES.gasp },
    {
      atMs: THROW_MS + 90,
      moveMs: 130,
      holdMs: 280,
      pose: POSES.duck,
      expression: 'scared',
      squash: 0.24,
    },
    { atMs: 1260, ease: 'overshoot', pose: POSES.taunt },
    ...repeatKeyframes(
      { fromMs: 1380, toMs: 1740, count: 2 },
      { torsoDegrees: -5, headDegrees: -6 },
      { torsoDegrees: 6, headDegrees: 6 },
    ),
    { atMs: HIT_MS, pose: POSES.stand, expression: 'confused', headTurn: -1 },
    {
      atMs: HIT_MS + 40,
      holdMs: 100,
      pose: POSES.flattened,
      rootDegrees: 10,
      headDegrees: 10,
      lift: 14,
      ...LEGS.jumping,
    },
    {
      atMs: 2340,
      arc: 24,
      pose: LEGS.kneeling,
      advance: 30,
      torsoDegrees: 12,
      squash: 0.12,
      ...ARMS.limp,
    },
    ...createReeling({ fromMs: 2520, toMs: 3100, count: 2 }),
  ],
  props: [
    {
      art: boomerangImage,
      size: 104,
      keyframes: [
        { atMs: 260, holdMs: 100, at: targetSender('leadHand', { x: 20, y: -34 }), degrees: 70 },
        ...createThrowGrip(THROW_MS),
        { atMs: EXIT_MS, arc: 90, at: targetWorld(430, -300), degrees: 800 },
        {
          atMs: HIT_MS,
          moveMs: 300,
          ease: 'linear',
          holdMs: RELEASE_MS - HIT_MS,
          at: targetReceiver('back', { x: -36 }),
          contact: targetReceiver('back'),
          degrees: 1460,
        },
        {
          atMs: CATCH_MS,
          arc: 170,
          holdMs: 520,
          at: targetSender('leadHand', { x: 20, y: -34 }),
          degrees: 2230,
        },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.impact, atMs: HIT_MS, at: targetReceiver('back'), size: 70 },
    createDizzyStars(2300, 900),
  ],
  haptics: [
    { atMs: HIT_MS, type: 'heavy' },
    { atMs: CATCH_MS, type: 'selection' },
  ],
  shakes: [{ atMs: HIT_MS, strength: 7 }],
};
