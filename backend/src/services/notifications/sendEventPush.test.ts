import {
  createFriends,
  createMatch,
  sendEvent,
  storeEvent,
  updateUser,
} from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { context, getSentPushes } from '../../testing/testContext';
import { processEvent } from '../conversations/processEvent';
import { blockUser } from '../safety/blocks';

describe('between friends', () => {
  beforeEach(() => createFriends('ann', 'bob'));

  it.each([
    [{ body: 'wake up' }, 'wake up'],
    [{ type: 'action', itemId: 'action_poke' }, 'poked you'],
    [{ type: 'gift', itemId: 'gift_kitten', giftTo: 'bob' }, 'sent you a kitten'],
  ])('pushes %j to the recipient as %j', async (event, body) => {
    await sendEvent(event);

    expect(getSentPushes()).toEqual([
      {
        token: 'bob-token',
        title: 'Ann',
        body,
        target: { screen: 'chat', conversationId: 'ann_bob' },
      },
    ]);
  });

  it('truncates a long text between code points', async () => {
    await sendEvent({ body: `a${'🎉'.repeat(400)}` });

    expect(getSentPushes()).toMatchObject([{ body: `a${'🎉'.repeat(199)}…` }]);
  });

  it.each([
    { 'notificationSettings.messages': false },
    { mutedConversationIds: ['ann_bob'] },
    { pushToken: null },
  ])('sends no push to a recipient with %j', async changes => {
    await updateUser('bob', changes);

    await sendEvent();

    expect(getSentPushes()).toEqual([]);
  });

  it('sends no push if the recipient blocks the sender before the trigger runs', async () => {
    const event = await storeEvent();
    await blockUser(context, 'bob', { userId: 'ann' });

    await processEvent(context, event);

    expect(getSentPushes()).toEqual([]);
  });

  it('removes a token that the platform rejects', async () => {
    context.pushSender.sendPush.mockResolvedValue('invalid_token');

    await sendEvent();

    expect(await getDocument('users/bob')).toMatchObject({ pushToken: null, pushPlatform: null });
  });

  it('keeps the event and the token when the push fails', async () => {
    context.pushSender.sendPush.mockRejectedValue(new Error('gateway unavailable'));

    await sendEvent();

    expect(await getDocument('conversations/ann_bob')).toMatchObject({ unread: { bob: 1 } });
    expect(await getDocument('users/bob')).toMatchObject({ pushToken: 'bob-token' });
  });
});

it("never shows a stranger's text", async () => {
  await createMatch('ann', 'bob');

  await sendEvent({ body: 'something rude' });

  expect(getSentPushes()).toMatchObject([{ body: 'sent you a message' }]);
});
