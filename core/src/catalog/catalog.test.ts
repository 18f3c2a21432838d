import { CATALOG_ITEMS, ITEMS_BY_KIND } from './catalog';

describe('the catalog', () => {
  it('has unique ids', () => {
    expect(new Set(CATALOG_ITEMS.map(({ id }) => id)).size).toBe(CATALOG_ITEMS.length);
  });

  it.each([
    [70, 'action'],
    [36, 'mood'],
  ])('has at least %i items of the kind %s', (expectedCount, kind) => {
    expect(ITEMS_BY_KIND[kind].length).toBeGreaterThanOrEqual(expectedCount);
  });

  it.each([
    [20, 'action'],
    [10, 'mood'],
  ])('has %i free items of the kind %s', (expectedCount, kind) => {
    expect(ITEMS_BY_KIND[kind].filter(({ price }) => price === 0)).toHaveLength(expectedCount);
  });

  it('prices every paid item that is not a gift from 20 to 150 coins', () => {
    const paidItems = CATALOG_ITEMS.filter(({ kind, price }) => kind !== 'gift' && price > 0);

    expect(paidItems.filter(({ price }) => price < 20 || price > 150)).toEqual([]);
  });

  it('names the receiver in the sentence of every action', () => {
    expect(
      ITEMS_BY_KIND.action.filter(({ sentence }) => !/\{receiver('s)?\}/.test(sentence)),
    ).toEqual([]);
  });
});
