import { changeConfirmed } from '../outbox/eventChangesSlice';
import type { StartListening } from '../store';
import { selectSentEvents } from '../timeline/timelineSelectors';
import { conversationsSlice } from './conversationsSlice';

/** A closed chat has no listener, but its summary tells when its last event is unsent. */
export function addUnsendListener(startListening: StartListening): void {
  startListening({
    actionCreator: conversationsSlice.updateReceived,
    effect: ({ payload: { documents } }, { getState, dispatch }) => {
      for (const { id: conversationId, lastEvent } of documents) {
        if (!lastEvent?.deletedAt) continue;
        const { clientId, senderId: userId, deletedAt: queuedAt } = lastEvent;
        const isSaved = selectSentEvents(getState(), conversationId).some(
          event => event.clientId === clientId && !event.deletedAt,
        );
        if (isSaved)
          dispatch(changeConfirmed({ type: 'unsend', conversationId, clientId, userId, queuedAt }));
      }
    },
  });
}
