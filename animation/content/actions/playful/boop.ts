import noseImage from '@lobehub/fluent-emoji-3d/assets/1f443.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetSender,
  targetReceiver,
  targetSelf,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createNodding } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';

const BOOP_MS = 1050;
const RELEASE_MS = 1380;
const SNEEZE_MS = 2320;
const CATCH_MS = 2680;
const STOW_MS = 3150;

const FINGER_UP: ArmSpec = {
  shoulderDegrees: -66,
  elbowDegrees: -70,
  handShape: 'point',
  layer: 'front',
};

const RED_NOSE: Shape[] = [
  { type: 'circle', r: 46, fill: createVerticalGradient('#FF7585', '#E01E45') },
  { type: 'ellipse', cx: -14, cy: -18, rx: 14, ry: 10, fill: '#FFFFFF', opacity: 0.7 },
];

export const BOOP: ActionArt = {
  icon: noseImage,
  durationMs: 3400,
  keyMs: BOOP_MS + 200,
  sender: [
    {
      atMs: 340,
      expression: 'smug',
      lookAt: 'partner',
      advance: 30,
      headDegrees: -6,
      leadArm: FINGER_UP,
    },
    ...repeatKeyframes(
      { fromMs: 460, toMs: 850, count: 2 },
      { leadArm: { shoulderDegrees: -40, elbowDegrees: -50 } },
      { leadArm: FINGER_UP },
    ),
    {
      atMs: BOOP_MS,
      ease: 'anticipate',
      holdMs: RELEASE_MS - BOOP_MS,
      expression: 'happy',
      advance: 46,
      torsoDegrees: 4,
      headDegrees: -20,
      leadArm: { reach: targetPartner('nose', { x: 4, y: -1 }), wristDegrees: 14 },
      rearArm: ARMS.out.rearArm,
      ...LEGS.heelUp,
    },
    { atMs: 1700, holdMs: 480, pose: POSES.giggle, advance: 0 },
    {
      atMs: SNEEZE_MS + 100,
      pose: POSES.leanBack,
      expression: 'surprised',
      lookAt: { prop: 'nose' },
    },
    {
      atMs: CATCH_MS,
      holdMs: 270,
      pose: POSES.present,
      leadArm: { shoulderDegrees: -60, elbowDegrees: -30, handShape: 'grip', layer: 'front' },
    },
    { ...createReachBehind(STOW_MS), lookAt: 'partner' },
  ],
  receiver: [
    { atMs: 380, expression: 'confused', lookAt: targetPartner('leadHand') },
    ...createNodding({ fromMs: 500, toMs: 890, count: 2 }),
    {
      atMs: BOOP_MS,
      headDegrees: 0,
      torsoDegrees: 10,
      headTurn: 1.3,
      faceOffsetY: 0,
      ...LEGS.bent,
      ...ARMS.behindBack,
    },
    {
      atMs: BOOP_MS + 70,
      ease: 'decelerate',
      holdMs: 260,
      expression: 'surprised',
      squash: 0.05,
      rearArm: ARMS.out.rearArm,
    },
    {
      atMs: 1640,
      arc: 18,
      holdMs: 220,
      pose: ARMS.shrugging,
      lookAt: targetSelf('chest', { x: 50 }),
      advance: -10,
    },
    {
      atMs: SNEEZE_MS - 100,
      pose: POSES.leanBack,
      expression: 'sleepy',
      headDegrees: -16,
      squash: -0.05,
    },
    {
      atMs: SNEEZE_MS,
      ease: 'accelerate',
      holdMs: 120,
      pose: POSES.leanIn,
      expression: 'hurt',
      squash: 0.06,
    },
    {
      atMs: CATCH_MS,
      holdMs: 360,
      pose: POSES.stand,
      expression: 'happy',
      lookAt: { prop: 'nose' },
      rearArm: { reach: targetSelf('nose', { x: -6, y: 6 }), handShape: 'point' },
    },
  ],
  props: [
    {
      name: 'nose',
      art: RED_NOSE,
      size: 34,
      entrance: 'cut',
      keyframes: [
        { atMs: BOOP_MS, at: targetReceiver('nose', { y: -2 }), scale: 0.2 },
        { atMs: BOOP_MS + 120, holdMs: 200, scale: 0.5 },
        { atMs: 1800, ease: 'elastic', holdMs: SNEEZE_MS - 1800, scale: 1 },
        {
          atMs: CATCH_MS,
          arc: 110,
          at: targetSender('leadHand', { x: 8, y: -16 }),
          contact: targetSender('leadHand'),
        },
        ...createStowing(STOW_MS),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkleBurst,
      atMs: BOOP_MS,
      at: targetReceiver('forehead'),
      size: 40,
      distance: 150,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: BOOP_MS, toMs: 1400, x: 16, y: -210, zoom: 1.45 }),
  ...createAccentTracks([
    { atMs: BOOP_MS, sound: 'honk', impact: 'light' },
    { atMs: SNEEZE_MS, sound: 'pop', impact: 'tap' },
  ]),
};
