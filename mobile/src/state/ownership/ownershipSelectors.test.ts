import { AppError } from '@poppet/core';
import { sendItem } from '../composer/sendThunks';
import { createChatSession, getTimeline } from '../testing/createChatSession';
import { buildOwnership, CONVERSATION_ID, PARTNER_ID, USER_ID } from '../testing/documents';
import { holdNextCall } from '../testing/holdNextCall';
import { selectGiftCount, selectOwnedItemIds } from './ownershipSelectors';

const giveKitten = (giftTo = PARTNER_ID) =>
  sendItem(CONVERSATION_ID, { type: 'gift', itemId: 'gift_kitten', giftTo });
const getKittenCount = session => session.select(selectGiftCount, 'gift_kitten');

function reportSpentKitten(session) {
  const appliedClientIds = [getTimeline(session)[0].clientId];
  session.backend.update({ ownership: [buildOwnership({ quantity: 2, appliedClientIds })] });
}

let session;

beforeEach(async () => {
  session = await createChatSession({
    ownership: [buildOwnership({ quantity: 3 }), buildOwnership({ itemId: 'mood_cool' })],
  });
});

it.each([
  ['mood_happy', true],
  ['mood_cool', true],
  ['place_tokyo', false],
  ['gift_kitten', false],
])('reports %s as owned: %s', (itemId, expected) => {
  expect(session.select(selectOwnedItemIds).has(itemId)).toBe(expected);
});

it('subtracts a gift once if the ownership update arrives before the reply', async () => {
  const reply = holdNextCall(session.backend.endpoints.sendGift);
  await session.dispatch(giveKitten());
  const quantities = new Set([getKittenCount(session).quantity]);
  session.store.subscribe(() => quantities.add(getKittenCount(session).quantity));

  reportSpentKitten(session);
  await reply.release();

  expect([...quantities]).toEqual([2]);
});

it('subtracts a gift once if the reply arrives before the ownership update', async () => {
  await session.dispatch(giveKitten());
  const quantityAfterReply = getKittenCount(session).quantity;

  reportSpentKitten(session);

  expect([quantityAfterReply, getKittenCount(session).quantity]).toEqual([2, 2]);
});

it('returns a refused gift', async () => {
  session.backend.endpoints.sendGift.mockRejectedValue(
    new AppError('conversation_read_only', 'closed'),
  );

  await session.dispatch(giveKitten());

  expect(getKittenCount(session).quantity).toBe(3);
});

it('makes a queued gift to oneself ready to use', async () => {
  session.environment.setOnline(false);

  await session.dispatch(giveKitten(USER_ID));

  expect(getKittenCount(session)).toMatchObject({ quantity: 2, readyQuantity: 1 });
});

it('uses a ready gift first', async () => {
  session.environment.setOnline(false);
  await session.dispatch(giveKitten(USER_ID));

  await session.dispatch(sendItem(CONVERSATION_ID, { type: 'gift_use', itemId: 'gift_kitten' }));

  expect(getKittenCount(session)).toMatchObject({ quantity: 2, readyQuantity: 0 });
});

it('does not queue more gifts than the user has', async () => {
  session.environment.setOnline(false);
  for (let count = 0; count < 3; count++) await session.dispatch(giveKitten());

  await expect(session.dispatch(giveKitten())).rejects.toMatchObject({ code: 'gift_out_of_stock' });
});
