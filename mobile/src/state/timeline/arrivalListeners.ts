import { addListener } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../../services/deviceServices';
import { selectIsForeground } from '../session/sessionSlice';
import type { AppStore, RootState, StartListening } from '../store';
import { eventsArrived } from './arrivalsSlice';
import { selectIsTimelineSynced, selectOpenConversationId } from './openChatSlice';
import { selectReadTime, selectUnreadEvents } from './readSelectors';
import { toSentEvent, toUnsentEvent, type TimelineEvent } from './timelineEvent';
import { MAX_UNSCROLLED_EVENT_COUNT } from './viewportSlice';

const MAX_PLAYED_EVENT_COUNT = 5;

/** Returns the events of the open chat that no `eventsArrived` has reported, oldest first. */
function selectArrival(state: RootState) {
  const conversationId = selectOpenConversationId(state);
  if (conversationId === null || !selectIsForeground(state)) return undefined;

  const { arrivedUntil, ownEntry } = state.arrivals;
  const events = selectUnreadEvents(state, conversationId)
    .filter(({ createdAt }) => createdAt > (arrivedUntil[conversationId] ?? 0))
    .map(event => toSentEvent(event))
    .reverse();
  if (ownEntry?.event.conversationId === conversationId) events.push(toUnsentEvent(ownEntry));
  return events.length === 0 ? undefined : { conversationId, events };
}

export function addArrivalListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectArrival(state) !== undefined,
    effect: (_action, { getState, getOriginalState, dispatch }) => {
      const arrival = selectArrival(getState());
      if (!arrival) return;

      const { conversationId, events } = arrival;
      const previousState = getOriginalState();
      const wasLive =
        selectIsForeground(previousState) && selectIsTimelineSynced(previousState, conversationId);
      // Many events at once are those that the partner sent during a lost connection.
      const wasAway = !wasLive || events.length > MAX_UNSCROLLED_EVENT_COUNT;
      const hasPartnerEvent = events[0]?.delivery.status === 'sent';
      const unreadSince =
        wasAway && hasPartnerEvent ? selectReadTime(getState(), conversationId) : null;
      dispatch(eventsArrived({ ...arrival, unreadSince }));
    },
  });
}

function hasItemClip({ type }: TimelineEvent): boolean {
  return type === 'action' || type === 'gift' || type === 'gift_use';
}

/** Returns the newest actions and gifts, and then as many of the newest other events as fit. */
function listEventsToPlay(events: TimelineEvent[]): TimelineEvent[] {
  const itemEvents = events.filter(hasItemClip).slice(-MAX_PLAYED_EVENT_COUNT);
  const otherEvents = events.filter(event => !hasItemClip(event) && !event.deletedAt);
  const skippedCount = itemEvents.length + otherEvents.length - MAX_PLAYED_EVENT_COUNT;
  return [...itemEvents, ...otherEvents.slice(Math.max(0, skippedCount))];
}

/** Reports each event that the scene should play. Subscribe before dispatching `chatOpened`. */
export function observeArrivals(
  store: AppStore,
  conversationId: string,
  listener: (event: TimelineEvent) => void,
): Unsubscribe {
  return store.dispatch(
    addListener({
      actionCreator: eventsArrived,
      effect: ({ payload }) => {
        if (payload.conversationId !== conversationId) return;
        for (const event of listEventsToPlay(payload.events)) listener(event);
      },
    }),
  );
}
