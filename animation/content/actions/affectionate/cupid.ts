import piercedHeartImage from '@lobehub/fluent-emoji-3d/assets/1f498.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { createHeartsAbove } from '../../effects/headEffects';
import { drawGlow } from '../../effects/particleArt';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { CUPID_BOW, CUPID_WINGS, HEART_ARROW } from './props/hearts';

const REVEAL_MS = 240;
const AIM_MS = 700;
const RELEASE_MS = 1350;
const HIT_MS = 1490;
const MELT_MS = 2200;
const TOSS_MS = 2560;
const LAND_MS = 3300;
const ARROW = { prop: 'arrow' };

const HOVERING: PoseSpec = {
  lift: 60,
  rootDegrees: 8,
  headDegrees: -6,
  leadArm: positionHand(104, 2, 'grip'),
  ...LEGS.jumping,
};

export const CUPID: ActionArt = {
  icon: piercedHeartImage,
  durationMs: 3500,
  keyMs: HIT_MS + 60,
  sender: [
    {
      atMs: REVEAL_MS,
      pose: ARMS.behindBack,
      expression: 'smug',
      lookAt: 'partner',
      squash: 0.07,
      ...LEGS.bent,
    },
    {
      atMs: AIM_MS,
      ease: 'decelerate',
      pose: HOVERING,
      advance: -50,
      rearArm: positionHand(50, 2),
    },
    {
      atMs: RELEASE_MS - 160,
      holdMs: 160,
      expression: 'determined',
      lift: 72,
      rearArm: positionHand(4, 2),
    },
    {
      atMs: HIT_MS,
      ease: 'decelerate',
      expression: 'happy',
      advance: -60,
      rearArm: ARMS.wide.rearArm,
    },
    {
      atMs: 1900,
      advance: -50,
      lift: 54,
      leadArm: positionHand(80, 30, 'grip'),
      rearArm: POSES.giggle.rearArm,
    },
    { atMs: TOSS_MS - 200, expression: 'laughing', lift: 72 },
    { atMs: TOSS_MS, holdMs: 120, lift: 60, ...ARMS.raised },
    { atMs: 3000, lift: 66, ...ARMS.onCheeks },
    { atMs: LAND_MS, pose: POSES.proud, advance: -10 },
  ],
  receiver: [
    { atMs: 460, holdMs: 300, pose: POSES.think, lookAt: 'partner', advance: -30 },
    {
      atMs: 1100,
      ease: 'overshoot',
      holdMs: HIT_MS - 1120,
      pose: POSES.leanBack,
      expression: 'scared',
      lookAt: ARROW,
      leadArm: ARMS.behindBack.leadArm,
    },
    {
      atMs: HIT_MS,
      holdMs: 60,
      expression: 'surprised',
      torsoDegrees: -4,
      rearArm: ARMS.wide.rearArm,
    },
    {
      atMs: HIT_MS + 300,
      ease: 'decelerate',
      holdMs: 200,
      advance: -40,
      torsoDegrees: -12,
      rearArm: ARMS.out.rearArm,
      headDegrees: 16,
      faceOffsetY: 6,
    },
    { atMs: MELT_MS, pose: POSES.adore, lookAt: 'partner', lift: 10 },
    {
      atMs: 2800,
      holdMs: 160,
      lift: 50,
      advance: 6,
      rootDegrees: 20,
      headDegrees: -20,
      rearArm: ARMS.wide.rearArm,
      ...LEGS.jumping,
    },
    { atMs: LAND_MS, pose: ARMS.clasped },
  ],
  props: [
    {
      art: CUPID_WINGS,
      size: 310,
      entrance: 'cut',
      exit: 'cut',
      rotatesWithBone: true,
      keyframes: [
        {
          atMs: REVEAL_MS,
          layer: 'behind',
          scaleX: 0.2,
          at: targetSender('chest', { x: -20, y: -14 }),
        },
        ...repeatKeyframes(
          { fromMs: 460, toMs: LAND_MS, count: 9 },
          { scaleX: 0.86, scaleY: 1.1 },
          { scaleX: 1, scaleY: 0.95 },
        ),
        { atMs: LAND_MS + 180, scaleX: 0.2 },
      ],
    },
    {
      art: CUPID_BOW,
      size: 160,
      entrance: 'cut',
      exit: 'cut',
      pivot: { x: 0.2, y: 0 },
      keyframes: [
        ...createRetrieval(REVEAL_MS, { at: LEAD_HAND, degrees: 10 }),
        { atMs: RELEASE_MS - 160, moveMs: 480, holdMs: 160, scaleX: 1.5, scaleY: 0.85 },
        { atMs: RELEASE_MS + 360, ease: 'elastic', scaleX: 1, scaleY: 1 },
        { atMs: TOSS_MS, moveMs: 200, degrees: -30 },
        {
          atMs: 3200,
          ease: 'linear',
          arc: 120,
          degrees: -300,
          layer: 'behind',
          at: targetWorld(-470, -300),
        },
      ],
    },
    {
      name: ARROW.prop,
      art: HEART_ARROW,
      size: 164,
      entrance: 'cut',
      pivot: { x: 0.38, y: 0 },
      contactArea: { x: 0.38, y: 0, radius: 0.1 },
      keyframes: [
        { atMs: REVEAL_MS, scale: 0.3, layer: 'behind', at: LEAD_HAND },
        {
          atMs: REVEAL_MS + 200,
          scale: 1,
          layer: 'held',
          degrees: 10,
          at: targetSender('leadHand', { x: 70, y: 12 }),
        },
        {
          atMs: AIM_MS,
          holdMs: RELEASE_MS - AIM_MS,
          degrees: 8,
          at: targetSender('rearHand', { x: 134, y: 18 }),
        },
        {
          atMs: HIT_MS,
          ease: 'linear',
          arc: 6,
          degrees: 12,
          at: targetReceiver('chest', { x: 6, y: 4 }),
          contact: targetReceiver('chest'),
        },
        ...repeatKeyframes(
          { fromMs: HIT_MS + 100, toMs: MELT_MS - 140, count: 4 },
          { degrees: 2 },
          { degrees: 18 },
        ),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.heartBurst,
      atMs: MELT_MS - 100,
      at: targetReceiver('chest', { x: 40 }),
      count: 7,
      distance: 130,
    },
    {
      ...EFFECTS.flash,
      particles: [drawGlow('#FF7AB8')],
      atMs: HIT_MS - 40,
      at: targetReceiver('chest'),
      size: 220,
    },
    createHeartsAbove(targetReceiver, MELT_MS),
  ],
  camera: createPushIn({ fromMs: HIT_MS, toMs: 2000, zoom: 1.08, y: -218, x: 0 }),
  hitStops: [{ atMs: HIT_MS, durationMs: 90 }],
  shakes: [{ atMs: HIT_MS, strength: 4 }],
  haptics: [
    { atMs: RELEASE_MS, type: 'selection' },
    { atMs: HIT_MS, type: 'heavy' },
  ],
  sounds: [
    { atMs: RELEASE_MS, name: 'whoosh' },
    { atMs: HIT_MS, name: 'boing' },
    { atMs: MELT_MS, name: 'sparkle' },
  ],
};
