import {
  GrpcStatus,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';

/** A caller conflicts at most once with each concurrent write, so this many writers all succeed. */
const MAX_ATTEMPT_COUNT = 100;
const CONFLICT_STATUSES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === status;
}

/**
 * Runs `operation` again whenever a precondition of its write fails. Unlike a transaction it holds
 * no read locks, so many concurrent callers on one document all make progress.
 */
export async function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      return await operation();
    } catch (error) {
      if (!CONFLICT_STATUSES.some(status => hasGrpcStatus(error, status))) throw error;
    }
  }
  return operation();
}

/**
 * Gives `operation` one consistent state of the database through `reader`, commits its writes to
 * `batch`, and repeats both when a precondition of those writes fails.
 */
export function runOptimisticTransaction<Result>(
  firestore: Firestore,
  operation: (reader: Transaction, batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  return retryOnConflict(async () => {
    const batch = firestore.batch();
    const result = await firestore.runTransaction(reader => operation(reader, batch), {
      readOnly: true,
    });
    await batch.commit();
    return result;
  });
}

/**
 * Writes `fields` to the document of `snapshot`, or creates it. The commit of `batch` fails if the
 * document has changed since `snapshot`.
 */
export function upsertIfUnchanged(
  batch: WriteBatch,
  { exists, ref, updateTime }: DocumentSnapshot,
  fields: object,
): void {
  if (exists) batch.update(ref, fields, { lastUpdateTime: updateTime });
  else batch.create(ref, fields);
}

/** Returns false, and writes nothing, if a document that `batch` creates already exists. */
export async function commitUnlessDuplicate(batch: WriteBatch): Promise<boolean> {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}
