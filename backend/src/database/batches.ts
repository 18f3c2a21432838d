import type {
  DocumentData,
  DocumentReference,
  Firestore,
  Precondition,
  Query,
  WithFieldValue,
  WriteBatch,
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

export async function deleteQueryResults(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await writeInBatches(query.firestore, docs, (batch, document) => batch.delete(document.ref));
}
