import { getErrorCode } from '@poppet/core';
import type { FirebaseClient } from '../../api/firebaseClient';
import { selectCanSendRequests } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { addTaskRunner, type TaskOutcome } from '../sync/addTaskRunner';
import { isTransientError } from '../sync/failures';
import type { EventChange } from './eventChange';
import { changeConfirmed, changeDiscarded, changeQueued, changeRefused } from './eventChangesSlice';
import { selectOutboxEntry } from './outboxSelectors';

/** Returns the changes to send, without those of an event that is still in the outbox. */
function selectSendableChanges(state: RootState): EventChange[] | undefined {
  if (!selectCanSendRequests(state)) return undefined;
  const changes = state.eventChanges.filter(
    ({ clientId, errorCode }) => !errorCode && !selectOutboxEntry(state, clientId),
  );
  return changes.length > 0 ? changes : undefined;
}

function requestChange({ callEndpoint }: FirebaseClient, change: EventChange): Promise<null> {
  const eventKey = { conversationId: change.conversationId, clientId: change.clientId };
  switch (change.type) {
    case 'edit':
      return callEndpoint('editEvent', {
        ...eventKey,
        body: change.body,
        revision: change.revision,
      });
    case 'reaction':
      return callEndpoint('setReaction', {
        ...eventKey,
        emoji: change.emoji,
        revision: change.revision,
      });
    case 'unsend':
      return callEndpoint('deleteEvent', eventKey);
    case 'cancel':
      return callEndpoint('cancelEvent', eventKey);
  }
}

async function sendChange(
  change: EventChange,
  { dispatch, pause, extra }: EffectApi,
): Promise<TaskOutcome> {
  const errorCode = await pause(requestChange(extra.firebaseClient, change).catch(getErrorCode));
  if (errorCode && isTransientError(errorCode)) return 'retry';

  // An event sent during a block exists only on this device. `event_not_found` counts as success,
  // so that the sender cannot detect the block.
  if (!errorCode || errorCode === 'event_not_found') dispatch(changeConfirmed(change));
  // A canceled event has no row on which to show the refusal.
  else if (change.type === 'cancel') dispatch(changeDiscarded(change));
  else dispatch(changeRefused({ ...change, errorCode }));
  return 'done';
}

/** Sends the changes concurrently, because the server orders them by `revision`. */
export function addChangeSender(startListening: StartListening): void {
  addTaskRunner(startListening, {
    selectTask: selectSendableChanges,
    isNewInput: changeQueued.match,
    async runTask(changes, api) {
      const outcomes = await Promise.all(changes.map(change => sendChange(change, api)));
      return outcomes.includes('retry') ? 'retry' : 'done';
    },
  });
}
