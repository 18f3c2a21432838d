import umbrellaImage from '@lobehub/fluent-emoji-3d/assets/2602-fe0f.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const OPEN_MS = 1050;
const RAIN = { ...EFFECTS.rain, atMs: OPEN_MS, size: 24, spread: 50, distance: 290 };

export const UMBRELLA: GiftArt = {
  image: umbrellaImage,
  use: {
    durationMs: 3300,
    keyMs: 1750,
    sender: [
      { atMs: 300, expression: 'confused', advance: -44, faceOffsetY: -6, ...ARMS.shrugging },
      { atMs: 620, holdMs: 160, pose: POSES.sad, squash: 0.07, leadArm: positionHand(64, 20) },
      { atMs: OPEN_MS, holdMs: 220, pose: POSES.pleased, leadArm: positionHand(112, -54) },
      ...repeatKeyframes(
        { fromMs: 1500, toMs: 2750, count: 3 },
        { expression: 'laughing', lift: 0, squash: 0.06, ...LEGS.bent },
        { lift: 16, squash: -0.02, rearArm: ARMS.wide.rearArm, ...LEGS.heelUp },
      ),
      { atMs: 2960, expression: 'content', lift: 0 },
    ],
    props: [
      {
        art: umbrellaImage,
        size: 300,
        pivot: { x: 0, y: 0.36 },
        keyframes: [
          { atMs: 860, scale: 0.7, scaleX: 0.2, degrees: 14, layer: 'behind', at: LEAD_HAND },
          { atMs: 1250, ease: 'overshoot', scale: 1, scaleX: 1, degrees: -26 },
          ...repeatKeyframes(
            { fromMs: 1750, toMs: 2960, count: 2 },
            { degrees: -32 },
            { degrees: -22 },
          ),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.rain,
        durationMs: 750,
        at: targetWorld(-165, -460),
        count: 7,
        size: 26,
        spread: 220,
        distance: 170,
        lifetimeMs: 340,
      },
      { ...RAIN, at: targetWorld(-300, -300) },
      { ...RAIN, at: targetWorld(16, -330), layer: 'behind' },
    ],
    haptics: [{ atMs: OPEN_MS, type: 'light' }],
  },
};
