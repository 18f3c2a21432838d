import { getErrorCode } from '@poppet/core';
import { selectCanSendRequests } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { ignoreFailure } from '../sync/failures';
import { attemptEnded, attemptStarted } from './attemptsSlice';
import { deliverEntry } from './deliverEntry';
import type { OutboxEntry } from './outboxEntry';
import { selectOutboxEntries, selectOutboxEntry } from './outboxSelectors';
import { attemptFailed, eventSent } from './outboxSlice';

const RETRY_DELAY_STEP_MS = 1000;

/** Returns the first queued entry whose conversation has no running attempt. */
function selectNextEntry(state: RootState) {
  if (!selectCanSendRequests(state)) return undefined;
  return selectOutboxEntries(state).find(
    ({ event, delivery }) =>
      delivery.status === 'queued' &&
      !state.attempts.some(({ conversationId }) => conversationId === event.conversationId),
  );
}

/** Makes one attempt and records its outcome. After a failure, also waits out the retry delay. */
async function attemptDelivery(entry: OutboxEntry, api: EffectApi) {
  const { clientId } = entry.event;
  // The connection is lost, which is not a failure, or the listener has confirmed the event.
  const isInterrupted = (_action: unknown, state: RootState) =>
    !selectCanSendRequests(state) || !selectOutboxEntry(state, clientId);

  const attempt = api.fork(task => task.pause(deliverEntry(entry, api, task)));
  api.condition(isInterrupted).then(attempt.cancel, ignoreFailure);
  const result = await api.pause(attempt.result);

  if (result.status === 'ok') api.dispatch(eventSent(result.value));
  if (result.status !== 'rejected') return;

  const errorCode = getErrorCode(result.error);
  api.dispatch(attemptFailed({ clientId, errorCode }));
  if (errorCode === 'timeout') api.extra.firebaseClient.reconnect().catch(ignoreFailure);

  const delivery = selectOutboxEntry(api.getState(), clientId)?.delivery;
  if (delivery?.status === 'queued') {
    await api.condition(isInterrupted, RETRY_DELAY_STEP_MS * delivery.failureCount);
  }
}

/** Sends each conversation's events in order. Conversations do not wait for each other. */
export function addOutboxSender(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectNextEntry(state) !== undefined,
    effect: async (_action, api) => {
      const entry = selectNextEntry(api.getState());
      if (!entry) return;

      api.dispatch(attemptStarted(entry.event));
      await attemptDelivery(entry, api);
      api.dispatch(attemptEnded(entry.event));
    },
  });
}
