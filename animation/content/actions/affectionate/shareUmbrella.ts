import umbrellaImage from '@lobehub/fluent-emoji-3d/assets/2614.webp';
import type { Effect } from '../../../engine/clips/format/clip';
import { targetPartner, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND } from '../../poses/stowing';
import { createSlide } from '../../props/slide';
import { RAIN_STREAKS } from '../../props/weather';
import type { ActionArt } from '../actionArt';
import { createFoldingUmbrella } from '../foldingUmbrella';
import { CLOUD_BANK } from './props/cloudBank';

const REVEAL_MS = 560;
const OPEN_MS = 1100;
const HUDDLE_MS = 1750;
const GUST_MS = 2760;
const UMBRELLA = { prop: 'umbrella' };
const GRIP = targetWorld(0, -140);
const RAIN = {
  type: 'fall',
  particles: [RAIN_STREAKS],
  size: 76,
  lifetimeMs: 460,
} satisfies Partial<Effect>;
const NESTLING = { fromMs: 2100, toMs: 2560, count: 1 };
const SKY = targetWorld(0, -460);

export const SHARE_UMBRELLA: ActionArt = {
  icon: umbrellaImage,
  durationMs: 3500,
  keyMs: 2200,
  sender: [
    {
      atMs: 280,
      holdMs: 80,
      pose: POSES.lookUp,
      lookAt: SKY,
      leadArm: positionHand(70, 10, 'open'),
    },
    { atMs: REVEAL_MS, holdMs: 100, pose: REACHING_BEHIND, expression: 'smug', lookAt: 'partner' },
    {
      atMs: OPEN_MS - 240,
      expression: 'determined',
      advance: 14,
      squash: 0.05,
      leadArm: { reach: GRIP, handShape: 'grip' },
    },
    {
      atMs: OPEN_MS,
      ease: 'overshoot',
      holdMs: 300,
      expression: 'happy',
      advance: 24,
      squash: 0,
      headDegrees: -6,
    },
    { atMs: HUDDLE_MS, advance: 40, rearArm: ARMS.behindBack.rearArm },
    ...repeatKeyframes(
      NESTLING,
      { headDegrees: 2, squash: 0.02 },
      { expression: 'content', headDegrees: 5, squash: 0 },
    ),
    {
      atMs: GUST_MS,
      expression: 'surprised',
      lookAt: UMBRELLA,
      squash: -0.05,
      headDegrees: -10,
      leadArm: positionHand(84, -50, 'grip'),
    },
    { atMs: GUST_MS + 160, holdMs: 120, advance: 24, leadArm: ARMS.raised.leadArm, ...LEGS.heelUp },
    { atMs: 3240, pose: POSES.shrug, expression: 'laughing', lookAt: 'partner', advance: 10 },
  ],
  receiver: [
    { atMs: 300, pose: POSES.cower, expression: 'sad', lookAt: SKY, advance: -50, ...ARMS.crossed },
    ...createTrembling({ fromMs: 380, toMs: OPEN_MS, count: 5 }),
    { atMs: 1280, holdMs: 80, pose: POSES.lookUp, expression: 'surprised' },
    {
      atMs: HUDDLE_MS,
      pose: POSES.stand,
      expression: 'shy',
      lookAt: 'partner',
      advance: 40,
      leadArm: { reach: targetPartner('leadHand', { y: -22 }), handShape: 'grip' },
    },
    ...repeatKeyframes(
      NESTLING,
      { headDegrees: 2, squash: 0.02, ...LEGS.heelUp },
      { expression: 'content', headDegrees: 5, squash: 0 },
    ),
    {
      atMs: GUST_MS + 120,
      holdMs: 320,
      pose: POSES.lookUp,
      expression: 'surprised',
      lookAt: UMBRELLA,
      advance: 6,
      rearArm: { shoulderDegrees: 50, elbowDegrees: 44, handShape: 'open' },
    },
  ],
  props: [
    {
      art: CLOUD_BANK,
      size: 720,
      isLighting: true,
      ...createSlide({
        from: targetWorld(0, -580),
        to: targetWorld(0, -420),
        arrivalMs: 360,
        departureMs: 2700,
      }),
    },
    {
      name: UMBRELLA.prop,
      ...createFoldingUmbrella(OPEN_MS),
      size: 500,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: REVEAL_MS, holdMs: 100, scale: 0.5, degrees: -6, layer: 'behind', at: LEAD_HAND },
        { atMs: OPEN_MS - 240, scale: 1, degrees: 8, layer: 'held' },
        { atMs: OPEN_MS, degrees: 5 },
        { atMs: HUDDLE_MS, degrees: 0 },
        { atMs: GUST_MS, moveMs: 200, degrees: 12 },
        { atMs: 3480, ease: 'linear', degrees: 40, layer: 'behind', at: targetWorld(260, -640) },
      ],
    },
  ],
  effects: [
    {
      ...RAIN,
      atMs: 200,
      durationMs: OPEN_MS - 400,
      at: targetWorld(150, -350),
      count: 5,
      distance: 320,
      spread: 280,
    },
    ...[-268, 268].map(x => ({
      ...RAIN,
      atMs: 300,
      durationMs: 2200,
      at: targetWorld(x, -340),
      count: 5,
      distance: 320,
      spread: 40,
    })),
  ],
  camera: createPushIn({ fromMs: HUDDLE_MS, toMs: 2600, zoom: 1.08, y: -226, x: 0 }),
  haptics: [
    { atMs: OPEN_MS, type: 'light' },
    { atMs: HUDDLE_MS, type: 'selection' },
  ],
  sounds: [
    { atMs: 300, name: 'splash' },
    { atMs: OPEN_MS - 100, name: 'whoosh' },
    { atMs: HUDDLE_MS, name: 'chime' },
    { atMs: GUST_MS, name: 'whoosh' },
  ],
};
