import { createFriends, updateUser } from '../../testing/fixtures';
import { runBeforeNextCommit } from '../../testing/interleaving';
import { getDocument, getDocuments } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { purchaseItem } from '../coins/purchaseItem';
import { deleteEvent } from '../conversations/deleteEvent';
import { processEvent } from '../conversations/processEvent';
import { removeFriend } from '../friendships/friends';
import { reportUser } from '../safety/reportUser';
import { consumeGift, sendGift } from './gifts';

const KITTEN = { conversationId: 'ann_bob', clientId: 'gift-1', itemId: 'gift_kitten' };

const sendKitten = overrides =>
  sendGift(context, 'ann', { ...KITTEN, giftTo: 'bob', ...overrides });
const consumeKitten = userId => consumeGift(context, userId, { ...KITTEN, clientId: 'use-1' });
const getKittens = userId => getDocument(`ownership/${userId}_gift_kitten`);

beforeEach(async () => {
  await createFriends('ann', 'bob', 'cat');
  await purchaseItem(context, 'ann', { itemId: 'gift_kitten', requestId: 'request-1' });
});

describe('sendGift', () => {
  it('moves one gift to the friend', async () => {
    await sendKitten();

    expect(await getKittens('ann')).toMatchObject({
      quantity: 0,
      appliedClientIds: ['request-1', 'gift-1'],
    });
    expect(await getKittens('bob')).toMatchObject({ quantity: 1 });
  });

  it('stores the event and returns its time', async () => {
    const receipt = await sendKitten();

    const event = await getDocument('conversations/ann_bob/events/gift-1');
    expect(event).toMatchObject({ ...KITTEN, type: 'gift', senderId: 'ann', giftTo: 'bob' });
    expect(receipt).toEqual({ createdAt: event.createdAt.toMillis() });
  });

  it('notifies the friend', async () => {
    await sendKitten();

    expect(await getDocuments('users/bob/notifications')).toContainEqual(
      expect.objectContaining({
        type: 'gift',
        itemId: 'gift_kitten',
        target: { screen: 'chat', conversationId: 'ann_bob' },
      }),
    );
  });

  it('makes a gift to oneself ready to use', async () => {
    await sendKitten({ giftTo: 'ann' });

    expect(await getKittens('ann')).toMatchObject({ quantity: 0, readyQuantity: 1 });
  });

  it('refuses to send a gift that is ready to use', async () => {
    await sendKitten({ giftTo: 'ann' });

    await expect(sendKitten({ clientId: 'gift-2' })).rejects.toMatchObject({
      code: 'gift_out_of_stock',
    });
  });

  it.each([
    [{ itemId: 'gift_candy' }, 'gift_out_of_stock'],
    [{ itemId: 'action_poke' }, 'item_not_found'],
    [{ giftTo: 'cat' }, 'invalid_request'],
    [{ conversationId: 'bob_cat' }, 'conversation_not_found'],
  ])('refuses %j with %s', async (overrides, code) => {
    await expect(sendKitten(overrides)).rejects.toMatchObject({ code });
  });

  it('keeps the gift when the conversation is read-only', async () => {
    await removeFriend(context, 'bob', { userId: 'ann' });

    await expect(sendKitten()).rejects.toMatchObject({ code: 'conversation_read_only' });
    expect(await getKittens('ann')).toMatchObject({ quantity: 1 });
  });

  it("keeps the gift when the deletion of the friend's account has started", async () => {
    await updateUser('bob', { deletionStartedAt: context.getTime() });

    await expect(sendKitten()).rejects.toMatchObject({ code: 'conversation_read_only' });
    expect(await getDocuments('ownership')).toMatchObject([{ userId: 'ann', quantity: 1 }]);
  });

  it.each([
    ['ann', 'profile_missing'],
    ['bob', 'conversation_read_only'],
  ])('keeps the gift when the deletion of %s starts before the commit', async (userId, code) => {
    runBeforeNextCommit(() => updateUser(userId, { deletionStartedAt: context.getTime() }));

    await expect(sendKitten()).rejects.toMatchObject({ code });
    expect(await getDocuments('ownership')).toMatchObject([{ userId: 'ann', quantity: 1 }]);
  });

  it('keeps a gift that the friend buys before the commit', async () => {
    runBeforeNextCommit(() =>
      purchaseItem(context, 'bob', { itemId: 'gift_kitten', requestId: 'request-2' }),
    );

    await sendKitten();

    expect(await getKittens('bob')).toMatchObject({ quantity: 2 });
  });

  it("does not change the friend's user document", async () => {
    const friendRef = context.database.users.doc('bob');
    const { updateTime } = await friendRef.get();

    await sendKitten();

    expect((await friendRef.get()).updateTime).toEqual(updateTime);
  });

  it('confirms a delivered gift after the conversation became read-only', async () => {
    const receipt = await sendKitten();
    await removeFriend(context, 'bob', { userId: 'ann' });

    expect(await sendKitten()).toEqual(receipt);
  });

  it('moves one gift for concurrent calls with one clientId', async () => {
    await purchaseItem(context, 'ann', { itemId: 'gift_kitten', requestId: 'request-2' });

    await Promise.all([sendKitten(), sendKitten()]);

    expect(await getDocuments('ownership')).toMatchObject([{ quantity: 1 }, { quantity: 1 }]);
  });

  it('delivers the last kitten to one of two friends', async () => {
    const results = await Promise.allSettled([
      sendKitten(),
      sendKitten({ conversationId: 'ann_cat', clientId: 'gift-2', giftTo: 'cat' }),
    ]);

    expect(results.map(result => result.reason?.code).sort()).toEqual([
      'gift_out_of_stock',
      undefined,
    ]);
    expect(await getDocuments('ownership')).toMatchObject([{ quantity: 0 }, { quantity: 1 }]);
  });
});

