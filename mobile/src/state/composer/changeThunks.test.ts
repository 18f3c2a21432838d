import { AppError } from '@poppet/core';
import { selectInboxEntries } from '../chats/chatSelectors';
import { changedEventsReceived, chatClosed, chatOpened } from '../sync/timelineActions';
import {
  createChatSession,
  describeTimeline,
  getServerBodies,
  getTimeline,
  sendText,
} from '../testing/createChatSession';
import { buildConversation, buildEvent, CONVERSATION_ID, USER_ID } from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import { holdNextCall } from '../testing/holdNextCall';
import { saveEdit, selectCanEdit, setReaction, unsendEvent } from './changeThunks';
import { composerModeChanged } from './composerModesSlice';

const OWN_EVENT = buildEvent({ senderId: USER_ID, body: 'helo' });

let session;

beforeEach(async () => {
  jest.useFakeTimers();
  session = await createChatSession({
    events: [OWN_EVENT],
    conversations: [buildConversation({ lastEvent: OWN_EVENT })],
  });
});

function setMode(mode) {
  return session.dispatch(composerModeChanged({ conversationId: CONVERSATION_ID, mode }));
}

async function edit(text, clientId = OWN_EVENT.clientId) {
  await setMode({ type: 'edit', clientId, text });
  await session.dispatch(saveEdit(CONVERSATION_ID));
}

describe.each([
  ['an edit', () => edit('hello'), { body: 'hello' }, 'editEvent'],
  [
    'a reaction',
    () => session.dispatch(setReaction(OWN_EVENT, '❤️')),
    { reactions: { ann: '❤️' } },
    'setReaction',
  ],
  ['an unsend', () => session.dispatch(unsendEvent(OWN_EVENT)), { body: null }, 'deleteEvent'],
])('%s', (_name, makeChange, expectedFields, endpointName) => {
  it('shows at once offline, in the timeline and in Chats', async () => {
    session.environment.setOnline(false);

    await makeChange();

    expect(getTimeline(session)).toMatchObject([expectedFields]);
    expect(session.select(selectInboxEntries)).toMatchObject([{ lastEvent: expectedFields }]);
  });

  it('reaches the server after a restart', async () => {
    session.environment.setOnline(false);
    await makeChange();

    await session.restart({ isOnline: true });

    expect(session.backend.data.events).toMatchObject([expectedFields]);
  });

  it('is repeated after a timeout', async () => {
    session.backend.endpoints[endpointName].mockRejectedValueOnce(new AppError('timeout', 'lost'));
    await makeChange();

    await jest.advanceTimersByTimeAsync(5000);

    expect(session.backend.data.events).toMatchObject([expectedFields]);
  });

  it('stays on the phone of a blocked user, so that the block stays silent', async () => {
    session.backend.endpoints[endpointName].mockResolvedValue(null);
    await makeChange();

    await session.dispatch(chatClosed(CONVERSATION_ID));
    await session.dispatch(chatOpened(CONVERSATION_ID));

    expect(getTimeline(session)).toMatchObject([expectedFields]);
  });
});

it('clears an event that the server never stored, so that a block stays silent', async () => {
  session.backend.endpoints.deleteEvent.mockRejectedValue(
    new AppError('event_not_found', 'missing'),
  );

  await session.dispatch(unsendEvent(OWN_EVENT));

  expect(getTimeline(session)).toMatchObject([{ body: null, deletedAt: expect.any(Number) }]);
});

it('does not bring the text back when an edit is confirmed after an unsend', async () => {
  const editRequest = holdNextCall(session.backend.endpoints.editEvent);
  await edit('hello');
  await session.dispatch(unsendEvent(OWN_EVENT));

  await editRequest.release();

  expect(getTimeline(session)).toMatchObject([{ body: null }]);
  expect(session.backend.data.events).toMatchObject([{ body: null }]);
});

describe('a snapshot that lags behind the confirmed changes', () => {
  /** Makes each change, and then delivers only the snapshot of the first. */
  async function deliverFirstSnapshot(makeChange, [firstValue, ...otherValues]) {
    session.backend.pauseListeners();
    await makeChange(firstValue);
    const { events } = session.backend.data;
    for (const value of otherValues) await makeChange(value);
    await session.dispatch(changedEventsReceived({ conversationId: CONVERSATION_ID, events }));
  }

  it('does not undo an edit', async () => {
    await deliverFirstSnapshot(edit, ['one', 'two']);

    expect(getTimeline(session)).toMatchObject([{ body: 'two' }]);
  });

  it('does not undo a reaction', async () => {
    const react = emoji => session.dispatch(setReaction(OWN_EVENT, emoji));

    await deliverFirstSnapshot(react, ['❤️', '😂']);

    expect(getTimeline(session)).toMatchObject([{ reactions: { ann: '😂' } }]);
  });

  it('does not make the server ignore the next edit', async () => {
    await deliverFirstSnapshot(edit, ['one', 'two', 'three']);

    await edit('four');

    expect(getServerBodies(session)).toEqual(['four']);
  });
});

