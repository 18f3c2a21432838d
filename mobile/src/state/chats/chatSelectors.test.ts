import { sendText } from '../testing/createChatSession';
import { createTestSession } from '../testing/createTestSession';
import {
  buildBlock,
  buildConversation,
  buildEvent,
  CONVERSATION_ID,
  USER_ID,
} from '../testing/documents';
import { refuseNextEvent } from '../testing/refuseNextEvent';
import {
  selectChat,
  selectChats,
  selectInboxEntries,
  selectTotalUnreadCount,
} from './chatSelectors';

const MAYA_CONVERSATION = buildConversation({ partnerId: 'maya', lastEventAt: 50 });

const getPartnerIds = session => session.select(selectChats).map(({ partnerId }) => partnerId);

it('lists the newest chat first', async () => {
  const session = await createTestSession({
    conversations: [buildConversation(), MAYA_CONVERSATION],
  });

  expect(getPartnerIds(session)).toEqual(['maya', 'theo']);
});

it('moves a chat with a queued event to the top and summarizes that event', async () => {
  const session = await createTestSession({
    conversations: [buildConversation(), MAYA_CONVERSATION],
  });
  session.environment.setOnline(false);

  await sendText(session, 'later');

  expect(session.select(selectInboxEntries)[0]).toMatchObject({
    chat: { partnerId: 'theo' },
    lastEvent: { body: 'later' },
    deliveryStatus: 'queued',
  });
});

it('lists a chat with a queued event first, also if the device clock is slow', async () => {
  jest.useFakeTimers({ now: 0 });
  const session = await createTestSession({
    conversations: [buildConversation(), MAYA_CONVERSATION],
  });
  session.environment.setOnline(false);

  await sendText(session, 'later');

  expect(getPartnerIds(session)).toEqual(['theo', 'maya']);
});

it('keeps the mark of a failed event when a newer event exists', async () => {
  const session = await createTestSession({ conversations: [buildConversation()] });
  refuseNextEvent(session);
  await sendText(session, 'refused');

  await sendText(session, 'newer');

  expect(session.select(selectInboxEntries)).toMatchObject([
    { lastEvent: { body: 'newer' }, deliveryStatus: 'failed' },
  ]);
});

it('hides the chat and the unread count of a blocked user', async () => {
  const session = await createTestSession({
    conversations: [buildConversation({ unread: { [USER_ID]: 4 } }), MAYA_CONVERSATION],
    blocks: [buildBlock()],
  });

  expect(getPartnerIds(session)).toEqual(['maya']);
  expect(session.select(selectTotalUnreadCount)).toBe(0);
});

it('keeps the identity of every chat when an event arrives', async () => {
  const session = await createTestSession({
    conversations: [buildConversation(), MAYA_CONVERSATION],
  });
  const [mayaChat, theoChat] = session.select(selectChats);

  session.backend.update({
    conversations: [buildConversation({ lastEvent: buildEvent() }), MAYA_CONVERSATION],
  });

  expect(session.select(selectChat, 'ann_maya')).toBe(mayaChat);
  expect(session.select(selectChat, CONVERSATION_ID)).toBe(theoChat);
});
