import { hasChangedVisibly } from './viewPlacement';

const PLACEMENT = { x: 10, y: 20, degrees: 30, scaleX: 1, scaleY: 1, opacity: 1, depth: 5 };

it.each([
  { x: 10.2 },
  { y: 19.8 },
  { degrees: 30.1 },
  { scaleX: -1 },
  { scaleY: 1.002 },
  { opacity: 0.99 },
  { depth: 6 },
])('reports the change %j', change => {
  expect(hasChangedVisibly(PLACEMENT, { ...PLACEMENT, ...change })).toBe(true);
});

it('ignores a change that is smaller than a pixel', () => {
  const change = { x: 10.05, y: 20.05, degrees: 30.05, scaleX: 1.0005, scaleY: 0.9995 };

  expect(hasChangedVisibly(PLACEMENT, { ...PLACEMENT, ...change })).toBe(false);
});
