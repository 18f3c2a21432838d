import ghostImage from '@lobehub/fluent-emoji-3d/assets/1f47b.webp';
import type { PropPart } from '../../../engine/clips/format/clip';
import { targetWorld, targetSender, targetReceiver } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { transformShapes } from '../../../engine/shapes/transforms';
import { createAccentTracks } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { GHOST_FACE, GHOST_FOLDS, GHOST_HOOD, GHOST_SKIRT, GHOST_SLEEVE } from './props/ghostSheet';

const RETRIEVE_MS = 200;
const HOLD_UP_MS = 420;
const DISGUISE_MS = 660;
const SETTLE_MS = 860;
const SCARE_MS = 1450;
const UNMASK_MS = 2150;
const GATHER_MS = UNMASK_MS + 220;
const TOSS_MS = 2560;
const HELP_UP_MS = 2940;

const HOLDING_SHEET = positionHand(104, -56, 'grip');
const HANGING = { at: LEAD_HAND, scaleX: 0.3, scaleY: 0.6, layer: 'held' } as const;

/** Returns the keyframes of a part that has `wornOpacity` while the sheet is worn, and its inverse otherwise. */
function createWornFade(wornOpacity: 0 | 1) {
  return [
    { atMs: 0, opacity: 1 - wornOpacity },
    { atMs: SETTLE_MS, moveMs: 180, holdMs: UNMASK_MS + 40 - SETTLE_MS, opacity: wornOpacity },
    { atMs: GATHER_MS - 80, opacity: 1 - wornOpacity },
  ];
}

const SKIRT: PropPart = {
  art: GHOST_SKIRT,
  joint: { x: 0, y: 0 },
  isBehind: true,
  keyframes: [
    { atMs: HOLD_UP_MS, degrees: 22 },
    { atMs: DISGUISE_MS, degrees: -20 },
    ...repeatKeyframes(
      { fromMs: SETTLE_MS, toMs: UNMASK_MS, count: 3 },
      { degrees: 6 },
      { degrees: -6 },
    ),
    ...repeatKeyframes(
      { fromMs: GATHER_MS, toMs: 3100, count: 2 },
      { degrees: 26 },
      { degrees: -26 },
    ),
  ],
};

/** `side` is 1 for the right sleeve and -1 for the left one. */
function createSleeve(side: 1 | -1): PropPart {
  return {
    art: [transformShapes({ scaleX: side }, GHOST_SLEEVE)],
    joint: { x: 0.24 * side, y: 0 },
    isBehind: true,
    keyframes: [
      { atMs: 0, degrees: 110 * side },
      { atMs: SETTLE_MS, moveMs: 180, degrees: 80 * side },
      { atMs: SCARE_MS, moveMs: 110, degrees: -14 * side },
      ...repeatKeyframes(
        { fromMs: 1560, toMs: 1940, count: 2 },
        { degrees: 16 * side },
        { degrees: -14 * side },
      ),
      { atMs: UNMASK_MS, degrees: 110 * side },
    ],
  };
}

export const BOO: ActionArt = {
  icon: ghostImage,
  durationMs: 3500,
  keyMs: SCARE_MS + 230,
  sender: [
    { atMs: RETRIEVE_MS, pose: ARMS.behindBack, expression: 'smug', lookAt: 'partner' },
    { atMs: HOLD_UP_MS, holdMs: 60, advance: -20, leadArm: HOLDING_SHEET },
    { atMs: DISGUISE_MS - 60, pose: ARMS.raised },
    { atMs: SETTLE_MS, pose: ARMS.limp, squash: 0.06 },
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
    { atMs: GATHER_MS, holdMs: 60, pose: POSES.welcome, leadArm: HOLDING_SHEET },
    { atMs: TOSS_MS, holdMs: 60, ...ARMS.raised },
    { atMs: 2800, pose: POSES.giggle, advance: 70 },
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
      art: GHOST_HOOD,
      size: 380,
      pivot: { x: 0, y: -0.48 },
      parts: [
        SKIRT,
        createSleeve(1),
        createSleeve(-1),
        { art: GHOST_FOLDS, keyframes: createWornFade(0) },
        { art: GHOST_FACE, keyframes: createWornFade(1) },
      ],
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: RETRIEVE_MS, ...HANGING, scaleX: 0.2, scaleY: 0.25, layer: 'behind' },
        { atMs: HOLD_UP_MS, holdMs: 60, ...HANGING, degrees: -6 },
        {
          atMs: DISGUISE_MS,
          at: targetSender('headTop', { y: -66 }),
          scaleX: 0.9,
          scaleY: 0.6,
          degrees: -16,
          layer: 'front',
        },
        {
          atMs: SETTLE_MS,
          at: targetSender('headTop', { x: -4, y: -66 }),
          scaleX: 1,
          scaleY: 1,
          degrees: 0,
        },
        { atMs: SCARE_MS - 110, moveMs: 240, degrees: -8 },
        { atMs: SCARE_MS, ease: 'overshoot', holdMs: 400, scaleX: 1.14, degrees: 6 },
        { atMs: UNMASK_MS, holdMs: 40, scaleX: 1, degrees: 0 },
        { atMs: GATHER_MS, arc: 30, holdMs: 60, ...HANGING, degrees: 8 },
        { atMs: TOSS_MS, degrees: -30 },
        {
          atMs: 3150,
          ease: 'linear',
          arc: 150,
          at: targetWorld(-600, -300),
          scaleX: 0.45,
          degrees: -110,
          layer: 'behind',
        },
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
