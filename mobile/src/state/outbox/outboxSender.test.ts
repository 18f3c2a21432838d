import { AppError } from '@poppet/core';
import { sendItem } from '../composer/sendThunks';
import { chatOpened } from '../sync/timelineActions';
import {
  createChatSession,
  describeTimeline,
  getServerBodies,
  getTimeline,
  sendText,
} from '../testing/createChatSession';
import { buildEvent, buildOwnership, CONVERSATION_ID, PARTNER_ID } from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import { holdNextCall } from '../testing/holdNextCall';

const TIMEOUT = new AppError('timeout', 'no response');
const OFFLINE = new AppError('offline', 'no route');
const THREE_FAILURES_MS = 45_000;

beforeEach(() => jest.useFakeTimers());

describe('connectivity', () => {
  it('attempts nothing while offline', async () => {
    const session = await createChatSession({ isOnline: false });

    await sendText(session, 'one');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(session.writes.createEvent).not.toHaveBeenCalled();
    expect(describeTimeline(session)).toEqual(['one: queued']);
  });

  it('sends texts and gifts in order as soon as it reconnects', async () => {
    const session = await createChatSession({ ownership: [buildOwnership()] });
    session.environment.setOnline(false);
    await sendText(session, 'one');
    await session.dispatch(
      sendItem(CONVERSATION_ID, { type: 'gift', itemId: 'gift_kitten', giftTo: PARTNER_ID }),
    );
    await sendText(session, 'two');

    session.environment.setOnline(true);
    await flushPromises();

    expect(getServerBodies(session)).toEqual(['one', 'gift', 'two']);
  });

  it('does not count an attempt that a lost connection interrupts', async () => {
    const session = await createChatSession();
    const write = holdNextCall(session.writes.createEvent);
    await sendText(session, 'one');

    session.environment.setOnline(false);
    await write.reject(TIMEOUT);

    expect(getTimeline(session)[0].delivery).toEqual({ status: 'queued', failureCount: 0 });
  });

  it('orders the timeline by server time after being offline', async () => {
    const session = await createChatSession({ isOnline: false });
    jest.setSystemTime(1);
    await sendText(session, 'written first');
    session.backend.addEvent(buildEvent({ body: 'arrived first' }));

    session.environment.setOnline(true);
    await flushPromises();

    expect(describeTimeline(session)).toEqual(['arrived first: sent', 'written first: sent']);
  });

  it('sends nothing while another account is signed in', async () => {
    const session = await createChatSession();
    session.backend.setAuthUser({ userId: 'maya' });

    await sendText(session, 'one');

    expect(getServerBodies(session)).toEqual([]);
  });
});

describe('timeouts', () => {
  it.each([
    [THREE_FAILURES_MS - 1, 'queued'],
    [THREE_FAILURES_MS, 'failed'],
  ])('after %d ms without a route, has an event %s', async (elapsedMs, expectedStatus) => {
    const session = await createChatSession();
    session.writes.createEvent.mockRejectedValue(OFFLINE);
    await sendText(session, 'one');

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(describeTimeline(session)).toEqual([`one: ${expectedStatus}`]);
  });

  it('sends the next event after three failures of a server that answers', async () => {
    const session = await createChatSession({ ownership: [buildOwnership()] });
    session.backend.endpoints.consumeGift.mockRejectedValue(new AppError('unknown', 'status 500'));
    await session.dispatch(sendItem(CONVERSATION_ID, { type: 'gift_use', itemId: 'gift_kitten' }));
    await sendText(session, 'next');

    await jest.advanceTimersByTimeAsync(THREE_FAILURES_MS);

    expect(describeTimeline(session)).toEqual(['next: sent', 'gift_use: failed']);
  });

  it('reopens the Firestore streams after a timeout', async () => {
    const session = await createChatSession();
    session.writes.createEvent.mockRejectedValueOnce(TIMEOUT);

    await sendText(session, 'one');

    expect(session.services.firebaseClient.reconnect).toHaveBeenCalledTimes(1);
  });

  it('does not let a stalled conversation delay another one', async () => {
    const session = await createChatSession();
    holdNextCall(session.writes.createEvent);
    await sendText(session, 'stalled');

    await sendText(session, 'other chat', 'ann_maya');

    expect(getServerBodies(session)).toEqual(['other chat']);
  });

  it('continues without the reply when the listener confirms the write', async () => {
    const session = await createChatSession();
    holdNextCall(session.writes.createEvent);
    await sendText(session, 'one');
    await sendText(session, 'two');

    session.backend.addEvent(buildEvent(session.writes.createEvent.mock.calls[0][0]));
    await flushPromises();

    expect(describeTimeline(session)).toEqual(['one: sent', 'two: sent']);
  });

  it('shows one sent event when a write commits and its reply is lost', async () => {
    const session = await createChatSession();
    session.backend.pauseListeners();
    session.writes.createEvent.mockImplementationOnce(async event => {
      session.backend.addEvent(buildEvent(event));
      throw TIMEOUT;
    });
    await sendText(session, 'one');

    await jest.advanceTimersByTimeAsync(THREE_FAILURES_MS);

    expect(describeTimeline(session)).toEqual(['one: sent']);
    expect(getServerBodies(session)).toEqual(['one']);
  });

  it('marks a failed event as sent when its write arrives late', async () => {
    const session = await createChatSession();
    session.writes.createEvent.mockRejectedValue(TIMEOUT);
    await sendText(session, 'one');
    await jest.advanceTimersByTimeAsync(THREE_FAILURES_MS);

    session.backend.addEvent(buildEvent(session.writes.createEvent.mock.calls[0][0]));

    expect(describeTimeline(session)).toEqual(['one: sent']);
  });
});

