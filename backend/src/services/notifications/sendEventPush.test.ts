import {
  createFriends,
  createMatch,
  sendEvent,
  storeEvent,
  updateUser,
} from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { context, getPushPayloads, getSentPushes, START_TIME_MS } from '../../testing/testContext';
import { deleteEvent } from '../conversations/deleteEvent';
import { markConversationRead } from '../conversations/markConversationRead';
import { processEvent } from '../conversations/processEvent';
import { blockUser } from '../safety/blocks';
import { registerPushToken } from './pushTokens';
import { clearNotification } from './sendEventPush';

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
    { mutedUntil: { ann_bob: START_TIME_MS + 60_000 } },
    { pushToken: null },
    { suspension: { reason: 'spam' } },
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

  it('logs the removal of a token', async () => {
    context.pushSender.sendPush.mockResolvedValue('invalid_token');

    await sendEvent();

    expect(context.logInfo).toHaveBeenCalledWith('removed an invalid ios push token of user bob');
  });

  it('pushes again after a timed mute has ended', async () => {
    await updateUser('bob', { mutedUntil: { ann_bob: START_TIME_MS } });

    await sendEvent();

    expect(getSentPushes()).toHaveLength(1);
  });

  it('leaves the text out for a recipient who turned previews off', async () => {
    await updateUser('bob', { 'notificationSettings.previews': false });

    await sendEvent({ body: 'secret' });

    expect(getSentPushes()).toMatchObject([{ body: 'sent you a message' }]);
  });

  it('pushes to each phone of the recipient', async () => {
    await registerPushToken(context, 'bob', { token: 'second-token', platform: 'android' });

    await sendEvent();

    expect(
      getSentPushes()
        .map(({ token }) => token)
        .sort(),
    ).toEqual(['bob-token', 'second-token']);
  });

  it('announces the newest event if the trigger of an older one runs late', async () => {
    const olderEvent = await storeEvent({ body: 'older' });
    await sendEvent({ clientId: 'event-2', body: 'newer' });

    await processEvent(context, olderEvent);

    expect(getSentPushes().at(-1).body).toBe('newer');
  });

  it('clears the notification of a chat that the user read on another phone', async () => {
    await clearNotification(context, 'bob', { conversationId: 'ann_bob', readUntil: 500 });

    expect(getPushPayloads()).toMatchObject([
      { token: 'bob-token', kind: 'clear', eventTime: 500, badgeCount: 0 },
    ]);
  });

  describe('an unsend', () => {
    const unsend = () =>
      deleteEvent(context, 'ann', { conversationId: 'ann_bob', clientId: 'event-1' });

    it('replaces the notification', async () => {
      await sendEvent({ body: 'secret' });

      await unsend();

      expect(getPushPayloads()[1]).toMatchObject({
        kind: 'replace',
        body: 'unsent a message',
        badgeCount: 0,
      });
    });

    it('keeps the text of a newer message', async () => {
      await sendEvent({ body: 'secret' });
      await sendEvent({ clientId: 'event-2', body: 'newer' });

      await unsend();

      expect(getPushPayloads()[2]).toMatchObject({ kind: 'replace', body: 'newer' });
    });

    it('clears the notification of a chat that was muted since', async () => {
      await sendEvent();
      await updateUser('bob', { mutedConversationIds: ['ann_bob'] });

      await unsend();

      expect(getPushPayloads()[1]).toMatchObject({ kind: 'clear' });
    });

    it('sends nothing for a message that was read', async () => {
      await sendEvent();
      await markConversationRead(context, 'bob', {
        conversationId: 'ann_bob',
        lastReadEventId: 'event-1',
      });

      await unsend();

      expect(getPushPayloads()).toHaveLength(1);
    });

    it('keeps the text out of a trigger that runs later', async () => {
      const event = await storeEvent({ body: 'secret' });
      await unsend();

      await processEvent(context, event);

      expect(JSON.stringify(getPushPayloads())).not.toContain('secret');
    });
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

describe('the badge', () => {
  beforeEach(async () => {
    await createFriends('bob', 'ann', 'cat');
    await sendEvent({ conversationId: 'bob_cat', senderId: 'cat' });
  });

  it('counts the unread events of every chat', async () => {
    await sendEvent();

    expect(getPushPayloads().map(({ badgeCount }) => badgeCount)).toEqual([1, 2]);
  });

  it("leaves out a blocked user's events", async () => {
    await blockUser(context, 'bob', { userId: 'cat' });

    await sendEvent();

    expect(getPushPayloads().at(-1).badgeCount).toBe(1);
  });
});
