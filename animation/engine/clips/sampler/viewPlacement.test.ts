import { sampleTestClip } from '../testing/sampleTestClip';
import { getBoneViewPlacement, hasChangedVisibly } from './viewPlacement';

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

it('hides a bone without a width, which Android would draw at full size', () => {
  const frame = { actor: sampleTestClip({}, 0).actors.sender, isInFront: true };

  expect(getBoneViewPlacement(frame, 'thighGusset')).toBeNull();
});
