import { getErrorCode, REQUEST_TIMEOUT_MS, type EventDocument } from '@poppet/core';
import type { ForkedTaskAPI } from '@reduxjs/toolkit';
import { selectCanSendRequests } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { isTransientError } from '../sync/failures';
import { attemptEnded, attemptStarted, attemptThrottled } from './attemptsSlice';
import { deliverEntry } from './deliverEntry';
import { hasConnectionError, type OutboxEntry } from './outboxEntry';
import { selectOutboxEntries, selectOutboxEntry } from './outboxSelectors';
import { attemptFailed, eventSent, eventsRetried } from './outboxSlice';

const FIRST_RETRY_DELAY_MS = 1000;
const THROTTLE_DELAY_MS = 5000;

/** Returns the first entry to deliver whose conversation has no running attempt. */
function selectNextEntry(state: RootState) {
  if (!selectCanSendRequests(state)) return undefined;
  return selectOutboxEntries(state).find(
    entry =>
      (entry.delivery.status === 'queued' || hasConnectionError(entry)) &&
      !state.attempts.some(({ conversationId }) => conversationId === entry.event.conversationId),
  );
}

/**
 * Repeats the delivery until it succeeds, is refused, or REQUEST_TIMEOUT_MS has elapsed. A failed
 * attempt therefore takes the same time whether its requests fail at once or time out.
 */
async function deliverWithRetries(
  entry: OutboxEntry,
  api: EffectApi,
  task: ForkedTaskAPI,
): Promise<EventDocument> {
  const { clientId } = entry.event;
  const deadline = performance.now() + REQUEST_TIMEOUT_MS;

  for (let delayMs = FIRST_RETRY_DELAY_MS; ; delayMs *= 2) {
    try {
      // An earlier try can have stored the URL of an upload in the entry.
      const currentEntry = selectOutboxEntry(api.getState(), clientId) ?? entry;
      return await task.pause(deliverEntry(currentEntry, api, task));
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (task.signal.aborted || !isTransientError(errorCode)) throw error;
      if (errorCode === 'timeout') reopenStreams(api);

      const remainingMs = deadline - performance.now();
      // A tap on the failed event ends the wait.
      await task.pause(api.take(eventsRetried.match, Math.max(0, Math.min(delayMs, remainingMs))));
      if (remainingMs <= delayMs) throw error;
    }
  }
}

function reopenStreams({ extra: { firebaseClient, errorReporter } }: EffectApi) {
  firebaseClient.reconnect().catch(error => errorReporter.reportError('reconnect', error));
}

/** Records the outcome of one attempt. An attempt that is canceled is not a failure. */
async function runAttempt(entry: OutboxEntry, api: EffectApi, task: ForkedTaskAPI): Promise<void> {
  const { clientId } = entry.event;
  try {
    api.dispatch(eventSent(await deliverWithRetries(entry, api, task)));
  } catch (error) {
    if (task.signal.aborted) return;

    const errorCode = getErrorCode(error);
    if (errorCode === 'send_rate_exceeded') {
      api.dispatch(attemptThrottled(clientId));
      await task.delay(THROTTLE_DELAY_MS);
      return runAttempt(entry, api, task);
    }
    if (errorCode === 'unknown') api.extra.errorReporter.reportError('deliverEntry', error);
    api.dispatch(attemptFailed({ clientId, errorCode }));
  }
}

/** Sends each conversation's events in order. Conversations do not wait for each other. */
export function addOutboxSender(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectNextEntry(state) !== undefined,
    effect: async (_action, api) => {
      const entry = selectNextEntry(api.getState());
      if (!entry) return;
      // The connection is lost, or the event was confirmed by the listener or canceled.
      const isInterrupted = (_nextAction: unknown, state: RootState) =>
        !selectCanSendRequests(state) || !selectOutboxEntry(state, entry.event.clientId);

      api.dispatch(attemptStarted(entry.event));
      const attempt = api.fork(task => runAttempt(entry, api, task));
      await Promise.race([api.pause(attempt.result), api.condition(isInterrupted)]);
      attempt.cancel();
      api.dispatch(attemptEnded(entry.event));
    },
  });
}
