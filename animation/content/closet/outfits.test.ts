import { measureShapes } from '../../engine/shapes/measureShapes';
import { listShapes } from '../../engine/shapes/namedShapes';
import { createAvatarArt } from './avatarArt';
import { createFigure } from './avatarLayers';
import { HEADWEAR } from './headwear/headwear';
import { SHOES } from './shoes/shoes';
import { createAvatar, listItemIds } from './testing/avatarFixtures';

const SHIN_GROUND_Y = 54;

function drawParts(slots, colors = {}) {
  return createAvatarArt(createAvatar(slots, colors));
}

describe.each([
  ['headwear', HEADWEAR],
  ['shoes', SHOES],
])('slot %s', (slot, parts) => {
  function listIdsThatChange(firstColors, secondColors) {
    const drawItem = (itemId, colors) =>
      JSON.stringify(parts[itemId](drawParts({}, colors).palette));
    return listItemIds(slot).filter(
      itemId => drawItem(itemId, firstColors) !== drawItem(itemId, secondColors),
    );
  }

  it('draws every item in the color of the slot', () => {
    expect(listIdsThatChange({ [slot]: 'mint' }, { [slot]: 'coral' })).toEqual(listItemIds(slot));
  });

  it('draws no item in the color of the top or bottom', () => {
    expect(
      listIdsThatChange({ top: 'mint', bottom: 'mint' }, { top: 'coral', bottom: 'coral' }),
    ).toEqual([]);
  });
});

it.each(listItemIds('shoes'))('puts the sole of %s on the ground', shoes => {
  const { y, height } = measureShapes(
    listShapes(drawParts({ shoes, bottom: 'bottom_shorts' }).bottom.shin),
  );

  expect(Math.abs(y + height - SHIN_GROUND_Y)).toBeLessThanOrEqual(1.5);
});

it.each(['top_sundress', 'top_sari', 'top_abaya', 'top_coveralls'])(
  'draws the same legs for any bottom under %s',
  top => {
    const { bottom } = drawParts({ top, bottom: 'bottom_jeans' });

    expect(drawParts({ top, bottom: 'bottom_tutu' }).bottom).toEqual(bottom);
  },
);

it.each([
  [{ top: 'top_sundress' }, 'thighGusset'],
  [{ top: 'top_sari' }, 'shinGusset'],
  [{ top: 'top_abaya' }, 'shinGusset'],
  [{ bottom: 'bottom_pencil_skirt' }, 'thighGusset'],
])('joins the legs of %o with a %s', (slots, gussetName) => {
  expect(drawParts(slots).bottom).toHaveProperty(gussetName);
});

it('flares a tutu below the hem of a long top', () => {
  const measureTutu = top =>
    measureShapes(
      createFigure(createAvatar({ top, bottom: 'bottom_tutu' })).layers.find(
        layer => layer.name === 'hips',
      ).shapes,
    );

  expect(measureTutu('top_lab_coat').y).toBeGreaterThan(measureTutu('top_hoodie').y + 19);
});

describe('a shoe on a leg', () => {
  function listShinShapeNames(bottom, shoes) {
    return Object.keys(drawParts({ bottom, shoes }).bottom.shin);
  }

  it('has a sock in a closed shoe', () => {
    expect(listShinShapeNames('bottom_shorts', 'shoes_sneakers')).toContain('sock');
  });

  it('has no sock in a sandal', () => {
    expect(listShinShapeNames('bottom_shorts', 'shoes_sandals')).not.toContain('sock');
  });

  it('is under the cuff of jeans when it is low', () => {
    expect(listShinShapeNames('bottom_jeans', 'shoes_sneakers').at(-1)).toBe('cuff');
  });

  it('covers the cuff of jeans when it is a boot', () => {
    expect(listShinShapeNames('bottom_jeans', 'shoes_boots').at(-1)).toBe('sole');
  });
});

it.each([
  ['white', '#31549B'],
  ['cream', '#31549B'],
  ['navy', '#FFFFFF'],
])('prints on %s cloth in %s', (top, expectedColor) => {
  expect(drawParts({ top: 'top_star_tee' }, { top }).top.torso.star.fill).toBe(expectedColor);
});
