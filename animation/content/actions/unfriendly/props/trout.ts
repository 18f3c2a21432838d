import type { PropPart } from '../../../../engine/clips/format/clip';
import type { Timing } from '../../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const FIN_COLOR = '#F2784B';
const SCALES = createVerticalGradient('#1F7A78', '#52C2A8', '#EDF7E6');
const MARKING = { stroke: '#1B6765', strokeWidth: 1.5 };

/** The tail is on the left. */
const TROUT_TAIL: Shape[] = [
  {
    type: 'path',
    d: 'M-26 0L-49 -17Q-42 0 -49 17Z',
    fill: FIN_COLOR,
    stroke: FIN_COLOR,
    strokeWidth: 2,
  },
];

export const TROUT_BODY: Shape[] = [
  { type: 'path', d: 'M-12 -12Q-8 -28 10 -16ZM-12 12Q-10 24 2 15Z', fill: FIN_COLOR },
  {
    type: 'path',
    d: 'M-34 -3C-22 -11 -6 -17 10 -17C32 -17 32 17 10 17C-6 17 -22 11 -34 3Z',
    fill: SCALES,
  },
  { type: 'path', d: 'M-18 -4Q-21 -1 -18 2M-9 -8Q-12 -5 -9 -2', ...MARKING },
];

const TROUT_HEAD: Shape[] = [
  {
    type: 'path',
    d: 'M10 -17C28 -18 42 -13 49 -3L41 2L48 6C40 15 26 18 10 17C-10 17 -10 -17 10 -17Z',
    fill: SCALES,
  },
  { type: 'path', d: 'M23 -11Q16 0 23 12M7 -12Q4 -9 7 -6', ...MARKING },
  { type: 'path', d: 'M14 3Q2 -1 -1 9Q8 12 14 3Z', fill: FIN_COLOR },
  { type: 'circle', cx: 33, cy: -6, r: 6, fill: '#FFFFFF' },
  { type: 'circle', cx: 34, cy: -6, r: 2.6, fill: '#22223A' },
];

/** Returns the tail and the head. A keyframe with positive `degrees` bends both downward. */
export function createTroutParts(bends: (Timing & { degrees: number })[]): PropPart[] {
  return [
    {
      art: TROUT_TAIL,
      joint: { x: -0.3, y: 0 },
      isBehind: true,
      keyframes: bends.map(bend => ({ ...bend, degrees: -bend.degrees })),
    },
    { art: TROUT_HEAD, joint: { x: 0.1, y: 0 }, keyframes: bends },
  ];
}
