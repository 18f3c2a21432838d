import { listWornSlots } from '../../avatars/avatarEdits';
import { AVATAR_SLOTS } from '../../documents/avatar';
import { AVATAR_COLOR_IDS } from '../../documents/avatarColors';
import { findItem, ITEMS_BY_KIND } from '../catalog';
import { DEFAULT_AVATAR } from '../defaults';

const MIN_ITEM_COUNTS = {
  skin: 48,
  faceShape: 8,
  bodyShape: 5,
  eyebrows: 10,
  faceDetails: 10,
  makeup: 8,
  earwear: 10,
  eyes: 12,
  nose: 10,
  mouth: 10,
  hair: 45,
  headwear: 20,
  top: 40,
  bottom: 12,
  shoes: 12,
  facialHair: 5,
  glasses: 5,
};
const freeItems = ITEMS_BY_KIND.closet.filter(item => item.price === 0);
const paidItems = ITEMS_BY_KIND.closet.filter(item => item.price > 0);

function countItems(items, slot) {
  return items.filter(item => item.slot === slot).length;
}

describe('Closet catalog', () => {
  it.each(Object.entries(MIN_ITEM_COUNTS))(
    'fills slot %s with at least %i items',
    (slot, minCount) => {
      expect(countItems(ITEMS_BY_KIND.closet, slot)).toBeGreaterThanOrEqual(minCount);
    },
  );

  it.each(AVATAR_SLOTS)('has at least 3 free items in slot %s', slot => {
    expect(countItems(freeItems, slot)).toBeGreaterThanOrEqual(3);
  });

  it('has at least 280 items', () => {
    expect(ITEMS_BY_KIND.closet.length).toBeGreaterThanOrEqual(280);
  });

  it.each([
    ['hair', 56],
    ['facialHair', 56],
  ])('offers slot %s in %i colors', (slot, expectedCount) => {
    expect(new Set(AVATAR_COLOR_IDS[slot]).size).toBe(expectedCount);
  });

  it('has at least 60 items to buy', () => {
    expect(paidItems.length).toBeGreaterThanOrEqual(60);
  });

  it.each([
    'skin',
    'faceShape',
    'bodyShape',
    'eyes',
    'eyebrows',
    'nose',
    'mouth',
    'faceDetails',
    'facialHair',
  ])('has no paid item in slot %s', slot => {
    expect(countItems(paidItems, slot)).toBe(0);
  });

  it.each([
    'headwear_hijab',
    'headwear_turban',
    'headwear_kippah',
    'hair_afro',
    'hair_locs',
    'hair_box_braids',
    'hair_cornrows',
    'hair_thinning',
    'hair_bald',
    'makeup_everyday',
    'glasses_square',
    'earwear_hearing_aids',
    'earwear_cochlear_implant',
  ])('offers %s for free', itemId => {
    expect(findItem(itemId).price).toBe(0);
  });

  it('prices paid items from 20 to 150 coins', () => {
    expect(paidItems.filter(({ price }) => price < 20 || price > 150)).toEqual([]);
  });

  it('offers every item of DEFAULT_AVATAR for free', () => {
    const itemIds = listWornSlots(DEFAULT_AVATAR).map(({ itemId }) => itemId);

    expect(itemIds.filter(itemId => findItem(itemId).price > 0)).toEqual([]);
  });
});
