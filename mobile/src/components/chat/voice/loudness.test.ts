import { encodeLoudness, getBarLevels, getLoudnessAt } from './loudness';

it.each([[[-160, -37, -21, -5]], [[-160, -52, -36, -20]]])(
  'encodes the levels %j relative to their peak',
  decibels => {
    expect(encodeLoudness(decibels)).toBe('0059');
  },
);

it('does not amplify a silent recording', () => {
  expect(encodeLoudness([-60, -58, -62])).toBe('000');
});

it('encodes at most two minutes', () => {
  expect(encodeLoudness(Array(1203).fill(-20))).toHaveLength(1200);
});

it.each([
  [100, 1],
  [50, 0.5],
  [900, 0],
])('interpolates the loudness at %d ms as %d', (positionMs, expected) => {
  expect(getLoudnessAt('090', positionMs)).toBe(expected);
});

it.each([
  ['009099', [0, 0.5, 1]],
  ['9', [1, 1, 1]],
])('resamples %s to three bars', (loudness, expected) => {
  expect(getBarLevels(loudness, 3)).toEqual(expected);
});
