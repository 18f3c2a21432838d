import type { Shape } from '../../../../engine/shapes/shape';

/** Returns a straight length of rope along y = 0. */
export function drawRope(fromX: number, toX: number): Shape[] {
  const path = `M${fromX} 0H${toX}`;
  const twistCount = Math.floor(Math.abs(toX - fromX) / 3);
  const twists = Array.from(
    { length: twistCount },
    (_, index) => `M${Math.min(fromX, toX) + index * 3} 1l2 -2`,
  );
  return [
    { type: 'path', d: path, stroke: '#8A5424', strokeWidth: 3 },
    { type: 'path', d: path, stroke: '#E0A862', strokeWidth: 2 },
    { type: 'path', d: twists.join(''), stroke: '#8A5424', strokeWidth: 0.5 },
  ];
}

export const ROPE_FLAG: Shape[] = [
  { type: 'path', d: 'M-4 -1.5H4L0 11Z', fill: '#F5394F', stroke: '#F5394F', strokeWidth: 1 },
];
