import type {
  DocumentData,
  DocumentReference,
  Firestore,
  Precondition,
  Query,
  WithFieldValue,
  WriteBatch,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

/** The methods that a `Transaction` and a `WriteBatch` have in common. */
export interface AtomicWriter {
  create<Data>(ref: DocumentReference<Data>, data: WithFieldValue<NoInfer<Data>>): unknown;
  set<Data>(ref: DocumentReference<Data>, data: WithFieldValue<NoInfer<Data>>): unknown;
  delete(ref: DocumentReference): unknown;
  update<Data>(
    ref: DocumentReference<Data>,
    changes: DocumentData,
    precondition?: Precondition,
  ): unknown;
}

const ITEMS_PER_BATCH = 250;
const DELETION_PAGE_SIZE = 10_000;

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export async function writeInBatches<Item>(
  firestore: Firestore,
  items: Item[],
  addWrites: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (const batchItems of splitIntoBatches(items, ITEMS_PER_BATCH)) {
    const batch = firestore.batch();
    for (const item of batchItems) addWrites(batch, item);
    await batch.commit();
  }
}

/** Calls `processPage` with the results of `query`, which it may change or delete, page by page. */
export async function forEachPage<Data>(
  query: Query<Data>,
  processPage: (documents: QueryDocumentSnapshot<Data>[]) => Promise<unknown>,
  pageSize = ITEMS_PER_BATCH,
): Promise<void> {
  let page = query.limit(pageSize);
  for (;;) {
    const { docs } = await page.get();
    await processPage(docs);
    if (docs.length < pageSize) return;
    page = page.startAfter(docs.at(-1));
  }
}

export function deleteQueryResults(query: Query): Promise<void> {
  const deleteBatch = (documents: QueryDocumentSnapshot[]) =>
    writeInBatches(query.firestore, documents, (batch, { ref }) => batch.delete(ref));
  return forEachPage(query, deleteBatch, DELETION_PAGE_SIZE);
}
