import dropletsImage from '@lobehub/fluent-emoji-3d/assets/1f4a6.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import {
  createGloating,
  createShakingOff,
  createThrow,
  createThrowGrip,
} from '../../poses/slapstickMoves';
import { PUDDLE } from '../../props/weather';
import type { ActionArt } from '../actionArt';
import { drawSplat } from './props/splat';
import { FILLED_BALLOON } from './props/water';

const THROW_MS = 760;
const CATCH_MS = 1400;
const SWELL_MS = 1800;
const BURST_MS = 2020;
const SHAKE_OFF_MS = 2680;

const ON_PALM = targetReceiver('leadHand', { x: 10, y: -40 });
const CATCH: PoseSpec = {
  leadArm: { shoulderDegrees: -56, elbowDegrees: -40, handShape: 'open' },
  rearArm: ARMS.wide.rearArm,
};

export const WATER_BALLOON: ActionArt = {
  icon: dropletsImage,
  durationMs: 3450,
  keyMs: BURST_MS - 30,
  sender: [
    { atMs: 260, holdMs: 140, pose: POSES.brandish },
    ...createThrow(THROW_MS),
    { atMs: 1300, holdMs: 200, pose: POSES.proud, advance: -30 },
    {
      atMs: SWELL_MS,
      holdMs: 300,
      pose: POSES.leanBack,
      expression: 'teasing',
      ...ARMS.guard,
      ...LEGS.kneeUp,
    },
    ...createGloating(2280, SHAKE_OFF_MS),
    { atMs: 2860, ease: 'decelerate', holdMs: 220, pose: POSES.cower, expression: 'hurt' },
  ],
  receiver: [
    {
      atMs: 900,
      moveMs: 240,
      pose: POSES.lookUp,
      expression: 'scared',
      advance: 24,
      ...ARMS.wide,
    },
    { atMs: CATCH_MS - 60, advance: -40 },
    { atMs: CATCH_MS + 80, pose: CATCH, expression: 'hurt', squash: 0.1, ...LEGS.bent },
    { atMs: 1680, holdMs: 140, pose: CATCH, expression: 'smug', rearArm: ARMS.onHips.rearArm },
    {
      atMs: 1920,
      holdMs: BURST_MS - 1920,
      pose: CATCH,
      expression: 'scared',
      torsoDegrees: -8,
      headDegrees: -8,
      ...LEGS.knockKneed,
    },
    { atMs: BURST_MS + 80, ease: 'decelerate', pose: POSES.recoil },
    { atMs: 2320, holdMs: 280, pose: POSES.drenched },
    ...createShakingOff({ fromMs: SHAKE_OFF_MS, toMs: 3100, count: 3 }),
  ],
  props: [
    {
      art: FILLED_BALLOON,
      size: 80,
      exit: 'cut',
      keyframes: [
        { atMs: 260, holdMs: 140, at: targetSender('leadHand', { x: 10, y: -40 }) },
        ...createThrowGrip(THROW_MS),
        {
          atMs: CATCH_MS,
          arc: 230,
          at: ON_PALM,
          contact: targetReceiver('leadHand'),
          degrees: 360,
        },
        { atMs: CATCH_MS + 80, scaleX: 1.35, scaleY: 0.7 },
        { atMs: SWELL_MS, ease: 'elastic', scaleX: 1, scaleY: 1 },
        { atMs: BURST_MS, at: targetReceiver('leadHand', { x: 34, y: -62 }), scale: 1.7 },
      ],
    },
    {
      art: drawSplat('#A5DFFF', '#3D9BF5'),
      size: 240,
      entrance: 'cut',
      exit: 'fade',
      keyframes: [
        { atMs: BURST_MS, at: ON_PALM, scale: 0.6, opacity: 0.85, layer: 'front' },
        { atMs: BURST_MS + 140, ease: 'decelerate', at: targetReceiver('cheek'), scale: 1 },
      ],
    },
    {
      art: PUDDLE,
      size: 260,
      exit: 'fade',
      keyframes: [
        { atMs: BURST_MS + 240, holdMs: 900, at: targetReceiver('ground'), layer: 'behind' },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.splash,
      atMs: SWELL_MS,
      at: targetReceiver('leadHand', { x: 34, y: -90 }),
      count: 3,
      size: 34,
      distance: 120,
    },
    {
      ...EFFECTS.rain,
      atMs: BURST_MS + 100,
      durationMs: 500,
      at: targetReceiver('forehead'),
      count: 6,
      size: 26,
      distance: 220,
    },
    {
      ...EFFECTS.splash,
      atMs: SHAKE_OFF_MS,
      at: targetReceiver('chin', { x: 40 }),
      size: 34,
      distance: 260,
    },
  ],
  haptics: [
    { atMs: CATCH_MS, type: 'selection' },
    { atMs: BURST_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: BURST_MS, strength: 5 }],
};
