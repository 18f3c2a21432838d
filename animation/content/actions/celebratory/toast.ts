import glassesImage from '@lobehub/fluent-emoji-3d/assets/1f942.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  targetPartner,
  targetReceiver,
  targetWorld,
  type Target,
} from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { BUBBLE_ART } from '../../effects/particleArt';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { createNodding } from '../../poses/moves';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { FIZZY_DRINK, GLASS, POURING_DRINK } from './props/party';

const CLINK_MS = 1250;
const POUR_MS = 1820;
const SIP_MS = 1900;
const HICCUP_MS = 2560;
const STOW_MS = 3200;
const CLINK_POINT = targetWorld(0, -238);

const GLASS_RAISED: PoseSpec = {
  torsoDegrees: -4,
  headDegrees: -8,
  leadArm: positionHand(96, -24, 'grip'),
};
const GLASS_LOWERED = positionHand(84, 14, 'grip');

function createClinkAndSip(handX: number): ActorKeyframe[] {
  return [
    {
      atMs: CLINK_MS - 160,
      pose: GLASS_RAISED,
      expression: 'happy',
      lookAt: CLINK_POINT,
      advance: -26,
      torsoDegrees: -8,
    },
    {
      atMs: CLINK_MS,
      ease: 'accelerate',
      holdMs: 280,
      lookAt: 'partner',
      advance: -10,
      torsoDegrees: 0,
      leadArm: { reach: targetWorld(handX, -176) },
    },
    {
      atMs: SIP_MS,
      holdMs: 360,
      pose: POSES.stand,
      expression: 'content',
      torsoDegrees: -6,
      headDegrees: -10,
      leadArm: { ...positionHandAtMouth(72, 22), handShape: 'grip' },
    },
  ];
}

/** `direction` is 1 for the glass on the left, which tilts clockwise toward the other. */
function createGlass(hand: Target, direction: number, revealMs: number): Prop {
  return {
    art: GLASS,
    size: 100,
    pivot: { x: 0, y: 0.26 },
    contactArea: { x: 0, y: -0.34, radius: 0.16 },
    parts: [
      {
        art: FIZZY_DRINK,
        joint: { x: 0, y: 0.09 },
        keyframes: [{ atMs: POUR_MS, moveMs: 80, opacity: 0 }],
      },
      {
        art: POURING_DRINK,
        joint: { x: -0.18, y: -0.47 },
        keyframes: [
          { atMs: 0, opacity: 0 },
          { atMs: POUR_MS - 40, moveMs: 80, holdMs: 200, opacity: 1 },
          { atMs: SIP_MS + 300, ease: 'linear', scaleX: 0.7, scaleY: 0.7 },
          { atMs: SIP_MS + 380, scaleX: 0, scaleY: 0 },
        ],
      },
    ],
    keyframes: [
      ...createRetrieval(revealMs, { at: hand, scaleX: direction }),
      { atMs: CLINK_MS, moveMs: 160, holdMs: 280, degrees: 14 * direction, contact: CLINK_POINT },
      { atMs: SIP_MS, holdMs: 360, degrees: -92 * direction },
      { atMs: HICCUP_MS - 60, degrees: 6 * direction },
      ...createStowing(STOW_MS),
    ],
  };
}

export const TOAST: ActionArt = {
  icon: glassesImage,
  durationMs: 3450,
  keyMs: CLINK_MS + 120,
  sender: [
    { atMs: 180, pose: REACHING_BEHIND, lookAt: 'partner', advance: -14 },
    {
      atMs: 420,
      ease: 'overshoot',
      pose: GLASS_RAISED,
      expression: 'talking',
      rearArm: HAND_ON_HEART,
    },
    ...createNodding({ fromMs: 560, toMs: 940, count: 2 }),
    ...createClinkAndSip(-34),
    { atMs: HICCUP_MS, expression: 'surprised', leadArm: GLASS_LOWERED },
    { atMs: 2780, holdMs: 200, pose: POSES.laugh, leadArm: GLASS_LOWERED },
    { atMs: STOW_MS, pose: REACHING_BEHIND },
  ],
  receiver: [
    {
      atMs: 460,
      pose: REACHING_BEHIND,
      expression: 'surprised',
      lookAt: targetPartner('leadHand'),
      advance: -14,
    },
    {
      atMs: 740,
      holdMs: 160,
      expression: 'shy',
      lookAt: 'partner',
      headDegrees: -8,
      leadArm: GLASS_LOWERED,
    },
    ...createClinkAndSip(34),
    { atMs: HICCUP_MS, ease: 'decelerate', pose: POSES.startled, lift: 30, leadArm: GLASS_LOWERED },
    {
      atMs: 2780,
      ease: 'bounce',
      holdMs: 200,
      pose: POSES.giggle,
      expression: 'shy',
      leadArm: GLASS_LOWERED,
    },
    { atMs: STOW_MS, pose: POSES.shy },
  ],
  props: [createGlass(LEAD_HAND, 1, 180), createGlass(targetReceiver('leadHand'), -1, 460)],
  effects: [
    {
      ...EFFECTS.sparkleBurst,
      atMs: CLINK_MS,
      at: targetWorld(0, -270),
      distance: 54,
      layer: 'behind',
    },
    {
      type: 'rise',
      particles: [BUBBLE_ART],
      atMs: HICCUP_MS - 60,
      durationMs: 400,
      at: targetReceiver('mouth', { x: 64 }),
      count: 5,
      size: 28,
      distance: 140,
      spread: 30,
      lifetimeMs: 520,
    },
  ],
  camera: [
    { atMs: CLINK_MS, moveMs: 500, holdMs: 1000, zoom: 1.26, at: targetWorld(0, -180) },
    { atMs: HICCUP_MS, holdMs: 400, zoom: 1.1, at: targetWorld(0, -210) },
  ],
  haptics: [
    { atMs: CLINK_MS, type: 'light' },
    { atMs: HICCUP_MS, type: 'selection' },
  ],
  sounds: [
    { atMs: CLINK_MS, name: 'chime' },
    { atMs: SIP_MS + 100, name: 'gulp' },
    { atMs: HICCUP_MS, name: 'squeak' },
  ],
};
