import piercedHeartImage from '@lobehub/fluent-emoji-3d/assets/1f498.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { createHeartsAbove } from '../../effects/headEffects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { ActionArt } from '../actionArt';
import { CUPID_BOW, CUPID_WINGS, HEART_ARROW } from './props/hearts';

const AIM_MS = 700;
const RELEASE_MS = 1350;
const HIT_MS = 1490;
const END_MS = 3000;

const HOVERING: PoseSpec = {
  lift: 70,
  rootDegrees: 8,
  headDegrees: -10,
  leadArm: positionHand(104, -2),
  ...LEGS.jumping,
};

export const CUPID: ActionArt = {
  icon: piercedHeartImage,
  durationMs: 3500,
  keyMs: RELEASE_MS + 90,
  sender: [
    { atMs: 240, pose: POSES.crouch, expression: 'smug' },
    {
      atMs: AIM_MS,
      ease: 'decelerate',
      pose: HOVERING,
      advance: -50,
      rearArm: positionHand(50, 0),
    },
    {
      atMs: RELEASE_MS - 160,
      holdMs: 160,
      expression: 'winking',
      lift: 84,
      rearArm: positionHand(4, 0),
    },
    {
      atMs: HIT_MS,
      ease: 'decelerate',
      expression: 'happy',
      advance: -60,
      rearArm: ARMS.wide.rearArm,
    },
    ...repeatKeyframes(
      { fromMs: 1850, toMs: END_MS - 100, count: 2 },
      { expression: 'laughing', advance: -50, lift: 62 },
      { lift: 84 },
    ),
    { atMs: END_MS + 200, ease: 'accelerate', pose: POSES.land, advance: -10 },
  ],
  receiver: [
    { atMs: 460, holdMs: 720, pose: POSES.whistle, advance: -40 },
    {
      atMs: RELEASE_MS,
      ease: 'overshoot',
      holdMs: HIT_MS - RELEASE_MS,
      pose: POSES.leanBack,
      expression: 'surprised',
    },
    {
      atMs: HIT_MS + 180,
      ease: 'decelerate',
      pose: POSES.knockedBack,
      expression: 'surprised',
      advance: -56,
    },
    { atMs: 1900, ease: 'accelerate', pose: POSES.land, expression: 'loving' },
    { atMs: 2150, pose: POSES.adore, lift: 22, advance: -30, ...ARMS.onCheeks },
    {
      atMs: 2750,
      holdMs: 160,
      lift: 50,
      advance: 0,
      rootDegrees: 14,
      ...ARMS.wide,
      ...LEGS.jumping,
    },
    { atMs: END_MS + 200, ease: 'accelerate', pose: POSES.land },
  ],
  props: [
    createRotatingRays({
      color: '#FF7AB8',
      size: 340,
      at: targetReceiver('chin'),
      fromMs: 1900,
      toMs: END_MS,
    }),
    {
      art: CUPID_WINGS,
      size: 310,
      rotatesWithBone: true,
      keyframes: [
        { atMs: 260, layer: 'behind', at: targetSender('chest', { x: -20, y: -14 }) },
        ...repeatKeyframes(
          { fromMs: 400, toMs: END_MS, count: 8 },
          { scaleX: 0.86, scaleY: 1.1 },
          { scaleX: 1, scaleY: 0.95 },
        ),
      ],
    },
    {
      art: CUPID_BOW,
      size: 160,
      pivot: { x: 0.2, y: 0 },
      keyframes: [
        { atMs: 520, holdMs: AIM_MS - 520, degrees: 10, at: targetSender('leadHand') },
        { atMs: RELEASE_MS - 160, holdMs: 160, scaleX: 1.5, scaleY: 0.85 },
        { atMs: RELEASE_MS + 360, ease: 'elastic', holdMs: 1150, scaleX: 1, scaleY: 1 },
      ],
    },
    {
      art: HEART_ARROW,
      size: 164,
      pivot: { x: -0.44, y: 0 },
      contactArea: { x: 0.38, y: 0, radius: 0.1 },
      exit: 'cut',
      keyframes: [
        { atMs: AIM_MS, holdMs: RELEASE_MS - AIM_MS, degrees: 8, at: targetSender('rearHand') },
        {
          atMs: HIT_MS,
          arc: 6,
          holdMs: 80,
          degrees: 14,
          at: targetReceiver('chest', { x: 140, y: -26 }),
          contact: targetReceiver('chest'),
        },
      ],
    },
    {
      art: piercedHeartImage,
      size: 100,
      keyframes: [
        { atMs: HIT_MS + 180, layer: 'front', at: targetReceiver('belly') },
        ...repeatKeyframes(
          { fromMs: 1850, toMs: END_MS - 100, count: 4 },
          { scale: 1.25 },
          { scale: 0.95 },
        ),
      ],
    },
  ],
  effects: [
    { ...EFFECTS.heartBurst, atMs: HIT_MS, at: targetReceiver('chest'), count: 7, distance: 150 },
    createHeartsAbove(targetReceiver, 1850),
  ],
  haptics: [
    { atMs: RELEASE_MS, type: 'selection' },
    { atMs: HIT_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: HIT_MS, strength: 4 }],
};
