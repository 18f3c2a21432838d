import type { EventKey } from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectClearedUntil } from '../chatSettings/chatSettingsSelectors';
import { selectCanSendRequests } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { addTaskRunner } from '../sync/addTaskRunner';
import { quotedEventsReceived } from '../sync/timelineActions';
import {
  quotedEventNotFound,
  selectIsTimelineSynced,
  selectOpenConversationId,
} from './openChatSlice';
import type { TimelineEvent } from './timelineEvent';
import { selectEventsById, selectListedEvents } from './timelineSelectors';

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

function selectUnloadedQuoteKeys(state: RootState): EventKey[] | undefined {
  const conversationId = selectOpenConversationId(state);
  if (conversationId === null || !selectCanSendRequests(state)) return undefined;
  if (!selectIsTimelineSynced(state, conversationId)) return undefined;
  const eventKeys = [...selectQuotes(state, conversationId)]
    .filter(([, quote]) => quote === 'unloaded')
    .map(([clientId]) => ({ conversationId, clientId }));
  return eventKeys.length > 0 ? eventKeys : undefined;
}

async function loadQuote(eventKey: EventKey, { getState, dispatch, extra }: EffectApi) {
  const { conversationId, clientId } = eventKey;
  const event = await extra.firebaseClient.queries.getEvent(eventKey);
  dispatch(
    event && event.createdAt > selectClearedUntil(getState(), conversationId)
      ? quotedEventsReceived({ conversationId, events: [event] })
      : quotedEventNotFound(clientId),
  );
}

export function addQuoteLoader(startListening: StartListening): void {
  addTaskRunner(startListening, {
    selectTask: selectUnloadedQuoteKeys,
    async runTask(eventKeys, api) {
      const requests = eventKeys.map(eventKey => loadQuote(eventKey, api));
      const results = await api.pause(Promise.allSettled(requests));
      const failure = results.find(result => result.status === 'rejected');
      if (!failure) return 'done';
      api.extra.errorReporter.reportError('loadQuotes', failure.reason);
      return 'retry';
    },
  });
}
