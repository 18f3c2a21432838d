import { DEFAULT_AVATAR, defineAvatar } from '@poppet/core';
import { createUser } from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { purchaseItem } from '../coins/purchaseItem';
import { saveAvatar } from './saveAvatar';

function saveHeadwear(headwear) {
  const avatar = { ...DEFAULT_AVATAR, slots: { ...DEFAULT_AVATAR.slots, headwear } };
  return saveAvatar(context, 'ann', { avatar });
}

beforeEach(() => createUser('ann'));

it('saves an avatar of free items', async () => {
  await saveAvatar(context, 'ann', { avatar: DEFAULT_AVATAR });

  expect(await getDocument('users/ann')).toMatchObject({ avatar: DEFAULT_AVATAR });
});

it('saves a purchased item', async () => {
  await purchaseItem(context, 'ann', { itemId: 'headwear_cat_ears', requestId: 'request-1' });

  await saveHeadwear('headwear_cat_ears');

  expect((await getDocument('users/ann')).avatar.slots.headwear).toBe('headwear_cat_ears');
});

it.each([
  ['headwear_cat_ears', 'item_not_owned'],
  ['hair_curls', 'item_wrong_slot'],
  ['action_poke', 'item_wrong_slot'],
  ['headwear_unknown', 'item_not_found'],
])('refuses %s as headwear with %s', async (itemId, code) => {
  await expect(saveHeadwear(itemId)).rejects.toMatchObject({ code });
  expect(await getDocument('users/ann')).toMatchObject({ avatar: null });
});

it('checks the slot of every face detail', async () => {
  const avatar = defineAvatar({ slots: { faceDetails: ['face_detail_freckles', 'makeup_blush'] } });

  await expect(saveAvatar(context, 'ann', { avatar })).rejects.toMatchObject({
    code: 'item_wrong_slot',
  });
});
