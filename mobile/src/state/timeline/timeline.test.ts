import { AppError } from '@poppet/core';
import { createChatSession, getTimeline, sendText } from '../testing/createChatSession';
import { buildConversation, buildEvent, CONVERSATION_ID } from '../testing/documents';
import { holdNextCall } from '../testing/holdNextCall';
import { selectHistoryStatus, selectTimelineStatus } from './timelineSelectors';
import { loadOlderEvents, unsendEvent } from './timelineThunks';

function buildEvents(count) {
  return Array.from({ length: count }, (_, index) => buildEvent({ createdAt: index + 1 }));
}

function getRange(session) {
  const events = getTimeline(session);
  return { newest: events[0].createdAt, oldest: events.at(-1).createdAt, count: events.length };
}

function receiveEventsWhileOffline({ environment, backend }, events) {
  environment.setOnline(false);
  backend.update({ events });
  environment.setOnline(true);
}

describe('paging', () => {
  it('opens with the newest 30 events', async () => {
    const session = await createChatSession({ events: buildEvents(100) });

    expect(getRange(session)).toEqual({ newest: 100, oldest: 71, count: 30 });
  });

  it('loads older pages until the history is complete', async () => {
    const session = await createChatSession({ events: buildEvents(70) });

    await session.dispatch(loadOlderEvents(CONVERSATION_ID));
    await session.dispatch(loadOlderEvents(CONVERSATION_ID));

    expect(getRange(session)).toEqual({ newest: 70, oldest: 1, count: 70 });
    expect(session.select(selectHistoryStatus, CONVERSATION_ID)).toBe('complete');
  });

  it('requests one older page at a time', async () => {
    const session = await createChatSession({ events: buildEvents(100) });

    await Promise.all([1, 2].map(() => session.dispatch(loadOlderEvents(CONVERSATION_ID))));

    expect(session.services.firebaseClient.queries.getOlderEvents).toHaveBeenCalledTimes(1);
  });

  it('reports an older page that cannot be loaded', async () => {
    const session = await createChatSession({ events: buildEvents(100) });
    session.environment.setOnline(false);

    await session.dispatch(loadOlderEvents(CONVERSATION_ID));

    expect(session.select(selectHistoryStatus, CONVERSATION_ID)).toBe('error');
  });
});

describe('after being offline', () => {
  it('drops a place event that left the newest page before its night was known', async () => {
    const [firstEvent, ...laterEvents] = buildEvents(35);
    const placeEvent = { ...firstEvent, type: 'place', itemId: 'place_paris', night: null };
    const session = await createChatSession({ events: [placeEvent, ...laterEvents.slice(0, 19)] });

    receiveEventsWhileOffline(session, [{ ...placeEvent, night: true }, ...laterEvents]);

    expect(getRange(session)).toEqual({ newest: 35, oldest: 6, count: 30 });
  });

  it('keeps the known events if the newest page overlaps them', async () => {
    const session = await createChatSession({ events: buildEvents(20) });

    receiveEventsWhileOffline(session, buildEvents(45));

    expect(getRange(session)).toEqual({ newest: 45, oldest: 1, count: 45 });
  });

  it('drops the known events instead of leaving a gap', async () => {
    const session = await createChatSession({ events: buildEvents(20) });

    receiveEventsWhileOffline(session, buildEvents(100));

    expect(getRange(session)).toEqual({ newest: 100, oldest: 71, count: 30 });
    expect(session.select(selectHistoryStatus, CONVERSATION_ID)).toBe('idle');
  });

  it("does not take an own event's receipt for an overlap", async () => {
    const session = await createChatSession({ events: buildEvents(20) });
    session.backend.pauseListeners();
    session.backend.update({ events: buildEvents(100) });
    await sendText(session, 'mine');

    session.backend.resumeListeners();

    expect(getRange(session)).toMatchObject({ oldest: 72, count: 30 });
  });

  it('ignores an older page that no longer adjoins the timeline', async () => {
    const session = await createChatSession({ events: buildEvents(60) });
    const olderPage = holdNextCall(session.services.firebaseClient.queries.getOlderEvents);
    session.dispatch(loadOlderEvents(CONVERSATION_ID));
    receiveEventsWhileOffline(session, buildEvents(200));

    await olderPage.release();

    expect(getRange(session)).toEqual({ newest: 200, oldest: 171, count: 30 });
  });
});

describe('unsending', () => {
  it('applies to an event that is older than the newest page', async () => {
    const [oldestEvent, ...newerEvents] = buildEvents(40);
    const session = await createChatSession({ events: [oldestEvent, ...newerEvents] });
    await session.dispatch(loadOlderEvents(CONVERSATION_ID));

    session.backend.update({
      events: [{ ...oldestEvent, body: null, deletedAt: 50 }, ...newerEvents],
    });

    expect(getTimeline(session).at(-1)).toMatchObject({ body: null, deletedAt: 50 });
  });

  it('clears an event that the server never stored, so that a block stays silent', async () => {
    const session = await createChatSession();
    await sendText(session, 'mine');
    session.backend.endpoints.deleteEvent.mockRejectedValue(
      new AppError('event_not_found', 'missing'),
    );

    await session.dispatch(unsendEvent(CONVERSATION_ID, getTimeline(session)[0].clientId));

    expect(getTimeline(session)).toMatchObject([{ body: null, deletedAt: expect.any(Number) }]);
  });
});

it('keeps the identity of unchanged rows when an event arrives', async () => {
  const session = await createChatSession({ events: buildEvents(30) });
  const previousRows = getTimeline(session);

  session.backend.addEvent(buildEvent({ createdAt: 31 }));

  const newRows = getTimeline(session).filter(row => !previousRows.includes(row));
  expect(newRows).toMatchObject([{ createdAt: 31 }]);
});

it('reports an error for a timeline that is neither saved nor reachable', async () => {
  const session = await createChatSession({
    conversations: [buildConversation({ lastEvent: buildEvent() })],
    isOnline: false,
  });

  expect(session.select(selectTimelineStatus, CONVERSATION_ID)).toBe('error');
});