describe('the note of a gift', () => {
  const getEvent = () => getDocument('conversations/ann_bob/events/gift-1');
  const removeNote = (userId = 'ann') => deleteEvent(context, userId, KITTEN);
  const reportSender = () => reportUser(context, 'bob', { userId: 'ann', reason: 'spam' });

  it.each([
    ['  for you\n', 'for you'],
    ['   ', null],
    [undefined, null],
    ['a'.repeat(120), 'a'.repeat(120)],
  ])('stores %j as the body %j', async (body, expectedBody) => {
    await sendKitten({ body });

    expect((await getEvent()).body).toBe(expectedBody);
  });

  it('keeps the gift when the note has 121 characters', async () => {
    await expect(sendKitten({ body: 'a'.repeat(121) })).rejects.toMatchObject({
      code: 'gift_note_too_long',
    });
    expect(await getKittens('ann')).toMatchObject({ quantity: 1 });
  });

  it('is part of a report', async () => {
    await sendKitten({ body: 'for you' });

    await reportSender();

    expect(await getDocuments('abuseReports')).toMatchObject([
      { latestEvents: [{ body: 'for you' }] },
    ]);
  });

  it('leaves the event, the search index and the summary when it is removed', async () => {
    await sendKitten({ body: 'for you' });
    await processEvent(context, await getEvent());

    await removeNote();

    const documents = [await getEvent(), await getDocument('conversations/ann_bob')];
    expect(documents).toMatchObject([{ body: null }, { lastEvent: { body: null } }]);
    expect(documents[0].search).toBeUndefined();
  });

  it('leaves the gift with its recipient when it is removed twice', async () => {
    await sendKitten({ body: 'for you' });

    await removeNote();
    await removeNote();

    expect(await getKittens('bob')).toMatchObject({ quantity: 1 });
    expect((await getEvent()).deletedAt).toBeUndefined();
  });

  it('reaches a report after its removal from a match chat', async () => {
    await context.database.conversations.doc('ann_bob').update({ isMatch: true });
    await sendKitten({ body: 'for you' });
    await removeNote();

    await reportSender();

    expect(await getDocuments('abuseReports')).toMatchObject([
      { removedEvents: [{ body: 'for you' }] },
    ]);
  });

  it('cannot be removed by the recipient', async () => {
    await sendKitten({ body: 'for you' });

    await expect(removeNote('bob')).rejects.toMatchObject({ code: 'event_not_deletable' });
  });
});

describe('consumeGift', () => {
  it('consumes a received gift once when the call is repeated', async () => {
    await sendKitten();

    await consumeKitten('bob');
    await consumeKitten('bob');

    expect(await getKittens('bob')).toMatchObject({ quantity: 0, readyQuantity: 0 });
  });

  it('stores a gift_use event', async () => {
    await consumeKitten('ann');

    expect(await getDocuments('conversations/ann_bob/events')).toMatchObject([
      { type: 'gift_use', itemId: 'gift_kitten', giftTo: null },
    ]);
  });

  it('takes a ready gift first', async () => {
    await purchaseItem(context, 'ann', { itemId: 'gift_kitten', requestId: 'request-2' });
    await sendKitten({ giftTo: 'ann' });

    await consumeKitten('ann');

    expect(await getKittens('ann')).toMatchObject({ quantity: 1, readyQuantity: 0 });
  });

  it('refuses a gift that the user does not have', async () => {
    await expect(consumeKitten('bob')).rejects.toMatchObject({ code: 'gift_out_of_stock' });
  });
});

describe('the gift of a card', () => {
  const consumeCardGift = clientId =>
    consumeGift(context, 'bob', { ...KITTEN, clientId, giftId: 'gift-1' });

  beforeEach(async () => {
    await sendKitten();
    await purchaseItem(context, 'bob', { itemId: 'gift_kitten', requestId: 'request-2' });
  });

  it('is no longer held after its use', async () => {
    await consumeCardGift('use-1');

    expect(await getKittens('bob')).toMatchObject({ quantity: 1, receivedGiftIds: [] });
  });

  it('is used once, although a bought gift remains', async () => {
    await consumeCardGift('use-1');

    await expect(consumeCardGift('use-2')).rejects.toMatchObject({ code: 'gift_out_of_stock' });
  });

  it('is the one that a use from the Inventory takes', async () => {
    await consumeKitten('bob');

    expect(await getKittens('bob')).toMatchObject({ quantity: 1, receivedGiftIds: [] });
  });

  it('stays when a bought gift can be sent instead', async () => {
    await sendGift(context, 'bob', { ...KITTEN, clientId: 'gift-2', giftTo: 'ann' });

    expect(await getKittens('bob')).toMatchObject({ quantity: 1, receivedGiftIds: ['gift-1'] });
  });
});
