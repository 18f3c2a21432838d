import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { HAIR_RAMPS, SKIN_RAMPS } from '../../ramps';
import { EYELINER, getBrowColor, getMouthLineColor } from './faceColors';

extend([a11yPlugin]);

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
