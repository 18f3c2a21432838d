import umbrellaImage from '@lobehub/fluent-emoji-3d/assets/2614.webp';
import type { Effect } from '../../../engine/clips/format/clip';
import { targetPartner, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/impactCues';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { REACHING_BEHIND } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createStowing } from '../../poses/slapstickMoves';
import { createSlide } from '../../props/slide';
import { RAIN_STREAKS, WIDE_UMBRELLA } from '../../props/weather';
import type { ActionArt } from '../actionArt';
import { CLOUD_BANK } from './props/cloudBank';

const REVEAL_MS = 560;
const OPEN_MS = 1100;
const HUDDLE_MS = 1750;
const CLOSE_MS = 2900;
const STOW_MS = 3260;
const GRIP = targetWorld(0, -140);
const RAIN = {
  type: 'fall',
  particles: [RAIN_STREAKS],
  size: 76,
  lifetimeMs: 460,
} satisfies Partial<Effect>;
const NESTLING = { fromMs: 2100, toMs: 2700, count: 1 };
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
    { atMs: REVEAL_MS, pose: REACHING_BEHIND, expression: 'smug', lookAt: 'partner' },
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
      atMs: CLOSE_MS,
      holdMs: 100,
      expression: 'happy',
      lookAt: SKY,
      advance: 24,
      headDegrees: -10,
    },
    { atMs: STOW_MS, pose: REACHING_BEHIND, lookAt: 'partner', advance: 10 },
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
      atMs: CLOSE_MS + 60,
      holdMs: 220,
      pose: POSES.lookUp,
      expression: 'happy',
      lookAt: SKY,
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
      art: WIDE_UMBRELLA,
      size: 500,
      pivot: { x: 0, y: 0.22 },
      keyframes: [
        { atMs: REVEAL_MS, scale: 0.2, scaleX: 0.14, layer: 'behind', at: LEAD_HAND },
        { atMs: OPEN_MS - 240, scale: 0.9, layer: 'held' },
        { atMs: OPEN_MS, moveMs: 140, ease: 'overshoot', scale: 1, scaleX: 1, degrees: 5 },
        { atMs: HUDDLE_MS, degrees: 0 },
        { atMs: CLOSE_MS + 100, moveMs: 160, scale: 0.9, scaleX: 0.14 },
        { ...createStowing(STOW_MS), scale: 0.2 },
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
  camera: createPushIn({ fromMs: HUDDLE_MS, toMs: 2700, zoom: 1.08, y: -226, x: 0 }),
  haptics: [
    { atMs: OPEN_MS, type: 'light' },
    { atMs: HUDDLE_MS, type: 'selection' },
  ],
  sounds: [
    { atMs: 300, name: 'splash' },
    { atMs: OPEN_MS - 100, name: 'whoosh' },
    { atMs: HUDDLE_MS, name: 'chime' },
  ],
};
