import { createFriends } from '../../testing/fixtures';
import { getCoinBalance, getDocument } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { purchaseItem } from '../coins/purchaseItem';
import { sendGift } from '../gifts/gifts';
import { blockUser } from '../safety/blocks';
import { resolveDeniedEvent } from './eventReceipts';

function resolveEvent(clientId) {
  return resolveDeniedEvent(context, 'ann', { conversationId: 'ann_bob', clientId });
}

const getActivity = () => getDocument('dailyActivity/ann_2025-03-10');

beforeEach(async () => {
  await createFriends('ann', 'bob');
  await blockUser(context, 'bob', { userId: 'ann' });
});

it("counts a repeated event once toward the blocked sender's streak", async () => {
  await resolveEvent('event-1');
  await resolveEvent('event-1');

  expect(await getActivity()).toMatchObject({ eventCount: 1 });
});

it("counts a gift toward the blocked sender's streak", async () => {
  await purchaseItem(context, 'ann', { itemId: 'gift_candy', requestId: 'request-1' });

  await sendGift(context, 'ann', {
    conversationId: 'ann_bob',
    clientId: 'gift-1',
    itemId: 'gift_candy',
    giftTo: 'bob',
  });

  expect(await getActivity()).toMatchObject({ eventCount: 1 });
});

it('pays the blocked sender 5 coins for 20 events', async () => {
  for (let index = 0; index < 20; index++) await resolveEvent(`event-${index}`);

  expect(await getCoinBalance('ann')).toBe(105);
});
