import type { Shape } from '../../../../engine/shapes/shape';

const SEGMENT_COUNT = 48;

/** Returns a rope along a curve. `getPoint` takes a `progress` from 0 to 1. */
function drawRope(getPoint: (progress: number) => { x: number; y: number }): Shape[] {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    getPoint(index / SEGMENT_COUNT),
  ).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  const path = `M${points.join('L')}`;
  const twists = points.map(point => `M${point}m-0.7 0.7l1.4 -1.4`);
  return [
    { type: 'path', d: path, stroke: '#8A5424', strokeWidth: 3 },
    { type: 'path', d: path, stroke: '#E0A862', strokeWidth: 2 },
    { type: 'path', d: twists.join(''), stroke: '#8A5424', strokeWidth: 0.5 },
  ];
}

/** Straight between the hands, with ends that hang down. */
export const TAUT_ROPE = drawRope(progress => {
  const x = (progress - 0.5) * 84;
  return { x, y: Math.max(0, Math.abs(x) - 27) ** 2 / 14 };
});

/** Droops in waves on both sides of the flag. */
export const SLACK_ROPE = drawRope(progress => {
  const x = (progress - 0.5) * 80;
  return { x, y: Math.abs(x) / 6 + 5 * Math.sin(x / 9) ** 2 };
});

/** Three loops that hang from the flag. */
export const COILED_ROPE = drawRope(progress => {
  const angle = progress * 6 * Math.PI;
  const radius = 6 + 5 * progress;
  return { x: 0.8 * radius * Math.sin(angle), y: radius * (1 - Math.cos(angle)) };
});

export const ROPE_FLAG: Shape[] = [
  { type: 'path', d: 'M-4 -1.5H4L0 11Z', fill: '#F5394F', stroke: '#F5394F', strokeWidth: 1 },
];
