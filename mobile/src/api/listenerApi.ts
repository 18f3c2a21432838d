import { getDailyActivityId, type EventDocument } from '@poppet/core';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
} from 'firebase/firestore';
import type { ListenerApi } from './firebaseClient';
import {
  observeChanges,
  observeCollection,
  observeDocument,
  observeLiveWrites,
  observeQueryResult,
} from './observeSnapshots';
import { createPageQuery, readPage } from './pages';
import { readDocument } from './readSnapshot';
import {
  getEventsReference,
  getNotificationsReference,
  getTypingReference,
  getUserReference,
} from './references';

const MAX_NOTIFICATION_COUNT = 50;

export function createListenerApi(firestore: Firestore): ListenerApi {
  const queryByOwner = (path: string, ownerField: string, userId: string) =>
    query(collection(firestore, path), where(ownerField, '==', userId));
  const queryByMember = (path: string, userId: string) =>
    query(collection(firestore, path), where('memberIds', 'array-contains', userId));

  return {
    observeUser: (userId, observer) =>
      observeDocument(getUserReference(firestore, userId), observer),
    observeMatchQueueEntry: (userId, observer) =>
      observeDocument(doc(firestore, 'matchQueue', userId), observer),
    observeDailyActivity: (userId, day, observer) =>
      observeDocument(doc(firestore, 'dailyActivity', getDailyActivityId(userId, day)), observer),
    observeOwnership: (userId, syncedUntil, observer) =>
      observeChanges(queryByOwner('ownership', 'userId', userId), syncedUntil, observer),
    observeBlocks: (userId, observer) =>
      observeCollection(queryByOwner('userBlocks', 'blockerId', userId), observer),
    observeFriendships: (userId, syncedUntil, observer) =>
      observeChanges(queryByMember('friendships', userId), syncedUntil, observer),
    observeRemovedFriendships: (userId, syncedUntil, observer) =>
      observeChanges(
        collection(firestore, 'users', userId, 'removedFriendships'),
        syncedUntil,
        observer,
      ),
    observeConversations: (userId, syncedUntil, observer) =>
      observeChanges(queryByMember('conversations', userId), syncedUntil, observer),

    observeNotifications: (userId, observer) =>
      observeCollection(
        query(
          getNotificationsReference(firestore, userId),
          orderBy('createdAt', 'desc'),
          limit(MAX_NOTIFICATION_COUNT),
        ),
        observer,
      ),

    observeLatestEvents: (conversationId, observer) =>
      observeQueryResult(
        createPageQuery(getEventsReference(firestore, conversationId)),
        snapshot => readPage(snapshot, readDocument<EventDocument>),
        observer,
      ),

    observeChangedEvents: (conversationId, since, observer) =>
      observeCollection<EventDocument>(
        query(
          getEventsReference(firestore, conversationId),
          where('updatedAt', '>=', Timestamp.fromMillis(since)),
        ),
        {
          ...observer,
          onNext: ({ documents }) =>
            observer.onNext(documents.map(({ id: _id, ...event }) => event)),
        },
      ),

    observeEvent: ({ conversationId, clientId }, observer) =>
      observeDocument(doc(getEventsReference(firestore, conversationId), clientId), observer),

    observeTyping: (conversationId, userId, observer) =>
      observeLiveWrites(getTypingReference(firestore, conversationId, userId), observer),
  };
}
