import { listOutlinePoints } from './listOutlinePoints';
import { transformShapes } from './transforms';

it.each([
  ['M0 0H4V2L1 1Z', { x: 4, y: 2 }],
  ['M0 0Q10 20 20 0', { x: 10, y: 10 }],
  ['M0 0C0 20 20 20 20 0', { x: 10, y: 15 }],
])('samples the path %s at %j', (d, expectedPoint) => {
  expect(listOutlinePoints([{ type: 'path', d }])).toContainEqual(expectedPoint);
});

it('scales, then rotates, then translates the points of a group', () => {
  const group = transformShapes({ x: 5, rotate: 90, scaleX: 2 }, [{ type: 'path', d: 'M10 0' }]);

  expect(listOutlinePoints([group])).toEqual([{ x: expect.closeTo(5), y: expect.closeTo(20) }]);
});
