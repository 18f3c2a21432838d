import { isContentRemoved } from '../outbox/eventChange';
import { changeConfirmed } from '../outbox/eventChangesSlice';
import type { StartListening } from '../store';
import { selectSentEvents } from '../timeline/timelineSelectors';
import { conversationsSlice } from './conversationsSlice';

/**
 * Applies an unsend to a saved timeline from the conversation's `lastEvent`, because a closed chat
 * has no event listener.
 */
export function addUnsendListener(startListening: StartListening): void {
  startListening({
    actionCreator: conversationsSlice.updateReceived,
    effect: ({ payload: { documents } }, { getState, dispatch }) => {
      for (const { id: conversationId, lastEvent } of documents) {
        if (!lastEvent || !isContentRemoved(lastEvent)) continue;
        const { clientId, senderId: userId, deletedAt: queuedAt = Date.now() } = lastEvent;
        const isSaved = selectSentEvents(getState(), conversationId).some(
          event => event.clientId === clientId && !isContentRemoved(event),
        );
        if (isSaved)
          dispatch(changeConfirmed({ type: 'unsend', conversationId, clientId, userId, queuedAt }));
      }
    },
  });
}
