import pleadingFaceImage from '@lobehub/fluent-emoji-3d/assets/1f97a.webp';
import type { ArmSpec, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { createBouncing, createNodding } from '../../poses/moves';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { ActionArt } from '../actionArt';
import { HALO } from './props/tokens';

const SLIDE_MS = 700;
const TUGGING = { fromMs: 1500, toMs: 2000, count: 3 };
const CONSENT_MS = 2450;
const KNEE_PUMP_MS = 2800;

const BEGGING: PoseSpec = {
  ...POSES.plead,
  headDegrees: -14,
  leadArm: positionHand(58, -14),
  rearArm: positionHand(48, -10),
};

function gripHem(x: number): ArmSpec {
  return { reach: targetPartner('hip', { x, y: -6 }), handShape: 'grip' };
}

export const PRETTY_PLEASE: ActionArt = {
  icon: pleadingFaceImage,
  durationMs: 3400,
  keyMs: 1100,
  sender: [
    { atMs: 260, pose: POSES.crouch, expression: 'smug', lookAt: 'partner', advance: -30 },
    { atMs: SLIDE_MS, ease: 'decelerate', pose: BEGGING, advance: 56, travel: 'slide' },
    ...createBouncing({ fromMs: 820, toMs: 1260, count: 2 }),
    ...repeatKeyframes(
      TUGGING,
      {
        advance: 96,
        travel: 'slide',
        headDegrees: -18,
        torsoDegrees: 2,
        leadArm: gripHem(0),
        rearArm: HAND_ON_HEART,
      },
      { torsoDegrees: -2, leadArm: gripHem(14) },
    ),
    { atMs: 2240, holdMs: CONSENT_MS - 2140, pose: BEGGING, advance: 50, travel: 'slide' },
    {
      atMs: KNEE_PUMP_MS,
      ease: 'overshoot',
      holdMs: 260,
      expression: 'laughing',
      advance: 36,
      travel: 'slide',
      torsoDegrees: -14,
      ...ARMS.raised,
    },
  ],
  receiver: [
    { atMs: 520, pose: POSES.sulk, lookAt: 'partner', headTurn: 1 },
    ...repeatKeyframes(
      { fromMs: 760, toMs: 1260, count: 2 },
      { headTurn: 0.5, headDegrees: -6 },
      { headTurn: 1.3, headDegrees: 3 },
    ),
    ...repeatKeyframes(
      TUGGING,
      { expression: 'confused', rootDegrees: -1, headDegrees: 4, faceOffsetY: 5 },
      { rootDegrees: 3 },
    ),
    { atMs: 2220, pose: POSES.facepalm, torsoDegrees: 0, headDegrees: 2, squash: 0.05 },
    { atMs: CONSENT_MS, pose: POSES.shrug, expression: 'happy' },
    ...createNodding({ fromMs: 2620, toMs: 3080, count: 2 }),
  ],
  props: [
    createRotatingRays({
      color: '#FF9EC7',
      size: 300,
      at: targetSender('eyes'),
      fromMs: SLIDE_MS,
      toMs: 1400,
    }),
    {
      art: HALO,
      size: 104,
      rotatesWithBone: true,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: SLIDE_MS - 300, at: targetWorld(-70, -490) },
        {
          atMs: SLIDE_MS + 100,
          ease: 'decelerate',
          holdMs: KNEE_PUMP_MS - SLIDE_MS - 200,
          at: targetSender('aboveHead', { y: 16 }),
        },
        {
          atMs: KNEE_PUMP_MS + 480,
          ease: 'linear',
          arc: 70,
          degrees: -220,
          at: targetWorld(-420, -180),
        },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.dust,
      atMs: SLIDE_MS - 260,
      at: targetSender('ground', { x: -40, y: -10 }),
      layer: 'behind',
    },
    {
      ...EFFECTS.sparkles,
      atMs: SLIDE_MS,
      durationMs: 1300,
      at: targetSender('head'),
      count: 4,
      distance: 96,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: 1000, toMs: 2500, zoom: 1.3, x: 30, y: -174 }),
  haptics: [
    { atMs: TUGGING.fromMs, type: 'selection' },
    { atMs: CONSENT_MS, type: 'success' },
  ],
  sounds: [
    { atMs: SLIDE_MS, name: 'sparkle' },
    { atMs: TUGGING.fromMs, name: 'squeak' },
    { atMs: KNEE_PUMP_MS - 100, name: 'chime' },
  ],
};
