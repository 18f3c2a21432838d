import { createUser } from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { setMood } from './moods';

beforeEach(() => createUser('ann', { mood: 'mood_unhappy' }));

it.each(['mood_happy', null])('sets the mood to %s', async itemId => {
  await setMood(context, 'ann', { itemId });

  expect(await getDocument('users/ann')).toMatchObject({ mood: itemId });
});

it.each([
  ['mood_cool', 'item_not_owned'],
  ['action_poke', 'item_not_found'],
])('refuses %s with %s', async (itemId, code) => {
  await expect(setMood(context, 'ann', { itemId })).rejects.toMatchObject({ code });
});
