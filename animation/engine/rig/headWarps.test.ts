import { createHeadWarp } from './headWarps';
import { DEFAULT_BUILD } from './proportions';

const { mapPoint } = createHeadWarp(DEFAULT_BUILD.face, 'threeQuarter');

function measureEyeWidth(centerX) {
  return mapPoint({ x: centerX + 13, y: 10 }).x - mapPoint({ x: centerX - 13, y: 10 }).x;
}

it('keeps the width of the near eye in a turn', () => {
  expect(measureEyeWidth(-28)).toBeCloseTo(26);
});

it('narrows the far eye in a turn', () => {
  expect(measureEyeWidth(28)).toBeLessThan(22);
});

it.each([-70, 10, 45, 66])('folds no part of the head at y = %d', y => {
  const xs = Array.from({ length: 100 }, (_, index) => mapPoint({ x: 2 * index - 100, y }).x);

  expect(xs).toEqual([...xs].sort((first, second) => first - second));
});
