import type { EventDocument, LastEvent } from '@poppet/core';
import { changeConfirmed } from '../outbox/eventChangesSlice';
import type { StartListening } from '../store';
import { selectSentEvents } from '../timeline/timelineSelectors';
import { conversationsSlice } from './conversationsSlice';

function isContentRemoved(saved: EventDocument, lastEvent: LastEvent): boolean {
  if (saved.type === 'gift') return saved.body !== null && lastEvent.body === null;
  return lastEvent.deletedAt !== undefined && !saved.deletedAt;
}

/**
 * Applies an unsend to a saved timeline from the conversation's `lastEvent`, because a closed chat
 * has no event listener.
 */
export function addUnsendListener(startListening: StartListening): void {
  startListening({
    actionCreator: conversationsSlice.updateReceived,
    effect: ({ payload: { documents } }, { getState, dispatch }) => {
      for (const { id: conversationId, lastEvent } of documents) {
        if (!lastEvent) continue;
        const { clientId, senderId: userId, deletedAt: queuedAt = Date.now() } = lastEvent;
        const isSaved = selectSentEvents(getState(), conversationId).some(
          event => event.clientId === clientId && isContentRemoved(event, lastEvent),
        );
        if (isSaved)
          dispatch(changeConfirmed({ type: 'unsend', conversationId, clientId, userId, queuedAt }));
      }
    },
  });
}
