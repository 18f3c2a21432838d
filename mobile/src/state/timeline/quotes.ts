import { createSelector } from '@reduxjs/toolkit';
import { selectClearedUntil } from '../chatSettings/chatSettingsSelectors';
import { selectCanSendRequests } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { quotedEventsReceived } from '../sync/timelineActions';
import {
  quotedEventMissed,
  selectIsTimelineSynced,
  selectOpenConversationId,
} from './openChatSlice';
import type { TimelineEvent } from './timelineEvent';
import { selectEventsById, selectListedEvents } from './timelineSelectors';

const RETRY_DELAY_MS = 5000;

/** The original of a reply. `missing` means that the server does not have it, or that the user deleted it with the chat. */
export type Quote = TimelineEvent | 'unloaded' | 'missing';

/** Returns the quote of each listed reply, by its `replyToId`. */
export const selectQuotes = createSelector(
  [selectListedEvents, selectEventsById, (state: RootState) => state.openChat.missingEventIds],
  (events, eventsById, missingIds): ReadonlyMap<string, Quote> =>
    new Map(
      events
        .flatMap(({ replyToId }) => replyToId ?? [])
        .map(id => [id, eventsById.get(id) ?? (missingIds.includes(id) ? 'missing' : 'unloaded')]),
    ),
);

function selectUnloadedQuotes(state: RootState) {
  const conversationId = selectOpenConversationId(state);
  if (conversationId === null || !selectCanSendRequests(state)) return [];
  if (!selectIsTimelineSynced(state, conversationId)) return [];
  return [...selectQuotes(state, conversationId)]
    .filter(([, quote]) => quote === 'unloaded')
    .map(([clientId]) => ({ conversationId, clientId }));
}

/** Returns false if a request failed. */
async function loadQuotes({ getState, dispatch, extra }: EffectApi): Promise<boolean> {
  const requests = selectUnloadedQuotes(getState()).map(async ({ conversationId, clientId }) => {
    const event = await extra.firebaseClient.queries.getEvent({ conversationId, clientId });
    dispatch(
      event && event.createdAt > selectClearedUntil(getState(), conversationId)
        ? quotedEventsReceived({ conversationId, events: [event] })
        : quotedEventMissed(clientId),
    );
  });
  try {
    await Promise.all(requests);
    return true;
  } catch (error) {
    extra.errorReporter.reportError('loadQuotes', error);
    return false;
  }
}

export function addQuoteLoader(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectUnloadedQuotes(state).length > 0,
    effect: async (_action, api) => {
      api.unsubscribe();
      while (selectUnloadedQuotes(api.getState()).length > 0) {
        if (!(await api.pause(loadQuotes(api)))) await api.delay(RETRY_DELAY_MS);
      }
      api.subscribe();
    },
  });
}
