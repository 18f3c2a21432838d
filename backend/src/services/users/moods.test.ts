import { createFriends, sendEvent, updateUser } from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { context, advanceTime } from '../../testing/testContext';
import { resolveDeniedEvent } from '../conversations/eventReceipts';
import { setMood } from './moods';

beforeEach(async () => {
  await createFriends('ann', 'bob');
  await updateUser('ann', { mood: 'mood_unhappy' });
});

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

describe('after the 200th change of a day, made by a mood event', () => {
  const LIMIT_ERROR = { code: 'mood_change_limit_reached' };

  beforeEach(async () => {
    await setMood(context, 'ann', { itemId: null });
    await updateUser('ann', { 'moodQuota.usedCount': 199 });
    await sendEvent({ type: 'mood', itemId: 'mood_happy' });
  });

  it('refuses setMood', async () => {
    await expect(setMood(context, 'ann', { itemId: null })).rejects.toMatchObject(LIMIT_ERROR);
  });

  it('gives the reason for a denied mood event', async () => {
    const request = { conversationId: 'ann_bob', clientId: 'denied', moodItemId: 'mood_happy' };

    await expect(resolveDeniedEvent(context, 'ann', request)).rejects.toMatchObject(LIMIT_ERROR);
  });

  it('allows a change after midnight UTC', async () => {
    advanceTime({ hours: 12 });

    await setMood(context, 'ann', { itemId: null });

    expect(await getDocument('users/ann')).toMatchObject({ moodQuota: { usedCount: 1 } });
  });
});
