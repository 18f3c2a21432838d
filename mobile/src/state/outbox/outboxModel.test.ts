import { AppError, REQUEST_TIMEOUT_MS } from '@poppet/core';
import fc from 'fast-check';
import { sendItem } from '../composer/sendThunks';
import { chatOpened } from '../sync/timelineActions';
import { createChatSession, sendText } from '../testing/createChatSession';
import { buildConversation, buildOwnership, CONVERSATION_ID } from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import { selectTimelineEvents } from '../timeline/timelineSelectors';
import { retryAllEvents } from './retryThunks';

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
    arbitrary: fc.record({ name: fc.constantFrom('restart', 'deliverLateRequests', 'retryAll') }),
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
  await jest.runAllTimersAsync();
  const { endpoints } = session.backend;
  const remainingFaults = [...scenarioFaults];
  const lateRequests = [];
  const queuedIds = new Set();
  const failedIds = new Set();
  let isOnline = true;

  function recordOutbox() {
    for (const { event, delivery } of session.store.getState().outbox.entries) {
      queuedIds.add(event.clientId);
      if (delivery.status === 'failed') failedIds.add(event.clientId);
    }
  }

  const handlers = {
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
  ]) {
    injectFaults(mock, remainingFaults, lateRequests);
  }
  for (const { name, argument } of scenarioCommands) {
    await handlers[name](argument);
    await flushPromises();
  }

  // The network recovers, and the user retries whatever has failed.
  handlers.setOnline(true);
  await jest.runAllTimersAsync();
  remainingFaults.length = 0;
  await handlers.retryAll();
  await handlers.deliverLateRequests();
  await session.stop();
  return { session, queuedIds: [...queuedIds], failedIds };
}

it(
  'loses, duplicates and reorders nothing under disconnects, timeouts, lost replies and restarts',
  async () => {
    jest.useFakeTimers();
    let failedEventCount = 0;

    const property = fc.asyncProperty(
      fc.array(commands, { maxLength: 28, size: 'max' }),
      fc.array(faults, { maxLength: 30, size: 'max' }),
      async (scenarioCommands, scenarioFaults) => {
        const { session, queuedIds, failedIds } = await runScenario(
          scenarioCommands,
          scenarioFaults,
        );
        const getIds = events => events.map(({ clientId }) => clientId);
        const { events } = session.backend.data;
        failedEventCount += failedIds.size;

        expect(getIds(events).sort()).toEqual([...queuedIds].sort());
        expect(session.store.getState().outbox.entries).toEqual([]);
        for (const id of CONVERSATION_IDS) {
          const serverIds = getIds(events.filter(({ conversationId }) => conversationId === id));
          const neverFailedIds = serverIds.filter(clientId => !failedIds.has(clientId));
          expect(neverFailedIds).toEqual(
            queuedIds.filter(clientId => neverFailedIds.includes(clientId)),
          );
          expect(getIds(session.select(selectTimelineEvents, id)).reverse()).toEqual(serverIds);
        }
      },
    );

    await fc.assert(property, { seed: 20270109, numRuns: 150 });
    expect(failedEventCount).toBeGreaterThan(0);
  },
  MODEL_TIMEOUT_MS,
);
