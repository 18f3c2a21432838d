import { getErrorCode } from '@poppet/core';
import { selectCanSendRequests, selectIsOnline } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { ignoreFailure } from '../sync/failures';
import { whenBecomesTrue } from '../sync/predicates';
import { deliverEntry } from './deliverEntry';
import type { OutboxEntry } from './outboxEntry';
import { selectOutboxEntries, selectOutboxEntry, selectQueuedEvents } from './outboxSelectors';
import { attemptFailed, eventSent, sendingResumed } from './outboxSlice';

const RETRY_DELAY_STEP_MS = 1000;

function selectNextEntry(state: RootState, conversationId: string) {
  if (!selectCanSendRequests(state)) return undefined;
  return selectOutboxEntries(state).find(
    ({ event, delivery }) =>
      event.conversationId === conversationId && delivery.status === 'queued',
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

/** Runs one sender for each conversation that has queued events. */
export function addOutboxSender(startListening: StartListening): void {
  const busyConversationIds = new Set<string>();

  async function drainQueue(conversationId: string, api: EffectApi) {
    if (busyConversationIds.has(conversationId)) return;
    busyConversationIds.add(conversationId);
    try {
      const getNextEntry = () => selectNextEntry(api.getState(), conversationId);
      for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
        await attemptDelivery(entry, api);
      }
    } finally {
      busyConversationIds.delete(conversationId);
    }
  }

  startListening({
    predicate: (_action, state) =>
      selectCanSendRequests(state) &&
      selectQueuedEvents(state).some(event => !busyConversationIds.has(event.conversationId)),
    effect: async (_action, api) => {
      const events = selectQueuedEvents(api.getState());
      await Promise.all(events.map(({ conversationId }) => drainQueue(conversationId, api)));
    },
  });

  startListening({
    predicate: whenBecomesTrue(selectIsOnline),
    effect: (_action, { dispatch }) => {
      dispatch(sendingResumed());
    },
  });
}
