import { createFriends, sendEvent, storeEvent } from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { advanceTime, context, START_TIME_MS } from '../../testing/testContext';
import { removeFriend } from '../friendships/friends';
import { blockUser } from '../safety/blocks';
import { resolveDeniedEvent } from './eventReceipts';

function resolveEvent(userId = 'ann') {
  return resolveDeniedEvent(context, userId, { conversationId: 'ann_bob', clientId: 'event-1' });
}

beforeEach(() => createFriends('ann', 'bob'));

it('returns the stored time of a duplicate, even in a read-only conversation', async () => {
  await storeEvent();
  advanceTime({ hours: 1 });
  await removeFriend(context, 'bob', { userId: 'ann' });

  expect(await resolveEvent()).toEqual({ createdAt: Date.parse('2025-03-10T12:00:01Z') });
});

it('returns the current time to a blocked sender', async () => {
  await blockUser(context, 'bob', { userId: 'ann' });

  expect(await resolveEvent()).toEqual({ createdAt: START_TIME_MS });
});

describe('a mood event', () => {
  const REQUEST = { conversationId: 'ann_bob', clientId: 'event-1', moodItemId: 'mood_happy' };

  it("sets a blocked sender's mood", async () => {
    await blockUser(context, 'bob', { userId: 'ann' });

    await resolveDeniedEvent(context, 'ann', REQUEST);

    expect(await getDocument('users/ann')).toMatchObject({ mood: 'mood_happy' });
  });

  it('does not replace a newer mood when it is a duplicate', async () => {
    await sendEvent({ type: 'mood', itemId: 'mood_happy' });
    await sendEvent({ type: 'mood', itemId: 'mood_unhappy', clientId: 'event-2' });

    await resolveDeniedEvent(context, 'ann', REQUEST);

    expect(await getDocument('users/ann')).toMatchObject({ mood: 'mood_unhappy' });
  });
});

it("reports the sender's own block", async () => {
  await blockUser(context, 'ann', { userId: 'bob' });

  await expect(resolveEvent()).rejects.toMatchObject({ code: 'user_blocked' });
});

it('reports a read-only conversation', async () => {
  await removeFriend(context, 'bob', { userId: 'ann' });

  await expect(resolveEvent()).rejects.toMatchObject({ code: 'conversation_read_only' });
});

it('reports refused content when nothing else explains the denial', async () => {
  await expect(resolveEvent()).rejects.toMatchObject({ code: 'event_refused' });
});

it("refuses the clientId of the partner's event", async () => {
  await storeEvent({ senderId: 'bob' });

  await expect(resolveEvent()).rejects.toMatchObject({ code: 'event_refused' });
});

it('refuses a user who is not a member', async () => {
  await expect(resolveEvent('cat')).rejects.toMatchObject({ code: 'conversation_not_found' });
});
