import seedlingImage from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Effect, Prop } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import type { Accent } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import {
  REACHING_BEHIND,
  createReachBehind,
  createRetrieval,
  createStowing,
} from '../../poses/stowing';

const BLOOM_MS = 1250;
const STOW_MS = 1500;
const WATERING_END_MS = 1700;
const SOIL = targetWorld(-6, 0);
export const STEM_BASE = { x: 0, y: 0.44 };
export const LOOK_AT_PLANT = { prop: 'plant' };

const WATERING_CAN_ART: Shape[] = [
  { type: 'path', d: 'M-24 -14C-54 -22 -52 22 -24 18', stroke: '#1E9C8B', strokeWidth: 7 },
  { type: 'path', d: 'M10 18L38 -12', stroke: '#27B5A0', strokeWidth: 9 },
  {
    type: 'rect',
    x: -28,
    y: -22,
    width: 46,
    height: 52,
    rx: 9,
    fill: createVerticalGradient('#5FE3C8', '#1E9C8B'),
  },
  { type: 'ellipse', cx: -5, cy: -20, rx: 19, ry: 4, fill: '#14705F' },
  { type: 'ellipse', rx: 12, ry: 6, fill: '#FFC83D', transform: { x: 39, y: -14, rotate: 45 } },
];

/** The first part of a clip, in which the sender waters a seedling until it grows. */
export const WATERING = {
  sender: [
    { ...createReachBehind(140), lookAt: SOIL },
    {
      atMs: 400,
      pose: POSES.stand,
      expression: 'happy',
      advance: -60,
      faceOffsetY: 5,
      leadArm: positionHand(62, 14, 'grip'),
      rearArm: ARMS.onHips.rearArm,
    },
    ...repeatKeyframes(
      { fromMs: 600, toMs: BLOOM_MS, count: 2 },
      { headDegrees: 7, leadArm: positionHand(72, -14, 'grip'), ...LEGS.heelUp },
      { leadArm: positionHand(66, -4, 'grip') },
    ),
    {
      atMs: STOW_MS,
      holdMs: WATERING_END_MS - STOW_MS,
      pose: REACHING_BEHIND,
      expression: 'surprised',
      lookAt: LOOK_AT_PLANT,
      torsoDegrees: -8,
    },
  ] satisfies ActorKeyframe[],
  receiver: [
    {
      atMs: 600,
      holdMs: BLOOM_MS - 600,
      pose: POSES.leanIn,
      expression: 'confused',
      lookAt: SOIL,
      advance: -10,
      faceOffsetY: 6,
    },
    {
      atMs: STOW_MS,
      ease: 'decelerate',
      pose: POSES.startled,
      lookAt: LOOK_AT_PLANT,
      advance: -44,
    },
    { atMs: WATERING_END_MS, pose: POSES.pleased },
  ] satisfies ActorKeyframe[],
  props: [
    {
      art: seedlingImage,
      size: 64,
      pivot: STEM_BASE,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: 100, scaleY: 0, at: SOIL },
        { atMs: 400, ease: 'overshoot', holdMs: 300, scaleY: 1 },
        { atMs: 1050, ease: 'elastic', scale: 1.3 },
        { atMs: BLOOM_MS, scaleX: 1.2, scaleY: 0.8 },
      ],
    },
    {
      art: WATERING_CAN_ART,
      size: 104,
      pivot: { x: -0.42, y: 0 },
      keyframes: [
        ...createRetrieval(140, { at: LEAD_HAND }),
        { atMs: 600, holdMs: 600, degrees: 38 },
        ...createStowing(STOW_MS),
      ],
    },
  ] satisfies Prop[],
  plantKeyframes: [
    { atMs: BLOOM_MS, scale: 0.35, layer: 'between', at: SOIL },
    { atMs: WATERING_END_MS, ease: 'overshoot', scale: 1 },
  ] satisfies Prop['keyframes'],
  water: {
    ...EFFECTS.waterStream,
    atMs: 560,
    durationMs: 500,
    at: targetSender('leadHand', { x: 80, y: 42 }),
    to: targetWorld(-2, -24),
    size: 24,
    distance: 16,
  } satisfies Effect,
  accents: [
    { atMs: 600, sound: 'splash' },
    { atMs: BLOOM_MS, sound: 'slideUp', impact: 'tap' },
  ] satisfies Accent[],
};