describe('a reaction made offline', () => {
  /** `offsetMs` is the time of the other phone's reaction minus that of this phone's. */
  async function reactOnBothPhones(offsetMs) {
    session.environment.setOnline(false);
    await session.dispatch(setReaction(OWN_EVENT, '❤️'));
    const revisions = { ann: Date.now() + offsetMs };
    session.backend.changeEvent(OWN_EVENT.clientId, { reactions: { ann: '😂' }, revisions });
    session.environment.setOnline(true);
    await flushPromises();
  }

  it("replaces an earlier one from the user's other phone", async () => {
    await reactOnBothPhones(-60_000);

    expect(session.backend.data.events).toMatchObject([{ reactions: { ann: '❤️' } }]);
  });

  it("does not replace a later one from the user's other phone", async () => {
    await reactOnBothPhones(60_000);

    expect(getTimeline(session)).toMatchObject([{ reactions: { ann: '😂' } }]);
  });
});

it("sends an edit that is made after the phone's clock was set back", async () => {
  await edit('one');
  jest.setSystemTime(Date.now() - 3_600_000);

  await edit('two');

  expect(getServerBodies(session)).toEqual(['two']);
});

it("shows the partner's reaction beside a confirmed edit that the server does not have", async () => {
  session.backend.endpoints.editEvent.mockResolvedValue(null);
  await edit('hello');

  session.backend.changeEvent(OWN_EVENT.clientId, {
    reactions: { theo: '😂' },
    revisions: { theo: 1 },
  });

  expect(getTimeline(session)).toMatchObject([{ body: 'hello', reactions: { theo: '😂' } }]);
});

it('sends the edit of a queued text after the text', async () => {
  session.environment.setOnline(false);
  await sendText(session, 'secnd');
  await edit('second', getTimeline(session)[0].clientId);

  session.environment.setOnline(true);
  await flushPromises();

  expect(getServerBodies(session)).toEqual(['helo', 'second']);
});

it('shows the original and keeps the new text when the server refuses an edit', async () => {
  session.backend.endpoints.editEvent.mockRejectedValue(
    new AppError('edit_window_expired', 'late'),
  );

  await edit('hello');

  expect(getTimeline(session)).toMatchObject([
    { body: 'helo', changes: [{ body: 'hello', errorCode: 'edit_window_expired' }] },
  ]);
});

it("offers Edit for 15 minutes, whatever the phone's clock says", async () => {
  await sendText(session, 'fresh');
  const canEdit = () => session.select(selectCanEdit, getTimeline(session)[0]);

  jest.advanceTimersByTime(15 * 60_000);
  const couldEditAtLimit = canEdit();
  jest.advanceTimersByTime(1);

  expect([couldEditAtLimit, canEdit()]).toEqual([true, false]);
});

it('offers no Edit for an event whose delivery is confirmed an hour after it was stored', async () => {
  session.backend.pauseListeners();
  holdNextCall(session.writes.createEvent);
  await sendText(session, 'late');
  const { delivery: _delivery, ...storedEvent } = getTimeline(session)[0];
  session.backend.addEvent(storedEvent);
  jest.setSystemTime(Date.now() + 3_600_000);

  session.backend.resumeListeners();
  await flushPromises();

  expect(describeTimeline(session)).toContain('late: sent');
  expect(session.select(selectCanEdit, getTimeline(session)[0])).toBe(false);
});

it('deletes the download of a voice message that is unsent while its chat is closed', async () => {
  const voice = { url: 'https://example.com/voice', durationMs: 1000, loudness: '1' };
  const event = buildEvent({ clientId: 'voice-1', type: 'voice', body: null, voice });
  session.backend.addEvent(event);
  await session.dispatch(chatClosed(CONVERSATION_ID));

  const lastEvent = { ...event, deletedAt: 5000 };
  session.backend.update({ conversations: [buildConversation({ lastEvent, updatedAt: 5000 })] });
  await flushPromises();

  expect(session.services.downloadCache.deleteFile).toHaveBeenCalledWith('ann_theo_voice-1.m4a');
});

it('attaches the quoted event to the next message only', async () => {
  await setMode({ type: 'reply', clientId: OWN_EVENT.clientId });

  await sendText(session, 'first');
  await sendText(session, 'second');

  const replyIds = session.backend.data.events.map(({ replyToId }) => replyToId);
  expect(replyIds).toEqual([undefined, OWN_EVENT.clientId, undefined]);
});
