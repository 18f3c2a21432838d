import ghostImage from '@lobehub/fluent-emoji-3d/assets/1f47b.webp';
import type { PropPart } from '../../../engine/clips/format/clip';
import { targetWorld, targetSender, targetReceiver } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { transformShapes } from '../../../engine/shapes/transforms';
import { createAccentTracks } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';
import { BUNCHED_SHEET, GHOST_SLEEVE, GHOST_SHEET } from './props/ghostSheet';

const DISGUISE_MS = 560;
const SCARE_MS = 1450;
const UNMASK_MS = 2150;
const GATHER_MS = UNMASK_MS + 160;
const ABOVE_HEAD = targetSender('headTop', { y: -10 });
const HELP_UP_MS = 2940;

/** `side` is 1 for the right sleeve and -1 for the left one. */
function createSleeve(side: 1 | -1): PropPart {
  return {
    art: [transformShapes({ scaleX: side }, GHOST_SLEEVE)],
    joint: { x: 0.24 * side, y: 0 },
    isBehind: true,
    keyframes: [
      { atMs: 0, degrees: 80 * side },
      { atMs: SCARE_MS, moveMs: 110, degrees: -14 * side },
      ...repeatKeyframes(
        { fromMs: 1560, toMs: 1940, count: 2 },
        { degrees: 16 * side },
        { degrees: -14 * side },
      ),
      { atMs: UNMASK_MS, degrees: 90 * side },
    ],
  };
}

export const BOO: ActionArt = {
  icon: ghostImage,
  durationMs: 3500,
  keyMs: SCARE_MS + 230,
  sender: [
    { atMs: 140, pose: ARMS.behindBack, expression: 'smug', lookAt: 'partner' },
    { atMs: 380, holdMs: 120, pose: ARMS.raised },
    { atMs: DISGUISE_MS + 140, pose: ARMS.limp, squash: 0.06 },
    { atMs: 840, arc: 16, advance: -10 },
    { atMs: 1100, arc: 16, advance: 10 },
    { atMs: SCARE_MS - 110, torsoDegrees: -8, ...LEGS.bent },
    {
      atMs: SCARE_MS,
      ease: 'decelerate',
      advance: 36,
      lift: 20,
      squash: 0,
      torsoDegrees: 6,
      ...LEGS.jumping,
    },
    ...createTrembling({ fromMs: SCARE_MS + 60, toMs: 1860, count: 3 }),
    { atMs: 2040, ease: 'accelerate', pose: POSES.stand, expression: 'laughing', advance: 0 },
    { atMs: GATHER_MS, holdMs: 160, pose: POSES.welcome, ...ARMS.raised },
    { atMs: 2720, pose: POSES.giggle, advance: 70 },
    {
      atMs: HELP_UP_MS,
      holdMs: 180,
      pose: POSES.offer,
      advance: 96,
      torsoDegrees: 12,
      leadArm: { reach: targetWorld(66, -130), handShape: 'grip' },
    },
  ],
  receiver: [
    { atMs: 300, pose: POSES.whistle, advance: -20 },
    ...repeatKeyframes(
      { fromMs: 540, toMs: 1200, count: 2 },
      { headDegrees: -2 },
      { headDegrees: -10 },
    ),
    { atMs: SCARE_MS, moveMs: 100, pose: POSES.startled, expression: 'scared', lookAt: 'partner' },
    {
      atMs: SCARE_MS + 150,
      ease: 'decelerate',
      pose: POSES.cheer,
      expression: 'scared',
      lift: 60,
      advance: -56,
      torsoDegrees: -6,
    },
    ...repeatKeyframes({ fromMs: 1680, toMs: 1960, count: 2 }, LEGS.kneeUp, LEGS.heelUp),
    { atMs: UNMASK_MS, ease: 'accelerate', pose: POSES.sit, squash: 0.12, ...ARMS.overEyes },
    ...createTrembling({ fromMs: 2200, toMs: 2500, count: 3 }),
    { atMs: 2700, pose: POSES.sulk, headTurn: 1, ...LEGS.sitting },
    { atMs: HELP_UP_MS, leadArm: { reach: targetWorld(80, -126), handShape: 'grip' } },
    { atMs: HELP_UP_MS + 180, expression: 'shy', torsoDegrees: 6, advance: -40, ...LEGS.bent },
  ],
  props: [
    {
      art: GHOST_SHEET,
      size: 380,
      rotatesWithBone: true,
      parts: [createSleeve(1), createSleeve(-1)],
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: DISGUISE_MS - 40, at: ABOVE_HEAD, scale: 0.8, scaleY: 0.3, layer: 'front' },
        {
          atMs: DISGUISE_MS + 220,
          at: targetSender('chest', { x: -4, y: -52 }),
          scale: 1,
          scaleY: 1,
          layer: 'front',
        },
        { atMs: SCARE_MS, moveMs: 110, ease: 'overshoot', holdMs: 400, scaleX: 1.14 },
        { atMs: UNMASK_MS, scaleX: 1 },
        { atMs: GATHER_MS, at: ABOVE_HEAD, scale: 0.8, scaleY: 0.3 },
      ],
    },
    {
      art: BUNCHED_SHEET,
      size: 150,
      exit: 'cut',
      keyframes: [
        ...createRetrieval(140, { at: targetSender('leadHand'), holdMs: 60 }),
        { atMs: DISGUISE_MS - 40, arc: 60, scaleX: 1.4, at: ABOVE_HEAD },
      ],
    },
    {
      art: BUNCHED_SHEET,
      size: 150,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: GATHER_MS, scaleX: 1.4, at: ABOVE_HEAD },
        {
          atMs: GATHER_MS + 140,
          scaleX: 1,
          arc: 40,
          degrees: -30,
          at: targetSender('rearHand', { x: -30, y: -30 }),
        },
        { atMs: 2950, ease: 'linear', arc: 90, degrees: -160, at: targetWorld(-440, -240) },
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
  timeOfDay: [
    { atMs: 800, moveMs: 400, holdMs: UNMASK_MS - 800, value: 'night' },
    { atMs: 2560, value: 'current' },
  ],
  camera: [
    { atMs: SCARE_MS - 60, moveMs: 700, zoom: 1.14, at: targetWorld(20, -200) },
    { atMs: SCARE_MS + 140, ease: 'decelerate', zoom: 1 },
  ],
  ...createAccentTracks([
    { atMs: DISGUISE_MS, sound: 'whoosh' },
    { atMs: SCARE_MS, sound: 'honk', impact: 'heavy' },
    { atMs: UNMASK_MS, sound: 'thud', impact: 'light' },
  ]),
};
