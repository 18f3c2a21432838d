import {
  onSnapshot,
  query,
  Timestamp,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { CollectionUpdate, Observer } from './firebaseClient';
import { readDocument, readDocumentWithId } from './readSnapshot';
import { toAppError } from './toAppError';

// Without this option, the SDK does not report that the server confirmed a cached result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

type UpdateKind = CollectionUpdate<unknown>['kind'];

/** Returns an SDK observer that skips cached snapshots until the server has answered. */
function createSdkObserver<Snapshot extends { metadata: SnapshotMetadata }>(
  observer: Pick<Observer<unknown>, 'onError'>,
  onUpdate: (snapshot: Snapshot, kind: UpdateKind) => void,
) {
  let nextKind: UpdateKind = 'initial';
  return {
    next(snapshot: Snapshot) {
      const { fromCache } = snapshot.metadata;
      if (fromCache && nextKind === 'initial') return;

      const kind = fromCache ? 'catch_up' : nextKind;
      nextKind = fromCache ? 'catch_up' : 'live';
      onUpdate(snapshot, kind);
    },
    error: (error: unknown) => observer.onError(toAppError(error)),
  };
}

export function observeDocument<Document>(
  reference: DocumentReference,
  observer: Observer<Document | null>,
) {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    createSdkObserver<DocumentSnapshot>(observer, snapshot =>
      observer.onNext(snapshot.exists() ? readDocument<Document>(snapshot) : null),
    ),
  );
}

/** Reports each write to the document that happens while the client is connected. */
export function observeLiveWrites(reference: DocumentReference, observer: Observer<void>) {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    createSdkObserver<DocumentSnapshot>(observer, (snapshot, kind) => {
      if (kind === 'live' && snapshot.exists()) observer.onNext();
    }),
  );
}

export function observeCollection<Document>(
  source: Query,
  observer: Observer<CollectionUpdate<Document>>,
) {
  function reportUpdate(snapshot: QuerySnapshot, kind: UpdateKind) {
    if (kind === 'initial') {
      observer.onNext({
        kind,
        documents: snapshot.docs.map(readDocumentWithId<Document>),
        removedIds: [],
      });
      return;
    }

    const changes = snapshot.docChanges();
    if (changes.length === 0) return;
    observer.onNext({
      kind,
      documents: changes
        .filter(({ type }) => type !== 'removed')
        .map(({ doc }) => readDocumentWithId<Document>(doc)),
      removedIds: changes.filter(({ type }) => type === 'removed').map(({ doc }) => doc.id),
    });
  }
  return onSnapshot(source, LISTEN_OPTIONS, createSdkObserver(observer, reportUpdate));
}

export function observeChanges<Document>(
  source: Query,
  syncedUntil: number | null,
  observer: Observer<CollectionUpdate<Document>>,
) {
  if (syncedUntil === null) return observeCollection(source, observer);
  return observeCollection<Document>(
    query(source, where('updatedAt', '>', Timestamp.fromMillis(syncedUntil))),
    { ...observer, onNext: update => observer.onNext({ ...update, isPartial: true }) },
  );
}

/** Reports the whole result, and only while it is current: a cached result can have gaps. */
export function observeQueryResult<Value>(
  source: Query,
  readResult: (snapshot: QuerySnapshot) => Value,
  observer: Observer<Value>,
) {
  return onSnapshot(
    source,
    LISTEN_OPTIONS,
    createSdkObserver<QuerySnapshot>(observer, snapshot => {
      if (!snapshot.metadata.fromCache) observer.onNext(readResult(snapshot));
    }),
  );
}
