import giftBoxImage from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import type { ImageAsset, Prop } from '../../engine/clips/format/clip';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { EFFECTS } from '../effects/effects';
import { positionHand } from '../poses/hands';
import { LEGS } from '../poses/limbs';
import { POSES } from '../poses/poses';
import { drawRays } from '../props/rays';
import type { Reaction } from './reaction';

const GIFT_SIZE = 124;
const SHAKING = { fromMs: 110, toMs: 440, count: 2 };
const OPEN_MS = 600;
const CATCH_MS = 1120;
const GIFT_ON_PALM = { x: 24, y: -56 };

export const BOX = { art: giftBoxImage, size: 92, exit: 'cut' } as const;
export const BOX_ON_PALM = { x: 14, y: -42 };

/** The owner shakes the box on its palm. The box bursts, and the owner catches the gift. */
export function createUnwrapping(image: ImageAsset, targetOwner: typeof targetSender): Reaction {
  const box = targetOwner('leadHand', BOX_ON_PALM);
  const apex = targetOwner('ground', { x: 140, y: -350 });
  const palm = targetOwner('leadHand', GIFT_ON_PALM);
  const flight: Prop['keyframes'] = [
    { atMs: OPEN_MS, scale: 0.4, at: box },
    { atMs: 880, ease: 'decelerate', scale: 1.2, at: apex },
    { atMs: CATCH_MS, ease: 'accelerate', scale: 1, at: palm },
  ];
  return {
    durationMs: 2100,
    sender: [
      ...repeatKeyframes(
        SHAKING,
        {
          expression: 'confused',
          headDegrees: 7,
          headTurn: 1.2,
          leadArm: positionHand(92, -30, 'open'),
        },
        { headDegrees: 4, leadArm: positionHand(92, -6, 'open') },
      ),
      { atMs: OPEN_MS, expression: 'surprised', squash: 0.08, headDegrees: -4, ...LEGS.bent },
      {
        atMs: 860,
        ease: 'decelerate',
        pose: POSES.cheer,
        expression: 'starstruck',
        advance: -26,
        headDegrees: -12,
        faceOffsetY: -6,
      },
      {
        atMs: CATCH_MS,
        ease: 'accelerate',
        pose: POSES.present,
        advance: -44,
        leadArm: positionHand(114, 0, 'open'),
        squash: 0.08,
        ...LEGS.bent,
      },
      { atMs: 1340, ease: 'overshoot', squash: 0, ...LEGS.straight },
      { atMs: 1620, holdMs: 210, expression: 'loving', headDegrees: 2, ...LEGS.heelUp },
    ],
    props: [
      {
        ...BOX,
        entrance: 'cut',
        keyframes: [
          { atMs: 0, at: box },
          ...repeatKeyframes(SHAKING, { degrees: 13 }, { degrees: -13 }),
          { atMs: 530, degrees: 0, scaleX: 1.25, scaleY: 0.78 },
          { atMs: OPEN_MS, ease: 'accelerate', scaleX: 0.9, scaleY: 1.3 },
        ],
      },
      {
        art: drawRays('#FFD84D'),
        size: 270,
        exit: 'fade',
        entrance: 'cut',
        keyframes: [
          { atMs: OPEN_MS, layer: 'behind', at: box },
          ...flight,
          { atMs: 1830, ease: 'linear', degrees: 50 },
        ],
      },
      {
        art: image,
        size: GIFT_SIZE,
        entrance: 'cut',
        keyframes: [
          ...flight,
          { atMs: 1200, scaleX: 1.12, scaleY: 0.88 },
          { atMs: 1420, ease: 'overshoot', holdMs: 410, scaleX: 1, scaleY: 1 },
        ],
      },
    ],
    effects: [
      { ...EFFECTS.confettiBurst, atMs: OPEN_MS, at: box, distance: 190 },
      { ...EFFECTS.sparkles, atMs: CATCH_MS, at: palm, distance: 76, lifetimeMs: 500 },
    ],
    haptics: [
      { atMs: SHAKING.fromMs, type: 'selection' },
      { atMs: OPEN_MS, type: 'success' },
    ],
  };
}
