import { findItem, ITEMS_BY_KIND } from '../catalog/catalog';
import { defineAvatar } from './avatarEdits';
import { upgradeAvatar } from './upgradeAvatar';

function createVersion1Avatar(slots = {}) {
  return {
    slots: {
      skin: 'skin_umber',
      eyes: 'eyes_round',
      nose: 'nose_wide',
      mouth: 'mouth_gap',
      hair: 'hair_locs',
      top: 'top_polo',
      bottom: 'bottom_jeans',
      headwear: null,
      facialHair: 'facial_hair_beard',
      glasses: 'glasses_round',
      ...slots,
    },
    colors: { hair: 'auburn', eyes: 'hazel', top: 'mint', bottom: 'pink' },
  };
}

it('keeps every part and color, and adds a default for each new one', () => {
  const avatar = createVersion1Avatar();

  expect(upgradeAvatar(avatar)).toEqual({
    slots: {
      ...avatar.slots,
      faceShape: 'face_shape_round',
      bodyShape: 'body_shape_average',
      eyebrows: 'eyebrows_soft',
      shoes: 'shoes_sneakers',
      makeup: null,
      earwear: null,
      faceDetails: [],
    },
    colors: {
      ...avatar.colors,
      headwear: null,
      shoes: 'mint',
      facialHair: null,
      glasses: null,
      makeup: null,
    },
  });
});

it.each([
  ['eyes_wise', 'eyebrows_bushy'],
  ['eyes_glam', 'eyebrows_arched'],
  ['eyes_monolid', 'eyebrows_straight'],
])('gives %s its %s', (eyes, expectedId) => {
  expect(upgradeAvatar(createVersion1Avatar({ eyes })).slots.eyebrows).toBe(expectedId);
});

it.each([
  ['bottom_ripped_jeans', 'shoes_boots', 'charcoal'],
  ['bottom_suit_trousers', 'shoes_dress', null],
  ['bottom_long_skirt', 'shoes_flats', 'mint'],
  ['bottom_tutu', 'shoes_ballet', 'pink'],
])('gives %s its %s in the color %s', (bottom, shoesId, colorId) => {
  expect(upgradeAvatar(createVersion1Avatar({ bottom }))).toMatchObject({
    slots: { shoes: shoesId },
    colors: { shoes: colorId },
  });
});

it.each([
  ['headwear_hijab', 'mint'],
  ['headwear_beanie', null],
])('gives %s the color %s', (headwear, expectedId) => {
  expect(upgradeAvatar(createVersion1Avatar({ headwear })).colors.headwear).toBe(expectedId);
});

it('adds only free items, so that the avatar can be saved again', () => {
  const prices = ITEMS_BY_KIND.closet
    .filter(({ slot }) => slot === 'eyes' || slot === 'bottom')
    .map(({ slot, id }) => upgradeAvatar(createVersion1Avatar({ [slot]: id })).slots)
    .flatMap(({ eyebrows, shoes }) => [findItem(eyebrows).price, findItem(shoes).price]);

  expect(new Set(prices)).toEqual(new Set([0]));
});

it('leaves an avatar of the current format unchanged', () => {
  const avatar = defineAvatar({
    slots: { eyes: 'eyes_wise', headwear: 'headwear_hijab', bottom: 'bottom_tutu' },
    colors: { shoes: null },
  });

  expect(upgradeAvatar(avatar)).toEqual(avatar);
});
