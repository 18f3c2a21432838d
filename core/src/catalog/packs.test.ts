import { ITEMS_BY_KIND } from './catalog';
import { CLOSET_PACKS } from './closetPacks';
import { listContainedItems } from './itemLists';
import { THEME_PACKS } from './themePacks';

it('has at least 6 Closet packs', () => {
  expect(CLOSET_PACKS.length).toBeGreaterThanOrEqual(6);
});

it('has at least 6 theme packs', () => {
  expect(THEME_PACKS.length).toBeGreaterThanOrEqual(6);
});

describe.each(ITEMS_BY_KIND.pack)('$id', pack => {
  const items = listContainedItems(pack);

  it('contains only paid catalog items', () => {
    expect(items.filter(({ price }) => price > 0).map(({ id }) => id)).toEqual(pack.packItemIds);
  });

  it('costs less than its items', () => {
    expect(pack.price).toBeLessThan(items.reduce((total, { price }) => total + price, 0));
  });

  it.each(['gift', 'closet'])('does not mix the kind %s with another kind', kind => {
    expect([0, items.length]).toContain(items.filter(item => item.kind === kind).length);
  });
});
