import revolvingHeartsImage from '@lobehub/fluent-emoji-3d/assets/1f49e.webp';
import discoBallImage from '@lobehub/fluent-emoji-3d/assets/1faa9.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { ARM_CLASPING, HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { drawString } from '../../props/handhelds';
import { createSlide } from '../../props/slide';
import type { ActionArt } from '../actionArt';
import { SPOTLIGHT } from './props/courtship';

const INVITATION_MS = 560;
const HOLD_MS = 1000;
const STEPPING = { fromMs: 1380, toMs: 1800, count: 1 };
const TWIRL_MS = 2140;
const DIP_MS = 2700;
const END_MS = 3100;

const LEADING: PoseSpec = {
  expression: 'happy',
  headDegrees: -8,
  leadArm: { reach: targetPartner('belly'), handShape: 'curled', layer: 'behind' },
  rearArm: { reach: targetPartner('hip', { x: 4, y: -20 }), handShape: 'flat' },
};
const FOLLOWING: PoseSpec = {
  expression: 'shy',
  headDegrees: -8,
  leadArm: {
    reach: targetPartner('shoulder', { x: -10, y: 10 }),
    handShape: 'flat',
    layer: 'behind',
  },
  rearArm: { reach: targetPartner('chest', { x: 18 }), handShape: 'flat' },
};

export const SLOW_DANCE: ActionArt = {
  icon: revolvingHeartsImage,
  durationMs: 3500,
  keyMs: 1400,
  sender: [
    {
      atMs: 340,
      holdMs: 320,
      pose: POSES.bow,
      expression: 'happy',
      lookAt: 'partner',
      torsoDegrees: 14,
      headDegrees: -12,
      faceOffsetY: 0,
      leadArm: { reach: targetWorld(-4, -136), handShape: 'open' },
    },
    { atMs: HOLD_MS, pose: LEADING, advance: 64 },
    ...repeatKeyframes(
      STEPPING,
      { advance: 96, torsoDegrees: 3 },
      { expression: 'content', advance: 36, torsoDegrees: -4 },
    ),
    {
      atMs: TWIRL_MS,
      holdMs: 200,
      pose: POSES.stand,
      expression: 'happy',
      advance: 14,
      torsoDegrees: -6,
      leadArm: positionHand(92, -20),
      rearArm: ARMS.wide.rearArm,
      ...LEGS.apart,
    },
    {
      atMs: DIP_MS,
      holdMs: END_MS - DIP_MS,
      advance: 66,
      torsoDegrees: 8,
      headDegrees: -4,
      leadArm: {
        reach: targetPartner('chest', { x: -6, y: 14 }),
        handShape: 'curled',
        layer: 'behind',
      },
      rearArm: { reach: targetPartner('hip', { y: -14 }), handShape: 'flat' },
      ...LEGS.lunging,
    },
  ],
  receiver: [
    { atMs: 300, expression: 'shy', lookAt: targetPartner('leadHand'), rearArm: HAND_ON_HEART },
    { atMs: INVITATION_MS, holdMs: 100, lookAt: 'partner', advance: 16, leadArm: ARM_CLASPING },
    { atMs: HOLD_MS, pose: FOLLOWING, advance: 64 },
    ...repeatKeyframes(
      STEPPING,
      { advance: 28, torsoDegrees: -4 },
      { expression: 'content', advance: 94, torsoDegrees: 3 },
    ),
    {
      atMs: TWIRL_MS,
      holdMs: 200,
      pose: POSES.welcome,
      expression: 'laughing',
      advance: 30,
      torsoDegrees: -10,
      leadArm: ARM_CLASPING,
      ...LEGS.heelUp,
    },
    {
      atMs: DIP_MS,
      holdMs: END_MS - DIP_MS,
      expression: 'laughing',
      advance: 112,
      travel: 'slide',
      rootDegrees: -26,
      torsoDegrees: -14,
      headDegrees: -4,
      leadArm: { reach: targetPartner('shoulder', { y: 12 }), handShape: 'flat', layer: 'behind' },
      leadLeg: { hipDegrees: -40, kneeDegrees: 60 },
      rearLeg: { hipDegrees: 10, kneeDegrees: 18 },
    },
  ],
  props: [
    {
      art: SPOTLIGHT,
      size: 540,
      isLighting: true,
      entrance: 'fade',
      exit: 'fade',
      keyframes: [{ atMs: 560, holdMs: END_MS - 560, layer: 'behind', at: targetWorld(0, -240) }],
    },
    {
      art: discoBallImage,
      size: 76,
      parts: [
        { art: drawString(4), isBehind: true, keyframes: [{ atMs: 0, y: -80, scaleY: 1.6 }] },
      ],
      ...createSlide({
        from: targetWorld(0, -520),
        to: targetWorld(0, -376),
        arrivalMs: 560,
        departureMs: END_MS,
      }),
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      atMs: 700,
      durationMs: 2200,
      at: targetWorld(0, -376),
      size: 24,
      distance: 56,
    },
    ...[-200, 200].map(x => ({
      ...EFFECTS.risingNotes,
      atMs: HOLD_MS - 200,
      durationMs: 1500,
      at: targetWorld(x, -250),
      spread: 60,
      layer: 'behind' as const,
    })),
  ],
  timeOfDay: [{ atMs: 280, moveMs: 240, holdMs: 2940, value: 'night' }],
  camera: createPushIn({ fromMs: HOLD_MS, toMs: END_MS - 100, zoom: 1.14, y: -200, x: 0 }),
  haptics: [
    { atMs: HOLD_MS, type: 'selection' },
    { atMs: DIP_MS, type: 'success' },
  ],
  sounds: [
    { atMs: HOLD_MS, name: 'strum' },
    { atMs: DIP_MS, name: 'chime' },
  ],
};
