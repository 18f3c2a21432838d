import crownImage from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import { targetPartner, targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND } from '../../poses/stowing';
import { createRotatingRays } from '../../props/rays';
import type { ActionArt } from '../actionArt';
import { createHatFlight, createHatThrow } from '../hatToss';

const REVEAL_MS = 220;
const CROWNING_MS = 1250;
const WAVING = { fromMs: 2000, toMs: 2640, count: 2 };
const TOSS_MS = 3000;
const CROWN = { prop: 'crown' };
const ON_HEAD = targetReceiver('headTop', { y: 14 });

export const CORONATION: ActionArt = {
  icon: crownImage,
  durationMs: 3500,
  keyMs: CROWNING_MS + 40,
  sender: [
    { atMs: REVEAL_MS, pose: REACHING_BEHIND, expression: 'smug', lookAt: 'partner' },
    {
      atMs: 540,
      ease: 'overshoot',
      holdMs: 240,
      pose: POSES.present,
      lookAt: CROWN,
      leadArm: positionHand(96, -36, 'grip'),
    },
    { atMs: 1020, advance: 56, squash: -0.04, leadArm: positionHand(96, -92, 'grip') },
    {
      atMs: CROWNING_MS,
      holdMs: 160,
      advance: 72,
      torsoDegrees: 0,
      squash: 0,
      leadArm: { reach: targetPartner('temple', { x: -2, y: -34 }) },
    },
    { atMs: 1750, holdMs: 160, pose: POSES.offer, lookAt: 'partner', advance: -20 },
    {
      atMs: 2300,
      holdMs: TOSS_MS - 2300,
      pose: POSES.kneel,
      expression: 'content',
      torsoDegrees: 5,
      headDegrees: 4,
      advance: 14,
      rearArm: HAND_ON_HEART,
    },
  ],
  receiver: [
    { atMs: 520, moveMs: 200, holdMs: 100, pose: POSES.gasp, lookAt: CROWN },
    {
      atMs: 920,
      holdMs: CROWNING_MS - 920,
      pose: { ...ARMS.clasped, ...LEGS.kneeling },
      expression: 'happy',
      advance: -10,
      torsoDegrees: 5,
      headDegrees: 5,
      faceOffsetY: -5,
    },
    {
      atMs: CROWNING_MS + 120,
      ease: 'decelerate',
      holdMs: 140,
      expression: 'content',
      squash: 0.06,
      faceOffsetY: 2,
    },
    { atMs: 1740, pose: POSES.proud, lookAt: 'partner' },
    ...repeatKeyframes(
      WAVING,
      { expression: 'happy', headDegrees: -8, leadArm: positionHand(72, -44, 'flat') },
      { headDegrees: -4, leadArm: positionHand(96, -28, 'flat') },
    ),
    ...createHatThrow(TOSS_MS).map(keyframe => ({
      ...keyframe,
      leadArm: ARMS.onHips.leadArm,
      expression: 'laughing' as const,
    })),
    { atMs: 3240, pose: POSES.proud },
  ],
  props: [
    createRotatingRays({
      color: '#FFD84D',
      size: 340,
      at: targetReceiver('forehead'),
      fromMs: CROWNING_MS + 160,
      toMs: 1900,
    }),
    {
      name: CROWN.prop,
      art: crownImage,
      worn: { by: 'receiver', suitsReligiousHeadwear: true },
      size: 124,
      pivot: { x: 0, y: 0.4 },
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: REVEAL_MS, scale: 0.5, layer: 'behind', at: LEAD_HAND },
        {
          atMs: 380,
          holdMs: 640,
          scale: 1,
          layer: 'held',
          at: targetSender('leadHand', { x: 36, y: 10 }),
        },
        {
          atMs: CROWNING_MS,
          holdMs: 260,
          degrees: -10,
          at: ON_HEAD,
          contact: targetReceiver('headTop'),
        },
        { atMs: 1740, degrees: 8 },
        ...createHatFlight(TOSS_MS),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkleBurst,
      atMs: CROWNING_MS,
      at: targetReceiver('headTop', { y: -40 }),
      count: 7,
      size: 40,
      distance: 130,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: 1100, toMs: 1480, zoom: 1.2, x: 30, y: -190 }),
  haptics: [{ atMs: CROWNING_MS, type: 'success' }],
  sounds: [
    { atMs: 500, name: 'sparkle' },
    { atMs: CROWNING_MS, name: 'fanfare' },
  ],
};
