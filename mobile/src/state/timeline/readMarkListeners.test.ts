import { AppError } from '@poppet/core';
import { selectTotalUnreadCount } from '../chats/chatSelectors';
import { chatClosed } from '../sync/timelineActions';
import { createChatSession } from '../testing/createChatSession';
import {
  buildConversation,
  buildEvent,
  CONVERSATION_ID,
  PARTNER_ID,
  USER_ID,
} from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import { holdNextCall } from '../testing/holdNextCall';
import { runSessionTimers } from '../testing/runSessionTimers';
import { timelineMounted } from './arrivalsSlice';
import { selectSeenEventId } from './readSelectors';
import { selectViewport, visibleRangeChanged } from './viewportSlice';

let session, markConversationRead;

beforeEach(async () => {
  jest.useFakeTimers();
  session = await createChatSession();
  ({ markConversationRead } = session.backend.endpoints);
});

function updateSummary(lastEvent) {
  session.backend.update({
    conversations: [buildConversation({ lastEvent, unread: { [USER_ID]: 1 } })],
  });
}

function receiveEvent(createdAt) {
  session.backend.addEvent(buildEvent({ createdAt }));
  updateSummary(buildEvent({ createdAt }));
  return flushPromises();
}

const getReportedIds = () =>
  markConversationRead.mock.calls.map(([{ lastReadEventId }]) => lastReadEventId);

it('shows no badge for an event that arrived while the chat was open', async () => {
  await receiveEvent(100);

  expect(session.select(selectTotalUnreadCount)).toBe(0);
  expect(getReportedIds()).toEqual(['event-100']);
});

it('shows no badge if the server counts a read event after the chat has closed', async () => {
  session.backend.addEvent(buildEvent());
  await session.dispatch(chatClosed(CONVERSATION_ID));

  updateSummary(buildEvent());

  expect(session.select(selectTotalUnreadCount)).toBe(0);
});

it('leaves an event unread while the app is in the background', async () => {
  session.environment.setForeground(false);

  await receiveEvent(100);

  expect(session.select(selectTotalUnreadCount)).toBe(1);
  expect(getReportedIds()).toEqual([]);
});

it('marks the open chat as read on the return to the foreground', async () => {
  session.environment.setForeground(false);
  await receiveEvent(100);

  session.environment.setForeground(true);

  expect(getReportedIds()).toEqual(['event-100']);
});

describe('on a screen', () => {
  const showRange = (isAtNewest, newestPartnerEvent = null) =>
    session.dispatch(visibleRangeChanged({ isAtNewest, newestPartnerEvent }));

  beforeEach(() => session.dispatch(timelineMounted(CONVERSATION_ID)));

  it('leaves an event unread while the user reads older ones', async () => {
    await showRange(false);

    await receiveEvent(100);

    expect(session.select(selectTotalUnreadCount)).toBe(1);
    expect(getReportedIds()).toEqual([]);
  });

  it('marks the events as read up to the newest one that is scrolled into view', async () => {
    await showRange(false);
    for (const createdAt of [100, 101, 102]) await receiveEvent(createdAt);

    await showRange(false, buildEvent({ createdAt: 101 }));

    expect(getReportedIds()).toEqual(['event-101']);
  });

  it('goes to the first of many unread events before it marks any as read', async () => {
    session.environment.setForeground(false);
    for (const createdAt of [100, 101, 102, 103]) await receiveEvent(createdAt);

    session.environment.setForeground(true);

    expect(session.select(selectViewport, CONVERSATION_ID)).toMatchObject({
      unreadSince: 0,
      target: { clientId: null, createdAt: 0 },
    });
    expect(getReportedIds()).toEqual([]);
  });
});

it('reports a burst with two requests', async () => {
  const firstRequest = holdNextCall(markConversationRead);
  for (const createdAt of [100, 101, 102, 103]) await receiveEvent(createdAt);

  await firstRequest.release();

  expect(getReportedIds()).toEqual(['event-100', 'event-103']);
});

it('repeats a request that timed out', async () => {
  markConversationRead.mockRejectedValueOnce(new AppError('timeout', 'no response'));
  await receiveEvent(100);

  await runSessionTimers();

  expect(getReportedIds()).toEqual(['event-100', 'event-100']);
});

it('repeats no request after the session stops', async () => {
  markConversationRead.mockRejectedValueOnce(new AppError('timeout', 'no response'));
  await receiveEvent(100);

  await session.stop();
  await runSessionTimers();

  expect(getReportedIds()).toEqual(['event-100']);
});

it('marks the newest own event that the partner has read as seen', () => {
  session.backend.update({
    events: [100, 200, 300].map(createdAt => buildEvent({ createdAt, senderId: USER_ID })),
    conversations: [buildConversation({ lastReadAt: { [PARTNER_ID]: 200 } })],
  });

  expect(session.select(selectSeenEventId, CONVERSATION_ID)).toBe('event-200');
});
