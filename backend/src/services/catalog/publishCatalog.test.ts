import { CATALOG_ITEMS } from '@poppet/core';
import { getDocument, getDocuments } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { publishCatalog } from './publishCatalog';

beforeEach(() => publishCatalog(context.database));

it('publishes every item under an id that the security rules accept', async () => {
  const itemIds = (await getDocuments('catalog')).map(item => item.id);

  expect(itemIds.filter(id => /^[a-z0-9_]{1,64}$/.test(id))).toHaveLength(CATALOG_ITEMS.length);
});

it('gives an item every catalog field', async () => {
  expect(await getDocument('catalog/place_beach')).toEqual({
    id: 'place_beach',
    kind: 'place',
    slot: null,
    name: 'Beach',
    price: 0,
    packItemIds: [],
    animationUrl: 'poppet://art/place_beach/animation',
    thumbUrl: 'poppet://art/place_beach/thumbnail',
    nightVariantUrl: 'poppet://art/place_beach/night',
    nightChance: 0.3,
  });
});

it('gives the rules the free days of an item', async () => {
  expect(await getDocument('catalog/place_farm')).toMatchObject({
    freeRotation: { index: 1, length: 21 },
  });
});
