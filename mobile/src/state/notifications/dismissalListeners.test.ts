import { deleteChatForUser } from '../composer/deleteChat';
import { chatOpened } from '../sync/timelineActions';
import { createTestSession } from '../testing/createTestSession';
import {
  buildBlock,
  buildConversation,
  buildEvent,
  buildNotification,
  CONVERSATION_ID,
} from '../testing/documents';
import { readMarkReported } from '../timeline/readMarksSlice';

const TARGET = { screen: 'chat', conversationId: CONVERSATION_ID };
const UNREAD_CONVERSATION = buildConversation({ lastEvent: buildEvent(), unread: { ann: 2 } });

let session, presenter;

const getDismissedTargets = () => presenter.dismissNotifications.mock.calls.flat(2);

beforeEach(async () => {
  session = await createTestSession({
    conversations: [UNREAD_CONVERSATION],
    notifications: [buildNotification()],
  });
  presenter = session.services.notificationPresenter;
});

it('keeps the notifications of what is unread', () => {
  expect(getDismissedTargets()).toEqual([]);
});

it('dismisses the notification of a chat that opens', async () => {
  await session.dispatch(chatOpened(CONVERSATION_ID));

  expect(getDismissedTargets()).toEqual([TARGET]);
});

it('dismisses the notification of a chat that the user deletes', async () => {
  await session.dispatch(deleteChatForUser(CONVERSATION_ID));

  expect(getDismissedTargets()).toEqual([TARGET]);
});

it.each([
  ['is read on another phone', { conversations: [{ ...UNREAD_CONVERSATION, unread: { ann: 0 } }] }],
  ['is blocked', { blocks: [buildBlock()] }],
  [
    'has a deleted partner',
    { conversations: [{ ...UNREAD_CONVERSATION, closedReason: 'account_deleted' }] },
  ],
])('dismisses the notification of a chat that %s', (_description, changes) => {
  session.backend.update(changes);

  expect(getDismissedTargets()).toEqual([TARGET]);
});

it('dismisses the notification of a canceled request', () => {
  session.backend.update({ notifications: [] });

  expect(getDismissedTargets()).toEqual([{ screen: 'friends' }]);
});

it('keeps the badge at the unread count', () => {
  session.backend.update({ conversations: [{ ...UNREAD_CONVERSATION, unread: { ann: 0 } }] });

  expect(presenter.setBadgeCount.mock.calls).toEqual([[2], [0]]);
});

it.each([
  ['another phone', 'device-2', [[{ conversationId: CONVERSATION_ID, readUntil: 100 }]]],
  ['no other phone', null, []],
])(
  'with %s, asks the server to clear a read chat accordingly',
  async (_description, pushToken, expectedCalls) => {
    const { clearNotification } = session.backend.endpoints;
    clearNotification.mockResolvedValue(null);
    session.backend.updateUser({ pushToken, pushPlatform: 'ios' });

    await session.dispatch(
      readMarkReported({ conversationId: CONVERSATION_ID, clientId: 'event-100', createdAt: 100 }),
    );

    expect(clearNotification.mock.calls).toEqual(expectedCalls);
  },
);
