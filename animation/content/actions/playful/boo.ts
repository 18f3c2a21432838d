import ghostImage from '@lobehub/fluent-emoji-3d/assets/1f47b.webp';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createGloating } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';
import { GHOST_SHEET } from './props/ghostSheet';

const DISGUISE_MS = 460;
const SCARE_MS = 1450;
const UNMASK_MS = 2150;

export const BOO: ActionArt = {
  icon: ghostImage,
  durationMs: 3400,
  keyMs: SCARE_MS + 230,
  sender: [
    { atMs: 220, holdMs: 160, pose: POSES.giggle },
    { atMs: DISGUISE_MS + 60, pose: ARMS.limp, squash: 0.06 },
    { atMs: 780, arc: 16, advance: 10 },
    { atMs: 1040, arc: 16, advance: 30 },
    { atMs: SCARE_MS - 110, torsoDegrees: -8, ...LEGS.bent },
    {
      atMs: SCARE_MS,
      ease: 'decelerate',
      advance: 52,
      lift: 30,
      squash: 0,
      torsoDegrees: 6,
      ...LEGS.jumping,
    },
    ...createTrembling({ fromMs: SCARE_MS + 60, toMs: 1860, count: 3 }),
    {
      atMs: 2040,
      ease: 'accelerate',
      holdMs: 120,
      pose: POSES.laugh,
      advance: 10,
      torsoDegrees: 0,
      headDegrees: 0,
    },
    ...createGloating(2400, 3050),
  ],
  receiver: [
    { atMs: 300, pose: POSES.whistle, advance: -20 },
    ...repeatKeyframes(
      { fromMs: 540, toMs: 1200, count: 2 },
      { headDegrees: -2 },
      { headDegrees: -10 },
    ),
    { atMs: SCARE_MS, pose: POSES.stand, expression: 'confused' },
    {
      atMs: SCARE_MS + 150,
      ease: 'decelerate',
      pose: POSES.cheer,
      expression: 'scared',
      lift: 70,
      advance: -74,
      torsoDegrees: -6,
    },
    ...repeatKeyframes({ fromMs: 1680, toMs: 1960, count: 2 }, LEGS.kneeUp, LEGS.heelUp),
    { atMs: UNMASK_MS, ease: 'accelerate', pose: POSES.sit, squash: 0.12, ...ARMS.overEyes },
    ...createTrembling({ fromMs: 2200, toMs: 2500, count: 3 }),
    { atMs: 2700, holdMs: 240, pose: POSES.sulk, ...LEGS.sitting },
    { atMs: 3100, pose: POSES.crouch, advance: -66 },
  ],
  props: [
    {
      art: GHOST_SHEET,
      size: 380,
      rotatesWithBone: true,
      entrance: 'fade',
      exit: 'fade',
      keyframes: [
        { atMs: 240, at: targetWorld(-125, -520) },
        {
          atMs: DISGUISE_MS,
          ease: 'decelerate',
          at: targetSender('chest', { x: -4, y: -52 }),
          layer: 'front',
        },
        { atMs: SCARE_MS, moveMs: 110, ease: 'overshoot', holdMs: 400, scaleX: 1.14 },
        { atMs: UNMASK_MS, scaleX: 1 },
        { atMs: 2400, at: targetWorld(-250, -440), degrees: -50, scale: 0.5 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.risingNotes,
      atMs: 250,
      durationMs: 600,
      at: targetReceiver('rearEar', { x: -30 }),
      spread: 30,
      lifetimeMs: 700,
    },
    { ...EFFECTS.exclamation, atMs: SCARE_MS, at: targetWorld(86, -400), size: 80 },
  ],
  haptics: [
    { atMs: SCARE_MS, type: 'heavy' },
    { atMs: UNMASK_MS, type: 'light' },
  ],
  shakes: [{ atMs: SCARE_MS, strength: 7 }],
};
