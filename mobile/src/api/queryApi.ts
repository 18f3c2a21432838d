import type { CoinLedgerDocument, EventDocument, InviteDocument } from '@poppet/core';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { QueryApi } from './firebaseClient';
import { createNewerPageQuery, createPageQuery, readPage } from './pages';
import { readDocument, readDocumentWithId } from './readSnapshot';
import { getEventsReference } from './references';
import { runRequest } from './runRequest';

/**
 * About one screen of rows. The list must render all newer rows before it can scroll to an event.
 */
const NEWER_EVENT_COUNT = 20;

async function getEventPage(pageQuery: Query) {
  return readPage(await getDocsFromServer(pageQuery), readDocument<EventDocument>);
}

export function createQueryApi(firestore: Firestore): QueryApi {
  return {
    getOlderEvents: (conversationId, cursor) =>
      runRequest(async () => {
        const events = getEventsReference(firestore, conversationId);
        return getEventPage(createPageQuery(events, cursor));
      }),

    getNewerEvents: (conversationId, cursor) =>
      runRequest(async () => {
        const events = getEventsReference(firestore, conversationId);
        return (await getEventPage(createNewerPageQuery(events, cursor))).documents;
      }),

    getEventsAround: (conversationId, time) =>
      runRequest(async () => {
        const events = getEventsReference(firestore, conversationId);
        const endTime = Timestamp.fromMillis(time + 1);
        const laterEvents = query(events, where('createdAt', '>=', endTime), orderBy('createdAt'));
        const [older, newer] = await Promise.all([
          getEventPage(createPageQuery(query(events, where('createdAt', '<', endTime)))),
          getEventPage(query(laterEvents, limit(NEWER_EVENT_COUNT))),
        ]);
        return { older, newer: newer.documents };
      }),

    getEvent: ({ conversationId, clientId }) =>
      runRequest(async () => {
        const snapshot = await getDocFromServer(
          doc(getEventsReference(firestore, conversationId), clientId),
        );
        return snapshot.exists() ? readDocument<EventDocument>(snapshot) : null;
      }),

    getPhotoEvents: (conversationId, cursor) =>
      runRequest(async () => {
        const events = getEventsReference(firestore, conversationId);
        return getEventPage(createPageQuery(query(events, where('type', '==', 'photo')), cursor));
      }),

    getInvites: userId =>
      runRequest(async () => {
        const invites = query(collection(firestore, 'invites'), where('inviterId', '==', userId));
        return (await getDocsFromServer(invites)).docs.map(readDocument<InviteDocument>);
      }),

    getCoinLedgerPage: (userId, cursor) =>
      runRequest(async () => {
        const entries = query(collection(firestore, 'coinLedger'), where('userId', '==', userId));
        const snapshot = await getDocsFromServer(createPageQuery(entries, cursor));
        return readPage(snapshot, readDocumentWithId<CoinLedgerDocument>);
      }),
  };
}
