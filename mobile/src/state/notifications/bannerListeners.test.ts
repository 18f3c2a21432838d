import { chatSettingsChanged } from '../chatSettings/chatSettingsChangesSlice';
import { chatOpened } from '../sync/timelineActions';
import { createTestSession } from '../testing/createTestSession';
import {
  buildBlock,
  buildConversation,
  buildEvent,
  buildNotification,
  CONVERSATION_ID,
  USER_ID,
} from '../testing/documents';
import { setNotificationSetting } from '../user/userThunks';

let session;

beforeEach(async () => {
  session = await createTestSession({
    conversations: [buildConversation({ lastEvent: buildEvent({ createdAt: 50 }) })],
  });
});

function receiveEvent(eventFields = {}, conversationFields = {}) {
  const conversation = buildConversation({
    lastEvent: buildEvent(eventFields),
    ...conversationFields,
  });
  session.backend.update({ conversations: [conversation] });
}

const getBanners = () => session.services.notificationPresenter.showBanner.mock.calls.flat();

it('shows a banner for an event', () => {
  receiveEvent({ type: 'gift', itemId: 'gift_kitten', giftTo: USER_ID });

  expect(getBanners()).toEqual([
    {
      title: 'Theo',
      body: 'sent you a kitten',
      target: { screen: 'chat', conversationId: 'ann_theo' },
    },
  ]);
});

it("does not show a stranger's text", () => {
  receiveEvent({ body: 'something rude' }, { isMatch: true });

  expect(getBanners()).toMatchObject([{ body: 'sent you a message' }]);
});

it('leaves the text out if previews are turned off', async () => {
  await session.dispatch(setNotificationSetting('previews', false));

  receiveEvent({ body: 'secret' });

  expect(getBanners()).toMatchObject([{ body: 'sent you a message' }]);
});

it('shows a banner after a timed mute has ended', () => {
  session.backend.updateUser({ mutedUntil: { ann_theo: 60 } });

  receiveEvent();

  expect(getBanners()).toHaveLength(1);
});

it.each([
  [{ body: 'fixed' }, 'fixed'],
  [{ body: null, deletedAt: 200 }, 'unsent a message'],
])('replaces the notification of an event that changes to %j', (changes, body) => {
  receiveEvent();

  receiveEvent(changes);

  const { replaceNotification } = session.services.notificationPresenter;
  expect(replaceNotification.mock.calls).toMatchObject([[{ body }]]);
});

it.each([
  ['the chat is open', () => session.dispatch(chatOpened(CONVERSATION_ID))],
  [
    'the chat is muted for an hour',
    () => session.backend.updateUser({ mutedUntil: { ann_theo: 3_600_000 } }),
  ],
  [
    'the chat is muted',
    () =>
      session.dispatch(chatSettingsChanged({ conversationId: CONVERSATION_ID, mute: 'always' })),
  ],
  ['messages are turned off', () => session.dispatch(setNotificationSetting('messages', false))],
  ['the sender is blocked', () => session.backend.update({ blocks: [buildBlock()] })],
  ['the app is in the background', () => session.environment.setForeground(false)],
])('shows no banner if %s', async (_condition, arrange) => {
  await arrange();

  receiveEvent();

  expect(getBanners()).toEqual([]);
});

it.each([
  ['an own event', { senderId: USER_ID }],
  ['a deleted event', { body: null, deletedAt: 101 }],
  ['an event that was known already', { createdAt: 50 }],
])('shows no banner for %s', (_description, eventFields) => {
  receiveEvent(eventFields, { placeId: 'place_paris' });

  expect(getBanners()).toEqual([]);
});

it('shows no banner for an event that arrived while disconnected', () => {
  session.environment.setOnline(false);
  receiveEvent();

  session.environment.setOnline(true);

  expect(getBanners()).toEqual([]);
});

it('shows one banner for a friend request, also after it is marked as read', () => {
  session.backend.update({ notifications: [buildNotification()] });
  session.backend.update({ notifications: [buildNotification({ readAt: 200 })] });

  expect(getBanners()).toMatchObject([{ target: { screen: 'friends' } }]);
});

it.each([
  ['friend_request', 'friendRequests'],
  ['match', 'matches'],
])('shows no %s banner if %s is turned off', async (type, settingName) => {
  await session.dispatch(setNotificationSetting(settingName, false));

  session.backend.update({ notifications: [buildNotification({ type })] });

  expect(getBanners()).toEqual([]);
});