describe('denied writes', () => {
  it("keeps a blocked sender's event as sent, also after a restart", async () => {
    const session = await createChatSession();
    session.writes.createEvent.mockResolvedValue({ status: 'denied' });
    session.backend.endpoints.resolveDeniedEvent.mockResolvedValue({ createdAt: 500 });
    await sendText(session, 'one');

    const restarted = await session.restart();
    await restarted.dispatch(chatOpened(CONVERSATION_ID));

    expect(describeTimeline(restarted)).toEqual(['one: sent']);
  });

  it('leaves the mood of a denied event to the server, which can tell a block from a duplicate', async () => {
    const session = await createChatSession();
    session.writes.createEvent.mockResolvedValue({ status: 'denied' });
    session.backend.endpoints.resolveDeniedEvent.mockResolvedValue({ createdAt: 500 });

    await session.dispatch(sendItem(CONVERSATION_ID, { type: 'mood', itemId: 'mood_happy' }));

    const { resolveDeniedEvent, setMood } = session.backend.endpoints;
    expect(resolveDeniedEvent.mock.calls).toMatchObject([[{ moodItemId: 'mood_happy' }]]);
    expect(setMood).not.toHaveBeenCalled();
  });

  it('waits for the send rate without failing, and then delivers in order', async () => {
    const session = await createChatSession();
    const { resolveDeniedEvent } = session.backend.endpoints;
    resolveDeniedEvent.mockRejectedValue(new AppError('send_rate_exceeded', 'window is full'));
    await session.writes.createEvent.withImplementation(
      async () => ({ status: 'denied' }),
      async () => {
        await sendText(session, 'one');
        await sendText(session, 'two');
        await jest.advanceTimersByTimeAsync(120_000);
      },
    );
    const throttledTimeline = describeTimeline(session);

    await jest.advanceTimersByTimeAsync(5000);

    expect(throttledTimeline).toEqual(['one: queued', 'two: queued']);
    expect(getServerBodies(session)).toEqual(['one', 'two']);
  });

  it('sends an event whose denial ended before the server could explain it', async () => {
    const session = await createChatSession();
    session.writes.createEvent.mockResolvedValueOnce({ status: 'denied' });

    await sendText(session, 'one');

    expect(describeTimeline(session)).toEqual(['one: sent']);
  });

  it('fails a refused event at once, with the reason', async () => {
    const session = await createChatSession();
    session.writes.createEvent.mockResolvedValue({ status: 'denied' });
    session.backend.endpoints.resolveDeniedEvent.mockRejectedValue(
      new AppError('conversation_read_only', 'closed'),
    );

    await sendText(session, 'one');

    expect(getTimeline(session)[0].delivery).toEqual({
      status: 'failed',
      errorCode: 'conversation_read_only',
      isRefused: true,
    });
  });
});

describe('storage', () => {
  it('sends an event only after it is stored', async () => {
    const session = await createChatSession();
    const storageWrite = holdNextCall(session.environment.storage.setMany);
    await sendText(session, 'one');
    const bodiesBeforeStoring = getServerBodies(session);

    await storageWrite.release();

    expect(bodiesBeforeStoring).toEqual([]);
    expect(getServerBodies(session)).toEqual(['one']);
  });

  it('still sends when the disk is full', async () => {
    const session = await createChatSession();
    jest.spyOn(console, 'warn').mockImplementation();
    session.environment.storage.setMany.mockRejectedValue(new Error('disk full'));

    await sendText(session, 'one');

    expect(getServerBodies(session)).toEqual(['one']);
  });

  it('sends nothing more after the session stops', async () => {
    const session = await createChatSession();
    const write = holdNextCall(session.writes.createEvent);
    await sendText(session, 'one');
    await sendText(session, 'two');

    await session.stop();
    await write.release();

    expect(getServerBodies(session)).toEqual(['one']);
  });
});
