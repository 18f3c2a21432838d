import noseImage from '@lobehub/fluent-emoji-3d/assets/1f443.webp';
import { targetPartner, targetReceiver } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing, createNodding } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const BOOP_MS = 1100;
const RELEASE_MS = 1400;

const FINGER_UP = {
  shoulderDegrees: -56,
  elbowDegrees: -84,
  handShape: 'point',
  layer: 'front',
} as const;
const RED_NOSE: Shape[] = [
  { type: 'circle', r: 46, fill: createVerticalGradient('#FF7585', '#E01E45') },
  { type: 'ellipse', cx: -14, cy: -18, rx: 14, ry: 10, fill: '#FFFFFF', opacity: 0.7 },
];

export const BOOP: ActionArt = {
  icon: noseImage,
  durationMs: 2700,
  keyMs: RELEASE_MS - 20,
  sender: [
    { atMs: 360, expression: 'smug', advance: 44, headDegrees: -6, leadArm: FINGER_UP },
    ...repeatKeyframes(
      { fromMs: 480, toMs: 900, count: 2 },
      { leadArm: { shoulderDegrees: -34, elbowDegrees: -50 } },
      { leadArm: { shoulderDegrees: -78, elbowDegrees: -66 } },
    ),
    {
      atMs: BOOP_MS,
      ease: 'anticipate',
      holdMs: RELEASE_MS - BOOP_MS,
      expression: 'happy',
      advance: 76,
      torsoDegrees: 2,
      headDegrees: -24,
      leadArm: { reach: targetPartner('nose', { x: 22 }) },
      rearArm: ARMS.out.rearArm,
      ...LEGS.heelUp,
    },
    { atMs: 1620, ease: 'decelerate', pose: POSES.pleased, advance: 40, leadArm: FINGER_UP },
    { atMs: 1850, pose: POSES.giggle, advance: 20 },
    ...createBouncing({ fromMs: 1950, toMs: 2350, count: 2 }),
  ],
  receiver: [
    { atMs: 400, expression: 'confused', headTurn: 1.2 },
    ...createNodding({ fromMs: 520, toMs: 940, count: 2 }),
    { atMs: BOOP_MS, headDegrees: 0, faceOffsetY: 2 },
    {
      atMs: BOOP_MS + 70,
      ease: 'decelerate',
      holdMs: 230,
      expression: 'surprised',
      squash: 0.07,
      ...ARMS.out,
    },
    {
      atMs: 1640,
      arc: 26,
      holdMs: 160,
      pose: POSES.gasp,
      headTurn: 0,
      faceOffsetY: 5,
      advance: -10,
    },
    { atMs: 2020, holdMs: 340, pose: POSES.adore, expression: 'laughing' },
  ],
  inFront: [{ atMs: 0, role: 'receiver' }],
  props: [
    {
      art: RED_NOSE,
      size: 32,
      entrance: 'cut',
      keyframes: [
        { atMs: BOOP_MS, at: targetReceiver('nose', { y: -2 }), scale: 0.3 },
        { atMs: 1700, ease: 'elastic', holdMs: 660, scale: 1 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkleBurst,
      atMs: BOOP_MS,
      at: targetReceiver('forehead'),
      size: 44,
      distance: 170,
      layer: 'behind',
    },
  ],
  haptics: [{ atMs: BOOP_MS, type: 'light' }],
};
