import { getPairId, type EventDocument } from '@poppet/core';
import type { UnknownAction } from '@reduxjs/toolkit';
import type {
  CollectionUpdate,
  ListenerApi,
  ObserveChanges,
  Observer,
} from '../api/firebaseClient';
import type { Unsubscribe } from '../services/deviceServices';
import { selectOpenChat } from './chats/chatSelectors';
import { conversationsSlice } from './chats/conversationsSlice';
import { blocksSlice, friendshipsSlice } from './friends/friendSlices';
import { matchQueueEntryReceived } from './matching/matchQueueSlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import { dailyActivityReceived, selectRewardDay } from './rewards/rewardsSlice';
import { selectUserId } from './session/sessionSlice';
import type { AppStore, RootState } from './store';
import { keepSubscribed } from './sync/keepSubscribed';
import type { ListenerName } from './sync/listenerErrorsSlice';
import { ownershipSlice } from './sync/ownershipSlice';
import { changedEventsReceived, latestEventsReceived } from './sync/timelineActions';
import { partnerTyped, selectOpenConversationId } from './timeline/openChatSlice';
import { selectChangeSyncedConversationId, selectTimeline } from './timeline/timelineSelectors';
import { userReceived } from './user/userSlice';

/** Opens every Firestore listener of the app: those of the user and those of the open chat. */
export function startSubscriptions(store: AppStore, listeners: ListenerApi): Unsubscribe[] {
  const userId = selectUserId(store.getState());

  function subscribe<Value>(
    name: ListenerName,
    observe: (userId: string, observer: Observer<Value>) => Unsubscribe,
    toAction: (value: Value) => UnknownAction,
  ) {
    return keepSubscribed(store, { name, selectKey: selectUserId, observe, toAction });
  }

  function subscribeToChanges<Document>(
    name: ListenerName,
    observeChanges: ObserveChanges<Document>,
    toAction: (update: CollectionUpdate<Document>) => UnknownAction,
    selectSyncedUntil: (state: RootState) => number | null,
  ) {
    return subscribe<CollectionUpdate<Document>>(
      name,
      (_userId, observer) => observeChanges(userId, selectSyncedUntil(store.getState()), observer),
      toAction,
    );
  }

  return [
    subscribe('user', listeners.observeUser, userReceived),
    // Blocks come before the lists that they filter.
    subscribe('blocks', listeners.observeBlocks, blocksSlice.updateReceived),
    subscribeToChanges(
      'conversations',
      listeners.observeConversations,
      conversationsSlice.updateReceived,
      state => state.conversations.syncedUntil,
    ),
    subscribeToChanges(
      'friendships',
      listeners.observeFriendships,
      friendshipsSlice.updateReceived,
      state => state.friendships.syncedUntil,
    ),
    subscribeToChanges(
      'removedFriendships',
      listeners.observeRemovedFriendships,
      friendshipsSlice.removalsReceived,
      state => state.friendships.removalsSyncedUntil,
    ),
    subscribe('notifications', listeners.observeNotifications, notificationsSlice.updateReceived),
    subscribeToChanges(
      'ownership',
      listeners.observeOwnership,
      ownershipSlice.updateReceived,
      state => state.ownership.syncedUntil,
    ),
    keepSubscribed(store, {
      name: 'matchQueue',
      selectKey: state => (state.matchQueue.isSearching ? userId : null),
      observe: listeners.observeMatchQueueEntry,
      toAction: matchQueueEntryReceived,
    }),
    keepSubscribed(store, {
      name: 'dailyActivity',
      // A chat does not show the day's event count, and each change would cost a read.
      selectKey: state => (selectOpenConversationId(state) ? null : selectRewardDay(state)),
      toAction: dailyActivityReceived,
      observe: (day, observer) => listeners.observeDailyActivity(userId, day, observer),
    }),
    keepSubscribed(store, {
      name: 'latestEvents',
      selectKey: selectOpenConversationId,
      observe: listeners.observeLatestEvents,
      toAction: (page, conversationId) => latestEventsReceived({ conversationId, page }),
    }),
    keepSubscribed(store, {
      name: 'changedEvents',
      selectKey: selectChangeSyncedConversationId,
      observe: (conversationId, observer: Observer<EventDocument[]>) => {
        const since = selectTimeline(store.getState(), conversationId)?.changesSyncedUntil ?? 0;
        return listeners.observeChangedEvents(conversationId, since, observer);
      },
      toAction: (events, conversationId) => changedEventsReceived({ conversationId, events }),
    }),
    keepSubscribed(store, {
      name: 'typing',
      selectKey: state => selectOpenChat(state)?.partnerId ?? null,
      observe: (partnerId, observer) =>
        listeners.observeTyping(getPairId(userId, partnerId), partnerId, observer),
      toAction: () => partnerTyped(),
    }),
  ];
}
