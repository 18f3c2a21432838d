import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { PAGE_SIZE, type Page, type PageCursor } from './firebaseClient';

/** The document id orders documents of equal time, so that no page boundary skips one. */
export function createPageQuery(source: Query, cursor?: PageCursor): Query {
  const firstPage = query(
    source,
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(PAGE_SIZE),
  );
  if (!cursor) return firstPage;
  return query(firstPage, startAfter(Timestamp.fromMillis(cursor.createdAt), cursor.id));
}

/** Returns the documents that follow `cursor`, oldest first. */
export function createNewerPageQuery(source: Query, cursor: PageCursor): Query {
  return query(
    source,
    orderBy('createdAt'),
    orderBy(documentId()),
    startAfter(Timestamp.fromMillis(cursor.createdAt), cursor.id),
    limit(PAGE_SIZE),
  );
}

export function readPage<Document>(
  snapshot: QuerySnapshot,
  readItem: (document: DocumentSnapshot) => Document,
): Page<Document> {
  return {
    documents: snapshot.docs.filter(document => !document.metadata.hasPendingWrites).map(readItem),
    hasOlder: snapshot.size === PAGE_SIZE,
  };
}
