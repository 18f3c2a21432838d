import pieImage from '@lobehub/fluent-emoji-3d/assets/1f967.webp';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { drawPuff } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createGloating } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';
import { CREAM_PIE } from './props/creamPie';
import { drawSplat } from './props/splat';

const WIND_UP_MS = 1080;
const SPLAT_MS = 1200;
const RELEASE_MS = 1480;
const TASTE_MS = 2500;

const ON_PALM = targetSender('leadHand', { x: 18, y: -34 });

export const PIE: ActionArt = {
  icon: pieImage,
  durationMs: 3300,
  keyMs: SPLAT_MS + 200,
  sender: [
    { atMs: 340, ease: 'overshoot', holdMs: 420, pose: POSES.present },
    {
      atMs: WIND_UP_MS,
      expression: 'smug',
      torsoDegrees: -16,
      leadArm: { shoulderDegrees: -46, elbowDegrees: -40 },
      ...LEGS.apart,
    },
    {
      atMs: SPLAT_MS,
      ease: 'accelerate',
      holdMs: RELEASE_MS - SPLAT_MS,
      pose: POSES.lunge,
      expression: 'teasing',
      advance: 44,
      travel: 'slide',
      headDegrees: -18,
      leadArm: {
        reach: targetPartner('cheek', { x: 40, y: 10 }),
        handShape: 'open',
        wristDegrees: -50,
      },
    },
    { atMs: 1700, pose: POSES.giggle, advance: 0 },
    ...createGloating(1900, 2400),
    { atMs: 2700, holdMs: 260, pose: POSES.shrug },
  ],
  receiver: [
    { atMs: 480, moveMs: 220, pose: POSES.adore, expression: 'starstruck' },
    {
      atMs: 950,
      holdMs: SPLAT_MS - 950,
      pose: POSES.leanIn,
      expression: 'content',
      advance: 16,
      ...ARMS.behindBack,
    },
    {
      atMs: SPLAT_MS + 60,
      ease: 'decelerate',
      holdMs: 300,
      pose: POSES.recoil,
      expression: 'surprised',
      torsoDegrees: -4,
      headDegrees: -8,
      headTurn: 0,
    },
    { atMs: 1800, holdMs: 420, pose: POSES.drenched },
    { atMs: TASTE_MS, pose: POSES.handToMouth, expression: 'chewing' },
    { atMs: 2780, moveMs: 160, holdMs: 240, pose: POSES.thumbUp, expression: 'happy' },
  ],
  props: [
    {
      art: drawSplat('#FFFFFF', '#FFBFD3'),
      size: 104,
      rotatesWithBone: true,
      entrance: 'cut',
      exit: 'fade',
      keyframes: [
        { atMs: SPLAT_MS, at: targetReceiver('eye', { x: -10, y: 4 }) },
        { atMs: 3050, at: targetReceiver('eye', { x: -10, y: 12 }) },
      ],
    },
    {
      art: CREAM_PIE,
      size: 116,
      exit: 'fade',
      keyframes: [
        { atMs: 300, at: ON_PALM },
        { atMs: WIND_UP_MS, moveMs: 300, degrees: 14 },
        {
          atMs: SPLAT_MS,
          ease: 'accelerate',
          holdMs: RELEASE_MS - SPLAT_MS,
          at: targetReceiver('cheek', { x: 4, y: -16 }),
          contact: targetReceiver('cheek'),
          degrees: 94,
        },
        {
          atMs: 1820,
          ease: 'accelerate',
          holdMs: 900,
          at: targetWorld(14, -18),
          degrees: 180,
          scaleY: 0.7,
        },
      ],
    },
  ],
  effects: [
    {
      type: 'burst',
      particles: [drawPuff('#FFF8EA')],
      atMs: SPLAT_MS,
      at: targetReceiver('eyes'),
      count: 8,
      size: 30,
      distance: 170,
    },
  ],
  haptics: [{ atMs: SPLAT_MS, type: 'heavy' }],
  shakes: [{ atMs: SPLAT_MS, strength: 6 }],
};
