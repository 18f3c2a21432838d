import pieImage from '@lobehub/fluent-emoji-3d/assets/1f967.webp';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { drawPuff } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { PIE_FILLING, PIE_TIN, FACE_CREAM, EYES_IN_CREAM } from './props/creamPie';

const RETRIEVE_MS = 200;
const SPLAT_MS = 1200;
const RELEASE_MS = 1440;
const DROP_MS = 1740;
const SWIPE_MS = 2200;
const TASTE_MS = 2560;
const EATEN_MS = 3150;

export const PIE: ActionArt = {
  icon: pieImage,
  durationMs: 3500,
  keyMs: SPLAT_MS + 70,
  sender: [
    { ...createReachBehind(RETRIEVE_MS), expression: 'smug', lookAt: 'partner' },
    {
      atMs: 440,
      ease: 'overshoot',
      holdMs: 340,
      pose: POSES.present,
      advance: -16,
      leadArm: { shoulderDegrees: -58, elbowDegrees: -30, handShape: 'flat', layer: 'front' },
    },
    {
      atMs: 1040,
      holdMs: 50,
      expression: 'determined',
      torsoDegrees: -18,
      leadArm: { shoulderDegrees: -30, elbowDegrees: -50 },
      ...LEGS.apart,
    },
    {
      atMs: SPLAT_MS,
      ease: 'accelerate',
      holdMs: RELEASE_MS - SPLAT_MS,
      pose: POSES.lunge,
      expression: 'laughing',
      advance: 36,
      travel: 'slide',
      headDegrees: -20,
      leadArm: {
        reach: targetPartner('cheek', { x: 42, y: 8 }),
        handShape: 'open',
        wristDegrees: -50,
      },
    },
    { atMs: 1780, holdMs: 100, pose: POSES.giggle, advance: 30 },
    {
      atMs: SWIPE_MS,
      holdMs: 120,
      pose: POSES.lunge,
      expression: 'smug',
      advance: 48,
      headDegrees: -16,
      leadArm: { reach: targetPartner('cheek', { x: -4 }), handShape: 'point' },
    },
    {
      atMs: TASTE_MS + 60,
      holdMs: 200,
      pose: POSES.proud,
      expression: 'chewing',
      advance: 10,
      leadArm: { reach: targetSelf('mouth', { x: 8, y: 4 }), bend: 'forward', handShape: 'point' },
    },
    { atMs: 3060, holdMs: 160, pose: POSES.thumbUp, expression: 'happy' },
  ],
  receiver: [
    { atMs: 500, moveMs: 220, expression: 'happy', lookAt: { prop: 'pie' }, ...ARMS.clasped },
    {
      atMs: 900,
      holdMs: SPLAT_MS - 940,
      expression: 'content',
      advance: 10,
      torsoDegrees: 8,
      ...ARMS.behindBack,
    },
    {
      atMs: SPLAT_MS,
      holdMs: RELEASE_MS - SPLAT_MS,
      pose: POSES.recoil,
      torsoDegrees: -2,
      headDegrees: -8,
      headTurn: 1,
      leadArm: ARMS.limp.leadArm,
    },
    {
      atMs: DROP_MS,
      holdMs: 900,
      pose: POSES.drenched,
      lookAt: 'partner',
      leadArm: ARMS.limp.leadArm,
    },
    {
      atMs: 2860,
      pose: POSES.stand,
      expression: 'chewing',
      rearArm: { reach: targetSelf('rearEye'), handShape: 'flat' },
    },
    { atMs: EATEN_MS, holdMs: 100, rearArm: { reach: targetSelf('mouth', { x: -14, y: 10 }) } },
  ],
  props: [
    {
      art: FACE_CREAM,
      size: 116,
      rotatesWithBone: true,
      entrance: 'cut',
      exit: 'cut',
      parts: [
        {
          art: EYES_IN_CREAM,
          joint: { x: 0, y: -0.11 },
          keyframes: [
            { atMs: 0, scaleY: 0 },
            { atMs: DROP_MS, moveMs: 100, scaleY: 1 },
            { atMs: 1940, moveMs: 60, scaleY: 0.1 },
            { atMs: 2020, scaleY: 1 },
            { atMs: 2860, moveMs: 100, scaleY: 0 },
          ],
        },
      ],
      keyframes: [
        { atMs: SPLAT_MS - 10, at: targetReceiver('eyes', { y: 6 }), scaleX: 0.7 },
        { atMs: DROP_MS, holdMs: 2860 - DROP_MS, scaleX: 1 },
        { atMs: EATEN_MS, at: targetReceiver('mouth'), scale: 0.15 },
      ],
    },
    {
      name: 'pie',
      art: PIE_TIN,
      parts: [
        {
          art: PIE_FILLING,
          isBehind: true,
          keyframes: [{ atMs: SPLAT_MS + 60, moveMs: 60, scaleY: 0 }],
        },
      ],
      size: 116,
      keyframes: [
        ...createRetrieval(RETRIEVE_MS, { at: targetSender('leadHand', { x: 18, y: -36 }) }),
        { atMs: 1090, moveMs: 300, degrees: 14 },
        {
          atMs: SPLAT_MS,
          ease: 'accelerate',
          holdMs: RELEASE_MS - SPLAT_MS,
          at: targetReceiver('cheek', { x: 12, y: -16 }),
          contact: targetReceiver('cheek'),
          degrees: 90,
          scaleY: 0.75,
        },
        {
          atMs: DROP_MS,
          ease: 'accelerate',
          at: targetWorld(30, -16),
          degrees: 180,
          scaleY: 1,
          layer: 'behind',
        },
        { atMs: 2000, arc: 50, at: targetWorld(230, -20), degrees: 360 },
        { atMs: 2300, arc: 30, at: targetWorld(430, -20), degrees: 540 },
      ],
    },
    {
      art: drawPuff('#FFBFD3'),
      size: 28,
      entrance: 'cut',
      keyframes: [
        { atMs: SWIPE_MS + 60, at: targetReceiver('cheek'), layer: 'front' },
        { atMs: TASTE_MS + 60, at: targetSender('mouth', { x: 8 }) },
      ],
    },
  ],
  effects: [
    {
      type: 'burst',
      particles: [drawPuff('#FFD9E4')],
      atMs: SPLAT_MS - 50,
      at: targetReceiver('eyes'),
      count: 9,
      size: 44,
      distance: 190,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: SPLAT_MS, toMs: TASTE_MS, x: 24 }),
  ...createAccentTracks([
    { atMs: SPLAT_MS, sound: 'splat', impact: 'heavy' },
    { atMs: DROP_MS, sound: 'bonk' },
    { atMs: EATEN_MS, sound: 'gulp' },
  ]),
};
