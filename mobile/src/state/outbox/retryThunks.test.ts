import { AppError } from '@poppet/core';
import {
  createChatSession,
  describeTimeline,
  getServerBodies,
  getTimeline,
  sendText,
} from '../testing/createChatSession';
import { CONVERSATION_ID } from '../testing/documents';
import { discardEvent, retryAllEvents, retryEvent } from './retryThunks';

beforeEach(() => jest.useFakeTimers());

async function createSessionWithFailedTexts(texts, errorCode = 'timeout') {
  const session = await createChatSession();
  await session.writes.createEvent.withImplementation(
    () => Promise.reject(new AppError(errorCode, 'write failed')),
    async () => {
      for (const text of texts) await sendText(session, text);
      await jest.runAllTimersAsync();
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

  await session.dispatch(discardEvent(getTimeline(session)[0].clientId));

  expect(describeTimeline(session)).toEqual([]);
});

it('does not discard an event that can still arrive', async () => {
  const session = await createSessionWithFailedTexts(['one']);

  await session.dispatch(discardEvent(getTimeline(session)[0].clientId));

  expect(describeTimeline(session)).toEqual(['one: failed']);
});
