import glassesImage from '@lobehub/fluent-emoji-3d/assets/1f942.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  targetReceiver,
  targetSender,
  targetWorld,
  type Target,
} from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { BUBBLE_ART } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createNodding } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { FIZZY_GLASS } from './props/party';

const CLINK_MS = 1300;
const SIP_MS = 1950;
const HICCUP_MS = 2500;
const CLINK_POINT = targetWorld(0, -248);

const GLASS_RAISED: PoseSpec = {
  torsoDegrees: -4,
  headDegrees: -8,
  leadArm: positionHand(104, -30),
};

function createClinkAndSip(handX: number): ActorKeyframe[] {
  return [
    {
      atMs: CLINK_MS - 160,
      pose: GLASS_RAISED,
      expression: 'happy',
      advance: -26,
      torsoDegrees: -8,
    },
    {
      atMs: CLINK_MS,
      ease: 'accelerate',
      holdMs: 280,
      expression: 'laughing',
      advance: -12,
      torsoDegrees: 0,
      leadArm: { reach: targetWorld(handX, -184) },
      rearArm: ARMS.wide.rearArm,
      ...LEGS.heelUp,
    },
    {
      atMs: SIP_MS,
      holdMs: 320,
      pose: POSES.stand,
      expression: 'kissing',
      torsoDegrees: -6,
      headDegrees: -8,
      leadArm: positionHandAtMouth(80, 22),
    },
  ];
}

/** `direction` is 1 for the glass on the left, which tilts clockwise toward the other. */
function createGlass(at: Target, direction: number, atMs: number): Prop {
  return {
    art: FIZZY_GLASS,
    size: 104,
    pivot: { x: 0, y: 0.26 },
    contactArea: { x: 0, y: -0.34, radius: 0.16 },
    keyframes: [
      { atMs, at },
      { atMs: CLINK_MS, moveMs: 160, holdMs: 280, degrees: 14 * direction, contact: CLINK_POINT },
      { atMs: SIP_MS, holdMs: 320, degrees: -96 * direction },
      { atMs: HICCUP_MS, holdMs: 480, degrees: 6 * direction },
    ],
  };
}

export const TOAST: ActionArt = {
  icon: glassesImage,
  durationMs: 3300,
  keyMs: CLINK_MS + 200,
  sender: [
    {
      atMs: 320,
      ease: 'overshoot',
      pose: GLASS_RAISED,
      expression: 'talking',
      advance: -20,
      rearArm: positionHand(0, 0, 'open'),
    },
    ...createNodding({ fromMs: 480, toMs: 940, count: 2 }),
    ...createClinkAndSip(-38),
    { atMs: HICCUP_MS, expression: 'surprised', leadArm: ARM_HOLDING_OUT },
    { atMs: 2750, holdMs: 250, pose: POSES.giggle, leadArm: ARM_HOLDING_OUT },
  ],
  receiver: [
    { atMs: 400, expression: 'surprised', advance: -20, leadArm: ARM_HOLDING_OUT },
    { atMs: 720, holdMs: 180, expression: 'shy', headDegrees: -8, rearArm: ARMS.onCheeks.rearArm },
    ...createClinkAndSip(38),
    {
      atMs: HICCUP_MS,
      ease: 'decelerate',
      pose: POSES.startled,
      lift: 34,
      leadArm: ARM_HOLDING_OUT,
    },
    {
      atMs: 2720,
      ease: 'bounce',
      holdMs: 280,
      pose: POSES.giggle,
      expression: 'shy',
      leadArm: ARM_HOLDING_OUT,
    },
  ],
  props: [
    createGlass(targetSender('leadHand'), 1, 240),
    createGlass(targetReceiver('leadHand'), -1, 440),
  ],
  effects: [
    { ...EFFECTS.sparkleBurst, atMs: CLINK_MS, at: targetWorld(0, -290), distance: 64 },
    {
      type: 'rise',
      particles: [BUBBLE_ART],
      atMs: HICCUP_MS - 100,
      at: targetReceiver('mouth', { x: 50 }),
      count: 5,
      distance: 150,
      lifetimeMs: 550,
    },
  ],
  haptics: [
    { atMs: CLINK_MS, type: 'light' },
    { atMs: HICCUP_MS, type: 'selection' },
  ],
};
