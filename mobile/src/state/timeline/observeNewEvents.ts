import { addListener } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../../services/deviceServices';
import { readMarkAdvanced } from '../chats/readMarksSlice';
import { eventQueued } from '../outbox/outboxSlice';
import type { AppStore, RootState } from '../store';
import { selectUnreadEvents } from './readSelectors';
import { toSentEvent, toUnsentEvent, type TimelineEvent } from './timelineEvent';

const addStoreListener = addListener.withTypes<RootState>();

/**
 * Reports each event that the scene should play, once, oldest first: the user's own when it is
 * queued, and the partner's when it becomes read. Subscribe before dispatching `chatOpened`.
 */
export function observeNewEvents(
  store: AppStore,
  conversationId: string,
  listener: (event: TimelineEvent) => void,
): Unsubscribe {
  return store.dispatch(
    addStoreListener({
      predicate: action => eventQueued.match(action) || readMarkAdvanced.match(action),
      effect: (action, { getOriginalState }) => {
        if (eventQueued.match(action) && action.payload.event.conversationId === conversationId) {
          listener(toUnsentEvent(action.payload));
        }
        if (readMarkAdvanced.match(action) && action.payload.conversationId === conversationId) {
          const events = selectUnreadEvents(getOriginalState(), conversationId);
          for (const event of [...events].reverse()) listener(toSentEvent(event));
        }
      },
    }),
  );
}
