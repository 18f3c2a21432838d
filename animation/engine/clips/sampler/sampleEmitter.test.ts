import { EFFECTS } from '../../../content/effects/effects';
import { targetWorld } from '../format/targets';
import { sampleTestClip } from '../testing/sampleTestClip';
import { isSpriteVisible } from './isSpriteVisible';

const PLACEMENT = { at: targetWorld(0, -200), to: targetWorld(100, -200) };

function countVisibleParticles(fields, timeMs) {
  return sampleTestClip(fields, timeMs).sprites.filter(isSpriteVisible).length;
}

it.each(Object.entries(EFFECTS))(
  'shows %s only between its start and the end of the clip',
  (_name, preset) => {
    const effects = [{ ...preset, ...PLACEMENT, atMs: 1500 }];

    const visibility = [1499, 1700, 2000].map(
      timeMs => countVisibleParticles({ effects }, timeMs) > 0,
    );

    expect(visibility).toEqual([false, true, false]);
  },
);

it.each([50, 3_600_050])('shows every particle of a loop at %d ms', timeMs => {
  const effects = [{ ...EFFECTS.risingHearts, ...PLACEMENT, count: 3 }];

  expect(countVisibleParticles({ isLoop: true, effects }, timeMs)).toBe(3);
});
