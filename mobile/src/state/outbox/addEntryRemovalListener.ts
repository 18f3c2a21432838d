import type { EffectApi, StartListening } from '../store';
import type { OutboxEntry } from './outboxEntry';
import { selectOutboxEntries, selectOutboxEntry } from './outboxSelectors';

/** Calls `onRemoved` with the entries that an action removed from the outbox, sent or canceled. */
export function addEntryRemovalListener(
  startListening: StartListening,
  onRemoved: (entries: OutboxEntry[], api: EffectApi) => void | Promise<void>,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectOutboxEntries(state).length < selectOutboxEntries(previousState).length,
    effect: (_action, api) => {
      const removedEntries = selectOutboxEntries(api.getOriginalState()).filter(
        ({ event }) => !selectOutboxEntry(api.getState(), event.clientId),
      );
      return onRemoved(removedEntries, api);
    },
  });
}
