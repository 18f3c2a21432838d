import { createFriends, sendEvent } from '../../testing/fixtures';
import { getDocument, getDocuments } from '../../testing/storedData';
import { advanceTime, context, getSentPushes } from '../../testing/testContext';
import { removeFriend } from '../friendships/friends';
import { blockUser } from '../safety/blocks';
import { deleteEvent } from './deleteEvent';
import { editEvent } from './editEvent';
import { setReaction } from './setReaction';

const EVENT_KEY = { conversationId: 'ann_bob', clientId: 'event-1' };

const getEvent = () => getDocument('conversations/ann_bob/events/event-1');
const edit = (body, revision?) => editEvent(context, 'ann', { ...EVENT_KEY, body, revision });
const react = (userId, emoji, revision?) =>
  setReaction(context, userId, { ...EVENT_KEY, emoji, revision });

beforeEach(async () => {
  await createFriends('ann', 'bob');
  await sendEvent({ body: 'helo' });
});

describe('editEvent', () => {
  it('replaces the text in the event, the summary and the notification', async () => {
    await edit('hello');

    expect(await getEvent()).toMatchObject({ body: 'hello', editedAt: context.getTime() });
    expect(await getDocument('conversations/ann_bob')).toMatchObject({
      lastEvent: { body: 'hello' },
      unread: { bob: 1 },
    });
    expect(JSON.stringify(getSentPushes().at(-1))).toContain('hello');
  });

  it('keeps the former text of a match chat for a report', async () => {
    await context.database.conversations.doc('ann_bob').update({ isMatch: true });

    await edit('hello');

    expect(await getDocuments('retainedEvents')).toMatchObject([{ event: { body: 'helo' } }]);
  });

  it('does not bring back an unsent text', async () => {
    await deleteEvent(context, 'ann', EVENT_KEY);

    await edit('hello');

    expect(await getEvent()).toMatchObject({ body: null });
  });

  it('loses a race with an unsend', async () => {
    await Promise.all([edit('hello'), deleteEvent(context, 'ann', EVENT_KEY)]);

    expect(await getEvent()).toMatchObject({ body: null });
    expect(await getDocument('conversations/ann_bob')).toMatchObject({ lastEvent: { body: null } });
  });

  it('ignores an earlier edit that arrives late', async () => {
    await edit('second', 2);

    await edit('first', 1);

    expect(await getEvent()).toMatchObject({ body: 'second' });
  });

  it('refuses an edit after 15 minutes', async () => {
    advanceTime({ minutes: 15, seconds: 1 });

    await expect(edit('hello')).rejects.toMatchObject({ code: 'edit_window_expired' });
  });

  it('accepts a repeat of an applied edit after 15 minutes', async () => {
    await edit('hello', 1);
    advanceTime({ minutes: 20 });

    await expect(edit('hello', 1)).resolves.toBeUndefined();
  });

  it.each([
    ['invalid_request', ' '],
    ['body_too_long', 'a'.repeat(1001)],
  ])('refuses a body with %s', async (code, body) => {
    await expect(edit(body)).rejects.toMatchObject({ code });
  });

  it("refuses the partner's text", async () => {
    const result = editEvent(context, 'bob', { ...EVENT_KEY, body: 'mine now' });

    await expect(result).rejects.toMatchObject({ code: 'event_not_editable' });
  });

  it('gives a blocked sender no error and the blocker no new text', async () => {
    await blockUser(context, 'bob', { userId: 'ann' });

    await edit('hello');

    expect(await getEvent()).toMatchObject({ body: 'helo' });
  });
});

describe('setReaction', () => {
  it('keeps one reaction for each member', async () => {
    await react('bob', '👍');

    await Promise.all([react('ann', '😂'), react('bob', '❤️')]);

    expect((await getEvent()).reactions).toEqual({ ann: '😂', bob: '❤️' });
  });

  it('removes the reaction for null, also if the request that set it arrives late', async () => {
    await react('bob', null, 2);

    await react('bob', '❤️', 1);

    expect((await getEvent()).reactions ?? {}).toEqual({});
  });

  it('neither moves the chat nor counts as unread', async () => {
    const conversation = await getDocument('conversations/ann_bob');

    await react('bob', '❤️');

    expect(await getDocument('conversations/ann_bob')).toEqual(conversation);
  });

  it('is removed by an unsend', async () => {
    await react('bob', '❤️');

    await deleteEvent(context, 'ann', EVENT_KEY);

    expect(await getEvent()).not.toHaveProperty('reactions');
  });

  it('refuses a read-only chat', async () => {
    await removeFriend(context, 'ann', { userId: 'bob' });

    await expect(react('bob', '❤️')).rejects.toMatchObject({ code: 'conversation_read_only' });
  });

  it('refuses a stranger', async () => {
    await expect(react('cat', '❤️')).rejects.toMatchObject({ code: 'conversation_not_found' });
  });
});
