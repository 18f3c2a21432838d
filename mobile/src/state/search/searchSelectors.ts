import {
  getClearedUntil,
  matchesMessageQuery,
  type EventDocument,
  type FoundMessage,
} from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import type { Chat } from '../chats/chat';
import { selectChats } from '../chats/chatSelectors';
import { selectChatSettingsFields } from '../chatSettings/chatSettingsSelectors';
import type { RootState } from '../store';
import { createListSelector } from '../sync/createListSelector';
import { selectTimelineEvents } from '../timeline/timelineSelectors';
import type { MessageSearch } from './searchRequests';

export type SearchResult = FoundMessage & { chat: Chat };

/** Includes the user's queued events, edits and unsends. */
const selectSavedEvents = createListSelector([(state: RootState) => state], state =>
  state.timelines.flatMap(({ conversationId }) => selectTimelineEvents(state, conversationId)),
);

/** Returns the saved copy of `message` if it was unsent after the search returned it. */
function findDeletedCopy(savedEvents: EventDocument[], message: FoundMessage) {
  return savedEvents.find(
    ({ conversationId, clientId, body }) =>
      body === null && clientId === message.clientId && conversationId === message.conversationId,
  );
}

/**
 * Returns the results to show, newest first: `foundMessages` from the server or, if that is null,
 * the matching saved events. Messages of a blocked user or of a deleted chat are left out.
 */
export const selectSearchResults = createSelector(
  [
    selectSavedEvents,
    selectChats,
    selectChatSettingsFields,
    (_state: RootState, search: MessageSearch) => search,
    (_state: RootState, _search: MessageSearch, foundMessages: FoundMessage[] | null) =>
      foundMessages,
  ],
  (savedEvents, chats, settings, { query, conversationId }, foundMessages): SearchResult[] => {
    const messages =
      foundMessages?.filter(message => !findDeletedCopy(savedEvents, message)) ??
      savedEvents
        .filter(event => conversationId === null || event.conversationId === conversationId)
        .map(event => ({ ...event, body: event.body ?? '' }))
        .filter(({ body }) => matchesMessageQuery(body, query))
        .sort((first, second) => second.createdAt - first.createdAt);

    return messages.flatMap(message => {
      const chat = chats.find(({ id }) => id === message.conversationId);
      const isCleared = message.createdAt <= getClearedUntil(settings, message.conversationId);
      return chat && !isCleared ? { ...message, chat } : [];
    });
  },
);
