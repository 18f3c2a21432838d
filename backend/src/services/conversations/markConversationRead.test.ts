import { createFriends, sendEvent, storeEvent } from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { markConversationRead } from './markConversationRead';
import { processEvent } from './processEvent';

function markRead(lastReadEventId, userId = 'bob') {
  return markConversationRead(context, userId, { conversationId: 'ann_bob', lastReadEventId });
}

async function getUnreadCount() {
  return (await getDocument('conversations/ann_bob')).unread.bob;
}

beforeEach(async () => {
  await createFriends('ann', 'bob');
  await sendEvent({ clientId: 'event-1' });
});

it('leaves later events unread', async () => {
  await sendEvent({ clientId: 'event-2' });

  await markRead('event-1');

  expect(await getUnreadCount()).toBe(1);
});

it('never moves lastReadAt backward', async () => {
  const { createdAt } = await sendEvent({ clientId: 'event-2' });
  await markRead('event-2');

  await markRead('event-1');

  expect((await getDocument('conversations/ann_bob')).lastReadAt.bob).toEqual(createdAt);
});

it('leaves no badge when the read precedes the trigger', async () => {
  const event = await storeEvent({ clientId: 'event-2' });
  await markRead('event-2');

  await processEvent(context, event);

  expect(await getUnreadCount()).toBe(0);
});

it('leaves no badge when 30 reads race their triggers', async () => {
  const deliveries = Array.from({ length: 30 }, async (_, index) => {
    const event = await storeEvent({ clientId: `burst-${index}` });
    await Promise.all([processEvent(context, event), markRead(event.clientId)]);
  });

  await Promise.all(deliveries);

  expect(await getUnreadCount()).toBe(0);
});

it('refuses an unknown event', async () => {
  await expect(markRead('event-9')).rejects.toMatchObject({ code: 'event_not_found' });
});

it('refuses a user who is not a member', async () => {
  await expect(markRead('event-1', 'cat')).rejects.toMatchObject({
    code: 'conversation_not_found',
  });
});
