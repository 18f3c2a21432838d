import snowflakeImage from '@lobehub/fluent-emoji-3d/assets/2744-fe0f.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Effect } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { drawPuff } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createGloating, createThrow, createThrowGrip } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';
import { CARROT_NOSE, SNOW_SPHERE, SNOWMAN_BODY } from './props/snow';

const THROW_MS = 720;
const SMALL_HIT_MS = 920;
const HEAVE_MS = 1680;
const BIG_HIT_MS = 2000;
const THAW_MS = 2950;

const SCOOP: PoseSpec = {
  torsoDegrees: 18,
  faceOffsetY: 6,
  leadArm: { shoulderDegrees: -44, elbowDegrees: -10, handShape: 'open' },
  rearArm: { shoulderDegrees: -40, elbowDegrees: -20, handShape: 'open' },
  ...LEGS.oneKnee,
};
const SNOW_SPRAY = {
  type: 'burst',
  particles: [drawPuff('#FFFFFF'), snowflakeImage],
} satisfies Partial<Effect>;

export const SNOWBALL: ActionArt = {
  icon: snowflakeImage,
  durationMs: 3450,
  keyMs: BIG_HIT_MS + 620,
  sender: [
    { atMs: 300, holdMs: 60, pose: SCOOP, expression: 'smug' },
    ...createThrow(THROW_MS),
    { atMs: 1080, pose: POSES.angry, advance: -30 },
    { atMs: 1320, holdMs: 80, pose: SCOOP, advance: -70 },
    {
      atMs: HEAVE_MS,
      pose: ARMS.forward,
      expression: 'determined',
      torsoDegrees: -16,
      squash: 0.08,
      ...LEGS.bent,
    },
    {
      atMs: HEAVE_MS + 120,
      ease: 'decelerate',
      holdMs: 300,
      pose: POSES.followThrough,
      expression: 'laughing',
    },
    { atMs: 2400, pose: POSES.giggle, advance: 20 },
    ...createGloating(2540, 3020),
  ],
  receiver: [
    { atMs: 700, moveMs: 240, holdMs: 260, pose: POSES.cower },
    ...createGloating(1160, 1600),
    {
      atMs: 1780,
      holdMs: BIG_HIT_MS - 1780,
      pose: POSES.startled,
      expression: 'scared',
      advance: -14,
    },
    {
      atMs: BIG_HIT_MS + 140,
      ease: 'decelerate',
      pose: ARMS.limp,
      expression: 'surprised',
      advance: -50,
      travel: 'slide',
    },
    { atMs: 2440, moveMs: 100, expression: 'bored', headTurn: 0 },
    ...createTrembling({ fromMs: 2500, toMs: THAW_MS, count: 4 }),
    { atMs: THAW_MS + 120, ease: 'overshoot', pose: POSES.flex, expression: 'angry' },
  ],
  props: [
    {
      art: SNOW_SPHERE,
      size: 42,
      exit: 'cut',
      keyframes: [
        { atMs: 340, at: targetSender('leadHand', { x: 12 }) },
        ...createThrowGrip(THROW_MS),
        {
          atMs: SMALL_HIT_MS,
          arc: 30,
          at: targetReceiver('knee'),
          contact: targetReceiver('knee'),
        },
      ],
    },
    {
      art: SNOW_SPHERE,
      size: 150,
      exit: 'cut',
      keyframes: [
        { atMs: 1260, at: targetWorld(-84, -20), scale: 0.3 },
        { atMs: 1420, at: targetWorld(-50, -66), scale: 1, degrees: 120 },
        { atMs: HEAVE_MS, at: targetSender('leadHand', { x: 44, y: 10 }) },
        {
          atMs: BIG_HIT_MS,
          arc: 90,
          at: targetReceiver('chest'),
          contact: targetReceiver('chest'),
          degrees: 300,
        },
      ],
    },
    {
      art: SNOWMAN_BODY,
      size: 236,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: BIG_HIT_MS, at: targetReceiver('ground', { y: -94 }), scaleX: 1.3 },
        { atMs: 2400, ease: 'elastic', scaleX: 1 },
        { atMs: THAW_MS },
      ],
    },
    {
      art: CARROT_NOSE,
      size: 120,
      keyframes: [{ atMs: 2300, at: targetReceiver('nose') }, { atMs: THAW_MS }],
    },
  ],
  effects: [
    {
      ...SNOW_SPRAY,
      atMs: SMALL_HIT_MS,
      at: targetReceiver('knee'),
      count: 3,
      size: 22,
      distance: 34,
    },
    { ...SNOW_SPRAY, atMs: BIG_HIT_MS, at: targetReceiver('chest'), size: 56, distance: 160 },
    {
      ...SNOW_SPRAY,
      atMs: THAW_MS - 40,
      at: targetReceiver('belly'),
      count: 5,
      size: 70,
      distance: 110,
    },
  ],
  haptics: [
    { atMs: SMALL_HIT_MS, type: 'selection' },
    { atMs: BIG_HIT_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: BIG_HIT_MS, strength: 8 }],
};
