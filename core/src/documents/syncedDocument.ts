/** A document that an app with saved data reads again only if it has changed. */
export interface SyncedDocument<Time = number> {
  /** The commit time of the last write. Missing on a document that version 1.0 wrote last. */
  updatedAt?: Time;
}
