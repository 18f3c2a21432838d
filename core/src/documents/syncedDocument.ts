/** A document that the app caches, and queries by `updatedAt` to read only the changed ones. */
export interface SyncedDocument<Time = number> {
  /** The commit time of the last write. Missing on a document that version 1.0 wrote last. */
  updatedAt?: Time;
}
