import type { Prop, PropPart } from '../../engine/clips/format/clip';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { createVerticalGradient } from '../../engine/shapes/gradients';
import type { Shape } from '../../engine/shapes/shape';
import { transformShapes } from '../../engine/shapes/transforms';
import { drawDrop } from '../effects/particleArt';

const CANDLE_OFFSETS = [-22, 0, 22];

/** The flames of the image cannot go out, so the clip draws the cake with separate flames. */
const UNLIT_CAKE_ART: Shape[] = [
  ...CANDLE_OFFSETS.map((x): Shape => ({
    type: 'rect',
    x: x - 3,
    y: -34,
    width: 6,
    height: 18,
    rx: 2,
    fill: createVerticalGradient('#7FE3F5', '#2FA9DB'),
  })),
  {
    type: 'rect',
    x: -42,
    y: -10,
    width: 84,
    height: 52,
    rx: 7,
    fill: createVerticalGradient('#8A4A2B', '#A85F38', '#7A3E24'),
  },
  { type: 'rect', x: -42, y: 19, width: 84, height: 7, fill: '#FFE9DC' },
  {
    type: 'path',
    d: 'M-44 -10Q-44 -20 -34 -20H34Q44 -20 44 -10V5Q39 15 31 7Q27 3 22 8Q15 15 9 7Q4 2 -1 8Q-8 15 -14 7Q-19 2 -25 8Q-38 17 -44 5Z',
    fill: createVerticalGradient('#FFF3D6', '#FFD9D0'),
  },
  { type: 'path', d: 'M-30 -6l3 -3M17 -2l3 -3', stroke: '#F25CC1', strokeWidth: 3 },
  { type: 'path', d: 'M-1 -11l3 3M31 -10l3 3M-16 -1l3 -2', stroke: '#4DB8FF', strokeWidth: 3 },
  {
    type: 'rect',
    x: -49,
    y: 40,
    width: 98,
    height: 6,
    rx: 3,
    fill: createVerticalGradient('#FFFFFF', '#CFC8E8'),
  },
];

const FLAME_ART: Shape[] = [
  ...drawDrop('#FF9A1F'),
  { type: 'ellipse', cy: 20, rx: 15, ry: 21, fill: '#FFF07A' },
];

/** The flames flicker, bend to `blownDegrees` at `blowMs`, and go out one after another. */
export function createLitCake(blowMs: number, blownDegrees: number): Pick<Prop, 'art' | 'parts'> {
  const flames = CANDLE_OFFSETS.map((x, index): PropPart => ({
    art: [transformShapes({ x, y: -42, scale: 0.17 }, FLAME_ART)],
    joint: { x: x / 100, y: -0.34 },
    keyframes: [
      ...repeatKeyframes(
        { fromMs: 400, toMs: blowMs - 80, count: 5 },
        { degrees: 8, scaleX: 1.3, scaleY: 1.3 },
        { degrees: -8 },
      ),
      { atMs: blowMs + 40, holdMs: 240 - index * 80, degrees: blownDegrees, scaleY: 1.8 },
      { atMs: blowMs + 360 - index * 80, scaleX: 0, scaleY: 0 },
    ],
  }));
  return { art: UNLIT_CAKE_ART, parts: flames };
}
