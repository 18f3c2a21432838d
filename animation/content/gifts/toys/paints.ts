import paletteImage from '@lobehub/fluent-emoji-3d/assets/1f3a8.webp';
import brushImage from '@lobehub/fluent-emoji-3d/assets/1f58c-fe0f.webp';
import type { ActorKeyframe, ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetWorld } from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand, REAR_HAND } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import type { GiftArt } from '../giftArt';

const CANVAS = targetWorld(-8, -176);
const STROKE_MS = 520;
const END_MS = 3080;
const EASEL_ART: Shape[] = [
  { type: 'path', d: 'M-4 -47L-20 48M4 -47L20 48M-15 26H15', stroke: '#B9773F', strokeWidth: 3.5 },
  {
    type: 'rect',
    x: -27,
    y: -42,
    width: 54,
    height: 44,
    rx: 2,
    fill: createVerticalGradient('#FFFFFF', '#F0EAF7'),
  },
  { type: 'rect', x: -30, y: 1, width: 60, height: 4, rx: 2, fill: '#9A5C2C' },
];

const RAINBOW_BANDS = ['#FF4F6B', '#FFC83D', '#3D9BF5'].map((color, index) => ({
  color,
  radius: 44 - index * 12,
  startMs: 520 + index * STROKE_MS,
}));

/** Places the hand so that the tip of the brush is at an offset from the center of the rainbow. */
function positionBrush(x: number, y: number): ArmSpec {
  return { reach: targetWorld(CANVAS.x + x - 58, CANVAS.y + y + 52) };
}

export const PAINTS: GiftArt = {
  image: paletteImage,
  use: {
    durationMs: 3400,
    keyMs: 1900,
    sender: [
      {
        atMs: 300,
        expression: 'determined',
        advance: -40,
        headTurn: 1.2,
        leadArm: positionHand(60, 10),
        rearArm: { ...positionHand(-78, 26), bend: 'backward' },
      },
      ...RAINBOW_BANDS.flatMap(({ radius, startMs }): ActorKeyframe[] => [
        { atMs: startMs, torsoDegrees: -4, leadArm: positionBrush(-radius, 0) },
        {
          atMs: startMs + 170,
          ease: 'linear',
          torsoDegrees: 0,
          leadArm: positionBrush(0, -radius),
        },
        { atMs: startMs + 340, ease: 'linear', torsoDegrees: 7, leadArm: positionBrush(radius, 0) },
      ]),
      {
        atMs: 2220,
        holdMs: 160,
        expression: 'confused',
        advance: -60,
        torsoDegrees: -6,
        headDegrees: -8,
        leadArm: positionHand(56, 40),
      },
      {
        atMs: 2620,
        holdMs: 440,
        expression: 'starstruck',
        torsoDegrees: 0,
        headDegrees: 4,
        ...LEGS.heelUp,
      },
    ],
    props: [
      {
        art: EASEL_ART,
        size: 256,
        keyframes: [
          { atMs: 240, layer: 'behind', at: targetWorld(CANVAS.x, -124) },
          { atMs: END_MS },
        ],
      },
      ...RAINBOW_BANDS.map(({ color, radius, startMs }): Prop => ({
        art: [
          {
            type: 'path',
            d: `M${-radius} 22A${radius} ${radius} 0 0 1 ${radius} 22`,
            stroke: color,
            strokeWidth: 11,
          },
        ],
        size: 100,
        pivot: { x: -radius / 100, y: 0 },
        entrance: 'cut',
        keyframes: [
          {
            atMs: startMs,
            scaleX: 0,
            layer: 'behind',
            at: targetWorld(CANVAS.x - radius, CANVAS.y),
          },
          { atMs: startMs + 340, ease: 'linear', scaleX: 1 },
          { atMs: END_MS },
        ],
      })),
      {
        art: paletteImage,
        size: 92,
        pivot: { x: 0.2, y: 0.06 },
        keyframes: [{ atMs: 260, at: REAR_HAND }, { atMs: END_MS }],
      },
      {
        art: brushImage,
        size: 80,
        pivot: { x: 0.2, y: -0.28 },
        keyframes: [{ atMs: 280, degrees: -154, at: LEAD_HAND }, { atMs: END_MS }],
      },
    ],
    effects: [
      { ...EFFECTS.sparkles, atMs: 2350, at: CANVAS, count: 5, distance: 76, lifetimeMs: 500 },
    ],
    haptics: [{ atMs: 2500, type: 'success' }],
  },
};
