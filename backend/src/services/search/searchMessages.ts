import {
  AppError,
  getQueryTerms,
  matchesMessageQuery,
  type EndpointRequest,
  type EndpointResponse,
  type FoundMessage,
} from '@poppet/core';
import { Filter, type Query } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { StoredEvent } from '../../database/documents';
import type { ServiceContext } from '../context';
import { consumeQuota } from '../quotas';

// A call reads the quota, the cursor, MAX_COUNTED_TERMS counts and the batches: at most 97 reads.
const MAX_COUNTED_TERMS = 5;
const MAX_BATCH_COUNT = 3;
export const BATCH_SIZE = 30;
/** Firestore bills a count of up to this many documents as one read. */
const MAX_COUNT = 1000;
/** No further batch is read once a call has this many results. */
const SUFFICIENT_RESULT_COUNT = 15;

/** A conversation id contains both user ids, so the membership check reads no document. */
function queryOwnEvents(database: Database, userId: string, conversationId: string) {
  if (!conversationId.split('_').includes(userId)) {
    throw new AppError('conversation_not_found', `user ${userId} is not in ${conversationId}`);
  }
  return database.getEvents(conversationId);
}

export function queryAllOwnEvents(database: Database, userId: string) {
  return database.allEvents.where(
    Filter.or(
      Filter.where('senderId', '==', userId),
      Filter.where('search.recipientId', '==', userId),
    ),
  );
}

export function filterByTerm(events: Query<StoredEvent>, term: string) {
  return events.where('search.terms', 'array-contains', term).orderBy('createdAt', 'desc');
}

/** A query can filter by only one term, so this returns the query for the rarest. */
async function filterByRarestTerm(events: Query<StoredEvent>, terms: string[]) {
  const queries = terms.slice(0, MAX_COUNTED_TERMS).map(term => filterByTerm(events, term));
  if (queries.length <= 1) return queries[0];

  const counts = await Promise.all(
    queries.map(async query => (await query.limit(MAX_COUNT).count().get()).data().count),
  );
  return queries[counts.indexOf(Math.min(...counts))];
}

/** Returns one page of the caller's messages that match `query`, newest first. */
export async function searchMessages(
  context: ServiceContext,
  userId: string,
  { query, conversationId, cursor }: EndpointRequest<'searchMessages'>,
): Promise<EndpointResponse<'searchMessages'>> {
  const { database } = context;
  const events = conversationId
    ? queryOwnEvents(database, userId, conversationId)
    : queryAllOwnEvents(database, userId);
  const [candidates, cursorSnapshot] = await Promise.all([
    filterByRarestTerm(events, getQueryTerms(query)),
    cursor && queryOwnEvents(database, userId, cursor.conversationId).doc(cursor.clientId).get(),
    consumeQuota(context, { userId, quotaName: 'messageSearches' }),
  ]);
  const messages: FoundMessage[] = [];
  if (!candidates || cursorSnapshot?.exists === false) return { messages, nextCursor: null };

  let lastSnapshot = cursorSnapshot;
  for (let batchCount = 1; ; batchCount++) {
    const batch = lastSnapshot ? candidates.startAfter(lastSnapshot) : candidates;
    const { docs } = await batch.limit(BATCH_SIZE).get();
    for (const document of docs) {
      const { conversationId, clientId, senderId, body, createdAt } = document.data();
      if (body === null || !matchesMessageQuery(body, query)) continue;
      messages.push({ conversationId, clientId, senderId, body, createdAt: createdAt.toMillis() });
    }

    const lastOfFullBatch = docs[BATCH_SIZE - 1];
    if (!lastOfFullBatch) return { messages, nextCursor: null };
    if (batchCount === MAX_BATCH_COUNT || messages.length >= SUFFICIENT_RESULT_COUNT) {
      const { conversationId, clientId } = lastOfFullBatch.data();
      return { messages, nextCursor: { conversationId, clientId } };
    }
    lastSnapshot = lastOfFullBatch;
  }
}
