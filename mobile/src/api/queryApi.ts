import type { CoinLedgerDocument, EventDocument } from '@poppet/core';
import { collection, getDocsFromServer, query, where, type Firestore } from 'firebase/firestore';
import type { QueryApi } from './firebaseClient';
import { createPageQuery, readPage } from './pages';
import { readDocument, readDocumentWithId } from './readSnapshot';
import { getEventsReference } from './references';
import { runRequest } from './runRequest';

export function createQueryApi(firestore: Firestore): QueryApi {
  return {
    getOlderEvents: (conversationId, cursor) =>
      runRequest(async () => {
        const events = getEventsReference(firestore, conversationId);
        const snapshot = await getDocsFromServer(createPageQuery(events, cursor));
        return readPage(snapshot, readDocument<EventDocument>);
      }),

    getCoinLedgerPage: (userId, cursor) =>
      runRequest(async () => {
        const entries = query(collection(firestore, 'coinLedger'), where('userId', '==', userId));
        const snapshot = await getDocsFromServer(createPageQuery(entries, cursor));
        return readPage(snapshot, readDocumentWithId<CoinLedgerDocument>);
      }),
  };
}
