import { AppError, REQUEST_TIMEOUT_MS } from '@poppet/core';
import fc from 'fast-check';
import { sendItem } from '../composer/sendThunks';
import { chatOpened } from '../sync/timelineActions';
import { createChatSession, sendText } from '../testing/createChatSession';
import { buildConversation, buildOwnership, CONVERSATION_ID } from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import { runSessionTimers } from '../testing/runSessionTimers';
import { selectTimelineEvents } from '../timeline/timelineSelectors';
import { selectUnsentCount } from './outboxSelectors';
import { cancelEvent, retryAllEvents } from './retryThunks';

// The first conversation is open. The second has no listener to confirm its events.
const CONVERSATION_IDS = [CONVERSATION_ID, 'ann_maya'];
const MODEL_TIMEOUT_MS = 120_000;

const conversationIds = fc.constantFrom(...CONVERSATION_IDS);
const commands = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      name: fc.constantFrom('sendText', 'useGift'),
      argument: conversationIds,
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      name: fc.constant('advanceTime'),
      argument: fc.constantFrom(500, 16_000, 50_000),
    }),
  },
  { weight: 2, arbitrary: fc.record({ name: fc.constant('setOnline'), argument: fc.boolean() }) },
  {
    weight: 2,
    arbitrary: fc.record({
      name: fc.constantFrom(
        'restart',
        'deliverLateRequests',
        'retryAll',
        'cancelOldest',
        'cancelNewest',
      ),
    }),
  },
);
const faults = fc.constantFrom(
  'none',
  'lost_request',
  'lost_request',
  'lost_reply',
  'late_request',
);

/** Makes each call of `mock` suffer the next fault, until none is left. */
function injectFaults(mock, remainingFaults, lateRequests) {
  const handleRequest = mock.getMockImplementation();
  mock.mockImplementation(async request => {
    const fault = remainingFaults.shift() ?? 'none';
    if (fault === 'none') return handleRequest(request);
    if (fault === 'lost_reply') await handleRequest(request);
    if (fault === 'late_request') lateRequests.push(() => handleRequest(request));

    await new Promise(resolve => setTimeout(resolve, REQUEST_TIMEOUT_MS));
    throw new AppError('timeout', fault);
  });
}

async function runScenario(scenarioCommands, scenarioFaults) {
  let session = await createChatSession({
    conversations: [buildConversation(), buildConversation({ partnerId: 'maya' })],
    ownership: [buildOwnership({ quantity: 100 })],
  });
  await runSessionTimers();
  const { endpoints } = session.backend;
  const remainingFaults = [...scenarioFaults];
  const lateRequests = [];
  const queuedIds = new Set();
  const failedIds = new Set();
  const canceledIds = new Set();
  let isOnline = true;

  function recordOutbox() {
    for (const { event, delivery } of session.store.getState().outbox.entries) {
      queuedIds.add(event.clientId);
      if (delivery.status === 'failed') failedIds.add(event.clientId);
    }
  }

  async function cancelEntry(index) {
    const getEntries = () => session.store.getState().outbox.entries;
    const entryCount = getEntries().length;
    const clientId = getEntries().at(index)?.event.clientId;
    session.store.dispatch(cancelEvent(clientId));
    if (getEntries().length < entryCount) canceledIds.add(clientId);
  }

  const handlers = {
    cancelOldest: () => cancelEntry(0),
    cancelNewest: () => cancelEntry(-1),
    sendText: id => sendText(session, 'text', id),
    useGift: id => session.dispatch(sendItem(id, { type: 'gift_use', itemId: 'gift_kitten' })),
    advanceTime: milliseconds => jest.advanceTimersByTimeAsync(milliseconds),
    setOnline: value => session.environment.setOnline((isOnline = value)),
    deliverLateRequests: () => Promise.all(lateRequests.splice(0).map(deliver => deliver())),
    retryAll: () => Promise.all(CONVERSATION_IDS.map(id => session.dispatch(retryAllEvents(id)))),
    async restart() {
      session = await session.restart({ isOnline });
      session.store.subscribe(recordOutbox);
      await session.dispatch(chatOpened(CONVERSATION_ID));
    },
  };

  session.store.subscribe(recordOutbox);
  for (const mock of [
    session.writes.createEvent,
    endpoints.consumeGift,
    endpoints.resolveDeniedEvent,
    endpoints.cancelEvent,
  ]) {
    injectFaults(mock, remainingFaults, lateRequests);
  }
  for (const { name, argument } of scenarioCommands) {
    await handlers[name](argument);
    await flushPromises();
  }

  // The network recovers, and the user does nothing.
  handlers.setOnline(true);
  await runSessionTimers();
  remainingFaults.length = 0;
  await handlers.deliverLateRequests();
  await session.stop();
  return { session, queuedIds: [...queuedIds], failedIds, canceledIds };
}

it(
  'loses, duplicates and reorders nothing under disconnects, timeouts, lost replies, cancellations and restarts',
  async () => {
    jest.useFakeTimers();
    let failedEventCount = 0;
    let deletedEventCount = 0;

    const property = fc.asyncProperty(
      fc.array(commands, { maxLength: 28, size: 'max' }),
      fc.array(faults, { maxLength: 30, size: 'max' }),
      async (scenarioCommands, scenarioFaults) => {
        const { session, queuedIds, failedIds, canceledIds } = await runScenario(
          scenarioCommands,
          scenarioFaults,
        );
        const getLiveIds = events =>
          events.filter(({ deletedAt }) => !deletedAt).map(({ clientId }) => clientId);
        const { events } = session.backend.data;
        const expectedIds = queuedIds.filter(clientId => !canceledIds.has(clientId));
        failedEventCount += failedIds.size;
        deletedEventCount += events.filter(({ deletedAt }) => deletedAt).length;

        expect(getLiveIds(events).sort()).toEqual([...expectedIds].sort());
        expect(session.select(selectUnsentCount)).toBe(0);
        for (const id of CONVERSATION_IDS) {
          const serverIds = getLiveIds(
            events.filter(({ conversationId }) => conversationId === id),
          );
          expect(serverIds).toEqual(expectedIds.filter(clientId => serverIds.includes(clientId)));
          expect(getLiveIds(session.select(selectTimelineEvents, id)).reverse()).toEqual(serverIds);
        }
      },
    );

    await fc.assert(property, { seed: 20270109, numRuns: 150 });
    expect(failedEventCount).toBeGreaterThan(0);
    expect(deletedEventCount).toBeGreaterThan(0);
  },
  MODEL_TIMEOUT_MS,
);
