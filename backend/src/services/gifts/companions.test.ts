import { createFriends, deleteUser, sendEvent, storeEvent } from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { purchaseItem } from '../coins/purchaseItem';
import { processEvent } from '../conversations/processEvent';
import { removeFriend } from '../friendships/friends';
import { blockUser } from '../safety/blocks';
import { consumeGift } from './gifts';

const KITTEN_USE = { type: 'gift_use', itemId: 'gift_kitten', clientId: 'use-1' };
const PUPPY_USE = { type: 'gift_use', itemId: 'gift_puppy', clientId: 'use-2' };

const getConversation = () => getDocument('conversations/ann_bob');
const getCompanions = async () => (await getConversation()).companions;

beforeEach(() => createFriends('ann', 'bob'));

it('keeps a used pet beside its owner, with the time of the event', async () => {
  const { createdAt } = await sendEvent(KITTEN_USE);

  expect(await getCompanions()).toEqual({ ann: { itemId: 'gift_kitten', usedAt: createdAt } });
});

it('stamps the conversation, so that an app with saved data reads it', async () => {
  const { updatedAt } = await getConversation();

  await sendEvent(KITTEN_USE);

  expect((await getConversation()).updatedAt > updatedAt).toBe(true);
});

it('keeps one companion for each member', async () => {
  await sendEvent(KITTEN_USE);
  await sendEvent({ ...PUPPY_USE, senderId: 'bob' });

  expect(await getCompanions()).toMatchObject({
    ann: { itemId: 'gift_kitten' },
    bob: { itemId: 'gift_puppy' },
  });
});

it.each([
  ['eaten candy', { ...PUPPY_USE, itemId: 'gift_candy' }],
  ['a pet that is only given', { ...PUPPY_USE, type: 'gift', giftTo: 'bob' }],
])('does not replace the companion with %s', async (_description, event) => {
  await sendEvent(KITTEN_USE);

  await sendEvent(event);

  expect(await getCompanions()).toEqual({
    ann: expect.objectContaining({ itemId: 'gift_kitten' }),
  });
});

it('keeps the later pet when the triggers run in reverse order', async () => {
  const kittenUse = await storeEvent(KITTEN_USE);
  await sendEvent(PUPPY_USE);

  await processEvent(context, kittenUse);

  expect((await getCompanions()).ann.itemId).toBe('gift_puppy');
});

it('adds the pet of a lost trigger with the next event', async () => {
  await storeEvent(KITTEN_USE);

  await sendEvent();

  expect((await getCompanions()).ann.itemId).toBe('gift_kitten');
});

it.each([
  ['the removal of a friend', () => removeFriend(context, 'bob', { userId: 'ann' })],
  ['the deletion of an account', () => deleteUser('ann')],
])('deletes the companions on %s', async (_description, closeConversation) => {
  await sendEvent(KITTEN_USE);
  await sendEvent({ ...PUPPY_USE, senderId: 'bob' });

  await closeConversation();

  expect(await getCompanions()).toBeUndefined();
});

it('adds no companion when the trigger runs after a removal', async () => {
  const kittenUse = await storeEvent(KITTEN_USE);
  await removeFriend(context, 'bob', { userId: 'ann' });

  await processEvent(context, kittenUse);

  expect(await getCompanions()).toBeUndefined();
});

it("keeps the companions through a block, and ignores the blocked user's next pet", async () => {
  await sendEvent(KITTEN_USE);
  await purchaseItem(context, 'ann', { itemId: 'gift_puppy', requestId: 'request-1' });
  await blockUser(context, 'bob', { userId: 'ann' });

  await consumeGift(context, 'ann', {
    conversationId: 'ann_bob',
    clientId: 'use-2',
    itemId: 'gift_puppy',
  });
  await sendEvent({ senderId: 'bob' });

  expect((await getCompanions()).ann.itemId).toBe('gift_kitten');
});
