import { composePlace } from '../../content/places/drawPlace';
import { PLACE_VARIANTS } from '../../content/places/testing/placeVariants';
import { getScrollVector, sampleAmbientMotion } from './ambientMotion';

const bounds = { x: 0, y: 0, width: 200, height: 100 };

/** Returns the largest change of any property across the instant at which a loop restarts. */
function measureLoopDiscontinuity({ motion, bounds }) {
  const restartMs = motion.periodMs * (3 - (motion.phase ?? 0));
  const before = sampleAmbientMotion(motion, bounds, restartMs - 0.01);
  const after = sampleAmbientMotion(motion, bounds, restartMs + 0.01);
  // A whole tile and a whole turn look the same as no movement.
  const tileOffset = getScrollVector(motion, bounds);
  const turnDegrees = motion.type === 'spin' ? 360 : 0;
  return Math.max(
    Math.abs(after.x + tileOffset.x - before.x),
    Math.abs(after.y + tileOffset.y - before.y),
    Math.abs(after.rotate + turnDegrees - before.rotate),
    Math.abs(after.opacity - before.opacity),
  );
}

describe('sampleAmbientMotion', () => {
  it.each([
    { type: 'drift', property: 'x', expected: 50 },
    { type: 'fall', property: 'y', expected: 25 },
    { type: 'rise', property: 'y', expected: -25 },
    { type: 'spin', property: 'rotate', expected: 90 },
    { type: 'sway', degrees: 6, property: 'rotate', expected: 6 },
    { type: 'bob', distance: 4, property: 'y', expected: 4 },
    { type: 'twinkle', minOpacity: 0.2, property: 'opacity', expected: 0.6 },
  ])(
    'sets $property to $expected after a quarter period of $type',
    ({ property, expected, ...motion }) => {
      const frame = sampleAmbientMotion({ ...motion, periodMs: 1000 }, bounds, 250);

      expect(frame[property]).toBeCloseTo(expected);
    },
  );

  it('starts at the fraction of the period given by phase', () => {
    const frame = sampleAmbientMotion({ type: 'spin', periodMs: 1000, phase: 0.5 }, bounds, 0);

    expect(frame.rotate).toBe(180);
  });

  it.each(PLACE_VARIANTS)(
    'loops seamlessly in $placeId with isNight $isNight',
    ({ placeId, isNight }) => {
      const discontinuities = composePlace(placeId, isNight).sprites.map(measureLoopDiscontinuity);

      expect(Math.max(...discontinuities)).toBeLessThan(0.01);
    },
  );
});
