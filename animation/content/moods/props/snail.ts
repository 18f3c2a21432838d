import type { Prop } from '../../../engine/clips/format/clip';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';

const SKIN_COLOR = '#8FCB6B';

const BODY_ART: Shape[] = [
  { type: 'path', d: 'M-48 40Q-36 24 -10 24H26Q38 26 36 40Z', fill: SKIN_COLOR },
  { type: 'circle', cx: -10, cy: 4, r: 28, fill: createVerticalGradient('#FFB45C', '#D9692B') },
  {
    type: 'path',
    d: 'M-10 4Q-2 2 -3 10T-16 14T-22 -4T0 -12T11 14',
    stroke: '#A8481C',
    strokeWidth: 3.5,
  },
];

function drawEye(cx: number): Shape[] {
  return [
    { type: 'circle', cx, cy: -22, r: 6.5, fill: '#FFFFFF' },
    { type: 'circle', cx: cx + 2, cy: -21, r: 3.2, fill: '#2B2547' },
  ];
}

const HEAD_ART: Shape[] = [
  { type: 'path', d: 'M25 30L31 6', stroke: SKIN_COLOR, strokeWidth: 19 },
  { type: 'path', d: 'M28 2L25 -18M35 2L41 -18', stroke: SKIN_COLOR, strokeWidth: 4 },
  { type: 'path', d: 'M30 10Q34 14 38 9', stroke: '#3F6B2A', strokeWidth: 2 },
  ...[25, 41].flatMap(drawEye),
];

/** Returns a snail that faces right and stretches its neck throughout a loop of `durationMs`. */
export function createSnail(durationMs: number, keyframes: Prop['keyframes']): Prop {
  return {
    art: BODY_ART,
    size: 76,
    pivot: { x: 0, y: 0.4 },
    parts: [
      {
        art: HEAD_ART,
        joint: { x: 0.25, y: 0.3 },
        keyframes: repeatKeyframes(
          { fromMs: durationMs / 8, toMs: durationMs, count: 4 },
          { degrees: 24, scaleY: 1.15 },
          { degrees: 0, scaleY: 1 },
        ),
      },
    ],
    keyframes,
  };
}
