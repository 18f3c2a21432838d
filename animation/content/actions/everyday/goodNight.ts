import moonImage from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import { targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS } from '../../poses/limbs';
import { FINGER_ON_LIPS } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { createHatFlight, createHatThrow } from '../hatToss';
import {
  ABOVE_BED,
  createBed,
  IN_BED,
  ON_RECEIVER_HEAD,
  QUILT_SIZE,
  WORN_NIGHTCAP,
} from './bedtime';
import { drawQuilt } from './props/bedding';
import { LAMP_LIGHT, PENDANT_LAMP } from './props/lamp';

const BED_MS = 720;
const TUCK_MS = 1250;
const LIGHTS_OUT_MS = 1950;
const TOSS_MS = 2900;
const END_MS = 2960;

const CORD_END = targetWorld(-14, -206);
const CORD_END_PULLED = targetWorld(-14, -176);
const LAMP_OFFSTAGE = targetWorld(-14, -480);

export const GOOD_NIGHT: ActionArt = {
  icon: moonImage,
  durationMs: 3500,
  keyMs: 2450,
  sender: [
    { atMs: 300, holdMs: 200, expression: 'happy', lookAt: 'partner', headDegrees: -6 },
    {
      atMs: 900,
      advance: 36,
      torsoDegrees: 8,
      leadArm: { reach: targetWorld(8, -104), handShape: 'grip' },
    },
    {
      atMs: TUCK_MS,
      holdMs: 120,
      advance: 56,
      torsoDegrees: 10,
      headDegrees: -8,
      leadArm: { reach: targetWorld(50, -124), handShape: 'flat' },
    },
    {
      atMs: LIGHTS_OUT_MS - 240,
      holdMs: 100,
      pose: POSES.lookUp,
      expression: 'happy',
      lookAt: targetWorld(0, -330),
      advance: 0,
      leadArm: { reach: CORD_END, handShape: 'grip' },
    },
    { atMs: LIGHTS_OUT_MS, holdMs: 80, squash: 0.04, leadArm: { reach: CORD_END_PULLED } },
    {
      atMs: 2350,
      holdMs: 100,
      pose: POSES.stand,
      expression: 'kissing',
      lookAt: 'partner',
      torsoDegrees: 5,
      rearArm: FINGER_ON_LIPS,
    },
    { atMs: END_MS, expression: 'content', advance: -36, squash: 0.03 },
  ],
  receiver: [
    {
      atMs: 260,
      holdMs: 60,
      pose: ARMS.raised,
      expression: 'sleepy',
      squash: -0.06,
      headDegrees: -8,
    },
    { atMs: 480, ease: 'decelerate', holdMs: 120, pose: ABOVE_BED },
    {
      atMs: BED_MS + 100,
      ease: 'accelerate',
      holdMs: 160,
      pose: IN_BED,
      lookAt: 'partner',
      advance: -26,
    },
    { atMs: TUCK_MS + 100, holdMs: 500, expression: 'content', squash: 0.04, headDegrees: -4 },
    ...repeatKeyframes(
      { fromMs: 2150, toMs: 2600, count: 1 },
      { expression: 'asleep', torsoDegrees: -18, headDegrees: -12, squash: 0.05 },
      { headDegrees: -9, squash: 0 },
    ),
    ...createHatThrow(TOSS_MS).map(keyframe => ({ ...keyframe, expression: 'sleepy' as const })),
    { atMs: 3120, ease: 'decelerate', holdMs: 120, pose: ABOVE_BED, expression: 'happy' },
  ],
  props: [
    createBed(BED_MS, END_MS),
    {
      art: PENDANT_LAMP,
      size: 320,
      pivot: { x: -0.05, y: 0.47 },
      entrance: 'cut',
      exit: 'cut',
      parts: [{ art: LAMP_LIGHT, keyframes: [{ atMs: LIGHTS_OUT_MS, moveMs: 40, opacity: 0 }] }],
      keyframes: [
        { atMs: TUCK_MS, layer: 'behind', at: LAMP_OFFSTAGE },
        { atMs: 1620, ease: 'decelerate', holdMs: LIGHTS_OUT_MS - 1760, at: CORD_END },
        { atMs: LIGHTS_OUT_MS, holdMs: 80, at: CORD_END_PULLED },
        { atMs: 2560, ease: 'anticipate', at: LAMP_OFFSTAGE },
      ],
    },
    {
      art: drawQuilt('#9C8CFF', '#5A4FE0'),
      size: QUILT_SIZE,
      pivot: { x: -0.48, y: 0 },
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: BED_MS - 340, layer: 'embraced', scaleX: 0.4, at: targetWorld(382, -72) },
        { atMs: BED_MS, ease: 'decelerate', holdMs: 180, at: targetWorld(4, -72) },
        { atMs: TUCK_MS, ease: 'overshoot', holdMs: END_MS - TUCK_MS, scaleX: 1 },
        { atMs: END_MS + 340, ease: 'accelerate', at: targetWorld(382, -72) },
      ],
    },
    {
      ...WORN_NIGHTCAP,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: BED_MS - 100, degrees: 90, at: targetWorld(430, -300) },
        { atMs: 1050, arc: 70, degrees: 0, at: ON_RECEIVER_HEAD },
        ...createHatFlight(TOSS_MS),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.snore,
      atMs: 2150,
      durationMs: 450,
      at: targetReceiver('temple', { x: 40, y: -30 }),
      size: 50,
      distance: 70,
      lifetimeMs: 800,
    },
  ],
  timeOfDay: [
    { atMs: LIGHTS_OUT_MS + 160, moveMs: 160, holdMs: 2600 - LIGHTS_OUT_MS, value: 'night' },
  ],
  camera: createPushIn({ fromMs: 2300, toMs: 2650, zoom: 1.12, x: 36, y: -206 }),
  haptics: [
    { atMs: TUCK_MS, type: 'light' },
    { atMs: LIGHTS_OUT_MS, type: 'selection' },
  ],
  sounds: [
    { atMs: BED_MS, name: 'boing' },
    { atMs: LIGHTS_OUT_MS, name: 'click' },
    { atMs: 2300, name: 'chime' },
  ],
};
