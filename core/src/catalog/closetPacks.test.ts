import { findItemOfKind } from './catalog';
import { CLOSET_PACKS } from './closetPacks';

describe('CLOSET_PACKS', () => {
  it('has at least 6 packs', () => {
    expect(CLOSET_PACKS.length).toBeGreaterThanOrEqual(6);
  });

  it.each(CLOSET_PACKS)('fills $id with paid Closet items only', ({ packItemIds }) => {
    expect(packItemIds.filter(itemId => !findItemOfKind('closet', itemId)?.price)).toEqual([]);
  });

  it.each(CLOSET_PACKS)('prices $id below the sum of its items', ({ price, packItemIds }) => {
    const itemPrices = packItemIds.map(itemId => findItemOfKind('closet', itemId).price);

    expect(price).toBeLessThan(itemPrices.reduce((sum, itemPrice) => sum + itemPrice));
  });
});
