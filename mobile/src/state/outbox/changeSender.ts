import { getErrorCode } from '@poppet/core';
import type { FirebaseClient } from '../../api/firebaseClient';
import { selectCanSendRequests } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { isTransientError } from '../sync/failures';
import type { EventChange } from './eventChange';
import { changeConfirmed, changeDiscarded, changeQueued, changeRefused } from './eventChangesSlice';
import { selectOutboxEntry } from './outboxSelectors';

const RETRY_DELAY_MS = 5000;

/** A change waits until its event has left the outbox. */
function selectSendableChanges(state: RootState): EventChange[] {
  if (!selectCanSendRequests(state)) return [];
  return state.eventChanges.filter(
    ({ clientId, errorCode }) => !errorCode && !selectOutboxEntry(state, clientId),
  );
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

/** Returns false if the server gave no decision. */
async function sendChange(change: EventChange, { dispatch, pause, extra }: EffectApi) {
  const errorCode = await pause(requestChange(extra.firebaseClient, change).catch(getErrorCode));
  if (errorCode && isTransientError(errorCode)) return false;

  // An event that was sent during a block exists only on this device, and the block must not show.
  if (!errorCode || errorCode === 'event_not_found') dispatch(changeConfirmed(change));
  // A canceled event has no row on which to show the refusal.
  else if (change.type === 'cancel') dispatch(changeDiscarded(change));
  else dispatch(changeRefused({ ...change, errorCode }));
  return true;
}

/** The server orders changes by their revision, so they are sent together. */
export function addChangeSender(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectSendableChanges(state).length > 0,
    effect: async (_action, api) => {
      api.unsubscribe();
      while (selectSendableChanges(api.getState()).length > 0) {
        const changes = selectSendableChanges(api.getState());
        const outcomes = await Promise.all(changes.map(change => sendChange(change, api)));
        if (outcomes.includes(false)) await api.take(changeQueued.match, RETRY_DELAY_MS);
      }
      api.subscribe();
    },
  });
}
