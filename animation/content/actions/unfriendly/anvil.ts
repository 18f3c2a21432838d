import umbrellaImage from '@lobehub/fluent-emoji-3d/assets/2602-fe0f.webp';
import warningImage from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  targetReceiver,
  targetSender,
  targetWorld,
  type Target,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling, createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createGloating } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';
import { createHeadShield, SHIELD_TOP } from './headShield';
import { DROP_SHADOW, IRON_ANVIL, PULL_CORD } from './props/anvilTrap';

const PULL_MS = 720;
const CRASH_MS = 1700;
const TOPPLE_MS = 2350;
const SPRING_BACK_MS = 2700;

const HOLD_CORD: PoseSpec = {
  expression: 'smug',
  headDegrees: -8,
  leadArm: { shoulderDegrees: -98, elbowDegrees: -20, layer: 'front' },
  rearArm: ARMS.onHips.rearArm,
};

const TRAP_PROPS: Prop[] = [
  {
    art: PULL_CORD,
    size: 400,
    pivot: { x: 0, y: 0.47 },
    entrance: 'fade',
    exit: 'fade',
    keyframes: [
      { atMs: 340, holdMs: 480, at: targetSender('leadHand') },
      { atMs: 1100, ease: 'accelerate', at: targetWorld(-70, -470) },
    ],
  },
  {
    art: DROP_SHADOW,
    size: 280,
    exit: 'fade',
    keyframes: [
      { atMs: 900, at: targetReceiver('ground'), scale: 0.4, layer: 'behind' },
      { atMs: CRASH_MS, scale: 1 },
    ],
  },
];

const TINY_UMBRELLA: Prop = {
  art: umbrellaImage,
  size: 84,
  keyframes: [
    { atMs: 1320, holdMs: CRASH_MS - 1320, at: targetReceiver('leadHand', { y: -32 }) },
    { atMs: 2100, arc: 110, holdMs: 800, at: targetWorld(-44, -30), degrees: -410 },
  ],
};

function createAnvil(contact: Target): Prop {
  return {
    art: IRON_ANVIL,
    size: 230,
    pivot: { x: 0.06, y: 0.27 },
    entrance: 'fade',
    exit: 'fade',
    keyframes: [
      { atMs: CRASH_MS - 220, at: targetWorld(125, -540) },
      { atMs: CRASH_MS - 60, ease: 'linear', at: contact, contact },
      { atMs: TOPPLE_MS, moveMs: 200, degrees: 8 },
      {
        atMs: SPRING_BACK_MS - 40,
        arc: 70,
        holdMs: 400,
        at: targetWorld(246, -4),
        degrees: 0,
        layer: 'behind',
      },
    ],
  };
}

export const ANVIL: ActionArt = {
  icon: warningImage,
  durationMs: 3500,
  keyMs: CRASH_MS + 560,
  sender: [
    { atMs: 340, holdMs: 220, pose: HOLD_CORD, advance: -50 },
    {
      atMs: PULL_MS,
      ease: 'accelerate',
      holdMs: 100,
      expression: 'teasing',
      squash: 0.06,
      leadArm: { shoulderDegrees: -60, elbowDegrees: -30 },
      ...LEGS.bent,
    },
    { atMs: 1020, pose: POSES.wave, expression: 'smug' },
    ...createWaving({ fromMs: 1120, toMs: 1480, count: 2 }),
    { atMs: CRASH_MS, pose: POSES.cower, expression: 'hurt' },
    { atMs: CRASH_MS + 240, arc: 44, pose: POSES.land, expression: 'surprised' },
    ...createGloating(CRASH_MS + 400, 3050),
  ],
  receiver: [
    { atMs: 520, moveMs: 240, holdMs: 260, pose: POSES.think },
    { atMs: 1020, holdMs: 100, pose: POSES.lookUp, expression: 'scared' },
    {
      atMs: 1300,
      ease: 'overshoot',
      expression: 'pleading',
      leadArm: HOLD_CORD.leadArm,
      ...LEGS.knockKneed,
    },
    ...createTrembling({ fromMs: 1360, toMs: CRASH_MS - 60, count: 3 }),
    { atMs: CRASH_MS, ease: 'linear', holdMs: 160, pose: POSES.flattened, squash: 0.62 },
    { atMs: 2050, holdMs: 500, expression: 'dizzy', squash: 0.3, ...ARMS.out, ...LEGS.bent },
    { atMs: SPRING_BACK_MS, ease: 'decelerate', pose: POSES.dizzy, squash: -0.14 },
    ...repeatKeyframes({ fromMs: 2840, toMs: 3240, count: 2 }, { squash: 0.2 }, { squash: -0.06 }),
  ],
  props: [...TRAP_PROPS, TINY_UMBRELLA, createAnvil(targetReceiver('headTop', { y: -10 }))],
  shieldedProps: [
    ...TRAP_PROPS,
    ...createHeadShield(1320, TOPPLE_MS + 100),
    createAnvil(SHIELD_TOP),
  ],
  effects: [
    {
      ...EFFECTS.dust,
      atMs: CRASH_MS,
      at: targetReceiver('ground', { y: -30 }),
      count: 7,
      size: 80,
      distance: 190,
      layer: 'behind',
    },
    {
      ...EFFECTS.dizzyStars,
      atMs: CRASH_MS + 100,
      durationMs: 1500,
      at: targetReceiver('headTop'),
      count: 4,
      distance: 120,
    },
  ],
  haptics: [
    { atMs: PULL_MS, type: 'selection' },
    { atMs: CRASH_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: CRASH_MS, strength: 10 }],
};
