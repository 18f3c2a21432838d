import chickImage from '@lobehub/fluent-emoji-3d/assets/1f423.webp';
import eggImage from '@lobehub/fluent-emoji-3d/assets/1f95a.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { drawPetal } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const HATCH_MS = 1650;
const ON_PALM = targetSender('leadHand', { x: 10, y: -6 });
const SHELL_BASE = { x: 0, y: 0.42 };

export const EGG: GiftArt = {
  image: eggImage,
  use: {
    durationMs: 3200,
    keyMs: 2400,
    sender: [
      {
        atMs: 300,
        holdMs: 200,
        expression: 'happy',
        headTurn: 1.2,
        leadArm: positionHand(96, 14, 'open'),
      },
      { atMs: 800, holdMs: 350, expression: 'confused', headDegrees: 12 },
      { atMs: 1400, holdMs: 250, expression: 'scared', headDegrees: -10, ...LEGS.knockKneed },
      {
        atMs: 1800,
        ease: 'decelerate',
        pose: POSES.startled,
        leadArm: positionHand(98, 14, 'open'),
      },
      { atMs: 2150, pose: POSES.adore, leadArm: positionHand(94, 8, 'open') },
      { atMs: 2650, holdMs: 230, expression: 'content', headDegrees: 9 },
    ],
    props: [
      {
        art: eggImage,
        size: 92,
        pivot: SHELL_BASE,
        exit: 'cut',
        keyframes: [
          { atMs: 260, holdMs: 180, at: ON_PALM },
          ...repeatKeyframes(
            { fromMs: 520, toMs: 800, count: 2 },
            { degrees: 14 },
            { degrees: -4 },
          ),
          { atMs: 1080, degrees: 0 },
          ...repeatKeyframes(
            { fromMs: 1140, toMs: 1520, count: 3 },
            { degrees: 20 },
            { degrees: -20 },
          ),
          { atMs: HATCH_MS, degrees: 0, scaleX: 1.25, scaleY: 0.8 },
        ],
      },
      {
        art: chickImage,
        size: 104,
        pivot: SHELL_BASE,
        entrance: 'cut',
        keyframes: [
          { atMs: HATCH_MS, at: ON_PALM },
          { atMs: 1980, arc: 60 },
          ...repeatKeyframes(
            { fromMs: 2160, toMs: 2880, count: 2 },
            { degrees: 10 },
            { degrees: -8 },
          ),
        ],
      },
    ],
    effects: [
      { ...EFFECTS.question, atMs: 650, at: targetWorld(-6, -290), lifetimeMs: 600 },
      {
        type: 'burst',
        particles: [drawPetal('#D9925A')],
        atMs: HATCH_MS,
        at: targetSender('leadHand', { y: -50 }),
        size: 24,
        spinDegrees: 240,
      },
      {
        ...EFFECTS.risingHearts,
        atMs: 2000,
        at: targetWorld(-12, -260),
        spread: 40,
        lifetimeMs: 700,
      },
    ],
    haptics: [{ atMs: HATCH_MS, type: 'success' }],
  },
};
