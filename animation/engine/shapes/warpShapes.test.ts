import { interpolateKnots } from './interpolateKnots';
import { listOutlinePoints } from './listOutlinePoints';
import { warpShapes } from './warpShapes';

const WIDEN = { key: 'widen', mapPoint: ({ x, y }) => ({ x: 2 * x, y }) };
const BEND = { key: 'bend', mapPoint: ({ x, y }) => ({ x, y: y + x ** 2 / 100 }) };

function warpPath(d, warp, fields = {}) {
  return warpShapes([{ type: 'path', d, ...fields }], warp)[0];
}

it('moves the control points of a curve without splitting it', () => {
  expect(warpPath('M0 0Q20 30 40 0', WIDEN).d).toBe('M0 0Q40 30 80 0');
});

it('bends a long line along the warp', () => {
  const points = listOutlinePoints([warpPath('M-50 0H50', BEND)]);

  expect(points.length).toBeGreaterThan(2);
  expect(Math.max(...points.map(({ x, y }) => Math.abs(y - x ** 2 / 100)))).toBeLessThan(0.5);
});

it('warps a transformed shape in the coordinates of its parent', () => {
  const shape = warpPath('M0 0L5 0', WIDEN, { transform: { x: 10, scaleX: -1 } });

  expect(listOutlinePoints([shape])).toEqual([
    { x: 20, y: 0 },
    { x: 10, y: 0 },
  ]);
});

it('moves a gradient in drawing units with its shape', () => {
  const fill = { type: 'linear', x1: -20, y1: 0, x2: 20, y2: 0, stops: [], isUserSpace: true };

  expect(warpPath('M0 0H5', WIDEN, { fill }).fill).toMatchObject({ x1: -40, x2: 40 });
});

it('interpolates through knots, and is constant outside them', () => {
  const interpolate = interpolateKnots([0, 1], [10, 3], [20, 3]);

  expect([-5, 0, 5, 10, 15, 25].map(interpolate)).toEqual([1, 1, 2, 3, 3, 3]);
});
