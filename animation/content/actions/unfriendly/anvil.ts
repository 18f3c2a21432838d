import umbrellaImage from '@lobehub/fluent-emoji-3d/assets/2602-fe0f.webp';
import warningImage from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  type Target,
  targetWorld,
  targetSender,
  targetReceiver,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { createDizzyStars } from '../../effects/headEffects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { GUARDING_ARM, SHIELD_TOP, createHeadShield } from './headShield';
import { IRON_ANVIL, PULL_CORD, HOIST_ROPE, DROP_SHADOW } from './props/anvilTrap';

const PULL_MS = 720;
const CRASH_MS = 1640;
const HOIST_MS = 2440;
const SPRING_BACK_MS = 2800;

const CORD_HIGH: ArmSpec = {
  shoulderDegrees: -100,
  elbowDegrees: -14,
  handShape: 'grip',
  layer: 'front',
};
const CORD_LOW: ArmSpec = { shoulderDegrees: -56, elbowDegrees: -34 };

const TRAP_PROPS: Prop[] = [
  {
    art: PULL_CORD,
    size: 400,
    pivot: { x: 0, y: 0.44 },
    keyframes: [
      { atMs: 180, at: targetWorld(-60, -480) },
      { atMs: 400, ease: 'decelerate', holdMs: 2560, at: targetSender('leadHand') },
      { atMs: 3160, arc: 10, at: targetWorld(-60, -500) },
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
    ...createRetrieval(1080, {
      at: targetReceiver('leadHand', { y: -30 }),
      holdMs: CRASH_MS - 1280,
    }),
    { atMs: 2400, arc: 200, at: targetWorld(420, -200), degrees: 500, layer: 'behind' },
  ],
};

function createAnvil(contact: Target): Prop {
  return {
    name: 'anvil',
    art: IRON_ANVIL,
    size: 220,
    pivot: { x: 0.06, y: 0.27 },
    parts: [
      {
        art: HOIST_ROPE,
        isBehind: true,
        joint: { x: 0, y: 0.5 },
        keyframes: [{ atMs: 0, x: 14, y: -160, scaleY: 1.3 }],
      },
    ],
    keyframes: [
      { atMs: CRASH_MS - 260, at: targetWorld(125, -490) },
      { atMs: CRASH_MS - 60, ease: 'accelerate', at: contact, contact },
      { atMs: HOIST_MS, moveMs: 400, degrees: 4 },
      { atMs: SPRING_BACK_MS, ease: 'accelerate', at: targetWorld(125, -500), degrees: -4 },
    ],
  };
}

export const ANVIL: ActionArt = {
  icon: warningImage,
  durationMs: 3500,
  keyMs: CRASH_MS + 320,
  sender: [
    {
      atMs: 360,
      holdMs: 200,
      pose: POSES.brandish,
      lookAt: 'partner',
      advance: -50,
      leadArm: CORD_HIGH,
    },
    {
      atMs: PULL_MS,
      ease: 'accelerate',
      holdMs: 100,
      squash: 0.05,
      leadArm: CORD_LOW,
      ...LEGS.bent,
    },
    {
      atMs: 1060,
      holdMs: CRASH_MS - 1100,
      lookAt: { prop: 'anvil' },
      squash: 0,
      headDegrees: -10,
      leadArm: CORD_HIGH,
      ...LEGS.straight,
    },
    { atMs: CRASH_MS, expression: 'hurt', squash: 0.06 },
    {
      atMs: 1980,
      arc: 24,
      holdMs: 240,
      expression: 'surprised',
      lookAt: 'partner',
      squash: 0,
      headDegrees: 6,
      rearArm: POSES.giggle.rearArm,
    },
    { atMs: HOIST_MS, expression: 'determined', rearArm: ARMS.out.rearArm },
    { atMs: SPRING_BACK_MS - 100, holdMs: 260, torsoDegrees: -12, leadArm: CORD_LOW, ...LEGS.bent },
    { atMs: 3140, holdMs: 140, pose: POSES.shy },
  ],
  receiver: [
    { atMs: 520, moveMs: 240, holdMs: 200, pose: POSES.think, lookAt: targetPartner('leadHand') },
    { atMs: 940, pose: POSES.lookUp, expression: 'scared', lookAt: { prop: 'anvil' } },
    { atMs: 1080, ...ARMS.behindBack },
    {
      atMs: 1280,
      ease: 'overshoot',
      expression: 'pleading',
      leadArm: GUARDING_ARM,
      rearArm: ARMS.out.rearArm,
      ...LEGS.knockKneed,
    },
    ...createTrembling({ fromMs: 1340, toMs: CRASH_MS - 60, count: 2 }),
    {
      atMs: CRASH_MS,
      ease: 'linear',
      holdMs: HOIST_MS + 100 - CRASH_MS,
      pose: POSES.flattened,
      squash: 0.46,
      leadArm: GUARDING_ARM,
    },
    { atMs: SPRING_BACK_MS + 60, ease: 'overshoot', pose: POSES.dizzy, squash: -0.12 },
    ...repeatKeyframes({ fromMs: 2980, toMs: 3300, count: 2 }, { squash: 0.16 }, { squash: -0.04 }),
  ],
  props: [...TRAP_PROPS, TINY_UMBRELLA, createAnvil(targetReceiver('headTop', { y: -4 }))],
  shieldedProps: [...TRAP_PROPS, createHeadShield(1080, HOIST_MS + 100), createAnvil(SHIELD_TOP)],
  effects: [
    {
      ...EFFECTS.dust,
      atMs: CRASH_MS,
      at: targetReceiver('ground', { y: -20 }),
      count: 5,
      size: 64,
      distance: 150,
      layer: 'behind',
    },
    createDizzyStars(SPRING_BACK_MS, 500),
  ],
  camera: createPushIn({ fromMs: CRASH_MS + 300, toMs: 2300, x: 0, zoom: 1.16 }),
  ...createAccentTracks([
    { atMs: PULL_MS, sound: 'click', impact: 'tap' },
    { atMs: 1200, sound: 'slideDown' },
    { atMs: CRASH_MS, sound: 'bonk', impact: 'heavy' },
    { atMs: SPRING_BACK_MS, sound: 'boing' },
  ]),
};
