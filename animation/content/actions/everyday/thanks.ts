import foldedHandsImage from '@lobehub/fluent-emoji-3d/assets/1f64f.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import {
  targetReceiver,
  targetSelf,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { THANK_YOU_CARD } from './props/tokens';

const REVEAL_MS = 220;
const HAND_OVER_MS = 1200;
const STOW_MS = 1820;
const BONK_MS = 2140;
const CARD = { prop: 'card' };

/** Both avatars bow at once, so their heads collide. */
const BOW_AND_BONK: ActorKeyframe[] = [
  {
    atMs: BONK_MS - 170,
    pose: ARMS.behindBack,
    expression: 'content',
    lookAt: 'partner',
    advance: 0,
    torsoDegrees: -7,
  },
  {
    atMs: BONK_MS,
    ease: 'accelerate',
    holdMs: 90,
    advance: 9,
    travel: 'slide',
    torsoDegrees: 20,
    headDegrees: 6,
    faceOffsetY: 6,
  },
  {
    atMs: BONK_MS + 260,
    ease: 'decelerate',
    pose: POSES.leanBack,
    expression: 'hurt',
    advance: -22,
    travel: 'slide',
  },
  {
    atMs: 2740,
    holdMs: 420,
    pose: POSES.stand,
    expression: 'laughing',
    headDegrees: -4,
    leadArm: {
      reach: targetSelf('temple', { x: 10, y: 12 }),
      bend: 'forward',
      handShape: 'flat',
      layer: 'wrap',
    },
  },
];

export const THANKS: ActionArt = {
  icon: foldedHandsImage,
  durationMs: 3450,
  keyMs: 900,
  sender: [
    { atMs: REVEAL_MS, pose: POSES.shy, lookAt: 'partner', advance: -20, squash: 0.05 },
    {
      atMs: 480,
      ease: 'overshoot',
      holdMs: HAND_OVER_MS - 480,
      pose: POSES.present,
      torsoDegrees: 2,
      leadArm: { reach: targetWorld(-62, -126), handShape: 'grip' },
      rearArm: HAND_ON_HEART,
      ...LEGS.heelUp,
    },
    { atMs: 1500, holdMs: 300, pose: ARMS.clasped, expression: 'happy', headDegrees: -7 },
    ...BOW_AND_BONK,
  ],
  receiver: [
    {
      atMs: 580,
      moveMs: 200,
      ease: 'overshoot',
      expression: 'surprised',
      lookAt: CARD,
      advance: -20,
      squash: -0.04,
      headDegrees: 5,
    },
    { atMs: 860, holdMs: 100, expression: 'shy', squash: 0, rearArm: HAND_ON_HEART },
    {
      atMs: HAND_OVER_MS,
      holdMs: 40,
      expression: 'happy',
      leadArm: { reach: targetWorld(62, -130), handShape: 'grip' },
    },
    {
      atMs: 1460,
      holdMs: 140,
      expression: 'content',
      headDegrees: 9,
      leadArm: positionHand(46, 34, 'grip'),
      rearArm: positionHand(-44, 30, 'grip'),
    },
    { atMs: STOW_MS, pose: ARMS.behindBack },
    ...BOW_AND_BONK,
  ],
  props: [
    {
      name: CARD.prop,
      art: THANK_YOU_CARD,
      size: 120,
      hasText: true,
      contactArea: { x: 0.44, y: 0.1, radius: 0.08 },
      keyframes: [
        { atMs: REVEAL_MS, scale: 0.3, layer: 'behind', at: LEAD_HAND },
        {
          atMs: 480,
          scale: 1,
          layer: 'held',
          degrees: -8,
          at: targetSender('leadHand', { x: 54, y: -20 }),
        },
        { atMs: 840, degrees: 4 },
        { atMs: HAND_OVER_MS, degrees: 0, contact: targetReceiver('leadHand') },
        { atMs: 1460, arc: 8, holdMs: 140, at: targetReceiver('chest', { y: 18 }) },
        ...createStowing(STOW_MS),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.risingHearts,
      atMs: 480,
      durationMs: 700,
      at: targetWorld(0, -210),
      distance: 120,
      spread: 60,
      layer: 'behind',
    },
    {
      ...EFFECTS.flash,
      atMs: BONK_MS,
      at: targetWorld(0, -310),
      size: 130,
      lifetimeMs: 280,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: 700, toMs: 2950, zoom: 1.22, x: 0, y: -180 }),
  hitStops: [{ atMs: BONK_MS, durationMs: 80 }],
  shakes: [{ atMs: BONK_MS, strength: 3 }],
  haptics: [
    { atMs: 480, type: 'success' },
    { atMs: BONK_MS, type: 'light' },
  ],
  sounds: [
    { atMs: 480, name: 'chime' },
    { atMs: BONK_MS, name: 'bonk' },
  ],
};
