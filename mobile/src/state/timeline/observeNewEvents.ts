import { addListener, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../../services/deviceServices';
import { eventQueued } from '../outbox/outboxSlice';
import type { AppStore, RootState } from '../store';
import { chatOpened } from '../sync/timelineActions';
import { readMarkAdvanced } from './readMarksSlice';
import { selectUnreadEvents } from './readSelectors';
import { toSentEvent, toUnsentEvent, type TimelineEvent } from './timelineEvent';

const MAX_PLAYED_UNREAD_COUNT = 5;

const addStoreListener = addListener.withTypes<RootState>();

/** Oldest first. `state` is the state before `action`. */
function getNewEvents(state: RootState, action: UnknownAction): TimelineEvent[] {
  if (eventQueued.match(action)) return [toUnsentEvent(action.payload)];
  if (readMarkAdvanced.match(action)) {
    return selectUnreadEvents(state, action.payload.conversationId)
      .slice(0, MAX_PLAYED_UNREAD_COUNT)
      .map(event => toSentEvent(event))
      .reverse();
  }
  const { unplayedEntry } = state.openChat;
  return unplayedEntry ? [toUnsentEvent(unplayedEntry)] : [];
}

/**
 * Reports each event that the scene should play, once, oldest first: the user's own when it is
 * queued or its chat opens, and the partner's when it becomes read. Subscribe immediately before
 * dispatching `chatOpened`.
 */
export function observeNewEvents(
  store: AppStore,
  conversationId: string,
  listener: (event: TimelineEvent) => void,
): Unsubscribe {
  return store.dispatch(
    addStoreListener({
      matcher: isAnyOf(eventQueued, readMarkAdvanced, chatOpened),
      effect: (action, { getOriginalState }) => {
        for (const event of getNewEvents(getOriginalState(), action)) {
          if (event.conversationId === conversationId) listener(event);
        }
      },
    }),
  );
}
