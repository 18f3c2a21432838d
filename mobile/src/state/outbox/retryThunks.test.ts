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
import { buildEvent, CONVERSATION_ID } from '../testing/documents';
import { holdNextCall } from '../testing/holdNextCall';
import { runSessionTimers } from '../testing/runSessionTimers';
import { cancelEvent, retryAllEvents, retryEvent } from './retryThunks';

beforeEach(() => jest.useFakeTimers());

async function createSessionWithFailedTexts(texts, errorCode = 'unknown') {
  const session = await createChatSession();
  await session.writes.createEvent.withImplementation(
    () => Promise.reject(new AppError(errorCode, 'write failed')),
    async () => {
      for (const text of texts) await sendText(session, text);
      await runSessionTimers();
    },
  );
  return session;
}

it('retries only the tapped event', async () => {
  const session = await createSessionWithFailedTexts(['one', 'two']);

  await session.dispatch(retryEvent(getTimeline(session)[0].clientId));

  expect(describeTimeline(session)).toEqual(['two: sent', 'one: failed']);
});

it('retries all failed events in their original order', async () => {
  const session = await createSessionWithFailedTexts(['one', 'two', 'three']);

  await session.dispatch(retryAllEvents(CONVERSATION_ID));

  expect(getServerBodies(session)).toEqual(['one', 'two', 'three']);
});

it('discards a refused event', async () => {
  const session = await createSessionWithFailedTexts(['one'], 'event_refused');

  await session.dispatch(cancelEvent(getTimeline(session)[0].clientId));

  expect(describeTimeline(session)).toEqual([]);
});

describe('canceling', () => {
  const sendPoke = session =>
    session.dispatch(sendItem(CONVERSATION_ID, { type: 'action', itemId: 'action_poke' }));
  const cancelNewest = session => session.dispatch(cancelEvent(getTimeline(session)[0].clientId));

  async function cancelTextInFlight(session) {
    const write = holdNextCall(session.writes.createEvent);
    await sendText(session, 'oops');
    await cancelNewest(session);
    return { write, lateEvent: buildEvent(session.writes.createEvent.mock.calls[0][0]) };
  }

  it('drops an item before its first attempt, without a request', async () => {
    const session = await createChatSession();
    session.environment.setOnline(false);
    await sendPoke(session);

    await cancelNewest(session);
    await session.restart({ isOnline: true });

    expect(getServerBodies(session)).toEqual([]);
    expect(session.backend.endpoints.cancelEvent).not.toHaveBeenCalled();
  });

  it('keeps an item that can still arrive', async () => {
    const session = await createChatSession();
    holdNextCall(session.writes.createEvent);
    await sendPoke(session);

    await cancelNewest(session);

    expect(describeTimeline(session)).toEqual(['action: queued']);
  });

  it('deletes a text whose write arrives after all', async () => {
    const session = await createChatSession();
    const { write } = await cancelTextInFlight(session);

    await write.release();

    expect(session.backend.data.events).toMatchObject([{ body: null }]);
  });

  it('hides a canceled text that arrives before the server learns of the cancellation', async () => {
    const session = await createChatSession();
    holdNextCall(session.backend.endpoints.cancelEvent);
    const { lateEvent } = await cancelTextInFlight(session);

    session.backend.addEvent(lateEvent);

    expect(getTimeline(session)).toMatchObject([{ body: null }]);
  });

  describe('a text that arrives after the cancellation is confirmed, and before its trigger runs', () => {
    it('stays hidden', async () => {
      const session = await createChatSession();
      const { lateEvent } = await cancelTextInFlight(session);

      session.backend.addEvent(lateEvent);

      expect(getTimeline(session)).toMatchObject([{ body: null }]);
    });

    it('stays hidden after a restart', async () => {
      const session = await createChatSession();
      const { lateEvent } = await cancelTextInFlight(session);
      const restartedSession = await session.restart({ isOnline: true });
      await restartedSession.dispatch(chatOpened(CONVERSATION_ID));

      restartedSession.backend.addEvent(lateEvent);

      expect(getTimeline(restartedSession)).toMatchObject([{ body: null }]);
    });
  });
});
