import rocketImage from '@lobehub/fluent-emoji-3d/assets/1f680.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling, createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const IGNITION_MS = 700;
const LIFTOFF_MS = 1450;
const LAUNCH_PAD = targetWorld(-4, -10);
const BUTTON_ART: Shape[] = [
  {
    type: 'rect',
    x: -28,
    y: -34,
    width: 56,
    height: 50,
    rx: 20,
    fill: createVerticalGradient('#FF6B7F', '#D81B45'),
  },
  {
    type: 'rect',
    x: -44,
    y: 0,
    width: 88,
    height: 26,
    rx: 8,
    fill: createVerticalGradient('#8F8B9E', '#55506B'),
  },
];

export const ROCKET: GiftArt = {
  image: rocketImage,
  use: {
    durationMs: 3400,
    keyMs: 1850,
    sender: [
      { atMs: 320, expression: 'smug', advance: -50, faceOffsetY: 5 },
      { atMs: 560, ...ARMS.out, ...LEGS.kneeUp },
      {
        atMs: IGNITION_MS,
        ease: 'accelerate',
        holdMs: 120,
        leadLeg: { reach: targetWorld(-122, -34) },
      },
      { atMs: 1060, pose: POSES.duck, expression: 'hurt', torsoDegrees: -6, headDegrees: -4 },
      ...createTrembling({ fromMs: 1120, toMs: 1540, count: 4 }),
      {
        atMs: 1820,
        holdMs: 300,
        pose: POSES.sit,
        expression: 'surprised',
        headDegrees: -10,
        faceOffsetY: -6,
      },
      { atMs: 2440, pose: POSES.wave, expression: 'starstruck', faceOffsetY: -6 },
      ...createWaving({ fromMs: 2580, toMs: 3020, count: 2 }),
    ],
    props: [
      {
        art: BUTTON_ART,
        size: 64,
        pivot: { x: 0, y: 0.26 },
        keyframes: [
          { atMs: 320, layer: 'behind', at: targetWorld(-112, 0) },
          { atMs: IGNITION_MS, moveMs: 50, holdMs: 250, scaleY: 0.7 },
        ],
      },
      {
        art: rocketImage,
        size: 150,
        pivot: { x: -0.32, y: 0.32 },
        keyframes: [
          { atMs: 240, holdMs: 460, degrees: -45, at: LAUNCH_PAD },
          ...repeatKeyframes(
            { fromMs: 760, toMs: 1380, count: 6 },
            { degrees: -48 },
            { degrees: -42 },
          ),
          { atMs: LIFTOFF_MS, degrees: -45 },
          { atMs: 2150, ease: 'accelerate', at: targetWorld(-4, -500) },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.steam,
        atMs: IGNITION_MS,
        durationMs: 1100,
        at: LAUNCH_PAD,
        count: 6,
        size: 64,
        distance: 30,
        spread: 140,
        lifetimeMs: 450,
      },
      {
        ...EFFECTS.steam,
        atMs: 1800,
        durationMs: 350,
        at: LAUNCH_PAD,
        count: 5,
        size: 56,
        distance: 400,
        lifetimeMs: 520,
        layer: 'behind',
      },
      {
        ...EFFECTS.starBurst,
        atMs: 2300,
        at: targetWorld(-4, -400),
        size: 46,
        distance: 110,
        lifetimeMs: 850,
      },
    ],
    haptics: [
      { atMs: IGNITION_MS, type: 'light' },
      { atMs: LIFTOFF_MS, type: 'heavy' },
    ],
    shakes: [
      { atMs: 1000, strength: 4 },
      { atMs: LIFTOFF_MS, strength: 9 },
    ],
  },
};
