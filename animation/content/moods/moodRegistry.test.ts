import { compileClip } from '../../engine/clips/compiler/compileClip';
import { sampleClip } from '../../engine/clips/sampler/sampleClip';
import { locateExtremities } from '../../engine/stills/measureStill';
import { loadAllEntries } from '../testing/loadAllEntries';
import { MOOD_ART } from './moodRegistry';

const SAMPLE_INTERVAL_MS = 100;

function sampleMood(mood, timeMs) {
  return sampleClip(compileClip(mood).motion, timeMs, 1);
}

function locateBodyAndProps(mood, timeMs) {
  const frame = sampleMood(mood, timeMs);
  const props = frame.sprites.slice(0, mood.props?.length ?? 0);
  return [...locateExtremities(frame.actors, 'sender'), ...props];
}

it('gives every mood its own badge', () => {
  const icons = Object.values(loadAllEntries(MOOD_ART)).map(({ icon }) => icon);

  expect(new Set(icons).size).toBe(36);
});

describe.each(Object.entries(loadAllEntries(MOOD_ART)))('%s', (_id, mood) => {
  it('stays in its half of the scene', () => {
    const times = Array.from(
      { length: mood.durationMs / SAMPLE_INTERVAL_MS },
      (_, index) => index * SAMPLE_INTERVAL_MS,
    );

    const points = times.flatMap(timeMs => locateBodyAndProps(mood, timeMs));

    expect(Math.max(...points.map(({ x, radius = 0 }) => x + radius))).toBeLessThanOrEqual(0);
  });

  it('ends its loop where it starts', () => {
    const startPoints = locateBodyAndProps(mood, 1);
    const endPoints = locateBodyAndProps(mood, mood.durationMs - 1);

    const distances = startPoints.map(({ x, y }, index) =>
      Math.hypot(x - endPoints[index].x, y - endPoints[index].y),
    );

    expect(Math.max(...distances)).toBeLessThan(1);
  });
});
