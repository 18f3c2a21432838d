import rainCloudImage from '@lobehub/fluent-emoji-3d/assets/1f327-fe0f.webp';
import umbrellaImage from '@lobehub/fluent-emoji-3d/assets/2602-fe0f.webp';
import lightningImage from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { createBouncing, createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { PUDDLE, RAIN_STREAKS } from '../../props/weather';
import type { ActionArt } from '../actionArt';
import { STORM_CLOUD } from './props/stormCloud';

const BLOW_MS = 600;
const RAIN_MS = 1050;
const DODGE_MS = 1700;
const CATCH_UP_MS = 2050;
const LIGHTNING_MS = 2500;

const CLOUD_Y = -408;
const DOWNPOUR = {
  ...EFFECTS.rain,
  particles: [RAIN_STREAKS],
  count: 7,
  size: 96,
  distance: 300,
  spread: 150,
  lifetimeMs: 420,
};

export const RAIN_CLOUD: ActionArt = {
  icon: rainCloudImage,
  durationMs: 3500,
  keyMs: LIGHTNING_MS - 40,
  sender: [
    { atMs: 280, pose: POSES.present, expression: 'smug' },
    { atMs: BLOW_MS - 120, torsoDegrees: -12, squash: -0.05 },
    { atMs: BLOW_MS, holdMs: 260, expression: 'kissing', torsoDegrees: 6, squash: 0.03 },
    {
      atMs: 1350,
      holdMs: 1150,
      pose: POSES.proud,
      advance: -70,
      leadArm: { shoulderDegrees: -84, elbowDegrees: -34, layer: 'front' },
    },
    { atMs: LIGHTNING_MS + 140, expression: 'laughing', headDegrees: -10 },
    ...createBouncing({ fromMs: 2720, toMs: 3060, count: 2 }),
  ],
  receiver: [
    { atMs: 940, moveMs: 400, holdMs: 200, pose: POSES.lookUp, advance: -80 },
    { atMs: 1260, holdMs: 140, pose: POSES.cower, expression: 'hurt' },
    { atMs: DODGE_MS, arc: 20, pose: POSES.land, advance: 60 },
    { atMs: 1880, holdMs: 240, pose: POSES.proud },
    {
      atMs: 2320,
      holdMs: LIGHTNING_MS - 2320,
      pose: POSES.drenched,
      expression: 'sad',
      squash: 0.08,
    },
    { atMs: LIGHTNING_MS + 60, pose: POSES.flattened, expression: 'shouting', lift: 16 },
    ...createTrembling({ fromMs: 2600, toMs: 2800, count: 3 }),
    { atMs: 2940, holdMs: 200, pose: POSES.dizzy, squash: 0.06 },
  ],
  props: [
    {
      art: umbrellaImage,
      size: 290,
      pivot: { x: 0, y: 0.42 },
      keyframes: [
        { atMs: 1350, holdMs: 1700, at: targetSender('leadHand'), degrees: -18, layer: 'behind' },
      ],
    },
    {
      art: lightningImage,
      size: 130,
      entrance: 'cut',
      exit: 'fade',
      keyframes: [{ atMs: LIGHTNING_MS, holdMs: 220, at: targetWorld(65, -330) }],
    },
    {
      art: STORM_CLOUD,
      size: 210,
      keyframes: [
        {
          atMs: 280,
          holdMs: BLOW_MS - 280,
          at: targetSender('leadHand', { x: 18, y: -34 }),
          scale: 0.4,
        },
        { atMs: RAIN_MS, arc: 70, ease: 'smooth', at: targetWorld(205, CLOUD_Y), scale: 1 },
        {
          atMs: CATCH_UP_MS,
          moveMs: 240,
          ease: 'overshoot',
          holdMs: 1050,
          at: targetWorld(65, CLOUD_Y),
        },
      ],
    },
    {
      art: PUDDLE,
      size: 250,
      exit: 'fade',
      keyframes: [{ atMs: 2350, holdMs: 800, at: targetWorld(65, 0), layer: 'behind' }],
    },
  ],
  effects: [
    { ...DOWNPOUR, atMs: RAIN_MS, durationMs: 650, at: targetWorld(205, CLOUD_Y + 44) },
    { ...DOWNPOUR, atMs: CATCH_UP_MS, durationMs: 900, at: targetWorld(65, CLOUD_Y + 44) },
  ],
  haptics: [
    { atMs: RAIN_MS, type: 'light' },
    { atMs: LIGHTNING_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: LIGHTNING_MS, strength: 7 }],
};
