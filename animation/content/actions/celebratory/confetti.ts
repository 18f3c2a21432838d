import popperImage from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  targetPartner,
  targetReceiver,
  targetSelf,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createApplauding } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { CONFETTI_CLOUD, PARTY_POPPER } from './props/party';

const REVEAL_MS = 180;
const MISFIRE_MS = 680;
const POP_MS = 1300;
const STOW_MS = 2300;
const MUZZLE = targetWorld(10, -220);
const CLOUD = { prop: 'confetti0' };

const AIMING: PoseSpec = {
  headDegrees: -8,
  leadArm: positionHand(74, 16, 'grip'),
  rearArm: positionHand(50, 38),
  ...LEGS.apart,
};
const STRING_PULLED: PoseSpec = { torsoDegrees: -6, rearArm: positionHand(-40, 40) };

/** The cloud rises from the muzzle, sinks, and flattens on the ground. */
function createConfettiCloud(x: number, index: number): Prop {
  const flatDegrees = index * 180;
  return {
    name: `confetti${index}`,
    art: CONFETTI_CLOUD,
    size: 270,
    entrance: 'cut',
    exit: 'fade',
    keyframes: [
      { atMs: POP_MS, scale: 0.1, degrees: flatDegrees - 60, layer: 'behind', at: MUZZLE },
      { atMs: POP_MS + 360 + index * 60, ease: 'decelerate', scale: 1, at: targetWorld(x, -350) },
      {
        atMs: 2380 + index * 60,
        ease: 'linear',
        scale: 1.1,
        degrees: flatDegrees,
        at: targetWorld(x + 10, -150),
      },
      {
        atMs: 2760 + index * 60,
        ease: 'linear',
        holdMs: 360 - index * 60,
        scaleY: 0.2,
        at: targetWorld(x + 20, -14),
      },
    ],
  };
}

export const CONFETTI: ActionArt = {
  icon: popperImage,
  durationMs: 3300,
  keyMs: POP_MS + 260,
  sender: [
    { atMs: REVEAL_MS, pose: REACHING_BEHIND, expression: 'smug', lookAt: 'partner' },
    { atMs: 420, ease: 'overshoot', holdMs: 140, pose: AIMING },
    { atMs: MISFIRE_MS, ease: 'accelerate', ...STRING_PULLED },
    {
      atMs: 880,
      holdMs: 120,
      expression: 'confused',
      lookAt: targetSelf('leadHand'),
      headDegrees: 6,
    },
    { atMs: POP_MS - 110, pose: AIMING, expression: 'determined', squash: 0.07, ...LEGS.bent },
    { atMs: POP_MS, ease: 'accelerate', ...STRING_PULLED },
    {
      atMs: POP_MS + 220,
      ease: 'decelerate',
      expression: 'happy',
      lookAt: CLOUD,
      advance: -24,
      travel: 'slide',
      squash: -0.03,
      rearArm: ARMS.wide.rearArm,
      ...LEGS.kneeUp,
    },
    { atMs: 1900, holdMs: 180, lookAt: 'partner', rearArm: ARMS.onHips.rearArm, ...LEGS.apart },
    { atMs: STOW_MS, pose: REACHING_BEHIND },
    ...createApplauding({ fromMs: 2500, toMs: 3020, count: 2 }),
  ],
  receiver: [
    {
      atMs: 540,
      moveMs: 200,
      holdMs: 240,
      pose: POSES.cower,
      lookAt: targetPartner('leadHand'),
      advance: -44,
    },
    { atMs: 1060, holdMs: POP_MS - 1060, pose: POSES.think, torsoDegrees: 8 },
    {
      atMs: POP_MS + 160,
      ease: 'decelerate',
      holdMs: 80,
      pose: POSES.startled,
      lookAt: CLOUD,
      lift: 30,
      headDegrees: -12,
    },
    {
      atMs: 1760,
      ease: 'accelerate',
      pose: ARMS.shrugging,
      expression: 'happy',
      headDegrees: -14,
      faceOffsetY: -6,
      squash: 0.05,
    },
    { atMs: 2040, arc: 20, expression: 'laughing', facing: 'away', squash: 0, ...LEGS.heelUp },
    { atMs: 2320, arc: 20, facing: 'partner' },
    { atMs: 2460, pose: ARMS.out, lookAt: 'partner' },
    ...repeatKeyframes(
      { fromMs: 2580, toMs: 3000, count: 2 },
      { torsoDegrees: 8, headDegrees: 10 },
      { torsoDegrees: -5, headDegrees: -9 },
    ),
  ],
  props: [
    {
      art: PARTY_POPPER,
      size: 120,
      pivot: { x: 0, y: 0.24 },
      keyframes: [
        ...createRetrieval(REVEAL_MS, { at: LEAD_HAND, degrees: 42 }),
        { atMs: POP_MS, moveMs: 300, scaleX: 1.35, scaleY: 0.8 },
        { atMs: POP_MS + 220, ease: 'elastic', scaleX: 1, scaleY: 1 },
        ...createStowing(STOW_MS),
      ],
    },
    ...[70, 200, -50].map(createConfettiCloud),
  ],
  effects: [
    { ...EFFECTS.confettiBurst, atMs: POP_MS, at: MUZZLE, count: 7, size: 32, distance: 100 },
    {
      ...EFFECTS.confettiBurst,
      atMs: 2580,
      at: targetReceiver('headTop'),
      count: 7,
      size: 24,
      distance: 110,
      lifetimeMs: 600,
    },
  ],
  camera: createPushIn({ fromMs: 800, toMs: POP_MS, zoom: 1.24, x: 0, y: -180 }),
  shakes: [{ atMs: POP_MS, strength: 6 }],
  haptics: [
    { atMs: MISFIRE_MS, type: 'selection' },
    { atMs: POP_MS, type: 'heavy' },
  ],
  sounds: [
    { atMs: MISFIRE_MS, name: 'click' },
    { atMs: POP_MS, name: 'pop' },
    { atMs: POP_MS + 200, name: 'fanfare' },
  ],
};
