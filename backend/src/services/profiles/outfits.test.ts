import { defineAvatar, getOutfit } from '@poppet/core';
import { createUser } from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { deleteOutfit, saveOutfit } from './outfits';

const FIVE_COLOR_IDS = ['red', 'navy', 'mint', 'pink', 'sand'];

function createRequest(colorId, top = 'top_hoodie') {
  return { outfit: getOutfit(defineAvatar({ slots: { top }, colors: { top: colorId } })) };
}

async function saveColors(colorIds) {
  for (const colorId of colorIds) await saveOutfit(context, 'ann', createRequest(colorId));
}

async function getSavedColors() {
  const { outfits = [] } = await getDocument('users/ann');
  return outfits.map(({ colors }) => colors.top);
}

beforeEach(() => createUser('ann'));

it('keeps five outfits in the order of saving', async () => {
  await saveColors(FIVE_COLOR_IDS);

  expect(await getSavedColors()).toEqual(['red', 'navy', 'mint', 'pink', 'sand']);
});

it('refuses a sixth outfit', async () => {
  await saveColors(FIVE_COLOR_IDS);

  await expect(saveColors(['black'])).rejects.toMatchObject({ code: 'outfit_limit_reached' });
  expect(await getSavedColors()).toHaveLength(5);
});

it('accepts a repeated request at the limit without a second copy', async () => {
  await saveColors([...FIVE_COLOR_IDS, 'sand']);

  expect(await getSavedColors()).toHaveLength(5);
});

it('keeps both outfits of concurrent requests', async () => {
  await Promise.all([saveColors(['red']), saveColors(['navy'])]);

  expect((await getSavedColors()).sort()).toEqual(['navy', 'red']);
});

it.each([
  ['top_tuxedo', 'item_not_owned'],
  ['hair_bob', 'item_wrong_slot'],
])('refuses %s as the top with %s', async (top, code) => {
  const result = saveOutfit(context, 'ann', createRequest('red', top));

  await expect(result).rejects.toMatchObject({ code });
  expect(await getSavedColors()).toEqual([]);
});

it('deletes only the given outfit', async () => {
  await saveColors(['red', 'navy']);

  await deleteOutfit(context, 'ann', createRequest('red'));

  expect(await getSavedColors()).toEqual(['navy']);
});
