import moonImage from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import { targetPartner, targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { FINGER_ON_LIPS, REACHING_BEHIND } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { createHatFlight, createHatThrow } from '../hatToss';
import { ON_RECEIVER_HEAD, WORN_NIGHTCAP } from './bedtime';

const REVEAL_MS = 240;
const CAP_ON_MS = 1250;
const NIGHTFALL_MS = 1750;
const TOSS_MS = 2980;

export const GOOD_NIGHT: ActionArt = {
  icon: moonImage,
  durationMs: 3500,
  keyMs: 2450,
  sender: [
    { atMs: REVEAL_MS, pose: REACHING_BEHIND, expression: 'happy', lookAt: 'partner' },
    { atMs: 500, holdMs: 160, pose: POSES.present, leadArm: positionHand(60, 6, 'grip') },
    { atMs: 860, advance: 10, leadArm: positionHand(80, -90, 'grip') },
    { atMs: 1060, advance: 56, squash: -0.04, leadArm: positionHand(96, -92, 'grip') },
    {
      atMs: CAP_ON_MS,
      holdMs: 160,
      advance: 72,
      torsoDegrees: 0,
      squash: 0,
      leadArm: { reach: targetPartner('temple', { x: 4, y: -20 }) },
    },
    { atMs: NIGHTFALL_MS, holdMs: 200, pose: ARMS.clasped, expression: 'content', advance: 10 },
    {
      atMs: 2300,
      holdMs: 300,
      pose: POSES.stand,
      expression: 'kissing',
      torsoDegrees: 5,
      rearArm: FINGER_ON_LIPS,
    },
    { atMs: TOSS_MS, holdMs: 160, pose: POSES.giggle, advance: -20 },
  ],
  receiver: [
    {
      atMs: 300,
      holdMs: 260,
      pose: ARMS.raised,
      expression: 'sleepy',
      lookAt: 'partner',
      squash: -0.06,
      headDegrees: -8,
    },
    {
      atMs: 920,
      holdMs: CAP_ON_MS - 920,
      pose: { ...ARMS.limp, ...LEGS.kneeling },
      expression: 'sleepy',
      advance: -10,
      torsoDegrees: 5,
      headDegrees: 5,
    },
    { atMs: CAP_ON_MS + 120, holdMs: 160, expression: 'content', squash: 0.06 },
    ...repeatKeyframes(
      { fromMs: NIGHTFALL_MS + 100, toMs: 2640, count: 2 },
      { expression: 'asleep', torsoDegrees: 9, headDegrees: 14, squash: 0.05, ...ARMS.clasped },
      { headDegrees: 9, squash: 0 },
    ),
    ...createHatThrow(TOSS_MS).map(keyframe => ({ ...keyframe, expression: 'sleepy' as const })),
    { atMs: 3240, pose: POSES.stand, expression: 'happy' },
  ],
  props: [
    {
      ...WORN_NIGHTCAP,
      rotatesWithBone: false,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: REVEAL_MS, scale: 0.5, scaleY: 0.8, layer: 'behind', at: LEAD_HAND },
        {
          atMs: 380,
          scale: 1,
          layer: 'held',
          degrees: 20,
          at: targetSender('leadHand', { x: 52, y: 14 }),
        },
        { atMs: 740, scaleY: 0.7, degrees: 8 },
        { atMs: 1020, scaleY: 1.1, degrees: -6, at: targetSender('leadHand', { x: 56 }) },
        { atMs: CAP_ON_MS, scaleY: 0.8, degrees: 0, at: ON_RECEIVER_HEAD },
        { atMs: CAP_ON_MS + 300, ease: 'overshoot', scaleY: 1 },
        { atMs: NIGHTFALL_MS + 100, holdMs: 700, degrees: -18 },
        ...createHatFlight(TOSS_MS),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.snore,
      atMs: NIGHTFALL_MS + 100,
      durationMs: 600,
      at: targetReceiver('temple', { x: -150, y: -10 }),
      size: 50,
      distance: 70,
      lifetimeMs: 800,
    },
  ],
  timeOfDay: [{ atMs: NIGHTFALL_MS, moveMs: 400, holdMs: 1000, value: 'night' }],
  camera: createPushIn({ fromMs: 1900, toMs: 2650, zoom: 1.16, x: 20, y: -196 }),
  haptics: [{ atMs: CAP_ON_MS, type: 'light' }],
  sounds: [
    { atMs: CAP_ON_MS, name: 'pop' },
    { atMs: NIGHTFALL_MS, name: 'chime' },
  ],
};
