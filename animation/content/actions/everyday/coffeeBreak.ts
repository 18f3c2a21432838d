import coffeeImage from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop, PropKeyframe } from '../../../engine/clips/format/clip';
import {
  targetReceiver,
  targetSender,
  targetWorld,
  type Target,
} from '../../../engine/clips/format/targets';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { drawScent } from '../../effects/particleArt';
import { positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { CAFE_STOOL, CAFE_TABLE, drawMug } from './props/cafe';

const SEATED_MS = 380;
const PUSH_MS = 750;
const ARRIVAL_MS = 1100;
const SIP_MS = 1800;
const JOLT_MS = 2300;
const END_MS = 3050;
const RETREAT = -30;
const MUG_Y = -132;
const MUG_HANDLE = targetWorld(74, MUG_Y);

const AT_TABLE: PoseSpec = LEGS.seated;
const SIPPING: PoseSpec = {
  ...AT_TABLE,
  expression: 'content',
  headDegrees: -8,
  leadArm: positionHandAtMouth(-4, 36),
};
const MUG_LIFTED: PoseSpec = { ...AT_TABLE, headDegrees: -6, leadArm: positionHand(84, -34) };
const MUG = { size: 70, pivot: { x: -0.4, y: 0 } };

function createFurniture(art: Shape[], size: number, x: number): Prop {
  return {
    art,
    size,
    pivot: { x: 0, y: 0.48 },
    keyframes: [{ atMs: 240, holdMs: END_MS - 180, layer: 'behind', at: targetWorld(x, 2) }],
  };
}

/** `direction` is 1 for the sender, whose mug tilts counterclockwise toward the mouth. */
function createMugSip(hand: Target, direction: number): PropKeyframe[] {
  return [
    { atMs: SIP_MS, holdMs: 340, degrees: -24 * direction, at: hand },
    { atMs: JOLT_MS + 60, holdMs: END_MS - JOLT_MS - 60, degrees: 0 },
  ];
}

export const COFFEE_BREAK: ActionArt = {
  icon: coffeeImage,
  durationMs: 3450,
  keyMs: 2850,
  sender: [
    {
      atMs: SEATED_MS,
      holdMs: 180,
      pose: AT_TABLE,
      expression: 'happy',
      advance: RETREAT,
      leadArm: { reach: targetWorld(-76, MUG_Y), handShape: 'open' },
    },
    {
      atMs: PUSH_MS,
      ease: 'accelerate',
      holdMs: 300,
      expression: 'winking',
      torsoDegrees: 7,
      leadArm: { reach: targetWorld(-44, MUG_Y) },
    },
    { atMs: 1300, holdMs: 160, pose: MUG_LIFTED, expression: 'happy' },
    { atMs: SIP_MS, holdMs: 340, pose: SIPPING },
    { atMs: JOLT_MS + 60, pose: MUG_LIFTED, expression: 'laughing' },
    ...createBouncing({ fromMs: 2550, toMs: END_MS, count: 2 }),
  ],
  receiver: [
    { atMs: SEATED_MS, pose: POSES.sad, expression: 'sleepy', advance: RETREAT, ...AT_TABLE },
    { atMs: 900, expression: 'asleep', torsoDegrees: -6, headDegrees: -14, squash: 0.06 },
    {
      atMs: ARRIVAL_MS + 160,
      holdMs: 200,
      pose: AT_TABLE,
      expression: 'sleepy',
      faceOffsetY: 6,
      leadArm: { reach: MUG_HANDLE },
      torsoDegrees: -3,
    },
    { atMs: SIP_MS, holdMs: 340, pose: SIPPING },
    {
      atMs: JOLT_MS,
      ease: 'decelerate',
      pose: MUG_LIFTED,
      expression: 'surprised',
      lift: 50,
      squash: -0.1,
      rearArm: ARMS.raised.rearArm,
    },
    {
      atMs: 2620,
      ease: 'bounce',
      holdMs: END_MS - 2620,
      expression: 'starstruck',
      lift: 0,
      squash: 0,
    },
  ],
  props: [
    createFurniture(CAFE_TABLE, 160, 0),
    ...[-160, 160].map(x => createFurniture(CAFE_STOOL, 110, x)),
    {
      ...MUG,
      art: drawMug('#FF5C7A'),
      keyframes: [
        { atMs: SEATED_MS, holdMs: 180, scaleX: -1, at: targetWorld(-8, MUG_Y) },
        { atMs: PUSH_MS, ease: 'accelerate', at: targetWorld(24, MUG_Y) },
        { atMs: ARRIVAL_MS, ease: 'decelerate', at: MUG_HANDLE },
        { atMs: ARRIVAL_MS + 160, contact: targetReceiver('leadHand') },
        { atMs: ARRIVAL_MS + 360, at: targetReceiver('leadHand') },
        ...createMugSip(targetReceiver('leadHand'), -1),
      ],
    },
    {
      ...MUG,
      art: drawMug('#6C63FF'),
      keyframes: [
        { atMs: 1320, holdMs: 140, at: targetSender('leadHand') },
        ...createMugSip(targetSender('leadHand'), 1),
      ],
    },
  ],
  effects: [
    ...[targetSender, targetReceiver].map(targetAvatar => ({
      ...EFFECTS.steam,
      particles: [drawScent('#FFFFFF')],
      atMs: 1300,
      at: targetAvatar('leadHand', { x: 34, y: -36 }),
      count: 2,
      lifetimeMs: 600,
    })),
    {
      ...EFFECTS.starBurst,
      atMs: JOLT_MS - 60,
      at: targetReceiver('head'),
      distance: 170,
      layer: 'behind',
    },
  ],
  haptics: [
    { atMs: ARRIVAL_MS, type: 'selection' },
    { atMs: JOLT_MS, type: 'success' },
  ],
};
