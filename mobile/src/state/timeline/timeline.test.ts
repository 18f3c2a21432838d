import { chatClosed, chatOpened } from '../sync/timelineActions';
import { createChatSession, getTimeline, sendText } from '../testing/createChatSession';
import { buildConversation, buildEvent, CONVERSATION_ID } from '../testing/documents';
import { holdNextCall } from '../testing/holdNextCall';
import { timelineMounted } from './arrivalsSlice';
import { selectQuotes } from './quotes';
import { applyLatestPage } from './timeline';
import { selectHistoryStatus, selectListedEvents, selectTimelineStatus } from './timelineSelectors';
import { loadNewerEvents, loadOlderEvents, loadScrollTarget } from './timelineThunks';
import { targetSet } from './viewportSlice';

const UNSENT = { body: null, deletedAt: 1 };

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
  it('learns the night of a place event that left the newest page', async () => {
    const [firstEvent, ...laterEvents] = buildEvents(35);
    const placeEvent = { ...firstEvent, type: 'place', itemId: 'place_paris', night: null };
    const session = await createChatSession({ events: [placeEvent, ...laterEvents.slice(0, 19)] });

    receiveEventsWhileOffline(session, [
      { ...placeEvent, night: true, updatedAt: 21 },
      ...laterEvents,
    ]);

    expect(getTimeline(session).at(-1)).toMatchObject({ type: 'place', night: true });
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

describe('changes since the last visit', () => {
  it('removes the text of 12 saved events that were unsent while the chat was closed', async () => {
    const session = await createChatSession({ events: buildEvents(45) });
    await session.dispatch(loadOlderEvents(CONVERSATION_ID));
    await session.dispatch(chatClosed(CONVERSATION_ID));
    for (const { clientId } of buildEvents(12)) session.backend.changeEvent(clientId, UNSENT);

    await session.stop();
    const restarted = await session.restart();
    await restarted.dispatch(chatOpened(CONVERSATION_ID));

    const bodies = getTimeline(restarted).map(({ body }) => body);
    expect(bodies).toEqual([...Array(33).fill('Hello'), ...Array(12).fill(null)]);
  });

  it("removes the saved text of a closed chat's last event when the summary has it unsent", async () => {
    const session = await createChatSession({ events: [buildEvent()] });
    await session.dispatch(chatClosed(CONVERSATION_ID));

    session.backend.update({
      conversations: [buildConversation({ lastEvent: buildEvent(UNSENT) })],
    });

    expect(getTimeline(session)).toMatchObject([UNSENT]);
  });

  it("removes the saved note of a closed chat's last gift when the summary has none", async () => {
    const gift = { type: 'gift', itemId: 'gift_candy', giftTo: 'ann', body: 'enjoy' };
    const session = await createChatSession({ events: [buildEvent(gift)] });
    await session.dispatch(chatClosed(CONVERSATION_ID));

    session.backend.update({
      conversations: [buildConversation({ lastEvent: buildEvent({ ...gift, body: null }) })],
    });

    expect(getTimeline(session)).toMatchObject([{ type: 'gift', body: null }]);
  });

  it('loads the older events again for a timeline that was saved without a change time', () => {
    const events = buildEvents(40).reverse();
    const saved = {
      conversationId: CONVERSATION_ID,
      events,
      syncedUntilId: 'event-40',
      hasOlder: false,
    };

    const timeline = applyLatestPage(saved, { documents: events.slice(0, 30), hasOlder: true });

    expect(timeline).toMatchObject({ events: events.slice(0, 30), hasOlder: true });
  });
});

describe('jumping to an old event', () => {
  const getListedRange = session => {
    const events = session.select(selectListedEvents, CONVERSATION_ID);
    return [events[0].createdAt, events.at(-1).createdAt];
  };

  async function jumpTo(createdAt, eventCount) {
    const session = await createChatSession({ events: buildEvents(eventCount) });
    const target = { clientId: `event-${createdAt}`, createdAt };
    await session.dispatch(timelineMounted(CONVERSATION_ID));
    await session.dispatch(targetSet(target));
    await session.dispatch(loadScrollTarget(CONVERSATION_ID, target));
    return session;
  }

  it('lists an event 5,000 back without reading those between', async () => {
    const session = await jumpTo(100, 5100);

    expect(getListedRange(session)).toEqual([130, 71]);
    expect(session.services.firebaseClient.queries.getOlderEvents).not.toHaveBeenCalled();
  });

  it('joins the timeline when the newer pages reach it', async () => {
    const session = await jumpTo(100, 200);

    await session.dispatch(loadNewerEvents(CONVERSATION_ID));
    await session.dispatch(loadNewerEvents(CONVERSATION_ID));

    expect(getRange(session)).toEqual({ newest: 200, oldest: 71, count: 130 });
    expect(session.select(selectHistoryStatus, CONVERSATION_ID, 'newer')).toBe('complete');
  });

  it('applies an unsend to the listed events', async () => {
    const session = await jumpTo(100, 200);

    session.backend.changeEvent('event-130', UNSENT);

    expect(session.select(selectListedEvents, CONVERSATION_ID)[0].body).toBeNull();
  });

  it('returns to the newest events when the user sends one', async () => {
    const session = await jumpTo(100, 200);

    await sendText(session, 'mine');

    expect(session.select(selectListedEvents, CONVERSATION_ID)[0].body).toBe('mine');
  });
});

describe('the quote of an event that is not loaded', () => {
  const REPLY = buildEvent({ createdAt: 100, replyToId: 'event-1' });
  const getQuote = session => session.select(selectQuotes, CONVERSATION_ID).get('event-1');
  const openChat = () => createChatSession({ events: [...buildEvents(60), REPLY] });

  it('is read from the original', async () => {
    expect(getQuote(await openChat())).toMatchObject({ body: 'Hello' });
  });

  it.each([{ body: 'Hello again' }, UNSENT])('follows a change to %j', async fields => {
    const session = await openChat();

    session.backend.changeEvent('event-1', fields);

    expect(getQuote(session)).toMatchObject(fields);
  });

  it('is shown offline after a restart', async () => {
    const session = await openChat();
    await session.stop();

    expect(getQuote(await session.restart({ isOnline: false }))).toMatchObject({ body: 'Hello' });
  });

  it('is missing if the server does not have the original', async () => {
    expect(getQuote(await createChatSession({ events: [REPLY] }))).toBe('missing');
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
