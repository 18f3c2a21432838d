import type { Prop } from '../../../engine/clips/format/clip';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';

const BODY_COLOR = '#F1EDFF';
const EDGE_COLOR = '#B3A6EE';
const FEATURE_COLOR = '#2E2A4D';

const BODY_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-25 10C-31 -22 -20 -46 3 -46C27 -46 33 -22 25 10',
    fill: createVerticalGradient('#FFFFFF', BODY_COLOR),
    stroke: EDGE_COLOR,
    strokeWidth: 1.6,
  },
  { type: 'path', d: 'M-7 -11H-4M22 -11H23.5', stroke: '#FFB3CB', strokeWidth: 4.5 },
  { type: 'ellipse', cx: 2, cy: -22, rx: 4.2, ry: 6.2, fill: FEATURE_COLOR },
  { type: 'ellipse', cx: 18, cy: -22, rx: 3.4, ry: 6, fill: FEATURE_COLOR },
  { type: 'path', d: 'M3.5 -24h0.1M19 -24h0.1', stroke: '#FFFFFF', strokeWidth: 3 },
  { type: 'path', d: 'M3 -10Q11 -7 19 -10C18 5 4 5 3 -10Z', fill: FEATURE_COLOR },
  { type: 'ellipse', cx: 11, cy: -1.5, rx: 4.2, ry: 3, fill: '#FF5C7A' },
];

const TAIL_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-24 2C-26 20 -30 30 -42 36Q-30 43 -20 36Q-20 44 -26 48Q-8 48 -2 37Q1 42 0 46C18 38 25 20 24.5 2Q0 -22 -24 2Z',
    fill: createVerticalGradient(BODY_COLOR, BODY_COLOR, '#CFC4FA'),
    stroke: EDGE_COLOR,
    strokeWidth: 1.6,
  },
];

const ARMS_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-20 -10C-32 -10 -36 -24 -43 -20C-48 -14 -38 6 -20 6ZM22 -10C34 -10 38 -24 45 -20C50 -14 40 6 22 6Z',
    fill: BODY_COLOR,
    stroke: EDGE_COLOR,
    strokeWidth: 1.6,
  },
];

/** Returns a ghost that faces right and waves its arms and tail throughout a loop of `durationMs`. */
export function createGhost(durationMs: number, keyframes: Prop['keyframes']): Prop {
  const waving = { fromMs: durationMs / 16, toMs: durationMs, count: 8 };
  return {
    art: BODY_ART,
    size: 124,
    parts: [
      {
        art: ARMS_ART,
        isBehind: true,
        keyframes: repeatKeyframes(
          waving,
          { degrees: 20, scaleY: 1.2 },
          { degrees: -16, scaleY: 1 },
        ),
      },
      {
        art: TAIL_ART,
        joint: { x: 0, y: 0.08 },
        isBehind: true,
        keyframes: repeatKeyframes(waving, { degrees: -10 }, { degrees: 10 }),
      },
    ],
    keyframes,
  };
}
