import { chatClosed, chatOpened } from '../sync/timelineActions';
import { sendText } from '../testing/createChatSession';
import { createTestSession } from '../testing/createTestSession';
import { buildConversation, buildEvent, CONVERSATION_ID, USER_ID } from '../testing/documents';
import { observeArrivals } from './arrivalListeners';

const HUG = { type: 'action', itemId: 'action_hug' };

async function openChat(bodies) {
  const session = await createTestSession({
    conversations: [buildConversation({ lastReadAt: { [USER_ID]: 10 } })],
    events: bodies.map((body, index) =>
      buildEvent({ ...(body === 'hug' ? HUG : { body }), createdAt: 10 + index }),
    ),
  });
  const reportedBodies = [];
  observeArrivals(session.store, CONVERSATION_ID, ({ body, itemId }) =>
    reportedBodies.push(body ?? itemId),
  );
  await session.dispatch(chatOpened(CONVERSATION_ID));
  return { session, reportedBodies };
}

it('reports the unread events on opening, oldest first', async () => {
  const { reportedBodies } = await openChat(['read', 'first', 'second']);

  expect(reportedBodies).toEqual(['first', 'second']);
});

it('does not report an event again when the chat reopens', async () => {
  const { session, reportedBodies } = await openChat(['read', 'first']);

  await session.dispatch(chatClosed(CONVERSATION_ID));
  await session.dispatch(chatOpened(CONVERSATION_ID));

  expect(reportedBodies).toEqual(['first']);
});

it('reports an own event once', async () => {
  const { session, reportedBodies } = await openChat([]);

  await sendText(session, 'mine');

  expect(reportedBodies).toEqual(['mine']);
});

it('reports only the newest five unread events', async () => {
  const { reportedBodies } = await openChat(['read', '1', '2', '3', '4', '5', '6', '7']);

  expect(reportedBodies).toEqual(['3', '4', '5', '6', '7']);
});

it('reports an unread action before the five texts that followed it', async () => {
  const { reportedBodies } = await openChat(['read', 'hug', '1', '2', '3', '4', '5']);

  expect(reportedBodies).toEqual(['action_hug', '2', '3', '4', '5']);
});

it('reports an event that was queued while the chat was closed on the next opening only', async () => {
  const session = await createTestSession({ conversations: [buildConversation()] });
  await sendText(session, 'mine');
  const reportedBodies = [];
  observeArrivals(session.store, CONVERSATION_ID, ({ body }) => reportedBodies.push(body));

  await session.dispatch(chatOpened(CONVERSATION_ID));
  await session.dispatch(chatClosed(CONVERSATION_ID));
  await session.dispatch(chatOpened(CONVERSATION_ID));

  expect(reportedBodies).toEqual(['mine']);
});
