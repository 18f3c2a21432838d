import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { HAIR_RAMPS, SKIN_RAMPS } from '../ramps';
import { EYELINER, getBrowColor, getMouthLineColor, getMouthLineScale } from './faceColors';

extend([a11yPlugin]);

it.each([
  ['skin_porcelain', 1],
  ['skin_honey', 1],
  ['skin_ebony', 1.35],
])('scales the mouth line on %s by %d', (skinId, expectedScale) => {
  expect(getMouthLineScale(SKIN_RAMPS[skinId])).toBeCloseTo(expectedScale);
});

describe.each(Object.entries(SKIN_RAMPS))('face colors on the light tone of %s', (_id, skin) => {
  it('gives closed eyes a contrast of at least 3', () => {
    expect(colord(EYELINER).contrast(skin.light)).toBeGreaterThanOrEqual(3);
  });

  it('gives the mouth a contrast of at least 3', () => {
    expect(colord(getMouthLineColor(skin)).contrast(skin.light)).toBeGreaterThanOrEqual(3);
  });

  it('gives the brows of every hair color a contrast of at least 3', () => {
    const faintColorIds = Object.entries(HAIR_RAMPS)
      .filter(([, hair]) => colord(getBrowColor({ hair, skin })).contrast(skin.light) < 3)
      .map(([colorId]) => colorId);

    expect(faintColorIds).toEqual([]);
  });
});
