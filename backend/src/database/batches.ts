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
): Promise<void> {
  let page = query.limit(ITEMS_PER_BATCH);
  for (;;) {
    const { docs } = await page.get();
    await processPage(docs);
    if (docs.length < ITEMS_PER_BATCH) return;
    page = page.startAfter(docs.at(-1));
  }
}

export function deleteQueryResults(query: Query): Promise<void> {
  return forEachPage(query, documents =>
    writeInBatches(query.firestore, documents, (batch, { ref }) => batch.delete(ref)),
  );
}
