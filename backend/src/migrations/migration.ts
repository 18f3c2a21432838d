import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import type { ServiceContext } from '../services/context';

/** Brings the documents that an earlier release stored to the current format. */
export interface Migration<Data = DocumentData> {
  /** The id of the progress document in `migrations`. It never changes. */
  name: string;
  /** Returns a collection or a collection group, without filters, so that it needs no index. */
  getDocuments(database: Database): Query<Data>;
  /** Must be safe to repeat, and to run while users change the document. */
  migrateDocument(context: ServiceContext, snapshot: QueryDocumentSnapshot<Data>): Promise<unknown>;
}
