import { parsePath } from './parsePath';

function listEnds(path) {
  return parsePath(path).map(({ command, end }) => `${command} ${end.x} ${end.y}`);
}

it.each([
  ['horizontal and vertical lines', 'M1 2H5V7', ['M 1 2', 'L 5 2', 'L 5 7']],
  ['relative commands', 'm1 2l4 0v5', ['M 1 2', 'L 5 2', 'L 5 7']],
  ['repeated commands', 'M1 2 5 2L5 7 6 8', ['M 1 2', 'L 5 2', 'L 5 7', 'L 6 8']],
  ['compact numbers', 'M.5.5L-1-2,1e-7 3', ['M 0.5 0.5', 'L -1 -2', 'L 1e-7 3']],
  ['closed subpaths', 'M1 2H5ZM3 3H4Z', ['M 1 2', 'L 5 2', 'Z 1 2', 'M 3 3', 'L 4 3', 'Z 3 3']],
])('reads %s', (_name, path, expectedEnds) => {
  expect(listEnds(path)).toEqual(expectedEnds);
});

it('converts an arc to cubic curves', () => {
  expect(parsePath('M0 0A5 5 0 0 1 10 0').map(({ command }) => command)).toEqual(['M', 'C', 'C']);
});

it('returns the start and the control point of a curve', () => {
  expect(parsePath('M1 2Q3 4 5 6')[1]).toEqual({
    command: 'Q',
    start: { x: 1, y: 2 },
    control: { x: 3, y: 4 },
    end: { x: 5, y: 6 },
  });
});

it('rejects coordinates without a command', () => {
  expect(() => parsePath('M0 0Z4 4')).toThrow('follows no valid command');
});
