import type { Prop } from '../../../../engine/clips/format/clip';
import { repeatKeyframes } from '../../../../engine/clips/format/timing';
import type { Shape } from '../../../../engine/shapes/shape';

const WOOL = '#EE3A5A';
const FLUTTERING = { fromMs: 600, toMs: 3400, count: 6 };

function drawSegment(topY: number): Shape[] {
  return [
    { type: 'rect', x: -13, y: topY - 4, width: 26, height: 36, rx: 6, fill: WOOL },
    { type: 'rect', x: -13, y: topY + 12, width: 26, height: 6, fill: '#FFF3E0' },
  ];
}

/** A chain of three segments that hangs from y = -44, and trails the hand that holds it. */
export const LOOSE_SCARF: Pick<Prop, 'art' | 'parts' | 'pivot'> = {
  art: drawSegment(-44),
  pivot: { x: 0, y: -0.4 },
  parts: [
    {
      art: drawSegment(-17),
      joint: { x: 0, y: -0.16 },
      keyframes: repeatKeyframes(FLUTTERING, { degrees: 22 }, { degrees: -22 }),
      swing: 1,
      parts: [
        {
          art: [
            ...drawSegment(10),
            { type: 'path', d: 'M-8 41v7M0 41v7M8 41v7', stroke: WOOL, strokeWidth: 4 },
          ],
          joint: { x: 0, y: 0.11 },
          keyframes: repeatKeyframes(FLUTTERING, { degrees: -36 }, { degrees: 36 }),
          swing: 1,
        },
      ],
    },
  ],
};
