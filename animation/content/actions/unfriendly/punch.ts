import gloveImage from '@lobehub/fluent-emoji-3d/assets/1f94a.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { PropKeyframe, Prop } from '../../../engine/clips/format/clip';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { createDizzyStars } from '../../effects/headEffects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReeling } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';

const GLOVES_ON_MS = 240;
const HIT_MS = 1250;
const LANDING_MS = 1850;
const GLOVES_OFF_MS = 2860;

const BOXING_STANCE: PoseSpec = {
  expression: 'determined',
  torsoDegrees: 5,
  leadArm: { shoulderDegrees: -58, elbowDegrees: -66, handShape: 'fist', layer: 'front' },
  rearArm: { shoulderDegrees: -6, elbowDegrees: -104, handShape: 'fist', layer: 'front' },
  ...LEGS.apart,
};

const STRUCK: PoseSpec = {
  expression: 'hurt',
  squash: 0.04,
  torsoDegrees: -5,
  headDegrees: -16,
  headTurn: 0,
  leadArm: { shoulderDegrees: -30, elbowDegrees: -24, handShape: 'open' },
  rearArm: { shoulderDegrees: 64, elbowDegrees: 30, handShape: 'open' },
  leadLeg: { hipDegrees: -28, kneeDegrees: 24 },
};

/** The gloves come from behind the sender's back, and fly off when the sender's arms swing up. */
function createGlove(hand: 'leadHand' | 'rearHand', hits: PropKeyframe[] = []): Prop {
  return {
    art: gloveImage,
    size: 68,
    rotatesWithBone: true,
    exit: 'cut',
    keyframes: [
      { atMs: GLOVES_ON_MS, at: targetSender(hand), degrees: 180, scale: 0.6, layer: 'behind' },
      { atMs: GLOVES_ON_MS + 80, scale: 1 },
      { atMs: GLOVES_ON_MS + 200, layer: 'front' },
      ...hits,
      { atMs: GLOVES_OFF_MS },
      {
        atMs: 3380,
        arc: 120,
        degrees: -200,
        at: targetWorld(-400, hand === 'leadHand' ? -380 : -200),
      },
    ],
  };
}

export const PUNCH: ActionArt = {
  icon: gloveImage,
  durationMs: 3400,
  keyMs: HIT_MS + 50,
  sender: [
    { atMs: GLOVES_ON_MS, expression: 'smug', ...ARMS.behindBack },
    { atMs: GLOVES_ON_MS + 200, ease: 'overshoot', pose: BOXING_STANCE },
    { atMs: 640, arc: 16, advance: 34, squash: 0.05 },
    { atMs: 840, arc: 16, advance: 14 },
    {
      atMs: 1060,
      holdMs: 90,
      expression: 'angry',
      torsoDegrees: -18,
      headDegrees: 12,
      leadArm: { shoulderDegrees: 34, elbowDegrees: -108 },
      ...LEGS.bent,
    },
    {
      atMs: HIT_MS,
      ease: 'accelerate',
      holdMs: 40,
      pose: POSES.lunge,
      advance: 78,
      travel: 'slide',
      headDegrees: -20,
      rearArm: { shoulderDegrees: 24, elbowDegrees: -124, handShape: 'fist', layer: 'front' },
      leadArm: { reach: targetPartner('cheek', { x: 18, y: 10 }), handShape: 'fist' },
    },
    {
      atMs: 1600,
      holdMs: 120,
      torsoDegrees: 14,
      leadArm: { shoulderDegrees: -128, elbowDegrees: -6, layer: 'front' },
    },
    { atMs: 2050, pose: BOXING_STANCE, expression: 'smug', lookAt: 'partner', advance: 30 },
    {
      atMs: 2340,
      holdMs: 320,
      pose: POSES.proud,
      expression: 'kissing',
      leadArm: { reach: targetSelf('mouth', { x: 62, y: 10 }), bend: 'forward', handShape: 'fist' },
    },
    { atMs: GLOVES_OFF_MS, holdMs: 200, pose: ARMS.raised, expression: 'happy', advance: 0 },
  ],
  receiver: [
    {
      atMs: 520,
      moveMs: 200,
      expression: 'surprised',
      lookAt: targetPartner('leadHand'),
      headDegrees: -5,
    },
    {
      atMs: 1000,
      moveMs: 260,
      holdMs: HIT_MS - 1020,
      expression: 'scared',
      ...ARMS.shrugging,
      ...LEGS.knockKneed,
    },
    { atMs: HIT_MS, holdMs: 40, pose: STRUCK, lookAt: 'natural' },
    { atMs: 1620, ease: 'decelerate', pose: POSES.knockedBack, lift: 46, advance: -34 },
    {
      atMs: LANDING_MS,
      ease: 'accelerate',
      pose: POSES.sit,
      squash: 0.16,
      advance: -58,
      travel: 'slide',
    },
    ...createReeling({ fromMs: 2020, toMs: 2720, count: 2 }),
    { atMs: 3020, pose: POSES.crouch, advance: -40, travel: 'slide' },
  ],
  props: [
    createGlove('rearHand'),
    createGlove('leadHand', [{ atMs: HIT_MS, contact: targetReceiver('cheek') }]),
  ],
  effects: [
    { ...EFFECTS.flash, atMs: HIT_MS - 60, at: targetWorld(74, -226), size: 150 },
    {
      ...EFFECTS.dust,
      atMs: LANDING_MS,
      at: targetReceiver('ground', { y: -14 }),
      layer: 'behind',
      distance: 80,
    },
    createDizzyStars(LANDING_MS, 1100),
    {
      ...EFFECTS.steam,
      atMs: 2340,
      durationMs: 300,
      count: 2,
      lifetimeMs: 500,
      at: targetSender('leadHand', { x: 12, y: -34 }),
    },
  ],
  camera: [
    { atMs: 1150, moveMs: 500, zoom: 1.1, at: targetWorld(44, -168) },
    { atMs: HIT_MS + 20, ease: 'decelerate', holdMs: 110, zoom: 1.3 },
    { atMs: 1640, zoom: 1 },
  ],
  hitStops: [{ atMs: HIT_MS, durationMs: 110 }],
  shakes: [
    { atMs: HIT_MS, strength: 9 },
    { atMs: LANDING_MS, strength: 4 },
  ],
  haptics: [
    { atMs: HIT_MS, type: 'heavy' },
    { atMs: LANDING_MS, type: 'light' },
  ],
  sounds: [
    { atMs: HIT_MS - 110, name: 'whoosh' },
    { atMs: HIT_MS, name: 'smack' },
    { atMs: LANDING_MS, name: 'thud' },
  ],
};
