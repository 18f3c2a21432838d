import umbrellaImage from '@lobehub/fluent-emoji-3d/assets/2602-fe0f.webp';
import type { Effect } from '../../../engine/clips/format/clip';
import { targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { Shape } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { createAccentTracks } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawPuff } from '../../effects/particleArt';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createReachBehind, createStowing } from '../../poses/stowing';
import { createSlide } from '../../props/slide';
import { PUDDLE, RAIN_STREAKS } from '../../props/weather';
import type { GiftArt } from '../giftArt';

const OPEN_MS = 1050;
const STOMP_MS = 2450;
const STOW_MS = 3250;
const HOLDING_HIGH = positionHand(100, -54, 'grip');
const RAIN = {
  type: 'fall',
  particles: [RAIN_STREAKS],
  size: 84,
  count: 2,
  spread: 60,
  distance: 380,
  lifetimeMs: 520,
  layer: 'behind',
} satisfies Partial<Effect>;

const RAIN_CLOUDS: Shape[] = [-38, -20, -2, 16, 33].map((x, index) =>
  transformShapes(
    { x, y: index * 0.8, scale: 0.24 },
    drawPuff(index % 2 === 0 ? '#8E96B8' : '#A9B1CE'),
  ),
);

export const UMBRELLA: GiftArt = {
  image: umbrellaImage,
  use: {
    durationMs: 3500,
    keyMs: 1750,
    sender: [
      {
        atMs: 300,
        holdMs: 140,
        pose: POSES.lookUp,
        advance: -40,
        leadArm: positionHand(84, 10, 'flat'),
      },
      { ...createReachBehind(660), expression: 'smug' },
      { atMs: OPEN_MS, holdMs: 160, pose: POSES.pleased, leadArm: HOLDING_HIGH },
      ...repeatKeyframes(
        { fromMs: 1450, toMs: 2200, count: 2 },
        { expression: 'laughing', lift: 0, squash: 0.05, rootDegrees: 3, ...LEGS.bent },
        { lift: 22, squash: -0.02, rootDegrees: -5, rearArm: ARMS.wide.rearArm, ...LEGS.heelUp },
      ),
      {
        atMs: STOMP_MS,
        ease: 'accelerate',
        holdMs: 140,
        pose: POSES.land,
        advance: -10,
        leadArm: HOLDING_HIGH,
      },
      { atMs: 2900, pose: POSES.giggle, lookAt: 'partner', leadArm: HOLDING_HIGH },
      { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'shy' },
    ],
    receiver: [
      { atMs: 400, holdMs: 300, pose: POSES.lookUp, advance: -30 },
      { atMs: 1100, pose: ARMS.crossed, expression: 'sad', lookAt: 'partner', ...LEGS.knockKneed },
      ...createTrembling({ fromMs: 1250, toMs: STOMP_MS, count: 5 }),
      { atMs: STOMP_MS + 160, ease: 'decelerate', holdMs: 140, pose: POSES.recoil },
      { atMs: 3000, holdMs: 260, pose: POSES.drenched, headTurn: 1 },
    ],
    props: [
      {
        art: RAIN_CLOUDS,
        size: 760,
        ...createSlide({
          from: targetWorld(0, -580),
          to: targetWorld(0, -432),
          arrivalMs: 360,
          departureMs: 2800,
        }),
      },
      {
        art: PUDDLE,
        size: 230,
        entrance: 'fade',
        exit: 'fade',
        keyframes: [
          { atMs: 300, scale: 0.2, layer: 'behind', at: targetWorld(-90, 0) },
          { atMs: 1500, holdMs: STOMP_MS - 1500, scale: 1 },
          { atMs: 3100, scale: 0.3 },
        ],
      },
      {
        art: umbrellaImage,
        size: 300,
        pivot: { x: 0, y: 0.36 },
        keyframes: [
          { atMs: 660, scale: 0.3, scaleX: 0.2, degrees: 30, layer: 'behind', at: LEAD_HAND },
          { atMs: 900, scale: 0.8, degrees: 10 },
          { atMs: 1200, ease: 'overshoot', scale: 1, scaleX: 1, degrees: -22 },
          ...repeatKeyframes(
            { fromMs: 1700, toMs: 2750, count: 2 },
            { degrees: -28 },
            { degrees: -18 },
          ),
          { atMs: 3000, scale: 0.8, scaleX: 0.2, degrees: 10 },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      { ...RAIN, durationMs: 2300, at: targetWorld(-300, -440) },
      { ...RAIN, durationMs: 2300, at: targetWorld(170, -440), count: 5, spread: 300 },
      {
        ...EFFECTS.waterStream,
        atMs: STOMP_MS,
        durationMs: 200,
        at: targetWorld(-70, -10),
        to: targetReceiver('chin'),
        size: 36,
        distance: 80,
        spread: 70,
        lifetimeMs: 260,
      },
    ],
    ...createAccentTracks([
      { atMs: OPEN_MS, sound: 'pop', impact: 'tap' },
      { atMs: STOMP_MS, sound: 'splash', impact: 'light' },
    ]),
  },
};
