import { AppError, findItem, getPairId } from '@poppet/core';
import fc from 'fast-check';
import { createFriends } from '../../testing/fixtures';
import { getCoinBalance, getDocuments, getLedgerSum } from '../../testing/storedData';
import { advanceTime, context } from '../../testing/testContext';
import { consumeGift, sendGift } from '../gifts/gifts';
import { claimDailyReward } from './claimDailyReward';
import { purchaseItem } from './purchaseItem';

const USER_IDS = ['ann', 'bob', 'cat'];

const OPERATIONS = {
  purchase: ({ userId, itemId, clientId }) =>
    purchaseItem(context, userId, { itemId, requestId: clientId }),
  giveToFriend: ({ userId, friendId, ...request }) =>
    sendGift(context, userId, { ...request, giftTo: friendId }),
  giveToSelf: ({ userId, friendId, ...request }) =>
    sendGift(context, userId, { ...request, giftTo: userId }),
  consume: ({ userId, friendId, ...request }) => consumeGift(context, userId, request),
  claimReward: ({ userId }) => claimDailyReward(context, userId, { timeZone: 'UTC' }),
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom('purchase', ...Object.keys(OPERATIONS)),
  memberIds: fc.constantFrom(['ann', 'bob'], ['bob', 'ann'], ['ann', 'cat'], ['cat', 'ann']),
  itemId: fc.constantFrom('gift_candy', 'gift_candy', 'gift_flowers', 'mood_cool'),
  callCount: fc.integer({ min: 1, max: 2 }),
});

async function runStep(
  { operationName, memberIds: [userId, friendId], itemId, callCount },
  clientId,
) {
  const request = {
    userId,
    friendId,
    itemId,
    clientId,
    conversationId: getPairId(userId, friendId),
  };
  advanceTime({ hours: 5 });
  for (let callIndex = 0; callIndex < callCount; callIndex++) {
    await OPERATIONS[operationName](request).catch(error => {
      if (!(error instanceof AppError)) throw error;
    });
  }
}

async function getGiftCounts() {
  const isGift = itemId => findItem(itemId)?.kind === 'gift';
  const ownerships = (await getDocuments('ownership')).filter(({ itemId }) => isGift(itemId));
  const events = [
    ...(await getDocuments('conversations/ann_bob/events')),
    ...(await getDocuments('conversations/ann_cat/events')),
  ];
  return {
    quantities: ownerships.flatMap(({ quantity, readyQuantity }) => [quantity, readyQuantity]),
    purchasedCount: (await getDocuments('coinLedger')).filter(({ refId }) => isGift(refId)).length,
    consumedCount: events.filter(({ type }) => type === 'gift_use').length,
  };
}

it('conserves coins and gifts over a seeded random sequence with retries', async () => {
  await createFriends(...USER_IDS);

  for (const [index, step] of fc
    .sample(stepArbitrary, { seed: 20250310, numRuns: 150 })
    .entries()) {
    await runStep(step, `step-${index}`);
  }

  const balances = await Promise.all(USER_IDS.map(getCoinBalance));
  const { quantities, purchasedCount, consumedCount } = await getGiftCounts();
  expect(balances).toEqual(await Promise.all(USER_IDS.map(getLedgerSum)));
  expect(Math.min(...balances, ...quantities)).toBeGreaterThanOrEqual(0);
  expect(consumedCount).toBeGreaterThan(0);
  expect(quantities.reduce((sum, quantity) => sum + quantity)).toBe(purchasedCount - consumedCount);
});
