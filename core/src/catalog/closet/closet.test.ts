import { AVATAR_SLOTS } from '../../documents/avatar';
import { findItem, ITEMS_BY_KIND } from '../catalog';
import { DEFAULT_AVATAR } from '../defaults';

const MIN_ITEM_COUNTS = {
  skin: 16,
  eyes: 12,
  nose: 10,
  mouth: 10,
  hair: 28,
  headwear: 20,
  top: 22,
  bottom: 12,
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

  it('has between 45% and 60% free items', () => {
    const freeFraction = freeItems.length / ITEMS_BY_KIND.closet.length;

    expect(freeFraction).toBeGreaterThan(0.45);
    expect(freeFraction).toBeLessThan(0.6);
  });

  it.each(['skin', 'nose'])('has no paid item in slot %s', slot => {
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
  ])('offers %s for free', itemId => {
    expect(findItem(itemId).price).toBe(0);
  });

  it('prices paid items from 20 to 150 coins', () => {
    expect(paidItems.filter(({ price }) => price < 20 || price > 150)).toEqual([]);
  });

  it('offers every item of DEFAULT_AVATAR for free', () => {
    const itemIds = Object.values(DEFAULT_AVATAR.slots).filter(itemId => itemId !== null);

    expect(itemIds.filter(itemId => findItem(itemId).price > 0)).toEqual([]);
  });
});
