import soupImage from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
  type Target,
} from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawScent } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { createBouncing, createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { THERMOMETER } from '../../props/handhelds';
import type { ActionArt } from '../actionArt';
import { createBed, IN_BED, ON_BED, QUILT_SIZE } from './bedtime';
import { drawQuilt, ICE_PACK } from './props/bedding';
import { SOUP_SPOON } from './props/cafe';

const FEED_MS = 1400;
const CURE_MS = 2250;
const RECOVERY_MS = 2500;

const POT_ON_PALM = targetSender('rearHand', { x: -6, y: -40 });
const CARRYING_POT = positionHand(-98, 26, 'open');

/** Stays on the receiver until the cure throws it to `destination`. */
function createDiscarding(
  worn: Omit<Prop['keyframes'][0], 'atMs'>,
  destination: Target,
): Prop['keyframes'] {
  return [
    { ...worn, atMs: 380, holdMs: CURE_MS - 380 },
    { atMs: CURE_MS + 420, arc: 60, degrees: 150, scale: 0.6, at: destination },
  ];
}

export const GET_WELL: ActionArt = {
  icon: soupImage,
  durationMs: 3450,
  keyMs: FEED_MS - 220,
  sender: [
    { atMs: 320, expression: 'sad', headDegrees: -7, rearArm: CARRYING_POT },
    {
      atMs: 720,
      holdMs: 220,
      expression: 'kissing',
      advance: 20,
      headTurn: 1.2,
      leadArm: positionHand(52, -6),
    },
    {
      atMs: FEED_MS,
      holdMs: 240,
      expression: 'happy',
      advance: 50,
      headDegrees: -10,
      leadArm: { reach: targetPartner('mouth', { x: 70, y: 2 }) },
      torsoDegrees: 6,
      ...LEGS.heelUp,
    },
    {
      atMs: 1950,
      holdMs: CURE_MS - 1950,
      advance: 20,
      leadArm: positionHand(66, 16),
      ...LEGS.straight,
    },
    { atMs: RECOVERY_MS, expression: 'surprised', advance: 0, torsoDegrees: -7 },
    { atMs: 2800, holdMs: 300, expression: 'laughing', torsoDegrees: 0, ...LEGS.heelUp },
  ],
  receiver: [
    { atMs: 320, pose: IN_BED, expression: 'sick' },
    ...createTrembling({ fromMs: 420, toMs: 1200, count: 5 }),
    { atMs: FEED_MS - 60, holdMs: 160, expression: 'surprised', rootDegrees: 0, torsoDegrees: 0 },
    { atMs: 1640, expression: 'chewing' },
    ...createBouncing({ fromMs: 1740, toMs: 2080, count: 2 }),
    { atMs: CURE_MS, expression: 'starstruck', squash: 0.1 },
    { atMs: RECOVERY_MS, ease: 'decelerate', pose: POSES.cheer, lift: 54 },
    { atMs: 2720, ease: 'accelerate', pose: POSES.land },
    { atMs: 2900, ease: 'overshoot', holdMs: 260, pose: POSES.flex, expression: 'happy' },
  ],
  props: [
    createBed(260, RECOVERY_MS - 120),
    {
      art: drawQuilt('#6FE0B0', '#1FA57A'),
      size: QUILT_SIZE,
      exit: 'fade',
      keyframes: createDiscarding(ON_BED, targetWorld(310, -60)),
    },
    {
      art: ICE_PACK,
      worn: { by: 'receiver' },
      size: 110,
      exit: 'fade',
      keyframes: createDiscarding(
        { at: targetReceiver('headTop', { y: -22 }) },
        targetWorld(300, -380),
      ),
    },
    {
      art: THERMOMETER,
      size: 84,
      pivot: { x: -0.44, y: 0 },
      exit: 'fade',
      keyframes: createDiscarding(
        { at: targetReceiver('mouth', { x: -8 }), degrees: -10 },
        targetWorld(320, -220),
      ),
    },
    { art: soupImage, size: 92, keyframes: [{ atMs: 300, holdMs: 2800, at: POT_ON_PALM }] },
    {
      art: SOUP_SPOON,
      size: 90,
      pivot: { x: -0.36, y: 0 },
      contactArea: { x: 0.32, y: 0, radius: 0.16 },
      keyframes: [
        { atMs: 560, at: targetSender('leadHand') },
        { atMs: FEED_MS, holdMs: 240, contact: targetReceiver('mouth') },
        { atMs: 1900, degrees: -30 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.steam,
      particles: [drawScent('#FFFFFF')],
      atMs: 300,
      durationMs: 1800,
      at: targetSender('rearHand', { x: -14, y: -84 }),
    },
    {
      ...EFFECTS.sparkleBurst,
      atMs: RECOVERY_MS - 80,
      at: targetReceiver('chin'),
      count: 8,
      size: 46,
      distance: 180,
      layer: 'behind',
    },
  ],
  haptics: [
    { atMs: FEED_MS, type: 'selection' },
    { atMs: RECOVERY_MS, type: 'success' },
  ],
};
