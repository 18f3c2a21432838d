import topHatImage from '@lobehub/fluent-emoji-3d/assets/1f3a9.webp';
import wandImage from '@lobehub/fluent-emoji-3d/assets/1fa84.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { createMagicSmoke } from '../../effects/magicSmoke';
import { BUNNY } from '../../pets/bunny';
import { createPetProp, LOOK_AT_PET } from '../../pets/pet';
import { ARMS, LEGS } from '../../poses/limbs';
import { createClapping } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { RABBIT_EARS } from './props/rabbitEars';

const CAST_MS = 820;
const VANISH_MS = 1120;
const RECAST_MS = 2150;
const RETURN_MS = 2400;
const END_MS = 3150;

const WAND_TIP = targetSender('leadHand', { x: 56, y: -56 });
const CAST: PoseSpec = {
  ...POSES.swing,
  expression: 'determined',
  leadArm: { shoulderDegrees: -84, elbowDegrees: -10, handShape: 'grip', layer: 'front' },
  rearArm: ARMS.raised.rearArm,
};

const SMOKE_LEAD_MS = 220;
const SMOKE_X = 150;

export const MAGIC_TRICK: ActionArt = {
  icon: topHatImage,
  durationMs: 3500,
  keyMs: 1700,
  sender: [
    { ...createReachBehind(140), lookAt: 'partner' },
    { atMs: 300, pose: POSES.brandish, advance: -50, leadArm: { handShape: 'grip' } },
    ...repeatKeyframes(
      { fromMs: 380, toMs: CAST_MS - 110, count: 2 },
      { torsoDegrees: -2, leadArm: { shoulderDegrees: -40 } },
      { torsoDegrees: -10, leadArm: { shoulderDegrees: -86 } },
    ),
    { atMs: CAST_MS, ease: 'accelerate', holdMs: 340, pose: CAST },
    {
      atMs: 1420,
      ease: 'overshoot',
      holdMs: 280,
      pose: POSES.present,
      lookAt: LOOK_AT_PET,
      leadArm: { handShape: 'grip', layer: 'front' },
    },
    {
      atMs: 1940,
      holdMs: 90,
      pose: POSES.brandish,
      expression: 'surprised',
      torsoDegrees: -12,
      faceOffsetY: 6,
      ...LEGS.kneeUp,
    },
    { atMs: RECAST_MS, ease: 'accelerate', holdMs: 300, pose: CAST },
    {
      atMs: 2760,
      holdMs: 200,
      pose: POSES.brandish,
      expression: 'shy',
      lookAt: 'partner',
      rearArm: POSES.giggle.rearArm,
    },
    createReachBehind(END_MS + 80),
  ],
  receiver: [
    { atMs: 260, expression: 'happy', lookAt: targetPartner('leadHand'), advance: -26 },
    ...createClapping({ fromMs: 380, toMs: 780, count: 2 }),
    { atMs: 980, ease: 'decelerate', pose: POSES.startled },
    { atMs: VANISH_MS, moveMs: 100, scale: 0.3, opacity: 0 },
    { atMs: RETURN_MS, moveMs: 100, pose: POSES.land, scale: 1, opacity: 1 },
    {
      atMs: 2700,
      pose: POSES.lookUp,
      expression: 'surprised',
      headDegrees: -4,
      ...ARMS.clasped,
    },
    { atMs: 3000, arc: 22, holdMs: 150, squash: 0.06 },
  ],
  props: [
    {
      art: topHatImage,
      worn: { by: 'sender' },
      size: 150,
      rotatesWithBone: true,
      keyframes: [
        { atMs: 40, at: targetWorld(-200, -540), degrees: -40 },
        {
          atMs: 320,
          ease: 'accelerate',
          holdMs: END_MS - 420,
          at: targetSender('headTop', { x: -6, y: -26 }),
          degrees: -6,
        },
        { atMs: 3400, arc: 80, at: targetWorld(-420, -520), degrees: -120 },
      ],
    },
    {
      art: wandImage,
      size: 112,
      pivot: { x: -0.32, y: 0.34 },
      keyframes: [
        ...createRetrieval(140, { at: targetSender('leadHand') }),
        ...createStowing(END_MS + 80),
      ],
    },
    createPetProp(BUNNY, {
      size: 170,
      entrance: 'pop',
      acts: [
        { atMs: VANISH_MS, behavior: 'idle' },
        { atMs: 1500, behavior: 'travel' },
        { atMs: 1940, behavior: 'lookUp' },
        { atMs: 2100, behavior: 'leap' },
      ],
      keyframes: [
        { atMs: VANISH_MS + 100, holdMs: 280, scaleX: -1, at: targetWorld(150, 0) },
        { atMs: 1720, arc: 50, at: targetWorld(70, 0) },
        { atMs: 1940, arc: 50, holdMs: 160, at: targetWorld(10, 0) },
        { atMs: RETURN_MS, arc: 70, at: targetWorld(150, -74) },
      ],
    }),
    {
      art: RABBIT_EARS,
      worn: { by: 'receiver' },
      size: 130,
      pivot: { x: 0, y: 0.42 },
      rotatesWithBone: true,
      keyframes: [
        { atMs: RETURN_MS + 160, at: targetReceiver('headTop') },
        { atMs: END_MS + 160, moveMs: 200, ease: 'anticipate', scaleY: 0 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      type: 'stream',
      atMs: CAST_MS - 60,
      durationMs: 260,
      at: WAND_TIP,
      to: targetReceiver('chest'),
      count: 2,
      size: 50,
      lifetimeMs: 260,
    },
    createMagicSmoke(VANISH_MS - SMOKE_LEAD_MS, SMOKE_X),
    createMagicSmoke(RETURN_MS - SMOKE_LEAD_MS, SMOKE_X),
  ],
  camera: createPushIn({ fromMs: 1500, toMs: 2000, x: -10, y: -204, zoom: 1.1 }),
  ...createAccentTracks([
    { atMs: CAST_MS, sound: 'sparkle', impact: 'tap' },
    { atMs: VANISH_MS, sound: 'pop', impact: 'light' },
    { atMs: 1720, sound: 'boing' },
    { atMs: RETURN_MS, sound: 'pop', impact: 'light' },
  ]),
};
