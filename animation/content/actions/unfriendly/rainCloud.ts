import rainCloudImage from '@lobehub/fluent-emoji-3d/assets/1f327-fe0f.webp';
import { targetWorld, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import { RAIN_STREAKS, PUDDLE } from '../../props/weather';
import type { ActionArt } from '../actionArt';
import { STORM_CLOUD, LIGHTNING_BOLT } from './props/stormCloud';

const RETRIEVE_MS = 160;
const BLOW_MS = 640;
const RAIN_MS = 1040;
const LIGHTNING_MS = 2000;
const BACKFIRE_MS = 2700;
const CLOUD_Y = -400;
const VICTIM_X = 150;
const SENDER_X = -150;

const DOWNPOUR = {
  ...EFFECTS.rain,
  particles: [RAIN_STREAKS],
  count: 7,
  size: 90,
  distance: 300,
  spread: 150,
  lifetimeMs: 420,
};

export const RAIN_CLOUD: ActionArt = {
  icon: rainCloudImage,
  durationMs: 3500,
  keyMs: 1650,
  sender: [
    { ...createReachBehind(RETRIEVE_MS), lookAt: { prop: 'cloud' } },
    {
      atMs: 360,
      pose: POSES.present,
      expression: 'smug',
      advance: -25,
      leadArm: { shoulderDegrees: -66, elbowDegrees: -26, handShape: 'flat', layer: 'front' },
    },
    { atMs: BLOW_MS - 110, torsoDegrees: -12, squash: -0.05 },
    { atMs: BLOW_MS, holdMs: 260, expression: 'kissing', torsoDegrees: 6, squash: 0.03 },
    { atMs: 1250, holdMs: 480, pose: POSES.proud, lookAt: 'partner', ...ARMS.crossed },
    {
      atMs: LIGHTNING_MS - 100,
      pose: POSES.brandish,
      leadArm: { shoulderDegrees: -110, elbowDegrees: -24, handShape: 'point' },
    },
    { atMs: LIGHTNING_MS, ease: 'accelerate', holdMs: 100, pose: POSES.point },
    { atMs: 2320, holdMs: 140, pose: POSES.laugh },
    { atMs: BACKFIRE_MS, pose: POSES.lookUp, expression: 'scared', lookAt: { prop: 'cloud' } },
    { atMs: 2900, holdMs: 340, pose: POSES.drenched, headTurn: 1 },
  ],
  receiver: [
    { atMs: 460, moveMs: 240, holdMs: 200, expression: 'confused', lookAt: { prop: 'cloud' } },
    { atMs: RAIN_MS, holdMs: 120, pose: POSES.lookUp, advance: -25, leadArm: POSES.offer.leadArm },
    { atMs: 1400, pose: POSES.sad, squash: 0.06, ...ARMS.crossed, ...LEGS.knockKneed },
    ...createTrembling({ fromMs: 1480, toMs: LIGHTNING_MS - 40, count: 4 }),
    {
      atMs: LIGHTNING_MS + 60,
      holdMs: 140,
      pose: POSES.startled,
      expression: 'shouting',
      lift: 8,
      ...ARMS.wide,
    },
    { atMs: 2420, ease: 'accelerate', holdMs: 260, pose: POSES.drenched, headTurn: 1 },
    { atMs: 2960, holdMs: 300, pose: POSES.wave, expression: 'smug', lookAt: 'partner' },
  ],
  props: [
    {
      art: LIGHTNING_BOLT,
      size: 190,
      pivot: { x: 0, y: -0.45 },
      entrance: 'cut',
      exit: 'fade',
      keyframes: [
        {
          atMs: LIGHTNING_MS - 50,
          at: targetWorld(VICTIM_X - 96, CLOUD_Y + 20),
          scaleY: 0.2,
          degrees: -12,
          layer: 'front',
        },
        { atMs: LIGHTNING_MS, holdMs: 220, scaleY: 1.3 },
      ],
    },
    {
      name: 'cloud',
      art: STORM_CLOUD,
      size: 220,
      keyframes: [
        ...createRetrieval(RETRIEVE_MS, {
          at: targetSender('leadHand', { x: 18, y: -30 }),
          scale: 0.4,
          holdMs: BLOW_MS - 360,
          layer: 'front',
        }),
        { atMs: RAIN_MS, arc: 50, ease: 'smooth', at: targetWorld(VICTIM_X, CLOUD_Y), scale: 1 },
        ...repeatKeyframes(
          { fromMs: 1200, toMs: 2300, count: 3 },
          { scaleX: 0.92, scaleY: 1.08 },
          { scaleX: 1.04, scaleY: 0.96 },
        ),
        { atMs: BACKFIRE_MS, holdMs: 400, at: targetWorld(SENDER_X, CLOUD_Y) },
        { atMs: 3380, ease: 'accelerate', at: targetWorld(-480, CLOUD_Y) },
      ],
    },
    {
      art: PUDDLE,
      size: 250,
      exit: 'fade',
      keyframes: [
        { atMs: 1300, at: targetWorld(VICTIM_X, 0), scale: 0.4, layer: 'behind' },
        { atMs: 2200, holdMs: 1000, scale: 1 },
      ],
    },
  ],
  effects: [
    { ...DOWNPOUR, atMs: RAIN_MS, durationMs: 1000, at: targetWorld(VICTIM_X, CLOUD_Y + 44) },
    { ...DOWNPOUR, atMs: BACKFIRE_MS, durationMs: 420, at: targetWorld(SENDER_X, CLOUD_Y + 44) },
  ],
  camera: createPushIn({ fromMs: 1500, toMs: 2200, x: 30, y: -215, zoom: 1.04 }),
  ...createAccentTracks([
    { atMs: BLOW_MS, sound: 'whoosh' },
    { atMs: RAIN_MS, sound: 'splash' },
    { atMs: LIGHTNING_MS, sound: 'zap', impact: 'heavy' },
    { atMs: BACKFIRE_MS, sound: 'splash', impact: 'tap' },
  ]),
};
