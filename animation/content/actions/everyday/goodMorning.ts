import sunImage from '@lobehub/fluent-emoji-3d/assets/1f31e.webp';
import {
  targetPartner,
  targetReceiver,
  targetSelf,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { ALARM_BELLS, ALARM_CLOCK } from './props/alarmClock';
import { NIGHTCAP } from './props/bedding';
import { createRinging, createRingWaves } from './ringing';

const REVEAL_MS = 340;
const RINGING = { fromMs: 860, toMs: 1620, count: 8 };
const WAKE_MS = 1250;
const SILENCE_MS = 1750;
const STRETCH_MS = 2350;
const STOW_MS = 2300;
const CLOCK = { prop: 'clock' };
const CLOCK_FACE = targetSender('leadHand', { y: 62 });

export const GOOD_MORNING: ActionArt = {
  icon: sunImage,
  durationMs: 3400,
  keyMs: WAKE_MS + 200,
  sender: [
    { atMs: REVEAL_MS, pose: REACHING_BEHIND, expression: 'smug', lookAt: 'partner' },
    {
      atMs: 640,
      holdMs: 160,
      advance: 6,
      torsoDegrees: -4,
      leadArm: { reach: targetWorld(-12, -204), handShape: 'grip' },
    },
    {
      atMs: RINGING.fromMs + 80,
      holdMs: 200,
      expression: 'hurt',
      headDegrees: -12,
      rearArm: { reach: targetSelf('rearEar', { y: 6 }), handShape: 'flat' },
    },
    {
      atMs: WAKE_MS + 100,
      holdMs: 600,
      expression: 'happy',
      headDegrees: -6,
      rearArm: ARMS.onHips.rearArm,
    },
    { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'laughing', advance: -14 },
    { atMs: 2540, pose: POSES.wave },
    ...createWaving({ fromMs: 2660, toMs: 3080, count: 2 }),
  ],
  receiver: [
    {
      atMs: 300,
      pose: POSES.sad,
      expression: 'asleep',
      advance: -6,
      headDegrees: 8,
      torsoDegrees: 0,
    },
    { atMs: 720, squash: -0.03 },
    { atMs: WAKE_MS - 170, squash: 0.06 },
    {
      atMs: WAKE_MS,
      ease: 'decelerate',
      holdMs: 140,
      pose: POSES.startled,
      lookAt: CLOCK,
      lift: 40,
      advance: -24,
    },
    {
      atMs: 1560,
      ease: 'accelerate',
      pose: POSES.stand,
      expression: 'sleepy',
      advance: 6,
      squash: 0.06,
      leadArm: POSES.wave.leadArm,
    },
    {
      atMs: SILENCE_MS,
      ease: 'accelerate',
      holdMs: 160,
      squash: 0,
      leadArm: { reach: targetPartner('leadHand', { x: 34, y: 28 }), handShape: 'flat' },
    },
    {
      atMs: STRETCH_MS,
      holdMs: 260,
      pose: ARMS.raised,
      advance: -14,
      squash: -0.08,
      torsoDegrees: -6,
      headDegrees: -8,
    },
    {
      atMs: 2860,
      ease: 'overshoot',
      holdMs: 240,
      pose: POSES.proud,
      expression: 'happy',
      lookAt: 'partner',
    },
  ],
  props: [
    {
      name: CLOCK.prop,
      art: ALARM_CLOCK,
      size: 106,
      pivot: { x: 0, y: -0.44 },
      parts: [
        {
          art: ALARM_BELLS,
          joint: { x: 0, y: 0.12 },
          keyframes: [
            ...repeatKeyframes(RINGING, { degrees: -9 }, { degrees: 9 }),
            { atMs: SILENCE_MS, degrees: 0 },
          ],
        },
      ],
      keyframes: [
        ...createRetrieval(REVEAL_MS, { at: LEAD_HAND, degrees: 20 }),
        { atMs: 760, degrees: -4 },
        ...createRinging(RINGING),
        { atMs: SILENCE_MS, degrees: 0, scale: 1, contact: targetReceiver('leadHand') },
        { atMs: SILENCE_MS + 120, degrees: 18 },
        { atMs: 2080, degrees: -6 },
        ...createStowing(STOW_MS),
      ],
    },
    {
      art: NIGHTCAP,
      worn: { by: 'receiver' },
      size: 200,
      pivot: { x: 0, y: 0.24 },
      rotatesWithBone: true,
      entrance: 'fade',
      exit: 'cut',
      keyframes: [
        { atMs: 240, holdMs: WAKE_MS - 300, at: targetReceiver('headTop', { y: 22 }) },
        { atMs: 1850, ease: 'linear', arc: 80, degrees: 140, at: targetWorld(440, -330) },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.snore,
      atMs: 200,
      durationMs: 600,
      at: targetReceiver('rearEar', { x: -40, y: -30 }),
      size: 44,
      distance: 60,
      lifetimeMs: 600,
    },
    ...[860, 1100, 1340].map(atMs => createRingWaves(atMs, CLOCK_FACE)),
  ],
  timeOfDay: [
    { atMs: 240, value: 'night' },
    { atMs: WAKE_MS + 160, moveMs: 300, holdMs: 2900 - WAKE_MS, value: 'day' },
  ],
  camera: createPushIn({ fromMs: 760, toMs: 1900, zoom: 1.14, x: 20, y: -204 }),
  shakes: [{ atMs: RINGING.fromMs, strength: 3 }],
  haptics: [
    { atMs: RINGING.fromMs, type: 'heavy' },
    { atMs: SILENCE_MS, type: 'light' },
  ],
  sounds: [
    { atMs: RINGING.fromMs, name: 'chime' },
    { atMs: WAKE_MS, name: 'boing' },
    { atMs: SILENCE_MS, name: 'click' },
  ],
};
