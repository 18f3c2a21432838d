import coffeeImage from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawScent } from '../../effects/particleArt';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createSlide } from '../../props/slide';
import type { ActionArt } from '../actionArt';
import { CAFE_STOOL, CAFE_TABLE, drawMug } from './props/cafe';

const FURNISHED_MS = 360;
const SEATED_MS = 520;
const OFFER_MS = 850;
const PICK_UP_MS = 1300;
const SIP_MS = 1700;
const JOLT_MS = 2200;
const CLINK_MS = 2700;
const END_MS = 3100;
const RETREAT = -26;
const MUG_Y = -132;
const BELOW_SCENE = 210;
const MUG = { prop: 'mug' };
const STAY = { arrivalMs: FURNISHED_MS, departureMs: END_MS + 40 };

const AT_TABLE: PoseSpec = LEGS.seated;
const SIPPING: PoseSpec = {
  ...AT_TABLE,
  expression: 'content',
  headDegrees: -8,
  leadArm: { ...positionHandAtMouth(56, 34), handShape: 'grip' },
};

function holdMugAt(x: number, y: number): PoseSpec {
  return { ...AT_TABLE, leadArm: { reach: targetWorld(x, y), handShape: 'grip' } };
}

/** `side` is -1 for the sender and 1 for the receiver. */
function createClinkAndSetDown(side: number): ActorKeyframe[] {
  return [
    {
      atMs: CLINK_MS,
      holdMs: 160,
      pose: holdMugAt(56 * side, -172),
      expression: 'happy',
      lookAt: 'partner',
      headDegrees: -6,
    },
    { atMs: END_MS - 60, holdMs: 60, ...holdMugAt(60 * side, MUG_Y), expression: 'laughing' },
  ];
}

/** The mug rises with the table at `x`, and sinks with it. `side` is -1 for the sender. */
function createMug(color: string, side: number, x: number): Prop {
  const hand = side < 0 ? LEAD_HAND : targetReceiver('leadHand');
  return {
    art: drawMug(color),
    size: 68,
    pivot: { x: -0.4, y: 0 },
    entrance: 'cut',
    exit: 'cut',
    keyframes: [
      { atMs: 20, scaleX: -side, at: targetWorld(x, MUG_Y + BELOW_SCENE) },
      { atMs: FURNISHED_MS, ease: 'decelerate', at: targetWorld(x, MUG_Y) },
      { atMs: PICK_UP_MS, moveMs: 40, at: hand, contact: hand },
      { atMs: SIP_MS, holdMs: 340, degrees: 40 * side, at: { ...hand, x: -50, y: 8 } },
      { atMs: JOLT_MS + 60, holdMs: END_MS - JOLT_MS - 60, degrees: 0, at: hand },
      { atMs: END_MS + 40, at: targetWorld(60 * side, MUG_Y) },
      { atMs: END_MS + 380, ease: 'accelerate', at: targetWorld(60 * side, MUG_Y + BELOW_SCENE) },
    ],
  };
}

export const COFFEE_BREAK: ActionArt = {
  icon: coffeeImage,
  durationMs: 3500,
  keyMs: CLINK_MS + 80,
  sender: [
    { atMs: 260, pose: POSES.offer, lookAt: 'partner', advance: RETREAT },
    { atMs: SEATED_MS, holdMs: 140, pose: AT_TABLE },
    {
      atMs: OFFER_MS,
      holdMs: 200,
      expression: 'talking',
      torsoDegrees: 4,
      leadArm: { reach: targetWorld(-44, MUG_Y - 56), handShape: 'open' },
    },
    { atMs: PICK_UP_MS - 60, holdMs: 100, pose: holdMugAt(-70, MUG_Y) },
    { atMs: SIP_MS, holdMs: 340, pose: SIPPING },
    {
      atMs: JOLT_MS + 60,
      holdMs: 160,
      pose: holdMugAt(-76, -150),
      expression: 'surprised',
      headDegrees: -12,
    },
    ...createClinkAndSetDown(-1),
  ],
  receiver: [
    { atMs: 260, pose: POSES.sad, expression: 'sleepy', lookAt: MUG, advance: RETREAT },
    { atMs: SEATED_MS, squash: 0.06, ...AT_TABLE },
    { atMs: 900, expression: 'asleep', torsoDegrees: 8, headDegrees: 12 },
    {
      atMs: PICK_UP_MS - 60,
      holdMs: 100,
      pose: holdMugAt(74, MUG_Y),
      expression: 'sleepy',
      faceOffsetY: 6,
    },
    { atMs: SIP_MS, holdMs: 340, pose: SIPPING },
    {
      atMs: JOLT_MS,
      ease: 'decelerate',
      holdMs: 80,
      pose: AT_TABLE,
      expression: 'surprised',
      lift: 26,
      squash: -0.1,
      leadArm: positionHand(84, -10, 'grip'),
      rearArm: ARMS.raised.rearArm,
    },
    { atMs: 2480, ease: 'accelerate', lift: 0, squash: 0.05 },
    ...createClinkAndSetDown(1),
  ],
  props: [
    {
      art: CAFE_TABLE,
      size: 160,
      pivot: { x: 0, y: 0.48 },
      ...createSlide({ ...STAY, from: targetWorld(0, BELOW_SCENE), to: targetWorld(0, 2) }),
    },
    ...[-1, 1].map((side): Prop => ({
      art: CAFE_STOOL,
      size: 110,
      pivot: { x: 0, y: 0.48 },
      ...createSlide({ ...STAY, from: targetWorld(410 * side, 2), to: targetWorld(158 * side, 2) }),
    })),
    createMug('#6C63FF', -1, -70),
    { ...createMug('#FF5C7A', 1, 74), name: MUG.prop },
  ],
  effects: [
    ...[-36, 36].map(x => ({
      ...EFFECTS.steam,
      particles: [drawScent('#FFFFFF')],
      atMs: 400,
      durationMs: 700,
      at: targetWorld(x, MUG_Y - 36),
      count: 2,
      lifetimeMs: 500,
    })),
    {
      ...EFFECTS.exclamation,
      atMs: JOLT_MS - 60,
      lifetimeMs: 400,
      at: targetReceiver('headTop', { x: 80 }),
    },
  ],
  camera: [
    { atMs: 900, moveMs: 500, holdMs: 1050, zoom: 1.24, at: targetWorld(0, -172) },
    { atMs: JOLT_MS, zoom: 1.1, at: targetWorld(0, -208) },
    { atMs: CLINK_MS, holdMs: 250, zoom: 1.24, at: targetWorld(0, -172) },
  ],
  haptics: [
    { atMs: JOLT_MS, type: 'success' },
    { atMs: CLINK_MS, type: 'selection' },
  ],
  sounds: [
    { atMs: SIP_MS, name: 'gulp' },
    { atMs: JOLT_MS, name: 'boing' },
    { atMs: CLINK_MS, name: 'click' },
  ],
};
