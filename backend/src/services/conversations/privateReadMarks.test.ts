import { createFriends, sendEvent, storeEvent, updateUser } from '../../testing/fixtures';
import { runBeforeNextCommit } from '../../testing/interleaving';
import { getDocument } from '../../testing/storedData';
import { context, getPushPayloads } from '../../testing/testContext';
import { deleteEvent } from './deleteEvent';
import { markConversationRead } from './markConversationRead';
import { processEvent } from './processEvent';
import { updateChatSettings } from './updateChatSettings';

const conversationId = 'ann_bob';
const getConversation = () => getDocument('conversations/ann_bob');
const markRead = lastReadEventId =>
  markConversationRead(context, 'bob', { conversationId, lastReadEventId });
const updateSettings = (change, userId = 'bob') =>
  updateChatSettings(context, userId, { conversationId, ...change });
const setSharing = sharesSeenAndTyping =>
  updateUser('bob', { privacySettings: { sharesSeenAndTyping } });

async function getOwnUnreadCount() {
  const mark = (await getDocument('users/bob')).privateReadMarks?.ann_bob;
  return (await getConversation()).unread.bob - (mark?.readCount ?? 0);
}

beforeEach(async () => {
  await createFriends('ann', 'bob');
  await sendEvent({ clientId: 'event-1' });
  await sendEvent({ clientId: 'event-2' });
});

describe('a reader who does not share Seen', () => {
  beforeEach(() => setSharing(false));

  it('changes nothing that the partner can read', async () => {
    const expected = await getConversation();

    await markRead('event-2');

    expect(await getConversation()).toEqual(expected);
  });

  it.each([
    ['event-1', 1],
    ['event-2', 0],
  ])('has, after reading %s, %i unread', async (eventId, expected) => {
    await markRead(eventId);

    expect(await getOwnUnreadCount()).toBe(expected);
  });

  it('has no unread event when the read precedes the trigger', async () => {
    const event = await storeEvent({ clientId: 'event-3' });
    await markRead('event-3');

    await processEvent(context, event);

    expect(await getOwnUnreadCount()).toBe(0);
  });

  it('counts a new event after a read one is unsent', async () => {
    await markRead('event-2');
    await deleteEvent(context, 'ann', { conversationId, clientId: 'event-1' });

    await sendEvent({ clientId: 'event-3' });

    expect(await getOwnUnreadCount()).toBe(1);
  });

  it('gets a badge without the read events', async () => {
    await updateUser('bob', { pushToken: 'token-1', pushPlatform: 'ios' });
    await markRead('event-2');

    await sendEvent({ clientId: 'event-3' });

    expect(getPushPayloads().at(-1)).toMatchObject({ badgeCount: 1 });
  });

  it('shares the next read after turning Seen on', async () => {
    await markRead('event-1');
    await setSharing(true);

    await markRead('event-2');

    expect((await getConversation()).unread.bob).toBe(0);
    expect((await getDocument('users/bob')).privateReadMarks).toEqual({});
  });
});

describe('updateChatSettings', () => {
  it('keeps the settings that a change does not name', async () => {
    await updateSettings({ isPinned: true });

    await updateSettings({ mute: 'always' });

    expect(await getDocument('users/bob')).toMatchObject({
      chatSettings: { ann_bob: { isPinned: true } },
      mutedConversationIds: ['ann_bob'],
    });
  });

  it('keeps a setting that another request changes before the commit', async () => {
    runBeforeNextCommit(() => updateSettings({ mute: 'always' }));

    await updateSettings({ isPinned: true });

    expect(await getDocument('users/bob')).toMatchObject({
      chatSettings: { ann_bob: { isPinned: true } },
      mutedConversationIds: ['ann_bob'],
    });
  });

  it("replaces a permanent mute with one that ends by the server's clock", async () => {
    await updateSettings({ mute: 'always' });

    await updateSettings({ mute: 'hour' });

    expect(await getDocument('users/bob')).toMatchObject({
      mutedConversationIds: [],
      mutedUntil: { ann_bob: context.getTime().toMillis() + 3_600_000 },
    });
  });

  it('clears the unread count of a deleted chat without telling the partner', async () => {
    const expected = await getConversation();

    await updateSettings({ clearedUntil: expected.lastEventAt.toMillis() });

    expect(await getOwnUnreadCount()).toBe(0);
    expect(await getConversation()).toEqual(expected);
  });

  it('hides no future event', async () => {
    await updateSettings({ clearedUntil: Date.parse('2999-01-01') });

    const { createdAt } = await sendEvent({ clientId: 'event-3' });

    const { clearedUntil } = (await getDocument('users/bob')).chatSettings.ann_bob;
    expect(clearedUntil).toBeLessThan(createdAt.toMillis());
  });

  it('refuses a user who is not a member', async () => {
    await expect(updateSettings({ isPinned: true }, 'cat')).rejects.toMatchObject({
      code: 'conversation_not_found',
    });
  });
});
