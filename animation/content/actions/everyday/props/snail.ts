import type { Prop } from '../../../../engine/clips/format/clip';
import { repeatKeyframes, type Repetition } from '../../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';

const SKIN = createVerticalGradient('#C8EB7A', '#8FC94A');

const SHELL: Shape[] = [
  { type: 'circle', cx: 10, cy: 8, r: 27, fill: createVerticalGradient('#FFB05C', '#D9702A') },
  {
    type: 'path',
    d: 'M10 8c6 -2 9 8 0 10c-13 2 -16 -17 -2 -20c20 -3 26 22 12 31',
    stroke: '#9C4A1A',
    strokeWidth: 3,
  },
];
const FOOT: Shape[] = [
  { type: 'path', d: 'M-34 24H24Q36 36 49 42H-24Q-36 40 -34 24Z', fill: SKIN },
];
const HEAD: Shape[] = [
  { type: 'rect', x: -41, y: -4, width: 22, height: 42, rx: 11, fill: SKIN },
  { type: 'path', d: 'M-38 10q4 5 9 1', stroke: '#3F6B1E', strokeWidth: 2 },
];
const EYES: Shape[] = [-39, -23].flatMap((cx): Shape[] => [
  { type: 'path', d: `M-30 2L${cx} -20`, stroke: '#B5E066', strokeWidth: 4 },
  { type: 'circle', cx, cy: -22, r: 7, fill: '#FFFFFF' },
  { type: 'circle', cx: cx - 2, cy: -22, r: 3.5, fill: '#35276B' },
]);

/** The snail faces left, and its foot is at y = 42. */
export function createCrawlingSnail(crawling: Repetition): Pick<Prop, 'art' | 'parts' | 'pivot'> {
  return {
    art: SHELL,
    pivot: { x: 0, y: 0.42 },
    parts: [
      {
        art: FOOT,
        joint: { x: -0.3, y: 0.42 },
        isBehind: true,
        keyframes: repeatKeyframes(crawling, { scaleX: 0.82 }, { scaleX: 1.1 }),
      },
      {
        art: HEAD,
        joint: { x: -0.28, y: 0.34 },
        isBehind: true,
        keyframes: repeatKeyframes(crawling, { degrees: 6 }, { degrees: -20 }),
        parts: [
          {
            art: EYES,
            joint: { x: -0.3, y: 0.02 },
            isBehind: true,
            keyframes: repeatKeyframes(crawling, { degrees: -12 }, { degrees: 18 }),
          },
        ],
      },
    ],
  };
}
