import coffeeImage from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  targetReceiver,
  targetSender,
  targetWorld,
  type Target,
} from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawScent } from '../../effects/particleArt';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { drawMug } from './props/cafe';

const SENDER_REVEAL_MS = 240;
const RECEIVER_REVEAL_MS = 920;
const SIP_MS = 1700;
const JOLT_MS = 2200;
const CHEERS_MS = 2700;
const STOW_MS = 3220;
const RETREAT = -22;
const CLINK = targetWorld(0, -170);
/** The distance from a mug's handle to its far wall. */
const MUG_REACH = 50;
const MUG = { prop: 'mug' };

const MUG_HELD = positionHand(58, 22, 'grip');
const SIPPING: PoseSpec = {
  expression: 'content',
  headDegrees: -8,
  leadArm: { ...positionHandAtMouth(26, 26), handShape: 'grip' },
};

/** `side` is -1 for the sender and 1 for the receiver. */
function createCheersAndStow(side: number): ActorKeyframe[] {
  return [
    {
      atMs: CHEERS_MS,
      holdMs: 300,
      pose: POSES.stand,
      advance: 0,
      expression: 'laughing',
      lookAt: 'partner',
      headDegrees: -6,
      leadArm: { reach: targetWorld(side * MUG_REACH, CLINK.y), handShape: 'grip' },
    },
    { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'happy' },
  ];
}

/** `side` is -1 for the sender and 1 for the receiver. */
function createMug(color: string, hand: Target, side: number, revealMs: number): Prop {
  return {
    art: drawMug(color),
    size: 62,
    pivot: { x: -0.4, y: 0 },
    entrance: 'cut',
    exit: 'cut',
    keyframes: [
      ...createRetrieval(revealMs, { at: hand, scaleX: -side }),
      { atMs: SIP_MS, moveMs: 200, holdMs: 340, degrees: 48 * side },
      { atMs: JOLT_MS, degrees: 0 },
      { atMs: CHEERS_MS, contact: CLINK },
      ...createStowing(STOW_MS),
    ],
  };
}

export const COFFEE_BREAK: ActionArt = {
  icon: coffeeImage,
  durationMs: 3500,
  keyMs: CHEERS_MS + 80,
  sender: [
    { atMs: SENDER_REVEAL_MS, pose: REACHING_BEHIND, lookAt: 'partner', advance: RETREAT },
    {
      atMs: 480,
      holdMs: 360,
      pose: POSES.stand,
      expression: 'talking',
      torsoDegrees: 4,
      leadArm: MUG_HELD,
    },
    { atMs: 1100, holdMs: 260, expression: 'happy', torsoDegrees: 0, headDegrees: -6 },
    { atMs: SIP_MS, holdMs: 340, pose: SIPPING },
    {
      atMs: JOLT_MS + 60,
      holdMs: 160,
      expression: 'surprised',
      headDegrees: -12,
      leadArm: MUG_HELD,
    },
    ...createCheersAndStow(-1),
  ],
  receiver: [
    { atMs: 300, holdMs: 160, pose: POSES.sad, expression: 'asleep', headDegrees: 12 },
    { atMs: 680, expression: 'sleepy', lookAt: MUG, headDegrees: 0, advance: RETREAT },
    { atMs: RECEIVER_REVEAL_MS, pose: REACHING_BEHIND, expression: 'sleepy' },
    { atMs: 1180, holdMs: 180, squash: 0.05, leadArm: MUG_HELD },
    { atMs: SIP_MS, holdMs: 340, pose: SIPPING },
    {
      atMs: JOLT_MS,
      ease: 'decelerate',
      holdMs: 80,
      expression: 'surprised',
      lift: 36,
      squash: -0.1,
      leadArm: MUG_HELD,
      rearArm: ARMS.raised.rearArm,
      ...LEGS.jumping,
    },
    { atMs: 2480, ease: 'accelerate', pose: POSES.land, leadArm: MUG_HELD },
    ...createCheersAndStow(1),
  ],
  props: [
    { ...createMug('#6C63FF', LEAD_HAND, -1, SENDER_REVEAL_MS), name: MUG.prop },
    createMug('#FF5C7A', targetReceiver('leadHand'), 1, RECEIVER_REVEAL_MS),
  ],
  effects: [
    {
      ...EFFECTS.steam,
      particles: [drawScent('#FFFFFF')],
      atMs: 500,
      durationMs: 700,
      at: targetSender('leadHand', { x: 30, y: -36 }),
      count: 3,
      lifetimeMs: 500,
    },
    {
      ...EFFECTS.exclamation,
      atMs: JOLT_MS - 60,
      lifetimeMs: 400,
      at: targetReceiver('headTop', { x: 80 }),
    },
  ],
  camera: [
    { atMs: 900, moveMs: 500, holdMs: 1050, zoom: 1.24, at: targetWorld(0, -180) },
    { atMs: JOLT_MS, zoom: 1.1, at: targetWorld(0, -208) },
    { atMs: CHEERS_MS, holdMs: 250, zoom: 1.24, at: targetWorld(0, -180) },
  ],
  haptics: [
    { atMs: JOLT_MS, type: 'success' },
    { atMs: CHEERS_MS, type: 'selection' },
  ],
  sounds: [
    { atMs: SIP_MS, name: 'gulp' },
    { atMs: JOLT_MS, name: 'boing' },
    { atMs: CHEERS_MS, name: 'chime' },
  ],
};
