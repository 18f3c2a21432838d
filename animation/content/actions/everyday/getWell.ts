import soupImage from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawScent } from '../../effects/particleArt';
import { LEAD_HAND, positionHand, REAR_HAND } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing, createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRetrieval, createStowing } from '../../poses/slapstickMoves';
import { THERMOMETER } from '../../props/handhelds';
import { createSlide } from '../../props/slide';
import type { ActionArt } from '../actionArt';
import { ABOVE_BED, createBed, IN_BED, ON_BED, QUILT_OFFSTAGE, QUILT_SIZE } from './bedtime';
import { drawQuilt, ICE_PACK } from './props/bedding';
import { SOUP_BOWL, SOUP_SPOON, SPOONFUL } from './props/cafe';

const BED_MS = 380;
const FEED_MS = 1400;
const CURE_MS = 2200;
const RECOVERY_MS = 2480;
const STOW_MS = 3150;
const SPOON = { prop: 'spoon' };

const SOUP_HAND = positionHand(14, 44, 'grip');

/** Stays on the receiver until the cure throws it out of the scene at the height `exitY`. */
function createDiscarding(
  worn: Omit<Prop['keyframes'][0], 'atMs'>,
  exitY: number,
): Prop['keyframes'] {
  return [
    { ...worn, atMs: BED_MS, holdMs: CURE_MS - BED_MS },
    { atMs: CURE_MS + 560, ease: 'linear', arc: 60, degrees: 150, at: targetWorld(430, exitY) },
  ];
}

export const GET_WELL: ActionArt = {
  icon: soupImage,
  durationMs: 3450,
  keyMs: FEED_MS + 60,
  sender: [
    { atMs: 300, pose: ARMS.behindBack, expression: 'sad', lookAt: 'partner', headDegrees: -7 },
    {
      atMs: 620,
      expression: 'neutral',
      lookAt: SPOON,
      headDegrees: 6,
      leadArm: positionHand(40, 6, 'grip'),
      rearArm: SOUP_HAND,
    },
    {
      atMs: 860,
      holdMs: 160,
      expression: 'kissing',
      advance: 16,
      headTurn: 1.3,
      leadArm: positionHand(62, -18, 'grip'),
    },
    {
      atMs: FEED_MS,
      holdMs: 240,
      expression: 'happy',
      lookAt: 'partner',
      advance: 50,
      torsoDegrees: 6,
      headDegrees: -8,
      headTurn: 1,
      leadArm: { reach: targetPartner('mouth', { x: 70, y: 2 }) },
    },
    {
      atMs: 1950,
      holdMs: CURE_MS - 1950,
      expression: 'neutral',
      advance: 16,
      torsoDegrees: 0,
      leadArm: positionHand(66, 16, 'grip'),
    },
    { atMs: RECOVERY_MS, expression: 'surprised', advance: -6, torsoDegrees: -7, headDegrees: -12 },
    { atMs: 2760, holdMs: 160, expression: 'laughing', torsoDegrees: 0, headDegrees: -4 },
    { atMs: STOW_MS, pose: ARMS.behindBack, expression: 'happy' },
  ],
  receiver: [
    {
      atMs: BED_MS,
      arc: 80,
      pose: IN_BED,
      expression: 'sick',
      lookAt: SPOON,
      advance: -14,
      torsoDegrees: -4,
    },
    ...createTrembling({ fromMs: 480, toMs: 1200, count: 5 }),
    { atMs: FEED_MS - 60, holdMs: 160, expression: 'surprised', rootDegrees: 0, torsoDegrees: 2 },
    { atMs: 1640, expression: 'chewing', lookAt: 'partner' },
    ...createBouncing({ fromMs: 1740, toMs: 2060, count: 2 }),
    { atMs: CURE_MS, expression: 'surprised', squash: 0.1 },
    { atMs: RECOVERY_MS, ease: 'decelerate', holdMs: 180, pose: ABOVE_BED, expression: 'laughing' },
    { atMs: 2860, ease: 'accelerate', pose: POSES.land, advance: 0 },
    {
      atMs: 3040,
      ease: 'overshoot',
      holdMs: 160,
      pose: ARMS.flexed,
      expression: 'happy',
      torsoDegrees: -6,
      ...LEGS.apart,
    },
  ],
  props: [
    createBed(BED_MS, RECOVERY_MS - 100),
    {
      art: drawQuilt('#6FE0B0', '#1FA57A'),
      size: QUILT_SIZE,
      ...createSlide({
        from: QUILT_OFFSTAGE,
        to: ON_BED,
        arrivalMs: BED_MS,
        departureMs: RECOVERY_MS - 100,
        layer: 'embraced',
      }),
    },
    {
      art: ICE_PACK,
      worn: { by: 'receiver' },
      size: 110,
      exit: 'cut',
      keyframes: createDiscarding({ at: targetReceiver('headTop', { y: -22 }) }, -400),
    },
    {
      art: THERMOMETER,
      size: 84,
      pivot: { x: -0.44, y: 0 },
      exit: 'cut',
      keyframes: createDiscarding({ at: targetReceiver('mouth', { x: -8 }), degrees: -10 }, -240),
    },
    {
      art: SOUP_BOWL,
      size: 84,
      pivot: { x: -0.3, y: 0.06 },
      keyframes: [...createRetrieval(300, { at: REAR_HAND }), createStowing(STOW_MS)],
    },
    {
      name: SPOON.prop,
      art: SOUP_SPOON,
      parts: [{ art: SPOONFUL, keyframes: [{ atMs: FEED_MS + 200, moveMs: 100, opacity: 0 }] }],
      size: 90,
      pivot: { x: -0.36, y: 0 },
      contactArea: { x: 0.32, y: 0, radius: 0.16 },
      keyframes: [
        ...createRetrieval(300, { at: LEAD_HAND, degrees: 80 }),
        { atMs: 860, moveMs: 240, degrees: 0 },
        { atMs: FEED_MS, holdMs: 240, contact: targetReceiver('mouth') },
        { atMs: 1900, degrees: -50 },
        createStowing(STOW_MS),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.steam,
      particles: [drawScent('#FFFFFF')],
      atMs: 600,
      durationMs: 1400,
      at: targetSender('rearHand', { x: 20, y: -44 }),
      count: 2,
      distance: 30,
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
  camera: createPushIn({ fromMs: 1000, toMs: 2050, x: 36, zoom: 1.24, y: -180 }),
  haptics: [
    { atMs: FEED_MS, type: 'selection' },
    { atMs: RECOVERY_MS, type: 'success' },
  ],
  sounds: [
    { atMs: 1700, name: 'gulp' },
    { atMs: CURE_MS, name: 'sparkle' },
  ],
};
